import type { Patient } from './schemas';

/** "Meera, 34, female". */
export function formatPatient({ firstName, age, sex }: Patient): string {
  return `${firstName}, ${age}, ${sex}`;
}
