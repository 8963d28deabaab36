import type { Refusal } from '@loupe/domain/api/refusal';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { type ColorName, colors, radii, sizes, spacing } from '@/constants/theme';
import { useIsTextLarge } from '@/hooks/use-is-text-large';

import { Icon, type IconName } from './icon';
import { RefusalNote } from './refusal-note';
import { Column } from './stack';
import { Text } from './text';
import { Touchable } from './touchable';

type Palette = { text: ColorName; fill: ColorName; pressedFill: ColorName; border?: ColorName };

const PALETTES = {
  primary: { text: 'inverseText', fill: 'accent', pressedFill: 'accentDark' },
  secondary: { text: 'text', fill: 'card', pressedFill: 'field', border: 'outline' },
  tinted: { text: 'accentDark', fill: 'tint', pressedFill: 'outline' },
  inverse: { text: 'accent', fill: 'card', pressedFill: 'tint' },
  danger: { text: 'inverseText', fill: 'bad', pressedFill: 'accentDark' },
} satisfies Record<string, Palette>;
const DISABLED_PALETTE: Palette = {
  text: 'secondaryText',
  fill: 'divider',
  pressedFill: 'divider',
};

export type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof PALETTES;
  size?: 'regular' | 'compact';
  icon?: IconName;
  isLoading?: boolean;
  /** Disables the button and shows the reason above it. */
  refusal?: Refusal | null;
  /** For buttons that share one `RefusalNote`. */
  disabled?: boolean;
  /** Takes the spare width of a `Row`. */
  fill?: boolean;
  /** Replaces `label` for screen readers when the label alone is ambiguous. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export function Button(props: ButtonProps) {
  const { label, variant = 'primary', size = 'regular', icon, isLoading = false, refusal } = props;
  const isTextLarge = useIsTextLarge();
  const isDisabled = Boolean(props.disabled || refusal);
  const palette: Palette = isDisabled ? DISABLED_PALETTE : PALETTES[variant];
  const surface = {
    backgroundColor: colors[palette.fill],
    borderColor: colors[palette.border ?? 'transparent'],
  };

  return (
    <Column gap="sm" style={[styles.container, props.fill && styles.fill, props.style]}>
      <RefusalNote refusal={refusal} />
      <Touchable
        aria-label={props.accessibilityLabel ?? label}
        aria-busy={isLoading}
        disabled={isDisabled || isLoading}
        onPress={() => props.onPress()}
        style={[styles.button, styles[size], props.fill && styles.stretched, surface]}
        pressedStyle={{ backgroundColor: colors[palette.pressedFill] }}
      >
        {isLoading && <ActivityIndicator color={colors[palette.text]} aria-hidden />}
        {icon && !isLoading && !isTextLarge && <Icon name={icon} color={palette.text} />}
        <Text
          variant={size === 'regular' ? 'subheading' : 'body'}
          weight="semibold"
          color={palette.text}
          align="center"
          style={styles.label}
        >
          {label}
        </Text>
      </Touchable>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { maxWidth: '100%' },
  fill: { flexGrow: 1, flexShrink: 1 },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: radii.sheet,
    borderWidth: 1,
  },
  regular: { minHeight: sizes.control, paddingHorizontal: spacing.gutter },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  stretched: { paddingHorizontal: spacing.md },
  label: { flexShrink: 1 },
});
