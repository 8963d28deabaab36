import type { Page } from '@loupe/domain/api/page';
import type { Role } from '@loupe/domain/api/route';
import type { AuditEvent, AuditQuery } from '@loupe/domain/audit/routes';

import type { Context } from '../context';
import { buildPage, encodeCursor, getPageParams, getSequenceKey } from '../db/paging';

// An index on record ids would cost every audited read one write for each id. A search instead
// scans at most this many rows for each page.
const MAX_SCANNED_ROW_COUNT = 5000;

/** `:id` itself, a patient's records, and the withdrawals that show a practitioner's bank numbers. */
const SELECT_RELATED_IDS = `
  SELECT :id
  UNION ALL SELECT id FROM bookings WHERE patientId = :id
  UNION ALL SELECT prescriptions.id FROM bookings JOIN prescriptions ON bookingId = bookings.id
    WHERE bookings.patientId = :id
  UNION ALL SELECT id FROM files WHERE ownerRole = 'patient' AND ownerId = :id
  UNION ALL SELECT id FROM withdrawals WHERE practitionerId = :id`;

type AuditRow = Omit<AuditEvent, 'recordIds' | 'createdAt'> & {
  recordIdsJson: string;
  createdAt: number;
};

export function recordAuditEvent(
  context: Context,
  actor: { role: Role; id?: string },
  action: string,
  recordIds: string[],
): void {
  context.db.runStatement(
    `INSERT INTO audit_events (actorRole, actorId, action, recordIdsJson, createdAt)
     VALUES (:actorRole, :actorId, :action, :recordIdsJson, :now)`,
    {
      actorRole: actor.role,
      actorId: actor.id ?? null,
      action,
      recordIdsJson: JSON.stringify(recordIds),
      now: context.getNow(),
    },
  );
}

export function listAuditEvents({ db }: Context, query: AuditQuery): Page<AuditEvent> {
  const { cursorValue, limit } = getPageParams(query, 'descending');
  const lastSequence = db.getNumber('SELECT MAX(sequence) FROM audit_events');
  const endSequence = Math.min(cursorValue, lastSequence + 1);
  const startSequence = endSequence - MAX_SCANNED_ROW_COUNT;
  const rows = db.getRows<AuditRow>(
    `SELECT * FROM audit_events
     WHERE sequence >= :startSequence AND sequence < :endSequence
       AND (:id IS NULL OR actorId = :id OR EXISTS (
         SELECT 1 FROM json_each(recordIdsJson) WHERE value IN (${SELECT_RELATED_IDS})
       ))
     ORDER BY sequence DESC LIMIT +:limit`,
    { startSequence, endSequence, id: query.id ?? null, limit },
  );
  const { items, nextCursor } = buildPage(rows, query, getSequenceKey, toAuditEvent);
  const nextScanCursor = startSequence > 1 ? encodeCursor([startSequence, '']) : null;
  return { items, nextCursor: nextCursor ?? nextScanCursor };
}

function toAuditEvent({ recordIdsJson, createdAt, ...fields }: AuditRow): AuditEvent {
  return {
    ...fields,
    recordIds: JSON.parse(recordIdsJson) as string[],
    createdAt: new Date(createdAt).toISOString(),
  };
}
