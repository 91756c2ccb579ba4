import type { Links } from './types';

export const links: Links = {
  open: async (url) => window.open(url, '_blank', 'noopener'),
  async share(url) {
    if (typeof navigator.share !== 'function') {
      await navigator.clipboard.writeText(url);
      return 'copied';
    }
    await navigator.share({ url }).catch((error: Error) => {
      const wasDismissed = error.name === 'AbortError';
      if (!wasDismissed) throw error;
    });
    return 'offered';
  },
};
