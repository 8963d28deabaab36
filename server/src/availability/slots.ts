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

/** Everything that decides which of a practitioner's slots are open at `now`. */
type Calendar = {
  practitioner: PractitionerRow;
  schedule: Pick<Availability, 'rules' | 'overrides'>;
  /** Those that have not ended. */
  bookings: OccupyingBooking[];
  now: number;
};

export function getAvailability(
  context: Context,
  id: string,
  dayCount = HORIZON_DAY_COUNT,
): Availability {
  const calendar = readCalendar(context, getPractitionerRow(context, id));
  const { practitioner, schedule, bookings, now } = calendar;
  const { timeZone, scheduleRevision } = practitioner;
  const dates = listBookableDates(now, timeZone).slice(0, dayCount);

  const intervals: (SlotKey & Pick<Slot, 'state'>)[] = [];
  for (const date of dates) {
    for (const { startAt, endAt, isBlocked } of listUnoccupiedSlots(calendar, date)) {
      intervals.push({ practitionerId: id, startAt, endAt, state: isBlocked ? 'blocked' : 'open' });
    }
  }
  const warnings: ScheduleWarning[] = [];
  for (const booking of bookings) {
    const { startAt, endAt, status } = booking;
    const state = status === 'requested' ? 'held' : 'booked';
    intervals.push({ practitionerId: id, startAt, endAt, state });
    const slot = toSlot(booking, state, timeZone);
    if (!isFinalStatus(status) && !isSlotCovered(schedule, slot)) {
      warnings.push(createWarning(context, booking, slot));
    }
  }
  const slots = intervals
    .sort((first, second) => first.startAt - second.startAt)
    .map((interval) => toSlot(interval, interval.state, timeZone));
  return { ...schedule, revision: scheduleRevision, dates, slots, warnings };
}

export function listOpenSlots(context: Context, id: string, query: PageQuery): Page<Slot> {
  const practitioner = getPractitionerRow(context, id);
  const calendar = readCalendar(context, practitioner);
  const { cursorValue, limit } = getPageParams(query, 'ascending');

  const openSlots: GeneratedSlot[] = [];
  for (const date of listBookableDates(calendar.now, practitioner.timeZone)) {
    if (openSlots.length >= limit) break;
    const slots = listUnoccupiedSlots(calendar, date);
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
  return listUnoccupiedSlots(readCalendar(context, practitioner), date).some(
    (slot) => !slot.isBlocked && slot.startAt === key.startAt && slot.endAt === key.endAt,
  );
}

function readCalendar(context: Context, practitioner: PractitionerRow): Calendar {
  const now = context.getNow();
  const bookings = context.db.getRows<OccupyingBooking>(
    `SELECT id, practitionerId, patientId, status, startAt, endAt FROM bookings
     WHERE practitionerId = :id AND isOccupying AND startAt > :earliestStartAt AND endAt > :now`,
    { id: practitioner.id, now, earliestStartAt: now - MAX_SLOT_LENGTH_MS },
  );
  return { practitioner, schedule: getSchedule(context, practitioner), bookings, now };
}

/** The future slots of `date` that overlap no booking. Only an approved practitioner has any. */
function listUnoccupiedSlots(calendar: Calendar, date: string): GeneratedSlot[] {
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
