import { HOUR_MS } from '@loupe/domain/time/durations';
import type { TestContext } from 'node:test';

import { createCompletedBooking, type Practice, setUpPractice } from './bookings';
import type { TestServerOptions } from './test-server';

export const HOLD_MS = 48 * HOUR_MS;
export const BANK_ACCOUNT = {
  holderName: 'Nandini Rao',
  accountNumber: '001234567890',
  bankCode: 'HDFC0001234',
};
export const BANK_REFERENCE = 'UTR0042';
export const FAILURE_REASON = 'The account is closed.';

export function addBankAccount({ practitioner }: Practice, fields = {}) {
  return practitioner.post('/bank-accounts', { ...BANK_ACCOUNT, ...fields });
}

/** Completes one visit, moves the clock to its release, and adds a bank account. */
export async function fundWallet(practice: Practice) {
  const booking = await createCompletedBooking(practice);
  practice.server.advanceTime(HOLD_MS);
  return { ...practice, booking, account: await addBankAccount(practice) };
}
type FundedPractice = Awaited<ReturnType<typeof fundWallet>>;

export function removeBankAccount({ practitioner, account }: FundedPractice) {
  return practitioner.delete(`/bank-accounts/${account.id}`);
}

/** By default there is no commission, so the available balance is the fee of ₹800. */
export async function setUpWallet(testContext: TestContext, options?: TestServerOptions) {
  return fundWallet(await setUpPractice(testContext, { commissionBps: 0, ...options }));
}

/** Returns the reply whatever its status. */
export function sendWithdrawal(practice: FundedPractice, amountMinor: number, key?: string) {
  const body = { amountMinor, bankAccountId: practice.account.id };
  const headers = key ? { 'Idempotency-Key': key } : {};
  return practice.practitioner.sendRequest('POST', '/withdrawals', body, headers);
}

type PayoutAction = 'process' | 'paid' | 'fail';
const PAYOUT_BODY = { reference: BANK_REFERENCE, reason: FAILURE_REASON };

/** Returns the reply whatever its status. */
export function sendPayoutAction({ server }: Practice, id: string, action: PayoutAction) {
  return server.office.sendRequest('POST', `/office/withdrawals/${id}/${action}`, PAYOUT_BODY);
}

/** Requests ₹600, applies the back office's `actions` in order, and returns the withdrawal. */
export async function createWithdrawal(practice: FundedPractice, actions: PayoutAction[] = []) {
  const { server, practitioner, account } = practice;
  const body = { amountMinor: 60_000, bankAccountId: account.id };
  const { id } = await practitioner.post('/withdrawals', body);
  for (const action of actions) {
    await server.office.post(`/office/withdrawals/${id}/${action}`, PAYOUT_BODY);
  }
  return practitioner.get(`/withdrawals/${id}`);
}

export function refundBooking({ server }: Practice, id: string) {
  return server.office.post(`/office/bookings/${id}/refund`, { reason: 'Charged twice' });
}

export async function getBalances({ practitioner }: Practice) {
  const wallet = await practitioner.get('/wallet');
  return {
    available: wallet.availableMinor,
    pending: wallet.pendingMinor,
    lifetime: wallet.lifetimeMinor,
  };
}

/** Each entry as `[type, amountMinor, state]`, newest first. */
export async function listEntries({ practitioner }: Practice, query = '') {
  const { items } = await practitioner.get(`/wallet/transactions${query}`);
  return items.map(({ type, amountMinor, state }) => [type, amountMinor, state]);
}
