// The random commands of the booking property test. A refusal is a valid result of any of them.
import { checkJoin } from '@loupe/domain/bookings/rules';
import { MINUTE_MS } from '@loupe/domain/time/durations';
import fc from 'fast-check';

import {
  buildBookingRequest,
  createPatientClient,
  listOpenSlots,
  type Practice,
} from '../support/bookings';
import { joinCall } from '../support/calls';
import { DAILY_RULES, PROFILE } from '../support/practitioners';
import { sendAction, sendCancellation } from './booking-steps';

export type Simulation = Practice & {
  /** As of the last command, earliest first. */
  bookings: any[];
  /** Every slot that was ever offered, so that a request can name a stale one. */
  offeredSlotIds: string[];
  calls: Map<string, Awaited<ReturnType<typeof joinCall>>>;
};

const REASON = { reason: 'Plans changed' };

function pickItem<Item>(items: Item[], choice: number): Item {
  return items[choice % items.length];
}

/** Usually picks one of the two earliest bookings in `statuses`, and sometimes any booking. */
function pickBooking({ bookings }: Simulation, choice: number, statuses: string[]) {
  const candidates = bookings.filter(({ status }) => statuses.includes(status)).slice(0, 2);
  return pickItem(choice % 5 === 0 ? bookings : candidates, choice) ?? { id: 'missing' };
}

async function joinOpenCall(simulation: Simulation, roles: string[]) {
  const { server, practitioner, bookings, calls } = simulation;
  const booking = bookings.findLast((item) => checkJoin(item, server.getNow()) === null);
  if (!booking) return;
  for (const role of roles) {
    const client =
      role === 'patient' ? createPatientClient(server, booking.patientId) : practitioner;
    await calls.get(role)?.leaveCall();
    calls.set(role, await joinCall(server, client, booking.id));
  }
}

const COMMANDS = {
  async request(simulation: Simulation, choice: number) {
    const { offeredSlotIds, server } = simulation;
    const openSlotIds = (await listOpenSlots(simulation, 3)).map(({ id }) => id);
    offeredSlotIds.push(...openSlotIds);
    const slotId = pickItem(choice % 4 === 0 ? offeredSlotIds : openSlotIds, choice);
    const request = await buildBookingRequest(simulation, { slotId, patientId: `p${choice % 3}` });
    await server.platform.sendRequest('POST', '/platform/bookings', request);
  },
  accept: (simulation: Simulation, choice: number) =>
    sendAction(simulation, pickBooking(simulation, choice, ['requested']), 'accept'),
  decline: (simulation: Simulation, choice: number) =>
    sendAction(simulation, pickBooking(simulation, choice, ['requested']), 'decline', REASON),
  complete: (simulation: Simulation, choice: number) =>
    sendAction(
      simulation,
      pickBooking(simulation, choice, ['accepted', 'in_progress']),
      'complete',
    ),
  cancel: (simulation: Simulation, choice: number) =>
    sendCancellation(
      simulation,
      pickItem(['patient', 'practitioner', 'office'], choice),
      pickBooking(simulation, choice, ['requested', 'accepted', 'in_progress']),
    ),
  cancelDay({ practitioner, bookings }: Simulation) {
    const body = { ...REASON, bookingIds: bookings.map(({ id }) => id) };
    return practitioner.post('/me/cancel-rest-of-day', body);
  },
  join: (simulation: Simulation, choice: number) =>
    joinOpenCall(
      simulation,
      pickItem([['practitioner'], ['patient'], ['patient', 'practitioner']], choice),
    ),
  async leave({ calls }: Simulation, choice: number) {
    const role = pickItem(['practitioner', 'patient'], choice);
    await calls.get(role)?.leaveCall();
    calls.delete(role);
  },
  editHours({ practitioner }: Simulation, choice: number) {
    const rules = DAILY_RULES.map((rule) => ({ ...rule, startMin: 540 + (choice % 24) * 5 }));
    return practitioner.put('/me/availability', { rules, overrides: [] });
  },
  editSlotSettings: ({ practitioner }: Simulation, choice: number) =>
    practitioner.put('/me/profile', {
      ...PROFILE,
      slotMinutes: pickItem([15, 20, 30], choice),
      timeZone: pickItem(['Asia/Kolkata', 'Asia/Kathmandu'], choice),
    }),
  advanceClock: ({ server }: Simulation, choice: number) =>
    server.advanceTime(pickItem([1, 5, 10, 15, 50, 130], choice) * MINUTE_MS),
  async actBeforeSweep(simulation: Simulation, choice: number) {
    simulation.server.advanceTimeWithoutSweep(pickItem([5, 15, 130], choice) * MINUTE_MS);
    await COMMANDS[pickItem(['accept', 'complete'], choice)](simulation, choice);
    // Sweeping now keeps the run independent of when the periodic sweep fires.
    simulation.server.advanceTime(0);
  },
  advanceClockToNextVisit({ server, bookings }: Simulation) {
    const visit = bookings.find(({ status }) => status === 'accepted');
    if (visit) server.setTime(Math.max(server.getNow(), Date.parse(visit.slot.start)));
  },
  restart({ server, calls }: Simulation) {
    calls.clear();
    return server.restart();
  },
};

const WEIGHTS = {
  request: 10,
  accept: 8,
  advanceClockToNextVisit: 5,
  join: 6,
  advanceClock: 4,
  complete: 2,
  editHours: 2,
  editSlotSettings: 2,
};

export const commandArbitrary = fc.record({
  name: fc.oneof(
    ...Object.keys(COMMANDS).map((name) => ({
      arbitrary: fc.constant(name),
      weight: WEIGHTS[name] ?? 1,
    })),
  ),
  choice: fc.nat(1000),
});

export function runCommand(simulation: Simulation, { name, choice }) {
  return COMMANDS[name](simulation, choice);
}
