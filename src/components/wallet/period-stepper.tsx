import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';

type PeriodStepperProps = {
  unit: 'month' | 'year';
  title: string;
  subtitle?: string;
  hasPrevious: boolean;
  hasNext: boolean;
  onStep: (step: -1 | 1) => void;
};

export function PeriodStepper(props: PeriodStepperProps) {
  const { unit, title, subtitle, hasPrevious, hasNext, onStep } = props;
  return (
    <Column>
      <Row gap="xs" style={styles.stepper}>
        <IconButton
          icon="chevron-back"
          label={`Previous ${unit}`}
          variant="plain"
          disabled={!hasPrevious}
          onPress={() => onStep(-1)}
        />
        <Column fill aria-live="polite">
          <Text role="heading" aria-level={2} variant="subheading" align="center">
            {title}
          </Text>
        </Column>
        <IconButton
          icon="chevron-forward"
          label={`Next ${unit}`}
          variant="plain"
          disabled={!hasNext}
          onPress={() => onStep(1)}
        />
      </Row>
      {subtitle ? (
        <Column aria-live="polite">
          <Text variant="small" color="secondaryText" align="center">
            {subtitle}
          </Text>
        </Column>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  stepper: { marginHorizontal: -spacing.md, marginVertical: -spacing.sm, zIndex: 1 },
});
