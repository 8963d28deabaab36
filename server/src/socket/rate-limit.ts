import type { Refusal } from '@loupe/domain/api/refusal';
import { SECOND_MS } from '@loupe/domain/time/durations';

// Far above a call's burst of ICE candidates, or an offline queue that drains on reconnection.
const MAX_FRAMES_PER_WINDOW = 1000;
const WINDOW_MS = 10 * SECOND_MS;

const TOO_MANY_FRAMES: Refusal = {
  code: 'too_many_frames',
  message: 'Too much was sent at once. Wait a few seconds and try again.',
};

/** Returns a function that counts one frame of one socket, and refuses it if over the limit. */
export function createFrameRateLimiter(): (now: number) => Refusal | null {
  let windowIndex = 0;
  let frameCount = 0;

  return (now) => {
    const currentIndex = Math.floor(now / WINDOW_MS);
    frameCount = currentIndex === windowIndex ? frameCount + 1 : 1;
    windowIndex = currentIndex;
    return frameCount > MAX_FRAMES_PER_WINDOW ? TOO_MANY_FRAMES : null;
  };
}
