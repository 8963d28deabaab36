import type { CredentialDocument, DocumentKind } from '@loupe/domain/profile/schemas';
import { randomUUID } from 'node:crypto';

import type { Context } from '../context';
import { attachFile } from '../files/access';
import { prepareDocument } from '../files/content';
import { deleteFile, getFileUrl, storeFile } from '../files/storage';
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
  if (getPractitioner(context, practitionerId).documents.length >= MAX_DOCUMENT_COUNT) {
    const message = `You can keep up to ${MAX_DOCUMENT_COUNT} documents. Remove one first.`;
    throw createConflictError('too_many_documents', message);
  }
  const id = randomUUID();
  const owner = { role: 'practitioner', id: practitionerId } as const;
  const fileId = await storeFile(context, owner, await prepareDocument(bytes));

  return context.db.runTransaction(() => {
    const url = getFileUrl(fileId);
    attachFile(context, { url, field: 'file', owner, readers: [{ role: 'office' }] });
    context.db.runStatement(
      `INSERT INTO documents (id, practitionerId, kind, fileId, fileName, uploadedAt)
       VALUES (:id, :practitionerId, :kind, :fileId, :fileName, :now)`,
      { id, practitionerId, kind, fileId, fileName, now: context.getNow() },
    );
    recordCredentialChange(context, practitionerId);
    return getDocument(context, practitionerId, id);
  });
}

export async function removeDocument(context: Context, practitionerId: string, id: string) {
  const { fileId } = context.db.runTransaction(() => {
    const row = context.db.getRow<{ fileId: string }>(
      'DELETE FROM documents WHERE id = :id AND practitionerId = :practitionerId RETURNING fileId',
      { id, practitionerId },
    );
    if (!row) throw createNotFoundError('document');
    recordCredentialChange(context, practitionerId);
    return row;
  });
  await deleteFile(context, fileId);
}

function getDocument(context: Context, practitionerId: string, id: string): CredentialDocument {
  const document = getPractitioner(context, practitionerId).documents.find(
    (item) => item.id === id,
  );
  if (!document) throw createNotFoundError('document');
  return document;
}
