import { MINUTE_MS } from '@loupe/domain/time/durations';
import { createBackup } from '@loupe/server/backup/create';
import { Database } from '@loupe/server/db/database';
import assert from 'node:assert/strict';
import { cpSync, readdirSync, rmSync, truncateSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import { setUpBuiltServer } from '../support/built-server';
import { createApprovedPractitioner, signIn } from '../support/practitioners';
import { createTemporaryDirectory, runBuiltProgram } from '../support/release';
import { createImageForm, PDF_BYTES } from '../support/uploads';
import { BANK_ACCOUNT, createWithdrawal, fundWallet } from '../support/wallet';

async function backUpDuringUploads({ server, practitioner }) {
  const directory = createTemporaryDirectory();
  let result;
  runBuiltProgram('backup.js', ['create', directory], server.environment).then(
    (value) => (result = value),
  );
  while (!result) await practitioner.post('/files', await createImageForm());
  assert.equal(result.exitCode, 0, result.output);
  return directory;
}

async function restoreBackup(backupDirectory, dataDirectory = createTemporaryDirectory()) {
  const result = await runBuiltProgram('backup.js', ['restore', backupDirectory], {
    DATA_DIR: dataDirectory,
  });
  return { ...result, dataDirectory };
}

function copyDirectory(directory) {
  const copy = createTemporaryDirectory();
  cpSync(directory, copy, { recursive: true });
  return copy;
}

test('a backup of a running server', async (t) => {
  const server = await setUpBuiltServer(t);
  const practitioner = await createApprovedPractitioner(server);
  await createWithdrawal(await fundWallet({ server, practitioner }));
  const photo = await practitioner.post('/files', await createImageForm());
  const backupDirectory = await backUpDuringUploads({ server, practitioner });

  const { dataDirectory } = await restoreBackup(backupDirectory);
  const { SECRET_KEY } = server.environment;
  const restoredServer = await setUpBuiltServer(t, { DATA_DIR: dataDirectory, SECRET_KEY });
  restoredServer.setTime(server.getNow() + MINUTE_MS);
  const restoredPractitioner = await signIn(restoredServer, practitioner.phone);

  await t.test('restores the records', async () => {
    for (const route of ['/me/profile', '/bookings', '/wallet', '/wallet/transactions']) {
      assert.deepEqual(await restoredPractitioner.get(route), await practitioner.get(route));
    }
  });

  await t.test('restores the uploads', async () => {
    const [document] = (await restoredPractitioner.get('/me/profile')).documents;
    assert.equal(await restoredPractitioner.get(document.fileUrl), PDF_BYTES.toString());
    for (const url of [photo.url, `${photo.url}?size=thumbnail`]) {
      assert.equal(await restoredPractitioner.get(url), await practitioner.get(url));
    }
  });

  await t.test('restores readable bank numbers', async () => {
    const { items } = await restoredServer.office.get('/office/withdrawals');
    assert.equal(items[0].accountNumber, BANK_ACCOUNT.accountNumber);
  });

  await t.test('keeps a withdrawal that may have been paid since out of a new export', async () => {
    const reply = await restoredServer.office.sendRequest('POST', '/office/payout-batches');
    const { items } = await restoredServer.office.get('/office/payout-batches');

    assert.equal(reply.status, 409);
    assert.deepEqual(
      items.map(({ processingCount }) => processingCount),
      [1],
    );
  });

  await t.test('revives no sign-in', async () => {
    const { refreshToken } = practitioner;
    const reply = await restoredServer.anonymous.sendRequest('POST', '/auth/refresh', {
      refreshToken,
    });
    assert.equal(reply.status, 401);
  });

  await t.test('is never restored over existing data', async () => {
    const { output } = await restoreBackup(backupDirectory, server.environment.DATA_DIR);
    assert.match(output, /is not empty/);
    assert.ok(readdirSync(server.environment.DATA_DIR).includes('loupe.db'));
  });

  await t.test('is refused whole if a file is damaged', async () => {
    const damagedDirectory = copyDirectory(backupDirectory);
    truncateSync(path.join(damagedDirectory, photo.url), 10);
    const result = await restoreBackup(damagedDirectory);
    assert.match(result.output, /does not match its checksum/);
    assert.deepEqual(readdirSync(result.dataDirectory), []);
  });

  await t.test('is refused if it was interrupted', async () => {
    const partialDirectory = copyDirectory(backupDirectory);
    rmSync(path.join(partialDirectory, 'manifest.json'));
    assert.match((await restoreBackup(partialDirectory)).output, /incomplete/);
  });
});

test('a backup holds one state, although a write follows each of its steps', async () => {
  const [dataDirectory, backupDirectory] = [createTemporaryDirectory(), createTemporaryDirectory()];
  const db = new Database(path.join(dataDirectory, 'loupe.db'));
  // The padding puts the two counters several steps apart in the file.
  db.runStatement('CREATE TABLE first_counter AS SELECT 0 AS value');
  db.runStatement('CREATE TABLE padding AS SELECT zeroblob(10e6)');
  db.runStatement('CREATE TABLE last_counter AS SELECT 0 AS value');

  let isFinished = false;
  const backup = createBackup(dataDirectory, backupDirectory).finally(() => (isFinished = true));
  while (!isFinished) {
    db.runTransaction(() => {
      db.runStatement('UPDATE first_counter SET value = value + 1');
      db.runStatement('UPDATE last_counter SET value = value + 1');
    });
    await yieldToEventLoop();
  }
  await backup;

  const copy = new Database(path.join(backupDirectory, 'loupe.db'));
  assert.deepEqual(
    copy.getRow('SELECT value FROM last_counter'),
    copy.getRow('SELECT value FROM first_counter'),
  );
});
