import { MINUTE_MS } from '@loupe/domain/time/durations';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  createAcceptedBooking,
  createCompletedBooking,
  createRequestedBooking,
  listOpenSlots,
  PATIENT,
  setUpPractice,
} from '../support/bookings';
import { createApprovedPractitioner } from '../support/practitioners';
import { sharePrescription } from '../support/prescriptions';
import { listBookingIds, sendAction } from './booking-steps';

test('requests are listed soonest to expire first', async (t) => {
  const practice = await setUpPractice(t);
  const slots = await listOpenSlots(practice);
  const oldest = await createRequestedBooking(practice, { slotId: slots[50].id });
  practice.server.advanceTime(MINUTE_MS);
  const newest = await createRequestedBooking(practice, { slotId: slots[40].id });
  const imminent = await createRequestedBooking(practice, { slotId: slots[0].id });

  assert.deepEqual(await listBookingIds(practice, { status: 'requested' }), [
    imminent.id,
    oldest.id,
    newest.id,
  ]);
});

for (const search of ['', '&q=meera']) {
  test(`paging status=completed${search} returns each visit once, latest first`, async (t) => {
    const practice = await setUpPractice(t);
    const expectedIds = [];
    while (expectedIds.length < 5) expectedIds.unshift((await createCompletedBooking(practice)).id);

    const ids = [];
    for (let cursor = ''; cursor !== null;) {
      const page = await practice.practitioner.get(
        `/bookings?status=completed&limit=2&cursor=${cursor}${search}`,
      );
      ids.push(...page.items.map(({ id }) => id));
      cursor = page.nextCursor;
    }

    assert.deepEqual(ids, expectedIds);
  });
}

test('search ignores case, accents, width and word order, in any script', async (t) => {
  const practice = await setUpPractice(t);
  const cases = [
    { q: 'JOSE nunez', patient: { firstName: 'José', fullName: 'José Núñez' } },
    { q: 'zoë', patient: { firstName: 'Zoe' } },
    { q: 'ирина', patient: { firstName: 'ИРИНА' } },
    { q: 'अनन्या', patient: { firstName: 'अनन्या' } },
    { q: 'محمد', patient: { firstName: 'مُحَمَّد' } },
    { q: '湿疹', concern: '手部湿疹复发' },
    { q: '  ｓｃａｌｐ   flaky ', concern: 'Flaky, red scalp' },
    { q: '%', concern: 'Used 2% cream' },
  ];

  for (const [index, { q, ...options }] of cases.entries()) {
    const { id } = await createRequestedBooking(practice, { ...options, patientId: `p${index}` });
    assert.deepEqual(await listBookingIds(practice, { q }), [id], q);
  }
});

test('search finds the diagnosis of the shared prescription', async (t) => {
  const practice = await setUpPractice(t);
  const booking = await createCompletedBooking(practice);
  await createCompletedBooking(practice);

  await sharePrescription({ ...practice, booking });

  assert.deepEqual(await listBookingIds(practice, { q: 'eczema' }), [booking.id]);
});

test("search follows a change of the patient's name", async (t) => {
  const practice = await setUpPractice(t);
  const booking = await createCompletedBooking(practice);

  await practice.server.platform.put('/platform/patients/patient-1', {
    ...PATIENT,
    fullName: 'Meera Shah',
  });

  assert.deepEqual(await listBookingIds(practice, { q: 'shah' }), [booking.id]);
  assert.deepEqual(await listBookingIds(practice, { q: 'iyer' }), []);
});

test("a list never holds another practitioner's booking", async (t) => {
  const practice = await setUpPractice(t);
  await createRequestedBooking(practice);
  const other = { ...practice, practitioner: await createApprovedPractitioner(practice.server) };

  assert.deepEqual(await listBookingIds(other, {}), []);
  assert.deepEqual(await listBookingIds(other, { q: 'meera' }), []);
});

test('a search can be narrowed to an outcome', async (t) => {
  const practice = await setUpPractice(t);
  await createCompletedBooking(practice);
  const booking = await createRequestedBooking(practice);
  await sendAction(practice, booking, 'decline', { reason: 'Away' });

  assert.deepEqual(await listBookingIds(practice, { q: 'meera', status: 'declined' }), [
    booking.id,
  ]);
});

test('a prescription is due until one is shared, and again when it is voided', async (t) => {
  const practice = await setUpPractice(t);
  const booking = await createCompletedBooking(practice);
  const listDueIds = () => listBookingIds(practice, { prescription: 'due' });
  assert.deepEqual(await listDueIds(), [booking.id]);

  const { id } = await sharePrescription({ ...practice, booking });
  assert.deepEqual(await listDueIds(), []);

  await practice.practitioner.post(`/prescriptions/${id}/void`, { reason: 'Wrong patient' });
  assert.deepEqual(await listDueIds(), [booking.id]);
});

test("a date filter uses the practitioner's time zone", async (t) => {
  const { server } = await setUpPractice(t);
  const practice = {
    server,
    practitioner: await createApprovedPractitioner(server, { timeZone: 'America/Los_Angeles' }),
  };
  const booking = await createAcceptedBooking(practice);
  assert.match(new Date(booking.slot.start).toISOString(), /^2027-01-11/);

  assert.deepEqual(await listBookingIds(practice, { date: '2027-01-10' }), [booking.id]);
  assert.deepEqual(await listBookingIds(practice, { date: '2027-01-11' }), []);
});

test('the counts cover every open request and due prescription', async (t) => {
  const practice = await setUpPractice(t);
  await createCompletedBooking(practice);
  await createAcceptedBooking(practice);
  await createRequestedBooking(practice);
  await createRequestedBooking(practice);

  assert.deepEqual(await practice.practitioner.get('/me/booking-counts'), {
    requestCount: 2,
    prescriptionDueCount: 1,
  });
});

test('a bad query value gets a 422 that names it', async (t) => {
  const { practitioner } = await setUpPractice(t);
  const badValues = {
    status: 'done',
    limit: '101',
    cursor: 'abc',
    date: '2027-02-30',
    q: 'x'.repeat(201),
  };

  for (const [name, value] of Object.entries(badValues)) {
    const { status, body } = await practitioner.sendRequest('GET', `/bookings?${name}=${value}`);
    assert.equal(status, 422);
    assert.ok(Object.keys(body.fields)[0].startsWith(name));
  }
});
