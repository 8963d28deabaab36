import { isStillToBeHeld } from '@loupe/domain/bookings/lifecycle';
import type { Booking } from '@loupe/domain/bookings/schemas';
import { isolateName } from '@loupe/domain/patients/format';
import { formatCount } from '@loupe/domain/text/plural';
import { formatTime } from '@loupe/domain/time/format';
import { StyleSheet } from 'react-native';

import { QueryView } from '@/components/ui/query-view';
import { ReasonSheet } from '@/components/ui/reason-sheet';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { colors, radii, spacing } from '@/constants/theme';
import { useAccount } from '@/data/account-context';
import { useCancelRestOfDay } from '@/data/bookings/actions';
import { useOpenBookings } from '@/data/bookings/queries';
import { useOfflineRefusal } from '@/data/network';
import { useClock, useToday } from '@/hooks/use-clock';

const COMMON_REASONS = ['I have an emergency', 'I am unwell'];
const NOT_LOADED_REFUSAL = { code: 'not_loaded', message: "Today's bookings have not loaded yet." };

export function CancelDaySheet({ onClose }: { onClose: () => void }) {
  const { banners } = useAccount();
  const query = useOpenBookings(useToday());
  const bookings = useClock(
    ({ now }) => query.data?.filter((item) => isStillToBeHeld(item, now)) ?? [],
  );
  const cancelDay = useCancelRestOfDay();
  const offlineRefusal = useOfflineRefusal('cancel the rest of today');

  function handleSuccess() {
    banners.showBanner({ tone: 'good', title: 'The rest of today is cancelled and blocked' });
    onClose();
  }

  return (
    <ReasonSheet
      title="Cancel the rest of today"
      subtitle="Nobody can book you again before midnight."
      commonReasons={COMMON_REASONS}
      hint="Each patient sees this reason and is refunded in full."
      submitLabel={
        bookings.length > 0
          ? `Cancel ${formatCount(bookings.length, 'booking')}`
          : 'Block the rest of today'
      }
      refusal={offlineRefusal ?? (query.data ? null : NOT_LOADED_REFUSAL)}
      mutation={cancelDay}
      onSubmit={(reason) =>
        cancelDay.mutate(
          { reason, bookingIds: bookings.map(({ id }) => id) },
          { onSuccess: handleSuccess },
        )
      }
      onClose={onClose}
    >
      <QueryView query={query} skeleton={['field']}>
        {() => <AffectedBookings bookings={bookings} />}
      </QueryView>
    </ReasonSheet>
  );
}

function AffectedBookings({ bookings }: { bookings: Booking[] }) {
  if (bookings.length === 0) return <Text>No patient is affected.</Text>;
  return (
    <Column gap="xs" role="list" aria-label="Affected patients" style={styles.list}>
      {bookings.map(({ id, patient, slot, status }) => (
        <Row key={id} role="listitem" accessible justify="space-between">
          <Text variant="small" weight="semibold" color="bad" numberOfLines={2} style={styles.name}>
            {isolateName(patient.firstName)}
            {status === 'requested' && ' (request)'}
          </Text>
          <Text variant="small" color="bad">
            {formatTime(slot.start)}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  list: { padding: spacing.md, borderRadius: radii.field, backgroundColor: colors.badFill },
  name: { flexShrink: 1 },
});
