import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { animation } from '@/constants/theme';
import { useIsMotionReduced } from '@/hooks/use-is-motion-reduced';

import { spaceKeyProps } from './space-key-props';

export type TouchableProps = Omit<PressableProps, 'style'> & {
  style?: StyleProp<ViewStyle>;
  /** Replaces the default dimming while pressed. */
  pressedStyle?: StyleProp<ViewStyle>;
};

/** The base of every control: a button role, and visible feedback while pressed. */
export function Touchable({ style, pressedStyle = styles.dimmed, ...props }: TouchableProps) {
  const isMotionReduced = useIsMotionReduced();
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        style,
        pressed && pressedStyle,
        pressed && !isMotionReduced && styles.scaled,
      ]}
      {...spaceKeyProps}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  dimmed: { opacity: animation.pressedOpacity },
  scaled: { transform: [{ scale: animation.pressedScale }] },
});
