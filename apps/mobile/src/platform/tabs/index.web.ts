import { inTurn } from './in-turn';
import type { Tabs } from './types';

export const tabs: Tabs = {
  // Browsers withhold Web Locks from plain HTTP on a LAN, as with `vpr local --host`.
  exclusively: async (lock, work) =>
    isSecureContext ? await navigator.locks.request(lock, work) : inTurn(lock, work),

  onStorageChange(listener) {
    const forward = (event: StorageEvent) => listener(event.key);
    addEventListener('storage', forward);
    return () => removeEventListener('storage', forward);
  },
};
