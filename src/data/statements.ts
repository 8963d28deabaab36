import { statementRoutes } from '@loupe/domain/wallet/routes';
import type { Period } from '@loupe/domain/wallet/schemas';
import { getStatementFileName } from '@loupe/domain/wallet/statement';
import { useMutation, useQuery } from '@tanstack/react-query';

import { shareCsv } from '@/lib/csv-sharing';
import { shareHtmlAsPdf } from '@/lib/printing';

import { useAccount } from './account-context';
import { WALLET_KEY } from './wallet';

export function usePeriodSummary(period: Period) {
  const { api } = useAccount();
  return useQuery({
    queryKey: [...WALLET_KEY, 'summary', period],
    queryFn: () => api.callRoute(statementRoutes.getSummary, { query: period }),
    meta: { isTransient: true },
  });
}

export function useShareStatement(period: Period, format: 'csv' | 'pdf') {
  const { api } = useAccount();
  const fileName = getStatementFileName(period, format);
  return useMutation({
    mutationFn: async () =>
      format === 'csv'
        ? shareCsv(await api.callRoute(statementRoutes.getCsv, { query: period }), fileName)
        : shareHtmlAsPdf(await api.callRoute(statementRoutes.getHtml, { query: period }), fileName),
  });
}
