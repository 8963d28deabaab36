import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { animation } from '@/constants/theme';

import { spaceKeyProps } from './space-key-props';

export type TouchableProps = Omit<PressableProps, 'style'> & {
  style?: StyleProp<ViewStyle>;
  /** Replaces the default dimming while pressed. */
  pressedStyle?: StyleProp<ViewStyle>;
};

/** The base of every control: a button role, and visible feedback while pressed. */
export function Touchable({ style, pressedStyle = styles.dimmed, ...props }: TouchableProps) {
  const isMotionReduced = useReducedMotion();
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
