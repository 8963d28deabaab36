import { getJoinWindow } from '@loupe/domain/bookings/lifecycle';
import type { Booking } from '@loupe/domain/bookings/schemas';
import { MINUTE_MS } from '@loupe/domain/time/durations';
import { formatTime } from '@loupe/domain/time/format';
import { useEffect } from 'react';

import type { Reminder } from '@/lib/reminder';
import { replaceReminders } from '@/lib/reminder-scheduler';

import { useAccount } from '../account-context';
import { useNotificationSettings } from '../notification-settings';
import { useUpcomingVisits } from './queries';

// iOS keeps only the 64 soonest scheduled notifications of an app.
const MAX_REMINDER_COUNT = 60;

/** Keeps one local reminder for each accepted visit, due when its call opens. */
export function useVisitReminders(): void {
  const { clock } = useAccount();
  const { data: visits, dataUpdatedAt } = useUpcomingVisits();
  const isEnabled = useNotificationSettings().data?.visitReminders;

  useEffect(() => {
    if (!visits || isEnabled === undefined) return;
    const { now } = clock.store.getState();
    const remindedVisits = isEnabled ? visits.slice(0, MAX_REMINDER_COUNT) : [];
    void replaceReminders(remindedVisits.map((visit) => createReminder(visit, now)));
    // `dataUpdatedAt` changes on every reconnection, which is when the clock is corrected.
  }, [clock, visits, isEnabled, dataUpdatedAt]);
}

function createReminder(visit: Booking, now: number): Reminder {
  const { opensAt } = getJoinWindow(visit);
  const leadMinutes = (Date.parse(visit.slot.start) - opensAt) / MINUTE_MS;
  return {
    id: visit.id,
    delayMs: opensAt - now,
    title: `A visit starts in ${leadMinutes} minutes`,
    body: `The call for your ${formatTime(visit.slot.start)} visit is open.`,
    targetRoute: `/bookings/${visit.id}`,
  };
}
