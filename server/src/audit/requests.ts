// Decides from a route's definition whether it is audited, so that a new route cannot be missed.
import { getRouteName, type Route } from '@loupe/domain/api/route';
import { z } from 'zod';

import type { Caller } from '../auth/authenticate';
import type { Context } from '../context';
import { recordAuditEvent } from './trail';

const PATIENT_RECORD_PATH = /\/(bookings|patients|prescriptions)\/:id/;
const PATIENT_FIELDS = ['patient', 'patientName', 'patientFirstName', 'allergies'];

type ReplyRecord = { id?: string; bookingId?: string | null; items?: ReplyRecord[] };
type AuditedRequest = { route: Route; caller: Caller; params: { id?: string } };

/** True for the back office's routes, and for every route that reads or changes patient data. */
export function isAuditedRoute({ path, roles, reply, isUpload }: Route): boolean {
  if (isUpload || roles.length === 0) return false;
  if (roles.includes('office') || roles.includes('patient')) return true;
  if (PATIENT_RECORD_PATH.test(path)) return true;
  if (typeof reply === 'string') return false;
  const schemaJson = JSON.stringify(z.toJSONSchema(reply));
  return PATIENT_FIELDS.some((field) => schemaJson.includes(`"${field}":`));
}

/** Runs `handleRequest` and records it. If the event cannot be stored, the request fails. */
export async function runAuditedRequest(
  context: Context,
  { route, caller, params }: AuditedRequest,
  handleRequest: () => unknown,
): Promise<unknown> {
  function recordReply(reply: unknown): unknown {
    const records = typeof route.reply === 'string' ? [] : listRecords(reply as ReplyRecord);
    const recordIds = listRecordIds([params, ...records]);
    // Anyone can sign in, so an empty list must not grow the trail.
    if (recordIds.length > 0 || caller.role === 'office') {
      recordAuditEvent(context, caller, getRouteName(route), recordIds);
    }
    return reply;
  }

  // A write commits with its event, so its handler must be synchronous.
  if (route.method !== 'get') return context.db.runTransaction(() => recordReply(handleRequest()));
  const reply = await handleRequest();
  return context.db.runWithoutFsync(() => recordReply(reply));
}

function listRecords(reply: ReplyRecord): ReplyRecord[] {
  if (reply.items) return [reply, ...reply.items];
  const nestedRecords = Object.values<unknown>(reply).flatMap((value) => {
    const records: unknown[] = Array.isArray(value) ? value : [value];
    // A list's records share one schema, so this stops at the first of a thousand slots.
    return records.every(hasPatientField) ? records : [];
  });
  return [reply, ...nestedRecords];
}

function hasPatientField(value: unknown): value is ReplyRecord {
  return value instanceof Object && PATIENT_FIELDS.some((field) => field in value);
}

function listRecordIds(records: ReplyRecord[]): string[] {
  const ids = new Set<string>();
  for (const { id, bookingId } of records) {
    if (id) ids.add(id);
    if (bookingId) ids.add(bookingId);
  }
  return [...ids];
}
