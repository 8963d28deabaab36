import { AccessibilityInfo } from 'react-native';
import { createStore, useStore } from 'zustand';

// One subscription serves every control on screen.
const store = createStore(() => false);
void AccessibilityInfo.isReduceMotionEnabled().then(store.setState);
AccessibilityInfo.addEventListener('reduceMotionChanged', store.setState);

export function useIsMotionReduced(): boolean {
  return useStore(store);
}
