import type { BookingDetail } from '@loupe/domain/bookings/schemas';
import { Stack, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { FontScaleLimit } from '@/components/ui/font-scale-limit';
import { LeaveGuard } from '@/components/ui/leave-guard';
import { Column, Row } from '@/components/ui/stack';
import { colors, spacing } from '@/constants/theme';
import type { Call } from '@/data/call/call';

import { CallControls } from './call-controls';
import { CallHeader } from './call-header';
import { CallPlaceholder } from './call-placeholder';
import { LocalPreview, RemoteVideo } from './call-video';
import { VisitSheet } from './visit-sheet';

type ActiveCallProps = { booking: BookingDetail; call: Call; onHangUp: () => void };

export function ActiveCall({ booking, call, onHangUp }: ActiveCallProps) {
  const state = useStore(call.store);
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <Stack.Screen options={{ gestureEnabled: false }} />
      {isFocused && <StatusBar style="light" />}
      {state.status.phase !== 'idle' && (
        <LeaveGuard
          screenPath={`/bookings/${booking.id}/call`}
          title="Leave the call?"
          message="You can rejoin until 15 minutes after the visit ends."
          confirmLabel="Leave call"
        />
      )}
      <RemoteVideo state={state} />
      <FontScaleLimit>
        <Column fill gap="md" style={styles.overlay}>
          <Row align="flex-start" gap="md">
            <CallHeader booking={booking} state={state} onOpenVisit={() => setIsSheetOpen(true)} />
            <LocalPreview state={state} />
          </Row>
          <Column fill>
            <CallPlaceholder booking={booking} state={state} />
          </Column>
          <CallControls call={call} onHangUp={onHangUp} />
        </Column>
      </FontScaleLimit>
      {isSheetOpen && <VisitSheet booking={booking} onClose={() => setIsSheetOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.stage },
  overlay: { padding: spacing.md },
});
