import { DAY_MS } from '@loupe/domain/time/durations';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertRefusal } from '../support/api-client';
import { createAcceptedBooking, createPatientClient, setUpPractice } from '../support/bookings';
import { suspendPractitioner } from '../support/practitioners';
import {
  LINE,
  listPrescriptions,
  saveDraft,
  sendDraft,
  sendShare,
  setUpVisit,
  sharePrescription,
} from '../support/prescriptions';

test('a draft may have blanks', async (t) => {
  const visit = await setUpVisit(t);

  const draft = await saveDraft(visit, { diagnosis: null, medicines: [{ name: 'Urea' }] });

  assert.deepEqual(
    [draft.status, draft.diagnosis, draft.medicines[0].durationDays],
    ['draft', '', null],
  );
  assert.deepEqual(await listPrescriptions(visit), [draft]);
});

test('text is stored as typed', async (t) => {
  const line = { ...LINE, strength: '0.025%', dose: '½ tablet', frequency: '.5 mg QD' };

  const { medicines } = await saveDraft(await setUpVisit(t), { medicines: [line] });

  assert.deepEqual(medicines, [{ ...line, furtherSteps: [], site: '', quantity: '' }]);
});

test('a duration that is not a whole number from 1 to 365 is refused, not rounded', async (t) => {
  const visit = await setUpVisit(t);

  for (const durationDays of [1.5, 0, -1, 366, '7']) {
    const reply = await sendDraft(visit, { medicines: [{ ...LINE, durationDays }] });
    assertRefusal(reply, 422, 'invalid_input');
    assert.match(reply.body.fields['medicines.0.durationDays'], /whole number of days/);
  }
});

test('more than 50 medicines are refused', async (t) => {
  const reply = await sendDraft(await setUpVisit(t), { medicines: Array(51).fill(LINE) });

  assertRefusal(reply, 422, 'invalid_input');
});

test("a follow-up date before the practitioner's today is refused", async (t) => {
  const visit = await setUpVisit(t);
  visit.server.setTime('2027-01-12T00:30:00+05:30');

  assertRefusal(await sendDraft(visit, { followUpDate: '2027-01-11' }), 422, 'invalid_input');
  assert.equal((await sendDraft(visit, { followUpDate: '2027-01-12' })).status, 200);
});

test("a correction is saved with the original's follow-up date after it has passed", async (t) => {
  const visit = await setUpVisit(t);
  const { id, followUpDate } = await sharePrescription(visit, { followUpDate: '2027-01-12' });
  visit.server.advanceTime(3 * DAY_MS);

  const draft = await saveDraft(visit, { replacesId: id, followUpDate });

  assert.equal(draft.followUpDate, '2027-01-12');
});

test('a follow-up date that has passed since it was saved blocks sharing but not saving', async (t) => {
  const visit = await setUpVisit(t);
  const { revision, followUpDate } = await saveDraft(visit, { followUpDate: '2027-01-12' });
  visit.server.advanceTime(3 * DAY_MS);

  const draft = await saveDraft(visit, { revision, followUpDate, notes: 'Later' });

  assertRefusal(await sendShare(visit, draft), 422, 'invalid_input');
});

test('a visit that has not started cannot be prescribed for', async (t) => {
  const practice = await setUpPractice(t);
  const booking = await createAcceptedBooking(practice);

  assertRefusal(await sendDraft({ ...practice, booking }), 409, 'booking_accepted');
});

test('a suspended practitioner prescribes only until the chat closes', async (t) => {
  const visit = await setUpVisit(t);
  await suspendPractitioner(visit.server, visit.practitioner);
  const draft = await saveDraft(visit);

  visit.server.advanceTime(7 * DAY_MS);

  assertRefusal(await sendDraft(visit, { revision: draft.revision }), 409, 'not_approved');
  assertRefusal(await sendShare(visit, draft), 409, 'not_approved');
});

test('a stale or missing revision never overwrites a newer draft', async (t) => {
  const visit = await setUpVisit(t);
  const { revision } = await saveDraft(visit);
  const newer = await saveDraft(visit, { revision, diagnosis: 'Newer' });

  assertRefusal(await sendDraft(visit, { revision }), 409, 'stale_revision');
  assertRefusal(await sendDraft(visit), 409, 'stale_revision');
  assert.deepEqual(await listPrescriptions(visit), [newer]);
});

test('repeating a save whose reply was lost returns the same revision', async (t) => {
  const visit = await setUpVisit(t);
  const draft = await saveDraft(visit, { saveId: 'save-1' });

  assert.deepEqual(await saveDraft(visit, { saveId: 'save-1' }), draft);
});

test('a repeated save is stale once another device has saved', async (t) => {
  const visit = await setUpVisit(t);
  const { revision } = await saveDraft(visit, { saveId: 'save-1' });
  await saveDraft(visit, { revision });

  assertRefusal(await sendDraft(visit, { saveId: 'save-1' }), 409, 'stale_revision');
});

test("a discarded draft's revision does not match the next draft", async (t) => {
  const visit = await setUpVisit(t);
  const { id, revision } = await saveDraft(visit);
  await visit.practitioner.post(`/prescriptions/${id}/discard`, { revision });
  await saveDraft(visit);

  assertRefusal(await sendDraft(visit, { revision }), 409, 'stale_revision');
});

test('a draft is hidden from the patient and the platform', async (t) => {
  const visit = await setUpVisit(t);
  const { id } = await saveDraft(visit);
  const patient = createPatientClient(visit.server);

  assertRefusal(await patient.sendRequest('GET', `/prescriptions/${id}`), 404, 'not_found');
  assertRefusal(
    await patient.sendRequest('GET', `/prescriptions/${id}/document`),
    404,
    'not_found',
  );
  const booking = await visit.server.platform.get(`/platform/bookings/${visit.booking.id}`);
  assert.deepEqual(booking.prescriptions, []);
});
