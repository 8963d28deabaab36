import { GestureViewPrefetch } from '@/components/gestures/gesture-views';
import { useRequests } from '@/data/bookings/queries';
import { usePrefetchedDetails } from '@/data/bookings/today';
import { useVisitReminders } from '@/data/bookings/visit-reminders';
import { useToday } from '@/hooks/use-clock';
import { useHasElapsed } from '@/hooks/use-has-elapsed';

// Lets the first screen paint before these tasks compete with it.
const START_DELAY_MS = 150;

/** Draws nothing. It is a component so that its queries do not render the navigator again. */
export function BackgroundTasks() {
  return useHasElapsed(START_DELAY_MS) && <RunningTasks />;
}

function RunningTasks() {
  const { requests } = useRequests();
  usePrefetchedDetails(useToday());
  useVisitReminders();
  // On a weak connection, the first screen's data goes first.
  return requests && <GestureViewPrefetch />;
}
