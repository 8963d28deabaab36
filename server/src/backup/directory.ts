import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { copyFile, mkdir, readdir, rm } from 'node:fs/promises';
import path from 'node:path';

import { FILES_DIRECTORY_NAME, syncPath } from '../data-directory';

/** Maps each file's relative path to its SHA-256. It is written last, so it marks a whole backup. */
export const MANIFEST_FILE_NAME = 'manifest.json';

export async function hashFile(filePath: string): Promise<string> {
  const hash = createHash('sha256');
  for await (const chunk of createReadStream(filePath)) hash.update(chunk as Buffer);
  return hash.digest('hex');
}

export async function copyFileDurably(sourcePath: string, targetPath: string): Promise<void> {
  await copyFile(sourcePath, targetPath);
  await syncPath(targetPath);
}

/** Runs `writeContent` on a new or empty `directory`, and empties it again if that fails. */
export async function fillEmptyDirectory(
  directory: string,
  writeContent: () => Promise<void>,
): Promise<void> {
  await mkdir(directory, { recursive: true });
  if ((await readdir(directory)).length > 0) {
    throw new Error(`${directory} is not empty. Use a new or empty directory.`);
  }
  const filesDirectory = path.join(directory, FILES_DIRECTORY_NAME);
  // Not recursive, so that the second of two concurrent runs fails here.
  await mkdir(filesDirectory);
  try {
    await writeContent();
    await syncPath(filesDirectory);
    await syncPath(directory);
  } catch (error) {
    for (const name of await readdir(directory)) {
      await rm(path.join(directory, name), { recursive: true });
    }
    throw error;
  }
}
