import type { PersistedClient } from '@tanstack/react-query-persist-client';

type StoredQuery = PersistedClient['clientState']['queries'][number];

/** Android reads at most 2 MB from one entry, and a character can take three bytes. */
export const CACHE_BUDGET_CHARS = 500_000;
const PAGES_KEPT = 2;

/** The app cannot open offline without `me`, so it goes first; then the newest data. */
function worth({ queryKey, state }: StoredQuery): number {
  return queryKey[0] === 'me' ? Number.MAX_SAFE_INTEGER : state.dataUpdatedAt;
}

function trimmed(data: unknown): unknown {
  const { pages, pageParams } = (data ?? {}) as { pages?: unknown; pageParams?: unknown };
  return Array.isArray(pages) && Array.isArray(pageParams)
    ? { pages: pages.slice(0, PAGES_KEPT), pageParams: pageParams.slice(0, PAGES_KEPT) }
    : data;
}

/** A query whose latest fetch failed is stored as its last good answer. */
function lastAnswer({ promise: _, ...query }: StoredQuery): StoredQuery {
  return {
    ...query,
    state: {
      ...query.state,
      data: trimmed(query.state.data),
      status: 'success',
      error: null,
      fetchFailureCount: 0,
      fetchFailureReason: null,
    },
  };
}

/** Serialises the queries most worth keeping, within the budget. */
export function serializeWithinBudget(client: PersistedClient): string {
  let room = CACHE_BUDGET_CHARS;
  const queries = client.clientState.queries
    .map(lastAnswer)
    .sort((a, b) => worth(b) - worth(a))
    .filter((query) => {
      const size = JSON.stringify(query).length;
      if (size > room) return false;
      room -= size;
      return true;
    });
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}
