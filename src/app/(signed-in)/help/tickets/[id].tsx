import { useLocalSearchParams } from 'expo-router';

import { TicketScreen } from '@/components/support/ticket-screen';
import { QueryFallback } from '@/components/ui/query-view';
import { ScrollBody } from '@/components/ui/scroll-body';
import { StackScreen } from '@/components/ui/stack-screen';
import { useTicket } from '@/data/support';

export default function TicketRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useTicket(id);
  if (query.data) return <TicketScreen key={id} ticket={query.data} onRefresh={query.refetch} />;
  return (
    <StackScreen title="Ticket">
      <ScrollBody>
        <QueryFallback query={query} skeleton={['text', 'text']} />
      </ScrollBody>
    </StackScreen>
  );
}
