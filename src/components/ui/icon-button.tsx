import { StyleSheet } from 'react-native';

import { colors, radii, shadows, sizes } from '@/constants/theme';

import { CountBadge } from './count-badge';
import { Icon, type IconName } from './icon';
import { Touchable, type TouchableProps } from './touchable';

type IconButtonProps = Omit<TouchableProps, 'children'> & {
  icon: IconName;
  label: string;
  variant?: 'raised' | 'plain';
  badgeCount?: number;
};

export function IconButton(props: IconButtonProps) {
  const { icon, label, variant = 'raised', badgeCount = 0, style, ...touchableProps } = props;
  const enabledColor = variant === 'raised' ? 'text' : 'secondaryText';
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, variant === 'raised' && styles.raised, style]}
      {...touchableProps}
    >
      <Icon name={icon} size={22} color={props.disabled ? 'outline' : enabledColor} />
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
