import { walletRoutes } from '@loupe/domain/wallet/routes';
import type { Wallet } from '@loupe/domain/wallet/schemas';
import { queryOptions, useInfiniteQuery, useQuery } from '@tanstack/react-query';

import type { AccountCore } from './account';
import { useAccount } from './account-context';
import { createPagedQueryOptions, refreshQueries } from './query-client';

/** Every wallet query is under this key, so that all amounts on a screen refresh together. */
export const WALLET_KEY = ['wallet'];
export const BANK_ACCOUNTS_KEY = [...WALLET_KEY, 'bank-accounts'];
const BALANCES_KEY = [...WALLET_KEY, 'balances'];

// A visit is two entries and one row, so this is about 25 rows.
const TRANSACTION_PAGE_SIZE = 50;

function createBalancesQueryOptions(api: AccountCore['api']) {
  return queryOptions({
    queryKey: BALANCES_KEY,
    queryFn: () => api.callRoute(walletRoutes.get, {}),
  });
}

export function prefetchBalances({ api, queryClient }: AccountCore): void {
  void queryClient.prefetchQuery(createBalancesQueryOptions(api));
}

export function useWallet() {
  return useQuery(createBalancesQueryOptions(useAccount().api));
}

export function useTransactions(month: string) {
  const { api } = useAccount();
  return useInfiniteQuery(
    createPagedQueryOptions([...WALLET_KEY, 'transactions', month], (cursor) =>
      api.callRoute(walletRoutes.listTransactions, {
        query: { month, cursor, limit: TRANSACTION_PAGE_SIZE },
      }),
    ),
  );
}

export function usePendingEarnings() {
  const { api } = useAccount();
  return useInfiniteQuery(
    createPagedQueryOptions([...WALLET_KEY, 'pending'], (cursor) =>
      api.callRoute(walletRoutes.listPending, { query: { cursor } }),
    ),
  );
}

export function useMonthlyHistory(lastMonth: string) {
  const { api } = useAccount();
  return useQuery({
    queryKey: [...WALLET_KEY, 'months', lastMonth],
    queryFn: () => api.callRoute(walletRoutes.getMonths, { query: { lastMonth } }),
  });
}

/** The earliest month that has history, or `currentMonth` while none is known. */
export function useFirstMonth(currentMonth: string): string {
  return useMonthlyHistory(currentMonth).data?.firstMonth ?? currentMonth;
}

export function useRefreshWallet(): () => Promise<void> {
  const { queryClient } = useAccount();
  return () => refreshQueries(queryClient, WALLET_KEY);
}

export function subscribeToWallet({ socket, clock, queryClient }: AccountCore): void {
  const refreshWallet = () => void refreshQueries(queryClient, WALLET_KEY);

  socket.addListener('withdrawal.updated', refreshWallet);
  socket.addListener(
    'bank_account.updated',
    () => void refreshQueries(queryClient, BANK_ACCOUNTS_KEY),
  );
  // Completing a visit posts its earning, and a refunded visit stays completed.
  socket.addListener('booking.updated', ({ status }) => {
    if (status === 'completed') refreshWallet();
  });
  // A refund of a locked visit sends this notification but no `booking.updated`.
  socket.addListener('notification.new', ({ type }) => {
    if (type === 'payout') refreshWallet();
  });
  clock.store.subscribe(({ now }) => {
    const balances = queryClient.getQueryState<Wallet>(BALANCES_KEY);
    // `isInvalidated` stays set until a refetch succeeds, so later ticks do not restart it.
    if (!balances?.data?.nextReleaseAt || balances.isInvalidated) return;
    if (now >= Date.parse(balances.data.nextReleaseAt)) refreshWallet();
  });
}
