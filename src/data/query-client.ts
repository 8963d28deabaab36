import type { Page } from '@loupe/domain/api/page';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@loupe/domain/time/durations';
import {
  type InfiniteData,
  MutationCache,
  QueryClient,
  type QueryKey,
} from '@tanstack/react-query';

import { isTransientError } from '@/api/errors';

const MAX_RETRY_COUNT = 2;
const ERROR_REFETCH_INTERVAL_MS = 15 * SECOND_MS;

declare module '@tanstack/react-query' {
  interface Register {
    /** A failed mutation raises a banner, unless its screen shows the error itself. */
    mutationMeta: { showsErrorInline?: boolean };
    /** A query is stored for offline use, unless it is transient, as a search result is. */
    queryMeta: { isTransient?: boolean };
  }
}

function createMutationCache(showError: (error: Error) => void): MutationCache {
  // A mutation loses its observer when its screen closes, which then cannot show the error.
  const unobservedMutations = new WeakSet<object>();
  const mutationCache = new MutationCache({
    onError(error, _variables, _result, mutation) {
      if (!mutation.meta?.showsErrorInline || unobservedMutations.has(mutation)) showError(error);
    },
  });
  mutationCache.subscribe((event) => {
    if (event.type === 'observerRemoved') unobservedMutations.add(event.mutation);
  });
  return mutationCache;
}

export function createQueryClient(showError: (error: Error) => void): QueryClient {
  return new QueryClient({
    mutationCache: createMutationCache(showError),
    defaultOptions: {
      queries: {
        // The socket reports changes, so staleness is only a safety net.
        staleTime: 5 * MINUTE_MS,
        gcTime: 14 * DAY_MS,
        retry: (failureCount, error) => failureCount < MAX_RETRY_COUNT && isTransientError(error),
        // The event that made a query stale is not sent again, so a failed refetch is repeated.
        refetchInterval: ({ state }) => isTransientError(state.error) && ERROR_REFETCH_INTERVAL_MS,
      },
      // A mutation fails at once. By default it would pause offline and run later, unattended.
      mutations: { networkMode: 'always' },
    },
  });
}

/** Refetches the queries under `queryKey`, or all of them, after the server's data changed. */
export async function refreshQueries(queryClient: QueryClient, queryKey?: QueryKey): Promise<void> {
  // Invalidation restarts neither a first fetch nor a prefetch, whose reply may predate the change.
  const unrestartedQueries = queryClient
    .getQueryCache()
    .findAll({ queryKey, fetchStatus: 'fetching' })
    .filter((query) => query.state.data === undefined || !query.isActive());
  const pendingFetches = unrestartedQueries.flatMap(({ promise }) => promise ?? []);
  await Promise.allSettled([queryClient.invalidateQueries({ queryKey }), ...pendingFetches]);
  await queryClient.invalidateQueries({ predicate: (query) => unrestartedQueries.includes(query) });
}

/** Changes a query's cached data, if it has any. */
export function updateQuery<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  update: (data: Data) => Data,
): void {
  const state = queryClient.getQueryState(queryKey);
  queryClient.setQueryData<Data>(queryKey, (data) => data && update(data));
  // A reply in flight may predate the update, and `setQueryData` marks a stale query as fresh.
  if (state?.fetchStatus === 'fetching' || state?.isInvalidated) {
    void refreshQueries(queryClient, queryKey);
  }
}

/** A refetch requests every loaded page in turn, so a list that is off screen keeps only its first. */
export function dropLaterPages(queryClient: QueryClient, queryKey: QueryKey): void {
  updateQuery<InfiniteData<unknown>>(queryClient, queryKey, ({ pages, pageParams }) => ({
    pages: pages.slice(0, 1),
    pageParams: pageParams.slice(0, 1),
  }));
}

function flattenPages<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap(({ items }) => items);
}

/** `useInfiniteQuery` options for a paged route. The query's `data` is the flat list of items. */
export function createPagedQueryOptions<Item>(
  queryKey: QueryKey,
  fetchPage: (cursor: string | undefined) => Promise<Page<Item>>,
) {
  return {
    queryKey,
    queryFn: ({ pageParam }: { pageParam: string | null }) => fetchPage(pageParam ?? undefined),
    initialPageParam: null as string | null,
    getNextPageParam: (page: Page<Item>) => page.nextCursor,
    select: flattenPages<Item>,
  };
}
