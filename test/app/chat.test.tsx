import { screen, userEvent } from '@testing-library/react-native';

import { backend, pressControl, renderSignedInApp, router, startPractice } from './render-app';
import { createSocketEmitter } from './socket-emitter';

test('a message written while the socket is down is sent once it reconnects', async () => {
  const practice = await startPractice();
  const booking = await backend.createAcceptedBooking(practice);
  const emitter = createSocketEmitter({ bookingId: booking.id, getNow: practice.server.getNow });
  await renderSignedInApp(practice, { openSocket: emitter.openSocket });
  await screen.findByRole('tab', { name: 'Home' });
  router.navigate(`/bookings/${booking.id}/chat`);
  await userEvent.paste(await screen.findByLabelText('Message'), 'Bring your old tube');
  emitter.setReachable(false);
  await pressControl('button', 'Send');
  await screen.findByText('Sending');

  emitter.setReachable(true);

  expect(await screen.findByText(/^Sent /)).toBeOnTheScreen();
  expect(emitter.listSentEvents('message.send')).toMatchObject([{ text: 'Bring your old tube' }]);
});
