import { SECOND_MS } from '@loupe/domain/time/durations';
import { useSyncExternalStore } from 'react';

import { useSession } from '@/data/session';

const POLL_INTERVAL_MS = 250;

function subscribeToTime(onChange: () => void): () => void {
  const timer = setInterval(onChange, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Counts down to `deviceTime`. It is for the sign-in screens, which have no server clock yet. */
export function useSecondsUntil(deviceTime: number): number {
  const { getDeviceTime } = useSession().services;
  return useSyncExternalStore(subscribeToTime, () =>
    Math.max(0, Math.ceil((deviceTime - getDeviceTime()) / SECOND_MS)),
  );
}
