import { MINUTE_MS } from '@loupe/domain/time/durations';
import { waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';

import { backend, renderSignedInApp, startPractice } from './render-app';

const schedule = new Map();

Notifications.getAllScheduledNotificationsAsync.mockImplementation(async () => [
  ...schedule.values(),
]);
Notifications.scheduleNotificationAsync.mockImplementation(async (request) =>
  schedule.set(request.identifier, request),
);
Notifications.cancelScheduledNotificationAsync.mockImplementation(async (identifier) =>
  schedule.delete(identifier),
);

beforeEach(() => schedule.clear());

test('an accepted visit gets a reminder 10 minutes before its start by the server clock', async () => {
  const practice = await startPractice();
  const { id } = await backend.createAcceptedBooking(practice);

  await renderSignedInApp(practice);

  // The server's clock reads 9:00 and the visit starts at 10:00.
  await waitFor(() =>
    expect((schedule.get(id)?.trigger.date - Date.now()) / MINUTE_MS).toBeCloseTo(50, -1),
  );
  expect(schedule.get(id).content).toMatchObject({
    body: 'The call for your 10:00 am visit is open.',
    data: { targetRoute: `/bookings/${id}` },
  });
});

test('a cancellation drops the reminder', async () => {
  const practice = await startPractice();
  const { id } = await backend.createAcceptedBooking(practice);
  await renderSignedInApp(practice);
  await waitFor(() => expect(schedule.size).toBe(1));

  await practice.server.platform.post(`/platform/bookings/${id}/cancel`, { reason: 'Better now' });

  await waitFor(() => expect(schedule.size).toBe(0));
});

test('reminders are dropped when the setting is off', async () => {
  const practice = await startPractice();
  const { id } = await backend.createAcceptedBooking(practice);
  schedule.set(id, { identifier: id });
  await practice.practitioner.put('/me/notification-settings', { visitReminders: false });

  await renderSignedInApp(practice);

  await waitFor(() => expect(schedule.size).toBe(0));
});

test('reminders are dropped when the app starts with a revoked sign-in', async () => {
  const practice = await startPractice();
  schedule.set('visit', { identifier: 'visit' });
  await practice.server.office.post(`/office/practitioners/${practice.practitioner.id}/sign-out`);

  await renderSignedInApp(practice);

  await waitFor(() => expect(schedule.size).toBe(0));
});
