import type { Role } from '@loupe/domain/api/route';

import type { Caller, User } from '../auth/authenticate';
import type { Context } from '../context';
import { createInvalidFieldError, createNotFoundError } from '../http/refusals';
import { FILE_URL_PREFIX } from './storage';

const EVERY_READER_ID = '*';

/** Without `id`, every caller with that role. */
export type Reader = { role: Role; id?: string };

type Attachment = {
  url: string;
  /** The request field that held `url`. */
  field: string;
  owner: User;
  readers: Reader[];
};

/** Checks that `owner` uploaded the file at `url`, counts a reference, and lets `readers` read it. */
export function attachFile({ db }: Context, { url, field, owner, readers }: Attachment): void {
  const fileId = url.startsWith(FILE_URL_PREFIX) ? url.slice(FILE_URL_PREFIX.length) : '';
  const changedRowCount = db.runStatement(
    `UPDATE files SET referenceCount = referenceCount + 1
     WHERE id = :fileId AND ownerRole = :ownerRole AND ownerId = :ownerId`,
    { fileId, ownerRole: owner.role, ownerId: owner.id },
  );
  if (changedRowCount === 0) throw createInvalidFieldError(field, 'Upload that file first.');

  for (const { role, id = EVERY_READER_ID } of readers) {
    db.runStatement(
      `INSERT INTO file_grants (fileId, readerRole, readerId) VALUES (:fileId, :role, :id)
       ON CONFLICT DO NOTHING`,
      { fileId, role, id },
    );
  }
}

export function getReadableFile({ db }: Context, caller: Caller, fileId: string) {
  const file = db.getRow<{ id: string; contentType: string }>(
    `SELECT id, contentType FROM files
     WHERE id = :fileId AND (
       (ownerRole = :role AND ownerId = :callerId) OR EXISTS (
         SELECT 1 FROM file_grants
         WHERE fileId = :fileId AND readerRole = :role AND readerId IN (:callerId, :everyReaderId)
       )
     )`,
    {
      fileId,
      role: caller.role,
      callerId: 'id' in caller ? caller.id : null,
      everyReaderId: EVERY_READER_ID,
    },
  );
  if (!file) throw createNotFoundError('file');
  return file;
}
