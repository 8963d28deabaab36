import { hasRightToLeftText } from '../text/direction';
import type { Patient } from './schemas';

const LEFT_TO_RIGHT_MARK = '\u200e';
const MAX_SHORT_NAME_LENGTH = 12;

/** Keeps a right-to-left name from setting the direction of the English line that it starts. */
export function isolateName(name: string): string {
  return hasRightToLeftText(name) ? LEFT_TO_RIGHT_MARK + name + LEFT_TO_RIGHT_MARK : name;
}

/** The first name, truncated to fit a button. */
export function formatShortName({ firstName }: Patient): string {
  const start = [...firstName].slice(0, MAX_SHORT_NAME_LENGTH).join('');
  return isolateName(start === firstName ? start : `${start.trimEnd()}…`);
}

/** "Meera, 34, female". */
export function formatPatient({ firstName, age, sex }: Patient): string {
  return `${isolateName(firstName)}, ${age}, ${sex}`;
}
