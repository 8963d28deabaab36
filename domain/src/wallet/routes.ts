import { z } from 'zod';

import {
  createCommaListSchema,
  createRequiredTextSchema,
  emptyReplySchema,
  monthSchema,
  reasonBodySchema,
} from '../api/fields';
import { createPageSchema, pageQuerySchema } from '../api/page';
import { defineRoute } from '../api/route';
import { bookingSchema } from '../bookings/schemas';
import { bankAccountInputSchema } from './bank-account-input';
import {
  bankAccountSchema,
  monthlyHistorySchema,
  officeWithdrawalSchema,
  periodSchema,
  periodSummarySchema,
  transactionSchema,
  walletSchema,
  withdrawalRequestSchema,
  withdrawalSchema,
  withdrawalStatusSchema,
} from './schemas';

export const walletRoutes = {
  get: defineRoute({
    method: 'get',
    path: '/wallet',
    summary: 'Read the balances',
    roles: ['practitioner'],
    reply: walletSchema,
  }),
  listTransactions: defineRoute({
    method: 'get',
    path: '/wallet/transactions',
    summary: 'List ledger entries, newest first',
    roles: ['practitioner'],
    query: pageQuerySchema.extend({ month: monthSchema.optional() }),
    reply: createPageSchema(transactionSchema),
  }),
  listPending: defineRoute({
    method: 'get',
    path: '/wallet/pending',
    summary: 'List the earnings that make up the pending balance, earliest release first',
    roles: ['practitioner'],
    query: pageQuerySchema,
    reply: createPageSchema(transactionSchema),
  }),
  getMonths: defineRoute({
    method: 'get',
    path: '/wallet/months',
    summary: 'Read the totals of each of the six months that end with lastMonth',
    roles: ['practitioner'],
    query: z.object({ lastMonth: monthSchema }),
    reply: monthlyHistorySchema,
  }),
};

export const statementRoutes = {
  getSummary: defineRoute({
    method: 'get',
    path: '/wallet/summary',
    summary: "Read a period's totals, and its opening and closing balances",
    roles: ['practitioner'],
    query: periodSchema,
    reply: periodSummarySchema,
  }),
  getCsv: defineRoute({
    method: 'get',
    path: '/wallet/statement.csv',
    summary: 'Download a statement for a spreadsheet',
    roles: ['practitioner'],
    query: periodSchema,
    reply: 'text/csv',
  }),
  getHtml: defineRoute({
    method: 'get',
    path: '/wallet/statement.html',
    summary: 'Read a printable statement',
    roles: ['practitioner'],
    query: periodSchema,
    reply: 'text/html',
  }),
};

export const bankAccountRoutes = {
  list: defineRoute({
    method: 'get',
    path: '/bank-accounts',
    summary: 'List bank accounts, oldest first',
    roles: ['practitioner'],
    query: pageQuerySchema,
    reply: createPageSchema(bankAccountSchema),
  }),
  add: defineRoute({
    method: 'post',
    path: '/bank-accounts',
    summary: 'Add a bank account. For INR, give an IFSC and a number of 9 to 18 digits.',
    roles: ['practitioner'],
    body: bankAccountInputSchema,
    reply: bankAccountSchema,
  }),
  remove: defineRoute({
    method: 'delete',
    path: '/bank-accounts/:id',
    summary: 'Remove a bank account. Its number is erased unless a withdrawal was made to it.',
    roles: ['practitioner'],
    reply: emptyReplySchema,
  }),
};

export const withdrawalRoutes = {
  list: defineRoute({
    method: 'get',
    path: '/withdrawals',
    summary: 'List withdrawals, newest first',
    roles: ['practitioner'],
    query: pageQuerySchema,
    reply: createPageSchema(withdrawalSchema),
  }),
  get: defineRoute({
    method: 'get',
    path: '/withdrawals/:id',
    summary: 'Read a withdrawal',
    roles: ['practitioner'],
    reply: withdrawalSchema,
  }),
  create: defineRoute({
    method: 'post',
    path: '/withdrawals',
    summary: 'Request a withdrawal, which debits the balance at once',
    roles: ['practitioner'],
    acceptsIdempotencyKey: true,
    body: withdrawalRequestSchema,
    reply: withdrawalSchema,
  }),
};

export const officeWalletRoutes = {
  listWithdrawals: defineRoute({
    method: 'get',
    path: '/office/withdrawals',
    summary: 'List withdrawals with their full account numbers, oldest first',
    roles: ['office'],
    query: pageQuerySchema.extend({
      status: createCommaListSchema(withdrawalStatusSchema).optional(),
    }),
    reply: createPageSchema(officeWithdrawalSchema),
  }),
  markProcessing: defineRoute({
    method: 'post',
    path: '/office/withdrawals/:id/process',
    summary: 'Claim a withdrawal before sending it. Only the first claim succeeds.',
    roles: ['office'],
    reply: officeWithdrawalSchema,
  }),
  markPaid: defineRoute({
    method: 'post',
    path: '/office/withdrawals/:id/paid',
    summary: "Record the bank's reference for a withdrawal in processing",
    roles: ['office'],
    body: z.object({ reference: createRequiredTextSchema(100, "Give the bank's reference.") }),
    reply: officeWithdrawalSchema,
  }),
  markFailed: defineRoute({
    method: 'post',
    path: '/office/withdrawals/:id/fail',
    summary: 'Fail a withdrawal, even a paid one, and return its amount to the wallet',
    roles: ['office'],
    body: reasonBodySchema,
    reply: officeWithdrawalSchema,
  }),
  refundVisit: defineRoute({
    method: 'post',
    path: '/office/bookings/:id/refund',
    summary: 'Refund a completed visit in full and reverse its net earning',
    roles: ['office'],
    body: reasonBodySchema,
    reply: bookingSchema,
  }),
};
