import { describeDeadline } from '@loupe/domain/bookings/format';
import type { Booking } from '@loupe/domain/bookings/schemas';

import { Notice } from '@/components/ui/notice';
import { useClock } from '@/hooks/use-clock';

export function DeadlineNotice({ booking }: { booking: Booking }) {
  const warning = useClock(({ now }) => describeDeadline(booking, now));
  return warning && <Notice tone="caution" {...warning} />;
}
