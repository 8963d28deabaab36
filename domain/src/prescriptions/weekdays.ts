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
