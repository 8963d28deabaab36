import { addCalendarDays, getWeekday } from '../time/calendar';
import { MINUTE_MS } from '../time/durations';
import { resolveLocalTime, toLocalDate } from '../time/zone';
import { doRangesOverlap } from './rules';
import type { MinuteRange, Schedule } from './schemas';

/** Slots are offered for this many calendar days, today included. */
const HORIZON_DAYS = 30;

export type Interval = { startAt: number; endAt: number };
export type GeneratedSlot = Interval & { isBlocked: boolean };
export type SlotSettings = Schedule & { slotMinutes: number; timeZone: string };

export function doIntervalsOverlap(first: Interval, second: Interval): boolean {
  return first.startAt < second.endAt && second.startAt < first.endAt;
}

export function listBookableDates(now: number, timeZone: string): string[] {
  const today = toLocalDate(now, timeZone);
  return Array.from({ length: HORIZON_DAYS }, (_, index) => addCalendarDays(today, index));
}

function getRangesOnDate({ rules, overrides }: Schedule, date: string) {
  const weekday = getWeekday(date);
  const overridesOnDate = overrides.filter((override) => override.date === date);
  return {
    // Weekly rules come first, so their slots win over those of an added range.
    openRanges: [
      ...rules.filter((rule) => rule.weekday === weekday),
      ...overridesOnDate.filter(({ kind }) => kind === 'add'),
    ],
    blockedRanges: overridesOnDate.filter(({ kind }) => kind === 'block'),
  };
}

/** The non-overlapping slots that `settings` produces on `date`, earliest first. */
export function generateSlots(settings: SlotSettings, date: string): GeneratedSlot[] {
  const { slotMinutes, timeZone } = settings;
  const { openRanges, blockedRanges } = getRangesOnDate(settings, date);
  const slots: GeneratedSlot[] = [];

  for (const piece of openRanges.flatMap((range) => splitRange(range, slotMinutes))) {
    const startAt = resolveLocalTime(date, piece.startMin, timeZone);
    if (startAt === null) continue;
    const slot = {
      startAt,
      endAt: startAt + slotMinutes * MINUTE_MS,
      isBlocked: blockedRanges.some((block) => doRangesOverlap(block, piece)),
    };
    if (!slots.some((other) => doIntervalsOverlap(other, slot))) slots.push(slot);
  }
  return slots.sort((first, second) => first.startAt - second.startAt);
}

/** Cuts `range` into pieces of `lengthMinutes` and drops the remainder. */
function splitRange(range: MinuteRange, lengthMinutes: number): MinuteRange[] {
  const pieces: MinuteRange[] = [];
  for (
    let endMin = range.startMin + lengthMinutes;
    endMin <= range.endMin;
    endMin += lengthMinutes
  ) {
    pieces.push({ startMin: endMin - lengthMinutes, endMin });
  }
  return pieces;
}

/** Whether `range` lies inside the working hours of `date` and outside its blocks. */
export function isWithinSchedule(schedule: Schedule, date: string, range: MinuteRange): boolean {
  const { openRanges, blockedRanges } = getRangesOnDate(schedule, date);
  return (
    openRanges.some((open) => open.startMin <= range.startMin && range.endMin <= open.endMin) &&
    !blockedRanges.some((block) => doRangesOverlap(block, range))
  );
}
