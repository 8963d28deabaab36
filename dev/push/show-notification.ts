import type { Notification } from '@loupe/domain/notifications/schemas';
import { scheduleNotificationAsync } from 'expo-notifications';

import { NOTIFICATION_CHANNEL_ID } from '@/lib/system-notifications';

export function showNotification({ id, title, body, targetRoute }: Notification): void {
  void scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data: { id, targetRoute } },
    // A trigger that names only a channel is immediate.
    trigger: { channelId: NOTIFICATION_CHANNEL_ID },
  });
}
