import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import { serializeWithinBudget } from './cache-budget';
import { queryClient } from './query-client';

const KEY = 'query-cache';
/** Raise this when a cached reply changes shape. */
const FORMAT = 1;

let stopSaving: (() => void) | undefined;

/**
 * Fills the query cache with what `userId` last saw and keeps it stored. The device holds one
 * cache, stamped with its user: opening it as anyone else, or as nobody, erases it.
 */
export async function openCache(userId: string | null): Promise<void> {
  stopSaving?.();
  queryClient.clear();
  if (!userId) return AsyncStorage.removeItem(KEY);

  let open = true;
  const options = {
    queryClient,
    buster: `${FORMAT}:${userId}`,
    persister: createAsyncStoragePersister({
      key: KEY,
      throttleTime: 250,
      serialize: serializeWithinBudget,
      storage: {
        getItem: (key) => AsyncStorage.getItem(key),
        removeItem: (key) => AsyncStorage.removeItem(key),
        // A throttled save can arrive after sign-out.
        setItem: async (key, value) => open && AsyncStorage.setItem(key, value),
      },
    }),
  };

  // The library erases a cache that it cannot read, and then throws.
  await persistQueryClientRestore({ ...options, maxAge: Infinity }).catch(() => undefined);

  const unsubscribe = persistQueryClientSubscribe({
    ...options,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ state, meta }) =>
        state.data !== undefined && meta?.persist !== false,
      shouldDehydrateMutation: () => false,
    },
  });
  stopSaving = () => {
    open = false;
    unsubscribe();
  };
}
