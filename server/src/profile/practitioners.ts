import type { Page, PageQuery } from '@loupe/domain/api/page';
import type {
  Practitioner,
  PractitionerStatus,
  PublicPractitioner,
} from '@loupe/domain/profile/schemas';
import { toInstant, toNullableInstant } from '@loupe/domain/time/zone';
import { randomUUID } from 'node:crypto';

import type { Context } from '../context';
import { buildPage, getPageParams } from '../db/paging';
import { getFileUrl } from '../files/storage';
import { createNotFoundError } from '../http/refusals';
import { isKnownTimeZone } from './time-zones';

export type PractitionerRow = Omit<
  PublicPractitioner,
  'qualifications' | 'languages' | 'currency'
> &
  Pick<Practitioner, 'phone' | 'clinicAddress' | 'signatureUrl' | 'status' | 'revision'> & {
    qualificationsJson: string;
    languagesJson: string;
    approvedRegistrationNo: string | null;
    statusReason: string | null;
    scheduleRevision: number;
    termsAcceptedAt: number | null;
    createdAt: number;
  };

type DocumentRow = Omit<Practitioner['documents'][number], 'fileUrl' | 'uploadedAt'> & {
  fileId: string;
  uploadedAt: number;
};

export function getPractitionerRow({ db }: Context, id: string): PractitionerRow {
  const row = db.getRow<PractitionerRow>('SELECT * FROM practitioners WHERE id = :id', { id });
  if (!row) throw createNotFoundError('practitioner');
  return row;
}

export function getPractitioner(context: Context, id: string): Practitioner {
  return toPractitioner(context, getPractitionerRow(context, id));
}

export function getTimeZone(context: Context, id: string): string {
  return getStatusAndTimeZone(context, id).timeZone;
}

export function getPractitionerStatus(context: Context, id: string): PractitionerStatus {
  return getStatusAndTimeZone(context, id).status;
}

/** Most requests need only these two columns, which are far cheaper to read than the whole row. */
export function getStatusAndTimeZone({ db }: Context, id: string) {
  const sql = 'SELECT status, timeZone FROM practitioners WHERE id = :id';
  const row = db.getRow<Pick<PractitionerRow, 'status' | 'timeZone'>>(sql, { id });
  if (!row) throw createNotFoundError('practitioner');
  return row;
}

export function findOrCreatePractitioner(
  context: Context,
  phone: string,
  deviceTimeZone = 'UTC',
): Practitioner {
  const { db } = context;
  const existing = db.getRow<PractitionerRow>('SELECT * FROM practitioners WHERE phone = :phone', {
    phone,
  });
  if (existing) return toPractitioner(context, existing);

  const id = randomUUID();
  // An unknown device zone must not block sign-in. Profile setup asks for the zone again.
  const timeZone = isKnownTimeZone(deviceTimeZone) ? deviceTimeZone : 'UTC';
  db.runStatement(
    'INSERT INTO practitioners (id, phone, timeZone, createdAt) VALUES (:id, :phone, :timeZone, :now)',
    { id, phone, timeZone, now: context.getNow() },
  );
  return getPractitioner(context, id);
}

export function listPractitioners<Item>(
  context: Context,
  query: PageQuery & { status?: PractitionerStatus[] },
  toItem: (context: Context, row: PractitionerRow) => Item,
): Page<Item> {
  const rows = context.db.getRows<PractitionerRow>(
    `SELECT * FROM practitioners
     WHERE (createdAt, id) > (:cursorValue, :cursorId)
       ${query.status ? 'AND status IN (SELECT value FROM json_each(:statusesJson))' : ''}
     ORDER BY createdAt, id LIMIT +:limit`,
    { ...getPageParams(query, 'ascending'), statusesJson: JSON.stringify(query.status ?? []) },
  );
  return buildPage(
    rows,
    query,
    (row) => [row.createdAt, row.id],
    (row) => toItem(context, row),
  );
}

export function toPublicPractitioner(context: Context, row: PractitionerRow): PublicPractitioner {
  return {
    id: row.id,
    name: row.name,
    photoUrl: row.photoUrl,
    specialization: row.specialization,
    qualifications: JSON.parse(row.qualificationsJson) as Practitioner['qualifications'],
    registrationNo: row.registrationNo,
    experienceYears: row.experienceYears,
    languages: JSON.parse(row.languagesJson) as string[],
    feeMinor: row.feeMinor,
    currency: context.config.currency,
    slotMinutes: row.slotMinutes,
    bio: row.bio,
    timeZone: row.timeZone,
  };
}

export function toPractitioner(context: Context, row: PractitionerRow): Practitioner {
  return {
    ...toPublicPractitioner(context, row),
    phone: row.phone,
    clinicAddress: row.clinicAddress,
    signatureUrl: row.signatureUrl,
    status: row.status,
    rejectionReason: row.status === 'rejected' ? row.statusReason : null,
    suspensionReason: row.status === 'suspended' ? row.statusReason : null,
    termsAcceptedAt: toNullableInstant(row.termsAcceptedAt, row.timeZone),
    revision: row.revision,
    documents: listDocuments(context, row),
  };
}

function listDocuments({ db }: Context, practitioner: PractitionerRow): Practitioner['documents'] {
  const rows = db.getRows<DocumentRow>(
    `SELECT documents.*, files.contentType FROM documents JOIN files ON files.id = fileId
     WHERE practitionerId = :id ORDER BY uploadedAt`,
    { id: practitioner.id },
  );
  return rows.map(({ fileId, uploadedAt, ...document }) => ({
    ...document,
    fileUrl: getFileUrl(fileId),
    uploadedAt: toInstant(uploadedAt, practitioner.timeZone),
  }));
}
