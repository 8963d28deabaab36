/** Epoch milliseconds of a wall-clock time on the day of the default booking. */
export function parseTime(time: string) {
  return Date.parse(toInstant(time));
}

function toInstant(time: string) {
  return `2027-01-11T${time}:00.000+05:30`;
}

export function buildSlot(start: string, end: string) {
  return { start: toInstant(start), end: toInstant(end) };
}

export const MET = { practitioner: true, patient: true, met: true };

/** An accepted booking from 18:00 to 18:20 that nobody has joined. */
export function buildBooking(overrides = {}): any {
  return {
    id: 'booking-1',
    reference: 'V-TEST',
    status: 'accepted',
    concern: 'Itchy palms',
    patient: { firstName: 'Meera', fullName: null },
    slot: buildSlot('18:00', '18:20'),
    expiresAt: toInstant('11:00'),
    outcome: null,
    attendance: { practitioner: false, patient: false, met: false },
    isPatientWaiting: false,
    prescriptionSummary: null,
    ...overrides,
  };
}
