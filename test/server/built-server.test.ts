import Sqlite from 'better-sqlite3';
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readdirSync, statSync } from 'node:fs';
import http from 'node:http';
import path from 'node:path';
import { test } from 'node:test';

import { createPatientClient } from '../support/bookings';
import { setUpBuiltServer } from '../support/built-server';
import { createJoinableBooking, joinCallTogether } from '../support/calls';
import { joinChat } from '../support/chat';
import { createApprovedPractitioner } from '../support/practitioners';
import { sharePrescription } from '../support/prescriptions';
import { createTemporaryDirectory, runBuiltProgram } from '../support/release';
import { waitUntil } from '../support/wait';
import { addBankAccount, createWithdrawal, getBalances, HOLD_MS } from '../support/wallet';

test('the built server runs a consultation from sign-up to a paid withdrawal', async (t) => {
  const server = await setUpBuiltServer(t);
  const practice = { server, practitioner: await createApprovedPractitioner(server) };
  const patient = createPatientClient(server);

  const booking = await createJoinableBooking(practice);
  await joinCallTogether(practice, booking);
  await (await joinChat(server, patient, booking)).postMessage({ text: 'Thank you' });
  await practice.practitioner.post(`/bookings/${booking.id}/complete`);
  const prescription = await sharePrescription({ ...practice, booking });
  server.advanceTime(HOLD_MS);
  const account = await addBankAccount(practice);
  const withdrawal = await createWithdrawal({ ...practice, account }, ['process', 'paid']);

  assert.match(await patient.get(`/prescriptions/${prescription.id}/document`), /Clobetasol/);
  assert.equal(withdrawal.status, 'paid');
  assert.deepEqual(await getBalances(practice), { available: 8000, pending: 0, lifetime: 68_000 });
  for (const type of ['booking.updated', 'message.new', 'prescription.shared']) {
    await waitUntil(() => server.platformWebhook.messages.some((event) => event.type === type));
  }
  assert.deepEqual(server.listLoggedErrors(), []);
});

test('a stop signal, even a repeated one, lets a request finish and closes the database', async (t) => {
  const server = await setUpBuiltServer(t);
  const headers = { 'content-type': 'application/json', expect: '100-continue' };
  const request = http.request(`${server.url}/auth/sign-out`, {
    method: 'POST',
    headers,
    agent: false,
  });
  await once(request, 'continue');

  const exitCode = server.stop();
  await waitUntil(() => server.logEntries.some(({ msg }) => msg === 'stopping'));
  process.kill(server.getProcessId(), 'SIGTERM');
  const [response] = await once(request.end('{"refreshToken":"unknown"}'), 'response');

  assert.equal(response.statusCode, 200);
  assert.equal(await exitCode, 0);
  assert.deepEqual(readdirSync(server.environment.DATA_DIR), ['files', 'loupe.db']);
});

test('a second start fails before it opens a database', async (t) => {
  const { environment } = await setUpBuiltServer(t);
  const DATA_DIR = createTemporaryDirectory();

  const { output } = await runBuiltProgram('server.js', [], { ...environment, DATA_DIR });

  assert.match(output, /address already in use/);
  assert.deepEqual(readdirSync(DATA_DIR), ['files']);
});

test('the built server checks its data and settings', async (t) => {
  const { environment, stop } = await setUpBuiltServer(t);
  const databasePath = path.join(environment.DATA_DIR, 'loupe.db');
  await stop();

  async function assertStartRefused(settings, expectedMessage) {
    const { exitCode, output } = await runBuiltProgram('server.js', [], {
      ...environment,
      ...settings,
    });
    assert.equal(exitCode, 1);
    assert.match(output, expectedMessage);
  }

  await t.test('only its own user can read the database', () => {
    assert.equal(statSync(databasePath).mode & 0o777, 0o600);
  });

  await t.test('a changed SECRET_KEY stops start-up', () =>
    assertStartRefused(
      { SECRET_KEY: Buffer.alloc(32).toString('base64') },
      /Set the original SECRET_KEY/,
    ),
  );

  await t.test('a changed CURRENCY stops start-up', () =>
    assertStartRefused({ CURRENCY: 'USD' }, /Set CURRENCY=INR/),
  );

  await t.test('a file that is not a certificate stops start-up', () =>
    assertStartRefused(
      { TLS_CERT_FILE: __filename, TLS_KEY_FILE: __filename },
      /TLS_CERT_FILE and TLS_KEY_FILE must be/,
    ),
  );

  await t.test('a database from a newer version stops start-up', () => {
    new Sqlite(databasePath).exec('PRAGMA user_version = 999').close();
    return assertStartRefused({}, /schema version 999.*newer version/);
  });
});
