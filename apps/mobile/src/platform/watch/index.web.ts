import { loopback } from './loopback';
import type { WatchPort } from './types';

/** A browser reaches no watch but the stand-in of local mode. */
export const watchPort: WatchPort = loopback;
