import { renderPrintHtml } from '@loupe/domain/prescriptions/document/print-html';
import { readFile } from 'node:fs/promises';

import type { UserCaller } from '../auth/authenticate';
import type { Context } from '../context';
import { getReadableFile } from '../files/access';
import { FILE_URL_PREFIX, getFilePath } from '../files/storage';
import { getPrescription } from './queries';

export async function renderDocument(context: Context, caller: UserCaller, id: string) {
  const prescription = getPrescription(context, caller, id);
  const { signatureUrl } = prescription.prescriber;
  const signatureUri = signatureUrl && (await readImageAsDataUri(context, caller, signatureUrl));
  return renderPrintHtml(prescription, signatureUri);
}

async function readImageAsDataUri(context: Context, caller: UserCaller, url: string) {
  const { id, contentType } = getReadableFile(context, caller, url.slice(FILE_URL_PREFIX.length));
  const base64 = await readFile(getFilePath(context, id, 'thumbnail'), 'base64');
  return `data:${contentType};base64,${base64}`;
}
