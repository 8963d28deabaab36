// A browser keeps the focused input above the keyboard by itself, and reports no keyboard events.
export { Fragment as KeyboardProvider } from 'react';
export {
  KeyboardAvoidingView,
  ScrollView as KeyboardAwareScrollView,
  View as KeyboardSpacer,
  View as KeyboardStickyView,
} from 'react-native';

export function useKeyboardHeight(): number {
  return 0;
}
