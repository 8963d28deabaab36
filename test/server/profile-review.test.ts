import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertRefusal } from '../support/api-client';
import { createAcceptedBooking, listOpenSlots, setUpPractice } from '../support/bookings';
import {
  approvePractitioner,
  createPendingPractitioner,
  PROFILE,
  signIn,
  suspendPractitioner,
  uploadLicence,
} from '../support/practitioners';
import { setUpServer } from '../support/test-server';

async function setUpPending(testContext) {
  const server = await setUpServer(testContext);
  return { server, practitioner: await createPendingPractitioner(server) };
}

function sendDecision({ server, practitioner }, decision, body) {
  return server.office.sendRequest(
    'POST',
    `/office/practitioners/${practitioner.id}/${decision}`,
    body,
  );
}

async function removeLicence(practitioner) {
  const { documents } = await practitioner.get('/me/profile');
  await practitioner.delete(`/me/documents/${documents[0].id}`);
}

const CREDENTIAL_EDITS = {
  'changing the registration number': (practitioner) =>
    practitioner.put('/me/profile', { ...PROFILE, registrationNo: 'KMC-1' }),
  'adding a document': uploadLicence,
  'removing a document': removeLicence,
};

for (const [editName, applyEdit] of Object.entries(CREDENTIAL_EDITS)) {
  test(`${editName} sends an approved profile back to review and hides its slots`, async (t) => {
    const practice = await setUpPractice(t);
    await applyEdit(practice.practitioner);
    assert.equal((await practice.practitioner.get('/me/profile')).status, 'pending');
    assert.deepEqual(await listOpenSlots(practice), []);
  });

  test(`${editName} makes the reviewed revision stale`, async (t) => {
    const practice = await setUpPending(t);
    const { revision } = await practice.practitioner.get('/me/profile');
    await applyEdit(practice.practitioner);
    assertRefusal(await sendDecision(practice, 'approve', { revision }), 409, 'stale_revision');
  });

  test(`${editName} does not lift a suspension`, async (t) => {
    const { server, practitioner } = await setUpPractice(t);
    await suspendPractitioner(server, practitioner);
    await applyEdit(practitioner);
    assertRefusal(await practitioner.sendRequest('POST', '/me/profile/submit'), 409, 'suspended');
    assert.equal((await practitioner.get('/me/profile')).status, 'suspended');
  });
}

test('other edits leave an approved profile live', async (t) => {
  const { practitioner } = await setUpPractice(t);
  const edits = {
    feeMinor: 90_000,
    slotMinutes: 30,
    registrationNo: ` ${PROFILE.registrationNo} `,
  };
  assert.equal(
    (await practitioner.put('/me/profile', { ...PROFILE, ...edits })).status,
    'approved',
  );
});

test('a rejection keeps its reason until the profile is submitted again', async (t) => {
  const practice = await setUpPending(t);
  await sendDecision(practice, 'reject', { reason: 'The licence is blurred.' });
  const edited = await practice.practitioner.put('/me/profile', PROFILE);
  assert.deepEqual(
    [edited.status, edited.rejectionReason],
    ['rejected', 'The licence is blurred.'],
  );
  const submitted = await practice.practitioner.post('/me/profile/submit');
  assert.deepEqual([submitted.status, submitted.rejectionReason], ['pending', null]);
});

test('a rejection needs a reason', async (t) => {
  assertRefusal(
    await sendDecision(await setUpPending(t), 'reject', { reason: ' ' }),
    422,
    'invalid_input',
  );
});

test('a draft cannot be approved', async (t) => {
  const server = await setUpServer(t);
  const practice = { server, practitioner: await signIn(server) };
  assertRefusal(await sendDecision(practice, 'approve', { revision: 0 }), 409, 'not_pending');
});

test('a profile whose licence was removed cannot be approved', async (t) => {
  const practice = await setUpPending(t);
  await removeLicence(practice.practitioner);
  const { revision } = await practice.practitioner.get('/me/profile');
  assertRefusal(await sendDecision(practice, 'approve', { revision }), 409, 'license_missing');
});

test('a repeated approval notifies the practitioner once', async (t) => {
  const { server, practitioner } = await setUpPending(t);
  await approvePractitioner(server, practitioner);
  await approvePractitioner(server, practitioner);
  const { items } = await practitioner.get('/notifications');
  assert.deepEqual(
    items.map(({ type, title }) => [type, title]),
    [['account', 'Your profile is live']],
  );
});

test('a suspension hides open slots and keeps accepted bookings', async (t) => {
  const practice = await setUpPractice(t);
  const { id } = await createAcceptedBooking(practice);
  await suspendPractitioner(practice.server, practice.practitioner);
  assert.deepEqual(await listOpenSlots(practice), []);
  assert.equal((await practice.practitioner.get(`/bookings/${id}`)).status, 'accepted');
});

test('lifting a suspension restores the same slots', async (t) => {
  const practice = await setUpPractice(t);
  const slots = await listOpenSlots(practice);
  await suspendPractitioner(practice.server, practice.practitioner);
  await approvePractitioner(practice.server, practice.practitioner);
  assert.deepEqual(await listOpenSlots(practice), slots);
});

test('the platform lists only approved practitioners, without private fields', async (t) => {
  const { server, practitioner } = await setUpPractice(t);
  await createPendingPractitioner(server);
  const { items } = await server.platform.get('/platform/practitioners');
  assert.deepEqual(items, [{ ...PROFILE, id: practitioner.id, currency: 'INR', photoUrl: null }]);
});

test('the back office pages through the profiles of one status', async (t) => {
  const { server } = await setUpPractice(t);
  const pending = [
    await createPendingPractitioner(server),
    await createPendingPractitioner(server),
  ];
  const path = '/office/practitioners?status=pending&limit=1';
  const firstPage = await server.office.get(path);
  const secondPage = await server.office.get(`${path}&cursor=${firstPage.nextCursor}`);
  assert.deepEqual(
    [firstPage.items[0].id, secondPage.items[0].id],
    pending.map(({ id }) => id).sort(),
  );
  assert.equal(secondPage.nextCursor, null);
});
