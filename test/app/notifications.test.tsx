import { screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { AppState, Linking } from 'react-native';

import { createLocalPushGateway } from '../../dev/push/local-push-gateway';
import { backend, pressControl, renderApp, renderSignedInApp, startPractice } from './render-app';
import { signInOnScreen } from './sign-in-steps';

beforeEach(() => {
  AppState.currentState = 'active';
});

/** What the system reports when the user taps a notification that has `content`. */
function createResponse(content) {
  return { notification: { request: { content } } };
}

async function startPracticeWithTap() {
  const practice = await startPractice();
  const { id } = await backend.createRequestedBooking(practice);
  const response = createResponse({ data: { targetRoute: `/bookings/${id}` } });
  Notifications.getLastNotificationResponse.mockReturnValueOnce(response);
  return practice;
}

function findBookingHeading() {
  return screen.findByRole('heading', { name: 'Meera, 34, female' });
}

test('a tap that launched the app opens its target', async () => {
  await renderSignedInApp(await startPracticeWithTap());

  expect(await findBookingHeading()).toBeVisible();
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('a tap while signed out opens its target after sign-in', async () => {
  const practice = await startPracticeWithTap();
  renderApp();

  await signInOnScreen(practice);

  expect(await findBookingHeading()).toBeVisible();
});

test('a loupe:// link that launched the app opens its screen', async () => {
  const practice = await startPractice();
  const url = `loupe://bookings/${(await backend.createRequestedBooking(practice)).id}`;
  // The router reads the launch URL from expo-linking on iOS, and from React Native on Android.
  jest.spyOn(jest.requireMock('expo-linking'), 'getLinkingURL').mockReturnValueOnce(url);
  Linking.getInitialURL.mockResolvedValueOnce(url);

  await renderSignedInApp(practice);

  expect(await findBookingHeading()).toBeVisible();
});

test('the local push gateway shows a notification whose tap opens its target', async () => {
  const practice = await startPractice();
  const user = { role: 'practitioner', id: practice.practitioner.id };
  const { connections } = practice.server.getContext();
  await renderSignedInApp(practice, { createPushGateway: createLocalPushGateway });
  await screen.findByRole('tab', { name: 'Home' });
  await waitFor(() => expect(connections.listConnections(user)).toHaveLength(1));
  AppState.currentState = 'background';

  await backend.createRequestedBooking(practice);
  await waitFor(() => expect(Notifications.scheduleNotificationAsync).toHaveBeenCalled());
  const [{ content }] = Notifications.scheduleNotificationAsync.mock.lastCall;
  const [handleTap] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  handleTap(createResponse(content));

  expect(content.title).toBe('New booking request');
  expect(await findBookingHeading()).toBeVisible();
});

test('Settings offers the system prompt while notifications are not allowed', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  await renderSignedInApp(await startPractice());
  await pressControl('tab', 'Account');
  await pressControl('button', /Settings/);
  await screen.findByText('Notifications are off on this phone');

  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
  await pressControl('button', 'Allow notifications');

  await waitFor(() => expect(screen.queryByText('Notifications are off on this phone')).toBeNull());
});
