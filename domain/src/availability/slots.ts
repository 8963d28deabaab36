import { addCalendarDays, getWeekday } from '../time/calendar';
import { MINUTE_MS } from '../time/durations';
import { resolveLocalTime, toLocalDate } from '../time/zone';
import { doRangesOverlap, isRangeCovered, splitRange } from './ranges';
import { HORIZON_DAY_COUNT, type MinuteRange, type Schedule } from './schemas';

export type Interval = { startAt: number; endAt: number };
export type GeneratedSlot = Interval & { isBlocked: boolean };
type SlotSettings = Schedule & { slotMinutes: number; timeZone: string };

export function doIntervalsOverlap(first: Interval, second: Interval): boolean {
  return first.startAt < second.endAt && second.startAt < first.endAt;
}

export function listBookableDates(now: number, timeZone: string): string[] {
  const today = toLocalDate(now, timeZone);
  return Array.from({ length: HORIZON_DAY_COUNT }, (_, index) => addCalendarDays(today, index));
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
  // Added ranges can overlap, and resolving a time on the day of a clock change is slow.
  const pieces = openRanges.flatMap((range) => splitRange(range, slotMinutes));
  const distinctPieces = new Map(pieces.map((piece) => [piece.startMin, piece])).values();
  const candidates = [...distinctPieces].flatMap((piece) => {
    const interval = resolveRange(date, piece, timeZone);
    const isBlocked = blockedRanges.some((block) => doRangesOverlap(block, piece));
    return interval ? [{ ...interval, isBlocked }] : [];
  });

  // Open candidates come first, so that a blocked slot never displaces a bookable one.
  const openCandidates = candidates.filter(({ isBlocked }) => !isBlocked);
  const blockedCandidates = candidates.filter(({ isBlocked }) => isBlocked);
  const slots: GeneratedSlot[] = [];
  for (const candidate of [...openCandidates, ...blockedCandidates]) {
    if (!slots.some((slot) => doIntervalsOverlap(slot, candidate))) slots.push(candidate);
  }
  return slots.sort((first, second) => first.startAt - second.startAt);
}

/** Returns null if a clock change skips the first or the last minute of the range. */
function resolveRange(
  date: string,
  { startMin, endMin }: MinuteRange,
  timeZone: string,
): Interval | null {
  const startAt = resolveLocalTime(date, startMin, timeZone);
  if (startAt === null || resolveLocalTime(date, endMin - 1, timeZone) === null) return null;
  return { startAt, endAt: startAt + (endMin - startMin) * MINUTE_MS };
}

/** Whether `range` lies inside the working hours of `date` and outside its blocks. */
export function isWithinSchedule(schedule: Schedule, date: string, range: MinuteRange): boolean {
  const { openRanges, blockedRanges } = getRangesOnDate(schedule, date);
  return (
    isRangeCovered(range, openRanges) &&
    !blockedRanges.some((block) => doRangesOverlap(block, range))
  );
}
