import { WEEKDAY_NAMES } from '@loupe/domain/time/format';

export const FIRST_WEEKDAY = 1;

export type Day = { weekday: number; name: string };

const DAYS_FROM_SUNDAY = WEEKDAY_NAMES.map((name, weekday) => ({ weekday, name }));

/** In the order of the calendar's columns. */
export const DAYS: Day[] = [
  ...DAYS_FROM_SUNDAY.slice(FIRST_WEEKDAY),
  ...DAYS_FROM_SUNDAY.slice(0, FIRST_WEEKDAY),
];
