import { DAY_MS, MINUTE_MS } from '@loupe/domain/time/durations';
import { blockRestOfDay } from '@loupe/server/availability/schedule';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertRefusal } from '../support/api-client';
import { buildBookingRequest, listOpenSlots, setUpPractice } from '../support/bookings';
import {
  createApprovedPractitioner,
  createPendingPractitioner,
  DAILY_RULES,
} from '../support/practitioners';
import { createRange, createRule } from '../support/ranges';
import { setUpServer } from '../support/test-server';

const TODAY = '2027-01-11';
const MONDAY_RULE = createRule(1, '10:00-11:00');
const BLOCK = { kind: 'block', date: TODAY, ...createRange('10:10-10:30') };

function sendSchedule(practitioner, fields) {
  return practitioner.sendRequest('PUT', '/me/availability', {
    rules: DAILY_RULES,
    overrides: [],
    ...fields,
  });
}

function listDates(slots) {
  return [...new Set(slots.map(({ start }) => start.slice(0, 10)))];
}

async function requestSlot(practice, slotId) {
  const request = await buildBookingRequest(practice, { slotId });
  return practice.server.platform.sendRequest('POST', '/platform/bookings', request);
}

test('a pending practitioner cannot save hours', async (t) => {
  const practitioner = await createPendingPractitioner(await setUpServer(t));
  assertRefusal(await sendSchedule(practitioner, {}), 409, 'not_approved');
});

test('overlapping rules are refused, and the saved ones stay', async (t) => {
  const { practitioner } = await setUpPractice(t);
  const availability = await practitioner.get('/me/availability');
  const reply = await sendSchedule(practitioner, {
    rules: [MONDAY_RULE, createRule(1, '10:30-12:00')],
  });
  assertRefusal(reply, 422, 'rules_overlap');
  assert.deepEqual(await practitioner.get('/me/availability'), availability);
});

test('an invalid range, weekday or date is refused', async (t) => {
  const { practitioner } = await setUpPractice(t);
  for (const fields of [
    { rules: [createRule(1, '10:00-10:00')] },
    { rules: [createRule(1, '22:00-02:00')] },
    { rules: [createRule(1, '23:00-24:01')] },
    { rules: [createRule(7, '10:00-11:00')] },
    { overrides: [{ ...BLOCK, date: '2027-02-29' }] },
    { overrides: Array(1001).fill(BLOCK) },
  ]) {
    assertRefusal(await sendSchedule(practitioner, fields), 422, 'invalid_input');
  }
});

test('a reply can be sent back as a request', async (t) => {
  const { practitioner } = await setUpPractice(t);
  const { body } = await sendSchedule(practitioner, { overrides: [BLOCK] });
  assert.deepEqual((await practitioner.put('/me/availability', body)).slots, body.slots);
});

test('an edit that builds on a stale revision is refused', async (t) => {
  const { practitioner } = await setUpPractice(t);
  const { revision } = await practitioner.get('/me/availability');
  assert.equal(
    (await sendSchedule(practitioner, { overrides: [BLOCK], baseRevision: revision })).status,
    200,
  );
  assertRefusal(
    await sendSchedule(practitioner, { baseRevision: revision }),
    409,
    'stale_revision',
  );
});

test('a blocked slot shows to the practitioner but not to the platform', async (t) => {
  const practice = await setUpPractice(t);
  const { body } = await sendSchedule(practice.practitioner, { overrides: [BLOCK] });
  assert.deepEqual(
    body.slots.slice(0, 3).map(({ state }) => state),
    ['blocked', 'blocked', 'open'],
  );
  assert.deepEqual(await listOpenSlots(practice, 1), [body.slots[2]]);
});

test('a slot that was blocked after it was listed cannot be requested', async (t) => {
  const practice = await setUpPractice(t);
  const [slot] = await listOpenSlots(practice, 1);
  await sendSchedule(practice.practitioner, { overrides: [BLOCK] });
  assert.equal((await requestSlot(practice, slot.id)).status, 409);
});

test('a slot is gone from the moment that it starts', async (t) => {
  const practice = await setUpPractice(t);
  const [slot, nextSlot] = await listOpenSlots(practice, 2);
  practice.server.setTime(slot.start);
  assert.deepEqual(await listOpenSlots(practice, 1), [nextSlot]);
  assert.equal((await requestSlot(practice, slot.id)).status, 409);
});

test("the 30 days roll forward at the practitioner's midnight", async (t) => {
  const { server, practitioner } = await setUpPractice(t);
  const getLastDate = async () =>
    listDates((await practitioner.get('/me/availability')).slots).at(-1);
  server.setTime('2027-01-11T23:59:00+05:30');
  assert.equal(await getLastDate(), '2027-02-09');
  server.advanceTime(MINUTE_MS);
  assert.equal(await getLastDate(), '2027-02-10');
});

test('slots are still offered months after the last save', async (t) => {
  const practice = await setUpPractice(t);
  practice.server.advanceTime(100 * DAY_MS);
  assert.equal((await listOpenSlots(practice, 1))[0].start, '2027-04-21T10:00:00.000+05:30');
});

test('hours that are added beyond the 30 days open when their date comes within them', async (t) => {
  const practice = await setUpPractice(t);
  await sendSchedule(practice.practitioner, {
    rules: [],
    overrides: [{ ...BLOCK, kind: 'add', date: '2027-02-10' }],
  });
  assert.deepEqual(await listOpenSlots(practice), []);
  practice.server.advanceTime(DAY_MS);
  assert.deepEqual(listDates(await listOpenSlots(practice)), ['2027-02-10']);
});

test('dayCount limits the generated slots', async (t) => {
  const { practitioner } = await setUpPractice(t);
  const { dates, slots } = await practitioner.get('/me/availability?dayCount=2');
  assert.deepEqual(dates, [TODAY, '2027-01-12']);
  assert.deepEqual(listDates(slots), dates);
});

test('paging returns every open slot once, earliest first', async (t) => {
  const { server, practitioner } = await setUpPractice(t);
  const path = `/platform/practitioners/${practitioner.id}/slots?limit=100`;
  let page = await server.platform.get(path);
  const slots = [...page.items];
  while (page.nextCursor) {
    page = await server.platform.get(`${path}&cursor=${page.nextCursor}`);
    slots.push(...page.items);
  }
  assert.equal(slots.length, 30 * 36);
  assert.deepEqual(slots, (await practitioner.get('/me/availability')).slots);
});

test('each slot is written with the offset in force on its date', async (t) => {
  const server = await setUpServer(t);
  server.setTime('2027-03-06T12:00:00Z');
  const profile = { timeZone: 'America/New_York', slotMinutes: 30 };
  const practitioner = await createApprovedPractitioner(server, profile, [
    createRule(0, '12:30-13:00'),
    createRule(0, '02:00-03:00'),
  ]);
  const slots = await listOpenSlots({ server, practitioner }, 4);
  assert.deepEqual(
    slots.map(({ start }) => start),
    [
      '2027-03-07T02:00:00.000-05:00',
      '2027-03-07T02:30:00.000-05:00',
      '2027-03-07T12:30:00.000-05:00',
      '2027-03-14T12:30:00.000-04:00',
    ],
  );
});

test('blocking the rest of the day twice stores one block and leaves tomorrow open', async (t) => {
  const practice = await setUpPractice(t);
  const { server, practitioner } = practice;
  blockRestOfDay(server.getContext(), practitioner.id);
  server.advanceTime(MINUTE_MS);
  blockRestOfDay(server.getContext(), practitioner.id);
  assert.equal((await practitioner.get('/me/availability')).overrides.length, 1);
  assert.deepEqual(listDates(await listOpenSlots(practice, 1)), ['2027-01-12']);
});
