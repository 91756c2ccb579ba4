import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import type { TrainingLog } from './log/training-log';

/** The way to the log for code that must stay light: SQLite loads only when the log is opened. */
export const useLogHandle = create<{ userId?: string; log?: TrainingLog; error?: unknown }>(
  () => ({}),
);

let turn: Promise<unknown> = Promise.resolve();

/** Opening, closing and erasing take turns. */
export function inTurn<T>(work: () => Promise<T>): Promise<T> {
  const result = turn.then(work);
  turn = result.catch(() => undefined);
  return result;
}

/** Opens the signed-in lifter's log, if it is not open yet. It closes by itself on sign-out. */
export function openTrainingLog(userId: string): Promise<TrainingLog> {
  return inTurn(async () => {
    const current = useLogHandle.getState();
    if (current.userId === userId && current.log) return current.log;
    useLogHandle.setState({ userId }, true);
    try {
      const log = await (await import('./session')).openSession(userId);
      useLogHandle.setState({ userId, log }, true);
      return log;
    } catch (error) {
      useLogHandle.setState({ userId, error }, true);
      throw error;
    }
  });
}

/** Removes a deleted account's training from this device. Call it after signing out. */
export function eraseTrainingLog(userId: string): Promise<void> {
  return inTurn(async () => (await import('./session')).erase(userId));
}

/** Calls `attach` whenever this lifter's log is open, and what it returns when the log closes. */
export function withTrainingLog(
  userId: string,
  attach: (log: TrainingLog) => () => void,
): () => void {
  let detach: (() => void) | undefined;
  const follow = (handle: { userId?: string; log?: TrainingLog }): void => {
    detach?.();
    detach = handle.userId === userId && handle.log ? attach(handle.log) : undefined;
  };
  follow(useLogHandle.getState());
  const unsubscribe = useLogHandle.subscribe(follow);
  return () => {
    unsubscribe();
    follow({});
  };
}

const busyKey = (userId: string): string => `training-log-busy/${userId}`;

/** Whether the log was left with a workout open or changes unsent. */
export async function wasLeftBusy(userId: string): Promise<boolean> {
  return (await AsyncStorage.getItem(busyKey(userId))) !== null;
}

export function markBusy(userId: string, busy: boolean): Promise<void> {
  const key = busyKey(userId);
  return busy ? AsyncStorage.setItem(key, '1') : AsyncStorage.removeItem(key);
}
