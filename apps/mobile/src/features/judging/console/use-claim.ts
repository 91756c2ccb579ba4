import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { ApiError } from '@/api';
import { claim, release, releaseAtOnce, RENEW_CLAIM_MS } from '../claims';
import { refreshQueue } from '../queries';
import { outgoingVerdict } from '../verdict/outbox';
import { onClosed } from './leaving';

/**
 * Holds the claim on `id` while `open`, and returns the server's reason if it cannot. A renewal
 * that finds no connection loses nothing: the claim has minutes left.
 */
export function useClaim(id: string, open: boolean, holder: string | undefined): ApiError | null {
  const { error, refetch } = useQuery({
    queryKey: ['judging', 'claim', id],
    queryFn: () => claim(id),
    enabled: open,
    refetchInterval: RENEW_CLAIM_MS,
    refetchIntervalInBackground: true,
    // A retry could arrive after the release, and take the claim again.
    retry: false,
    networkMode: 'always',
    refetchOnReconnect: true,
    gcTime: 0,
    meta: { persist: false },
  });

  // The queue shows a change of `holder` long before the next renewal would.
  const askAgain = useEffectEvent(() => open && void refetch({ cancelRefetch: false }));
  useEffect(() => void askAgain(), [holder]);

  useEffect(() => {
    if (!open) return;
    const stopWatching = onClosed(() => {
      if (!outgoingVerdict(id)) void releaseAtOnce(id);
    });
    return () => {
      stopWatching();
      if (!outgoingVerdict(id)) void release(id).then(refreshQueue);
    };
  }, [id, open]);

  return open && error instanceof ApiError && !error.isTransient ? error : null;
}
