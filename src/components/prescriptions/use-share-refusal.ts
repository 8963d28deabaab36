import type { Refusal } from '@loupe/domain/api/refusal';
import type { Booking } from '@loupe/domain/bookings/schemas';
import { checkContentLimits } from '@loupe/domain/prescriptions/editing';
import {
  checkPrescribe,
  checkShareable,
  checkWeekdays,
  isDraftConflict,
} from '@loupe/domain/prescriptions/rules';

import { useDraft } from '@/data/prescriptions/draft-hooks';
import { useProfile } from '@/data/profile';
import { useClock, useToday } from '@/hooks/use-clock';

/** Why the booking's draft cannot be shared as it stands, apart from being offline. */
export function useShareRefusal(booking: Booking): Refusal | null {
  const { status } = useProfile();
  const today = useToday();
  const bookingRefusal = useClock(({ now }) => checkPrescribe(booking, status, now));
  const { content, refusal } = useDraft(booking.id, (draft) => draft);
  const conflict = isDraftConflict(refusal) ? refusal : null;
  return (
    bookingRefusal ??
    conflict ??
    checkContentLimits(content) ??
    checkShareable(content, today) ??
    checkWeekdays(content)
  );
}
