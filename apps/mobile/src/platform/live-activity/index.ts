import type { LiveActivity } from './types';

/** A browser has no lock screen. */
export const liveActivity: LiveActivity = {
  show: () => Promise.resolve(),
  end: () => Promise.resolve(),
};
