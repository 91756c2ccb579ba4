import { router, usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { SideRail, TabBar, type NavItem } from '@/components/navigation';
import { useMe } from '@/features/account/me';
import { MENU, SETTINGS, TABS, type Destination } from './destinations';
import { useWorkoutOpen } from './open-workout';

function go(destination: Destination): void {
  // Going back to the tabs, where navigating would stack a second set on top of the first.
  if (TABS.includes(destination) && router.canDismiss()) router.dismissTo(destination.path);
  else router.navigate(destination.path);
}

function useNavItems(): (destinations: Destination[]) => NavItem[] {
  const pathname = usePathname();
  const isJudge = useMe().user.role === 'judge';
  const workoutOpen = useWorkoutOpen();

  return (destinations) =>
    destinations
      .filter(({ judgesOnly }) => isJudge || !judgesOnly)
      .map((destination) => {
        const { path, label, icon, activeIcon } = destination;
        const running = workoutOpen && path === '/workout';
        return {
          key: path,
          label,
          icon: running ? 'play-circle' : icon,
          activeIcon: running ? 'play-circle' : activeIcon,
          active: pathname === path || pathname.startsWith(`${path}/`),
          onPress: () => go(destination),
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
