import { DAY_MS } from '@loupe/domain/time/durations';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertRefusal } from '../support/api-client';
import { PATIENT } from '../support/bookings';
import { setUpCall } from '../support/calls';
import { PROFILE } from '../support/practitioners';
import {
  LINE,
  listPrescriptions,
  saveDraft,
  sendDraft,
  sendShare,
  setUpVisit,
  shareCorrection,
  sharePrescription,
  voidPrescription,
} from '../support/prescriptions';

async function listStates(visit) {
  return (await listPrescriptions(visit)).map(({ state }) => state);
}

test('sharing twice tells the platform and the timeline once', async (t) => {
  const visit = await setUpVisit(t);
  const shared = await sharePrescription(visit);

  assert.deepEqual((await sendShare(visit, shared)).body, shared);

  assert.deepEqual(await visit.server.listPlatformEvents('prescription.shared'), [
    { bookingId: visit.booking.id, prescriptionId: shared.id, replacesId: null },
  ]);
  const { timeline } = await visit.practitioner.get(`/bookings/${visit.booking.id}`);
  assert.equal(timeline.filter(({ type }) => type === 'prescription_shared').length, 1);
});

test('sharing refuses a revision other than the latest', async (t) => {
  const visit = await setUpVisit(t);
  const previewed = await saveDraft(visit);
  await saveDraft(visit, { revision: previewed.revision, advice: 'Changed elsewhere' });

  assertRefusal(await sendShare(visit, previewed), 409, 'stale_revision');
});

test('sharing needs a medicine or advice', async (t) => {
  const visit = await setUpVisit(t);
  const empty = await saveDraft(visit, { medicines: [], advice: ' ' });
  assertRefusal(await sendShare(visit, empty), 422, 'prescription_empty');

  const adviceOnly = await saveDraft(visit, { revision: empty.revision, medicines: [] });
  assert.equal((await sendShare(visit, adviceOnly)).body.status, 'shared');
});

test('sharing names every blank of a line and of its taper', async (t) => {
  const visit = await setUpVisit(t);
  const taper = { ...LINE, furtherSteps: [{ dose: 'Thin layer', frequency: 'at night' }] };

  const reply = await sendShare(visit, await saveDraft(visit, { medicines: [taper, {}] }));

  assertRefusal(reply, 422, 'prescription_incomplete');
  assert.deepEqual(Object.keys(reply.body.fields), [
    'medicines.0.furtherSteps.0.durationDays',
    'medicines.1.name',
    'medicines.1.dose',
    'medicines.1.frequency',
    'medicines.1.durationDays',
  ]);
});

test('no route changes a shared prescription', async (t) => {
  const visit = await setUpVisit(t);
  const shared = await sharePrescription(visit);
  const { id, revision } = shared;

  assertRefusal(await sendDraft(visit), 409, 'already_shared');
  assertRefusal(await sendDraft(visit, { id, revision }), 409, 'stale_revision');
  const reply = await visit.practitioner.sendRequest('POST', `/prescriptions/${id}/discard`, {
    revision,
  });
  assertRefusal(reply, 409, 'already_shared');
  assert.deepEqual(await listPrescriptions(visit), [shared]);
});

test('the database refuses to change or delete a shared prescription', async (t) => {
  const visit = await setUpVisit(t);
  await sharePrescription(visit);

  for (const sql of [
    "UPDATE prescriptions SET contentJson = '{}'",
    "UPDATE prescriptions SET state = 'draft'",
    "UPDATE prescriptions SET state = 'void', voidedAt = 1, voidReason = 'x', partiesJson = '{}'",
    'DELETE FROM prescriptions',
  ]) {
    assert.throws(() => visit.server.getContext().db.runStatement(sql), /immutable/);
  }
});

test('later edits to the profile and the patient change neither record nor document', async (t) => {
  const visit = await setUpVisit(t);
  const { practitioner, server } = visit;
  const shared = await sharePrescription(visit);
  const document = await practitioner.get(`/prescriptions/${shared.id}/document`);

  await practitioner.put('/me/profile', {
    ...PROFILE,
    name: 'Dr Other',
    timeZone: 'Pacific/Honolulu',
  });
  await server.platform.put('/platform/patients/patient-1', {
    ...PATIENT,
    age: 35,
    allergies: 'Latex',
  });

  assert.deepEqual(await practitioner.get(`/prescriptions/${shared.id}`), shared);
  assert.equal(await practitioner.get(`/prescriptions/${shared.id}/document`), document);
});

test('a prescription carries the last approved registration number', async (t) => {
  const visit = await setUpVisit(t);
  await visit.practitioner.put('/me/profile', { ...PROFILE, registrationNo: 'UNREVIEWED-1' });

  const { prescriber } = await sharePrescription(visit);

  assert.equal(prescriber.registrationNo, PROFILE.registrationNo);
});

test('the original is replaced only when its correction is shared, also after chat closes', async (t) => {
  const visit = await setUpVisit(t);
  const original = await sharePrescription(visit);
  visit.server.advanceTime(10 * DAY_MS);

  const correction = await saveDraft(visit, { replacesId: original.id, correctionReason: 'Typo' });
  assert.deepEqual(await listStates(visit), ['current', 'draft']);
  await sendShare(visit, correction);

  assert.deepEqual(await listStates(visit), ['replaced', 'current']);
  const { replacedById } = await visit.practitioner.get(`/prescriptions/${original.id}`);
  assert.equal(replacedById, correction.id);
});

test('a correction cannot be shared without a reason', async (t) => {
  const visit = await setUpVisit(t);
  const { id } = await sharePrescription(visit);

  const reply = await sendShare(visit, await saveDraft(visit, { replacesId: id }));

  assert.deepEqual(Object.keys(reply.body.fields), ['correctionReason']);
});

test('a replaced prescription cannot be corrected again', async (t) => {
  const visit = await setUpVisit(t);
  const original = await sharePrescription(visit);
  await shareCorrection(visit, original);

  assertRefusal(await sendDraft(visit, { replacesId: original.id }), 409, 'not_current');
});

test('voiding twice tells the platform once, without the typed reason', async (t) => {
  const visit = await setUpVisit(t);
  const voided = await voidPrescription(visit, await sharePrescription(visit));

  assert.deepEqual(await voidPrescription(visit, voided), voided);
  assert.deepEqual(await visit.server.listPlatformEvents('prescription.voided'), [
    { bookingId: visit.booking.id, prescriptionId: voided.id },
  ]);
});

test('a prescription shared during a call can be voided after the visit is cancelled', async (t) => {
  const visit = await setUpCall(t);
  const shared = await sharePrescription(visit);
  await visit.practitioner.post(`/bookings/${visit.booking.id}/cancel`, { reason: 'Emergency' });

  assert.equal((await voidPrescription(visit, shared)).state, 'void');
});

test('voiding turns an unfinished correction into a draft that can be shared', async (t) => {
  const visit = await setUpVisit(t);
  const original = await sharePrescription(visit);
  await saveDraft(visit, { replacesId: original.id, correctionReason: 'Typo' });

  await voidPrescription(visit, original);
  const [, draft] = await listPrescriptions(visit);
  await sendShare(visit, draft);

  assert.equal(draft.replacesId, null);
  assert.deepEqual(await listStates(visit), ['void', 'current']);
});

test('a draft cannot be voided', async (t) => {
  const visit = await setUpVisit(t);
  const { id } = await saveDraft(visit);

  const reply = await visit.practitioner.sendRequest('POST', `/prescriptions/${id}/void`, {
    reason: 'Mistake',
  });

  assertRefusal(reply, 409, 'not_shared');
});
