import assert from 'node:assert/strict';
import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { assertRefusal } from '../support/api-client';
import { runOffice, tryOffice } from '../support/office-cli';
import { suspendPractitioner } from '../support/practitioners';
import { createTemporaryDirectory } from '../support/release';
import { addBankAccount, createWithdrawal, fundWallet, setUpWallet } from '../support/wallet';

async function setUpPayout(testContext, accountFields?: object) {
  const practice = await setUpWallet(testContext);
  if (accountFields) practice.account = await addBankAccount(practice, accountFields);
  const filePath = path.join(createTemporaryDirectory(), 'payouts.csv');
  return { ...practice, filePath, withdrawal: await createWithdrawal(practice) };
}

async function getStatus({ practitioner, withdrawal }) {
  return (await practitioner.get(`/withdrawals/${withdrawal.id}`)).status;
}

test('an export writes a private CSV that keeps leading zeros and flags a new account', async (t) => {
  const payout = await setUpPayout(t);
  const { server, filePath, withdrawal } = payout;

  const output = await runOffice(server, 'payouts', 'export', filePath);

  assert.deepEqual(readFileSync(filePath, 'utf8').split('\r\n'), [
    '\uFEFFWithdrawal id,Reference,Account holder,Account number,Bank code,Amount,Currency,Practitioner,New account',
    `${withdrawal.id},${withdrawal.reference},Nandini Rao,"=""001234567890""","=""HDFC0001234""",600.00,INR,Dr Nandini Rao,yes`,
    '',
  ]);
  assert.equal(statSync(filePath).mode & 0o777, 0o600);
  assert.match(output, /1 payout, ₹600\.00\.\nNever paid before: Nandini Rao/);
  assert.equal(await getStatus(payout), 'processing');
});

test('a plain export has bare numbers, and a name still cannot become a formula', async (t) => {
  const account = { holderName: '=SUM(A1);=B2', accountNumber: '000987654321' };
  const { server, filePath } = await setUpPayout(t, account);

  await runOffice(server, 'payouts', 'export', filePath, '--plain');

  assert.match(
    readFileSync(filePath, 'utf8'),
    /^Withdrawal.*,"'=SUM\(A1\);=B2",000987654321,HDFC/s,
  );
});

test('of two exports at once, only one gets the payout', async (t) => {
  const { server, filePath } = await setUpPayout(t);

  const results = await Promise.all(
    [filePath, `${filePath}.2`].map((file) => tryOffice(server, 'payouts', 'export', file)),
  );

  assert.deepEqual(results.map(({ exitCode }) => exitCode).sort(), [0, 1]);
  assert.equal(readdirSync(path.dirname(filePath)).length, 1);
});

test('after a lost reply, the next export names the batch, which can be written again', async (t) => {
  const { server, filePath, withdrawal } = await setUpPayout(t);
  await server.office.post('/office/payout-batches');

  const { output } = await tryOffice(server, 'payouts', 'export', filePath);
  await runOffice(server, 'payouts', 'export', filePath, '--batch', output.match(/B-\w{8}/)[0]);

  assert.match(output, /No payouts are due/);
  assert.ok(readFileSync(filePath, 'utf8').includes(withdrawal.id));
});

test('a payout that is marked paid leaves its batch', async (t) => {
  const { server, withdrawal } = await setUpPayout(t);
  const { id } = await server.office.post('/office/payout-batches');

  const output = await runOffice(server, 'payouts', 'paid', withdrawal.id, '--reference', '0042');

  assert.match(output, /₹600\.00 to Nandini Rao: paid/);
  assert.deepEqual((await server.office.get(`/office/payout-batches/${id}`)).items, []);
  assert.deepEqual((await server.office.get('/office/payout-batches')).items, []);
});

test('a second bank reference for one payout is reported as a possible double payment', async (t) => {
  const practice = await setUpWallet(t);
  const { id } = await createWithdrawal(practice, ['process', 'paid']);

  const { output } = await tryOffice(practice.server, 'payouts', 'paid', id, '--reference', 'UTR9');

  assert.match(output, /^error: W-\w+ was already paid under UTR0042/);
});

test('an export claims nothing if its file exists or cannot be created', async (t) => {
  const payout = await setUpPayout(t);
  writeFileSync(payout.filePath, 'earlier export');

  for (const file of [payout.filePath, path.join(payout.filePath, 'payouts.csv')]) {
    assert.equal((await tryOffice(payout.server, 'payouts', 'export', file)).exitCode, 1);
  }

  assert.equal(await getStatus(payout), 'requested');
  assert.equal(readFileSync(payout.filePath, 'utf8'), 'earlier export');
});

test('a batch leaves out a suspended practitioner', async (t) => {
  const payout = await setUpPayout(t);
  await suspendPractitioner(payout.server, payout.practitioner);

  const reply = await payout.server.office.sendRequest('POST', '/office/payout-batches');

  assertRefusal(reply, 409, 'no_payouts_due');
  assert.match(await runOffice(payout.server, 'payouts', 'list'), /\(suspended\).*requested/);
});

test('an account that was paid before is not flagged', async (t) => {
  const practice = await setUpWallet(t);
  await createWithdrawal(practice, ['process', 'paid']);
  await createWithdrawal(await fundWallet(practice));
  const filePath = path.join(createTemporaryDirectory(), 'payouts.csv');

  await runOffice(practice.server, 'payouts', 'export', filePath);

  assert.match(readFileSync(filePath, 'utf8'), /,no\r\n$/);
});

test('a failed payout returns to the wallet', async (t) => {
  const { server, practitioner, withdrawal } = await setUpPayout(t);

  await runOffice(server, 'payouts', 'fail', withdrawal.id, '--reason', 'Account closed');

  assert.equal((await practitioner.get('/wallet')).availableMinor, 80_000);
});
