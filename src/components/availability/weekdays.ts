import { WEEKDAY_NAMES } from '@loupe/domain/time/format';

export type Day = { weekday: number; name: string };

/** Monday first, as on the calendar. */
export const DAYS: Day[] = [1, 2, 3, 4, 5, 6, 0].map((weekday) => ({
  weekday,
  name: WEEKDAY_NAMES[weekday] ?? '',
}));
