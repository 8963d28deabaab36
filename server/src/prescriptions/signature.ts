import type { Prescription } from '@loupe/domain/prescriptions/schemas';
import { readFile } from 'node:fs/promises';

import type { UserCaller } from '../auth/authenticate';
import type { Context } from '../context';
import { getReadableFile } from '../files/access';
import { getFileId, getFilePath } from '../files/storage';

/** The signature image as a data URI, or null if the prescriber had none. */
export async function readSignature(
  context: Context,
  caller: UserCaller,
  { prescriber: { signatureUrl } }: Prescription,
): Promise<string | null> {
  if (!signatureUrl) return null;
  const file = getReadableFile(context, caller, getFileId(signatureUrl));
  const base64 = await readFile(getFilePath(context, file.id, 'thumbnail'), 'base64');
  return `data:${file.contentType};base64,${base64}`;
}
