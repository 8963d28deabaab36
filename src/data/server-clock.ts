import { getInstantDate } from '@loupe/domain/time/calendar';
import { MINUTE_MS, SECOND_MS } from '@loupe/domain/time/durations';
import { createStore } from 'zustand';

import type { EncryptedStorage } from '@/lib/encrypted-storage';

const STORAGE_KEY = 'clock';

type Correction = {
  /** Server time minus device time. */
  skewMs: number;
  /** The practitioner's UTC offset, which may differ from the device's. */
  utcOffsetMs: number;
};

export type ClockReading = {
  /** Server time in epoch milliseconds. */
  now: number;
  /** The date in the practitioner's time zone. */
  today: string;
  minuteOfDay: number;
};

export type ServerClock = Awaited<ReturnType<typeof startServerClock>>;

/** Ticks once a second. The correction is stored, so it also holds after an offline restart. */
export async function startServerClock(getDeviceTime: () => number, storage: EncryptedStorage) {
  const storedJson = await storage.getItem(STORAGE_KEY);
  let correction: Correction = storedJson
    ? (JSON.parse(storedJson) as Correction)
    : { skewMs: 0, utcOffsetMs: -new Date().getTimezoneOffset() * MINUTE_MS };

  function readClock(): ClockReading {
    const now = getDeviceTime() + correction.skewMs;
    const wallClock = new Date(now + correction.utcOffsetMs);
    return {
      now,
      today: getInstantDate(wallClock.toISOString()),
      minuteOfDay: wallClock.getUTCHours() * 60 + wallClock.getUTCMinutes(),
    };
  }

  const store = createStore(readClock);
  const timer = setInterval(() => store.setState(readClock()), SECOND_MS);

  function syncClock(serverInstant: string): void {
    const serverTime = Date.parse(serverInstant);
    const wallClockTime = Date.parse(serverInstant.replace(/[+-]\d\d:\d\d$/, 'Z'));
    correction = { skewMs: serverTime - getDeviceTime(), utcOffsetMs: wallClockTime - serverTime };
    store.setState(readClock());
    void storage.setItem(STORAGE_KEY, JSON.stringify(correction));
  }

  return { store, syncClock, stop: () => clearInterval(timer) };
}
