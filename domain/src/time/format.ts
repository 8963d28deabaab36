// Display text for dates and instants. An instant is shown at the UTC offset it is written with,
// which is the practitioner's, so the device's time zone has no effect.
import { formatCount } from '../text/plural';
import { addCalendarDays, getInstantDate, getWeekday } from './calendar';
import { MINUTE_MS, MINUTES_PER_DAY } from './durations';

export const WEEKDAY_NAMES = 'Sunday Monday Tuesday Wednesday Thursday Friday Saturday'.split(' ');
const MONTH_NAMES =
  'January February March April May June July August September October November December'.split(
    ' ',
  );

/** Accepts a month, a date or an instant. */
export function getMonthName(date: string): string {
  return MONTH_NAMES[Number(date.slice(5, 7)) - 1] ?? '';
}

export function getWeekdayName(date: string): string {
  return WEEKDAY_NAMES[getWeekday(getInstantDate(date))] ?? '';
}

/** "12 Dec". Accepts a date or an instant. */
export function formatDayAndMonth(date: string): string {
  return `${Number(date.slice(8, 10))} ${getMonthName(date).slice(0, 3)}`;
}

/** "12 Dec 2026". Accepts a date or an instant. */
export function formatDate(date: string): string {
  return `${formatDayAndMonth(date)} ${date.slice(0, 4)}`;
}

/** "Sat 9 Jan". Accepts a date or an instant. */
export function formatWeekdayAndDate(date: string): string {
  return `${getWeekdayName(date).slice(0, 3)} ${formatDayAndMonth(date)}`;
}

/** "Today", "Tomorrow", "Yesterday", "Sat 9 Jan", or "12 Dec 2026" in another year. */
export function formatRelativeDay(dateOrInstant: string, today: string): string {
  const date = getInstantDate(dateOrInstant);
  if (date === today) return 'Today';
  if (date === addCalendarDays(today, 1)) return 'Tomorrow';
  if (date === addCalendarDays(today, -1)) return 'Yesterday';
  return date.slice(0, 4) === today.slice(0, 4) ? formatWeekdayAndDate(date) : formatDate(date);
}

/** "6:20 pm" for 1100. */
export function formatMinuteOfDay(minuteOfDay: number): string {
  const hour = Math.floor(minuteOfDay / 60) % 24;
  const minute = String(minuteOfDay % 60).padStart(2, '0');
  return `${hour % 12 || 12}:${minute} ${hour < 12 ? 'am' : 'pm'}`;
}

export function getMinuteOfDay(instant: string): number {
  return Number(instant.slice(11, 13)) * 60 + Number(instant.slice(14, 16));
}

/** "6:20 pm". */
export function formatTime(instant: string): string {
  return formatMinuteOfDay(getMinuteOfDay(instant));
}

/** "6:20–6:40 pm", or "11:50 am–12:10 pm" across noon or midnight. */
export function formatTimeRange(start: string, end: string): string {
  const startText = formatTime(start);
  const endText = formatTime(end);
  const hasSamePeriod = startText.slice(-2) === endText.slice(-2);
  return `${hasSamePeriod ? startText.slice(0, -3) : startText}–${endText}`;
}

/** "Sat 9 Jan at 6:20 pm". */
export function formatWeekdayDateAndTime(instant: string): string {
  return `${formatWeekdayAndDate(instant)} at ${formatTime(instant)}`;
}

/** "Today, 6:20 pm". */
export function formatDayAndTime(instant: string, today: string): string {
  return `${formatRelativeDay(instant, today)}, ${formatTime(instant)}`;
}

/** "12 min", "1 h 25 min" or "3 days". Minutes round up, so a countdown never reads "0 min". */
export function formatDuration(durationMs: number): string {
  const totalMinutes = Math.max(1, Math.ceil(durationMs / MINUTE_MS));
  if (totalMinutes >= MINUTES_PER_DAY) {
    return formatCount(Math.round(totalMinutes / MINUTES_PER_DAY), 'day');
  }
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}
