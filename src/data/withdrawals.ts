import { withdrawalRoutes } from '@loupe/domain/wallet/routes';
import type { Withdrawal, WithdrawalRequest } from '@loupe/domain/wallet/schemas';
import { useMutation, useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useAccount } from './account-context';
import { useRefreshWallet, WALLET_KEY } from './wallet';

const WITHDRAWALS_KEY = [...WALLET_KEY, 'withdrawals'];

function useRecentWithdrawals(): Withdrawal[] {
  const { api } = useAccount();
  const { data } = useQuery({
    queryKey: WITHDRAWALS_KEY,
    queryFn: () => api.callRoute(withdrawalRoutes.list, {}),
  });
  return data?.items ?? [];
}

export function useLatestWithdrawal(): Withdrawal | undefined {
  return useRecentWithdrawals()[0];
}

export function useWithdrawal(id: string) {
  const { api } = useAccount();
  const listedWithdrawal = useRecentWithdrawals().find((withdrawal) => withdrawal.id === id);
  return useQuery({
    queryKey: [...WITHDRAWALS_KEY, id],
    queryFn: () => api.callRoute(withdrawalRoutes.get, { params: { id } }),
    placeholderData: listedWithdrawal,
  });
}

/** While the caller stays mounted, repeating a request returns the withdrawal that it first made. */
export function useRequestWithdrawal() {
  const { api, queryClient } = useAccount();
  const refreshWallet = useRefreshWallet();
  const [keyPrefix] = useState(() => randomUUID());
  return useMutation({
    mutationFn(body: WithdrawalRequest) {
      const idempotencyKey = `${keyPrefix}:${body.bankAccountId}:${body.amountMinor}`;
      return api.callRoute(withdrawalRoutes.create, { body, idempotencyKey });
    },
    onSuccess: (withdrawal) =>
      queryClient.setQueryData([...WITHDRAWALS_KEY, withdrawal.id], withdrawal),
    // After an error too: the reply may have been lost, or the balance on screen may be stale.
    onSettled: () => void refreshWallet(),
    meta: { showsErrorInline: true },
  });
}
