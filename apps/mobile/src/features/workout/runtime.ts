import { Platform } from 'react-native';
import { openTrainingLog, wasLeftBusy } from './log-handle';

export { withTrainingLog } from './log-handle';

/** Only one browser tab can hold the log, so there it opens unasked only when it has work left. */
export function start(userId: string): () => void {
  let stopped = false;
  void (async () => {
    const needed = Platform.OS !== 'web' || (await wasLeftBusy(userId));
    // A failure is kept on the handle, and the log's screens show it.
    if (needed && !stopped) await openTrainingLog(userId).catch(() => undefined);
  })();
  return () => {
    stopped = true;
  };
}
