import { findNextVisit } from '@loupe/domain/bookings/next-step';
import type { Booking } from '@loupe/domain/bookings/schemas';
import { formatShortName } from '@loupe/domain/patients/format';
import { getInstantDate } from '@loupe/domain/time/calendar';
import { HOUR_MS } from '@loupe/domain/time/durations';
import { formatTime } from '@loupe/domain/time/format';
import { router } from 'expo-router';

import { Button } from '@/components/ui/button';
import { useUpcomingVisits } from '@/data/bookings/queries';
import { useClock } from '@/hooks/use-clock';

/** Leads from a finished visit to today's next one, or to Home when there is none. */
export function NextPatientButton({ afterBookingId }: { afterBookingId: string }) {
  const { data: visits = [] } = useUpcomingVisits();
  const nextVisit = useClock(({ now, today }) => {
    const isTodayOrSoon = (start: string) =>
      getInstantDate(start) === today || Date.parse(start) < now + HOUR_MS;
    const candidates = visits.filter(
      ({ id, slot }) => id !== afterBookingId && isTodayOrSoon(slot.start),
    );
    return findNextVisit(candidates, now);
  });

  function openNextScreen() {
    // Without this, every earlier patient's screens would stay on the stack.
    router.dismissTo('/');
    if (nextVisit) router.push(`/bookings/${nextVisit.id}`);
  }

  const label = nextVisit ? formatNextVisit(nextVisit) : 'Back to Home';
  return <Button label={label} fill onPress={openNextScreen} />;
}

function formatNextVisit({ patient, slot }: Booking): string {
  // The no-break space keeps "am" beside its time when the label wraps.
  return `Next: ${formatShortName(patient)}, ${formatTime(slot.start).replace(' ', '\u00A0')}`;
}
