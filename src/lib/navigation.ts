import { router } from 'expo-router';

const TAB_PATH = /^\/(bookings|availability|wallet|account)?(\?|$)/;

export function isTabPath(path: string): boolean {
  return TAB_PATH.test(path);
}

/** Opens `path` from any screen. */
export function openPath(path: string): void {
  // The tabs are beneath every pushed screen, and `navigate` would push a second copy of them.
  if (isTabPath(path) && router.canDismiss()) router.dismissTo(path);
  else router.navigate(path);
}

/** A screen that a link opened has no history, so Back leads to Home. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
