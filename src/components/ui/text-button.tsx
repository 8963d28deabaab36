import { StyleSheet } from 'react-native';

import { sizes, spacing } from '@/constants/theme';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

type TextButtonProps = Omit<TouchableProps, 'children'> & { label: string; icon?: IconName };

export function TextButton({ label, icon, style, ...props }: TextButtonProps) {
  const color = props.disabled ? 'secondaryText' : 'accent';
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...props}>
      {icon && <Icon name={icon} size={18} color={color} />}
      <Text weight="semibold" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
  },
  label: { flexShrink: 1 },
});
