// Time zone arithmetic, for the server only: Hermes lacks the Intl support that it needs.
import { tzOffset } from '@date-fns/tz';

import { getInstantDate } from './calendar';
import { DAY_MS, MINUTE_MS, MINUTES_PER_DAY, SECOND_MS } from './durations';

// A reply can hold thousands of instants, and Intl and Date are slow at looking up and writing them.
function memoize<Key, Value>(
  computeValue: (key: Key) => Value,
  maxSize = 10_000,
): (key: Key) => Value {
  const cache = new Map<Key, Value>();
  return (key) => {
    let value = cache.get(key);
    if (value === undefined) {
      if (cache.size >= maxSize) cache.clear();
      value = computeValue(key);
      cache.set(key, value);
    }
    return value;
  };
}

const getMidnightOffsetLookup = memoize((timeZone: string) =>
  memoize((epochDay: number) => tzOffset(timeZone, new Date(epochDay * DAY_MS))),
);

function getOffsetMinutes(epochMs: number, timeZone: string): number {
  const getMidnightOffset = getMidnightOffsetLookup(timeZone);
  const epochDay = Math.floor(epochMs / DAY_MS);
  const offset = getMidnightOffset(epochDay);
  const isConstantAllDay = offset === getMidnightOffset(epochDay + 1);
  return isConstantAllDay ? offset : tzOffset(timeZone, new Date(epochMs));
}

/** `2027-01-07` */
const formatEpochDay = memoize((epochDay: number) =>
  getInstantDate(new Date(epochDay * DAY_MS).toISOString()),
);

/** `18:20` */
const formatMinutes = memoize((minutes: number) =>
  new Date(minutes * MINUTE_MS).toISOString().slice(11, 16),
);

/** `07.250` */
const formatSeconds = memoize(
  (durationMs: number) => (durationMs / SECOND_MS).toFixed(3).padStart(6, '0'),
  MINUTE_MS,
);

/** `+05:30` */
const formatOffset = memoize(
  (offsetMinutes: number) =>
    (offsetMinutes < 0 ? '-' : '+') + formatMinutes(Math.abs(offsetMinutes)),
);

/** Writes `epochMs` as ISO 8601 with the offset of `timeZone`: `2027-01-07T18:20:00.000+05:30`. */
export function toInstant(epochMs: number, timeZone: string): string {
  const offset = getOffsetMinutes(epochMs, timeZone);
  const wallClockMs = Math.trunc(epochMs + offset * MINUTE_MS);
  const epochDay = Math.floor(wallClockMs / DAY_MS);
  const timeOfDayMs = wallClockMs - epochDay * DAY_MS;
  const time = formatMinutes(Math.floor(timeOfDayMs / MINUTE_MS));
  const seconds = formatSeconds(timeOfDayMs % MINUTE_MS);
  return `${formatEpochDay(epochDay)}T${time}:${seconds}${formatOffset(offset)}`;
}

export function toNullableInstant(epochMs: number | null, timeZone: string): string | null {
  return epochMs === null ? null : toInstant(epochMs, timeZone);
}

export function toLocalDate(epochMs: number, timeZone: string): string {
  return getInstantDate(toInstant(epochMs, timeZone));
}

/** The local date of `epochMs` and the dates that follow it. */
export function listLocalDates(epochMs: number, timeZone: string, dayCount: number): string[] {
  const firstDay = Date.parse(toLocalDate(epochMs, timeZone)) / DAY_MS;
  return Array.from({ length: dayCount }, (_, index) => formatEpochDay(firstDay + index));
}

/**
 * Resolves a wall-clock time to epoch milliseconds. Returns null for a time that a clock change
 * skips, and the first occurrence of a time that it repeats.
 */
export function resolveLocalTime(
  date: string,
  minuteOfDay: number,
  timeZone: string,
): number | null {
  const wallClockMs = Date.parse(date) + minuteOfDay * MINUTE_MS;
  for (const probeMs of [wallClockMs - DAY_MS, wallClockMs + DAY_MS]) {
    const offset = getOffsetMinutes(probeMs, timeZone);
    const epochMs = wallClockMs - offset * MINUTE_MS;
    if (getOffsetMinutes(epochMs, timeZone) === offset) return epochMs;
  }
  return null;
}

/** `resolveLocalTime` for many times of one date. Away from a clock change it is one addition. */
export function createLocalTimeResolver(date: string, timeZone: string) {
  const dayStart = resolveLocalTime(date, 0, timeZone);
  const dayEnd = resolveLocalTime(date, MINUTES_PER_DAY, timeZone);
  return (minuteOfDay: number): number | null =>
    dayStart !== null && dayEnd === dayStart + DAY_MS
      ? dayStart + minuteOfDay * MINUTE_MS
      : resolveLocalTime(date, minuteOfDay, timeZone);
}
