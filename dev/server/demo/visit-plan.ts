// The demo's visits, all relative to the moment at which the server starts.
import { addCalendarDays, getWeekday } from '@loupe/domain/time/calendar';
import { MINUTE_MS, MINUTES_PER_DAY } from '@loupe/domain/time/durations';
import { getMinuteOfDay } from '@loupe/domain/time/format';
import { resolveLocalTime, toInstant, toLocalDate } from '@loupe/domain/time/zone';

import { DEMO_PATIENTS, type DemoPatient, HISTORY_PATIENTS } from '../../demo-patients';
import { SPOT_COLORS } from './drawings';
import { DEMO_TIME_ZONE } from './practitioners';

export const HISTORY_DAYS = 183;

const GRID_MS = 5 * MINUTE_MS;
const LAST_START_MINUTE = MINUTES_PER_DAY - 20;
const STATUS_CYCLE_DAYS = 37;
const STATUSES_BY_CYCLE_DAY: Record<number, PlannedVisit['status']> = {
  3: 'declined',
  5: 'cancelled',
  7: 'no_show',
  9: 'expired',
};

export type PlannedVisit = {
  patient: DemoPatient;
  startAt: number;
  status: 'requested' | 'accepted' | 'completed' | 'declined' | 'cancelled' | 'no_show' | 'expired';
  /** Defaults to five hours before the start. */
  requestedAt?: number;
  photos?: { count: number; spotColor: string; spotCount: number };
  privateNotes?: string;
};

export function planVisits(now: number): PlannedVisit[] {
  const { meera, anika, rohan, sara, kabir, joseph } = DEMO_PATIENTS;
  const getStartIn = (minutes: number) => alignStart(now + minutes * MINUTE_MS);
  const relapse = 'Cracked, itchy palms again. The last cream helped for two weeks.';
  return [
    ...planHistory(now),
    { patient: rohan, startAt: getStartOnDay(now, -75, 10), status: 'completed' },
    { patient: rohan, startAt: getStartOnDay(now, -40, 10), status: 'completed' },
    {
      patient: meera,
      startAt: getStartOnDay(now, -26, 10),
      status: 'completed',
      photos: { count: 2, spotColor: SPOT_COLORS.red, spotCount: 12 },
      privateNotes: 'Washes dishes without gloves. Consider a patch test if it comes back.',
    },
    { patient: kabir, startAt: getStartIn(-40), status: 'completed' },
    {
      patient: { ...meera, concern: relapse },
      startAt: getStartIn(0),
      status: 'accepted',
      photos: { count: 3, spotColor: SPOT_COLORS.red, spotCount: 42 },
    },
    { patient: joseph, startAt: getStartIn(60), status: 'accepted' },
    {
      patient: anika,
      startAt: getStartIn(120),
      status: 'requested',
      requestedAt: now - 95 * MINUTE_MS,
      photos: { count: 3, spotColor: SPOT_COLORS.brown, spotCount: 20 },
    },
    {
      patient: rohan,
      startAt: getStartOnDay(now, 1, 10),
      status: 'requested',
      requestedAt: now - 35 * MINUTE_MS,
    },
    {
      patient: sara,
      startAt: getStartOnDay(now, 2, 11),
      status: 'requested',
      requestedAt: now - 2 * MINUTE_MS,
    },
  ];
}

/** One evening visit on most days, and now and then one that did not take place. */
function planHistory(now: number): PlannedVisit[] {
  const today = toLocalDate(now, DEMO_TIME_ZONE);
  const visits: PlannedVisit[] = [];
  for (let daysAgo = 1; daysAgo <= HISTORY_DAYS; daysAgo += 1) {
    const patient = HISTORY_PATIENTS[daysAgo % HISTORY_PATIENTS.length];
    if (!patient || getWeekday(addCalendarDays(today, -daysAgo)) === 0) continue;
    const status = STATUSES_BY_CYCLE_DAY[daysAgo % STATUS_CYCLE_DAYS] ?? 'completed';
    visits.push({ patient, startAt: getStartOnDay(now, -daysAgo, 18), status });
  }
  return visits;
}

function getStartOnDay(now: number, dayOffset: number, hour: number): number {
  const date = addCalendarDays(toLocalDate(now, DEMO_TIME_ZONE), dayOffset);
  const startAt = resolveLocalTime(date, hour * 60, DEMO_TIME_ZONE);
  if (startAt === null) throw new Error(`Hour ${hour} does not exist on ${date}`);
  return startAt;
}

/** Rounds `time` up to the grid, then to the nearer side of midnight, which a slot cannot span. */
function alignStart(time: number): number {
  const startAt = Math.ceil(time / GRID_MS) * GRID_MS;
  const minute = getMinuteOfDay(toInstant(startAt, DEMO_TIME_ZONE));
  if (minute <= LAST_START_MINUTE) return startAt;
  const alignedMinute = minute <= LAST_START_MINUTE + 10 ? LAST_START_MINUTE : MINUTES_PER_DAY;
  return startAt + (alignedMinute - minute) * MINUTE_MS;
}
