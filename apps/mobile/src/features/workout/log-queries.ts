/** The first part of the key of every query that reads the log. A change to the log refreshes them. */
export const LOG_QUERIES = 'training-log';

/** They read this device's own database: no connection is needed, and no copy is worth keeping. */
export const LOCAL_QUERY = {
  networkMode: 'always',
  retry: false,
  staleTime: Infinity,
  gcTime: 0,
  meta: { persist: false },
} as const;

export function unreadable(cause: unknown): never {
  throw new Error('Your log could not be read on this device.', { cause });
}
