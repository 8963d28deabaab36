// Time zone arithmetic, for the server only: Hermes lacks the Intl support that it needs.
import { tzOffset } from '@date-fns/tz';

import { getInstantDate } from './calendar';
import { DAY_MS, MINUTE_MS } from './durations';

const MAX_CACHED_DAYS_PER_ZONE = 10_000;
const midnightOffsetsByZone = new Map<string, Map<number, number>>();

// Memoized because one Intl lookup costs more than reading a row from SQLite.
function getMidnightOffset(epochDay: number, timeZone: string): number {
  let offsets = midnightOffsetsByZone.get(timeZone);
  if (!offsets || offsets.size > MAX_CACHED_DAYS_PER_ZONE) {
    offsets = new Map();
    midnightOffsetsByZone.set(timeZone, offsets);
  }
  let offset = offsets.get(epochDay);
  if (offset === undefined) {
    offset = tzOffset(timeZone, new Date(epochDay * DAY_MS));
    offsets.set(epochDay, offset);
  }
  return offset;
}

function getOffsetMinutes(epochMs: number, timeZone: string): number {
  const epochDay = Math.floor(epochMs / DAY_MS);
  const offset = getMidnightOffset(epochDay, timeZone);
  const isConstantAllDay = offset === getMidnightOffset(epochDay + 1, timeZone);
  return isConstantAllDay ? offset : tzOffset(timeZone, new Date(epochMs));
}

function formatOffset(offsetMinutes: number): string {
  const hours = String(Math.floor(Math.abs(offsetMinutes) / 60)).padStart(2, '0');
  const minutes = String(Math.abs(offsetMinutes) % 60).padStart(2, '0');
  return `${offsetMinutes < 0 ? '-' : '+'}${hours}:${minutes}`;
}

/** Writes `epochMs` as ISO 8601 with the offset of `timeZone`: `2027-01-07T18:20:00.000+05:30`. */
export function toInstant(epochMs: number, timeZone: string): string {
  const offset = getOffsetMinutes(epochMs, timeZone);
  return new Date(epochMs + offset * MINUTE_MS).toISOString().slice(0, -1) + formatOffset(offset);
}

export function toNullableInstant(epochMs: number | null, timeZone: string): string | null {
  return epochMs === null ? null : toInstant(epochMs, timeZone);
}

export function toLocalDate(epochMs: number, timeZone: string): string {
  return getInstantDate(toInstant(epochMs, timeZone));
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

export function isKnownTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}
