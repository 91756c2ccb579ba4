import { DefaultTheme, ThemeProvider } from 'expo-router';
import type { ReactNode } from 'react';
import { usePalette, useScheme } from '@/theme';

/** Keeps the navigators from showing their own grey behind a screen that is loading or sliding. */
export function NavigationTheme({ children }: { children: ReactNode }): ReactNode {
  const { page } = usePalette();
  const dark = useScheme() === 'dark';
  const colors = { ...DefaultTheme.colors, background: page, card: page };
  return <ThemeProvider value={{ ...DefaultTheme, dark, colors }}>{children}</ThemeProvider>;
}
