import { getWeekday } from '../time/calendar';
import { MINUTE_MS } from '../time/durations';
import { createLocalTimeResolver, listLocalDates } from '../time/zone';
import { doRangesOverlap, isRangeCovered, splitRange } from './ranges';
import { HORIZON_DAY_COUNT, type MinuteRange, type Schedule, type Slot } from './schemas';

export type Interval = { startAt: number; endAt: number };
export type SlotInterval = Interval & Pick<Slot, 'state'>;
type SlotSettings = Schedule & { slotMinutes: number; timeZone: string };

export function doIntervalsOverlap(first: Interval, second: Interval): boolean {
  return first.startAt < second.endAt && second.startAt < first.endAt;
}

export function listBookableDates(now: number, timeZone: string): string[] {
  return listLocalDates(now, timeZone, HORIZON_DAY_COUNT);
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
export function generateSlots(settings: SlotSettings, date: string): SlotInterval[] {
  const { slotMinutes, timeZone } = settings;
  const { openRanges, blockedRanges } = getRangesOnDate(settings, date);
  const resolveMinute = createLocalTimeResolver(date, timeZone);

  // Keyed by the start minute, because added ranges can overlap and so repeat a piece.
  const candidates = new Map<number, SlotInterval>();
  for (const range of openRanges) {
    for (const piece of splitRange(range, slotMinutes)) {
      if (candidates.has(piece.startMin)) continue;
      const startAt = resolveMinute(piece.startMin);
      // A clock change skips the first or the last minute of this piece.
      if (startAt === null || resolveMinute(piece.endMin - 1) === null) continue;
      const endAt = startAt + slotMinutes * MINUTE_MS;
      const isBlocked = blockedRanges.some((block) => doRangesOverlap(block, piece));
      candidates.set(piece.startMin, { startAt, endAt, state: isBlocked ? 'blocked' : 'open' });
    }
  }
  return removeOverlaps([...candidates.values()]);
}

function removeOverlaps(candidates: SlotInterval[]): SlotInterval[] {
  // Open candidates come first, so that a blocked slot never displaces a bookable one.
  const openCandidates = candidates.filter(({ state }) => state === 'open');
  const blockedCandidates = candidates.filter(({ state }) => state === 'blocked');
  const slots: SlotInterval[] = [];
  let latestEndAt = 0;
  for (const candidate of [...openCandidates, ...blockedCandidates]) {
    const mayOverlap = candidate.startAt < latestEndAt;
    if (mayOverlap && slots.some((slot) => doIntervalsOverlap(slot, candidate))) continue;
    slots.push(candidate);
    latestEndAt = Math.max(latestEndAt, candidate.endAt);
  }
  return slots.sort((first, second) => first.startAt - second.startAt);
}

/** Whether `range` lies inside the working hours of `date` and outside its blocks. */
export function isWithinSchedule(schedule: Schedule, date: string, range: MinuteRange): boolean {
  const { openRanges, blockedRanges } = getRangesOnDate(schedule, date);
  return (
    isRangeCovered(range, openRanges) &&
    !blockedRanges.some((block) => doRangesOverlap(block, range))
  );
}
