// The layout of DATA_DIR, which a backup shares.
import { open } from 'node:fs/promises';

export const DATABASE_FILE_NAME = 'loupe.db';
export const FILES_DIRECTORY_NAME = 'files';

export function restrictNewFilesToOwner(): void {
  process.umask(0o077);
}

/** Flushes a file's content, or a directory's entries, to the disk. */
export async function syncPath(targetPath: string): Promise<void> {
  const handle = await open(targetPath);
  await handle.sync().finally(() => handle.close());
}
