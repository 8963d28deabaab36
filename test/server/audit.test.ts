import { recordAuditEvent } from '@loupe/server/audit/trail';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createPatientClient, createRequestedBooking, setUpPractice } from '../support/bookings';
import { signIn } from '../support/practitioners';
import { setUpVisit, sharePrescription } from '../support/prescriptions';
import { setUpServer } from '../support/test-server';
import { uploadImage } from '../support/uploads';
import { createWithdrawal, sendPayoutAction, setUpWallet } from '../support/wallet';

async function listEvents(server, id) {
  return (await server.office.get(`/office/audit-events?id=${id}`)).items;
}

test('a page of bookings is recorded with its reader and its ids, and nothing else', async (t) => {
  const practice = await setUpPractice(t);
  const booking = await createRequestedBooking(practice);

  await practice.practitioner.get('/bookings?q=meera');

  const [event] = await listEvents(practice.server, booking.id);
  assert.deepEqual(event, {
    sequence: event.sequence,
    actorRole: 'practitioner',
    actorId: practice.practitioner.id,
    action: 'GET /bookings',
    recordIds: [booking.id],
    createdAt: '2027-01-11T03:30:00.000Z',
  });
});

test("a search by patient finds the reads of that patient's records", async (t) => {
  const visit = await setUpVisit(t);
  const { server, practitioner, booking } = visit;
  const { id } = await sharePrescription(visit);
  const patient = createPatientClient(server);
  const url = await uploadImage(patient);

  await practitioner.get('/bookings');
  await practitioner.get(`/prescriptions/${id}/document`);
  await patient.get(url);
  await server.office.get('/office/practitioners');

  const actions = (await listEvents(server, booking.patientId)).map(({ action }) => action);
  assert.deepEqual(
    actions.filter((action) => action.startsWith('GET')),
    ['GET /files/:id', 'GET /prescriptions/:id/document', 'GET /bookings'],
  );
});

test('a search by practitioner finds a read of their bank number', async (t) => {
  const practice = await setUpWallet(t);
  const { id } = await createWithdrawal(practice);

  await practice.server.office.get('/office/withdrawals');

  const [{ action, recordIds }] = await listEvents(practice.server, practice.practitioner.id);
  assert.deepEqual([action, recordIds], ['GET /office/withdrawals', [id]]);
});

test("a change to a patient's records is recorded even if its reply names no patient", async (t) => {
  const { server, practitioner, booking } = await setUpVisit(t);

  await practitioner.put(`/bookings/${booking.id}/notes`, { text: 'Patch test next' });

  assert.equal((await listEvents(server, booking.patientId))[0].action, 'PUT /bookings/:id/notes');
});

test("a patient's sign-in is recorded", async (t) => {
  const { server, booking } = await setUpVisit(t);

  await createPatientClient(server).getToken();

  const [event] = await listEvents(server, booking.patientId);
  assert.equal(event.action, 'POST /platform/patients/:id/token');
});

test('an empty list is not recorded', async (t) => {
  const server = await setUpServer(t);
  const practitioner = await signIn(server);

  await practitioner.get('/bookings');

  assert.equal((await listEvents(server, practitioner.id))[0].action, 'sign-in');
});

test('signing in and out is recorded', async (t) => {
  const server = await setUpServer(t);
  const { id, refreshToken } = await signIn(server);

  await server.anonymous.post('/auth/sign-out', { refreshToken });

  const events = await listEvents(server, id);
  assert.deepEqual(
    events.map(({ action }) => action),
    ['sign-out', 'sign-in'],
  );
});

test('an action that cannot be recorded does not happen', async (t) => {
  const practice = await setUpWallet(t);
  const { server, practitioner } = practice;
  const { id } = await createWithdrawal(practice);
  server.getContext().db.runStatement('DROP TABLE audit_events');

  const reply = await sendPayoutAction(practice, id, 'process');

  assert.equal(reply.status, 500);
  assert.match(server.logLines.splice(0).join(''), /no such table/);
  assert.equal((await practitioner.get(`/withdrawals/${id}`)).status, 'requested');
});

test('the database refuses to change or delete an event', async (t) => {
  const server = await setUpServer(t);
  await signIn(server);

  for (const sql of ["UPDATE audit_events SET action = ''", 'DELETE FROM audit_events']) {
    assert.throws(() => server.getContext().db.runStatement(sql), /append-only/);
  }
});

test('writes wait for the disk again after an audited read', async (t) => {
  const server = await setUpServer(t, { isPersistent: true });

  await server.office.get('/office/withdrawals');

  assert.deepEqual(server.getContext().db.getRow('PRAGMA synchronous'), { synchronous: 2 });
});

test('a search finds each event once, across the pages of a long trail', async (t) => {
  const server = await setUpServer(t);
  const expectedSequences = [25_000, 15_001, 15_000, 5001, 5000, 1];
  for (let sequence = 1; sequence <= 25_000; sequence += 1) {
    const recordId = expectedSequences.includes(sequence) ? 'target' : 'target-2';
    recordAuditEvent(server.getContext(), { role: 'office' }, 'GET /test', [recordId]);
  }

  const sequences = [];
  let cursor = '';
  while (cursor !== null) {
    const page = await server.office.get(`/office/audit-events?id=target&limit=2&cursor=${cursor}`);
    sequences.push(...page.items.map(({ sequence }) => sequence));
    cursor = page.nextCursor;
  }

  assert.deepEqual(sequences, expectedSequences);
});
