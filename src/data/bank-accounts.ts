import type { BankAccountInput } from '@loupe/domain/wallet/bank-account-input';
import { bankAccountRoutes } from '@loupe/domain/wallet/routes';
import { MAX_BANK_ACCOUNT_COUNT } from '@loupe/domain/wallet/rules';
import { useMutation, useQuery } from '@tanstack/react-query';

import { useAccount } from './account-context';
import { refreshQueries } from './query-client';
import { WALLET_KEY } from './wallet';

const BANK_ACCOUNTS_KEY = [...WALLET_KEY, 'bank-accounts'];

export function useBankAccounts() {
  const { api } = useAccount();
  return useQuery({
    queryKey: BANK_ACCOUNTS_KEY,
    queryFn: () =>
      api.callRoute(bankAccountRoutes.list, { query: { limit: MAX_BANK_ACCOUNT_COUNT } }),
    select: ({ items }) => items,
  });
}

export function useAddBankAccount() {
  const { api, queryClient } = useAccount();
  return useMutation({
    mutationFn: ({ holderName, accountNumber, bankCode }: BankAccountInput) =>
      api.callRoute(bankAccountRoutes.add, { body: { holderName, accountNumber, bankCode } }),
    onSuccess: () => refreshQueries(queryClient, BANK_ACCOUNTS_KEY),
    meta: { showsErrorInline: true },
  });
}

export function useRemoveBankAccount(id: string) {
  const { api, queryClient } = useAccount();
  return useMutation({
    mutationFn: () => api.callRoute(bankAccountRoutes.remove, { params: { id } }),
    onSuccess: () => refreshQueries(queryClient, BANK_ACCOUNTS_KEY),
  });
}
