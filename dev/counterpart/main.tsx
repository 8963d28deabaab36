import { MutationCache, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';

import { CounterpartPage } from './page';

const POLL_INTERVAL_MS = 1500;

const queryClient: QueryClient = new QueryClient({
  mutationCache: new MutationCache({ onSettled: () => queryClient.invalidateQueries() }),
  defaultOptions: {
    queries: { networkMode: 'always', refetchInterval: POLL_INTERVAL_MS, retry: false },
    mutations: { networkMode: 'always' },
  },
});

createRoot(document.getElementById('root') as HTMLElement).render(
  <QueryClientProvider client={queryClient}>
    <CounterpartPage />
  </QueryClientProvider>,
);
