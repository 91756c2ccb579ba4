import { focusManager, QueryObserver } from '@tanstack/react-query';
import { queryClient } from '@/api';
import { meQuery } from '@/features/account/me';
import { scheduleBackgroundRound } from './background-round';
import { startUploads, wakeUploads } from './upload-queue';

export function start(userId: string): () => void {
  const wake = () => wakeUploads(userId);
  // A new month, a refund or Pro may let a take through that was over the quota.
  const quota = new QueryObserver(queryClient, {
    ...meQuery,
    select: (me) => me.quota,
    notifyOnChangeProps: ['data'],
  });

  const stops = [
    startUploads(userId),
    quota.subscribe(wake),
    focusManager.subscribe((isFocused) => isFocused && wake()),
  ];
  void scheduleBackgroundRound();
  return () => stops.forEach((stop) => stop());
}
