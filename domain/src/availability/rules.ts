import { createFieldRefusal, type Refusal } from '../api/refusal';
import { WEEKDAY_NAMES } from '../time/format';
import { formatMinuteRange } from './format';
import { doRangesOverlap } from './ranges';
import type { RuleInput } from './schemas';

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
