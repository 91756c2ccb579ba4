import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Me, Newcomer } from '@vpr/shared/me';
import { api, useQueuedWrites } from '@/api';

export const PROFILE_WRITE = 'profile';

/** `GET /me`, which answers before profile setup too. */
export const accountQuery = queryOptions({
  queryKey: ['me'],
  queryFn: ({ signal }) => api.get<Me | Newcomer>('/me', { signal }),
});

/** The same query for code behind the member gate, where the profile is known to exist. */
export const meQuery = queryOptions({
  queryKey: ['me'],
  queryFn: ({ signal }) => api.get<Me>('/me', { signal }),
  // The member layout fetches it on every change of screen, so a component need not.
  refetchOnMount: false,
});

export function useMeQuery(): UseQueryResult<Me> {
  return useQuery(meQuery);
}

/** The signed-in lifter, with any profile edit that is still waiting for a connection. */
export function useMe(): Me {
  const { data: me } = useMeQuery();
  const edit = useQueuedWrites<Partial<Me['user']>>(PROFILE_WRITE)
    .filter((write) => !write.refusal)
    .at(-1);

  if (!me) throw new Error('useMe is for screens behind the member gate.');
  return edit ? { ...me, user: { ...me.user, ...edit.body } } : me;
}
