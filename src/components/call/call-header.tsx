import type { Booking } from '@loupe/domain/bookings/schemas';
import { formatElapsedTime } from '@loupe/domain/calls/format';
import { getChatPath } from '@loupe/domain/chat/routes';
import { formatPatient, formatShortName } from '@loupe/domain/patients/format';
import { formatCount } from '@loupe/domain/text/plural';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Column, Row } from '@/components/ui/stack';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { colors, radii, spacing } from '@/constants/theme';
import type { CallState } from '@/data/call/types';
import { useUnreadCount } from '@/data/chat/unread';
import { useClock } from '@/hooks/use-clock';

type CallHeaderProps = { booking: Booking; state: CallState; onOpenVisit: () => void };

export function CallHeader({ booking, state, onOpenVisit }: CallHeaderProps) {
  const { id, patient } = booking;
  const unreadCount = useUnreadCount(id);
  const isConnected = state.status.phase === 'connected';
  return (
    <Column fill gap="sm" style={styles.header}>
      <Column style={styles.title}>
        <Text role="heading" variant="subheading" color="inverseText" numberOfLines={2}>
          {formatPatient(patient)}
        </Text>
        {isConnected && <ElapsedTime origin={state.elapsedTimeOrigin} />}
      </Column>
      <Row wrap>
        <Button
          label="Notes"
          accessibilityLabel="Notes and photos"
          icon="reader-outline"
          variant="secondary"
          size="compact"
          onPress={onOpenVisit}
        />
        <IconButton
          icon="chatbubble-outline"
          label={unreadCount > 0 ? `Chat, ${formatCount(unreadCount, 'new message')}` : 'Chat'}
          badgeCount={unreadCount}
          onPress={() => router.navigate(getChatPath(id))}
        />
      </Row>
      <Column aria-live="polite" style={styles.tag}>
        {isConnected && state.remoteMedia.isMuted && (
          <Tag icon="mic-off" tone="caution" label={`${formatShortName(patient)} is muted`} />
        )}
      </Column>
    </Column>
  );
}

function ElapsedTime({ origin }: { origin: number }) {
  const elapsedTime = useClock(({ now }) => formatElapsedTime(now - origin));
  return (
    <Text role="timer" variant="small" color="inverseText" style={styles.elapsedTime}>
      {elapsedTime}
    </Text>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'flex-start' },
  title: {
    maxWidth: '100%',
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.field,
    backgroundColor: colors.stageControl,
  },
  tag: { maxWidth: '100%' },
  elapsedTime: { fontVariant: ['tabular-nums'] },
});
