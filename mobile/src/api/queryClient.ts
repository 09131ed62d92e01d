import './client';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import type { PersistQueryClientOptions } from '@tanstack/react-query-persist-client';

import { useConnectivityStore } from '@/stores/connectivity';
import { onSessionEnd } from '@/stores/session';

import { getErrorStatus } from './errors';

declare module '@tanstack/react-query' {
  interface Register {
    /** `persist` keeps a query's data on the device for use offline. */
    queryMeta: { persist?: boolean };
  }
}

/** Below the 2^31 ms limit of `setTimeout`, which schedules garbage collection. */
const PERSISTENCE_DURATION_MS = 21 * 24 * 60 * 60 * 1000;

function shouldRetryQuery(failureCount: number, error: unknown): boolean {
  const isRefusal = (getErrorStatus(error) ?? 500) < 500;
  return failureCount < 1 && !isRefusal && !useConnectivityStore.getState().isOffline;
}

// With `networkMode: 'always'`, a request made offline fails visibly instead of being sent later.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      retry: shouldRetryQuery,
      gcTime: PERSISTENCE_DURATION_MS,
    },
    mutations: { networkMode: 'always' },
  },
});

const persister = createAsyncStoragePersister({ storage: AsyncStorage, key: 'cabriole.queries' });

/** A cache that was written for another `userId` is discarded instead of restored. */
export function getPersistOptions(userId: string): Omit<PersistQueryClientOptions, 'queryClient'> {
  return {
    persister,
    buster: userId,
    maxAge: PERSISTENCE_DURATION_MS,
    dehydrateOptions: {
      // The default also requires the last fetch to have succeeded, which it has not when offline.
      shouldDehydrateQuery: ({ meta, state }) => meta?.persist === true && state.data !== undefined,
      shouldDehydrateMutation: () => false,
    },
  };
}

onSessionEnd(() => {
  queryClient.clear();
  void persister.removeClient();
});

/** Refetches the queries on screen, except those declared with `staleTime: 'static'`. */
export function refetchActiveQueries(): void {
  void queryClient.invalidateQueries({}, { cancelRefetch: false });
}
