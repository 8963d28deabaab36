import Sqlite from 'better-sqlite3';
import { readFile, rename } from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';

import { generateReference } from '../crypto';
import { DATABASE_FILE_NAME } from '../data-directory';
import { CREATE_BATCH_STATEMENTS } from '../wallet/payout-batches';
import { copyFileDurably, fillEmptyDirectory, hashFile, MANIFEST_FILE_NAME } from './directory';

// The pattern keeps every path inside the directory.
const manifestSchema = z.record(z.string().regex(/^(\w+\/)?\w[\w.-]*$/), z.hash('sha256'));

/** Verifies a backup while copying it into `dataDirectory`, which must be new or empty. */
export async function restoreBackup(backupDirectory: string, dataDirectory: string): Promise<void> {
  const checksums = await readManifest(backupDirectory);

  async function restoreFile(name: string, targetPath: string): Promise<void> {
    await copyFileDurably(path.join(backupDirectory, name), targetPath);
    if ((await hashFile(targetPath)) !== checksums[name]) {
      throw new Error(`The backup is damaged: ${name} does not match its checksum.`);
    }
  }

  await fillEmptyDirectory(dataDirectory, async () => {
    for (const name of Object.keys(checksums)) {
      if (name !== DATABASE_FILE_NAME) await restoreFile(name, path.join(dataDirectory, name));
    }
    // The database gets its name last, so an interrupted restore cannot pass for a whole one.
    const databasePath = path.join(dataDirectory, DATABASE_FILE_NAME);
    const partialPath = `${databasePath}.partial`;
    await restoreFile(DATABASE_FILE_NAME, partialPath);
    const db = new Sqlite(partialPath);
    deleteSessions(db);
    holdRequestedWithdrawals(db);
    // Unlike `close`, this throws if the WAL cannot be merged into the file that is renamed.
    db.pragma('journal_mode = DELETE');
    db.close();
    await rename(partialPath, databasePath);
  });
}

async function readManifest(backupDirectory: string): Promise<Record<string, string>> {
  const manifestPath = path.join(backupDirectory, MANIFEST_FILE_NAME);
  try {
    return manifestSchema.parse(JSON.parse(await readFile(manifestPath, 'utf8')));
  } catch {
    throw new Error(`The backup is incomplete: ${manifestPath} is missing or unreadable.`);
  }
}

/** A lost phone that was signed out after the backup would otherwise be signed in again. */
function deleteSessions(db: Sqlite.Database): void {
  db.exec('DELETE FROM access_tokens; DELETE FROM sessions');
}

/** The bank may have paid these since the backup. In a batch, no new export can include them. */
function holdRequestedWithdrawals(db: Sqlite.Database): void {
  const ids = db
    .prepare("SELECT id FROM withdrawals WHERE status = 'requested' ORDER BY sequence")
    .pluck()
    .all();
  if (ids.length === 0) return;
  const params = { batchId: generateReference('B'), idsJson: JSON.stringify(ids), now: Date.now() };
  for (const sql of CREATE_BATCH_STATEMENTS) db.prepare(sql).run(params);
}
