import { router } from 'expo-router';

type NotificationContent = { id: string; title: string; body: string; targetRoute: string };

/** For `.web.ts` modules only. Shows nothing unless the user has allowed notifications. */
export function showBrowserNotification({ id, title, body, targetRoute }: NotificationContent) {
  if (window.Notification?.permission !== 'granted') return;
  const notification = new Notification(title, { body, tag: id });
  notification.onclick = () => {
    notification.close();
    window.focus();
    router.navigate(targetRoute);
  };
}
