// Combines the slots that a schedule generates with the intervals that bookings occupy.
import type { Availability } from '@loupe/domain/availability/schemas';
import {
  doIntervalsOverlap,
  generateSlots,
  type SlotInterval,
} from '@loupe/domain/availability/slots';
import { MINUTE_MS } from '@loupe/domain/time/durations';

import type { Context } from '../context';
import type { PractitionerRow } from '../profile/practitioners';
import { getSchedule } from './schedule';

const MAX_SLOT_LENGTH_MS = 30 * MINUTE_MS;

type OccupyingBooking = SlotInterval & { id: string; patientId: string; endedAt: number | null };

/** Everything that decides which of a practitioner's slots are open at `now`. */
export type Calendar = {
  practitioner: PractitionerRow;
  schedule: Pick<Availability, 'rules' | 'overrides'>;
  /** Those whose slot has not ended. */
  bookings: OccupyingBooking[];
  now: number;
};

export function readCalendar(context: Context, practitioner: PractitionerRow): Calendar {
  const now = context.getNow();
  const bookings = context.db.getRows<OccupyingBooking>(
    `SELECT id, patientId, startAt, endAt, endedAt,
       IIF(status = 'requested', 'held', 'booked') AS state
     FROM bookings
     WHERE practitionerId = :id AND isOccupying AND startAt > :earliestStartAt AND endAt > :now`,
    { id: practitioner.id, now, earliestStartAt: now - MAX_SLOT_LENGTH_MS },
  );
  return { practitioner, schedule: getSchedule(context, practitioner), bookings, now };
}

/** The future slots of `date` that overlap no booking. Only an approved practitioner has any. */
export function listUnoccupiedSlots(calendar: Calendar, date: string): SlotInterval[] {
  const { practitioner, schedule, bookings, now } = calendar;
  const { status, slotMinutes, timeZone } = practitioner;
  if (status !== 'approved') return [];
  const slots = generateSlots({ slotMinutes, timeZone, ...schedule }, date);
  const [firstSlot, lastSlot] = [slots[0], slots.at(-1)];
  if (!firstSlot || !lastSlot) return [];

  const workingDay = { startAt: firstSlot.startAt, endAt: lastSlot.endAt };
  const dayBookings = bookings.filter((booking) => doIntervalsOverlap(booking, workingDay));
  return slots.filter(
    (slot) =>
      slot.startAt > now && !dayBookings.some((booking) => doIntervalsOverlap(booking, slot)),
  );
}
