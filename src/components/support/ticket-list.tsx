import type { Ticket } from '@loupe/domain/support/schemas';
import { formatDayAndTime } from '@loupe/domain/time/format';
import { router } from 'expo-router';

import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { PagedList } from '@/components/ui/paged-list';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useTickets } from '@/data/support';
import { useToday } from '@/hooks/use-clock';

import { TicketStatusTag } from './ticket-status-tag';
import { SENDER_NAMES } from './ticket-thread';

export function TicketList() {
  const query = useTickets();
  return (
    <PagedList
      query={query}
      data={query.data}
      renderItem={({ item }) => <TicketCard ticket={item} />}
      emptyState={
        <EmptyState
          icon="help-buoy-outline"
          title="No tickets yet"
          message="When you contact support, your ticket and its replies will appear here."
        />
      }
    />
  );
}

function TicketCard({ ticket }: { ticket: Ticket }) {
  const today = useToday();
  const lastReply = ticket.replies.at(-1);
  return (
    <Touchable onPress={() => router.navigate(`/help/tickets/${ticket.id}`)}>
      <Card>
        <Row align="flex-start">
          <Column fill>
            <Text variant="subheading" numberOfLines={2}>
              {ticket.subject}
            </Text>
            <Text variant="small" color="secondaryText">
              {ticket.category} · {formatDayAndTime(ticket.createdAt, today)}
            </Text>
          </Column>
          <TicketStatusTag status={ticket.status} />
        </Row>
        <Text numberOfLines={3}>
          {lastReply && <Text weight="semibold">{SENDER_NAMES[lastReply.from]}: </Text>}
          {lastReply?.text ?? ticket.message}
        </Text>
      </Card>
    </Touchable>
  );
}
