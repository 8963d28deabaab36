import type { Role } from '@loupe/domain/api/route';

import type { Caller } from '../auth/authenticate';
import type { Context } from '../context';
import { createNotFoundError } from '../http/refusals';

const EVERY_READER_ID = '*';

/** Without `id`, every caller with that role. */
export type Reader = { role: Role; id?: string };

type FileRow = { id: string; contentType: string; ownerRole: Role; ownerId: string };

export function grantAccess({ db }: Context, fileId: string, readers: Reader[]): void {
  for (const { role, id = EVERY_READER_ID } of readers) {
    db.runStatement(
      `INSERT INTO file_grants (fileId, readerRole, readerId) VALUES (:fileId, :role, :id)
       ON CONFLICT DO NOTHING`,
      { fileId, role, id },
    );
  }
}

export function revokeAccess({ db }: Context, fileId: string, readers: Reader[]): void {
  for (const { role, id = EVERY_READER_ID } of readers) {
    db.runStatement(
      'DELETE FROM file_grants WHERE fileId = :fileId AND readerRole = :role AND readerId = :id',
      { fileId, role, id },
    );
  }
}

export function getReadableFile({ db }: Context, caller: Caller, fileId: string) {
  const file = db.getRow<FileRow>(
    `SELECT id, contentType, ownerRole, ownerId FROM files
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
