import type { WatchPort } from './types';

/** Android has no watch link. */
export const watchPort: WatchPort = {
  onStatus(listener) {
    listener('unsupported');
    return () => {};
  },
  onMessage: () => () => {},
  send() {},
  async wake() {},
};
