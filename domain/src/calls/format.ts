import { SECOND_MS } from '../time/durations';

/** "04:07". Minutes run past 59. */
export function formatElapsedTime(durationMs: number): string {
  const totalSeconds = Math.max(0, Math.floor(durationMs / SECOND_MS));
  const parts = [Math.floor(totalSeconds / 60), totalSeconds % 60];
  return parts.map((part) => String(part).padStart(2, '0')).join(':');
}
