import type { Refusal } from '../api/refusal';
import type { Ticket, TicketReply } from './schemas';

const MAX_OPEN_TICKET_COUNT = 20;
const MAX_REPLY_COUNT = 100;

export function checkCreateTicket(openTicketCount: number): Refusal | null {
  if (openTicketCount < MAX_OPEN_TICKET_COUNT) return null;
  return {
    code: 'too_many_open_tickets',
    message: `You have ${MAX_OPEN_TICKET_COUNT} tickets waiting for an answer. Add this to one of them instead.`,
  };
}

export function checkReply(ticket: Ticket, from: TicketReply['from']): Refusal | null {
  if (ticket.status === 'closed') {
    return {
      code: 'ticket_closed',
      message: 'This ticket is closed, so it takes no more replies.',
    };
  }
  if (from === 'practitioner' && ticket.replies.length >= MAX_REPLY_COUNT) {
    return { code: 'ticket_full', message: `This ticket has reached ${MAX_REPLY_COUNT} replies.` };
  }
  return null;
}
