import { createFieldRefusal, type Refusal } from '../api/refusal';
import { getMinorUnitsPerMajor } from '../money/currency';
import { formatMoney } from '../money/format';
import { checkApproved } from '../profile/rules';
import type { PractitionerStatus } from '../profile/schemas';
import type { LedgerTotals, Wallet, Withdrawal, WithdrawalStatus } from './schemas';

export const EARNING_HOLD_HOURS = 48;
export const MAX_BANK_ACCOUNT_COUNT = 20;
const MIN_WITHDRAWAL_MAJOR = 500;
const MAX_PRINTED_VISIT_COUNT = 10_000;

const NEXT_STATUSES: Record<WithdrawalStatus, WithdrawalStatus[]> = {
  requested: ['processing', 'failed'],
  processing: ['paid', 'failed'],
  // The receiving bank can bounce a transfer after it was marked paid.
  paid: ['failed'],
  failed: [],
};
const TRANSITION_MESSAGES: Record<WithdrawalStatus, string> = {
  requested: 'Move that withdrawal to processing before you mark it paid.',
  processing: 'That withdrawal is already being processed. Do not send it again.',
  paid: 'That withdrawal is already paid. Do not send it again.',
  failed: 'That withdrawal failed, and its amount is back in the wallet. Do not send it.',
};

export function getMinimumWithdrawal(currency: string): number {
  return MIN_WITHDRAWAL_MAJOR * getMinorUnitsPerMajor(currency);
}

export function isOpenWithdrawal({ status }: Withdrawal): boolean {
  return status === 'requested' || status === 'processing';
}

/** An open withdrawal is always the latest one, because it blocks the next. */
export function checkWithdraw(
  status: PractitionerStatus,
  latestWithdrawal: Withdrawal | undefined,
  currency: string,
): Refusal | null {
  if (status !== 'approved') return checkApproved(status, 'withdraw');
  if (latestWithdrawal && isOpenWithdrawal(latestWithdrawal)) {
    const amount = formatMoney(latestWithdrawal.amountMinor, currency);
    const message = `Your withdrawal of ${amount} is still open. You can make another once it is paid.`;
    return { code: 'withdrawal_open', message };
  }
  return null;
}

export function checkWithdrawalAmount(amountMinor: number, wallet: Wallet): Refusal | null {
  const { currency, availableMinor } = wallet;
  const minimumMinor = getMinimumWithdrawal(currency);
  if (amountMinor < minimumMinor) {
    const message = `The minimum withdrawal is ${formatMoney(minimumMinor, currency)}.`;
    return createFieldRefusal('below_minimum', 'amountMinor', message);
  }
  if (amountMinor > availableMinor) {
    const message = `More than your available balance of ${formatMoney(availableMinor, currency)}.`;
    return createFieldRefusal('insufficient_balance', 'amountMinor', message);
  }
  return null;
}

/** Refuses when no amount at all would pass `checkWithdrawalAmount`. */
export function checkWithdrawableBalance(wallet: Wallet): Refusal | null {
  if (wallet.availableMinor >= 0) return checkWithdrawalAmount(wallet.availableMinor, wallet);
  const deficit = formatMoney(-wallet.availableMinor, wallet.currency);
  const message = `A refund left your balance ${deficit} below zero. Your next earnings cover it first.`;
  return { code: 'insufficient_balance', message };
}

export function checkWithdrawalTransition(
  status: WithdrawalStatus,
  nextStatus: WithdrawalStatus,
): Refusal | null {
  if (NEXT_STATUSES[status].includes(nextStatus)) return null;
  return { code: `withdrawal_${status}`, message: TRANSITION_MESSAGES[status] };
}

export function checkAddBankAccount(accountCount: number): Refusal | null {
  if (accountCount < MAX_BANK_ACCOUNT_COUNT) return null;
  const message = `You can keep ${MAX_BANK_ACCOUNT_COUNT} bank accounts. Remove one to add another.`;
  return { code: 'too_many_bank_accounts', message };
}

export function checkRemoveBankAccount(
  bankAccountId: string,
  latestWithdrawal: Withdrawal | undefined,
  currency: string,
): Refusal | null {
  if (latestWithdrawal?.bankAccountId !== bankAccountId) return null;
  if (!isOpenWithdrawal(latestWithdrawal)) return null;
  const amount = formatMoney(latestWithdrawal.amountMinor, currency);
  const message = `${amount} is on its way to this account. You can remove it once that is paid.`;
  return { code: 'withdrawal_open', message };
}

/** A phone lays out the whole PDF in memory, so its length is limited. The CSV has no limit. */
export function checkPrintStatement({ visitCount }: LedgerTotals): Refusal | null {
  if (visitCount <= MAX_PRINTED_VISIT_COUNT) return null;
  const limit = MAX_PRINTED_VISIT_COUNT.toLocaleString('en');
  const message = `A PDF holds up to ${limit} visits. Choose fewer dates, or the CSV.`;
  return { code: 'statement_too_long', message };
}
