import { listDosingSteps } from './medicine-line';
import { findNotationIssues } from './notation';
import { listMissingFields, needsWeekday } from './rules';
import type { MedicineLine, PrescriptionContent } from './schemas';
import { getMedicineKey } from './vocabulary/search';

/** For each line, a warning if another line has the same medicine under any of its names. */
export function listDuplicateWarnings(lines: MedicineLine[]): (string | null)[] {
  const keys = lines.map(({ name }) => getMedicineKey(name));
  return keys.map((key, index) => {
    const otherIndex = keys.findIndex((other, position) => position !== index && other === key);
    return key && otherIndex !== -1 ? `Listed twice, also as number ${otherIndex + 1}` : null;
  });
}

function listNotationWarnings(texts: string[]): string[] {
  const notations = new Set(
    texts.flatMap(findNotationIssues).map(({ notation }) => `“${notation}”`),
  );
  return notations.size > 0 ? [`${[...notations].join(', ')} can be misread`] : [];
}

/** What is blank in `line` or could be misread, in short phrases for the practitioner. */
export function listLineWarnings(line: MedicineLine): string[] {
  const steps = listDosingSteps(line);
  const lineTexts = [
    line.name,
    line.strength,
    line.form,
    line.site,
    line.quantity,
    line.instructions,
  ];
  const stepTexts = steps.flatMap(({ dose, frequency }) => [dose, frequency]);
  const missingLabels = listMissingFields(line).map(({ label }) => label);
  if (needsWeekday(line)) missingLabels.push('weekday');

  const warnings = missingLabels.length > 0 ? [`Needs ${missingLabels.join(', ')}`] : [];
  return [...warnings, ...listNotationWarnings([...lineTexts, ...stepTexts])];
}

/** Every warning, each with the part of the prescription that it concerns. */
export function listPrescriptionWarnings({
  medicines,
  advice,
  notes,
}: PrescriptionContent): string[] {
  const duplicateWarnings = listDuplicateWarnings(medicines);
  const labelWarnings = (label: string, warnings: (string | null | undefined)[]) =>
    warnings.filter(Boolean).map((warning) => `${label}: ${warning}.`);
  return [
    ...medicines.flatMap((line, index) =>
      labelWarnings(`Medicine ${index + 1}`, [...listLineWarnings(line), duplicateWarnings[index]]),
    ),
    ...labelWarnings('Advice', listNotationWarnings([advice])),
    ...labelWarnings('Notes', listNotationWarnings([notes])),
  ];
}
