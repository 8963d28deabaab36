import { walletRoutes } from '@loupe/domain/wallet/routes';
import { useQuery } from '@tanstack/react-query';

import type { Account } from './account';
import { useAccount } from './account-context';
import { refreshQueries } from './query-client';

const WALLET_KEY = ['wallet'];

export function useWallet() {
  const { api } = useAccount();
  return useQuery({ queryKey: WALLET_KEY, queryFn: () => api.callRoute(walletRoutes.get, {}) });
}

export function subscribeToWallet({ socket, queryClient }: Account): void {
  socket.addListener('booking.updated', ({ status }) => {
    if (status === 'completed') void refreshQueries(queryClient, WALLET_KEY);
  });
}
