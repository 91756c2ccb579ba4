import { QueryClientProvider } from '@tanstack/react-query';
import { Slot } from 'expo-router';
import type { ReactNode } from 'react';
import { queryClient } from '@/api';
import { ScreenBannerContext, UiHost } from '@/components/ui';
import { ThemeProvider, useFontsReady } from '@/theme';
import { ConnectionBanner } from './connection-banner';
import { NavigationTheme } from './navigation-theme';
import { useLaunch } from './launch';

export function RootLayout(): ReactNode {
  const fontsReady = useFontsReady();
  useLaunch();
  if (!fontsReady) return null;

  return (
    <ThemeProvider>
      <NavigationTheme>
        <QueryClientProvider client={queryClient}>
          <ScreenBannerContext value={<ConnectionBanner />}>
            <UiHost>
              <Slot />
            </UiHost>
          </ScreenBannerContext>
        </QueryClientProvider>
      </NavigationTheme>
    </ThemeProvider>
  );
}
