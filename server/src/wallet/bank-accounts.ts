import type { Page, PageQuery } from '@loupe/domain/api/page';
import { DAY_MS } from '@loupe/domain/time/durations';
import {
  type BankAccountInput,
  createBankAccountSchema,
} from '@loupe/domain/wallet/bank-account-input';
import {
  checkAddBankAccount,
  checkRemoveBankAccount,
  MAX_BANK_ACCOUNT_COUNT,
} from '@loupe/domain/wallet/rules';
import type { BankAccount } from '@loupe/domain/wallet/schemas';
import { randomUUID } from 'node:crypto';

import type { Context } from '../context';
import { generateReference } from '../crypto';
import { buildPage, getPageParams, getSequenceKey } from '../db/paging';
import {
  assertAllowed,
  createConflictError,
  createNotFoundError,
  createRateLimitError,
} from '../http/refusals';
import { parseInput } from '../http/validation';
import { publishToPractitioner } from '../socket/publish';
import { decryptAccountNumber, encryptAccountNumber } from './account-number';
import { notifyBankAccountAdded } from './notifications';
import { findLatestWithdrawal } from './withdrawals';

// Each addition sends an SMS, which the operator pays for.
const MAX_ADDITIONS_PER_DAY = 30;

type BankAccountRow = Omit<BankAccount, 'verified'> & {
  sequence: number;
  encryptedNumber: Buffer;
  lastPayoutStatus: 'paid' | 'failed' | null;
};

export function listBankAccounts(
  context: Context,
  practitionerId: string,
  query: PageQuery,
): Page<BankAccount> {
  const rows = listBankAccountRows(context, practitionerId, query);
  return buildPage(rows, query, getSequenceKey, toBankAccount);
}

export function addBankAccount(
  context: Context,
  practitionerId: string,
  body: BankAccountInput,
): BankAccount {
  const input = parseInput(createBankAccountSchema(context.config.currency), body);
  return context.db.runTransaction(() => {
    const rows = listBankAccountRows(context, practitionerId, { limit: MAX_BANK_ACCOUNT_COUNT });
    const duplicate = rows.find(
      ({ id, bankCode, encryptedNumber }) =>
        bankCode === input.bankCode &&
        decryptAccountNumber(context, id, encryptedNumber) === input.accountNumber,
    );
    // An identical request is a retry after a lost reply.
    if (duplicate?.holderName === input.holderName) return toBankAccount(duplicate);
    if (duplicate) {
      const message = 'You already added this account. To change its name, remove it first.';
      throw createConflictError('duplicate_bank_account', message);
    }
    assertAllowed(checkAddBankAccount(rows.length));
    assertWithinDailyLimit(context, practitionerId);

    const account = insertBankAccount(context, practitionerId, input);
    publishToPractitioner(context, practitionerId, 'bank_account.updated', { id: account.id });
    notifyBankAccountAdded(context, practitionerId, account);
    return account;
  });
}

export function removeBankAccount(context: Context, practitionerId: string, id: string): void {
  context.db.runTransaction(() => {
    const latestWithdrawal = findLatestWithdrawal(context, practitionerId);
    assertAllowed(checkRemoveBankAccount(id, latestWithdrawal, context.config.currency));
    // The back office needs the number of a used account to trace a disputed or bounced transfer.
    const changedRowCount = context.db.runStatement(
      `UPDATE bank_accounts SET removedAt = COALESCE(removedAt, :now), encryptedNumber = IIF(
         EXISTS (SELECT 1 FROM withdrawals WHERE bankAccountId = :id), encryptedNumber, NULL
       )
       WHERE id = :id AND practitionerId = :practitionerId`,
      { id, practitionerId, now: context.getNow() },
    );
    if (changedRowCount === 0) throw createNotFoundError('bank account');
    publishToPractitioner(context, practitionerId, 'bank_account.updated', { id });
  });
}

function listBankAccountRows({ db }: Context, practitionerId: string, query: PageQuery) {
  return db.getRows<BankAccountRow>(
    `SELECT *, (
       SELECT status FROM withdrawals WHERE bankAccountId = bank_accounts.id AND paidAt IS NOT NULL
       ORDER BY sequence DESC LIMIT 1
     ) AS lastPayoutStatus
     FROM bank_accounts
     WHERE practitionerId = :practitionerId AND removedAt IS NULL AND sequence > :cursorValue
     ORDER BY sequence LIMIT +:limit`,
    { ...getPageParams(query, 'ascending'), practitionerId },
  );
}

function assertWithinDailyLimit(context: Context, practitionerId: string): void {
  // A full day admits an addition again when its oldest addition leaves it.
  const retryAfterMs = context.db.getNumber(
    `SELECT MIN(createdAt) - :windowStart FROM bank_accounts
     WHERE practitionerId = :practitionerId AND createdAt > :windowStart
     HAVING COUNT(*) >= :maxCount`,
    { practitionerId, windowStart: context.getNow() - DAY_MS, maxCount: MAX_ADDITIONS_PER_DAY },
  );
  if (retryAfterMs === 0) return;
  const message = `You can add ${MAX_ADDITIONS_PER_DAY} bank accounts a day. Try again tomorrow.`;
  throw createRateLimitError({ code: 'too_many_requests', message }, retryAfterMs);
}

function insertBankAccount(
  context: Context,
  practitionerId: string,
  { holderName, accountNumber, bankCode }: BankAccountInput,
): BankAccount {
  const account = {
    id: randomUUID(),
    holderName,
    accountLast4: accountNumber.slice(-4),
    bankCode,
    payeeRef: generateReference('P'),
  };
  const encryptedNumber = encryptAccountNumber(context, account.id, accountNumber);
  context.db.runStatement(
    `INSERT INTO bank_accounts (
       id, practitionerId, payeeRef, holderName, bankCode, accountLast4, encryptedNumber, createdAt
     ) VALUES (
       :id, :practitionerId, :payeeRef, :holderName, :bankCode, :accountLast4, :encryptedNumber, :now
     )`,
    { ...account, practitionerId, encryptedNumber, now: context.getNow() },
  );
  return { ...account, verified: false };
}

function toBankAccount(row: BankAccountRow): BankAccount {
  const { id, holderName, accountLast4, bankCode, payeeRef } = row;
  const verified = row.lastPayoutStatus === 'paid';
  return { id, holderName, accountLast4, bankCode, payeeRef, verified };
}
