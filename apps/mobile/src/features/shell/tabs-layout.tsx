import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useBreakpoints } from '@/theme';
import { AppTabBar } from './navigation';

export function TabsLayout(): ReactNode {
  const { wide } = useBreakpoints();
  return (
    <Tabs
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      tabBar={() => (wide ? null : <AppTabBar />)}
    />
  );
}
