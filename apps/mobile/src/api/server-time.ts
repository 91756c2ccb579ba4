import AsyncStorage from '@react-native-async-storage/async-storage';
import { useSyncExternalStore } from 'react';

const STORAGE_KEY = 'server-time-offset';
/** A smaller difference is only the reply's time in transit. */
const TOLERANCE_MS = 15_000;
const TICK_MS = 30_000;

let offsetMs = 0;
let shownNow = Date.now();
const listeners = new Set<() => void>();

/** The server's time in epoch milliseconds, however wrong this device's clock is. */
export function serverNow(): number {
  return Date.now() + offsetMs;
}

export function noteServerTime(serverMs: number): void {
  if (!(Math.abs(serverMs - serverNow()) > TOLERANCE_MS)) return;
  offsetMs = serverMs - Date.now();
  void AsyncStorage.setItem(STORAGE_KEY, String(offsetMs));
  listeners.forEach((listener) => listener());
}

export async function restoreServerTime(): Promise<void> {
  offsetMs = Number(await AsyncStorage.getItem(STORAGE_KEY));
}

function subscribe(listener: () => void): () => void {
  const timer = setInterval(listener, TICK_MS);
  listeners.add(listener);
  return () => {
    clearInterval(timer);
    listeners.delete(listener);
  };
}

function snapshot(): number {
  if (Math.abs(serverNow() - shownNow) > 1000) shownNow = serverNow();
  return shownNow;
}

/** `serverNow` for a screen, which renders again twice a minute. */
export function useNow(): number {
  return useSyncExternalStore(subscribe, snapshot);
}
