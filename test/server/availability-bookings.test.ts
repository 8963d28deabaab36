import { HOUR_MS } from '@loupe/domain/time/durations';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  buildBookingRequest,
  createAcceptedBooking,
  createRequestedBooking,
  listOpenSlots,
  setUpPractice,
} from '../support/bookings';
import { DAILY_RULES, PROFILE } from '../support/practitioners';
import { createRange, createRule } from '../support/ranges';

const DAY_OFF = { kind: 'block', date: '2027-01-11', ...createRange('00:00-24:00') };
const EXTRA_HOURS = { kind: 'add', date: '2027-01-11', ...createRange('09:30-11:30') };

const CHANGES = {
  'removing the rules': ['/me/availability', { rules: [], overrides: [] }],
  'shifting the rules': [
    '/me/availability',
    { rules: [createRule(1, '09:50-12:00')], overrides: [] },
  ],
  'blocking the day': ['/me/availability', { rules: DAILY_RULES, overrides: [DAY_OFF] }],
  'adding hours': ['/me/availability', { rules: [], overrides: [EXTRA_HOURS] }],
  'a shorter duration': ['/me/profile', { ...PROFILE, slotMinutes: 15 }],
  'a longer duration': ['/me/profile', { ...PROFILE, slotMinutes: 30 }],
  'another time zone': ['/me/profile', { ...PROFILE, timeZone: 'Asia/Kathmandu' }],
};

const toInterval = ({ start, end }) => [Date.parse(start), Date.parse(end)];

/** The id, interval and state of every slot that overlaps `slot`. */
async function listOverlappingSlots({ practitioner }, slot) {
  const [startAt, endAt] = toInterval(slot);
  const { slots } = await practitioner.get('/me/availability');
  return slots
    .filter(({ start, end }) => Date.parse(start) < endAt && startAt < Date.parse(end))
    .map((other) => [other.id, toInterval(other), other.state]);
}

async function assertSlotState(practice, slot, expectedState) {
  assert.deepEqual(await listOverlappingSlots(practice, slot), [
    [slot.id, toInterval(slot), expectedState],
  ]);
}

function declineBooking({ practitioner }, id) {
  return practitioner.post(`/bookings/${id}/decline`, { reason: 'Away' });
}

for (const [changeName, [path, body]] of Object.entries(CHANGES)) {
  test(`held and booked slots survive ${changeName}, and no other slot overlaps them`, async (t) => {
    const practice = await setUpPractice(t);
    const request = await createRequestedBooking(practice);
    const visit = await createAcceptedBooking(practice);
    await practice.practitioner.put(path, body);
    await assertSlotState(practice, request.slot, 'held');
    await assertSlotState(practice, visit.slot, 'booked');
  });
}

test('an edit warns about exactly the bookings that it leaves outside the hours', async (t) => {
  const practice = await setUpPractice(t);
  const request = await createRequestedBooking(practice);
  const visit = await createAcceptedBooking(practice);
  await createAcceptedBooking(practice);
  const { warnings } = await practice.practitioner.put('/me/availability', {
    rules: [createRule(1, '10:40-12:00')],
    overrides: [],
  });
  assert.deepEqual(
    warnings.map(({ bookingId, message }) => [bookingId, message]),
    [
      [
        request.id,
        'The request for Mon 11 Jan at 10:00 am is outside these hours and still stands.',
      ],
      [visit.id, 'The visit on Mon 11 Jan at 10:20 am is outside these hours and still stands.'],
    ],
  );
});

test('a request can still be accepted after its rule is removed', async (t) => {
  const practice = await setUpPractice(t);
  const { id, slot } = await createRequestedBooking(practice);
  await practice.practitioner.put(...CHANGES['removing the rules']);
  await practice.practitioner.post(`/bookings/${id}/accept`);
  await assertSlotState(practice, slot, 'booked');
});

test('a declined request reopens its slot', async (t) => {
  const practice = await setUpPractice(t);
  const { id, slot } = await createRequestedBooking(practice);
  await declineBooking(practice, id);
  await assertSlotState(practice, slot, 'open');
});

test('an expired request reopens its slot', async (t) => {
  const practice = await setUpPractice(t);
  const slot = (await listOpenSlots(practice)).at(-1);
  await createRequestedBooking(practice, { slotId: slot.id });
  practice.server.advanceTime(2 * HOUR_MS);
  await assertSlotState(practice, slot, 'open');
});

test('a released slot does not reopen once it has started', async (t) => {
  const practice = await setUpPractice(t);
  const { slot } = await createRequestedBooking(practice);
  practice.server.setTime(slot.start);
  assert.deepEqual(await listOverlappingSlots(practice, slot), []);
});

test('a released slot does not reopen if the rules no longer produce it', async (t) => {
  const practice = await setUpPractice(t);
  const { id, slot } = await createRequestedBooking(practice);
  await practice.practitioner.put(...CHANGES['removing the rules']);
  await declineBooking(practice, id);
  assert.deepEqual(await listOverlappingSlots(practice, slot), []);
});

test('a slot of the former duration cannot be requested', async (t) => {
  const practice = await setUpPractice(t);
  const request = await buildBookingRequest(practice);
  await practice.practitioner.put(...CHANGES['a longer duration']);
  const reply = await practice.server.platform.sendRequest('POST', '/platform/bookings', request);
  assert.equal(reply.status, 409);
});
