import { HOUR_MS, MINUTE_MS } from '@loupe/domain/time/durations';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertRefusal } from '../support/api-client';
import { createCompletedBooking } from '../support/bookings';
import { createApprovedPractitioner, suspendPractitioner } from '../support/practitioners';
import { connectSocket } from '../support/socket';
import { setUpServer } from '../support/test-server';
import {
  BANK_ACCOUNT,
  BANK_REFERENCE,
  createWithdrawal,
  FAILURE_REASON,
  fundWallet,
  getBalances,
  listEntries,
  sendPayoutAction,
  sendWithdrawal,
  setUpWallet,
} from '../support/wallet';

test('a withdrawal above the available balance is refused with that balance', async (t) => {
  const practice = await setUpWallet(t);
  await createCompletedBooking(practice);

  const reply = await sendWithdrawal(practice, 90_000);

  assertRefusal(reply, 422, 'insufficient_balance');
  assert.equal(reply.body.message, 'More than your available balance of ₹800.');
});

for (const [currency, minimumMinor, minimumText] of [
  ['INR', 50_000, '₹500'],
  ['JPY', 500, '¥500'],
  ['KWD', 500_000, 'KWD\u00a0500.000'],
] as const) {
  test(`the minimum withdrawal in ${currency} is ${minimumText}`, async (t) => {
    const server = await setUpServer(t, { currency });
    const practitioner = await createApprovedPractitioner(server, { feeMinor: minimumMinor * 2 });
    const practice = await fundWallet({ server, practitioner });

    const reply = await sendWithdrawal(practice, minimumMinor - 1);

    assert.equal(reply.body.message, `The minimum withdrawal is ${minimumText}.`);
    assert.equal((await sendWithdrawal(practice, minimumMinor)).status, 200);
  });
}

test('a fee of 1,255 at 10% can be withdrawn to the paisa, and no further', async (t) => {
  const server = await setUpServer(t, { commissionBps: 1000 });
  const practitioner = await createApprovedPractitioner(server, { feeMinor: 125_500 });
  const practice = await fundWallet({ server, practitioner });

  assertRefusal(await sendWithdrawal(practice, 112_951), 422, 'insufficient_balance');
  await sendWithdrawal(practice, 112_950);

  assert.equal((await getBalances(practice)).available, 0);
});

test('a fractional amount is refused, not rounded', async (t) => {
  assertRefusal(await sendWithdrawal(await setUpWallet(t), 60_000.5), 422, 'invalid_input');
});

test("of two requests at once one succeeds, and the winner's key returns it again", async (t) => {
  const practice = await setUpWallet(t);
  const keys = ['first', 'second'];

  const replies = await Promise.all(keys.map((key) => sendWithdrawal(practice, 60_000, key)));
  const winnerIndex = replies.findIndex(({ status }) => status === 200);
  const retry = await sendWithdrawal(practice, 60_000, keys[winnerIndex]);

  assertRefusal(replies[1 - winnerIndex], 409, 'withdrawal_open');
  assert.deepEqual(retry.body, replies[winnerIndex].body);
  assert.equal((await getBalances(practice)).available, 20_000);
});

test('an idempotency key cannot be reused for another amount', async (t) => {
  const practice = await setUpWallet(t);
  await sendWithdrawal(practice, 60_000, 'key');

  assertRefusal(await sendWithdrawal(practice, 70_000, 'key'), 409, 'idempotency_key_reused');
});

test('the refusal of a second withdrawal names the open one', async (t) => {
  const practice = await setUpWallet(t);
  await createWithdrawal(practice, ['process']);

  assert.match((await sendWithdrawal(practice, 50_000)).body.message, /₹600 is still open/);
});

test('a suspended practitioner cannot withdraw', async (t) => {
  const practice = await setUpWallet(t);
  await suspendPractitioner(practice.server, practice.practitioner);

  assertRefusal(await sendWithdrawal(practice, 60_000), 409, 'not_approved');
});

test('a withdrawal stays debited when the clock is set back', async (t) => {
  const practice = await setUpWallet(t);
  practice.server.advanceTime(HOUR_MS);
  await createWithdrawal(practice);

  practice.server.advanceTime(-MINUTE_MS);

  assert.equal((await getBalances(practice)).available, 20_000);
});

test('a paid withdrawal has the time of each step and the bank reference', async (t) => {
  const practice = await setUpWallet(t);
  const { id } = await createWithdrawal(practice);

  for (const action of ['process', 'paid'] as const) {
    practice.server.advanceTime(HOUR_MS);
    await sendPayoutAction(practice, id, action);
  }

  const [withdrawal] = (await practice.practitioner.get('/withdrawals')).items;
  const { createdAt, processingAt, paidAt, bankReference } = withdrawal;
  const times = [createdAt, processingAt, paidAt].map((instant) => instant.slice(11, 16));
  assert.deepEqual(times, ['10:00', '11:00', '12:00']);
  assert.equal(bankReference, BANK_REFERENCE);
});

for (const actions of [
  ['fail'],
  ['process', 'fail', 'fail'],
  ['process', 'paid', 'paid', 'fail', 'paid', 'fail'],
] as const) {
  test(`${actions.join(', ')} returns the amount exactly once`, async (t) => {
    const practice = await setUpWallet(t);

    const { status, failureReason } = await createWithdrawal(practice, [...actions]);

    assert.deepEqual([status, failureReason], ['failed', FAILURE_REASON]);
    assert.deepEqual((await listEntries(practice)).slice(0, -2), [
      ['reversal', 60_000, 'available'],
      ['withdrawal', -60_000, 'failed'],
    ]);
    assert.deepEqual(await getBalances(practice), {
      available: 80_000,
      pending: 0,
      lifetime: 80_000,
    });
  });
}

for (const [actions, refusedAction, status] of [
  [[], 'paid', 'requested'],
  [['process'], 'process', 'processing'],
  [['process', 'paid'], 'process', 'paid'],
  [['process', 'fail'], 'paid', 'failed'],
  [['fail'], 'process', 'failed'],
] as const) {
  test(`"${refusedAction}" is refused for a ${status} withdrawal`, async (t) => {
    const practice = await setUpWallet(t);
    const { id } = await createWithdrawal(practice, [...actions]);

    const reply = await sendPayoutAction(practice, id, refusedAction);

    assertRefusal(reply, 409, `withdrawal_${status}`);
  });
}

test('a failed payout reaches the socket with a payout notification', async (t) => {
  const practice = await setUpWallet(t);
  const { id } = await createWithdrawal(practice, ['process']);
  const socket = await connectSocket(practice.server, practice.practitioner);

  await sendPayoutAction(practice, id, 'fail');

  assert.equal((await socket.readEvent('withdrawal.updated')).status, 'failed');
  const { type, targetRoute } = await socket.readEvent('notification.new');
  assert.deepEqual([type, targetRoute], ['payout', `/wallet/withdrawals/${id}`]);
});

test('the back office lists what it needs to make a transfer', async (t) => {
  const practice = await setUpWallet(t);
  await createWithdrawal(practice, ['process', 'paid', 'fail']);
  const withdrawal = await createWithdrawal(practice);
  await suspendPractitioner(practice.server, practice.practitioner);

  const { items } = await practice.server.office.get('/office/withdrawals?status=requested');

  assert.deepEqual(items, [
    {
      ...withdrawal,
      ...BANK_ACCOUNT,
      currency: 'INR',
      payeeRef: practice.account.payeeRef,
      wasAccountEverPaid: false,
      practitioner: { id: practice.practitioner.id, name: 'Dr Nandini Rao', status: 'suspended' },
    },
  ]);
});

test("the back office's list pages oldest first across statuses", async (t) => {
  const practice = await setUpWallet(t);
  await createWithdrawal(practice, ['fail']);
  await createWithdrawal(practice, ['process', 'paid']);
  await createWithdrawal(await fundWallet(practice));

  const first = await practice.server.office.get('/office/withdrawals?limit=2');
  const rest = await practice.server.office.get(`/office/withdrawals?cursor=${first.nextCursor}`);

  const statuses = [...first.items, ...rest.items].map(({ status }) => status);
  assert.deepEqual(statuses, ['failed', 'paid', 'requested']);
  assert.equal(rest.items[0].wasAccountEverPaid, true);
});
