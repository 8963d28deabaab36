import { useHasElapsed } from './use-has-elapsed';

const DOUBLE_TAP_TIMEOUT_MS = 500;

/**
 * True just after the caller mounts. A confirm button that can appear where the previous button was
 * stays disabled meanwhile, so that a double tap cannot skip the confirmation.
 */
export function useIsDoubleTapPossible(): boolean {
  return !useHasElapsed(DOUBLE_TAP_TIMEOUT_MS);
}
