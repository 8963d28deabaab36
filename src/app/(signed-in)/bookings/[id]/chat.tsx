import { useLocalSearchParams } from 'expo-router';

import { ChatScreen } from '@/components/chat/chat-screen';
import { QueryFallback } from '@/components/ui/query-view';
import { ScrollBody } from '@/components/ui/scroll-body';
import { StackScreen } from '@/components/ui/stack-screen';
import { useBooking } from '@/data/bookings';

export default function ChatRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useBooking(id);
  // The key drops a chosen photo when a link swaps this route's patient for another.
  if (query.data) return <ChatScreen key={id} booking={query.data} />;
  return (
    <StackScreen title="Chat">
      <ScrollBody>
        <QueryFallback query={query} />
      </ScrollBody>
    </StackScreen>
  );
}
