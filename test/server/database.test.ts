import { Database } from '@loupe/server/db/database';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { setUpServer } from '../support/test-server';

test('the database uses WAL with synchronous FULL', async (t) => {
  const { db } = (await setUpServer(t, { isPersistent: true })).getContext();

  const pragmas = db.getRow('SELECT * FROM pragma_journal_mode, pragma_synchronous');

  assert.deepEqual(pragmas, { journal_mode: 'wal', synchronous: 2 });
});

test('every table is STRICT', () => {
  const nonStrictTables = new Database(':memory:').getRows(
    "SELECT name FROM pragma_table_list WHERE type = 'table' AND NOT strict AND name NOT LIKE 'sqlite_%'",
  );

  assert.deepEqual(nonStrictTables, []);
});

test('an after-commit callback waits for the outermost transaction', () => {
  const db = new Database(':memory:');
  const calls = [];

  db.runTransaction(() => {
    db.runTransaction(() => db.runAfterCommit(() => calls.push('callback')));
    calls.push('outer transaction');
  });

  assert.deepEqual(calls, ['outer transaction', 'callback']);
});

test('a rollback discards its after-commit callbacks', (t) => {
  const db = new Database(':memory:');
  const callback = t.mock.fn();

  assert.throws(() =>
    db.runTransaction(() => {
      db.runAfterCommit(callback);
      throw new Error('Operation failed');
    }),
  );
  db.runTransaction(() => undefined);

  assert.equal(callback.mock.callCount(), 0);
});
