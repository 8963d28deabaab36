// A file counts the records that refer to it, and is deleted when none does.
import { DAY_MS } from '@loupe/domain/time/durations';

import type { User } from '../auth/authenticate';
import type { Context } from '../context';
import { createInvalidFieldError } from '../http/refusals';
import { grantAccess, type Reader } from './access';
import { deleteFile, getFileId } from './storage';

// An unsent form on a device can refer to an upload, and a sign-in lasts this long without use.
const UNREFERENCED_LIFETIME_MS = 30 * DAY_MS;
const SWEEP_BATCH_SIZE = 20;

type Attachment = {
  url: string;
  /** The request field that held `url`. */
  field: string;
  owner: User;
  readers: Reader[];
};

/** Retains the file at a client's `url`, which must be an image that `owner` uploaded. */
export function attachImage(context: Context, { url, field, owner, readers }: Attachment): void {
  const file = context.db.getRow<{ id: string; contentType: string }>(
    'SELECT id, contentType FROM files WHERE id = :id AND ownerRole = :role AND ownerId = :ownerId',
    { id: getFileId(url), role: owner.role, ownerId: owner.id },
  );
  if (!file) throw createInvalidFieldError(field, 'Upload that file first.');
  if (!file.contentType.startsWith('image/')) throw createInvalidFieldError(field, 'Use an image.');
  retainFile(context, file.id, readers);
}

/** Counts a reference to the file, and lets `readers` read it. */
export function retainFile(context: Context, id: string, readers: Reader[]): void {
  const sql = 'UPDATE files SET referenceCount = referenceCount + 1 WHERE id = :id';
  context.db.runStatement(sql, { id });
  grantAccess(context, id, readers);
}

/** Removes one reference, and deletes the file if that was the last. */
export function releaseFile(context: Context, id: string): void {
  const row = context.db.getRow<{ referenceCount: number }>(
    'UPDATE files SET referenceCount = referenceCount - 1 WHERE id = :id RETURNING referenceCount',
    { id },
  );
  if (row?.referenceCount === 0) deleteFile(context, id);
}

export function deleteUnreferencedFiles(context: Context): void {
  const rows = context.db.getRows<{ id: string }>(
    'SELECT id FROM files WHERE referenceCount = 0 AND createdAt <= :cutoff LIMIT +:limit',
    { cutoff: context.getNow() - UNREFERENCED_LIFETIME_MS, limit: SWEEP_BATCH_SIZE },
  );
  for (const { id } of rows) deleteFile(context, id);
}
