import { HOUR_MS, MINUTE_MS } from '@loupe/domain/time/durations';
import type { User } from '@loupe/server/auth/authenticate';
import {
  acceptBooking,
  cancelBooking,
  completeBooking,
  declineBooking,
} from '@loupe/server/bookings/actions';
import { recordAttendance } from '@loupe/server/bookings/attendance';
import { applyDueDeadlines } from '@loupe/server/bookings/deadlines';
import { savePrivateNotes } from '@loupe/server/bookings/private-notes';
import type { Context } from '@loupe/server/context';

import { DEMO_PATIENTS } from '../../demo-patients';
import { drawSkinPhoto } from './drawings';
import { storePhoto } from './photos';
import { shareDemoPrescription } from './prescriptions';
import { requestVisit } from './scheduling';
import type { SeedStep } from './seed';
import type { PlannedVisit } from './visit-plan';

/** The operations that take `visit` from its request to its planned status. */
export async function createVisitSteps(
  context: Context,
  practitioner: User,
  visit: PlannedVisit,
): Promise<SeedStep[]> {
  const { startAt, status, privateNotes, requestedAt = startAt - 5 * HOUR_MS } = visit;
  const photoUrls = await uploadPhotos(context, visit);
  const answeredAt = requestedAt + 8 * MINUTE_MS;
  let id = '';

  const request = {
    at: requestedAt,
    run: () => ({ id } = requestVisit(context, practitioner.id, { ...visit, photoUrls })),
  };
  const accept = { at: answeredAt, run: () => acceptBooking(context, practitioner, id) };
  const meet = {
    at: startAt,
    run: () => recordAttendance(context, id, { practitioner: true, patient: true }),
  };
  const complete = {
    at: startAt + 12 * MINUTE_MS,
    run() {
      completeBooking(context, practitioner, id);
      if (privateNotes) savePrivateNotes(context, practitioner, id, { text: privateNotes });
    },
  };
  const prescribe = {
    at: startAt + 15 * MINUTE_MS,
    run: () => shareDemoPrescription(context, practitioner, id),
  };
  // Kabir's visit has just ended, and his prescription is left for the user to write.
  const prescriptionSteps = visit.patient.id === DEMO_PATIENTS.kabir.id ? [] : [prescribe];
  const decline = {
    at: answeredAt,
    run: () => declineBooking(context, practitioner, id, 'This needs an in-person examination.'),
  };
  const cancel = {
    at: startAt - HOUR_MS,
    run: () => cancelBooking(context, { role: 'platform' }, id, 'I have to travel for work.'),
  };
  const createSweepStep = (at: number) => ({ at, run: () => [...applyDueDeadlines(context)] });

  return {
    requested: [request],
    accepted: [request, accept],
    completed: [request, accept, meet, complete, ...prescriptionSteps],
    declined: [request, decline],
    cancelled: [request, accept, cancel],
    no_show: [request, accept, createSweepStep(startAt + 15 * MINUTE_MS)],
    expired: [request, createSweepStep(requestedAt + 2 * HOUR_MS + MINUTE_MS / 2)],
  }[status];
}

function uploadPhotos(context: Context, { patient, photos }: PlannedVisit): Promise<string[]> {
  if (!photos) return Promise.resolve([]);
  const owner = { role: 'patient', id: patient.id } as const;
  return Promise.all(
    Array.from({ length: photos.count }, async (_, variant) => {
      const bytes = await drawSkinPhoto(photos.spotColor, photos.spotCount, variant);
      return storePhoto(context, owner, bytes);
    }),
  );
}
