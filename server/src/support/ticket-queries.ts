import type { Page, PageQuery } from '@loupe/domain/api/page';
import type { OfficeTicketQuery } from '@loupe/domain/support/routes';
import { type Ticket, type TicketReply, ticketStatusSchema } from '@loupe/domain/support/schemas';
import { toInstant } from '@loupe/domain/time/zone';

import type { Context } from '../context';
import { buildPage, getPageParams, getSequenceKey, listRowsOfStatuses } from '../db/paging';
import { createNotFoundError } from '../http/refusals';

export type TicketCaller = { role: 'practitioner'; id: string } | { role: 'office' };

type TicketRow = Omit<Ticket, 'practitioner' | 'replies' | 'createdAt'> & {
  sequence: number;
  createdAt: number;
  practitionerId: string;
  name: string;
  phone: string;
  timeZone: string;
};
type ReplyRow = { sender: TicketReply['from']; text: string; createdAt: number };

const SELECT_TICKETS = `
  SELECT tickets.*, name, phone, timeZone
  FROM tickets JOIN practitioners ON practitioners.id = practitionerId`;

/** The back office reads any ticket, and a practitioner only their own. */
export function getTicket(context: Context, caller: TicketCaller, id: string): Ticket {
  const row = context.db.getRow<TicketRow>(
    `${SELECT_TICKETS} WHERE tickets.id = :id AND (:ownerId IS NULL OR practitionerId = :ownerId)`,
    { id, ownerId: caller.role === 'office' ? null : caller.id },
  );
  if (!row) throw createNotFoundError('ticket');
  return toTicket(context, row);
}

export function listTickets(
  context: Context,
  practitionerId: string,
  query: PageQuery,
): Page<Ticket> {
  const rows = context.db.getRows<TicketRow>(
    `${SELECT_TICKETS} WHERE practitionerId = :practitionerId AND sequence < :cursorValue
     ORDER BY sequence DESC LIMIT +:limit`,
    { ...getPageParams(query, 'descending'), practitionerId },
  );
  return buildPage(rows, query, getSequenceKey, (row) => toTicket(context, row));
}

export function listOfficeTickets(context: Context, query: OfficeTicketQuery): Page<Ticket> {
  const rows = listRowsOfStatuses(query.status ?? ticketStatusSchema.options, (status) =>
    context.db.getRows<TicketRow>(
      `${SELECT_TICKETS} WHERE tickets.status = :status AND sequence > :cursorValue
       ORDER BY sequence LIMIT +:limit`,
      { ...getPageParams(query, 'ascending'), status },
    ),
  );
  return buildPage(rows, query, getSequenceKey, (row) => toTicket(context, row));
}

function toTicket({ db }: Context, row: TicketRow): Ticket {
  const replyRows = db.getRows<ReplyRow>(
    'SELECT sender, text, createdAt FROM ticket_replies WHERE ticketId = :id ORDER BY sequence',
    { id: row.id },
  );
  return {
    id: row.id,
    practitioner: { id: row.practitionerId, name: row.name, phone: row.phone },
    category: row.category,
    subject: row.subject,
    message: row.message,
    attachmentUrl: row.attachmentUrl,
    status: row.status,
    replies: replyRows.map(({ sender, text, createdAt }) => ({
      from: sender,
      text,
      at: toInstant(createdAt, row.timeZone),
    })),
    createdAt: toInstant(row.createdAt, row.timeZone),
  };
}
