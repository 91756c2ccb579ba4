import type { Pulse } from '@vpr/shared/watch';
import { create } from 'zustand';
import type { WatchStatus } from '@/platform/watch/types';

interface WatchState {
  /** Null until the platform has said. */
  status: WatchStatus | null;
  pulse: Pulse | null;
}

export const useWatch = create<WatchState>(() => ({ status: null, pulse: null }));

export function hasWatchApp(status: WatchStatus | null): boolean {
  return status === 'in-reach' || status === 'out-of-reach';
}
