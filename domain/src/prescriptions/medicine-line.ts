// A medicine line in the words that the patient reads. Typed text is joined, never reworded.
import { isolateDirection } from '../text/direction';
import { formatCount } from '../text/plural';
import { normalizeSearchText } from '../text/search';
import type { DosingStep, MedicineLine } from './schemas';

const LEADING_PREPOSITION = /^(to|on|onto|over|around|under|in|into|between|behind|at|all over) /i;

export type Product = Pick<MedicineLine, 'name' | 'form' | 'strength'>;

function joinTypedParts(parts: string[]): string {
  return parts
    .map((part) => isolateDirection(part.trim()))
    .filter(Boolean)
    .join(' ');
}

/** The line's own dosing, then the further steps of its taper. */
export function listDosingSteps(line: MedicineLine): DosingStep[] {
  const { dose, frequency, durationDays, furtherSteps } = line;
  return [{ dose, frequency, durationDays }, ...furtherSteps];
}

/** "Clobetasol 0.05% ointment". It has no line break, so it always leaves room on a printed page. */
export function formatProduct({ name, strength, form }: Product): string {
  return joinTypedParts([name, strength, form]).replace(/[\r\n]+/g, ' ');
}

/** "1 tablet at night for 5 days", or "Thin layer to both hands, twice a day for 14 days". */
export function formatDosingStep({ dose, frequency, durationDays }: DosingStep, site = ''): string {
  const duration = durationDays === null ? '' : `for ${formatCount(durationDays, 'day')}`;
  if (!site) {
    // Without a comma, dose "1" and frequency "2 times a day" could be read as 12.
    const separator = /\p{N}\s*$/u.test(dose) || /^\s*\p{N}/u.test(frequency) ? ', ' : ' ';
    const parts = [joinTypedParts([dose]), joinTypedParts([frequency, duration])];
    return parts.filter(Boolean).join(separator);
  }
  const application = joinTypedParts([dose, LEADING_PREPOSITION.test(site) ? '' : 'to', site]);
  return [application, joinTypedParts([frequency, duration])].filter(Boolean).join(', ');
}

/** Every step as one sentence, with a step on each line. Empty while there is no dosing. */
function formatDosing(line: MedicineLine): string {
  const sentence = listDosingSteps(line)
    .map((step, index) => formatDosingStep(step, index === 0 ? line.site.trim() : ''))
    .filter(Boolean)
    .join(',\nthen ');
  return sentence && `${sentence}.`;
}

/** The paragraphs under the product's name: dosing, instructions and quantity. */
export function listDirections(line: MedicineLine): string[] {
  const quantity = line.quantity.trim() && joinTypedParts(['Quantity:', line.quantity]);
  return [formatDosing(line), line.instructions.trim(), quantity].filter(Boolean);
}

/** Equal for two lines that read the same, apart from case and spacing. */
export function getLineKey(line: MedicineLine): string {
  return normalizeSearchText([formatProduct(line), ...listDirections(line)].join('|'));
}
