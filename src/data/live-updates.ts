import { onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import type { Account } from './account';
import { subscribeToBookings } from './bookings/queries';
import { recheckNetwork } from './network';
import { subscribeToNotifications } from './notifications';
import { refreshQueries } from './query-client';
import { subscribeToWallet } from './wallet';

/** Connects the socket and applies its events to the cache. Returns the function that stops it. */
export function startLiveUpdates(account: Account): () => void {
  const { api, socket, clock, queryClient } = account;

  socket.addListener('ready', ({ now }) => {
    clock.syncClock(now);
    // The server has just answered, whatever the device reports about its network.
    onlineManager.setOnline(true);
    // The server does not replay the events of a disconnection, so any query may be stale.
    void refreshQueries(queryClient);
  });
  socket.addListener('pong', ({ now }) => {
    clock.syncClock(now);
    // An image request cannot wait for a refresh. If this one fails, the next pong repeats it.
    api.getValidAccessToken().catch(() => undefined);
  });
  socket.addListener('disconnected', () => {
    if (onlineManager.isOnline()) recheckNetwork();
  });

  subscribeToBookings(account);
  subscribeToNotifications(account);
  subscribeToWallet(account);

  const removeNetworkListener = onlineManager.subscribe(() => socket.checkConnection());
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') socket.checkConnection();
  });
  socket.connect();

  return () => {
    removeNetworkListener();
    appStateSubscription.remove();
    socket.close();
  };
}
