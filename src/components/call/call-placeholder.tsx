import { getDeadline } from '@loupe/domain/bookings/lifecycle';
import type { Booking } from '@loupe/domain/bookings/schemas';
import { formatShortName } from '@loupe/domain/patients/format';
import { formatDuration } from '@loupe/domain/time/format';
import { ActivityIndicator, ScrollView, StyleSheet } from 'react-native';

import { Avatar } from '@/components/ui/avatar';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { colors, radii, spacing } from '@/constants/theme';
import { RECONNECT_TIMEOUT_SECONDS } from '@/data/call/room-client';
import type { CallState } from '@/data/call/types';
import { useClock } from '@/hooks/use-clock';

import { MessageButton } from './message-button';

type PlaceholderContent = { title: string; message?: string; isBusy?: boolean };

function getWaitingContent(booking: Booking, now: number): PlaceholderContent {
  const name = formatShortName(booking.patient);
  if (booking.attendance.patient) {
    return { title: `${name} left the call`, message: "You'll be connected if they rejoin." };
  }
  const deadline = getDeadline(booking);
  return {
    title: `Waiting for ${name}`,
    message: deadline
      ? `If they don't join within ${formatDuration(deadline.at - now)}, the visit is closed as a no-show.`
      : undefined,
  };
}

function getContent(booking: Booking, state: CallState, now: number): PlaceholderContent | null {
  switch (state.status.phase) {
    case 'starting':
      return {
        title: 'Starting your camera…',
        message: 'If you are asked, allow the camera and the microphone.',
        isBusy: true,
      };
    case 'connecting':
      return { title: 'Connecting…', isBusy: true };
    case 'reconnecting':
      return {
        title: 'Reconnecting…',
        message: `We'll keep trying for ${RECONNECT_TIMEOUT_SECONDS} seconds.`,
        isBusy: true,
      };
    case 'waiting':
      return getWaitingContent(booking, now);
    case 'connected':
      return state.remoteMedia.isCameraOn
        ? null
        : { title: `${formatShortName(booking.patient)}'s camera is off` };
    default:
      return null;
  }
}

/** Says why the patient cannot be seen. Renders nothing while they can. */
export function CallPlaceholder({ booking, state }: { booking: Booking; state: CallState }) {
  const content = useClock(({ now }) => getContent(booking, state, now));
  if (!content) return null;
  return (
    <ScrollView contentContainerStyle={styles.centered}>
      <Column role="status" aria-live="polite" gap="sm" style={styles.panel}>
        <Column style={styles.symbol}>
          {content.isBusy ? (
            <ActivityIndicator size="large" color={colors.inverseText} aria-hidden />
          ) : (
            <Avatar name={booking.patient.firstName} />
          )}
        </Column>
        <Text variant="heading" color="inverseText" align="center">
          {content.title}
        </Text>
        {content.message ? (
          <Text color="tint" align="center">
            {content.message}
          </Text>
        ) : null}
      </Column>
      {state.status.phase === 'waiting' && <MessageButton booking={booking} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  centered: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  panel: {
    maxWidth: '100%',
    padding: spacing.xl,
    borderRadius: radii.card,
    backgroundColor: colors.stageControl,
  },
  symbol: { alignItems: 'center' },
});
