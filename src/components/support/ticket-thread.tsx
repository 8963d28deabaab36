import type { Ticket, TicketReply } from '@loupe/domain/support/schemas';
import { formatDayAndTime } from '@loupe/domain/time/format';
import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { PhotoGrid } from '@/components/photos/photo-grid';
import { Card } from '@/components/ui/card';
import { Heading } from '@/components/ui/heading';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { colors } from '@/constants/theme';
import { useToday } from '@/hooks/use-clock';

import { SENDER_NAMES } from './sender-names';

export function TicketThread({ ticket }: { ticket: Ticket }) {
  return (
    <>
      <Heading title={ticket.subject} />
      <MessageCard from="practitioner" text={ticket.message} at={ticket.createdAt}>
        {ticket.attachmentUrl && <PhotoGrid urls={[ticket.attachmentUrl]} />}
      </MessageCard>
      {ticket.replies.map((reply, index) => (
        <MessageCard key={index} {...reply} />
      ))}
      {ticket.status === 'open' && (
        <Notice title="Sent to support" body="You'll get a notification when they reply." />
      )}
    </>
  );
}

function MessageCard({ from, text, at, children }: PropsWithChildren<TicketReply>) {
  return (
    <Card style={from === 'support' && styles.support}>
      <Row wrap justify="space-between">
        <Text variant="subheading">{SENDER_NAMES[from]}</Text>
        <Text variant="small" color="secondaryText">
          {formatDayAndTime(at, useToday())}
        </Text>
      </Row>
      <Text selectable>{text}</Text>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  support: { backgroundColor: colors.tint },
});
