import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { checkConnection, isOnline, startApi } from '@/api';

let launched: Promise<void> | undefined;

async function launch(): Promise<void> {
  await startApi();
  AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    if (state === 'active' && !isOnline()) void checkConnection();
  });
}

/** Starts the app's data layer once. If storage cannot be read, the error screen offers a retry. */
export function useLaunch(): void {
  const [failure, setFailure] = useState<unknown>();
  useEffect(() => {
    launched ??= launch().catch((error: unknown) => {
      launched = undefined;
      setFailure(error);
    });
  }, []);
  if (failure) throw failure;
}
