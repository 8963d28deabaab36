import { formatMinuteRange } from '@loupe/domain/availability/format';
import { splitRange } from '@loupe/domain/availability/ranges';
import type { Availability, RuleInput } from '@loupe/domain/availability/schemas';
import { formatCount } from '@loupe/domain/text/plural';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { IconButton } from '@/components/ui/icon-button';
import { Sheet } from '@/components/ui/sheet';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';
import { spacing } from '@/constants/theme';
import { useProfile } from '@/data/profile';

import { CopyDayForm } from './copy-day-form';
import { RuleForm } from './rule-form';
import type { Day } from '@/components/ui/weekdays';

type OpenSheet = { type: 'copy' } | { type: 'rule'; rule?: RuleInput };

export function DayHours({ availability, day }: { availability: Availability; day: Day }) {
  const { slotMinutes } = useProfile();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const closeSheet = () => setSheet(null);
  const rules = availability.rules.filter(({ weekday }) => weekday === day.weekday);
  const slotCount = rules.flatMap((rule) => splitRange(rule, slotMinutes)).length;
  const hasRules = rules.length > 0;

  return (
    <Column gap="xs" style={styles.day}>
      <Row wrap>
        <Column style={styles.name}>
          <Text variant="subheading">{day.name}</Text>
          <Text variant="small" color="secondaryText">
            {hasRules ? formatCount(slotCount, 'slot') : 'No hours'}
          </Text>
        </Column>
        <Row>
          {hasRules && (
            <IconButton
              icon="copy-outline"
              label={`Copy ${day.name} to other days`}
              variant="plain"
              onPress={() => setSheet({ type: 'copy' })}
            />
          )}
          <TextButton
            icon="add"
            label="Add"
            aria-label={`Add hours on ${day.name}`}
            onPress={() => setSheet({ type: 'rule' })}
          />
        </Row>
      </Row>
      {hasRules && (
        <Row wrap>
          {rules.map((rule) => (
            <Chip
              key={rule.startMin}
              label={formatMinuteRange(rule)}
              aria-label={`Edit ${day.name} ${formatMinuteRange(rule)}`}
              onPress={() => setSheet({ type: 'rule', rule })}
            />
          ))}
        </Row>
      )}
      {sheet?.type === 'rule' && (
        <Sheet
          title={sheet.rule ? 'Edit hours' : 'Add hours'}
          subtitle={`Every ${day.name}`}
          hasForm
          onClose={closeSheet}
        >
          <RuleForm
            availability={availability}
            weekday={day.weekday}
            rule={sheet.rule}
            onSaved={closeSheet}
          />
        </Sheet>
      )}
      {sheet?.type === 'copy' && (
        <Sheet
          title={`Copy ${day.name} to other days`}
          subtitle="This replaces their current hours."
          onClose={closeSheet}
        >
          <CopyDayForm
            availability={availability}
            sourceWeekday={day.weekday}
            onSaved={closeSheet}
          />
        </Sheet>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  name: { flexGrow: 1 },
  day: { paddingVertical: spacing.md },
});
