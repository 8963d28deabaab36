import { randomUUID } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { User } from '../auth/authenticate';
import type { Context } from '../context';
import { syncPath } from '../data-directory';
import type { FileContent } from './content';

const FILE_URL_PREFIX = '/files/';

type FileSize = 'full' | 'thumbnail';

export function getFileUrl(fileId: string): string {
  return FILE_URL_PREFIX + fileId;
}

/** Returns an empty string, which is no file's id, for a `url` that is not an upload's. */
export function getFileId(url: string): string {
  return url.startsWith(FILE_URL_PREFIX) ? url.slice(FILE_URL_PREFIX.length) : '';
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

    const byteCount = bytes.length + (thumbnailBytes?.length ?? 0);
    context.db.runStatement(
      `INSERT INTO files (id, ownerRole, ownerId, contentType, byteCount, createdAt)
       VALUES (:id, :role, :ownerId, :contentType, :byteCount, :now)`,
      { id, role: owner.role, ownerId: owner.id, contentType, byteCount, now: context.getNow() },
    );
    return id;
  } catch (error) {
    // On a full disk, partial files would use up any space that the operator frees.
    await deleteFileBytes(context, id);
    throw error;
  }
}

/** The bytes are deleted only once the deletion of the row has committed. */
export function deleteFile(context: Context, id: string): void {
  context.db.runStatement('DELETE FROM files WHERE id = :id', { id });
  context.db.runAfterCommit(() => {
    deleteFileBytes(context, id).catch((error: unknown) =>
      context.logger.error({ err: error }, 'file deletion failed'),
    );
  });
}

async function deleteFileBytes(context: Context, id: string): Promise<void> {
  await rm(getFilePath(context, id, 'full'), { force: true });
  await rm(getFilePath(context, id, 'thumbnail'), { force: true });
}
