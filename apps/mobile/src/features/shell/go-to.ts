import { router } from 'expo-router';
import { TABS, type Destination } from './destinations';

/** Opens a destination from anywhere, without stacking a second copy of it or of the tabs. */
export function goTo(path: Destination['path']): void {
  if (!TABS.some((tab) => tab.path === path)) router.navigate(path, { dangerouslySingular: true });
  else if (router.canDismiss()) router.dismissTo(path);
  else router.navigate(path);
}
