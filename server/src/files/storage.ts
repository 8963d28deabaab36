import { randomUUID } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { User } from '../auth/authenticate';
import type { Context } from '../context';
import { syncPath } from '../data-directory';
import type { FileContent } from './content';

export const FILE_URL_PREFIX = '/files/';

type FileSize = 'full' | 'thumbnail';

export function getFileUrl(fileId: string): string {
  return FILE_URL_PREFIX + fileId;
}

export function getStoredFileName(fileId: string, size: FileSize): string {
  return size === 'full' ? fileId : `${fileId}.thumbnail`;
}

export function getFilePath({ config }: Context, fileId: string, size: FileSize): string {
  return path.join(config.filesDirectory, getStoredFileName(fileId, size));
}

/** Returns the new file's id. The bytes are durable before the row that refers to them exists. */
export async function storeFile(
  context: Context,
  owner: User,
  { contentType, bytes, thumbnailBytes }: FileContent,
): Promise<string> {
  const id = randomUUID();
  try {
    await writeFile(getFilePath(context, id, 'full'), bytes, { flush: true });
    if (thumbnailBytes) {
      await writeFile(getFilePath(context, id, 'thumbnail'), thumbnailBytes, { flush: true });
    }
    await syncPath(context.config.filesDirectory);

    context.db.runStatement(
      `INSERT INTO files (id, ownerRole, ownerId, contentType, createdAt)
     VALUES (:id, :ownerRole, :ownerId, :contentType, :now)`,
      { id, ownerRole: owner.role, ownerId: owner.id, contentType, now: context.getNow() },
    );
    return id;
  } catch (error) {
    // On a full disk, partial files would use up any space that the operator frees.
    await deleteFileBytes(context, id);
    throw error;
  }
}

export async function deleteFile(context: Context, id: string): Promise<void> {
  context.db.runStatement('DELETE FROM files WHERE id = :id', { id });
  await deleteFileBytes(context, id);
}

async function deleteFileBytes(context: Context, id: string): Promise<void> {
  await rm(getFilePath(context, id, 'full'), { force: true });
  await rm(getFilePath(context, id, 'thumbnail'), { force: true });
}
