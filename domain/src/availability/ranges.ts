// Arithmetic on ranges of minutes within one day. A range includes its start but not its end.
import { MINUTES_PER_DAY } from '../time/durations';
import type { MinuteRange } from './schemas';

export const ALL_DAY: MinuteRange = { startMin: 0, endMin: MINUTES_PER_DAY };

export function doRangesOverlap(first: MinuteRange, second: MinuteRange): boolean {
  return first.startMin < second.endMin && second.startMin < first.endMin;
}

/** Whether every minute of `range` lies in one of `covers`. */
export function isRangeCovered(range: MinuteRange, covers: MinuteRange[]): boolean {
  let coveredUntil = range.startMin;
  for (const cover of [...covers].sort((first, second) => first.startMin - second.startMin)) {
    if (cover.startMin <= coveredUntil) coveredUntil = Math.max(coveredUntil, cover.endMin);
  }
  return coveredUntil >= range.endMin;
}

/** Cuts `range` into pieces of `lengthMinutes` and drops the remainder. */
export function splitRange(range: MinuteRange, lengthMinutes: number): MinuteRange[] {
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

/** The zero, one or two parts of `range` that lie outside `removed`. */
export function subtractRange<Range extends MinuteRange>(
  range: Range,
  removed: MinuteRange,
): Range[] {
  if (!doRangesOverlap(range, removed)) return [range];
  return [
    { ...range, endMin: removed.startMin },
    { ...range, startMin: removed.endMin },
  ].filter(({ startMin, endMin }) => startMin < endMin);
}
