import type { BookingDetail } from '@loupe/domain/bookings/schemas';
import { Stack, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Column, Row } from '@/components/ui/stack';
import { colors, spacing } from '@/constants/theme';
import { useAccount } from '@/data/account-context';
import type { Call } from '@/data/call/call';

import { CallControls } from './call-controls';
import { CallHeader } from './call-header';
import { CallPlaceholder } from './call-placeholder';
import { LocalPreview, RemoteVideo } from './call-video';
import { HangUpGuard } from './hang-up-guard';
import { VisitSheet } from './visit-sheet';

type ActiveCallProps = { booking: BookingDetail; call: Call; onHangUp: () => void };

export function ActiveCall({ booking, call, onHangUp }: ActiveCallProps) {
  const { banners } = useAccount();
  const state = useStore(call.store);
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { firstName } = booking.patient;
  const isConnected = state.status.phase === 'connected';

  // Chat or a notification can open another screen over the call, which continues beneath it.
  useEffect(() => {
    if (isFocused || call.store.getState().status.phase === 'idle') return;
    banners.showBanner({
      tone: 'accent',
      title: isConnected ? `You're in the call with ${firstName}` : 'Your call is still on',
      body: 'Go back to return to it.',
    });
  }, [isFocused, isConnected, firstName, call, banners]);

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <Stack.Screen options={{ gestureEnabled: false }} />
      {isFocused && <StatusBar style="light" />}
      {isFocused && <HangUpGuard onHangUp={onHangUp} />}
      <RemoteVideo state={state} />
      <Column fill gap="md" style={styles.overlay}>
        <Row align="flex-start" gap="md">
          <CallHeader
            patient={booking.patient}
            state={state}
            onOpenVisit={() => setIsSheetOpen(true)}
          />
          <LocalPreview state={state} />
        </Row>
        <Column fill>
          <CallPlaceholder booking={booking} state={state} />
        </Column>
        <CallControls call={call} onHangUp={onHangUp} />
      </Column>
      {isFocused && isSheetOpen && (
        <VisitSheet booking={booking} onClose={() => setIsSheetOpen(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.stage },
  overlay: { padding: spacing.md },
});
