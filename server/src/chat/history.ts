import type { Page, PageQuery } from '@loupe/domain/api/page';
import type { Message } from '@loupe/domain/chat/schemas';
import { toInstant } from '@loupe/domain/time/zone';

import type { User } from '../auth/authenticate';
import { getAccessibleBooking } from '../bookings/queries';
import type { Context } from '../context';
import { buildPage, getPageParams, getSequenceKey } from '../db/paging';
import { getTimeZone } from '../profile/practitioners';

export type MessageRow = Pick<Message, 'id' | 'sequence' | 'clientId'> & {
  bookingId: string;
  sender: Message['from'];
  text: string | null;
  imageUrl: string | null;
  createdAt: number;
};

export function listMessages(
  context: Context,
  reader: User,
  bookingId: string,
  query: PageQuery,
): Page<Message> {
  const { practitionerId } = getAccessibleBooking(context, reader, bookingId);
  const rows = context.db.getRows<MessageRow>(
    `SELECT * FROM messages WHERE bookingId = :bookingId AND sequence < :cursorValue
     ORDER BY sequence DESC LIMIT +:limit`,
    { ...getPageParams(query, 'descending'), bookingId },
  );
  const timeZone = getTimeZone(context, practitionerId);
  return buildPage(rows, query, getSequenceKey, (row) => toMessage(row, timeZone));
}

export function toMessage(row: MessageRow, timeZone: string): Message {
  return {
    id: row.id,
    channelId: row.bookingId,
    sequence: row.sequence,
    from: row.sender,
    clientId: row.clientId,
    text: row.text ?? undefined,
    imageUrl: row.imageUrl ?? undefined,
    createdAt: toInstant(row.createdAt, timeZone),
  };
}
