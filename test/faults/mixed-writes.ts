// The operations that run while the server is killed. Each calls `expectRow` as soon as the server
// has acknowledged a write.
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { WebSocket } from 'ws';

import { createRequestedBooking } from '../support/bookings';
import { sharePrescription } from '../support/prescriptions';
import { uploadImage } from '../support/uploads';

const MESSAGE_COUNT = 5;

async function requestBooking(practice, expectRow) {
  const { id } = await createRequestedBooking(practice);
  expectRow('bookings', { id });
  return id;
}

async function acceptBooking(practice, expectRow) {
  const id = await requestBooking(practice, expectRow);
  await practice.practitioner.post(`/bookings/${id}/accept`);
  expectRow('booking_events', { bookingId: id, type: 'accepted' });
  return id;
}

async function declineBooking(practice, expectRow) {
  const id = await requestBooking(practice, expectRow);
  await practice.practitioner.post(`/bookings/${id}/decline`, { reason: 'Away' });
  expectRow('bookings', { id, status: 'declined' });
}

async function chatAndCancelBooking(practice, expectRow) {
  const id = await acceptBooking(practice, expectRow);
  await sendMessages(practice, id, expectRow);
  const { patientId } = await practice.server.office.post(`/office/bookings/${id}/cancel`, {
    reason: 'Duplicate',
  });
  expectRow('bookings', { id, status: 'cancelled' });
  expectRow('audit_events', {
    actorRole: 'office',
    recordIdsJson: JSON.stringify([id, patientId]),
  });
}

/** Resolves when the socket closes, after the last receipt, a refusal or a kill. */
async function sendMessages({ server, practitioner }, channelId, expectRow) {
  const token = await practitioner.getToken();
  const socket = new WebSocket(`${server.url.replace('http', 'ws')}/ws`);
  socket.on('open', () => socket.send(JSON.stringify({ event: 'auth', data: { token } })));
  socket.on('message', (bytes) => {
    const { event, data } = JSON.parse(bytes);
    if (event === 'error') return socket.close();
    if (event === 'message.new') expectRow('messages', { id: data.id, text: data.clientId });
    else if (event !== 'ready') return;
    if (data.sequence === MESSAGE_COUNT) return socket.close();
    const clientId = randomUUID();
    socket.send(
      JSON.stringify({ event: 'message.send', data: { channelId, clientId, text: clientId } }),
    );
  });
  await once(socket, 'close');
}

async function completeDueVisit(practice, expectRow) {
  const { server, practitioner } = practice;
  const [booking] = (await practitioner.get('/bookings?status=accepted&limit=1')).items;
  if (!booking || Date.parse(booking.slot.start) > server.getNow()) return;
  await practitioner.post(`/bookings/${booking.id}/complete`);
  expectRow('bookings', { id: booking.id, status: 'completed' });
  const { id } = await sharePrescription({ ...practice, booking });
  expectRow('prescriptions', { id, state: 'current' });
}

async function advanceWithdrawal({ server, practitioner, account }, expectRow) {
  const [latest] = (await practitioner.get('/withdrawals?limit=1')).items;
  if (latest?.status === 'requested') {
    // Another practice's export can claim the withdrawal first, which leaves nothing due.
    const { body } = await server.office.sendRequest('POST', '/office/payout-batches');
    for (const { id } of body.items ?? []) {
      expectRow('payout_batch_items', { withdrawalId: id, batchId: body.id });
    }
  } else if (latest?.status === 'processing') {
    const action = latest.id < '8' ? 'paid' : 'fail';
    const body = { reference: 'UTR1', reason: 'Bounced' };
    const { id, status } = await server.office.post(
      `/office/withdrawals/${latest.id}/${action}`,
      body,
    );
    expectRow('withdrawals', { id, status });
  } else {
    const { id } = await practitioner.post('/withdrawals', {
      amountMinor: 60_000,
      bankAccountId: account.id,
    });
    expectRow('withdrawals', { id });
  }
}

async function uploadPhoto({ practitioner }, expectRow) {
  const url = await uploadImage(practitioner);
  expectRow('files', { id: url.split('/').at(-1) });
}

export const WRITE_OPERATIONS = [
  acceptBooking,
  declineBooking,
  chatAndCancelBooking,
  completeDueVisit,
  advanceWithdrawal,
  uploadPhoto,
];
