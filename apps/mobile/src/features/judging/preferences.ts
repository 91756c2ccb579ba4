import { MAX_SKIPPED, type QueueFilter } from '@vpr/shared/judging';
import { create } from 'zustand';

/** What a judge sets once and keeps from one item to the next. */
interface Preferences {
  filter: QueueFilter;
  skipped: string[];
  speed: number;
  comparing: boolean;
}

export const usePreferences = create<Preferences>(() => ({
  filter: {},
  skipped: [],
  speed: 1,
  comparing: false,
}));

export const setPreferences = usePreferences.setState;

export function setFilter(change: QueueFilter): void {
  setPreferences(({ filter }) => ({ filter: { ...filter, ...change } }));
}

export function markSkipped(id: string): void {
  setPreferences(({ skipped }) => ({ skipped: [...skipped, id].slice(-MAX_SKIPPED) }));
}

export function toggleComparing(): void {
  setPreferences(({ comparing }) => ({ comparing: !comparing }));
}
