import type { Page } from '@loupe/domain/api/page';
import type { BankAccountInput } from '@loupe/domain/wallet/bank-account-input';
import { bankAccountRoutes } from '@loupe/domain/wallet/routes';
import { MAX_BANK_ACCOUNT_COUNT } from '@loupe/domain/wallet/rules';
import type { BankAccount } from '@loupe/domain/wallet/schemas';
import { type QueryClient, useMutation, useQuery } from '@tanstack/react-query';

import { useAccount } from './account-context';
import { refreshQueries } from './query-client';
import { BANK_ACCOUNTS_KEY } from './wallet';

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
    onSuccess: (account) => replaceCachedAccount(queryClient, account.id, account),
    meta: { showsErrorInline: true },
  });
}

export function useRemoveBankAccount(id: string) {
  const { api, queryClient } = useAccount();
  return useMutation({
    mutationFn: () => api.callRoute(bankAccountRoutes.remove, { params: { id } }),
    onSuccess: () => replaceCachedAccount(queryClient, id, null),
  });
}

/** Applies a confirmed change at once, so that the list is right even if its refetch fails. */
function replaceCachedAccount(queryClient: QueryClient, id: string, account: BankAccount | null) {
  queryClient.setQueryData<Page<BankAccount>>(BANK_ACCOUNTS_KEY, (page) => {
    if (!page) return undefined;
    const otherAccounts = page.items.filter((item) => item.id !== id);
    return { ...page, items: account ? [...otherAccounts, account] : otherAccounts };
  });
  void refreshQueries(queryClient, BANK_ACCOUNTS_KEY);
}
