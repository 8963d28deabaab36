import type { Page, PageQuery } from '@loupe/domain/api/page';
import { calculateCommission } from '@loupe/domain/money/commission';
import { toInstant, toNullableInstant } from '@loupe/domain/time/zone';
import { getMonthPeriod } from '@loupe/domain/wallet/periods';
import type { Transaction, VisitEarning, WithdrawalStatus } from '@loupe/domain/wallet/schemas';

import type { Context } from '../context';
import { buildPage, getPageParams, getSequenceKey } from '../db/paging';
import { getTimeZone } from '../profile/practitioners';
import { ALL_DATES } from './totals';

type VisitColumns = {
  bookingId: string;
  firstName: string;
  feeMinor: number;
  commissionBps: number;
  dueAt: number;
  refundedAt: number | null;
};
type WithdrawalColumns = { bookingId: null; withdrawalStatus: WithdrawalStatus };
type EntryColumns = Omit<Transaction, 'bookingId' | 'state' | 'visit' | 'createdAt'> & {
  sequence: number;
  createdAt: number;
};
type TransactionRow = EntryColumns & (VisitColumns | WithdrawalColumns);

const SELECT_TRANSACTIONS = `
  SELECT entry.sequence, entry.id, entry.practitionerId, entry.type, entry.amountMinor,
    entry.bookingId, entry.withdrawalId, entry.postedOn, entry.dueAt, entry.createdAt,
    COALESCE(bookings.reference, withdrawals.reference) AS reference,
    patients.firstName, bookings.feeMinor, bookings.commissionBps, refunds.createdAt AS refundedAt,
    withdrawals.status AS withdrawalStatus, bank_accounts.accountLast4
  FROM ledger_entries AS entry
  LEFT JOIN bookings ON bookings.id = entry.bookingId
  LEFT JOIN patients ON patients.id = bookings.patientId
  LEFT JOIN refunds ON refunds.bookingId = entry.bookingId
  LEFT JOIN withdrawals ON withdrawals.id = entry.withdrawalId
  LEFT JOIN bank_accounts ON bank_accounts.id = withdrawals.bankAccountId`;

const WITHDRAWAL_STATES: Record<WithdrawalStatus, Transaction['state']> = {
  requested: 'pending',
  processing: 'pending',
  paid: 'paid',
  failed: 'failed',
};

export function listTransactions(
  context: Context,
  practitionerId: string,
  query: PageQuery & { month?: string },
): Page<Transaction> {
  const period = query.month ? getMonthPeriod(query.month) : ALL_DATES;
  // The date of the cursor's entry bounds the index range, so a deep page skips no rows.
  const rows = context.db.getRows<TransactionRow>(
    `${SELECT_TRANSACTIONS}
     WHERE entry.practitionerId = :practitionerId AND entry.sequence < :cursorValue
       AND entry.postedOn BETWEEN :from AND MIN(:to, COALESCE(
         (SELECT postedOn FROM ledger_entries WHERE sequence = :cursorValue), :to
       ))
     ORDER BY entry.postedOn DESC, entry.sequence DESC LIMIT +:limit`,
    { ...getPageParams(query, 'descending'), ...period, practitionerId },
  );
  const toItem = createTransactionMapper(context, practitionerId);
  return buildPage(rows, query, getSequenceKey, toItem);
}

export function listPendingEarnings(
  context: Context,
  practitionerId: string,
  query: PageQuery,
): Page<Transaction> {
  const rows = context.db.getRows<EntryColumns & VisitColumns>(
    `${SELECT_TRANSACTIONS}
     WHERE entry.practitionerId = :practitionerId AND entry.dueAt >= MAX(:now + 1, :cursorValue)
       AND (entry.dueAt > :cursorValue OR entry.id > :cursorId)
       AND entry.type = 'earning' AND refunds.bookingId IS NULL
     ORDER BY entry.dueAt, entry.id LIMIT +:limit`,
    { ...getPageParams(query, 'ascending'), practitionerId, now: context.getNow() },
  );
  const toItem = createTransactionMapper(context, practitionerId);
  return buildPage(rows, query, (row) => [row.dueAt, row.id], toItem);
}

function createTransactionMapper(context: Context, practitionerId: string) {
  const timeZone = getTimeZone(context, practitionerId);
  const now = context.getNow();
  return (row: TransactionRow): Transaction => ({
    id: row.id,
    practitionerId,
    type: row.type,
    amountMinor: row.amountMinor,
    state: getState(row, now),
    bookingId: row.bookingId,
    withdrawalId: row.withdrawalId,
    reference: row.reference,
    visit: row.bookingId === null ? null : toVisitEarning(row, timeZone),
    accountLast4: row.accountLast4,
    postedOn: row.postedOn,
    createdAt: toInstant(row.createdAt, timeZone),
  });
}

function getState(row: TransactionRow, now: number): Transaction['state'] {
  if (row.bookingId !== null) return row.dueAt > now ? 'pending' : 'available';
  return row.type === 'reversal' ? 'available' : WITHDRAWAL_STATES[row.withdrawalStatus];
}

function toVisitEarning(row: VisitColumns, timeZone: string): VisitEarning {
  const { feeMinor, commissionBps } = row;
  const commissionMinor = calculateCommission(feeMinor, commissionBps);
  return {
    patientFirstName: row.firstName,
    feeMinor,
    commissionBps,
    commissionMinor,
    netMinor: feeMinor - commissionMinor,
    releaseAt: toInstant(row.dueAt, timeZone),
    refundedAt: toNullableInstant(row.refundedAt, timeZone),
  };
}
