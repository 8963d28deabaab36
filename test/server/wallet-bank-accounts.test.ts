import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertRefusal } from '../support/api-client';
import { type Practice, setUpPractice } from '../support/bookings';
import { waitUntil } from '../support/wait';
import {
  addBankAccount,
  BANK_ACCOUNT,
  createWithdrawal,
  fundWallet,
  removeBankAccount,
  sendPayoutAction,
  sendWithdrawal,
  setUpWallet,
} from '../support/wallet';

function sendBankAccount({ practitioner }: Practice, fields: object) {
  return practitioner.sendRequest('POST', '/bank-accounts', { ...BANK_ACCOUNT, ...fields });
}

async function listAccounts({ practitioner }: Practice) {
  return (await practitioner.get('/bank-accounts')).items;
}

test('an account typed with spaces and in lower case keeps its leading zeros', async (t) => {
  const practice = await setUpWallet(t);

  const fields = { accountNumber: '0012 3456 0937', bankCode: 'hdfc0001234 ' };
  await createWithdrawal({ ...practice, account: await addBankAccount(practice, fields) });

  const [payout] = (await practice.server.office.get('/office/withdrawals')).items;
  assert.deepEqual(
    [payout.accountNumber, payout.accountLast4, payout.bankCode],
    ['001234560937', '0937', 'HDFC0001234'],
  );
});

for (const [currency, expectedStatus] of [
  ['INR', 422],
  ['KWD', 200],
] as const) {
  test(`an IBAN answers ${expectedStatus} when the currency is ${currency}`, async (t) => {
    const practice = await setUpPractice(t, { currency });
    const fields = { accountNumber: 'KW81 CBKU 0000 0000 0000 1234 5601 01', bankCode: 'CBKUKWKW' };

    assert.equal((await sendBankAccount(practice, fields)).status, expectedStatus);
  });
}

test('adding an account sends a notification and an SMS', async (t) => {
  const { server, practitioner } = await setUpWallet(t);

  const [notification] = (await practitioner.get('/notifications')).items;
  const sms = await waitUntil(() =>
    server.smsGateway.messages.find(({ text }) => text.includes('ending 7890')),
  );

  assert.equal(notification.title, 'Bank account added');
  assert.equal(sms.to, practitioner.phone);
});

test('repeating the request adds the account once', async (t) => {
  const practice = await setUpWallet(t);

  await addBankAccount(practice, { accountNumber: '0012 3456 7890' });

  assert.deepEqual(await listAccounts(practice), [practice.account]);
});

test('the same account under another name is refused', async (t) => {
  const reply = await sendBankAccount(await setUpWallet(t), { holderName: 'N Rao' });
  assertRefusal(reply, 409, 'duplicate_bank_account');
});

test('a 21st account is refused', async (t) => {
  const practice = await setUpPractice(t);
  for (let index = 0; index < 20; index += 1) {
    await addBankAccount(practice, { accountNumber: `55500000${index}` });
  }

  assertRefusal(await sendBankAccount(practice, {}), 409, 'too_many_bank_accounts');
});

test('a 31st addition in one day is refused', async (t) => {
  const practice = await setUpPractice(t);
  for (let index = 0; index < 30; index += 1) {
    await practice.practitioner.delete(`/bank-accounts/${(await addBankAccount(practice)).id}`);
  }

  const reply = await sendBankAccount(practice, {});

  assertRefusal(reply, 429, 'too_many_requests');
  assert.equal(reply.headers.get('retry-after'), '86400');
});

test('an account is verified by a paid payout, until that payout bounces', async (t) => {
  const practice = await setUpWallet(t);
  const { id } = await createWithdrawal(practice);

  const verifiedStates = [];
  for (const action of ['process', 'paid', 'fail'] as const) {
    await sendPayoutAction(practice, id, action);
    verifiedStates.push((await listAccounts(practice))[0].verified);
  }

  assert.deepEqual(verifiedStates, [false, true, false]);
});

test('a withdrawal that fails before it is paid leaves the account verified', async (t) => {
  const practice = await setUpWallet(t);
  await createWithdrawal(practice, ['process', 'paid']);

  await createWithdrawal(await fundWallet(practice), ['fail']);

  assert.equal((await listAccounts(practice))[0].verified, true);
});

test('an account with an open withdrawal cannot be removed', async (t) => {
  const practice = await setUpWallet(t);
  const { bankAccountId } = await createWithdrawal(practice);

  const reply = await practice.practitioner.sendRequest(
    'DELETE',
    `/bank-accounts/${bankAccountId}`,
  );

  assertRefusal(reply, 409, 'withdrawal_open');
});

test('a removed account stays in history by its last four digits', async (t) => {
  const practice = await setUpWallet(t);
  const { id } = await createWithdrawal(practice, ['process', 'paid']);

  await removeBankAccount(practice);

  assert.equal((await practice.practitioner.get(`/withdrawals/${id}`)).accountLast4, '7890');
  assert.deepEqual(await listAccounts(practice), []);
});

test('a removed account takes no withdrawal', async (t) => {
  const practice = await setUpWallet(t);

  await removeBankAccount(practice);

  assertRefusal(await sendWithdrawal(practice, 60_000), 404, 'not_found');
});
