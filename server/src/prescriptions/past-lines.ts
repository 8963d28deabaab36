import type { MedicineLine, PrescriptionContent } from '@loupe/domain/prescriptions/schemas';

import type { Context } from '../context';

const SCANNED_PRESCRIPTION_COUNT = 1000;
const MAX_LINE_COUNT = 400;

/**
 * The most recently used distinct lines, most used first. Only current prescriptions count, so a
 * mistake that was corrected or voided is never offered again.
 */
export function listPastLines({ db }: Context, practitionerId: string): MedicineLine[] {
  const rows = db.getRows<{ contentJson: string }>(
    `SELECT contentJson FROM prescriptions WHERE practitionerId = :practitionerId AND state = 'current'
     ORDER BY sharedAt DESC LIMIT +:limit`,
    { practitionerId, limit: SCANNED_PRESCRIPTION_COUNT },
  );
  const usages = new Map<string, { line: MedicineLine; useCount: number }>();
  for (const { contentJson } of rows) {
    for (const line of (JSON.parse(contentJson) as PrescriptionContent).medicines) {
      const key = JSON.stringify(line);
      const usage = usages.get(key);
      if (usage) usage.useCount += 1;
      else if (usages.size < MAX_LINE_COUNT) usages.set(key, { line, useCount: 1 });
    }
  }
  return [...usages.values()]
    .sort((first, second) => second.useCount - first.useCount)
    .map(({ line }) => line);
}
