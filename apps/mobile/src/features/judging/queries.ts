import {
  keepPreviousData,
  skipToken,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Case, Figures, History, Queue, QueueQuery } from '@vpr/shared/judging';
import type { SignedLink } from '@vpr/shared/submissions';
import { api, queryClient } from '@/api';

const QUEUE_KEY = ['judging', 'queue'];
const RECORD_KEY = ['judging', 'record'];
const QUEUE_POLL_MS = 5000;

/** Other people's submissions are never written to a judge's device. */
const inMemory = { meta: { persist: false }, gcTime: 60_000 };

export async function fetchVideoUrl(id: string): Promise<string> {
  return (await api.get<SignedLink>(`/submissions/${id}/video`)).url;
}

export function useQueuePoll(params: QueueQuery, polling: boolean): UseQueryResult<Queue> {
  return useQuery({
    ...inMemory,
    queryKey: [...QUEUE_KEY, params],
    queryFn: ({ signal }) => api.get<Queue>('/judge/queue', { params, signal }),
    refetchInterval: QUEUE_POLL_MS,
    placeholderData: keepPreviousData,
    subscribed: polling,
  });
}

export function useCase(id: string | undefined): UseQueryResult<Case> {
  return useQuery({
    ...inMemory,
    queryKey: ['judging', 'case', id],
    queryFn: id ? () => api.get<Case>(`/judge/${id}`) : skipToken,
    staleTime: QUEUE_POLL_MS,
  });
}

export function useVideoUrl(id: string): UseQueryResult<string> {
  return useQuery({
    ...inMemory,
    queryKey: ['judging', 'video', id],
    queryFn: () => fetchVideoUrl(id),
  });
}

export function useFigures(since: string | undefined): UseQueryResult<Figures> {
  return useQuery({
    ...inMemory,
    queryKey: [...RECORD_KEY, 'figures', since],
    queryFn: () => api.get<Figures>('/judge/figures', { params: { since } }),
    placeholderData: keepPreviousData,
  });
}

export function useHistory(): UseInfiniteQueryResult<InfiniteData<History>> {
  return useInfiniteQuery({
    ...inMemory,
    queryKey: [...RECORD_KEY, 'history'],
    queryFn: ({ pageParam }) =>
      api.get<History>('/judge/history', { params: { cursor: pageParam } }),
    initialPageParam: undefined as number | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
  });
}

export function refreshQueue(): void {
  void queryClient.invalidateQueries({ queryKey: QUEUE_KEY });
}

/** Takes a decided item off the queue at once, rather than at the next poll. */
export function noteDecided(id: string): void {
  queryClient.setQueriesData<Queue>(
    { queryKey: QUEUE_KEY },
    (queue) => queue && { ...queue, items: queue.items.filter((item) => item.id !== id) },
  );
  refreshQueue();
  void queryClient.invalidateQueries({ queryKey: RECORD_KEY });
}
