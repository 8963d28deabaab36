import { isRangeCovered } from '@loupe/domain/availability/ranges';
import { checkRuleOverlap } from '@loupe/domain/availability/rules';
import type {
  Availability,
  OverrideInput,
  ScheduleUpdate,
} from '@loupe/domain/availability/schemas';
import { checkApproved } from '@loupe/domain/profile/rules';
import { getInstantDate } from '@loupe/domain/time/calendar';
import { MINUTES_PER_DAY } from '@loupe/domain/time/durations';
import { getMinuteOfDay } from '@loupe/domain/time/format';
import { toInstant, toLocalDate } from '@loupe/domain/time/zone';
import { randomUUID } from 'node:crypto';

import type { Context } from '../context';
import { assertAllowed, createConflictError } from '../http/refusals';
import { getPractitionerRow, type PractitionerRow } from '../profile/practitioners';

/** Omits the overrides of past dates, so the next save discards them. */
export function getSchedule(
  context: Context,
  { id, timeZone }: PractitionerRow,
): Pick<Availability, 'rules' | 'overrides'> {
  return {
    rules: context.db.getRows(
      'SELECT * FROM availability_rules WHERE practitionerId = :id ORDER BY weekday, startMin',
      { id },
    ),
    overrides: context.db.getRows(
      `SELECT * FROM date_overrides WHERE practitionerId = :id AND date >= :today
       ORDER BY date, startMin`,
      { id, today: toLocalDate(context.getNow(), timeZone) },
    ),
  };
}

export function saveSchedule(
  context: Context,
  practitionerId: string,
  update: ScheduleUpdate,
): void {
  const { db } = context;
  db.runTransaction(() => {
    const { status, scheduleRevision } = getPractitionerRow(context, practitionerId);
    const { rules, overrides, baseRevision = scheduleRevision } = update;
    assertAllowed(checkApproved(status, 'set your hours') ?? checkRuleOverlap(rules));
    if (baseRevision !== scheduleRevision) {
      const message = 'Your hours changed after you opened them. Check them and try again.';
      throw createConflictError('stale_revision', message);
    }

    const owner = { practitionerId };
    db.runStatement('DELETE FROM availability_rules WHERE practitionerId = :practitionerId', owner);
    db.runStatement('DELETE FROM date_overrides WHERE practitionerId = :practitionerId', owner);
    for (const rule of rules) {
      db.runStatement(
        `INSERT INTO availability_rules (id, practitionerId, weekday, startMin, endMin)
         VALUES (:id, :practitionerId, :weekday, :startMin, :endMin)`,
        { ...rule, ...owner, id: randomUUID() },
      );
    }
    for (const override of overrides) insertOverride(context, practitionerId, override);
    incrementRevision(context, practitionerId);
  });
}

/** Blocks the time from now until midnight, whatever the practitioner's status. It is idempotent. */
export function blockRestOfDay(context: Context, practitionerId: string): void {
  context.db.runTransaction(() => {
    const practitioner = getPractitionerRow(context, practitionerId);
    const now = toInstant(context.getNow(), practitioner.timeZone);
    const date = getInstantDate(now);
    const range = { startMin: getMinuteOfDay(now), endMin: MINUTES_PER_DAY };
    const blocks = getSchedule(context, practitioner).overrides.filter(
      (override) => override.kind === 'block' && override.date === date,
    );
    if (isRangeCovered(range, blocks)) return;
    insertOverride(context, practitionerId, { ...range, date, kind: 'block' });
    incrementRevision(context, practitionerId);
  });
}

function insertOverride({ db }: Context, practitionerId: string, override: OverrideInput): void {
  db.runStatement(
    `INSERT INTO date_overrides (id, practitionerId, date, kind, startMin, endMin)
     VALUES (:id, :practitionerId, :date, :kind, :startMin, :endMin)`,
    { ...override, practitionerId, id: randomUUID() },
  );
}

function incrementRevision({ db }: Context, id: string): void {
  db.runStatement(
    'UPDATE practitioners SET scheduleRevision = scheduleRevision + 1 WHERE id = :id',
    { id },
  );
}
