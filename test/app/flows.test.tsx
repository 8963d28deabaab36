import { SECOND_MS } from '@loupe/domain/time/durations';
import { screen, userEvent } from '@testing-library/react-native';

import { backend, pressControl, renderApp, renderSignedInApp, startPractice } from './render-app';

test('a practitioner signs in with the texted code and reaches Home', async () => {
  const { server, practitioner } = await startPractice();
  server.advanceTime(30 * SECOND_MS);
  renderApp();

  await userEvent.paste(await screen.findByLabelText('Mobile number'), practitioner.phone);
  await pressControl('button', 'Send code');
  const codeInput = await screen.findByLabelText('Six-digit code');
  await userEvent.paste(codeInput, backend.getLatestCode(server, practitioner.phone));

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
