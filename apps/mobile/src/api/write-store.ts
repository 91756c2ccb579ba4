import AsyncStorage from '@react-native-async-storage/async-storage';
import type { QueryKey } from '@tanstack/react-query';
import { create } from 'zustand';
import { tabs } from '@/platform/tabs';
import { useSession } from './session';

/** A change that can wait for a connection. Repeating it must be harmless: replies get lost. */
export interface Write<Body = unknown> {
  /** Groups writes for `useQueuedWrites`. */
  kind: string;
  /** Names it to the user if it is refused later: "Your profile". */
  label: string;
  method: 'put' | 'post' | 'patch' | 'delete';
  path: string;
  body?: Body;
  /** The queries to fetch again once it is sent. */
  invalidates?: QueryKey[];
  /** The screen where a refused write can be corrected. */
  editPath?: string;
}

export interface QueuedWrite<Body = unknown> extends Write<Body> {
  id: string;
  /** Why the server said no. The write is kept, unsent, until it is corrected or discarded. */
  refusal?: { message: string; field?: string };
}

const keyFor = (userId: string) => `writes:${userId}`;

const useShownWrites = create<{ writes: QueuedWrite[] }>(() => ({ writes: [] }));

function show(userId: string, writes: QueuedWrite[]): void {
  if (useSession.getState().session?.userId === userId) useShownWrites.setState({ writes });
}

export async function readWrites(userId: string): Promise<QueuedWrite[]> {
  return JSON.parse((await AsyncStorage.getItem(keyFor(userId))) ?? '[]') as QueuedWrite[];
}

export function changeWrites(
  userId: string,
  change: (writes: QueuedWrite[]) => QueuedWrite[],
): Promise<void> {
  return tabs.exclusively(keyFor(userId), async () => {
    const writes = change(await readWrites(userId));
    await AsyncStorage.setItem(keyFor(userId), JSON.stringify(writes));
    show(userId, writes);
  });
}

/** For a deleted account, whose writes can never be sent. */
export function forgetWrites(userId: string): Promise<void> {
  return AsyncStorage.removeItem(keyFor(userId));
}

/** Makes `userId`'s writes the ones that screens see. */
export async function showWritesOf(userId: string | null): Promise<void> {
  if (userId) show(userId, await readWrites(userId));
  else useShownWrites.setState({ writes: [] });
}

export function followWritesInOtherTabs(userId: string): () => void {
  return tabs.onStorageChange((key) => {
    if (key === keyFor(userId)) void showWritesOf(userId);
  });
}

/** The signed-in user's waiting and refused writes, oldest first. */
export function useQueuedWrites<Body = unknown>(kind?: string): QueuedWrite<Body>[] {
  const writes = useShownWrites((state) => state.writes) as QueuedWrite<Body>[];
  return kind ? writes.filter((write) => write.kind === kind) : writes;
}
