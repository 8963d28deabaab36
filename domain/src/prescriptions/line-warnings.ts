import { isWeekdayMissing } from './dosing-phrases';
import { listDosingSteps } from './medicine-line';
import { findNotationIssues } from './notation';
import { listMissingFields } from './rules';
import type { MedicineLine } from './schemas';
import { getMedicineKey } from './vocabulary/search';

/** For each line, a warning if another line has the same medicine under any of its names. */
export function listDuplicateWarnings(lines: MedicineLine[]): (string | null)[] {
  const keys = lines.map(({ name }) => getMedicineKey(name));
  return keys.map((key, index) => {
    const otherIndex = keys.findIndex((other, position) => position !== index && other === key);
    return key && otherIndex !== -1 ? `Listed twice, also as number ${otherIndex + 1}` : null;
  });
}

/** What is blank in `line` or could be misread, in short phrases for the practitioner. */
export function listLineWarnings(line: MedicineLine): string[] {
  const steps = listDosingSteps(line);
  const texts = [line.name, line.strength, line.form, line.site, line.quantity, line.instructions];
  const notations = [...texts, ...steps.flatMap(({ dose, frequency }) => [dose, frequency])]
    .flatMap(findNotationIssues)
    .map(({ notation }) => `“${notation}”`);
  const missingLabels = listMissingFields(line).map(({ label }) => label);

  const warnings: string[] = [];
  if (missingLabels.length > 0) warnings.push(`Needs ${missingLabels.join(', ')}`);
  if (steps.some(({ frequency }) => isWeekdayMissing(frequency))) warnings.push('Name the weekday');
  if (notations.length > 0) warnings.push(`${[...new Set(notations)].join(', ')} can be misread`);
  return warnings;
}

/** The warnings of every line, each with the line's number. */
export function listPrescriptionWarnings(lines: MedicineLine[]): string[] {
  const duplicateWarnings = listDuplicateWarnings(lines);
  return lines.flatMap((line, index) =>
    [...listLineWarnings(line), duplicateWarnings[index]]
      .filter(Boolean)
      .map((warning) => `Medicine ${index + 1}: ${warning}.`),
  );
}
