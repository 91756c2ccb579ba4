import { localDateOf, type LocalDate } from '@vpr/shared/training';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const CHECK_EVERY_MS = 60_000;

function onTimePassing(check: () => void): () => void {
  const timer = setInterval(check, CHECK_EVERY_MS);
  const appState = AppState.addEventListener('change', check);
  return () => {
    clearInterval(timer);
    appState.remove();
  };
}

/** This device's date, following midnight and changes of time zone. */
export function useToday(): LocalDate {
  return useSyncExternalStore(onTimePassing, () => localDateOf(Date.now()));
}
