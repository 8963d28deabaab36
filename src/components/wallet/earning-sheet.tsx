import { formatCommissionRate } from '@loupe/domain/money/commission';
import { formatDate, formatDayAndTime } from '@loupe/domain/time/format';
import type { Transaction } from '@loupe/domain/wallet/schemas';
import { router } from 'expo-router';

import { Button } from '@/components/ui/button';
import { Divider } from '@/components/ui/divider';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { useToday } from '@/hooks/use-clock';
import { useMoneyFormatter } from '@/hooks/use-money-formatter';

import { DetailRow } from './detail-row';

type EarningSheetProps = { transaction: Transaction; onClose: () => void };

/** The arithmetic behind a visit's earning or refund. */
export function EarningSheet({ transaction, onClose }: EarningSheetProps) {
  const { type, visit, reference, state, bookingId, createdAt } = transaction;
  const formatAmount = useMoneyFormatter();
  const today = useToday();
  if (!visit) return null;
  const fee = formatAmount(visit.feeMinor);
  const netEarning = formatAmount(visit.netMinor);

  function openBooking() {
    onClose();
    router.navigate(`/bookings/${bookingId}`);
  }

  return (
    <Sheet
      title={`Visit with ${visit.patientFirstName}`}
      subtitle={`Reference ${reference}`}
      footer={<Button label="Open booking" variant="tinted" onPress={openBooking} />}
      onClose={onClose}
    >
      <DetailRow label="Fee" value={fee} />
      <DetailRow
        label={`Commission at ${formatCommissionRate(visit.commissionBps)}`}
        value={formatAmount(-visit.commissionMinor)}
      />
      <Divider />
      <DetailRow label="Your earning" value={netEarning} isTotal />
      {type === 'earning' && (
        <DetailRow label="Completed" value={formatDayAndTime(createdAt, today)} />
      )}
      {visit.refundedAt === null ? (
        <DetailRow
          label={state === 'pending' ? 'Available from' : 'Available since'}
          value={formatDayAndTime(visit.releaseAt, today)}
        />
      ) : (
        <Notice
          tone="caution"
          icon="arrow-undo"
          title={`Refunded on ${formatDate(visit.refundedAt)}`}
          body={`The patient got ${fee} back. Your ${netEarning} left your wallet, and Loupe returned its commission. The booking says why.`}
        />
      )}
    </Sheet>
  );
}
