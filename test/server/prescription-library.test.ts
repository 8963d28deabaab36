import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertRefusal } from '../support/api-client';
import { setUpPractice } from '../support/bookings';
import { createApprovedPractitioner } from '../support/practitioners';
import {
  CONTENT,
  createVisit,
  LINE,
  setUpVisit,
  shareCorrection,
  sharePrescription,
  voidPrescription,
} from '../support/prescriptions';

const LIBRARY_PATH = '/me/prescription-library';
const TEMPLATES_PATH = '/me/prescription-templates';

async function readPrevious({ practitioner, booking }) {
  return (await practitioner.get(`/bookings/${booking.id}/previous-prescription`)).prescription;
}

async function listPastNames({ practitioner }) {
  return (await practitioner.get(LIBRARY_PATH)).pastLines.map(({ name }) => name);
}

test('a template drops notes and dates', async (t) => {
  const { practitioner } = await setUpPractice(t);
  await practitioner.post(TEMPLATES_PATH, {
    ...CONTENT,
    name: 'Eczema',
    notes: 'Nurse',
    followUpDate: '2027-02-01',
  });

  const { templates } = await practitioner.get(LIBRARY_PATH);

  assert.equal(
    Object.keys(templates[0]).join(),
    'id,name,diagnosis,medicines,advice,investigations',
  );
});

test('a template can be renamed and deleted', async (t) => {
  const { practitioner } = await setUpPractice(t);
  const template = await practitioner.post(TEMPLATES_PATH, { ...CONTENT, name: 'eczema' });

  await practitioner.post(`${TEMPLATES_PATH}/${template.id}/rename`, { name: 'Eczema' });
  assert.deepEqual((await practitioner.get(LIBRARY_PATH)).templates, [
    { ...template, name: 'Eczema' },
  ]);

  await practitioner.delete(`${TEMPLATES_PATH}/${template.id}`);
  assert.deepEqual((await practitioner.get(LIBRARY_PATH)).templates, []);
});

test('a name in use is refused, whatever its case and spacing', async (t) => {
  const { practitioner } = await setUpPractice(t);
  await practitioner.post(TEMPLATES_PATH, { ...CONTENT, name: 'Hand eczema' });

  const reply = await practitioner.sendRequest('POST', TEMPLATES_PATH, { name: ' hand  ECZEMA' });

  assertRefusal(reply, 422, 'invalid_input');
});

test('another practitioner reaches no template, past line or previous prescription', async (t) => {
  const visit = await setUpVisit(t);
  await sharePrescription(visit);
  const { id } = await visit.practitioner.post(TEMPLATES_PATH, { ...CONTENT, name: 'Eczema' });
  const other = await createApprovedPractitioner(visit.server);
  const path = `${TEMPLATES_PATH}/${id}`;

  assert.deepEqual(await other.get(LIBRARY_PATH), { templates: [], pastLines: [] });
  assert.equal(await readPrevious(await createVisit({ ...visit, practitioner: other })), null);
  assertRefusal(await other.sendRequest('DELETE', path), 404, 'not_found');
  assertRefusal(await other.sendRequest('POST', `${path}/rename`, { name: 'x' }), 404, 'not_found');
});

test('past lines are distinct, and the most used comes first', async (t) => {
  const visit = await setUpVisit(t);
  await sharePrescription(visit);
  await sharePrescription(await createVisit(visit), {
    medicines: [{ ...LINE, name: 'Urea' }, LINE],
  });

  assert.deepEqual(await listPastNames(visit), ['Clobetasol', 'Urea']);
});

test('a line that was corrected is not offered again', async (t) => {
  const visit = await setUpVisit(t);
  await shareCorrection(visit, await sharePrescription(visit), {
    medicines: [{ ...LINE, name: 'Urea' }],
  });

  assert.deepEqual(await listPastNames(visit), ['Urea']);
});

test("repeat offers this patient's latest prescription that is not void", async (t) => {
  const visit = await setUpVisit(t);
  await sharePrescription(visit);
  const expected = await sharePrescription(await createVisit(visit));
  await voidPrescription(visit, await sharePrescription(await createVisit(visit)));
  await sharePrescription(await createVisit(visit, { patientId: 'patient-2' }));

  assert.deepEqual(await readPrevious(await createVisit(visit)), expected);
});
