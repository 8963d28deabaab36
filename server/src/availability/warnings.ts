import type { ScheduleWarning } from '@loupe/domain/availability/schemas';
import { isWithinSchedule } from '@loupe/domain/availability/slots';
import { getInstantDate } from '@loupe/domain/time/calendar';
import { MINUTE_MS } from '@loupe/domain/time/durations';
import { formatWeekdayDateAndTime, getMinuteOfDay } from '@loupe/domain/time/format';
import { toInstant } from '@loupe/domain/time/zone';

import type { Context } from '../context';
import { getPatient } from '../patients/patients';
import type { Calendar } from './calendar';
import { buildSlotId } from './slot-id';

/** One warning for each open booking that the schedule no longer covers. */
export function listWarnings(context: Context, calendar: Calendar): ScheduleWarning[] {
  const { practitioner, schedule, bookings } = calendar;
  const warnings: ScheduleWarning[] = [];
  for (const booking of bookings) {
    const { startAt, endAt, endedAt, state } = booking;
    const start = toInstant(startAt, practitioner.timeZone);
    const startMin = getMinuteOfDay(start);
    const range = { startMin, endMin: startMin + (endAt - startAt) / MINUTE_MS };
    if (endedAt !== null || isWithinSchedule(schedule, getInstantDate(start), range)) continue;

    const subject = state === 'held' ? 'The request for' : 'The visit on';
    warnings.push({
      bookingId: booking.id,
      slotId: buildSlotId(practitioner.id, booking),
      start,
      end: toInstant(endAt, practitioner.timeZone),
      state,
      patientName: getPatient(context, booking.patientId).firstName,
      message: `${subject} ${formatWeekdayDateAndTime(start)} is outside these hours and still stands.`,
    });
  }
  return warnings;
}
