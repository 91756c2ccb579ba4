import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { usePalette } from './context';

/** Colours what the system draws around and behind the app. */
export function SystemChrome(): ReactNode {
  const { page } = usePalette();
  useEffect(() => void setBackgroundColorAsync(page), [page]);
  return <StatusBar style="auto" />;
}
