import { useQuery } from '@tanstack/react-query';
import type { PageSettings } from '@vpr/shared/pages';
import { api, submitWrite, useQueuedWrites } from '@/api';
import type { Loadable } from '@/components/ui';

const PAGE_WRITE = 'page';
const PAGE_KEY = ['page-settings'];

/** The stored settings, or an edit of them that is still waiting for a connection. */
export function usePageSettings(): Loadable<PageSettings> {
  const { data, error, isPaused, refetch } = useQuery({
    queryKey: PAGE_KEY,
    queryFn: ({ signal }) => api.get<PageSettings>('/me/page', { signal }),
  });
  const waiting = useQueuedWrites<PageSettings>(PAGE_WRITE).findLast((write) => !write.refusal);
  return { data: waiting?.body ?? data, error, isPaused, refetch };
}

export function savePageSettings(settings: PageSettings): Promise<'sent' | 'queued'> {
  return submitWrite({
    kind: PAGE_WRITE,
    label: 'Your public page',
    method: 'put',
    path: '/me/page',
    body: settings,
    invalidates: [PAGE_KEY, ['rankings']],
    editPath: '/public-page',
  });
}
