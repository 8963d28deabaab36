import { useKeyboardState, useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardProvider,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';

export function useKeyboardHeight(): number {
  return useKeyboardState(({ height }) => height);
}

/** Grows by the distance that a `StackScreen`'s footer rises with the keyboard. */
export function KeyboardSpacer() {
  const { bottom: bottomInset } = useSafeAreaInsets();
  // `height` is a translation, so it is negative while the keyboard is open.
  const { height, progress } = useReanimatedKeyboardAnimation();
  const style = useAnimatedStyle(() => ({
    height: Math.max(0, -height.value - progress.value * bottomInset),
  }));
  return <Animated.View style={style} />;
}
