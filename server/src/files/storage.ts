import { randomUUID } from 'node:crypto';
import { open, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { User } from '../auth/authenticate';
import type { Context } from '../context';
import type { FileContent } from './content';

export const FILE_URL_PREFIX = '/files/';

export type FileSize = 'full' | 'thumbnail';

export function getFileUrl(fileId: string): string {
  return FILE_URL_PREFIX + fileId;
}

export function getFilePath({ config }: Context, fileId: string, size: FileSize): string {
  return path.join(config.filesDirectory, size === 'full' ? fileId : `${fileId}.thumbnail`);
}

/** Returns the new file's id. The bytes are durable before the row that refers to them exists. */
export async function storeFile(
  context: Context,
  owner: User,
  { contentType, bytes, thumbnailBytes }: FileContent,
): Promise<string> {
  const id = randomUUID();
  await writeFile(getFilePath(context, id, 'full'), bytes, { flush: true });
  if (thumbnailBytes) {
    await writeFile(getFilePath(context, id, 'thumbnail'), thumbnailBytes, { flush: true });
  }
  await syncDirectory(context.config.filesDirectory);

  context.db.runStatement(
    `INSERT INTO files (id, ownerRole, ownerId, contentType, createdAt)
     VALUES (:id, :ownerRole, :ownerId, :contentType, :now)`,
    { id, ownerRole: owner.role, ownerId: owner.id, contentType, now: context.getNow() },
  );
  return id;
}

export async function deleteFile(context: Context, id: string): Promise<void> {
  context.db.runStatement('DELETE FROM files WHERE id = :id', { id });
  await rm(getFilePath(context, id, 'full'), { force: true });
  await rm(getFilePath(context, id, 'thumbnail'), { force: true });
}

async function syncDirectory(directory: string): Promise<void> {
  const handle = await open(directory);
  await handle.sync().finally(() => handle.close());
}
