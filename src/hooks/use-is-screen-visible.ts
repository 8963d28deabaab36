import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** False while another screen covers this one, or the app is not in the foreground. */
export function useIsScreenVisible(): boolean {
  const appState = useSyncExternalStore(subscribeToAppState, () => AppState.currentState);
  return useIsFocused() && appState === 'active';
}
