import { DAY_MS } from '@loupe/domain/time/durations';

import type { User } from '../auth/authenticate';
import type { Context } from '../context';
import { createConflictError } from '../http/refusals';

const QUOTA_BYTES = 1_000_000_000;
// Counting a small file as this large also bounds the number of files.
const MIN_COUNTED_BYTES = 100_000;

// A file in use is part of a record that is kept, so the total has no limit: only its growth does.
const QUOTAS = [
  {
    condition: 'createdAt > :windowStart',
    message: 'You can upload 1 GB a day. Try again tomorrow.',
  },
  {
    condition: 'referenceCount = 0',
    message: 'You have 1 GB of uploads that were never sent. Each is deleted after 30 days.',
  },
];

export function assertWithinUploadQuota(context: Context, { role, id }: User): void {
  for (const { condition, message } of QUOTAS) {
    const usedBytes = context.db.getNumber(
      `SELECT SUM(MAX(byteCount, :minBytes)) FROM files
       WHERE ownerRole = :role AND ownerId = :id AND ${condition}`,
      { role, id, minBytes: MIN_COUNTED_BYTES, windowStart: context.getNow() - DAY_MS },
    );
    if (usedBytes >= QUOTA_BYTES) throw createConflictError('upload_quota_exceeded', message);
  }
}
