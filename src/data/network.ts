import { healthRoute } from '@loupe/domain/api/health';
import type { Refusal } from '@loupe/domain/api/refusal';
import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

let isCheckPending = false;

/** "Online" means that the server answers, not only that the device has a network. */
export function startNetworkMonitor(apiUrl: string): void {
  NetInfo.configure({
    useNativeReachability: false,
    reachabilityUrl: apiUrl + healthRoute.path,
    reachabilityTest: async (response) => response.ok,
  });
  NetInfo.addEventListener(({ isInternetReachable }) => {
    // Null means that a check is in flight, so the last known state stands.
    if (isInternetReachable !== null) onlineManager.setOnline(isInternetReachable);
  });
}

/** Checks reachability now. Call it when a request or the socket contradicts the known state. */
export function recheckNetwork(): void {
  // Each refresh cancels the check in flight, so a burst of failures must start only one.
  if (isCheckPending) return;
  isCheckPending = true;
  void NetInfo.refresh().finally(() => (isCheckPending = false));
}

function subscribeToNetwork(onChange: () => void): () => void {
  return onlineManager.subscribe(onChange);
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToNetwork, () => onlineManager.isOnline());
}

/**
 * The one way to disable an action while offline: pass the result to the control's `refusal`.
 * `action` completes the sentence "Reconnect to …".
 */
export function useOfflineRefusal(action: string): Refusal | null {
  const isOnline = useIsOnline();
  return isOnline ? null : { code: 'offline', message: `You're offline. Reconnect to ${action}.` };
}
