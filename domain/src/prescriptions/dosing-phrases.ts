// Neutral wording for the chips. It depends on the form alone, never on the medicine, because
// proposing a dose would be medical advice.

const DOSE_PHRASES_BY_FORM: [form: RegExp, phrases: string[]][] = [
  [/\btab/i, ['half a tablet', '1 tablet', '2 tablets']],
  [/\bcap/i, ['1 capsule', '2 capsules']],
  [/oral (solution|suspension)|syrup/i, ['2.5 mL', '5 mL', '10 mL']],
  [/injection/i, ['1 injection', '2 injections']],
  [/shampoo|wash|soap/i, ['a small amount', 'enough to lather']],
  [
    /cream|ointment|gel|lotion|foam|paste|topical|lacquer|oil/i,
    ['thin layer', 'pea-sized amount', '1 fingertip unit', 'generous layer'],
  ],
];

export const FREQUENCY_PHRASES = [
  'every morning',
  'at night',
  'once a day',
  'twice a day',
  'three times a day',
  'when needed',
];

export const DURATION_DAY_COUNTS = [5, 7, 14, 30, 90];

/** Empty for a form that has no common wording, whose dose is typed. */
export function listDosePhrases(form: string): string[] {
  return DOSE_PHRASES_BY_FORM.find(([pattern]) => pattern.test(form))?.[1] ?? [];
}
