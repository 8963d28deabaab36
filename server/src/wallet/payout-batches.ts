// The server stores each export as a batch, so that its list outlives a lost reply or file.
import type { Page, PageQuery } from '@loupe/domain/api/page';
import {
  MAX_BATCH_SIZE,
  type PayoutBatch,
  type PayoutBatchDetail,
} from '@loupe/domain/wallet/payout-batches';

import type { Context } from '../context';
import { generateReference } from '../crypto';
import { buildPage, getPageParams, getSequenceKey } from '../db/paging';
import { createConflictError, createNotFoundError } from '../http/refusals';
import { getPayout } from './payouts';
import { publishWithdrawal } from './withdrawals';

type BatchRow = Omit<PayoutBatch, 'currency' | 'createdAt'> & {
  sequence: number;
  createdAt: number;
};

const SELECT_BATCHES = `
  SELECT batch.*, COUNT(*) AS withdrawalCount, SUM(status = 'processing') AS processingCount,
    SUM(amountMinor) AS totalMinor
  FROM payout_batches AS batch
  JOIN payout_batch_items ON batchId = batch.id
  JOIN withdrawals ON withdrawals.id = withdrawalId`;

/** Moves the requested withdrawals in `:idsJson` to processing, as the batch `:batchId`. */
export const CREATE_BATCH_STATEMENTS = [
  'INSERT INTO payout_batches (id, createdAt) VALUES (:batchId, :now)',
  `INSERT INTO payout_batch_items (withdrawalId, batchId)
   SELECT value, :batchId FROM json_each(:idsJson)`,
  `UPDATE withdrawals SET status = 'processing', processingAt = :now
   WHERE id IN (SELECT value FROM json_each(:idsJson))`,
];

export function createPayoutBatch(context: Context): PayoutBatchDetail {
  const { db } = context;
  return db.runTransaction(() => {
    const dueWithdrawals = db.getRows<{ id: string; practitionerId: string }>(
      `SELECT withdrawals.id, practitionerId
       FROM withdrawals JOIN practitioners ON practitioners.id = practitionerId
       WHERE withdrawals.status = 'requested' AND practitioners.status <> 'suspended'
       ORDER BY sequence LIMIT +:limit`,
      { limit: MAX_BATCH_SIZE },
    );
    if (dueWithdrawals.length === 0) {
      throw createConflictError('no_payouts_due', 'No payouts are due.');
    }

    const params = {
      batchId: generateReference('B'),
      idsJson: JSON.stringify(dueWithdrawals.map(({ id }) => id)),
      now: context.getNow(),
    };
    for (const sql of CREATE_BATCH_STATEMENTS) db.runStatement(sql, params);
    for (const { id, practitionerId } of dueWithdrawals) {
      publishWithdrawal(context, practitionerId, id);
    }
    return getPayoutBatch(context, params.batchId);
  });
}

export function getPayoutBatch(context: Context, id: string): PayoutBatchDetail {
  const { db } = context;
  const row = db.getRow<BatchRow>(`${SELECT_BATCHES} WHERE batch.id = :id GROUP BY batch.id`, {
    id,
  });
  if (!row) throw createNotFoundError('batch');

  const items = db
    .getRows<{ withdrawalId: string }>(
      'SELECT withdrawalId FROM payout_batch_items WHERE batchId = :id ORDER BY rowid',
      { id },
    )
    .map(({ withdrawalId }) => getPayout(context, withdrawalId))
    .filter((item) => item.status === 'processing' && item.practitioner.status !== 'suspended');
  return { ...toPayoutBatch(context, row), items };
}

export function listOpenPayoutBatches(context: Context, query: PageQuery): Page<PayoutBatch> {
  const rows = context.db.getRows<BatchRow>(
    `${SELECT_BATCHES}
     WHERE batch.sequence > :cursorValue AND batch.id IN (
       SELECT batchId FROM withdrawals JOIN payout_batch_items ON withdrawalId = withdrawals.id
       WHERE status = 'processing'
     )
     GROUP BY batch.id ORDER BY batch.sequence LIMIT +:limit`,
    getPageParams(query, 'ascending'),
  );
  return buildPage(rows, query, getSequenceKey, (row) => toPayoutBatch(context, row));
}

function toPayoutBatch({ config }: Context, row: BatchRow): PayoutBatch {
  return {
    id: row.id,
    withdrawalCount: row.withdrawalCount,
    processingCount: row.processingCount,
    totalMinor: row.totalMinor,
    currency: config.currency,
    createdAt: new Date(row.createdAt).toISOString(),
  };
}
