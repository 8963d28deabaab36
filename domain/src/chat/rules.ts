import type { Refusal } from '../api/refusal';
import { getEffectiveStatus, getFollowUpEnd } from '../bookings/lifecycle';
import type { Booking, BookingStatus } from '../bookings/schemas';

const MAX_MESSAGE_COUNT = 100_000;

const NOT_OPEN_MESSAGES: Partial<Record<BookingStatus, string>> = {
  requested: 'Chat opens once the request is accepted.',
  declined: 'This request was declined, so it has no chat.',
  expired: 'This request expired, so it has no chat.',
};

const READ_ONLY_MESSAGES: Partial<Record<BookingStatus, string>> = {
  completed: 'This chat closed 7 days after the visit was completed.',
  cancelled: 'This chat closed when the booking was cancelled.',
  no_show: 'This chat closed because the patient did not join the visit.',
};

/** Whether the booking has a thread to show. The thread may be read-only. */
export function checkOpenChat({ status }: Pick<Booking, 'status'>): Refusal | null {
  const message = NOT_OPEN_MESSAGES[status];
  return message ? { code: 'chat_not_open', message } : null;
}

export function checkSendMessage(booking: Booking, now: number): Refusal | null {
  const followUpEnd = getFollowUpEnd(booking);
  if (followUpEnd !== null && now < followUpEnd) return null;

  const status = getEffectiveStatus(booking, now);
  const message = READ_ONLY_MESSAGES[status];
  return message ? { code: 'chat_closed', message } : checkOpenChat({ status });
}

export function checkMessageCount(messageCount: number): Refusal | null {
  if (messageCount < MAX_MESSAGE_COUNT) return null;
  return { code: 'chat_full', message: 'This chat has reached 100,000 messages.' };
}
