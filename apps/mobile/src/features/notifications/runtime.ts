import { InfiniteQueryObserver, QueryObserver } from '@tanstack/react-query';
import { router, type Href } from 'expo-router';
import { currentUserId, queryClient } from '@/api';
import { toast } from '@/components/ui';
import { meQuery } from '@/features/account/me';
import { submissionsQuery } from '@/features/submissions/queries';
import { notifier, type NoticeMessage } from '@/platform/notifier';
import { announceDecisions } from './decisions';
import { scheduleLapseWarnings } from './lapse-warnings';

function present({ notice, opened }: NoticeMessage): void {
  const open = () => router.navigate(notice.href as Href);
  if (opened) open();
  // With the app in front, the logger has its own cue for the end of rest.
  else if (notice.topic !== 'rest') toast.info(notice.title, { label: 'View', onPress: open });
}

export function start(userId: string): () => void {
  const me = new QueryObserver(queryClient, { ...meQuery, notifyOnChangeProps: ['data'] });
  const submissions = new InfiniteQueryObserver(queryClient, {
    ...submissionsQuery,
    notifyOnChangeProps: ['data'],
  });

  async function warnOfLapses(): Promise<void> {
    const { data } = me.getCurrentResult();
    if (data) await scheduleLapseWarnings(data.records, data.user.unit);
  }

  async function announce(): Promise<void> {
    const latest = submissions.getCurrentResult().data?.pages[0]?.items;
    const unit = me.getCurrentResult().data?.user.unit;
    // A verdict can move the score, the boards and the tries alike.
    if (latest && unit && (await announceDecisions(userId, latest, unit))) {
      await queryClient.invalidateQueries();
    }
  }

  const stops = [
    notifier.onMessage(present),
    me.subscribe(() => void warnOfLapses()),
    submissions.subscribe(() => void announce()),
  ];
  void warnOfLapses();
  void announce();

  return () => {
    stops.forEach((stop) => stop());
    // Android also unmounts an app that is merely closed, and the warnings must outlive that.
    void currentUserId().then(async (signedIn) => {
      if (signedIn !== userId) await scheduleLapseWarnings(null, 'kg');
    });
  };
}
