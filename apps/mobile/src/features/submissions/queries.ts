import { infiniteQueryOptions, type UseQueryOptions } from '@tanstack/react-query';
import {
  isWaiting,
  type SignedLink,
  type Submission,
  type SubmissionList,
} from '@vpr/shared/submissions';
import { api, currentUserId, queryClient } from '@/api';

/** There is no push service, so the app asks while a verdict is due. */
const POLL_MS = 15_000;

const ROOT = 'submissions';

export const submissionsQuery = infiniteQueryOptions({
  queryKey: [ROOT, 'list'],
  queryFn: ({ pageParam, signal }) =>
    api.get<SubmissionList>('/submissions', { params: { cursor: pageParam }, signal }),
  initialPageParam: null as string | null,
  getNextPageParam: (page) => page.nextCursor,
  refetchInterval: ({ state }) =>
    state.data?.pages[0]?.items.some((item) => isWaiting(item.state)) ? POLL_MS : false,
});

function listed(id: string): Submission | undefined {
  const pages = queryClient.getQueryData(submissionsQuery.queryKey)?.pages;
  return pages?.flatMap(({ items }) => items).find((item) => item.id === id);
}

export function submissionQuery(id: string): UseQueryOptions<Submission> {
  return {
    queryKey: [ROOT, 'one', id],
    queryFn: ({ signal }) => api.get(`/submissions/${encodeURIComponent(id)}`, { signal }),
    initialData: () => listed(id),
    initialDataUpdatedAt: 0,
    refetchInterval: ({ state }) => (state.data && isWaiting(state.data.state) ? POLL_MS : false),
    meta: { persist: false },
  };
}

export async function fetchVideoUrl(id: string): Promise<string> {
  return (await api.get<SignedLink>(`/submissions/${id}/video`)).url;
}

/** Submissions and the count of tries change together. */
export async function refreshSubmissions(): Promise<void> {
  await Promise.all([
    queryClient.invalidateQueries({ queryKey: [ROOT] }),
    queryClient.invalidateQueries({ queryKey: ['me'] }),
  ]);
}

/** Shows a reply at once, so that a take never drops off the screen as the server takes it over. */
export async function noteSubmission(userId: string, submission: Submission): Promise<void> {
  if ((await currentUserId()) !== userId) return;
  const { id } = submission;
  const isNew = !listed(id);
  queryClient.setQueryData(submissionQuery(id).queryKey, submission);
  queryClient.setQueryData(
    submissionsQuery.queryKey,
    (list) =>
      list && {
        ...list,
        pages: list.pages.map((page, index) => ({
          ...page,
          items:
            isNew && index === 0
              ? [submission, ...page.items]
              : page.items.map((item) => (item.id === id ? submission : item)),
        })),
      },
  );
  void refreshSubmissions();
}
