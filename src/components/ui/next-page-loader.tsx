import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { QueryFallback } from './query-view';
import type { SkeletonLayout } from './skeleton';

type NextPageLoaderProps = {
  query: UseInfiniteQueryResult;
  /** `query.error`. A field of `query` is kept current only if its owner reads it on each render. */
  error: Error | null;
  skeleton?: SkeletonLayout;
};

/** Fetches the next page, and does so again after a refetch, which drops or cancels that fetch. */
export function NextPageLoader({ query, error, skeleton = ['card'] }: NextPageLoaderProps) {
  const { dataUpdatedAt, isPaused, fetchNextPage } = query;
  useEffect(() => {
    if (!error) void fetchNextPage({ cancelRefetch: false });
  }, [error, dataUpdatedAt, fetchNextPage]);
  // A next page would clear a failed refetch's error and leave the loaded pages stale.
  const refetch = query.isRefetchError ? query.refetch : fetchNextPage;
  return <QueryFallback query={{ error, isPaused, refetch }} skeleton={skeleton} />;
}
