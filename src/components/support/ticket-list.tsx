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

import { SENDER_NAMES } from './sender-names';
import { TicketStatusTag } from './ticket-status-tag';

export function TicketList() {
  const query = useTickets();
  return (
    <PagedList
      query={query}
      data={query.data}
      skeleton={['text', 'text']}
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
        <Column gap="xs">
          <Text variant="subheading" numberOfLines={2}>
            {ticket.subject}
          </Text>
          <Text numberOfLines={2}>
            {lastReply && <Text weight="semibold">{SENDER_NAMES[lastReply.from]}: </Text>}
            {lastReply?.text ?? ticket.message}
          </Text>
        </Column>
        <Row wrap justify="space-between">
          <TicketStatusTag status={ticket.status} />
          <Text variant="small" color="secondaryText">
            {formatDayAndTime(ticket.createdAt, today)}
          </Text>
        </Row>
      </Card>
    </Touchable>
  );
}
