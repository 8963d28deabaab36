import { checkRuleOverlap } from '@loupe/domain/availability/rules';
import type { Availability, Schedule } from '@loupe/domain/availability/schemas';
import { checkApproved } from '@loupe/domain/profile/rules';
import { toLocalDate } from '@loupe/domain/time/zone';
import { randomUUID } from 'node:crypto';

import type { Context } from '../context';
import { assertAllowed } from '../http/refusals';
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

export function saveSchedule(context: Context, practitionerId: string, schedule: Schedule): void {
  const { db } = context;
  db.runTransaction(() => {
    const { status } = getPractitionerRow(context, practitionerId);
    assertAllowed(checkApproved(status, 'set your hours') ?? checkRuleOverlap(schedule.rules));

    const owner = { practitionerId };
    db.runStatement('DELETE FROM availability_rules WHERE practitionerId = :practitionerId', owner);
    db.runStatement('DELETE FROM date_overrides WHERE practitionerId = :practitionerId', owner);
    for (const rule of schedule.rules) {
      db.runStatement(
        `INSERT INTO availability_rules (id, practitionerId, weekday, startMin, endMin)
         VALUES (:id, :practitionerId, :weekday, :startMin, :endMin)`,
        { ...rule, ...owner, id: randomUUID() },
      );
    }
    for (const override of schedule.overrides) {
      db.runStatement(
        `INSERT INTO date_overrides (id, practitionerId, date, kind, startMin, endMin)
         VALUES (:id, :practitionerId, :date, :kind, :startMin, :endMin)`,
        { ...override, ...owner, id: randomUUID() },
      );
    }
  });
}
