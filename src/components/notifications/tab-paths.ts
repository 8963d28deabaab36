const TAB_PATH = /^\/(bookings|availability|wallet|account)?(\?|$)/;

export function isTabPath(path: string): boolean {
  return TAB_PATH.test(path);
}
