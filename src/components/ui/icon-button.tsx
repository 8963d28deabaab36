import { StyleSheet } from 'react-native';

import { colors, radii, shadows, sizes } from '@/constants/theme';

import { CountBadge } from './count-badge';
import { Icon, type IconName } from './icon';
import { Touchable, type TouchableProps } from './touchable';

const ICON_COLORS = {
  raised: { enabled: 'text', disabled: 'outline' },
  plain: { enabled: 'secondaryText', disabled: 'outline' },
  primary: { enabled: 'inverseText', disabled: 'secondaryText' },
} as const;

type IconButtonProps = Omit<TouchableProps, 'children'> & {
  icon: IconName;
  label: string;
  variant?: keyof typeof ICON_COLORS;
  badgeCount?: number;
};

export function IconButton(props: IconButtonProps) {
  const { icon, label, variant = 'raised', badgeCount = 0, style, ...touchableProps } = props;
  const state = props.disabled ? 'disabled' : 'enabled';
  return (
    <Touchable
      aria-label={label}
      style={[
        styles.button,
        variant === 'raised' && styles.raised,
        variant === 'primary' && primaryStyles[state],
        style,
      ]}
      {...touchableProps}
    >
      <Icon name={icon} size={22} color={ICON_COLORS[variant][state]} />
      <CountBadge count={badgeCount} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  raised: { backgroundColor: colors.card, boxShadow: shadows.card },
});

const primaryStyles = StyleSheet.create({
  enabled: { backgroundColor: colors.accent },
  disabled: { backgroundColor: colors.divider },
});
