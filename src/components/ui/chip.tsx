import { StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing } from '@/constants/theme';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

type ChipProps = Omit<TouchableProps, 'children' | 'style'> & {
  label: string;
  icon?: IconName;
  /** Set it, true or false, on a chip that is one of several choices. Omit it on an action. */
  isSelected?: boolean;
};

export function Chip({ label, icon, isSelected, ...props }: ChipProps) {
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      style={[styles.chip, isSelected && styles.selected]}
      {...props}
    >
      {icon && <Icon name={icon} size={17} color={isSelected ? 'inverseText' : 'accent'} />}
      <Text
        variant="small"
        weight="semibold"
        color={isSelected ? 'inverseText' : 'text'}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.field,
  },
  selected: { backgroundColor: colors.accent },
  label: { flexShrink: 1 },
});
