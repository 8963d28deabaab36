import { useEffect, useState } from 'react';

const DOUBLE_TAP_TIMEOUT_MS = 500;

/**
 * True just after the caller mounts. A confirm button that can appear where the previous button was
 * stays disabled meanwhile, so that a double tap cannot skip the confirmation.
 */
export function useIsDoubleTapPossible(): boolean {
  const [isPossible, setIsPossible] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsPossible(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);
  return isPossible;
}
