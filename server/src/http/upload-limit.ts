import { SECOND_MS } from '@loupe/domain/time/durations';

import type { User } from '../auth/authenticate';
import { createRateLimitError } from './refusals';

// An upload is held in memory from its first byte until it has been encoded and stored.
const MAX_CONCURRENT_UPLOADS = 50;
const RETRY_DELAY_MS = 5 * SECOND_MS;

/** Returns a function that runs an upload's request, unless its user has too many in progress. */
export function createUploadLimiter() {
  const activeUploads = new Set<{ user: User }>();

  return async function runUpload(user: User, serveRequest: () => Promise<void>): Promise<void> {
    const ownUploads = [...activeUploads].filter(
      (upload) => upload.user.role === user.role && upload.user.id === user.id,
    );
    if (ownUploads.length >= MAX_CONCURRENT_UPLOADS) {
      const message = 'Too many uploads at once. Wait a few seconds and try again.';
      throw createRateLimitError({ code: 'too_many_requests', message }, RETRY_DELAY_MS);
    }
    const upload = { user };
    activeUploads.add(upload);
    await serveRequest().finally(() => activeUploads.delete(upload));
  };
}
