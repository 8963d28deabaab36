import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertRefusal } from '../support/api-client';
import { createAcceptedBooking } from '../support/bookings';
import { sendPatientMessages, setUpChat } from '../support/chat';
import { createApprovedPractitioner } from '../support/practitioners';

async function getUnreadCounts(practitioner) {
  return (await practitioner.get('/messages/unread')).countsByBookingId;
}

function markRead(practitioner, booking, sequence: number) {
  return practitioner.post(`/bookings/${booking.id}/messages/read`, { sequence });
}

async function listMessageNotifications(practitioner) {
  const { items } = await practitioner.get('/notifications');
  return items.filter(({ type }) => type === 'message');
}

test("each booking counts only its patient's messages as unread", async (t) => {
  const { server, booking, practitioner } = await setUpChat(t);
  const otherBooking = await createAcceptedBooking({ server, practitioner });

  sendPatientMessages(server, booking, 'One', 'Two');
  sendPatientMessages(server, otherBooking, 'One');
  await practitioner.postMessage({ text: 'Mine' });

  assert.deepEqual(await getUnreadCounts(practitioner), { [booking.id]: 2, [otherBooking.id]: 1 });
});

test('messages after the sequence that was read stay unread', async (t) => {
  const { server, booking, practitioner } = await setUpChat(t);
  sendPatientMessages(server, booking, 'One', 'Two', 'Three');

  await markRead(practitioner, booking, 2);

  assert.deepEqual(await getUnreadCounts(practitioner), { [booking.id]: 1 });
});

test("each change of the count reaches the practitioner's devices", async (t) => {
  const { server, booking, practitioner } = await setUpChat(t);

  sendPatientMessages(server, booking, 'One');
  await markRead(practitioner, booking, 1);

  for (const unreadCount of [1, 0]) {
    assert.deepEqual(await practitioner.socket.readEvent('message.unread'), {
      bookingId: booking.id,
      unreadCount,
    });
  }
});

test("another practitioner can neither see nor clear a booking's count", async (t) => {
  const { server, booking } = await setUpChat(t);
  sendPatientMessages(server, booking, 'One');
  const other = await createApprovedPractitioner(server);

  const reply = await other.sendRequest('POST', `/bookings/${booking.id}/messages/read`, {
    sequence: 1,
  });

  assertRefusal(reply, 404, 'not_found');
  assert.deepEqual(await getUnreadCounts(other), {});
});

test('the notification opens the chat, and holds no name or message text', async (t) => {
  const { server, booking, practitioner } = await setUpChat(t);

  sendPatientMessages(server, booking, 'The rash has spread');

  const notification = await practitioner.socket.readEvent('notification.new');
  assert.equal(notification.targetRoute, `/bookings/${booking.id}/chat`);
  assert.doesNotMatch(JSON.stringify(notification), /Meera|rash/);
});

test('a thread notifies once while it has unread messages', async (t) => {
  const { server, booking, practitioner } = await setUpChat(t);

  sendPatientMessages(server, booking, 'One', 'Two', 'Three');

  assert.equal((await listMessageNotifications(practitioner)).length, 1);
});

test('reading a thread marks its notification read, and the next message notifies again', async (t) => {
  const { server, booking, practitioner } = await setUpChat(t);
  sendPatientMessages(server, booking, 'One');

  await markRead(practitioner, booking, 1);
  sendPatientMessages(server, booking, 'Two');

  const notifications = await listMessageNotifications(practitioner);
  assert.deepEqual(
    notifications.map(({ read }) => read),
    [false, true],
  );
});
