import type { Page, PageQuery } from '@loupe/domain/api/page';
import {
  type Availability,
  HORIZON_DAY_COUNT,
  type Slot,
} from '@loupe/domain/availability/schemas';
import { listBookableDates, type SlotInterval } from '@loupe/domain/availability/slots';
import { toInstant, toLocalDate } from '@loupe/domain/time/zone';

import type { Context } from '../context';
import { buildPage, getPageParams } from '../db/paging';
import { getPractitionerRow, type PractitionerRow } from '../profile/practitioners';
import { listUnoccupiedSlots, readCalendar } from './calendar';
import { buildSlotId, type SlotKey, toSlot } from './slot-id';
import { listWarnings } from './warnings';

export function getAvailability(
  context: Context,
  id: string,
  dayCount = HORIZON_DAY_COUNT,
): Availability {
  const calendar = readCalendar(context, getPractitionerRow(context, id));
  const { practitioner, schedule, bookings, now } = calendar;
  const dates = listBookableDates(now, practitioner.timeZone).slice(0, dayCount);

  const intervals: SlotInterval[] = [...bookings];
  for (const date of dates) intervals.push(...listUnoccupiedSlots(calendar, date));
  intervals.sort((first, second) => first.startAt - second.startAt);
  return {
    ...schedule,
    revision: practitioner.scheduleRevision,
    dates,
    slots: toSlots(intervals, practitioner),
    warnings: listWarnings(context, calendar),
  };
}

export function listOpenSlots(context: Context, id: string, query: PageQuery): Page<Slot> {
  const practitioner = getPractitionerRow(context, id);
  const calendar = readCalendar(context, practitioner);
  const { cursorValue, limit } = getPageParams(query, 'ascending');

  const openSlots: SlotInterval[] = [];
  for (const date of listBookableDates(calendar.now, practitioner.timeZone)) {
    if (openSlots.length >= limit) break;
    const slots = listUnoccupiedSlots(calendar, date);
    openSlots.push(...slots.filter((slot) => slot.state === 'open' && slot.startAt > cursorValue));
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
    (slot) => slot.state === 'open' && slot.startAt === key.startAt && slot.endAt === key.endAt,
  );
}

/** `toSlot` for a sorted list. A slot usually starts as the one before ends, and shares that text. */
function toSlots(intervals: SlotInterval[], { id, timeZone }: PractitionerRow): Slot[] {
  let end = '';
  return intervals.map((interval, index) => {
    const { startAt, endAt, state } = interval;
    const isAdjacent = index > 0 && startAt === intervals[index - 1]?.endAt;
    const start = isAdjacent ? end : toInstant(startAt, timeZone);
    end = toInstant(endAt, timeZone);
    return { id: buildSlotId(id, interval), practitionerId: id, start, end, state };
  });
}
