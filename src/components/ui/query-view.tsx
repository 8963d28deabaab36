import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { getErrorMessage, hasErrorCode } from '@/api/errors';

import { Button } from './button';
import { EmptyState } from './empty-state';
import { Skeleton, type SkeletonLayout } from './skeleton';

type QueryStatus = Pick<UseQueryResult, 'error' | 'isPaused'> & { refetch: () => Promise<unknown> };

export type QueryFallbackProps = { query: QueryStatus; skeleton?: SkeletonLayout };

/** The offline, error or loading state of a query that has no data yet. */
export function QueryFallback({ query, skeleton }: QueryFallbackProps) {
  if (query.isPaused) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title="You're offline"
        message="This isn't saved on your phone yet. It will load when you reconnect."
      />
    );
  }
  if (hasErrorCode(query.error, 'not_found')) {
    return (
      <EmptyState
        icon="search"
        title="We can't find that"
        message="The link may be old, or meant for another account."
      />
    );
  }
  if (query.error) {
    return (
      <EmptyState icon="alert" title="This didn't load" message={getErrorMessage(query.error)}>
        <Button
          label="Retry"
          icon="refresh"
          size="compact"
          variant="secondary"
          onPress={() => void query.refetch()}
        />
      </EmptyState>
    );
  }
  return <Skeleton layout={skeleton} />;
}

type QueryViewProps<Data> = QueryFallbackProps & {
  query: { data: Data | undefined };
  children: (data: Data) => ReactNode;
};

/** Renders a query's data, cached or fresh, or else its fallback state. */
export function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>) {
  if (query.data === undefined) return <QueryFallback query={query} skeleton={skeleton} />;
  return children(query.data);
}
