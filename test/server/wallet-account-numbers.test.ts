import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

import { connectSocket } from '../support/socket';
import { BANK_ACCOUNT, createWithdrawal, removeBankAccount, setUpWallet } from '../support/wallet';

test('the full number is in no database file, log, message or reply to a practitioner', async (t) => {
  const practice = await setUpWallet(t, { isPersistent: true });
  const { server, practitioner } = practice;
  const socket = await connectSocket(server, practitioner);
  const withdrawal = await createWithdrawal(practice, ['process', 'paid']);
  await socket.readEvent('notification.new');
  const period = '?from=2027-01-01&to=2027-01-31';
  const paths = [
    '/bank-accounts',
    '/withdrawals',
    '/wallet/transactions',
    `/wallet/statement.csv${period}`,
    `/wallet/statement.html${period}`,
    '/notifications',
    '/office/withdrawals',
  ];
  const replies = await Promise.all(paths.map((path) => practitioner.sendRequest('GET', path)));
  const refusal = await practitioner.sendRequest('POST', '/bank-accounts', {
    ...BANK_ACCOUNT,
    bankCode: 'wrong',
  });

  const outputs = {
    database: ['', '-wal'].map((suffix) =>
      readFileSync(server.config.databasePath + suffix, 'latin1'),
    ),
    replies: [practice.account, withdrawal, refusal.body, ...replies.map(({ body }) => body)],
    messages: [socket.unreadFrames, server.smsGateway.messages, server.platformWebhook.messages],
    logs: server.logLines,
  };

  for (const [name, output] of Object.entries(outputs)) {
    assert.ok(!JSON.stringify(output).includes(BANK_ACCOUNT.accountNumber), name);
  }
  assert.ok(outputs.database.join('').includes(BANK_ACCOUNT.bankCode));
});

for (const [reference, expectedReference] of [
  ['NEFT/5557890/001234567890', 'NEFT/5557890/••7890'],
  ['UTR 4200 to 0012  3456\u00a07890', 'UTR 4200 to ••7890'],
  ['4200/1234567890', '4200/••7890'],
]) {
  test(`the account number in the bank reference "${reference}" is masked`, async (t) => {
    const practice = await setUpWallet(t);
    const { id } = await createWithdrawal(practice, ['process']);

    await practice.server.office.post(`/office/withdrawals/${id}/paid`, { reference });

    const { bankReference } = await practice.practitioner.get(`/withdrawals/${id}`);
    assert.equal(bankReference, expectedReference);
  });
}

test('a bounce after the account is removed masks its number and no other', async (t) => {
  const practice = await setUpWallet(t);
  const { id } = await createWithdrawal(practice, ['process', 'paid']);
  await removeBankAccount(practice);

  const body = { reason: 'A/c 0012 3456 7890 is closed. Quote 5557890.' };
  const payout = await practice.server.office.post(`/office/withdrawals/${id}/fail`, body);

  assert.equal(payout.failureReason, 'A/c ••7890 is closed. Quote 5557890.');
});

test('the back office can still trace a transfer to a removed account', async (t) => {
  const practice = await setUpWallet(t);
  await createWithdrawal(practice, ['process', 'paid']);

  await removeBankAccount(practice);

  const [payout] = (await practice.server.office.get('/office/withdrawals')).items;
  assert.equal(payout.accountNumber, BANK_ACCOUNT.accountNumber);
});

test('removing an unused account erases its number', async (t) => {
  const practice = await setUpWallet(t);

  await removeBankAccount(practice);

  const rows = practice.server.getContext().db.getRows('SELECT encryptedNumber FROM bank_accounts');
  assert.deepEqual(rows, [{ encryptedNumber: null }]);
});
