import { WEEKDAY_NAMES } from '@loupe/domain/time/format';

import { FIRST_WEEKDAY } from '@/components/ui/date-calendar-parts';

export type Day = { weekday: number; name: string };

const DAYS_FROM_SUNDAY = WEEKDAY_NAMES.map((name, weekday) => ({ weekday, name }));

/** In the order of the calendar's columns. */
export const DAYS: Day[] = [
  ...DAYS_FROM_SUNDAY.slice(FIRST_WEEKDAY),
  ...DAYS_FROM_SUNDAY.slice(0, FIRST_WEEKDAY),
];
