import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { DehydratedState, InfiniteData, QueryClient } from '@tanstack/react-query';
import {
  type PersistedClient,
  type PersistQueryClientOptions,
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

import type { EncryptedStorage } from '@/lib/encrypted-storage';

export const OFFLINE_CACHE_KEY = 'queries';

// Android's AsyncStorage holds 2 MB a row and 6 MB in all, and base64 adds a third. This cap leaves
// the rest to drafts and unsent messages.
const MAX_CACHE_BYTES = 1_000_000;
const MAX_STORED_PAGE_COUNT = 3;
const SAVE_DELAY_MS = 1000;

type StoredQuery = DehydratedState['queries'][number];

/** Restores the stored queries, then stores every change. Returns the function that stops it. */
export async function startOfflineCache(queryClient: QueryClient, storage: EncryptedStorage) {
  const options: PersistQueryClientOptions = {
    queryClient,
    persister: createAsyncStoragePersister({
      storage,
      key: OFFLINE_CACHE_KEY,
      serialize: serializeWithinCap,
      throttleTime: 0,
    }),
    maxAge: Infinity,
    // The cache only copies the server, so a new version discards it rather than migrating it.
    buster: Constants.expoConfig?.version,
    dehydrateOptions: {
      // The default would drop a query whose last refetch failed, just when it is needed.
      shouldDehydrateQuery: ({ state, meta }) => state.data !== undefined && !meta?.isTransient,
    },
  };
  await persistQueryClientRestore(options);

  // `persistQueryClient` would serialize the whole cache as a fetch starts, while a screen opens.
  let saveTimer: ReturnType<typeof setTimeout> | undefined;
  const unsubscribe = queryClient.getQueryCache().subscribe(({ type }) => {
    if (type !== 'updated' && type !== 'removed') return;
    saveTimer ??= setTimeout(() => {
      saveTimer = undefined;
      void persistQueryClientSave(options);
    }, SAVE_DELAY_MS);
  });
  return () => {
    unsubscribe();
    clearTimeout(saveTimer);
  };
}

/** Keeps the most recently updated queries that fit in `MAX_CACHE_BYTES`. */
function serializeWithinCap(client: PersistedClient): string {
  const newestFirst = client.clientState.queries
    .map(trimQuery)
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt);

  const queries: StoredQuery[] = [];
  let remainingBytes = MAX_CACHE_BYTES;
  for (const query of newestFirst) {
    const byteCount = new TextEncoder().encode(JSON.stringify(query)).length;
    if (byteCount > remainingBytes) continue;
    remainingBytes -= byteCount;
    queries.push(query);
  }
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

function trimQuery(query: StoredQuery): StoredQuery {
  let { data } = query.state;
  if (isInfiniteData(data)) {
    data = {
      pages: data.pages.slice(0, MAX_STORED_PAGE_COUNT),
      pageParams: data.pageParams.slice(0, MAX_STORED_PAGE_COUNT),
    };
  }
  return {
    ...query,
    state: { ...query.state, data, status: 'success', error: null, fetchFailureReason: null },
  };
}

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}
