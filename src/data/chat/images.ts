// A queued image is an encrypted blob, named by its message's `clientId`.
import type { Refusal } from '@loupe/domain/api/refusal';
import { fileRoutes } from '@loupe/domain/files/routes';
import { useQuery } from '@tanstack/react-query';

import { RequestError } from '@/api/errors';
import { createTemporaryFile, deleteTemporaryFile } from '@/lib/temporary-file';

import type { AccountCore } from '../account';
import { useAccount } from '../account-context';
import { uploadFile } from '../uploads';

// iOS may empty the cache directory, which holds the blobs, when the phone runs out of space.
const IMAGE_MISSING: Refusal = {
  code: 'image_missing',
  message: 'This photo is no longer saved in Loupe. Choose it again.',
};

/** Returns the uploaded file's `url`. */
export async function uploadQueuedImage(
  account: AccountCore,
  clientId: string,
  signal: AbortSignal,
): Promise<string> {
  const base64 = await account.storage.getBlobAsBase64(clientId);
  if (base64 === null) throw new RequestError(undefined, IMAGE_MISSING);

  const file = createTemporaryFile('photo', base64);
  try {
    const { url } = await uploadFile(account, fileRoutes.upload, file, { signal });
    return url;
  } finally {
    deleteTemporaryFile(file);
  }
}

/** A data URI of a queued image, which is decrypted into memory only. */
export function useQueuedImageUri(clientId: string): string | null {
  const { storage } = useAccount();
  const { data } = useQuery({
    queryKey: ['chat', 'queued-image', clientId],
    queryFn: async () => {
      const base64 = await storage.getBlobAsBase64(clientId);
      return base64 && `data:image/jpeg;base64,${base64}`;
    },
    networkMode: 'always',
    staleTime: 'static',
    gcTime: 0,
    meta: { isTransient: true },
  });
  return data ?? null;
}
