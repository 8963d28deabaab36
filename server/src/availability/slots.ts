// Combines the slots that a schedule generates with the intervals that bookings occupy.
import type { Page, PageQuery } from '@loupe/domain/api/page';
import {
  type Availability,
  HORIZON_DAY_COUNT,
  type Schedule,
  type ScheduleWarning,
  type Slot,
} from '@loupe/domain/availability/schemas';
import {
  doIntervalsOverlap,
  type GeneratedSlot,
  generateSlots,
  isWithinSchedule,
  listBookableDates,
} from '@loupe/domain/availability/slots';
import { isFinalStatus } from '@loupe/domain/bookings/lifecycle';
import type { BookingStatus } from '@loupe/domain/bookings/schemas';
import { getInstantDate } from '@loupe/domain/time/calendar';
import { MINUTE_MS } from '@loupe/domain/time/durations';
import { formatWeekdayDateAndTime, getMinuteOfDay } from '@loupe/domain/time/format';
import { toLocalDate } from '@loupe/domain/time/zone';

import type { Context } from '../context';
import { buildPage, getPageParams } from '../db/paging';
import { getPatient } from '../patients/patients';
import { getPractitionerRow, type PractitionerRow } from '../profile/practitioners';
import { getSchedule } from './schedule';
import { type SlotKey, toSlot } from './slot-id';

const MAX_SLOT_LENGTH_MS = 30 * MINUTE_MS;

type OccupyingBooking = SlotKey & { id: string; patientId: string; status: BookingStatus };

export function getAvailability(
  context: Context,
  id: string,
  dayCount = HORIZON_DAY_COUNT,
): Availability {
  const practitioner = getPractitionerRow(context, id);
  const { timeZone, scheduleRevision } = practitioner;
  const schedule = getSchedule(context, practitioner);
  const dates = listBookableDates(context.getNow(), timeZone).slice(0, dayCount);

  const slots = dates
    .flatMap((date) => listUnoccupiedSlots(context, practitioner, schedule, date))
    .map((slot) =>
      toSlot({ ...slot, practitionerId: id }, slot.isBlocked ? 'blocked' : 'open', timeZone),
    );
  const warnings: ScheduleWarning[] = [];
  for (const booking of listOccupyingBookings(context, id, context.getNow())) {
    const slot = toSlot(booking, booking.status === 'requested' ? 'held' : 'booked', timeZone);
    slots.push(slot);
    if (!isFinalStatus(booking.status) && !isSlotCovered(schedule, slot)) {
      warnings.push(createWarning(context, booking, slot));
    }
  }
  slots.sort((first, second) => Date.parse(first.start) - Date.parse(second.start));
  return { ...schedule, revision: scheduleRevision, dates, slots, warnings };
}

export function listOpenSlots(context: Context, id: string, query: PageQuery): Page<Slot> {
  const practitioner = getPractitionerRow(context, id);
  const schedule = getSchedule(context, practitioner);
  const { cursorValue, limit } = getPageParams(query, 'ascending');

  const openSlots: GeneratedSlot[] = [];
  for (const date of listBookableDates(context.getNow(), practitioner.timeZone)) {
    if (openSlots.length >= limit) break;
    const slots = listUnoccupiedSlots(context, practitioner, schedule, date);
    openSlots.push(...slots.filter((slot) => !slot.isBlocked && slot.startAt > cursorValue));
  }
  return buildPage(
    openSlots,
    query,
    (slot) => [slot.startAt, ''],
    (slot) => toSlot({ ...slot, practitionerId: id }, 'open', practitioner.timeZone),
  );
}

export function isSlotOpen(context: Context, practitioner: PractitionerRow, key: SlotKey): boolean {
  const date = toLocalDate(key.startAt, practitioner.timeZone);
  if (!listBookableDates(context.getNow(), practitioner.timeZone).includes(date)) return false;
  return listUnoccupiedSlots(context, practitioner, getSchedule(context, practitioner), date).some(
    (slot) => !slot.isBlocked && slot.startAt === key.startAt && slot.endAt === key.endAt,
  );
}

/** The future slots of `date` that overlap no booking. Only an approved practitioner has any. */
function listUnoccupiedSlots(
  context: Context,
  { id, status, slotMinutes, timeZone }: PractitionerRow,
  schedule: Schedule,
  date: string,
): GeneratedSlot[] {
  if (status !== 'approved') return [];
  const now = context.getNow();
  const slots = generateSlots({ ...schedule, slotMinutes, timeZone }, date);
  const [firstSlot, lastSlot] = [slots[0], slots.at(-1)];
  if (!firstSlot || !lastSlot) return [];

  const bookings = listOccupyingBookings(context, id, firstSlot.startAt, lastSlot.endAt);
  return slots.filter(
    (slot) => slot.startAt > now && !bookings.some((booking) => doIntervalsOverlap(booking, slot)),
  );
}

function listOccupyingBookings(
  { db }: Context,
  practitionerId: string,
  from: number,
  to = Number.MAX_SAFE_INTEGER,
): OccupyingBooking[] {
  return db.getRows<OccupyingBooking>(
    `SELECT id, practitionerId, patientId, status, startAt, endAt FROM bookings
     WHERE practitionerId = :practitionerId AND isOccupying
       AND startAt > :earliestStartAt AND startAt < :to AND endAt > :from`,
    { practitionerId, from, to, earliestStartAt: from - MAX_SLOT_LENGTH_MS },
  );
}

function isSlotCovered(schedule: Schedule, { start, end }: Slot): boolean {
  const startMin = getMinuteOfDay(start);
  const endMin = startMin + (Date.parse(end) - Date.parse(start)) / MINUTE_MS;
  return isWithinSchedule(schedule, getInstantDate(start), { startMin, endMin });
}

function createWarning(context: Context, booking: OccupyingBooking, slot: Slot): ScheduleWarning {
  const { id: slotId, start, end, state } = slot;
  const subject = state === 'held' ? 'The request for' : 'The visit on';
  return {
    bookingId: booking.id,
    slotId,
    start,
    end,
    state,
    patientName: getPatient(context, booking.patientId).firstName,
    message: `${subject} ${formatWeekdayDateAndTime(start)} is outside these hours and still stands.`,
  };
}
