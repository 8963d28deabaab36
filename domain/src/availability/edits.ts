// The edits that the app offers. Each returns a new list and leaves its arguments unchanged.
import { addCalendarDays } from '../time/calendar';
import { doesRangeContain, subtractRange } from './ranges';
import type { OverrideInput, RuleInput } from './schemas';

/** The same override on every date from `from` to `to`, such as a holiday. */
export type OverridePeriod = Omit<OverrideInput, 'date'> & { from: string; to: string };

/** Replaces the rules of `targetWeekdays` with those of `sourceWeekday`. */
export function copyRules(
  rules: RuleInput[],
  sourceWeekday: number,
  targetWeekdays: number[],
): RuleInput[] {
  const sourceRules = rules.filter(({ weekday }) => weekday === sourceWeekday);
  const copies = targetWeekdays.flatMap((weekday) =>
    sourceRules.map(({ startMin, endMin }) => ({ weekday, startMin, endMin })),
  );
  return [...rules.filter(({ weekday }) => !targetWeekdays.includes(weekday)), ...copies];
}

/**
 * The period's time is cut out of earlier blocks, because hours that are added during a holiday
 * would otherwise give no open slot. Added hours replace the earlier ones that they contain.
 */
export function addPeriod(overrides: OverrideInput[], period: OverridePeriod): OverrideInput[] {
  const { from, to, ...fields } = period;
  const result = overrides.flatMap((override) => {
    if (!isDateInPeriod(override.date, period)) return [override];
    if (override.kind === 'block') return subtractRange(override, period);
    return period.kind === 'add' && doesRangeContain(period, override) ? [] : [override];
  });
  for (let date = from; date <= to; date = addCalendarDays(date, 1)) {
    result.push({ ...fields, date });
  }
  return result;
}

export function removePeriod(overrides: OverrideInput[], period: OverridePeriod): OverrideInput[] {
  return overrides.filter(
    (override) =>
      !isDateInPeriod(override.date, period) || getGroupKey(override) !== getGroupKey(period),
  );
}

/** Joins equal overrides on consecutive dates. `overrides` must be sorted by date. */
export function groupIntoPeriods(overrides: OverrideInput[]): OverridePeriod[] {
  const periods: OverridePeriod[] = [];
  const latestPeriodByKey = new Map<string, OverridePeriod>();
  for (const override of overrides) {
    const { date, kind, startMin, endMin } = override;
    const latestPeriod = latestPeriodByKey.get(getGroupKey(override));
    if (latestPeriod && date <= addCalendarDays(latestPeriod.to, 1)) {
      latestPeriod.to = date;
    } else {
      const period = { kind, startMin, endMin, from: date, to: date };
      periods.push(period);
      latestPeriodByKey.set(getGroupKey(override), period);
    }
  }
  return periods;
}

function getGroupKey({ kind, startMin, endMin }: Omit<OverrideInput, 'date'>): string {
  return `${kind}:${startMin}:${endMin}`;
}

function isDateInPeriod(date: string, { from, to }: OverridePeriod): boolean {
  return from <= date && date <= to;
}
