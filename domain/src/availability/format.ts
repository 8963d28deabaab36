import { formatCount } from '../text/plural';
import { MINUTES_PER_DAY } from '../time/durations';
import { formatMinuteOfDay, formatWeekdayAndDate } from '../time/format';
import { splitRange } from './ranges';
import type { MinuteRange } from './schemas';

const MINUTES_PER_HALF_DAY = MINUTES_PER_DAY / 2;

/** "10:00–11:00 am", "10:00 am–12:00 am" until midnight, or "All day". */
export function formatMinuteRange({ startMin, endMin }: MinuteRange): string {
  if (endMin - startMin === MINUTES_PER_DAY) return 'All day';
  const startText = formatMinuteOfDay(startMin);
  const isSameHalfDay =
    Math.floor(startMin / MINUTES_PER_HALF_DAY) === Math.floor(endMin / MINUTES_PER_HALF_DAY);
  return `${isSameHalfDay ? startText.slice(0, -3) : startText}–${formatMinuteOfDay(endMin)}`;
}

/** "3 slots of 20 min, ending at 11:00 am." */
export function describeSlots(range: MinuteRange, slotMinutes: number): string {
  const pieces = splitRange(range, slotMinutes);
  const lastPiece = pieces.at(-1);
  if (!lastPiece) return `Too short for a visit of ${slotMinutes} min.`;
  const endTime = formatMinuteOfDay(lastPiece.endMin);
  return `${formatCount(pieces.length, 'slot')} of ${slotMinutes} min, ending at ${endTime}.`;
}

/** "Sat 9 Jan", or "Sat 9 Jan – Tue 12 Jan". */
export function formatPeriodDates({ from, to }: { from: string; to: string }): string {
  if (from === to) return formatWeekdayAndDate(from);
  return `${formatWeekdayAndDate(from)} – ${formatWeekdayAndDate(to)}`;
}
