import { HOUR_MS } from '@loupe/domain/time/durations';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createRequestedBooking, setUpPractice } from '../support/bookings';
import { waitUntil } from '../support/wait';

// More than two of the sweep's batches.
const REQUEST_COUNT = 12;

async function setUpBacklog(testContext) {
  const practice = await setUpPractice(testContext);
  for (let index = 0; index < REQUEST_COUNT; index += 1) await createRequestedBooking(practice);
  return practice.server;
}

function countExpiredBookings(server) {
  return server.getContext().db.getRows("SELECT 1 FROM bookings WHERE status = 'expired'").length;
}

test('one sweep ends a backlog of several batches', async (t) => {
  const server = await setUpBacklog(t);

  server.advanceTime(2 * HOUR_MS);

  assert.equal(countExpiredBookings(server), REQUEST_COUNT);
});

test('the periodic sweep refunds each request of a backlog once', async (t) => {
  const server = await setUpBacklog(t);

  server.advanceTimeWithoutSweep(2 * HOUR_MS);
  await waitUntil(() => countExpiredBookings(server) === REQUEST_COUNT);

  assert.equal((await server.listPlatformEvents('refund.requested')).length, REQUEST_COUNT);
});
