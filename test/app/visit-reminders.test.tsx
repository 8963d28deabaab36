import { MINUTE_MS } from '@loupe/domain/time/durations';
import { waitFor } from '@testing-library/react-native';

import { backend, renderSignedInApp, startPractice } from './render-app';

const mockSchedule = new Map();

jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: () => undefined,
  getLastNotificationResponse: () => null,
  addNotificationResponseReceivedListener: () => ({ remove: () => undefined }),
  setNotificationChannelAsync: async () => null,
  getPermissionsAsync: async () => ({ granted: true }),
  requestPermissionsAsync: async () => ({ granted: true }),
  getAllScheduledNotificationsAsync: async () => [...mockSchedule.values()],
  scheduleNotificationAsync: async (request) => mockSchedule.set(request.identifier, request),
  cancelScheduledNotificationAsync: async (identifier) => mockSchedule.delete(identifier),
}));

beforeEach(() => mockSchedule.clear());

test('an accepted visit gets a reminder 10 minutes before its start by the server clock', async () => {
  const practice = await startPractice();
  const { id } = await backend.createAcceptedBooking(practice);

  await renderSignedInApp(practice);

  // The server's clock reads 9:00 and the visit starts at 10:00.
  await waitFor(() =>
    expect((mockSchedule.get(id)?.trigger.date - Date.now()) / MINUTE_MS).toBeCloseTo(50, -1),
  );
  expect(mockSchedule.get(id).content).toMatchObject({
    body: 'The call for your 10:00 am visit is open.',
    data: { targetRoute: `/bookings/${id}` },
  });
});

test('a cancellation drops the reminder', async () => {
  const practice = await startPractice();
  const { id } = await backend.createAcceptedBooking(practice);
  await renderSignedInApp(practice);
  await waitFor(() => expect(mockSchedule.size).toBe(1));

  await practice.server.platform.post(`/platform/bookings/${id}/cancel`, { reason: 'Better now' });

  await waitFor(() => expect(mockSchedule.size).toBe(0));
});

test('reminders are dropped when the setting is off', async () => {
  const practice = await startPractice();
  const { id } = await backend.createAcceptedBooking(practice);
  mockSchedule.set(id, { identifier: id });
  await practice.practitioner.put('/me/notification-settings', { visitReminders: false });

  await renderSignedInApp(practice);

  await waitFor(() => expect(mockSchedule.size).toBe(0));
});
