import { DAY_MS, HOUR_MS } from '@loupe/domain/time/durations';
import type { Context } from '@loupe/server/context';
import { addBankAccount } from '@loupe/server/wallet/bank-accounts';
import { updatePayout } from '@loupe/server/wallet/payouts';
import { getWallet } from '@loupe/server/wallet/totals';
import { requestWithdrawal } from '@loupe/server/wallet/withdrawals';

import type { SeedStep } from './seed';

const ROUNDING_MINOR = 100_000;
const HOLDER_NAME = 'Nandini Rao';
const MAIN_ACCOUNT = { accountNumber: '00001234564821', bankCode: 'HDFC0001234' };
const SECOND_ACCOUNT = { accountNumber: '00009876540937', bankCode: 'SBIN0004567' };

const PLANNED_WITHDRAWALS = [
  { daysAgo: 153, account: MAIN_ACCOUNT },
  { daysAgo: 122, account: MAIN_ACCOUNT },
  { daysAgo: 91, account: MAIN_ACCOUNT },
  { daysAgo: 58, account: MAIN_ACCOUNT },
  { daysAgo: 27, account: SECOND_ACCOUNT, failureReason: 'The bank says the account is dormant.' },
  { daysAgo: 24, account: MAIN_ACCOUNT },
];

/** About one withdrawal a month, each of the available balance rounded down. */
export function createWithdrawalSteps(
  context: Context,
  practitionerId: string,
  now: number,
): SeedStep[] {
  return PLANNED_WITHDRAWALS.flatMap(({ daysAgo, account, failureReason }) => {
    const requestedAt = now - daysAgo * DAY_MS;
    const result = failureReason
      ? ({ status: 'failed', failureReason } as const)
      : ({ status: 'paid', bankReference: `DEMO${582_047_000 + daysAgo}` } as const);
    let id = '';

    function requestBalance() {
      // Adding an account again returns the existing one.
      const input = { ...account, holderName: HOLDER_NAME };
      const bankAccountId = addBankAccount(context, practitionerId, input).id;
      const { availableMinor } = getWallet(context, practitionerId);
      const amountMinor = availableMinor - (availableMinor % ROUNDING_MINOR);
      id = requestWithdrawal(context, practitionerId, { amountMinor, bankAccountId }).id;
    }

    return [
      { at: requestedAt, run: requestBalance },
      {
        at: requestedAt + 3 * HOUR_MS,
        run: () => updatePayout(context, id, { status: 'processing' }),
      },
      { at: requestedAt + 20 * HOUR_MS, run: () => updatePayout(context, id, result) },
    ];
  });
}
