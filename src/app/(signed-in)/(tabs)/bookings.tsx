import { useLocalSearchParams } from 'expo-router';

import { BookingsScreen, SEGMENTS } from '@/components/bookings/bookings-screen';
import { PAST_FILTER_NAMES } from '@/components/bookings/past-filters';

export default function BookingsRoute() {
  const params = useLocalSearchParams<{ segment?: string; filter?: string }>();
  return (
    <BookingsScreen
      segment={SEGMENTS.find((segment) => segment === params.segment) ?? 'requests'}
      filterName={PAST_FILTER_NAMES.find((name) => name === params.filter) ?? 'all'}
    />
  );
}
