import AsyncStorage from '@react-native-async-storage/async-storage';
import type { NewSubmission } from '@vpr/shared/submissions';
import { useEffect } from 'react';
import { create } from 'zustand';
import { useUserId } from '@/api';
import { tabs } from '@/platform/tabs';

/**
 * - `undecided`: stored, and waiting for the lifter to send or discard it.
 * - `queued`: to be sent, for as long as that takes.
 * - `refused`: the server said no, and trying again unasked would not help.
 * - `withdrawn`: deleted here; the server may still have to be told, to return the try.
 */
export type TakeStage = 'undecided' | 'queued' | 'refused' | 'withdrawn';

/** A recording that only this device holds. It leaves once the server has the whole video. */
export interface Take extends NewSubmission {
  file: { name: string; contentType: string; size: number };
  stage: TakeStage;
  /** The server has accepted the claim, so its count of tries already includes this one. */
  isCharged: boolean;
  /** Why the last attempt failed. */
  setback?: { cause: 'connection' | 'quota' | 'refusal'; message: string };
}

const keyFor = (userId: string) => `takes:${userId}`;

const useTakesByUser = create<Record<string, Take[]>>(() => ({}));

/** The share of the video that has been sent, from 0 to 1, of each take that is on its way now. */
export const useUploadProgress = create<Record<string, number | undefined>>(() => ({}));

/** Oldest first. */
export async function readTakes(userId: string): Promise<Take[]> {
  return JSON.parse((await AsyncStorage.getItem(keyFor(userId))) ?? '[]') as Take[];
}

export function changeTakes(userId: string, change: (takes: Take[]) => Take[]): Promise<void> {
  return tabs.exclusively(keyFor(userId), async () => {
    const takes = change(await readTakes(userId));
    await AsyncStorage.setItem(keyFor(userId), JSON.stringify(takes));
    useTakesByUser.setState({ [userId]: takes });
  });
}

/** A withdrawn take stays withdrawn, whatever an upload that was under way has to report. */
export function amendTake(userId: string, id: string, changes: Partial<Take>): Promise<void> {
  return changeTakes(userId, (takes) =>
    takes.map((take) =>
      take.id === id && take.stage !== 'withdrawn' ? { ...take, ...changes } : take,
    ),
  );
}

/** Shows screens the user's stored takes, and any change that another tab makes to them. */
function followTakes(userId: string): () => void {
  const show = () =>
    tabs.exclusively(keyFor(userId), async () =>
      useTakesByUser.setState({ [userId]: await readTakes(userId) }),
    );
  void show();
  return tabs.onStorageChange((key) => key === keyFor(userId) && void show());
}

/** The signed-in user's takes, and nobody else's. Undefined until storage has been read. */
export function useTakes(): Take[] | undefined {
  const userId = useUserId();
  useEffect(() => (userId ? followTakes(userId) : undefined), [userId]);
  return useTakesByUser((byUser) => (userId ? byUser[userId] : undefined));
}
