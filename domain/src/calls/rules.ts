import type { Refusal } from '../api/refusal';
import { checkJoin } from '../bookings/rules';
import type { Booking } from '../bookings/schemas';

export const CALL_REPLACED: Refusal = {
  code: 'call_replaced',
  message: 'You joined a call from another screen or device, so this one was closed.',
};

/** Whether those in the call may stay. Two people may talk on after the join window closes. */
export function checkStayInCall(
  booking: Booking,
  areBothPresent: boolean,
  now: number,
): Refusal | null {
  const refusal = checkJoin(booking, now);
  return areBothPresent && refusal?.code === 'call_closed' ? null : refusal;
}

/** A visit completes by itself once the two have been together for half of its slot. */
export function isCompletionDue({ status, slot }: Booking, timeTogetherMs: number): boolean {
  const slotDurationMs = Date.parse(slot.end) - Date.parse(slot.start);
  return status === 'in_progress' && timeTogetherMs >= slotDurationMs / 2;
}
