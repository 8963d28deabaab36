import { toInstant, toNullableInstant } from '@loupe/domain/time/zone';
import type { Withdrawal } from '@loupe/domain/wallet/schemas';

type StepTime = 'processingAt' | 'paidAt' | 'failedAt';
export type WithdrawalRow = Omit<Withdrawal, 'createdAt' | StepTime> &
  Record<StepTime, number | null> & { sequence: number; createdAt: number; timeZone: string };

export const WITHDRAWAL_COLUMNS = 'withdrawals.*, accountLast4, holderName, bankCode, timeZone';
export const WITHDRAWAL_TABLES = `withdrawals
  JOIN bank_accounts ON bank_accounts.id = withdrawals.bankAccountId
  JOIN practitioners ON practitioners.id = withdrawals.practitionerId`;

export function toWithdrawal(row: WithdrawalRow): Withdrawal {
  const { timeZone } = row;
  return {
    id: row.id,
    reference: row.reference,
    amountMinor: row.amountMinor,
    bankAccountId: row.bankAccountId,
    accountLast4: row.accountLast4,
    holderName: row.holderName,
    bankCode: row.bankCode,
    status: row.status,
    bankReference: row.bankReference,
    failureReason: row.failureReason,
    createdAt: toInstant(row.createdAt, timeZone),
    processingAt: toNullableInstant(row.processingAt, timeZone),
    paidAt: toNullableInstant(row.paidAt, timeZone),
    failedAt: toNullableInstant(row.failedAt, timeZone),
  };
}
