import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { getErrorMessage } from '@/api/errors';

import { Button } from './button';
import { EmptyState } from './empty-state';
import { Skeleton } from './skeleton';

type QueryStatus = Pick<UseQueryResult, 'error' | 'isPaused'> & { refetch: () => Promise<unknown> };

/** The offline, error or loading state of a query that has no data yet. */
export function QueryFallback({ query }: { query: QueryStatus }) {
  if (query.isPaused) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title="You're offline"
        message="This isn't saved on your phone yet. It will load when you reconnect."
      />
    );
  }
  if (query.error) {
    return (
      <EmptyState icon="alert" title="This didn't load" message={getErrorMessage(query.error)}>
        <Button label="Retry" variant="secondary" onPress={() => void query.refetch()} />
      </EmptyState>
    );
  }
  return <Skeleton />;
}

type QueryViewProps<Data> = {
  query: QueryStatus & { data: Data | undefined };
  children: (data: Data) => ReactNode;
};

/** Renders a query's data, cached or fresh, or else its fallback state. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>) {
  return query.data === undefined ? <QueryFallback query={query} /> : children(query.data);
}
