import { backgroundWork } from '@/platform/background';

/**
 * Imported by the app's entry file, because the system may start the job with no screen mounted.
 * The work is loaded only then, so that it adds nothing to a launch.
 */
export const scheduleBackgroundRound = backgroundWork.define('uploads-and-decisions', async () =>
  (await import('./catch-up')).catchUp(),
);
