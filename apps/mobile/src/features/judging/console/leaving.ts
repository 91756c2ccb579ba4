import { AppState } from 'react-native';

/** Calls `listener` when the app leaves the screen, after which it may never run again. */
export function onHidden(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state !== 'active') listener();
  });
  return () => subscription.remove();
}

/** Calls `listener` when a browser closes the page. A phone gives no such notice. */
export function onClosed(listener: () => void): () => void {
  if (process.env.EXPO_OS !== 'web') return () => undefined;
  window.addEventListener('pagehide', listener);
  return () => window.removeEventListener('pagehide', listener);
}
