import type { Notification } from '@loupe/domain/notifications/schemas';
import { router } from 'expo-router';

export function showNotification({ id, title, body, targetRoute }: Notification): void {
  const notification = new window.Notification(title, { body, tag: id });
  notification.onclick = () => {
    notification.close();
    window.focus();
    router.navigate(targetRoute);
  };
}
