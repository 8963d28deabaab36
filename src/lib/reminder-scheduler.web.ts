import { showBrowserNotification } from './browser-notification';
import type { Reminder } from './reminder';
import { requestNotificationPermission } from './system-notifications';

// A longer delay overflows setTimeout, which then fires at once.
const MAX_DELAY_MS = 2 ** 31 - 1;

const timersById = new Map<string, ReturnType<typeof setTimeout>>();

/** Makes `reminders` the only scheduled notifications. A browser shows them while the tab is open. */
export async function replaceReminders(reminders: Reminder[]): Promise<void> {
  for (const [id, timer] of timersById) {
    if (reminders.some((reminder) => reminder.id === id && reminder.delayMs <= 0)) continue;
    clearTimeout(timer);
    timersById.delete(id);
  }
  for (const reminder of reminders) {
    if (reminder.delayMs <= 0 || reminder.delayMs > MAX_DELAY_MS) continue;
    timersById.set(
      reminder.id,
      setTimeout(() => showBrowserNotification(reminder), reminder.delayMs),
    );
  }
  if (timersById.size > 0) await requestNotificationPermission();
}
