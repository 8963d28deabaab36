import { buildPath } from '@loupe/domain/api/route';
import type { Booking } from '@loupe/domain/bookings/schemas';
import { toPrescriber } from '@loupe/domain/prescriptions/prescriber';
import { prescriptionRoutes } from '@loupe/domain/prescriptions/routes';
import type { Prescription, PrescriptionContent } from '@loupe/domain/prescriptions/schemas';
import { toInstant, toNullableInstant } from '@loupe/domain/time/zone';

import type { Context } from '../context';
import { getPatient } from '../patients/patients';
import { getPractitionerRow, toPractitioner } from '../profile/practitioners';

type PartyIds = Pick<Booking, 'practitionerId' | 'patientId'>;
type Parties = Pick<Prescription, 'prescriber' | 'patient'>;

export type PrescriptionRow = PartyIds &
  Pick<
    Prescription,
    'id' | 'bookingId' | 'state' | 'revision' | 'serialNumber' | 'replacedById' | 'voidReason'
  > & {
    contentJson: string;
    partiesJson: string | null;
    verifyToken: string | null;
    sharedAt: number | null;
    voidedAt: number | null;
    updatedAt: number;
    timeZone: string;
  };

// A shared prescription keeps the zone that it was shared in, so that its date never moves.
export const SELECT_PRESCRIPTIONS = `
  SELECT prescriptions.*, COALESCE(sharedTimeZone, timeZone) AS timeZone
  FROM prescriptions JOIN practitioners ON practitioners.id = practitionerId`;

function getCurrentParties(context: Context, ids: PartyIds): Parties {
  const row = getPractitionerRow(context, ids.practitionerId);
  return {
    prescriber: toPrescriber(toPractitioner(context, row), row.approvedRegistrationNo ?? ''),
    patient: getPatient(context, ids.patientId),
  };
}

export function toPrescription(context: Context, row: PrescriptionRow): Prescription {
  const { partiesJson, verifyToken: token, timeZone } = row;
  return {
    id: row.id,
    bookingId: row.bookingId,
    status: row.state === 'draft' ? 'draft' : 'shared',
    state: row.state,
    revision: row.revision,
    serialNumber: row.serialNumber,
    ...(JSON.parse(row.contentJson) as PrescriptionContent),
    ...(partiesJson ? (JSON.parse(partiesJson) as Parties) : getCurrentParties(context, row)),
    sharedAt: toNullableInstant(row.sharedAt, timeZone),
    verifyUrl: token && context.config.publicUrl + buildPath(prescriptionRoutes.verify, { token }),
    replacedById: row.replacedById,
    voidedAt: toNullableInstant(row.voidedAt, timeZone),
    voidReason: row.voidReason,
    updatedAt: toInstant(row.updatedAt, timeZone),
  };
}
