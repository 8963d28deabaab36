// Arithmetic on calendar dates (`YYYY-MM-DD`), which have no time zone.
import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

export function addCalendarDays(date: string, dayCount: number): string {
  return lightFormat(addDays(parseISO(date), dayCount), 'yyyy-MM-dd');
}

/** 0 is Sunday. */
export function getWeekday(date: string): number {
  return new Date(date).getUTCDay();
}

/** The calendar date of `instant` at the UTC offset it is written with. */
export function getInstantDate(instant: string): string {
  return instant.slice(0, 10);
}
