import { GestureViewPrefetch } from '@/components/gestures/gesture-views';
import { useRequests } from '@/data/bookings/queries';
import { usePrefetchedDetails } from '@/data/bookings/today';
import { useVisitReminders } from '@/data/bookings/visit-reminders';
import { useToday } from '@/hooks/use-clock';

/** Draws nothing. It is a component so that its queries do not render the navigator again. */
export function BackgroundTasks() {
  const { requests } = useRequests();
  usePrefetchedDetails(useToday());
  useVisitReminders();
  // On a weak connection, the first screen's data goes first.
  return requests && <GestureViewPrefetch />;
}
