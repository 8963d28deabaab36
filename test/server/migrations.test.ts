import { migrations } from '@loupe/server/migrations/index';
import Sqlite from 'better-sqlite3';
import assert from 'node:assert/strict';
import { renameSync } from 'node:fs';
import { test } from 'node:test';

import { populatePractice } from '../support/populated-practice';
import { setUpServer } from '../support/test-server';

/** The first schema version that has the tables of every feature. */
const OLDEST_VERSION = 10;

/** Replaces the database with one of schema `version` that holds the same records. */
function downgradeDatabase(databasePath: string, version: number): void {
  const sourcePath = `${databasePath}.source`;
  renameSync(databasePath, sourcePath);
  const db = new Sqlite(databasePath);
  const listNames = (sql: string) => db.prepare(sql).pluck().all();
  db.exec(`PRAGMA synchronous = OFF; PRAGMA foreign_keys = OFF; PRAGMA user_version = ${version}`);
  db.exec(migrations.slice(0, version).join(''));
  const tables = listNames(
    "SELECT name FROM pragma_table_list WHERE type = 'table' AND name NOT LIKE 'sqlite_%'",
  );
  db.prepare('ATTACH ? AS source').run(sourcePath);
  for (const table of tables) {
    const columns = listNames(`SELECT name FROM pragma_table_info('${table}', 'main')`).join();
    db.exec(`INSERT INTO main.${table} (${columns}) SELECT ${columns} FROM source.${table}`);
  }
  db.close();
}

for (let version = OLDEST_VERSION; version < migrations.length; version += 1) {
  test(`a database of schema version ${version} opens with all of its records`, async (t) => {
    const server = await setUpServer(t, { isPersistent: true });
    const { practitioner, photo } = await populatePractice(server);
    const routes = ['/me/profile', '/bookings?q=meera', '/wallet/transactions', photo.url];
    const readRecords = () => Promise.all(routes.map((route) => practitioner.get(route)));
    const expectedRecords = await readRecords();
    await server.stop();

    downgradeDatabase(server.config.databasePath, version);
    await server.restart();

    assert.deepEqual(await readRecords(), expectedRecords);
  });
}
