// expo-notifications cannot show a notification in a browser, so this uses the Notifications API.

export async function requestNotificationPermission(): Promise<boolean> {
  return (await window.Notification?.requestPermission()) === 'granted';
}

/** A page cannot open the browser's settings. */
export async function getNotificationPermission(): Promise<null> {
  return null;
}

/** A browser reports a click only to that notification's own `onclick`. */
export function subscribeToNotificationTaps(): () => void {
  return () => undefined;
}
