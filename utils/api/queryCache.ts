import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query } from '@tanstack/react-query';
import {
  type PersistedClient,
  type Persister,
  persistQueryClient,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

import { isForbiddenError } from './errors';
import { CACHE_MAX_AGE_MS, queryClient } from './queryClient';

/** Android cannot read back an AsyncStorage entry of more than about 2 MB. */
const MAX_CACHE_LENGTH = 1_000_000;

type StoredQuery = PersistedClient['clientState']['queries'][number];

let activeCache: { userId: string; persister: Persister; unsubscribe: () => void } | undefined;

function shouldPersistQuery({ meta, state }: Query): boolean {
  return meta?.persist !== false && state.data !== undefined && !isForbiddenError(state.error);
}

/** Keeps the most recently updated queries whose JSON fits in `MAX_CACHE_LENGTH`. */
function limitCacheLength(queries: StoredQuery[]): StoredQuery[] {
  const newestFirst = [...queries].sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt);
  const keptQueries: StoredQuery[] = [];
  let remainingLength = MAX_CACHE_LENGTH;

  for (const query of newestFirst) {
    const { length } = JSON.stringify(query);
    if (length <= remainingLength) {
      keptQueries.push(query);
      remainingLength -= length;
    }
  }
  return keptQueries;
}

/** Stores the last data of a query whose refetch failed as a success: errors don't survive JSON. */
function serializeCache(cache: PersistedClient): string {
  const queries = limitCacheLength(cache.clientState.queries).map((query) => ({
    ...query,
    state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
  }));
  return JSON.stringify({ ...cache, clientState: { queries, mutations: [] } });
}

function createPersister(userId: string): Persister {
  return createAsyncStoragePersister({
    storage: AsyncStorage,
    key: `queryCache.${userId}`,
    serialize: serializeCache,
  });
}

/** Replaces the cache in memory with the user's stored one, and stores each change to it. */
export async function openQueryCache(userId: string): Promise<void> {
  closeQueryCache();
  const persister = createPersister(userId);
  const [unsubscribe, restoration] = persistQueryClient({
    queryClient,
    persister,
    maxAge: CACHE_MAX_AGE_MS,
    buster: Constants.expoConfig?.version,
    dehydrateOptions: { shouldDehydrateQuery: shouldPersistQuery },
  });
  activeCache = { userId, persister, unsubscribe };
  // The persister discards a cache that it cannot read; the session then starts with an empty one.
  await Promise.allSettled([restoration]);
}

/** Empties the cache in memory and keeps the stored copy. */
export function closeQueryCache(): void {
  activeCache?.unsubscribe();
  queryClient.clear();
}

export async function eraseQueryCache(userId: string): Promise<void> {
  if (activeCache?.userId === userId) {
    closeQueryCache();
    // Only this persister can drop its own throttled write, which would recreate the entry.
    await activeCache.persister.removeClient();
  } else {
    await createPersister(userId).removeClient();
  }
}
