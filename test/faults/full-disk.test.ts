import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { assertRefusal } from '../support/api-client';
import { setUpBuiltServer } from '../support/built-server';
import { signIn } from '../support/practitioners';
import { createImageForm } from '../support/uploads';
import { assertDataIntact } from './invariants';
import { WRITE_OPERATIONS } from './mixed-writes';
import { createBusyPractice, drainOutboxAndStop } from './steps';

const OPTIONS = { skip: process.platform !== 'linux' && 'prlimit is specific to Linux' };

/** Past this size, the kernel cuts the server's writes short and then fails them, as a full disk does. */
function limitFileSize(server, byteCount: number | 'unlimited') {
  execFileSync('prlimit', [`--pid=${server.getProcessId()}`, `--fsize=${byteCount}:`]);
}

test('a disk that fills at any point gives errors, never a false success', OPTIONS, async (t) => {
  const server = await setUpBuiltServer(t);
  const practice = await createBusyPractice(server);
  const walPath = path.join(server.environment.DATA_DIR, 'loupe.db-wal');
  const expectedRows = [];
  const expectRow = (table, columns) => expectedRows.push([table, columns]);
  const errors = [];

  for (let freeBytes = 0; freeBytes < 300_000; freeBytes += 30_000) {
    for (const runOperation of WRITE_OPERATIONS) {
      limitFileSize(server, statSync(walPath).size + freeBytes);
      await runOperation(practice, expectRow).catch((error) => errors.push(error));
    }
    // Writes work again without a restart.
    limitFileSize(server, 'unlimited');
    await WRITE_OPERATIONS[0](practice, expectRow);
    // A restart empties the WAL, so that the next round's writes have to extend it.
    await server.stop();
    await server.start();
  }

  assert.ok(errors.length > WRITE_OPERATIONS.length);
  for (const { message } of errors) assert.match(message, /server_error/);
  await drainOutboxAndStop(server);
  assertDataIntact(server, expectedRows);
});

test('an upload to a full disk leaves no partial file', OPTIONS, async (t) => {
  const server = await setUpBuiltServer(t);
  const practitioner = await signIn(server);
  limitFileSize(server, 100);

  const reply = await practitioner.sendRequest('POST', '/files', await createImageForm());

  assertRefusal(reply, 500, 'server_error');
  assert.deepEqual(readdirSync(path.join(server.environment.DATA_DIR, 'files')), []);
});
