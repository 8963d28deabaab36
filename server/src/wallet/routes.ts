import { payoutBatchRoutes } from '@loupe/domain/wallet/payout-batches';
import {
  bankAccountRoutes,
  officeWalletRoutes,
  statementRoutes,
  walletRoutes,
  withdrawalRoutes,
} from '@loupe/domain/wallet/routes';

import { implementRoute } from '../http/endpoint';
import { addBankAccount, listBankAccounts, removeBankAccount } from './bank-accounts';
import { createPayoutBatch, getPayoutBatch, listOpenPayoutBatches } from './payout-batches';
import { listPayouts, updatePayout } from './payouts';
import { createCsvWriter, createHtmlWriter } from './statement-replies';
import { getMonthlyHistory, getPeriodSummary, getWallet } from './totals';
import { listPendingEarnings, listTransactions } from './transactions';
import { refundVisit } from './visit-refunds';
import { getWithdrawal, listWithdrawals, requestWithdrawal } from './withdrawals';

export const walletEndpoints = [
  implementRoute(walletRoutes.get, (context, { caller }) => getWallet(context, caller.id)),

  implementRoute(walletRoutes.listTransactions, (context, { caller, query }) =>
    listTransactions(context, caller.id, query),
  ),

  implementRoute(walletRoutes.listPending, (context, { caller, query }) =>
    listPendingEarnings(context, caller.id, query),
  ),

  implementRoute(walletRoutes.getMonths, (context, { caller, query }) =>
    getMonthlyHistory(context, caller.id, query.lastMonth),
  ),

  implementRoute(statementRoutes.getSummary, (context, { caller, query }) =>
    getPeriodSummary(context, caller.id, query),
  ),

  implementRoute(statementRoutes.getCsv, (context, { caller, query }) =>
    createCsvWriter(context, caller.id, query),
  ),

  implementRoute(statementRoutes.getHtml, (context, { caller, query }) =>
    createHtmlWriter(context, caller.id, query),
  ),

  implementRoute(bankAccountRoutes.list, (context, { caller, query }) =>
    listBankAccounts(context, caller.id, query),
  ),

  implementRoute(bankAccountRoutes.add, (context, { caller, body }) =>
    addBankAccount(context, caller.id, body),
  ),

  implementRoute(bankAccountRoutes.remove, (context, { caller, params }) => {
    removeBankAccount(context, caller.id, params.id);
    return {};
  }),

  implementRoute(withdrawalRoutes.list, (context, { caller, query }) =>
    listWithdrawals(context, caller.id, query),
  ),

  implementRoute(withdrawalRoutes.get, (context, { caller, params }) =>
    getWithdrawal(context, caller.id, params.id),
  ),

  implementRoute(withdrawalRoutes.create, (context, { caller, body, idempotencyKey }) =>
    requestWithdrawal(context, caller.id, body, idempotencyKey),
  ),

  implementRoute(officeWalletRoutes.listWithdrawals, (context, { query }) =>
    listPayouts(context, query),
  ),

  implementRoute(officeWalletRoutes.markProcessing, (context, { params }) =>
    updatePayout(context, params.id, { status: 'processing' }),
  ),

  implementRoute(officeWalletRoutes.markPaid, (context, { params, body }) =>
    updatePayout(context, params.id, { status: 'paid', bankReference: body.reference }),
  ),

  implementRoute(officeWalletRoutes.markFailed, (context, { params, body }) =>
    updatePayout(context, params.id, { status: 'failed', failureReason: body.reason }),
  ),

  implementRoute(payoutBatchRoutes.create, createPayoutBatch),

  implementRoute(payoutBatchRoutes.listOpen, (context, { query }) =>
    listOpenPayoutBatches(context, query),
  ),

  implementRoute(payoutBatchRoutes.get, (context, { params }) =>
    getPayoutBatch(context, params.id),
  ),

  implementRoute(officeWalletRoutes.refundVisit, (context, { params, body }) =>
    refundVisit(context, params.id, body.reason),
  ),
];
