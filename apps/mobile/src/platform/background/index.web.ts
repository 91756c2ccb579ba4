import type { BackgroundWork } from './types';

/** A browser runs nothing once its page is closed; the work resumes when the page next opens. */
export const backgroundWork: BackgroundWork = {
  define: () => async () => {},
};
