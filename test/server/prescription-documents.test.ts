import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertRefusal } from '../support/api-client';
import { createPatientClient } from '../support/bookings';
import { PROFILE } from '../support/practitioners';
import {
  LINE,
  saveDraft,
  setUpVisit,
  shareCorrection,
  sharePrescription,
  voidPrescription,
} from '../support/prescriptions';
import { uploadImage } from '../support/uploads';

function readDocument({ practitioner }, { id }) {
  return practitioner.get(`/prescriptions/${id}/document`);
}

function openVerifyPage({ server }, { verifyUrl }) {
  return server.anonymous.sendRequest('GET', verifyUrl.replace(server.url, ''));
}

function assertIncludesAll(text: string, expectedParts: string[]) {
  assert.deepEqual(
    expectedParts.filter((part) => !text.includes(part)),
    [],
  );
}

test("the patient's document has the prescriber, signature, patient, date and serial number", async (t) => {
  const visit = await setUpVisit(t);
  await visit.practitioner.put('/me/profile', {
    ...PROFILE,
    signatureUrl: await uploadImage(visit.practitioner),
    clinicAddress: '4 Lake Road',
  });
  const { id, serialNumber, verifyUrl } = await sharePrescription(visit);
  await visit.practitioner.put('/me/profile', { ...PROFILE, signatureUrl: null });

  const document = await createPatientClient(visit.server).get(`/prescriptions/${id}/document`);

  assertIncludesAll(document, ['Dr Nandini Rao', 'MD Dermatology', 'KMC-48213', '4 Lake Road']);
  assertIncludesAll(document, ['Meera Iyer', '34, female', '11 Jan 2027', serialNumber, verifyUrl]);
  assertIncludesAll(document, ['src="data:image/jpeg;base64,', 'solely responsible', 'not stated']);
});

test('a blank signatureUrl means no signature, and does not block sharing', async (t) => {
  const visit = await setUpVisit(t);
  await visit.practitioner.put('/me/profile', { ...PROFILE, signatureUrl: '' });

  assert.equal((await sharePrescription(visit)).prescriber.signatureUrl, null);
});

test('typed markup stays text on both pages', async (t) => {
  const visit = await setUpVisit(t);
  const shared = await sharePrescription(visit, {
    medicines: [{ ...LINE, dose: '<pea size & thin' }],
  });

  assert.match(await readDocument(visit, shared), /&lt;pea size &amp; thin/);
  assert.match((await openVerifyPage(visit, shared)).body, /&lt;pea size &amp; thin/);
});

test('a medicine name with more line breaks than a page has lines prints on one line', async (t) => {
  const visit = await setUpVisit(t);

  const draft = await saveDraft(visit, { medicines: [{ ...LINE, name: 'a\n'.repeat(50) }] });

  assert.match(await readDocument(visit, draft), />(a ){50}0\.05% ointment</);
});

test("a draft's document is marked and unsigned", async (t) => {
  const visit = await setUpVisit(t);

  const document = await readDocument(visit, await saveDraft(visit));

  assert.match(document, /not a valid prescription/);
  assert.doesNotMatch(document, /Signed electronically/);
});

test("the pharmacist's page shows the prescriber, date, initials and medicines", async (t) => {
  const visit = await setUpVisit(t);

  const { body } = await openVerifyPage(visit, await sharePrescription(visit));

  assertIncludesAll(body, ['is current', 'Dr Nandini Rao', 'KMC-48213', '11 Jan 2027', 'M. I.']);
  assertIncludesAll(body, ['Clobetasol 0.05% ointment', 'Thin layer twice a day for 14 days.']);
});

test("the pharmacist's page holds no name, diagnosis, notes or reasons", async (t) => {
  const visit = await setUpVisit(t, { patient: { allergies: 'private' } });
  const texts = {
    diagnosis: 'private',
    notes: 'private',
    advice: 'private',
    investigations: 'private',
  };
  const medicines = [{ ...LINE, site: 'private', instructions: 'private' }];
  const original = await sharePrescription(visit);
  const shared = await shareCorrection(visit, original, { ...texts, medicines });
  await voidPrescription(visit, shared);

  const { body } = await openVerifyPage(visit, shared);

  assert.doesNotMatch(body, /private|Meera|Iyer|Dose changed|Wrong patient/);
});

test('both pages mark a replaced and a void prescription', async (t) => {
  const visit = await setUpVisit(t);
  const original = await sharePrescription(visit);
  const correction = await voidPrescription(visit, await shareCorrection(visit, original));

  assert.match(await readDocument(visit, original), /Replaced by a correction/);
  assert.match((await openVerifyPage(visit, original)).body, /Replaced by a correction/);
  assert.match(await readDocument(visit, correction), /Void\. Do not use/);
  assert.match((await openVerifyPage(visit, correction)).body, /Void\. Do not use/);
});

test("the pharmacist's page is neither indexed nor cached", async (t) => {
  const visit = await setUpVisit(t);

  const { headers } = await openVerifyPage(visit, await sharePrescription(visit));

  assert.match(headers.get('x-robots-tag'), /noindex/);
  assert.equal(headers.get('cache-control'), 'no-store');
});

test("neither the id nor the serial number opens the pharmacist's page", async (t) => {
  const visit = await setUpVisit(t);
  const { id, serialNumber } = await sharePrescription(visit);

  for (const token of [id, serialNumber]) {
    assert.equal((await openVerifyPage(visit, { verifyUrl: `/rx/${token}` })).status, 404);
  }
});

test("the pharmacist's page allows an address 30 requests a minute", async (t) => {
  const visit = await setUpVisit(t);
  const shared = await sharePrescription(visit);
  const replies = await Promise.all(
    Array.from({ length: 30 }, () => openVerifyPage(visit, shared)),
  );

  const reply = await openVerifyPage(visit, shared);

  assert.ok(replies.every(({ status }) => status === 200));
  assertRefusal(reply, 429, 'too_many_requests');
  assert.ok(reply.headers.has('retry-after'));
});
