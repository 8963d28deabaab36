import { MINUTE_MS } from '@loupe/domain/time/durations';
import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';

import { setUpBuiltServer } from '../support/built-server';
import { PROFILE } from '../support/practitioners';
import { waitUntil } from '../support/wait';
import { assertDataIntact } from './invariants';
import { WRITE_OPERATIONS } from './mixed-writes';
import { createBusyPractice, drainOutboxAndStop } from './steps';

const KILL_COUNT = 200;
const PRACTICE_COUNT = 4;

const roundArbitrary = fc.noBias(
  fc.record({
    operations: fc.infiniteStream(fc.constantFrom(...WRITE_OPERATIONS)),
    acknowledgementCount: fc.integer({ min: 1, max: 20 }),
    killDelayMs: fc.nat(20),
    platformStatus: fc.constantFrom(200, 200, 503, null),
  }),
);

/** Ends when the connection fails. A reply other than 200 fails the test. */
async function writeUntilDisconnected(practice, operations, expectRow) {
  try {
    while (true) await operations.next().value(practice, expectRow);
  } catch (error) {
    if (!/^(ECONN|EPIPE|UND_ERR_SOCKET)/.test(error.cause?.code ?? error.code)) throw error;
  }
}

test(`${KILL_COUNT} kills during mixed writes lose no acknowledged write and no refund`, async (t) => {
  const server = await setUpBuiltServer(t);
  const practices = [];
  while (practices.length < PRACTICE_COUNT) practices.push(await createBusyPractice(server));
  const expectedRows = [];
  const expectRow = (table, columns) => expectedRows.push([table, columns]);

  async function killServer({ acknowledgementCount, killDelayMs }) {
    const targetRowCount = expectedRows.length + acknowledgementCount;
    await waitUntil(() => expectedRows.length >= targetRowCount, 60_000);
    await sleep(killDelayMs);
    await server.stop('SIGKILL');
  }

  for (const round of fc.sample(roundArbitrary, { seed: 8, numRuns: KILL_COUNT })) {
    server.platformWebhook.getStatus = () => round.platformStatus;
    await Promise.all([
      killServer(round),
      ...practices.map((practice) => writeUntilDisconnected(practice, round.operations, expectRow)),
    ]);
    server.platformWebhook.getStatus = () => 200;
    server.advanceTime(PROFILE.slotMinutes * MINUTE_MS);
    await server.start();
  }

  await drainOutboxAndStop(server);
  assertDataIntact(server, expectedRows);
  assert.deepEqual(server.listLoggedErrors(), []);
  const writtenTables = new Set(expectedRows.map(([table]) => table));
  for (const table of ['messages', 'prescriptions', 'payout_batch_items', 'files']) {
    assert.ok(writtenTables.has(table), `No write to ${table} was acknowledged`);
  }
  t.diagnostic(`${expectedRows.length} acknowledged writes`);
});
