import { create } from 'zustand';
import { tabs } from '@/platform/tabs';
import { watchConnection } from './connection-watch';
import { restoreServerTime } from './server-time';
import { currentSession, followOtherTabs, useSession } from './session';
import { openCache } from './stored-cache';
import { startWriteQueue } from './write-queue';
import { followWritesInOtherTabs, showWritesOf } from './write-store';

const useOpened = create<{ userId?: string | null }>(() => ({}));
let userStops: (() => void)[] = [];

async function openSignedInUser(): Promise<void> {
  const userId = useSession.getState().session?.userId ?? null;
  if (userId === useOpened.getState().userId) return;

  userStops.forEach((stop) => stop());
  await Promise.all([openCache(userId), showWritesOf(userId)]);
  userStops = userId ? [startWriteQueue(userId), followWritesInOtherTabs(userId)] : [];
  useOpened.setState({ userId });
}

/** Reads the session, and from then on keeps the cache and the queue on whoever is signed in. */
export async function startApi(): Promise<void> {
  const follow = () => tabs.exclusively('open-user', openSignedInUser);
  await Promise.all([currentSession(), restoreServerTime()]);
  useSession.subscribe(() => void follow());
  followOtherTabs();
  watchConnection();
  await follow();
}

/** The user whose data is ready to show: null when signed out, undefined while it is changing. */
export function useReadyUserId(): string | null | undefined {
  const signedIn = useSession((state) => state.session?.userId ?? null);
  const opened = useOpened((state) => state.userId);
  return signedIn === opened ? opened : undefined;
}
