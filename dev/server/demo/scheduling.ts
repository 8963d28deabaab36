import { doIntervalsOverlap, isWithinSchedule } from '@loupe/domain/availability/slots';
import type { Booking } from '@loupe/domain/bookings/schemas';
import { getInstantDate } from '@loupe/domain/time/calendar';
import { MINUTE_MS, MINUTES_PER_DAY } from '@loupe/domain/time/durations';
import { getMinuteOfDay } from '@loupe/domain/time/format';
import { toInstant } from '@loupe/domain/time/zone';
import { getSchedule, saveSchedule } from '@loupe/server/availability/schedule';
import { toSlot } from '@loupe/server/availability/slot-id';
import { getAvailability } from '@loupe/server/availability/slots';
import { acceptBooking } from '@loupe/server/bookings/actions';
import { requestBooking } from '@loupe/server/bookings/requests';
import type { Context } from '@loupe/server/context';
import { savePatient } from '@loupe/server/patients/patients';
import { getPractitionerRow } from '@loupe/server/profile/practitioners';

import { DEMO_PATIENTS, type DemoPatient } from '../../demo-patients';

type VisitRequest = { patient: DemoPatient; startAt: number; photoUrls?: string[] };

/** Requests a visit at any hour, by opening exactly that interval for the moment of the request. */
export function requestVisit(context: Context, practitionerId: string, visit: VisitRequest) {
  const { patient, startAt, photoUrls = [] } = visit;
  const practitioner = getPractitionerRow(context, practitionerId);
  const { slotMinutes, timeZone, feeMinor } = practitioner;
  const endAt = startAt + slotMinutes * MINUTE_MS;
  const slot = toSlot({ practitionerId, startAt, endAt }, 'open', timeZone);
  const date = getInstantDate(slot.start);
  const startMin = getMinuteOfDay(slot.start);
  const override = { kind: 'add', date, startMin, endMin: startMin + slotMinutes } as const;
  const schedule = getSchedule(context, practitioner);

  saveSchedule(context, practitionerId, { rules: [], overrides: [override] });
  const { id: patientId, concern, ...patientInput } = patient;
  savePatient(context, patientId, patientInput);
  const request = { slotId: slot.id, patientId, concern, feeMinor, photoUrls };
  const booking = requestBooking(context, request);

  const extraOverrides = isWithinSchedule(schedule, date, override) ? [] : [override];
  const overrides = [...schedule.overrides, ...extraOverrides];
  saveSchedule(context, practitionerId, { rules: schedule.rules, overrides });
  return booking;
}

/** Books and accepts the earliest interval that overlaps no booking and does not span midnight. */
export function acceptEarliestVisit(context: Context, practitionerId: string): Booking {
  const { slotMinutes, timeZone } = getPractitionerRow(context, practitionerId);
  const occupiedIntervals = getAvailability(context, practitionerId)
    .slots.filter(({ state }) => state === 'held' || state === 'booked')
    .map(({ start, end }) => ({ startAt: Date.parse(start), endAt: Date.parse(end) }));

  function isFree(startAt: number): boolean {
    const interval = { startAt, endAt: startAt + slotMinutes * MINUTE_MS };
    return (
      getMinuteOfDay(toInstant(startAt, timeZone)) + slotMinutes <= MINUTES_PER_DAY &&
      !occupiedIntervals.some((occupied) => doIntervalsOverlap(occupied, interval))
    );
  }

  let startAt = Math.round(context.getNow() / MINUTE_MS + 1) * MINUTE_MS;
  while (!isFree(startAt)) startAt += MINUTE_MS;
  const { id } = requestVisit(context, practitionerId, { patient: DEMO_PATIENTS.priya, startAt });
  return acceptBooking(context, { role: 'practitioner', id: practitionerId }, id);
}
