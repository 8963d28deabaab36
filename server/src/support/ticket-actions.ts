import { checkCreateTicket, checkReply } from '@loupe/domain/support/rules';
import type { Ticket, TicketInput, TicketStatus } from '@loupe/domain/support/schemas';
import { randomUUID } from 'node:crypto';

import type { Context } from '../context';
import { attachImage } from '../files/references';
import { createRecordOnce } from '../http/idempotency';
import { assertAllowed } from '../http/refusals';
import { createNotification } from '../notifications/notifications';
import { getTicket, type TicketCaller } from './ticket-queries';

// A subject or a reply can name a patient, so a notification quotes neither.
const STATUS_NOTIFICATIONS = {
  answered: { title: 'Support replied', body: 'There is a new answer on your ticket.' },
  closed: { title: 'Your ticket was closed', body: 'Contact support again if you need more help.' },
};

export function createTicket(
  context: Context,
  practitionerId: string,
  input: TicketInput,
  idempotencyKey?: string,
): Ticket {
  const owner = { role: 'practitioner', id: practitionerId } as const;
  const request = { scope: `tickets:${practitionerId}`, key: idempotencyKey, body: input };
  const ticketId = createRecordOnce(context, request, () => {
    assertAllowed(checkCreateTicket(countOpenTickets(context, practitionerId)));
    const url = input.attachmentUrl || null;
    if (url) {
      attachImage(context, { url, field: 'attachmentUrl', owner, readers: [{ role: 'office' }] });
    }
    const id = randomUUID();
    context.db.runStatement(
      `INSERT INTO tickets (id, practitionerId, category, subject, message, attachmentUrl, createdAt)
       VALUES (:id, :practitionerId, :category, :subject, :message, :attachmentUrl, :now)`,
      { ...input, id, practitionerId, attachmentUrl: url, now: context.getNow() },
    );
    return id;
  });
  return getTicket(context, owner, ticketId);
}

export function replyToTicket(
  context: Context,
  caller: TicketCaller,
  reply: { ticketId: string; text: string },
  idempotencyKey?: string,
): Ticket {
  const { ticketId } = reply;
  const sender = caller.role === 'office' ? 'support' : 'practitioner';
  const scope = `ticket-replies:${caller.role === 'office' ? sender : caller.id}`;
  createRecordOnce(context, { scope, key: idempotencyKey, body: reply }, () => {
    const ticket = getTicket(context, caller, ticketId);
    assertAllowed(checkReply(ticket, sender));
    context.db.runStatement(
      `INSERT INTO ticket_replies (ticketId, sender, text, createdAt)
       VALUES (:ticketId, :sender, :text, :now)`,
      { ...reply, sender, now: context.getNow() },
    );
    changeStatus(context, ticket, sender === 'support' ? 'answered' : 'open');
    return ticketId;
  });
  return getTicket(context, caller, ticketId);
}

export function closeTicket(context: Context, caller: { role: 'office' }, id: string): Ticket {
  return context.db.runTransaction(() => {
    const ticket = getTicket(context, caller, id);
    if (ticket.status !== 'closed') changeStatus(context, ticket, 'closed');
    return getTicket(context, caller, id);
  });
}

function countOpenTickets({ db }: Context, practitionerId: string): number {
  return db.getNumber(
    "SELECT COUNT(*) FROM tickets WHERE practitionerId = :practitionerId AND status = 'open'",
    { practitionerId },
  );
}

function changeStatus(context: Context, { id, practitioner }: Ticket, status: TicketStatus): void {
  context.db.runStatement('UPDATE tickets SET status = :status WHERE id = :id', { id, status });
  if (status === 'open') return;
  createNotification(context, practitioner.id, {
    ...STATUS_NOTIFICATIONS[status],
    type: 'account',
    targetRoute: `/help/tickets/${id}`,
  });
}
