import { HOUR_MS } from '@loupe/domain/time/durations';
import { updatePayout } from '@loupe/server/wallet/payouts';
import { readStatement } from '@loupe/server/wallet/statement';
import { requestWithdrawal } from '@loupe/server/wallet/withdrawals';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertRefusal } from '../support/api-client';
import { createCompletedBooking, PATIENT, setUpPractice } from '../support/bookings';
import { PROFILE } from '../support/practitioners';
import {
  createWithdrawal,
  refundBooking,
  removeBankAccount,
  sendPayoutAction,
  setUpWallet,
} from '../support/wallet';

const JANUARY = 'from=2027-01-01&to=2027-01-31';
const JANUARY_CSV_PATH = `/wallet/statement.csv?${JANUARY}`;
const JANUARY_HTML_PATH = `/wallet/statement.html?${JANUARY}`;

test('a statement runs from the opening balance through every entry to the closing balance', async (t) => {
  const practice = await setUpWallet(t, { commissionBps: 1750 });
  const withdrawal = await createWithdrawal(practice, ['fail']);
  await refundBooking(practice, practice.booking.id);
  const pendingVisit = await createCompletedBooking(practice);

  const csv = await practice.practitioner.get(
    '/wallet/statement.csv?from=2027-01-13&to=2027-01-13',
  );

  assert.deepEqual(csv.split('\r\n'), [
    'Date,Type,Description,Reference,Currency,Amount,Total,Balance',
    '2027-01-13,balance,Opening balance,,INR,,,660.00',
    `2027-01-13,withdrawal,Withdrawal to account ending 7890,${withdrawal.reference},INR,-600.00,,60.00`,
    `2027-01-13,reversal,Withdrawal returned,${withdrawal.reference},INR,600.00,,660.00`,
    `2027-01-13,reversal,Visit refunded less commission,${practice.booking.reference},INR,-660.00,,0.00`,
    `2027-01-13,earning,Visit fee,${pendingVisit.reference},INR,800.00,,800.00`,
    `2027-01-13,commission,Commission at 17.5%,${pendingVisit.reference},INR,-140.00,,660.00`,
    ',total,Fees,,INR,,800.00,',
    ',total,Commission,,INR,,-140.00,',
    ',total,Refunds,,INR,,-660.00,',
    ',total,Withdrawals,,INR,,-600.00,',
    ',total,Withdrawals returned,,INR,,600.00,',
    '2027-01-13,balance,Closing balance,,INR,,,660.00',
    '',
  ]);
});

test('a statement is compressed for a weak connection', async (t) => {
  const { practitioner } = await setUpPractice(t);

  const { headers } = await practitioner.sendRequest('GET', JANUARY_CSV_PATH);

  assert.match(headers.get('content-encoding'), /gzip|br/);
});

test("a past month's statement never changes", async (t) => {
  const practice = await setUpWallet(t);
  const { server, practitioner } = practice;
  const { id } = await createWithdrawal(practice, ['process', 'paid']);
  const original = await practitioner.get(JANUARY_CSV_PATH);

  server.setTime('2027-02-03T12:00:00Z');
  await sendPayoutAction(practice, id, 'fail');
  await refundBooking(practice, practice.booking.id);
  await removeBankAccount(practice);
  await practitioner.put('/me/profile', { ...PROFILE, timeZone: 'Pacific/Honolulu' });

  assert.equal(await practitioner.get(JANUARY_CSV_PATH), original);
});

for (const [currency, csvAmount, printedAmount] of [
  ['INR', '800.00', '₹800.00'],
  ['JPY', '80000', '¥80,000'],
  ['KWD', '80.000', 'KWD\u00a080.000'],
]) {
  test(`a statement in ${currency} has that currency's decimals`, async (t) => {
    const { practitioner } = await setUpWallet(t, { currency });

    assert.ok((await practitioner.get(JANUARY_CSV_PATH)).endsWith(`,${csvAmount}\r\n`));
    assert.ok((await practitioner.get(JANUARY_HTML_PATH)).includes(`>${printedAmount}<`));
  });
}

test('the printable statement names a visit by its reference, not its patient', async (t) => {
  const { practitioner, booking } = await setUpWallet(t);

  const html = await practitioner.get(JANUARY_HTML_PATH);

  assert.ok(html.includes(booking.reference));
  assert.ok(!html.includes(PATIENT.firstName));
});

test("the printable statement keeps the practitioner's name as text", async (t) => {
  const { practitioner } = await setUpPractice(t);
  await practitioner.put('/me/profile', { ...PROFILE, name: 'Dr <b>Rao & Co' });

  assert.match(await practitioner.get(JANUARY_HTML_PATH), /Dr &lt;b&gt;Rao &amp; Co/);
});

test('a statement that is read in several batches lists each entry once', async (t) => {
  const { server, practitioner, account } = await setUpWallet(t);
  const request = { amountMinor: 60_000, bankAccountId: account.id };
  for (let index = 0; index < 600; index += 1) {
    const { id } = requestWithdrawal(server.getContext(), practitioner.id, request);
    updatePayout(server.getContext(), id, { status: 'failed', failureReason: 'Closed' });
    server.advanceTimeWithoutSweep(HOUR_MS / 4);
  }

  const csv = await practitioner.get(JANUARY_CSV_PATH);

  const withdrawalLines = csv.split('\r\n').filter((line) => line.includes(',W-'));
  assert.deepEqual([withdrawalLines.length, new Set(withdrawalLines).size], [1200, 1200]);
});

test('an entry that is posted during a download stays out of it', async (t) => {
  const practice = await setUpWallet(t);
  const period = { from: '2027-01-01', to: '2027-01-31' };
  const statement = readStatement(practice.server.getContext(), practice.practitioner.id, period);

  await createWithdrawal(practice);
  const entries = [];
  for await (const batch of statement.entryBatches) entries.push(...batch);

  assert.equal(entries.at(-1).balanceMinor, statement.summary.closingBalanceMinor);
});

for (const query of ['from=2027-02-01&to=2027-01-31', 'from=2027-02-01&to=2027-02-30', 'from=']) {
  test(`the period ${query} is refused`, async (t) => {
    const { practitioner } = await setUpPractice(t);
    const reply = await practitioner.sendRequest('GET', `/wallet/statement.csv?${query}`);
    assertRefusal(reply, 422, 'invalid_input');
  });
}
