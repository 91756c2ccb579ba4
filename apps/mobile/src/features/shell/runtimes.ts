import { onReconnect } from '@/api';
import { keepOfflineCopy } from '@/platform/offline-copy';

/** A feature's work that belongs to no screen. `start` returns the way to stop it. */
interface Runtime {
  start(userId: string): () => void;
}

const RUNTIMES: (() => Promise<Runtime>)[] = [
  // One line a feature: () => import('@/features/NAME/runtime'),
  () => import('@/features/workout/runtime'),
  () => import('@/features/watch/runtime'),
  () => import('@/features/uploads/runtime'),
  () => import('@/features/notifications/runtime'),
];

const FIRST_SCREEN_HEAD_START_MS = 500;

/** Loads and starts every runtime for a signed-in lifter, once the first screen has had its turn. */
export function startRuntimes(userId: string): () => void {
  const waiting = new Set(RUNTIMES);
  const stops: (() => void)[] = [];

  async function startOne(load: () => Promise<Runtime>): Promise<void> {
    // A browser that lost its connection cannot fetch the code, so it tries again on reconnecting.
    const runtime = await load().catch((error: unknown) => console.warn(error));
    if (runtime && waiting.delete(load)) stops.push(runtime.start(userId));
  }

  function startWaiting(): void {
    keepOfflineCopy();
    waiting.forEach((load) => void startOne(load));
  }

  const timer = setTimeout(startWaiting, FIRST_SCREEN_HEAD_START_MS);
  stops.push(onReconnect(startWaiting));

  return () => {
    clearTimeout(timer);
    waiting.clear();
    stops.forEach((stop) => stop());
  };
}
