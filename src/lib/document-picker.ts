import { FILE_TOO_LARGE, MAX_FILE_BYTES } from '@loupe/domain/files/rules';
import { getDocumentAsync } from 'expo-document-picker';

import { RequestError } from '@/api/errors';

import { convertImage } from './image-picker';
import type { LocalFile } from './local-file';
import { deleteTemporaryFile } from './temporary-file';

/** Opens the system's file picker for a PDF or an image. Returns null if the user cancels. */
export async function pickDocument(): Promise<LocalFile | null> {
  const { assets } = await getDocumentAsync({
    type: ['application/pdf', 'image/*'],
    copyToCacheDirectory: true,
  });
  const asset = assets?.[0];
  if (!asset) return null;

  const { uri, name, size = 0, mimeType } = asset;
  // The server would give the same refusal, but only after the whole upload.
  if (size > MAX_FILE_BYTES) {
    deleteTemporaryFile({ uri, name });
    throw new RequestError(413, FILE_TOO_LARGE);
  }
  return mimeType?.startsWith('image/') ? convertImage({ uri, name }) : { uri, name };
}
