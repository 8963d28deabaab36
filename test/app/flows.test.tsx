import { screen } from '@testing-library/react-native';

import { backend, pressControl, renderApp, renderSignedInApp, startPractice } from './render-app';
import { signInOnScreen } from './sign-in-steps';

test('a practitioner signs in with the texted code and reaches Home', async () => {
  const practice = await startPractice();
  renderApp();

  await signInOnScreen(practice);

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
});

test('accepting a request stores it as accepted', async () => {
  const practice = await startPractice();
  const { id } = await backend.createRequestedBooking(practice);
  await renderSignedInApp(practice);

  await pressControl('tab', /^Bookings/);
  await pressControl('button', /^Accept/);

  await screen.findByRole('heading', { name: /^No requests/ });
  expect((await practice.practitioner.get(`/bookings/${id}`)).status).toBe('accepted');
});
