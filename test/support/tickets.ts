import type { Practice } from './bookings';

export const TICKET = {
  category: 'Payments',
  subject: 'Payout is late',
  message: "Monday's withdrawal has not arrived.",
};

export function createTicket({ practitioner }: Pick<Practice, 'practitioner'>, fields = {}) {
  return practitioner.post('/tickets', { ...TICKET, ...fields });
}

export function answerTicket({ server }: Practice, ticketId: string, text = 'We sent it today.') {
  return server.office.post(`/office/tickets/${ticketId}/reply`, { text });
}
