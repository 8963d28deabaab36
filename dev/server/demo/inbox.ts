import { DAY_MS, HOUR_MS } from '@loupe/domain/time/durations';
import type { Context } from '@loupe/server/context';
import { markNotificationsRead } from '@loupe/server/notifications/read-state';
import { createTicket, replyToTicket } from '@loupe/server/support/ticket-actions';

import type { SeedStep } from './seed';

const TICKET = {
  category: 'Payments',
  subject: 'Statement for my tax return',
  message: 'My accountant needs my fees and commission for the whole year. Where do I find them?',
};
const ANSWER =
  'Open Wallet and tap the statement button at the top. Choose the financial year, then PDF or CSV. It lists every fee, commission and withdrawal.';

/** One answered ticket, and only the last few hours of notifications left unread. */
export function createInboxSteps(
  context: Context,
  practitionerId: string,
  now: number,
): SeedStep[] {
  let ticketId = '';
  return [
    {
      at: now - 3 * DAY_MS,
      run: () => (ticketId = createTicket(context, practitionerId, TICKET).id),
    },
    {
      at: now - 3 * DAY_MS + HOUR_MS,
      run: () => replyToTicket(context, { role: 'office' }, { ticketId, text: ANSWER }),
    },
    { at: now - 3 * HOUR_MS, run: () => markNotificationsRead(context, practitionerId, {}) },
  ];
}
