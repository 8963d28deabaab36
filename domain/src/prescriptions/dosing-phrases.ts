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

const ONCE_A_WEEK = /\b(once|(one|1) day) (weekly|(a|in a|per|every|each) week)\b/i;
const WEEKLY = /\bweekly\b|(\b(?<!for )(a|per|every|each|other) |\/ ?)(week|wk)\b/i;
// No fixed set of weekdays fits "2-3 times a week", "5 days a week" or "daily, less each week".
const NO_FIXED_WEEKDAYS =
  /\b(daily|nightly|a day|weekends?|needed|up to)\b|\d ?(-|–|to|or) ?\d|\b(once|twice|two) (to|or) |\b([4-7]|four|five|six) ?(times|x|days|nights)\b/i;
const WEEKDAY = /\b(sun|mon|tues?|wed(nes)?|thu(rs)?|fri|sat(ur)?)(days?)?\b/gi;
const DAYS_PER_WEEK: [frequency: RegExp, dayCount: number][] = [
  [/\b(twice|(two|2) ?(times|x|days|nights))\b/i, 2],
  [/\b(thrice|(three|3) ?(times|x|days|nights))\b/i, 3],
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

function countWeekdays(frequency: string): number {
  return frequency.match(WEEKDAY)?.length ?? 0;
}

function countRequiredWeekdays(frequency: string): number {
  if (ONCE_A_WEEK.test(frequency)) return 1;
  if (!WEEKLY.test(frequency) || NO_FIXED_WEEKDAYS.test(frequency)) return 0;
  return DAYS_PER_WEEK.find(([pattern]) => pattern.test(frequency))?.[1] ?? 1;
}

/** A weekly medicine that is taken daily by mistake can be fatal, so it names its weekdays. */
export function isWeekdayMissing(frequency: string): boolean {
  return countWeekdays(frequency) < countRequiredWeekdays(frequency);
}

/** Completes a typed weekly frequency with `weekdayName`, or replaces any other frequency. */
export function addWeekday(frequency: string, weekdayName: string): string {
  if (!isWeekdayMissing(frequency)) return `once a week on ${weekdayName}`;
  return `${frequency.trim()} ${countWeekdays(frequency) > 0 ? 'and' : 'on'} ${weekdayName}`;
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
