import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createApprovedPractitioner } from '../support/practitioners';
import { startTestServer } from '../support/test-server';
import { commandArbitrary, runCommand, type Simulation } from './booking-commands';

const LEGAL_TRANSITIONS = [
  'requested > accepted',
  'requested > declined',
  'requested > expired',
  'requested > cancelled',
  'accepted > in_progress',
  'accepted > completed',
  'accepted > cancelled',
  'accepted > no_show',
  'in_progress > completed',
  'in_progress > cancelled',
  'in_progress > no_show',
];
const RELEASED_STATUSES = ['declined', 'expired', 'cancelled'];
const REFUNDED_STATUSES = [...RELEASED_STATUSES, 'no_show'];

function assertNoOverlap(simulation: Simulation) {
  const occupiedSlots = simulation.bookings
    .filter(({ status }) => !RELEASED_STATUSES.includes(status))
    .map(({ slot }) => slot);
  for (const [index, slot] of occupiedSlots.slice(1).entries()) {
    assert.ok(
      Date.parse(occupiedSlots[index].end) <= Date.parse(slot.start),
      `overlap at ${slot.start}`,
    );
  }
}

/** Reads each booking's statuses from the events that the platform received. */
async function listTransitions({ server, bookings }: Simulation) {
  const events = await server.listPlatformEvents('booking.updated');
  return bookings.flatMap(({ id, status }) => {
    const statuses = events
      .filter(({ bookingId }) => bookingId === id)
      .map((event) => event.status);
    assert.deepEqual([statuses[0], statuses.at(-1)], ['requested', status]);
    return statuses.slice(1).map((nextStatus, index) => `${statuses[index]} > ${nextStatus}`);
  });
}

async function assertSettledOnce({ server, bookings }: Simulation) {
  const refunds = await server.listPlatformEvents('refund.requested');
  const earnings = server
    .getContext()
    .db.getRows("SELECT bookingId FROM ledger_entries WHERE type = 'earning'");
  for (const { id, status } of bookings) {
    const countRecords = (records) => records.filter(({ bookingId }) => bookingId === id).length;
    assert.equal(countRecords(earnings), Number(status === 'completed'), `earnings when ${status}`);
    assert.equal(
      countRecords(refunds),
      Number(REFUNDED_STATUSES.includes(status)),
      `refunds when ${status}`,
    );
  }
}

/** Returns the status transitions that `commands` caused. */
async function runSimulation(commands) {
  const server = await startTestServer({ isPersistent: true });
  try {
    const practitioner = await createApprovedPractitioner(server);
    const simulation = { server, practitioner, bookings: [], offeredSlotIds: [], calls: new Map() };
    for (const command of commands) {
      await runCommand(simulation, command);
      simulation.bookings = (await practitioner.get('/bookings?limit=100')).items.reverse();
      assertNoOverlap(simulation);
    }
    await assertSettledOnce(simulation);
    return await listTransitions(simulation);
  } finally {
    await server.close();
  }
}

test('random activity never overlaps bookings, skips a state or settles twice', async () => {
  const seenTransitions = new Set();
  const commandsArbitrary = fc.array(commandArbitrary, { minLength: 80, maxLength: 120 });

  await fc.assert(
    fc.asyncProperty(commandsArbitrary, async (commands) => {
      for (const transition of await runSimulation(commands)) {
        assert.ok(LEGAL_TRANSITIONS.includes(transition), `illegal transition: ${transition}`);
        seenTransitions.add(transition);
      }
    }),
    { seed: 20270111, numRuns: 10, endOnFailure: true },
  );

  // Guards against generators that no longer reach the interesting states.
  assert.deepEqual(seenTransitions, new Set(LEGAL_TRANSITIONS));
});
