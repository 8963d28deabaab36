import { useLocalSearchParams } from 'expo-router';

import { ReplyForm } from '@/components/support/reply-form';
import { TicketStatusTag } from '@/components/support/ticket-status-tag';
import { TicketThread } from '@/components/support/ticket-thread';
import { QueryView } from '@/components/ui/query-view';
import { ScrollBody } from '@/components/ui/scroll-body';
import { StackScreen } from '@/components/ui/stack-screen';
import { useTicket } from '@/data/support';

export default function TicketRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useTicket(id);
  return (
    <StackScreen
      title="Ticket"
      subtitle={query.data?.category}
      actions={query.data && <TicketStatusTag status={query.data.status} />}
    >
      <ScrollBody onRefresh={query.refetch}>
        <QueryView query={query}>
          {(ticket) => (
            <>
              <TicketThread ticket={ticket} />
              <ReplyForm key={ticket.id} ticket={ticket} />
            </>
          )}
        </QueryView>
      </ScrollBody>
    </StackScreen>
  );
}
