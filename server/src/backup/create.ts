import Sqlite from 'better-sqlite3';
import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { DATABASE_FILE_NAME, FILES_DIRECTORY_NAME, syncPath } from '../data-directory';
import { getStoredFileName } from '../files/storage';
import { copyFileDurably, fillEmptyDirectory, hashFile, MANIFEST_FILE_NAME } from './directory';

/** Copies one consistent state of `dataDirectory`, which a running server may be writing to. */
export async function createBackup(dataDirectory: string, backupDirectory: string): Promise<void> {
  const databasePath = path.join(dataDirectory, DATABASE_FILE_NAME);
  const snapshotPath = path.join(backupDirectory, DATABASE_FILE_NAME);
  if (!existsSync(databasePath)) throw new Error(`DATA_DIR has no database at ${databasePath}.`);

  async function copyUpload(name: string): Promise<void> {
    const targetPath = path.join(backupDirectory, name);
    if (!existsSync(targetPath)) await copyFileDurably(path.join(dataDirectory, name), targetPath);
  }

  await fillEmptyDirectory(backupDirectory, async () => {
    // An upload never changes but can be deleted. Copying before the snapshot saves those that
    // are deleted after it, and copying again adds those that arrived in between.
    for (const name of listUploads(databasePath)) {
      if (existsSync(path.join(dataDirectory, name))) await copyUpload(name);
    }
    writeSnapshot(databasePath, snapshotPath);
    await syncPath(snapshotPath);
    const uploadNames = listUploads(snapshotPath);
    for (const name of uploadNames) await copyUpload(name);
    await writeManifest(backupDirectory, [DATABASE_FILE_NAME, ...uploadNames]);
  });
}

function runAndClose<Result>(db: Sqlite.Database, operation: (db: Sqlite.Database) => Result) {
  try {
    return operation(db);
  } finally {
    db.close();
  }
}

function writeSnapshot(databasePath: string, snapshotPath: string): void {
  runAndClose(new Sqlite(databasePath, { fileMustExist: true }), (db) => {
    // Unlike SQLite's backup API, VACUUM INTO does not restart when another process writes.
    db.prepare('VACUUM INTO ?').run(snapshotPath);
    // The WAL grew during that long read. A checkpoint of it in the server would stall requests.
    db.pragma('wal_checkpoint(PASSIVE)');
  });
}

/** The paths, relative to DATA_DIR, of the uploads that a database refers to. */
function listUploads(databasePath: string): string[] {
  const rows = runAndClose(new Sqlite(databasePath, { readonly: true }), (db) =>
    db.prepare<[], { id: string; contentType: string }>('SELECT id, contentType FROM files').all(),
  );
  return rows.flatMap(({ id, contentType }) => {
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
