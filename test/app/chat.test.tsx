import { screen, userEvent } from '@testing-library/react-native';

import { backend, pressControl, renderSignedInApp, router, startPractice } from './render-app';
import { createSocketEmitter } from './socket-emitter';

jest.mock('../../src/lib/temporary-file');
jest.mock('../../src/lib/image-picker', () => ({
  pickImage: async () => ({ uri: 'file:///cache/palm.jpeg', name: 'palm.jpeg' }),
}));

async function renderChat() {
  const practice = await startPractice();
  const booking = await backend.createAcceptedBooking(practice);
  const emitter = createSocketEmitter({ bookingId: booking.id, getNow: practice.server.getNow });
  await renderSignedInApp(practice, { openSocket: emitter.openSocket });
  await screen.findByRole('tab', { name: 'Home' });
  router.navigate(`/bookings/${booking.id}/chat`);
  return emitter;
}

test('a message written while the socket is down is sent once it reconnects', async () => {
  const emitter = await renderChat();
  await userEvent.paste(await screen.findByLabelText('Message'), 'Bring your old tube');
  emitter.setReachable(false);
  await pressControl('button', 'Send');
  await screen.findByText('Sending');

  emitter.setReachable(true);

  expect(await screen.findByText(/^Sent /)).toBeOnTheScreen();
  expect(emitter.listSentEvents('message.send')).toMatchObject([{ text: 'Bring your old tube' }]);
});

test('going back with a chosen photo asks first', async () => {
  await renderChat();
  await pressControl('button', 'Add a photo');
  await screen.findByText('Ready to send to Meera');

  router.back();
  await pressControl('button', 'Stay');

  expect(screen.getByText('Ready to send to Meera')).toBeOnTheScreen();
});

test('text over the limit is kept whole and cannot be sent', async () => {
  await renderChat();

  await userEvent.paste(await screen.findByLabelText('Message'), 'a'.repeat(4001));

  expect(await screen.findByText('Use at most 4000 characters.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('a'.repeat(4001));
});
