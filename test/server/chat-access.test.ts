import { DAY_MS, HOUR_MS, MINUTE_MS } from '@loupe/domain/time/durations';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertRefusal } from '../support/api-client';
import { createPatientClient, createRequestedBooking, setUpPractice } from '../support/bookings';
import { joinChat, setUpChat } from '../support/chat';
import { suspendPractitioner } from '../support/practitioners';
import { uploadImage } from '../support/uploads';
import { OTHER_USERS } from './booking-steps';

for (const [name, createClient] of Object.entries(OTHER_USERS)) {
  test(`${name} cannot post`, async (t) => {
    const { server, booking, patient } = await setUpChat(t);
    const otherUser = await joinChat(server, await createClient(server), booking);

    const { data } = await otherUser.postMessage({ text: 'Hello' });

    assert.equal(data.code, 'not_found');
    assert.deepEqual(await patient.listMessages(), []);
  });

  test(`${name} receives no event of the chat, even by repeating a clientId`, async (t) => {
    const { server, booking, practitioner, patient } = await setUpChat(t);
    const otherUser = await joinChat(server, await createClient(server), booking);
    await patient.postMessage({ clientId: 'known', text: 'Private' });
    await practitioner.socket.readEvent('message.new');
    await practitioner.postMessage({ clientId: 'known', text: 'Private' });

    const { data } = await otherUser.postMessage({ clientId: 'known', text: 'Hello' });

    assert.equal(data.code, 'not_found');
    assert.deepEqual(otherUser.socket.unreadFrames, []);
  });

  test(`${name} cannot read an image of the chat`, async (t) => {
    const { server, patient } = await setUpChat(t);
    const url = await uploadImage(patient);
    await patient.postMessage({ imageUrl: url });
    const client = await createClient(server);

    assertRefusal(await client.sendRequest('GET', url), 404, 'not_found');
  });
}

test('sending an image lets the other person read it', async (t) => {
  const { practitioner, patient } = await setUpChat(t);
  const url = await uploadImage(practitioner);
  assertRefusal(await patient.sendRequest('GET', url), 404, 'not_found');

  await practitioner.postMessage({ imageUrl: url });

  assert.equal((await patient.sendRequest('GET', url)).headers.get('content-type'), 'image/jpeg');
});

test('an image that someone else uploaded cannot be sent', async (t) => {
  const { practitioner, patient } = await setUpChat(t);
  const url = await uploadImage(practitioner);

  const { data } = await patient.postMessage({ imageUrl: url });

  assert.deepEqual(data.fields, { imageUrl: 'Upload that file first.' });
  assertRefusal(await patient.sendRequest('GET', url), 404, 'not_found');
});

const UNACCEPTED_STEPS = {
  unanswered: () => undefined,
  declined: ({ practitioner }, { id }) =>
    practitioner.post(`/bookings/${id}/decline`, { reason: 'Away' }),
  expired: ({ server }) => server.advanceTime(2 * HOUR_MS),
};
for (const [state, applyStep] of Object.entries(UNACCEPTED_STEPS)) {
  test(`a request that is ${state} has no chat`, async (t) => {
    const practice = await setUpPractice(t);
    const booking = await createRequestedBooking(practice);
    const patient = await joinChat(practice.server, createPatientClient(practice.server), booking);

    await applyStep(practice, booking);

    assert.equal((await patient.postMessage({ text: 'Hello' })).data.code, 'chat_not_open');
  });
}

test('the chat closes exactly 7 days after completion', async (t) => {
  const { server, booking, practitioner, patient } = await setUpChat(t);
  server.setTime(booking.slot.start);
  await practitioner.post(`/bookings/${booking.id}/complete`);

  server.advanceTime(7 * DAY_MS - 1);
  const inTime = await patient.postMessage({ text: 'In time' });
  server.advanceTime(1);
  const tooLate = await patient.postMessage({ text: 'Too late' });

  assert.equal(tooLate.data.code, 'chat_closed');
  assert.deepEqual(await practitioner.listMessages(), [inTime.data]);
});

test('cancellation makes the chat read-only', async (t) => {
  const { booking, practitioner } = await setUpChat(t);
  await practitioner.post(`/bookings/${booking.id}/cancel`, { reason: 'Ill' });

  const { data } = await practitioner.postMessage({ text: 'Sorry' });

  assert.equal(data.message, 'This chat closed when the booking was cancelled.');
});

test('a no-show makes the chat read-only, even before the sweep', async (t) => {
  const { server, booking, patient } = await setUpChat(t);
  server.setTime(booking.slot.start);
  server.advanceTimeWithoutSweep(15 * MINUTE_MS);

  const { data } = await patient.postMessage({ text: 'I am here now' });

  assert.equal(data.message, 'This chat closed because the patient did not join the visit.');
});

test('a retry of a stored message gets its receipt after the chat has closed', async (t) => {
  const { booking, practitioner } = await setUpChat(t);
  const receipt = await practitioner.postMessage({ clientId: 'same', text: 'Sorry' });
  await practitioner.post(`/bookings/${booking.id}/cancel`, { reason: 'Ill' });

  assert.deepEqual(await practitioner.postMessage({ clientId: 'same', text: 'Sorry' }), receipt);
});

test('a suspended practitioner can still write in an accepted booking', async (t) => {
  const { server, practitioner } = await setUpChat(t);
  await suspendPractitioner(server, practitioner);

  assert.equal((await practitioner.postMessage({ text: 'See you at 10' })).event, 'message.new');
});

test('a suspended practitioner cannot read a chat that has closed', async (t) => {
  const { server, booking, practitioner } = await setUpChat(t);
  await practitioner.post(`/bookings/${booking.id}/cancel`, { reason: 'Ill' });
  await suspendPractitioner(server, practitioner);
  server.advanceTime(8 * DAY_MS);

  const reply = await practitioner.sendRequest('GET', `/bookings/${booking.id}/messages`);

  assertRefusal(reply, 409, 'not_approved');
});
