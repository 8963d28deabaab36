import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { QueryFallback } from './query-view';
import type { SkeletonLayout } from './skeleton';

type NextPageLoaderProps = { query: UseInfiniteQueryResult; skeleton?: SkeletonLayout };

/** Fetches the next page once the query is idle, because a refetch would drop or cancel that fetch. */
export function NextPageLoader({ query, skeleton = ['card'] }: NextPageLoaderProps) {
  const { error, isPaused, fetchStatus, fetchNextPage } = query;
  const canFetch = fetchStatus === 'idle' && !error;
  useEffect(() => {
    if (canFetch) void fetchNextPage({ cancelRefetch: false });
  }, [canFetch, fetchNextPage]);
  // A next page would clear a failed refetch's error and leave the loaded pages stale.
  const refetch = query.isRefetchError ? query.refetch : fetchNextPage;
  return <QueryFallback query={{ error, isPaused, refetch }} skeleton={skeleton} />;
}
