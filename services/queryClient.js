import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import Constants from 'expo-constants';

import { isUnavailableError } from './api/errors';

const STALE_TIME_MS = 30_000;
const CACHE_LIFETIME_MS = 14 * 24 * 60 * 60 * 1000;

export const CURRENT_USER_QUERY_KEY = ['me'];

/** Retries once after a dropped connection or a 5xx. A timeout has already cost the user 15 s. */
function shouldRetry(failureCount, error) {
  return failureCount < 1 && (error.code === 'offline' || error.status >= 500);
}

function shouldPersistQuery({ meta, state }) {
  return meta?.persist === true && state.data !== undefined && !isUnavailableError(state.error);
}

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { staleTime: STALE_TIME_MS, gcTime: CACHE_LIFETIME_MS, retry: shouldRetry },
    // An offline mutation fails at once instead of pausing, so that its form can say why.
    mutations: { networkMode: 'always' },
    hydrate: { queries: { gcTime: CACHE_LIFETIME_MS } },
  },
});

export const persistOptions = {
  persister: createAsyncStoragePersister({ storage: AsyncStorage, key: 'query-cache' }),
  maxAge: CACHE_LIFETIME_MS,
  buster: Constants.expoConfig?.version,
  dehydrateOptions: {
    shouldDehydrateQuery: shouldPersistQuery,
    shouldDehydrateMutation: () => false,
  },
};

/** Unlike `invalidateQueries` alone, this also restarts a first fetch, whose reply may be stale. */
export async function restartQueries(queryKey) {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

export async function clearQueryCache() {
  queryClient.clear();
  await persistOptions.persister.removeClient();
}
