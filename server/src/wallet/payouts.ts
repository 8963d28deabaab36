// The back office's side of withdrawals. No other module returns a full account number.
import type { Page, PageQuery } from '@loupe/domain/api/page';
import type { PractitionerStatus } from '@loupe/domain/profile/schemas';
import { checkWithdrawalTransition } from '@loupe/domain/wallet/rules';
import {
  type OfficeWithdrawal,
  type Withdrawal,
  type WithdrawalStatus,
  withdrawalStatusSchema,
} from '@loupe/domain/wallet/schemas';

import type { Context } from '../context';
import { buildPage, getPageParams, getSequenceKey, listRowsOfStatuses } from '../db/paging';
import { assertAllowed, createNotFoundError } from '../http/refusals';
import { decryptAccountNumber, maskAccountNumber } from './account-number';
import { postReturn } from './ledger';
import { notifyPayoutResult } from './notifications';
import {
  toWithdrawal,
  WITHDRAWAL_COLUMNS,
  WITHDRAWAL_TABLES,
  type WithdrawalRow,
} from './withdrawal-rows';
import { publishWithdrawal } from './withdrawals';

type PayoutUpdate =
  | { status: 'processing' }
  | { status: 'paid'; bankReference: string }
  | { status: 'failed'; failureReason: string };

type PayoutRow = WithdrawalRow & {
  practitionerId: string;
  practitionerName: string;
  practitionerStatus: PractitionerStatus;
  payeeRef: string;
  encryptedNumber: Buffer;
  wasAccountEverPaid: 0 | 1;
};

const SELECT_PAYOUTS = `
  SELECT ${WITHDRAWAL_COLUMNS}, payeeRef, encryptedNumber,
    practitioners.name AS practitionerName, practitioners.status AS practitionerStatus,
    EXISTS (
      SELECT 1 FROM withdrawals AS payout WHERE payout.bankAccountId = bank_accounts.id
        AND payout.paidAt IS NOT NULL AND payout.failedAt IS NULL
    ) AS wasAccountEverPaid
  FROM ${WITHDRAWAL_TABLES}`;

export function listPayouts(
  context: Context,
  query: PageQuery & { status?: WithdrawalStatus[] },
): Page<OfficeWithdrawal> {
  const rows = listRowsOfStatuses(query.status ?? withdrawalStatusSchema.options, (status) =>
    context.db.getRows<PayoutRow>(
      `${SELECT_PAYOUTS} WHERE withdrawals.status = :status AND withdrawals.sequence > :cursorValue
       ORDER BY withdrawals.sequence LIMIT +:limit`,
      { ...getPageParams(query, 'ascending'), status },
    ),
  );
  return buildPage(rows, query, getSequenceKey, (row) => toOfficeWithdrawal(context, row));
}

export function updatePayout(context: Context, id: string, input: PayoutUpdate): OfficeWithdrawal {
  return context.db.runTransaction(() => {
    const previous = getPayout(context, id);
    const update = maskUpdate(input, previous.accountNumber);
    if (isAlreadyApplied(previous, update)) return previous;
    assertAllowed(checkWithdrawalTransition(previous.status, update.status));
    storeUpdate(context, id, update);

    const payout = getPayout(context, id);
    const practitionerId = payout.practitioner.id;
    if (payout.status === 'failed') {
      postReturn(context, { practitionerId, withdrawalId: id }, payout.amountMinor);
    }
    publishWithdrawal(context, practitionerId, id);
    if (payout.status !== 'processing') notifyPayoutResult(context, practitionerId, payout);
    return payout;
  });
}

/** A bank's message can quote the account number, and the practitioner reads this text. */
function maskUpdate(update: PayoutUpdate, accountNumber: string): PayoutUpdate {
  switch (update.status) {
    case 'processing':
      return update;
    case 'paid':
      return { ...update, bankReference: maskAccountNumber(update.bankReference, accountNumber) };
    case 'failed':
      return { ...update, failureReason: maskAccountNumber(update.failureReason, accountNumber) };
  }
}

function isAlreadyApplied(withdrawal: Withdrawal, update: PayoutUpdate): boolean {
  switch (update.status) {
    case 'processing':
      // The caller that succeeds sends the money, so a second caller must be refused.
      return false;
    case 'paid':
      // A repeated confirmation can arrive after the payout has bounced.
      return withdrawal.status === 'paid' || withdrawal.bankReference === update.bankReference;
    case 'failed':
      return withdrawal.status === 'failed';
  }
}

function storeUpdate(context: Context, id: string, update: PayoutUpdate): void {
  context.db.runStatement(
    `UPDATE withdrawals SET status = :status, failureReason = :failureReason,
       bankReference = COALESCE(:bankReference, bankReference),
       processingAt = IIF(:status = 'processing', :now, processingAt),
       paidAt = IIF(:status = 'paid', :now, paidAt),
       failedAt = IIF(:status = 'failed', :now, failedAt)
     WHERE id = :id`,
    { bankReference: null, failureReason: null, ...update, id, now: context.getNow() },
  );
}

export function getPayout(context: Context, id: string): OfficeWithdrawal {
  const row = context.db.getRow<PayoutRow>(`${SELECT_PAYOUTS} WHERE withdrawals.id = :id`, { id });
  if (!row) throw createNotFoundError('withdrawal');
  return toOfficeWithdrawal(context, row);
}

function toOfficeWithdrawal(context: Context, row: PayoutRow): OfficeWithdrawal {
  return {
    ...toWithdrawal(row),
    currency: context.config.currency,
    accountNumber: decryptAccountNumber(context, row.bankAccountId, row.encryptedNumber),
    payeeRef: row.payeeRef,
    wasAccountEverPaid: row.wasAccountEverPaid === 1,
    practitioner: {
      id: row.practitionerId,
      name: row.practitionerName,
      status: row.practitionerStatus,
    },
  };
}
