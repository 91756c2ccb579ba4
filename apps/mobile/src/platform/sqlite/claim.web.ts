import { StorageUnavailable } from './types';

/** Long enough for a page that is reloading to let go. */
const PATIENCE_MS = 1500;

let held = false;

/**
 * SQLite's worker locks the site's files until its page closes, and a worker that found them
 * locked never recovers. So a tab asks first, and keeps the answer for as long as the worker would.
 */
export async function claimStorage(): Promise<void> {
  if (held) return;
  if (!isSecureContext) {
    throw new StorageUnavailable(
      'The log needs a secure address',
      'Browsers keep a training log only for sites on HTTPS or localhost.',
    );
  }
  await new Promise<void>((granted, refused) => {
    navigator.locks
      .request('sqlite', { signal: AbortSignal.timeout(PATIENCE_MS) }, () => {
        held = true;
        granted();
        return new Promise(() => undefined);
      })
      .catch(() =>
        refused(
          new StorageUnavailable(
            'Your log is open in another tab',
            'Carry on there, or close that tab and try again.',
          ),
        ),
      );
  });
}
