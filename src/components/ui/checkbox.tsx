import { StyleSheet } from 'react-native';

import { sizes, spacing } from '@/constants/theme';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

type CheckboxProps = { label: string; isChecked: boolean; onChange: (isChecked: boolean) => void };

export function Checkbox({ label, isChecked, onChange }: CheckboxProps) {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={styles.row}
    >
      <Icon
        name={isChecked ? 'checkbox' : 'square-outline'}
        size={26}
        color={isChecked ? 'accent' : 'secondaryText'}
      />
      <Text style={styles.label}>{label}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  label: { flex: 1 },
});
