import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Calls `onDismiss` for Android's back button. The component that mounted last receives it. */
export function useDismissKey(onDismiss: () => void, isEnabled = true): void {
  const handleBackPress = useEffectEvent(() => {
    onDismiss();
    return true;
  });
  useEffect(() => {
    if (!isEnabled) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, [isEnabled]);
}
