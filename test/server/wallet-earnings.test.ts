import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertRefusal } from '../support/api-client';
import { createAcceptedBooking, createCompletedBooking, setUpPractice } from '../support/bookings';
import { createApprovedPractitioner, PROFILE } from '../support/practitioners';
import {
  createWithdrawal,
  getBalances,
  HOLD_MS,
  listEntries,
  refundBooking,
  sendPayoutAction,
  sendWithdrawal,
  setUpWallet,
} from '../support/wallet';

test('completing a visit posts a pending earning and its commission', async (t) => {
  const practice = await setUpPractice(t);

  await createCompletedBooking(practice);

  assert.deepEqual(await listEntries(practice), [
    ['commission', -12_000, 'pending'],
    ['earning', 80_000, 'pending'],
  ]);
  assert.deepEqual(await getBalances(practice), {
    available: 0,
    pending: 68_000,
    lifetime: 68_000,
  });
});

test('an earning becomes available exactly 48 hours after completion', async (t) => {
  const practice = await setUpPractice(t);
  await createCompletedBooking(practice);

  practice.server.advanceTime(HOLD_MS - 1);
  assert.equal((await getBalances(practice)).available, 0);
  practice.server.advanceTimeWithoutSweep(1);

  assert.deepEqual(await getBalances(practice), {
    available: 68_000,
    pending: 0,
    lifetime: 68_000,
  });
});

test('the pending list pages by release time and leaves out a refunded visit', async (t) => {
  const practice = await setUpPractice(t);
  await createCompletedBooking(practice);
  await refundBooking(practice, (await createCompletedBooking(practice)).id);
  await createCompletedBooking(practice);

  const first = await practice.practitioner.get('/wallet/pending?limit=1');
  const rest = await practice.practitioner.get(`/wallet/pending?cursor=${first.nextCursor}`);

  assert.deepEqual(
    [...first.items, ...rest.items].map(({ visit }) => visit.releaseAt),
    ['2027-01-13T10:00:00.000+05:30', '2027-01-13T10:40:00.000+05:30'],
  );
});

test('pages of transactions cover every entry once', async (t) => {
  const practice = await setUpWallet(t);
  await createCompletedBooking(practice);
  const path = '/wallet/transactions?month=2027-01';

  const first = await practice.practitioner.get(`${path}&limit=3`);
  const rest = await practice.practitioner.get(`${path}&cursor=${first.nextCursor}`);

  assert.deepEqual([...first.items, ...rest.items], (await practice.practitioner.get(path)).items);
  assert.equal(rest.items.length, 1);
});

test("an entry belongs to the month of the practitioner's local date", async (t) => {
  const practice = await setUpWallet(t);

  practice.server.setTime('2027-01-31T18:30:00Z');
  await createWithdrawal(practice);

  const expectedEntries = [['withdrawal', -60_000, 'pending']];
  assert.deepEqual(await listEntries(practice, '?month=2027-02'), expectedEntries);
});

test('a change of time zone never backdates an entry into a closed month', async (t) => {
  const practice = await setUpWallet(t);
  practice.server.setTime('2027-02-01T00:30:00+05:30');
  const { id } = await createWithdrawal(practice);

  await practice.practitioner.put('/me/profile', { ...PROFILE, timeZone: 'America/New_York' });
  await sendPayoutAction(practice, id, 'fail');

  assert.equal((await listEntries(practice, '?month=2027-02')).length, 2);
});

test('a malformed month is refused', async (t) => {
  const { practitioner } = await setUpPractice(t);
  const reply = await practitioner.sendRequest('GET', '/wallet/transactions?month=2027-13');
  assertRefusal(reply, 422, 'invalid_input');
});

test("one practitioner's entries are not in another's wallet", async (t) => {
  const { server } = await setUpWallet(t);

  const otherPractice = { server, practitioner: await createApprovedPractitioner(server) };

  assert.deepEqual(await listEntries(otherPractice), []);
  assert.deepEqual(await getBalances(otherPractice), { available: 0, pending: 0, lifetime: 0 });
});

test('a repeated refund returns the full fee once and reverses the net amount once', async (t) => {
  const practice = await setUpWallet(t, { commissionBps: 1500 });

  await refundBooking(practice, practice.booking.id);
  await refundBooking(practice, practice.booking.id);

  const refunds = await practice.server.listPlatformEvents('refund.requested');
  assert.deepEqual(
    refunds.map(({ amountMinor, reason }) => [amountMinor, reason]),
    [[80_000, 'office_refund']],
  );
  assert.deepEqual((await listEntries(practice))[0], ['reversal', -68_000, 'available']);
  assert.deepEqual(await getBalances(practice), { available: 0, pending: 0, lifetime: 0 });
});

test("a refund's notification leads to its reason in the booking's timeline", async (t) => {
  const practice = await setUpWallet(t);

  await refundBooking(practice, practice.booking.id);

  const [notification] = (await practice.practitioner.get('/notifications')).items;
  const { timeline } = await practice.practitioner.get(notification.targetRoute);
  const { type, reason } = timeline.at(-1);
  assert.deepEqual({ type, reason }, { type: 'refunded', reason: 'Charged twice' });
});

test("a refund's notification names the net amount", async (t) => {
  const practice = await setUpWallet(t, { commissionBps: 1500 });

  await refundBooking(practice, practice.booking.id);

  const [notification] = (await practice.practitioner.get('/notifications')).items;
  assert.match(notification.body, /^Your ₹680 for visit V-/);
});

test('refunding a pending earning leaves the available balance alone', async (t) => {
  const practice = await setUpWallet(t);
  const { id } = await createCompletedBooking(practice);

  await refundBooking(practice, id);

  assert.deepEqual(await getBalances(practice), {
    available: 80_000,
    pending: 0,
    lifetime: 80_000,
  });
});

test('a refund can take the balance below zero, which blocks withdrawals', async (t) => {
  const practice = await setUpWallet(t);
  await createWithdrawal(practice, ['process', 'paid']);

  await refundBooking(practice, practice.booking.id);

  assert.equal((await getBalances(practice)).available, -60_000);
  assertRefusal(await sendWithdrawal(practice, 50_000), 422, 'insufficient_balance');
});

test('a visit that is not completed cannot be refunded by the back office', async (t) => {
  const practice = await setUpPractice(t);
  const { id } = await createAcceptedBooking(practice);

  const path = `/office/bookings/${id}/refund`;
  const reply = await practice.server.office.sendRequest('POST', path, { reason: 'Mistake' });

  assertRefusal(reply, 409, 'not_completed');
});
