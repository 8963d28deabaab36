import type { Page, PageQuery } from '@loupe/domain/api/page';
import { checkWithdraw, checkWithdrawalAmount } from '@loupe/domain/wallet/rules';
import type { Withdrawal, WithdrawalRequest } from '@loupe/domain/wallet/schemas';
import { randomUUID } from 'node:crypto';

import type { Context } from '../context';
import { generateReference } from '../crypto';
import { buildPage, getPageParams, getSequenceKey } from '../db/paging';
import { createRecordOnce } from '../http/idempotency';
import { assertAllowed, createNotFoundError } from '../http/refusals';
import { getPractitionerStatus } from '../profile/practitioners';
import { publishToPractitioner } from '../socket/publish';
import { postWithdrawal } from './ledger';
import { getWallet } from './totals';
import {
  toWithdrawal,
  WITHDRAWAL_COLUMNS,
  WITHDRAWAL_TABLES,
  type WithdrawalRow,
} from './withdrawal-rows';

export function getWithdrawal({ db }: Context, practitionerId: string, id: string): Withdrawal {
  const row = db.getRow<WithdrawalRow>(
    `SELECT ${WITHDRAWAL_COLUMNS} FROM ${WITHDRAWAL_TABLES}
     WHERE withdrawals.id = :id AND withdrawals.practitionerId = :practitionerId`,
    { id, practitionerId },
  );
  if (!row) throw createNotFoundError('withdrawal');
  return toWithdrawal(row);
}

export function listWithdrawals(
  { db }: Context,
  practitionerId: string,
  query: PageQuery,
): Page<Withdrawal> {
  const rows = db.getRows<WithdrawalRow>(
    `SELECT ${WITHDRAWAL_COLUMNS} FROM ${WITHDRAWAL_TABLES}
     WHERE withdrawals.practitionerId = :practitionerId AND withdrawals.sequence < :cursorValue
     ORDER BY withdrawals.sequence DESC LIMIT +:limit`,
    { ...getPageParams(query, 'descending'), practitionerId },
  );
  return buildPage(rows, query, getSequenceKey, toWithdrawal);
}

export function findLatestWithdrawal(context: Context, practitionerId: string) {
  return listWithdrawals(context, practitionerId, { limit: 1 }).items[0];
}

export function requestWithdrawal(
  context: Context,
  practitionerId: string,
  request: WithdrawalRequest,
  idempotencyKey?: string,
): Withdrawal {
  const scope = `withdrawals:${practitionerId}`;
  const id = createRecordOnce(context, { scope, key: idempotencyKey, body: request }, () => {
    assertCanWithdraw(context, practitionerId, request);
    const withdrawalId = insertWithdrawal(context, practitionerId, request);
    postWithdrawal(context, { practitionerId, withdrawalId }, request.amountMinor);
    publishWithdrawal(context, practitionerId, withdrawalId);
    return withdrawalId;
  });
  return getWithdrawal(context, practitionerId, id);
}

/** Reads the practitioner's own view, so that the office's fields cannot reach the socket. */
export function publishWithdrawal(context: Context, practitionerId: string, id: string): void {
  const withdrawal = getWithdrawal(context, practitionerId, id);
  publishToPractitioner(context, practitionerId, 'withdrawal.updated', withdrawal);
}

function assertCanWithdraw(context: Context, practitionerId: string, request: WithdrawalRequest) {
  const bankAccount = context.db.getRow(
    `SELECT 1 FROM bank_accounts
     WHERE id = :id AND practitionerId = :practitionerId AND removedAt IS NULL`,
    { id: request.bankAccountId, practitionerId },
  );
  if (!bankAccount) throw createNotFoundError('bank account');

  const status = getPractitionerStatus(context, practitionerId);
  const latestWithdrawal = findLatestWithdrawal(context, practitionerId);
  assertAllowed(checkWithdraw(status, latestWithdrawal, context.config.currency));
  assertAllowed(checkWithdrawalAmount(request.amountMinor, getWallet(context, practitionerId)));
}

function insertWithdrawal(context: Context, practitionerId: string, request: WithdrawalRequest) {
  const id = randomUUID();
  context.db.runStatement(
    `INSERT INTO withdrawals (
       id, reference, practitionerId, bankAccountId, amountMinor, status, createdAt
     ) VALUES (:id, :reference, :practitionerId, :bankAccountId, :amountMinor, 'requested', :now)`,
    { ...request, id, practitionerId, reference: generateReference('W'), now: context.getNow() },
  );
  return id;
}
