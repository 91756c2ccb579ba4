import type { WatchStatus } from '@/platform/watch/types';

export const STATUS_WORDS: Record<WatchStatus, { title: string; advice: string }> = {
  unsupported: {
    title: 'No watch paired',
    advice: 'The watch timer runs on an Apple Watch that is paired with an iPhone.',
  },
  unpaired: {
    title: 'No watch paired',
    advice: 'Pair an Apple Watch in the Watch app on this iPhone.',
  },
  'not-installed': {
    title: 'Paired, app not installed',
    advice: 'Open the Watch app on this iPhone, and install Powerlifting from Available Apps.',
  },
  'out-of-reach': {
    title: 'Paired',
    advice: 'The watch app is closed or out of reach. Sets marked on it arrive when it is back.',
  },
  'in-reach': {
    title: 'Connected',
    advice: 'Start a workout, and it appears on the watch.',
  },
};
