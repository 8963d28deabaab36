import { useLocalSearchParams } from 'expo-router';

import { CallScreen } from '@/components/call/call-screen';
import { QueryFallback } from '@/components/ui/query-view';
import { ScrollBody } from '@/components/ui/scroll-body';
import { StackScreen } from '@/components/ui/stack-screen';
import { useBooking } from '@/data/bookings';

export default function CallRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useBooking(id);
  if (query.data) return <CallScreen key={id} booking={query.data} />;
  return (
    <StackScreen title="Video call">
      <ScrollBody>
        <QueryFallback query={query} />
      </ScrollBody>
    </StackScreen>
  );
}
