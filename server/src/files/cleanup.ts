import { DAY_MS } from '@loupe/domain/time/durations';

import type { Context } from '../context';
import { deleteFile } from './storage';

// An unsent form on a device can refer to an upload, and a sign-in lasts this long without use.
const UNREFERENCED_LIFETIME_MS = 30 * DAY_MS;
const SWEEP_BATCH_SIZE = 20;

/** Reverses one `attachFile`'s reference, and deletes the file if that was the last. */
export function releaseFile(context: Context, id: string): void {
  const row = context.db.getRow<{ referenceCount: number }>(
    'UPDATE files SET referenceCount = referenceCount - 1 WHERE id = :id RETURNING referenceCount',
    { id },
  );
  if (row?.referenceCount === 0) context.db.runAfterCommit(() => startDeletion(context, id));
}

export function deleteUnreferencedFiles(context: Context): void {
  const rows = context.db.getRows<{ id: string }>(
    'SELECT id FROM files WHERE referenceCount = 0 AND createdAt <= :cutoff LIMIT +:limit',
    { cutoff: context.getNow() - UNREFERENCED_LIFETIME_MS, limit: SWEEP_BATCH_SIZE },
  );
  for (const { id } of rows) startDeletion(context, id);
}

function startDeletion(context: Context, id: string): void {
  deleteFile(context, id).catch((error: unknown) =>
    context.logger.error({ err: error }, 'file deletion failed'),
  );
}
