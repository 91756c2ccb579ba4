import { WakeWatch } from '@modules/wake-watch';
import { AppState } from 'react-native';
import {
  getIsPaired,
  getIsWatchAppInstalled,
  getReachability,
  sendMessage,
  updateApplicationContext,
  watchEvents,
} from 'react-native-watch-connectivity';
import type { WatchPort, WatchStatus } from './types';

/** The session knows of no watch until it has activated, and the library does not say when. */
const ACTIVATION_MS = 2_000;

async function readStatus(): Promise<WatchStatus> {
  if (!(await getIsPaired())) return 'unpaired';
  if (!(await getIsWatchAppInstalled())) return 'not-installed';
  return (await getReachability()) ? 'in-reach' : 'out-of-reach';
}

function stopAll(stops: (() => void)[]): () => void {
  return () => stops.forEach((stop) => stop());
}

/** Text travels under the key `json`, as `Wire.key` in the watch app has it. */
export const watchPort: WatchPort = {
  onStatus(listener) {
    const report = (): void => void readStatus().then(listener);
    report();
    const activation = setTimeout(report, ACTIVATION_MS);
    const foreground = AppState.addEventListener('change', report);
    return stopAll([
      () => clearTimeout(activation),
      () => foreground.remove(),
      watchEvents.on('message', report),
      watchEvents.on('paired', report),
      watchEvents.on('installed', report),
      watchEvents.on('reachability', report),
    ]);
  },

  onMessage(listener) {
    const receive = ({ json }: Record<string, unknown>): void => {
      if (typeof json === 'string') listener(json);
    };
    return stopAll([
      watchEvents.on('message', receive),
      watchEvents.on('user-info', (queued) => queued.forEach(receive)),
    ]);
  },

  send(json) {
    updateApplicationContext({ json });
    // The message is only the fast way. It fails out of reach, where the context takes over.
    sendMessage({ json }, undefined, () => {});
  },

  wake: () => WakeWatch.wake(),
};
