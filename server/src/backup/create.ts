import Sqlite from 'better-sqlite3';
import { existsSync, fdatasyncSync } from 'node:fs';
import { open, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { DATABASE_FILE_NAME, FILES_DIRECTORY_NAME } from '../data-directory';
import { getStoredFileName } from '../files/storage';
import { copyFileDurably, fillEmptyDirectory, hashFile, MANIFEST_FILE_NAME } from './directory';

// 4 MB, which an SSD flushes in a few milliseconds.
const PAGES_PER_STEP = 1000;

/** Copies one consistent state of `dataDirectory`, which a running server may be writing to. */
export async function createBackup(dataDirectory: string, backupDirectory: string): Promise<void> {
  const databasePath = path.join(dataDirectory, DATABASE_FILE_NAME);
  if (!existsSync(databasePath)) throw new Error(`DATA_DIR has no database at ${databasePath}.`);

  async function copyUpload(name: string): Promise<void> {
    const targetPath = path.join(backupDirectory, name);
    if (!existsSync(targetPath)) await copyFileDurably(path.join(dataDirectory, name), targetPath);
  }

  const db = new Sqlite(databasePath);
  await fillEmptyDirectory(backupDirectory, async () => {
    // An upload never changes but can be deleted. Copying before the snapshot saves those that
    // are deleted after it, and copying again adds those that arrived in between.
    for (const name of listUploads(db)) {
      if (existsSync(path.join(dataDirectory, name))) await copyUpload(name);
    }

    // Outside a read transaction, SQLite would restart the copy whenever the server writes.
    db.exec('BEGIN');
    const uploadNames = listUploads(db);
    for (const name of uploadNames) await copyUpload(name);
    await copyDatabase(db, path.join(backupDirectory, DATABASE_FILE_NAME));
    db.exec('COMMIT');
    // The WAL grew during that long read. A checkpoint of it in the server would stall requests.
    db.pragma('wal_checkpoint(PASSIVE)');

    await writeManifest(backupDirectory, [DATABASE_FILE_NAME, ...uploadNames]);
  }).finally(() => db.close());
}

/** Flushes after each step, because the server's commits wait behind unflushed data on its disk. */
async function copyDatabase(db: Sqlite.Database, targetPath: string): Promise<void> {
  const target = await open(targetPath, 'wx');
  function flushStep(): number {
    fdatasyncSync(target.fd);
    return PAGES_PER_STEP;
  }
  await db.backup(targetPath, { progress: flushStep }).finally(() => target.close());
}

/** The paths, relative to DATA_DIR, of the uploads that `db` refers to. */
function listUploads(db: Sqlite.Database): string[] {
  return db
    .prepare<[], { id: string; contentType: string }>('SELECT id, contentType FROM files')
    .all()
    .flatMap(({ id, contentType }) => {
      const names = [getStoredFileName(id, 'full')];
      if (contentType.startsWith('image/')) names.push(getStoredFileName(id, 'thumbnail'));
      return names.map((name) => `${FILES_DIRECTORY_NAME}/${name}`);
    });
}

async function writeManifest(backupDirectory: string, names: string[]): Promise<void> {
  const checksums: Record<string, string> = {};
  for (const name of names) checksums[name] = await hashFile(path.join(backupDirectory, name));
  const manifestPath = path.join(backupDirectory, MANIFEST_FILE_NAME);
  await writeFile(manifestPath, JSON.stringify(checksums, null, 2), { flush: true });
}
