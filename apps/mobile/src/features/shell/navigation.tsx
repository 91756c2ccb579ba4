import { usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { SideRail, TabBar, type NavItem } from '@/components/navigation';
import { useMe } from '@/features/account/me';
import { MENU, SETTINGS, TABS, type Destination } from './destinations';
import { goTo } from './go-to';
import { useWorkoutOpen } from './open-workout';

function useNavItems(): (destinations: Destination[]) => NavItem[] {
  const pathname = usePathname();
  const isJudge = useMe().user.role === 'judge';
  const workoutOpen = useWorkoutOpen();

  return (destinations) =>
    destinations
      .filter(({ judgesOnly }) => isJudge || !judgesOnly)
      .map(({ path, label, icon, activeIcon }) => {
        const running = workoutOpen && path === '/workout';
        return {
          key: path,
          label,
          icon: running ? 'play-circle' : icon,
          activeIcon: running ? 'play-circle' : activeIcon,
          active: pathname === path || pathname.startsWith(`${path}/`),
          onPress: () => goTo(path),
        };
      });
}

export function AppTabBar(): ReactNode {
  return <TabBar items={useNavItems()(TABS)} />;
}

export function AppRail(): ReactNode {
  const itemsFor = useNavItems();
  const isProfile = ({ path }: Destination) => path === '/profile';
  return (
    <SideRail
      groups={[
        { items: itemsFor(TABS.filter((tab) => !isProfile(tab))) },
        ...MENU.map(({ title, items }) => ({ title, items: itemsFor(items) })),
      ]}
      footer={itemsFor([...TABS.filter(isProfile), SETTINGS])}
    />
  );
}
