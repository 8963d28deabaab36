import { createFieldRefusal, type Refusal } from '../api/refusal';
import { formatMinuteOfDay, WEEKDAY_NAMES } from '../time/format';
import type { MinuteRange, RuleInput } from './schemas';

export function doRangesOverlap(first: MinuteRange, second: MinuteRange): boolean {
  return first.startMin < second.endMin && second.startMin < first.endMin;
}

export function doesRangeContain(outer: MinuteRange, inner: MinuteRange): boolean {
  return outer.startMin <= inner.startMin && inner.endMin <= outer.endMin;
}

/** "10:00 am–11:00 am". */
export function formatMinuteRange({ startMin, endMin }: MinuteRange): string {
  return `${formatMinuteOfDay(startMin)}–${formatMinuteOfDay(endMin)}`;
}

export function checkRuleOverlap(rules: RuleInput[]): Refusal | null {
  for (const [index, rule] of rules.entries()) {
    const earlier = rules
      .slice(0, index)
      .find((other) => other.weekday === rule.weekday && doRangesOverlap(other, rule));
    if (earlier) {
      const weekday = WEEKDAY_NAMES[rule.weekday];
      const message = `${weekday} ${formatMinuteRange(rule)} overlaps ${formatMinuteRange(earlier)}.`;
      return createFieldRefusal('rules_overlap', `rules.${index}`, message);
    }
  }
  return null;
}
