import { MAX_QUEUE_PAGE_SIZE, QUEUE_PAGE_SIZE, type Queue } from '@vpr/shared/judging';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { ApiError, queryClient } from '@/api';
import type { Loadable } from '@/components/ui';
import { meQuery } from '@/features/account/me';
import { usePreferences } from '../preferences';
import { useQueuePoll } from '../queries';
import { useOutgoing } from '../verdict/use-outgoing';

export interface LiveQueue extends Loadable<Queue> {
  /** Absent once there is no more to show. */
  showMore?: () => void;
}

/** The filtered queue, polled while its screen is in front, less the verdicts on their way. */
export function useQueue(): LiveQueue {
  const [limit, setLimit] = useState(QUEUE_PAGE_SIZE);
  const filter = usePreferences((preferences) => preferences.filter);
  const outgoing = useOutgoing();
  const { data, error, isPaused, refetch } = useQueuePoll({ ...filter, limit }, useIsFocused());

  const revoked = error instanceof ApiError && error.status === 403;
  useEffect(() => {
    if (revoked) void queryClient.invalidateQueries({ queryKey: meQuery.queryKey });
  }, [revoked]);

  const isOpen = ({ id }: { id: string }): boolean => !outgoing.some((given) => given.id === id);
  const canGrow = data?.hasMore && limit < MAX_QUEUE_PAGE_SIZE;
  return {
    data: data && { ...data, items: data.items.filter(isOpen) },
    error,
    isPaused,
    refetch,
    showMore: canGrow ? () => setLimit(limit + QUEUE_PAGE_SIZE) : undefined,
  };
}
