import type { CredentialDocument, DocumentKind } from '@loupe/domain/profile/schemas';
import { randomUUID } from 'node:crypto';

import type { Context } from '../context';
import { prepareDocument } from '../files/content';
import { assertWithinUploadQuota } from '../files/quota';
import { releaseFile, retainFile } from '../files/references';
import { deleteFile, storeFile } from '../files/storage';
import { createConflictError, createNotFoundError } from '../http/refusals';
import type { Upload } from '../http/upload';
import { recordCredentialChange } from './editing';
import { getPractitioner } from './practitioners';

const MAX_DOCUMENT_COUNT = 30;

export async function addDocument(
  context: Context,
  practitionerId: string,
  kind: DocumentKind,
  { fileName, bytes }: Upload,
): Promise<CredentialDocument> {
  const owner = { role: 'practitioner', id: practitionerId } as const;
  assertWithinUploadQuota(context, owner);
  const fileId = await storeFile(context, owner, await prepareDocument(bytes));
  // Counted after the `await`, because other uploads can finish during it.
  if (getPractitioner(context, practitionerId).documents.length >= MAX_DOCUMENT_COUNT) {
    deleteFile(context, fileId);
    const message = `You can keep up to ${MAX_DOCUMENT_COUNT} documents. Remove one first.`;
    throw createConflictError('too_many_documents', message);
  }

  return context.db.runTransaction(() => {
    const id = randomUUID();
    retainFile(context, fileId, [{ role: 'office' }]);
    context.db.runStatement(
      `INSERT INTO documents (id, practitionerId, kind, fileId, fileName, uploadedAt)
       VALUES (:id, :practitionerId, :kind, :fileId, :fileName, :now)`,
      { id, practitionerId, kind, fileId, fileName, now: context.getNow() },
    );
    recordCredentialChange(context, practitionerId);
    return getDocument(context, practitionerId, id);
  });
}

export function removeDocument(context: Context, practitionerId: string, id: string): void {
  context.db.runTransaction(() => {
    const row = context.db.getRow<{ fileId: string }>(
      'DELETE FROM documents WHERE id = :id AND practitionerId = :practitionerId RETURNING fileId',
      { id, practitionerId },
    );
    if (!row) throw createNotFoundError('document');
    releaseFile(context, row.fileId);
    recordCredentialChange(context, practitionerId);
  });
}

function getDocument(context: Context, practitionerId: string, id: string): CredentialDocument {
  const { documents } = getPractitioner(context, practitionerId);
  const document = documents.find((item) => item.id === id);
  if (!document) throw createNotFoundError('document');
  return document;
}
