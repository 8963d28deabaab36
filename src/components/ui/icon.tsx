import Ionicons from '@expo/vector-icons/Ionicons';

import { type ColorName, colors } from '@/constants/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

type IconProps = { name: IconName; size?: number; color?: ColorName };

/** Decorative: the control or text beside an icon carries its meaning. */
export function Icon({ name, size = 20, color = 'text' }: IconProps) {
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
