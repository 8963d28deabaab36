import { formatExactMoney } from '@loupe/domain/money/format';
import { formatCount } from '@loupe/domain/text/plural';
import {
  MAX_BATCH_SIZE,
  type PayoutBatchDetail,
  payoutBatchRoutes,
} from '@loupe/domain/wallet/payout-batches';
import { existsSync } from 'node:fs';
import { open, rename, rm } from 'node:fs/promises';

import { callRoute, fetchItems } from './client';
import { formatUtcTime, printLine, printTable } from './output';
import { buildPayoutsCsv } from './payouts-csv';

type ExportOptions = { batch?: string; plain?: boolean };

export async function exportPayouts(filePath: string, options: ExportOptions): Promise<void> {
  if (existsSync(filePath)) throw new Error(`${filePath} already exists. Name a new file.`);
  // This is where the batch of an interrupted export shows up.
  if (!options.batch) await printOpenBatches();

  const { id, items, currency, processingCount } = await writeBatchFile(filePath, options);
  const totalMinor = items.reduce((sum, { amountMinor }) => sum + amountMinor, 0);
  const total = formatExactMoney(totalMinor, currency);
  printLine(`Wrote batch ${id} to ${filePath}: ${formatCount(items.length, 'payout')}, ${total}.`);
  for (const { wasAccountEverPaid, holderName, accountLast4 } of items) {
    if (!wasAccountEverPaid) {
      printLine(`Never paid before: ${holderName}, account ending ${accountLast4}.`);
    }
  }
  if (processingCount > items.length) {
    printLine(`Left out ${processingCount - items.length} whose practitioner is now suspended.`);
  }
  if (items.length === MAX_BATCH_SIZE) printLine('The batch is full. Export again for the rest.');
}

export async function printOpenBatches(): Promise<void> {
  const batches = await fetchItems((query) => callRoute(payoutBatchRoutes.listOpen, { query }));
  const rows = batches.map((batch) => ({
    'Open batch': batch.id,
    Exported: formatUtcTime(batch.createdAt),
    Total: formatExactMoney(batch.totalMinor, batch.currency),
    'Not yet marked': `${batch.processingCount} of ${batch.withdrawalCount}`,
  }));
  printTable(rows, 'No earlier batch is open.');
  if (rows.length > 0) {
    printLine('If the bank never got one of these: payouts export <file> --batch <id>');
  }
}

/** The file is opened before any payout is claimed, and gets its name only once it is whole. */
async function writeBatchFile(filePath: string, { batch: id, plain = false }: ExportOptions) {
  const partialPath = `${filePath}.partial`;
  const file = await open(partialPath, 'wx');
  try {
    const batch = await (id ? fetchPayableBatch(id) : callRoute(payoutBatchRoutes.create, {}));
    await file.writeFile(buildPayoutsCsv(batch.items, plain));
    await file.sync();
    await rename(partialPath, filePath);
    return batch;
  } finally {
    await file.close();
    await rm(partialPath, { force: true });
  }
}

async function fetchPayableBatch(id: string): Promise<PayoutBatchDetail> {
  const batch = await callRoute(payoutBatchRoutes.get, { params: { id: id.trim().toUpperCase() } });
  if (batch.items.length === 0) throw new Error(`Batch ${batch.id} has nothing left to pay.`);
  return batch;
}
