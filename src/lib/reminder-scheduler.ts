import { SECOND_MS } from '@loupe/domain/time/durations';
import * as Notifications from 'expo-notifications';

import type { Reminder } from './reminder';
import { NOTIFICATION_CHANNEL_ID, requestNotificationPermission } from './system-notifications';

let lastUpdate = Promise.resolve();

/** Makes `reminders` the only scheduled notifications. Updates run in the order of the calls. */
export function replaceReminders(reminders: Reminder[]): Promise<void> {
  const calledAt = Date.now();
  const update = () => updateSchedule(reminders, calledAt);
  lastUpdate = lastUpdate.then(update, update);
  return lastUpdate;
}

async function updateSchedule(reminders: Reminder[], calledAt: number): Promise<void> {
  for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
    if (reminders.some(({ id }) => id === identifier)) continue;
    await Notifications.cancelScheduledNotificationAsync(identifier);
  }
  if (!reminders.some(({ delayMs }) => delayMs > 0)) return;
  if (!(await requestNotificationPermission())) return;

  for (const { id, delayMs, title, body, targetRoute } of reminders) {
    const date = calledAt + delayMs;
    // iOS truncates the date to whole seconds, and throws if the result is not in the future.
    if (date <= Date.now() + 2 * SECOND_MS) continue;
    // A notification replaces the scheduled one that has the same identifier.
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { targetRoute } },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date,
        channelId: NOTIFICATION_CHANNEL_ID,
      },
    });
  }
}
