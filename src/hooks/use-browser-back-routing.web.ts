import { useFocusEffect } from 'expo-router';

import { navigateBack } from '@/lib/navigation';

function handleNavigation(event: NavigateEvent): void {
  const currentIndex = window.navigation.currentEntry?.index ?? 0;
  const isBack = event.navigationType === 'traverse' && event.destination.index < currentIndex;
  if (!isBack || !event.userInitiated || !event.cancelable) return;
  event.preventDefault();
  navigateBack();
}

function subscribeToNavigation(): () => void {
  window.navigation?.addEventListener('navigate', handleNavigation);
  return () => window.navigation?.removeEventListener('navigate', handleNavigation);
}

/**
 * Turns the browser's Back button into the router's back action while the screen is focused. By
 * itself the button resets the whole navigation state, which `usePreventRemove` never hears of.
 */
export function useBrowserBackRouting(): void {
  useFocusEffect(subscribeToNavigation);
}
