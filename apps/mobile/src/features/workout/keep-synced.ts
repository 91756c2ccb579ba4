import { AppState } from 'react-native';
import { ApiError, backoffMs, onReconnect } from '@/api';
import type { TrainingLog } from './log/training-log';

/** Syncs on opening, on any change but to the open workout, on reconnecting and on coming to the front. */
export function keepSynced(log: TrainingLog): () => void {
  let failures = 0;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let stopped = false;

  function sync(): void {
    clearTimeout(retry);
    log.sync.run().then(
      () => (failures = 0),
      (error: unknown) => {
        if (stopped || !(error instanceof ApiError && error.isTransient)) return;
        clearTimeout(retry);
        retry = setTimeout(sync, backoffMs(failures++));
      },
    );
  }

  const appState = AppState.addEventListener('change', (state) => state === 'active' && sync());
  const stops = [
    () => appState.remove(),
    onReconnect(sync),
    log.ledger.store.subscribe((now, before) => now.revision !== before.revision && sync()),
  ];
  sync();

  return () => {
    stopped = true;
    clearTimeout(retry);
    for (const stop of stops) stop();
  };
}
