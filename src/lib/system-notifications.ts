import * as Notifications from 'expo-notifications';

import type { NotificationTarget } from './push-gateway';

export const NOTIFICATION_CHANNEL_ID = 'practice';

// Without a handler, the system drops a notification that is due while the app is in the foreground.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    // Android shows no heads-up banner for a silent notification.
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Prompts if the system still permits a prompt. Returns whether notifications are allowed. */
export async function requestNotificationPermission(): Promise<boolean> {
  // Android shows the prompt only once a channel exists. On iOS this call does nothing.
  await Notifications.setNotificationChannelAsync(NOTIFICATION_CHANNEL_ID, {
    name: 'Visits and updates',
    importance: Notifications.AndroidImportance.HIGH,
  });
  const { granted } = await Notifications.requestPermissionsAsync();
  return granted;
}

/** Null where the app has no system settings to lead to. */
export function getNotificationPermission(): Promise<Notifications.PermissionResponse | null> {
  return Notifications.getPermissionsAsync();
}

/**
 * Calls `onTap` once for each tapped notification. The system keeps the last tap until it is
 * cleared, so one that launched the app, or came before sign-in, is delivered on subscription.
 */
export function subscribeToNotificationTaps(onTap: (target: NotificationTarget) => void) {
  function handleResponse(response: Notifications.NotificationResponse | null): void {
    const { targetRoute, id } = response?.notification.request.content.data ?? {};
    if (typeof targetRoute !== 'string') return;
    Notifications.clearLastNotificationResponse();
    onTap({ targetRoute, id: typeof id === 'string' ? id : undefined });
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  handleResponse(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
}
