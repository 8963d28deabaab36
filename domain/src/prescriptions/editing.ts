// Pure changes to a draft. Each keeps the identity of the lines that it does not change.
import type { Refusal } from '../api/refusal';
import { capitalizeText } from '../text/capitalize';
import { normalizeDigits } from '../text/digits';
import { normalizeSearchText } from '../text/search';
import { getLineKey, listDosingSteps } from './medicine-line';
import {
  type DosingStep,
  durationDaysSchema,
  type MedicineLine,
  medicineLineSchema,
  type PrescriptionContent,
  prescriptionContentSchema,
  type Treatment,
} from './schemas';

export const BLANK_CONTENT = prescriptionContentSchema.parse({});
export const BLANK_LINE = medicineLineSchema.parse({});
export const BLANK_STEP: DosingStep = { dose: '', frequency: '', durationDays: null };

/** The content alone, as the server would store it. */
export function toContent(source: PrescriptionContent): PrescriptionContent {
  return prescriptionContentSchema.parse(source);
}

/** Whether `content` is within the limits that the server accepts. */
export function checkContentLimits(content: PrescriptionContent): Refusal | null {
  const issue = prescriptionContentSchema.safeParse(content).error?.issues[0];
  if (!issue) return null;
  const [field, lineIndex] = issue.path;
  const fieldLabel = field === 'correctionReason' ? 'Reason' : capitalizeText(String(field));
  const label = typeof lineIndex === 'number' ? `Medicine ${lineIndex + 1}` : fieldLabel;
  return { code: 'invalid_input', message: `${label}: ${issue.message}` };
}

function appendText(existing: string, addition: string, separator: string): string {
  if (!existing.trim()) return addition;
  // Whole entries are compared, because "Do not use soap" contains "use soap".
  const existingEntries = existing.split(separator).map(normalizeSearchText);
  const newEntries = addition
    .split(separator)
    .filter((entry) => entry.trim() && !existingEntries.includes(normalizeSearchText(entry)));
  return [existing, ...newEntries].join(separator);
}

/** Adds a template or a repeat to what is already written, and overwrites nothing. */
export function addTreatment(
  content: PrescriptionContent,
  treatment: Treatment,
): PrescriptionContent {
  const existingKeys = new Set(content.medicines.map(getLineKey));
  const newLines = treatment.medicines.filter((line) => !existingKeys.has(getLineKey(line)));
  return {
    ...content,
    diagnosis: appendText(content.diagnosis, treatment.diagnosis, '; '),
    medicines: [...content.medicines, ...newLines],
    advice: appendText(content.advice, treatment.advice, '\n'),
    investigations: appendText(content.investigations, treatment.investigations, '\n'),
  };
}

export function removeItem<Item>(items: Item[], index: number): Item[] {
  return items.filter((_, itemIndex) => itemIndex !== index);
}

export function insertItem<Item>(items: Item[], index: number, item: Item): Item[] {
  return [...items.slice(0, index), item, ...items.slice(index)];
}

export function moveLine(lines: MedicineLine[], fromIndex: number, toIndex: number) {
  const line = lines[fromIndex];
  return line ? insertItem(removeItem(lines, fromIndex), toIndex, line) : lines;
}

/** `stepIndex` counts the line's own dosing as step 0. */
export function changeStep(
  line: MedicineLine,
  stepIndex: number,
  change: Partial<DosingStep>,
): MedicineLine {
  const [firstStep, ...furtherSteps] = listDosingSteps(line).map((step, index) =>
    index === stepIndex ? { ...step, ...change } : step,
  );
  return { ...line, ...firstStep, furtherSteps };
}

/** Reads "14", "१४" or "14 days". A fraction is refused, never rounded. */
export function parseDurationDays(text: string): { durationDays: number | null; error?: string } {
  if (!text.trim()) return { durationDays: null };
  const digits = /^(\d+)\s*(?:d|days?)?$/i.exec(normalizeDigits(text).trim())?.[1];
  const { data, error } = durationDaysSchema.safeParse(Number(digits));
  return { durationDays: data ?? null, error: error?.issues[0]?.message };
}
