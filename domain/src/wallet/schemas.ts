import { z } from 'zod';

import { dateSchema, idSchema, instantSchema, monthSchema } from '../api/fields';
import { practitionerStatusSchema } from '../profile/schemas';

export const walletSchema = z.object({
  currency: z.string(),
  /** Below zero after a refund of money that was already withdrawn. */
  availableMinor: z.int(),
  /** After commission. */
  pendingMinor: z.int(),
  /** After commission and refunds. */
  lifetimeMinor: z.int(),
  /** When the next pending entry becomes available. No event announces that moment. */
  nextReleaseAt: instantSchema.nullable(),
});
export type Wallet = z.infer<typeof walletSchema>;

/** One ledger entry. A `reversal` refunds a visit or returns a failed withdrawal. */
export const transactionSchema = z.object({
  id: idSchema,
  practitionerId: idSchema,
  type: z.enum(['earning', 'commission', 'withdrawal', 'reversal']),
  /** Positive for a credit and negative for a debit. */
  amountMinor: z.int(),
  state: z.enum(['pending', 'available', 'paid', 'failed']),
  bookingId: idSchema.nullable(),
  withdrawalId: idSchema.nullable(),
  /** The reference of the visit or of the withdrawal. */
  reference: z.string(),
  /** Set with `bookingId`. Its amounts are unsigned. */
  visit: z
    .object({
      patientFirstName: z.string(),
      feeMinor: z.int(),
      commissionBps: z.int(),
      commissionMinor: z.int(),
      netMinor: z.int(),
      releaseAt: instantSchema,
      refundedAt: instantSchema.nullable(),
    })
    .nullable(),
  /** Set with `withdrawalId`. */
  accountLast4: z.string().nullable(),
  /** The practitioner's local date, which decides the entry's month. */
  postedOn: dateSchema,
  createdAt: instantSchema,
});
export type Transaction = z.infer<typeof transactionSchema>;
export type VisitEarning = NonNullable<Transaction['visit']>;

/** Sums of signed entries, so the five amounts add up to the change in the balance. */
const ledgerTotalsSchema = z.object({
  visitCount: z.int(),
  feesMinor: z.int(),
  commissionMinor: z.int(),
  refundsMinor: z.int(),
  withdrawalsMinor: z.int(),
  /** Failed withdrawals that were credited back. */
  returnsMinor: z.int(),
});
export type LedgerTotals = z.infer<typeof ledgerTotalsSchema>;

/** Both balances include pending entries. */
export const periodSummarySchema = ledgerTotalsSchema.extend({
  openingBalanceMinor: z.int(),
  closingBalanceMinor: z.int(),
});
export type PeriodSummary = z.infer<typeof periodSummarySchema>;

export const monthlyHistorySchema = z.object({
  /** Earliest first. These can precede the first month that `monthSchema` accepts as input. */
  months: z.array(periodSummarySchema.extend({ month: z.string() })),
  /** The month of the practitioner's first entry. */
  firstMonth: monthSchema.nullable(),
});
export type MonthlyHistory = z.infer<typeof monthlyHistorySchema>;
export type MonthSummary = MonthlyHistory['months'][number];

/** Both dates are included. */
export const periodSchema = z
  .object({ from: dateSchema, to: dateSchema })
  .refine(({ from, to }) => from <= to, {
    path: ['to'],
    error: 'The last date cannot be before the first.',
  });
export type Period = z.infer<typeof periodSchema>;

export const bankAccountSchema = z.object({
  id: idSchema,
  holderName: z.string(),
  accountLast4: z.string(),
  bankCode: z.string(),
  /** A code that names the account to the bank without its number. */
  payeeRef: z.string(),
  /** The last payout that was paid to the account did not bounce. */
  verified: z.boolean(),
});
export type BankAccount = z.infer<typeof bankAccountSchema>;

export const withdrawalStatusSchema = z.enum(['requested', 'processing', 'paid', 'failed']);
export type WithdrawalStatus = z.infer<typeof withdrawalStatusSchema>;

export const withdrawalSchema = z.object({
  id: idSchema,
  /** Loupe's code for the withdrawal, as statements show it. */
  reference: z.string(),
  amountMinor: z.int(),
  bankAccountId: idSchema,
  accountLast4: z.string(),
  holderName: z.string(),
  bankCode: z.string(),
  status: withdrawalStatusSchema,
  bankReference: z.string().nullable(),
  failureReason: z.string().nullable(),
  createdAt: instantSchema,
  processingAt: instantSchema.nullable(),
  /** Stays set when a payout bounces. */
  paidAt: instantSchema.nullable(),
  failedAt: instantSchema.nullable(),
});
export type Withdrawal = z.infer<typeof withdrawalSchema>;

/** What the back office needs to make the transfer. */
export const officeWithdrawalSchema = withdrawalSchema.extend({
  currency: z.string(),
  accountNumber: z.string(),
  payeeRef: z.string(),
  /** A payout to this account was paid and did not bounce. */
  wasAccountEverPaid: z.boolean(),
  practitioner: z.object({ id: idSchema, name: z.string(), status: practitionerStatusSchema }),
});
export type OfficeWithdrawal = z.infer<typeof officeWithdrawalSchema>;

export const withdrawalRequestSchema = z.object({
  amountMinor: z.int('Give the amount as a whole number of minor units.'),
  bankAccountId: z.string('Choose a bank account.').min(1, 'Choose a bank account.').pipe(idSchema),
});
export type WithdrawalRequest = z.infer<typeof withdrawalRequestSchema>;
