// The edits that the app offers. Each returns a new list and leaves its arguments unchanged.
import { addCalendarDays } from '../time/calendar';
import { ALL_DAY, doRangesOverlap, isRangeCovered, subtractRange } from './ranges';
import type { MinuteRange, OverrideInput, RuleInput } from './schemas';

/** The same override on every date from `from` to `to`, such as a holiday. */
export type OverridePeriod = Omit<OverrideInput, 'date'> & { from: string; to: string };

const EVENING: MinuteRange = { startMin: 18 * 60, endMin: 21 * 60 };
const MORNING: MinuteRange = { startMin: 9 * 60, endMin: 12 * 60 };
const AFTERNOON: MinuteRange = { startMin: 14 * 60, endMin: 17 * 60 };

/** The range that a form opens with. It avoids `takenRanges` if it can. */
export function suggestRange(takenRanges: MinuteRange[]): MinuteRange {
  const isFree = (range: MinuteRange) =>
    !takenRanges.some((taken) => doRangesOverlap(taken, range));
  return [EVENING, MORNING, AFTERNOON].find(isFree) ?? EVENING;
}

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
  const { kind, startMin, endMin } = period;
  const keptOverrides = overrides.flatMap((override) => {
    if (!isDateInPeriod(override.date, period)) return [override];
    if (override.kind === 'block') return subtractRange(override, period);
    return period.kind === 'add' && isRangeCovered(override, [period]) ? [] : [override];
  });
  return [...keptOverrides, ...listDates(period).map((date) => ({ date, kind, startMin, endMin }))];
}

/** Removing the hours that were cut out of a day off makes it a whole day off again. */
export function removePeriod(overrides: OverrideInput[], period: OverridePeriod): OverrideInput[] {
  let result = overrides.filter(
    (override) =>
      !isDateInPeriod(override.date, period) || getGroupKey(override) !== getGroupKey(period),
  );
  if (period.kind === 'block') return result;

  for (const date of listDates(period)) {
    const blocks = result.filter((override) => override.date === date && override.kind === 'block');
    if (blocks.length > 0 && isRangeCovered(ALL_DAY, [...blocks, period])) {
      result = addPeriod(result, { ...ALL_DAY, kind: 'block', from: date, to: date });
    }
  }
  return result;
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

function listDates({ from, to }: OverridePeriod): string[] {
  const dates: string[] = [];
  for (let date = from; date <= to; date = addCalendarDays(date, 1)) dates.push(date);
  return dates;
}

function isDateInPeriod(date: string, { from, to }: OverridePeriod): boolean {
  return from <= date && date <= to;
}
