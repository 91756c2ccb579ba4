import { QueryClient } from '@tanstack/react-query';
import { backoffMs } from './backoff';
import { ApiError } from './error';

declare module '@tanstack/react-query' {
  interface Register {
    /** `persist: false` keeps a query's data off the device's storage. */
    queryMeta: { persist?: boolean };
  }
}

const SERVER_ERROR_RETRIES = 3;

function shouldRetry(failures: number, error: Error): boolean {
  if (!(error instanceof ApiError)) return false;
  // While offline a retry waits for the connection, so there is no need to count them.
  return error.isOffline || (error.isTransient && failures < SERVER_ERROR_RETRIES);
}

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      retry: shouldRetry,
      retryDelay: (failures) => backoffMs(failures, 8000),
      // Data that has left memory also leaves the stored cache, and with it the offline screens.
      gcTime: 7 * 24 * 60 * 60 * 1000,
    },
    // A mutation fails at once when offline. What should wait goes through `submitWrite`.
    mutations: { networkMode: 'always' },
  },
});
