import type { Href } from 'expo-router';
import type { IconName } from '@/components/ui';

export interface Destination {
  path: Extract<Href, string>;
  label: string;
  icon: IconName;
  /** Shown under the label in the Profile tab's menu. */
  detail?: string;
  activeIcon?: IconName;
  judgesOnly?: boolean;
}

export const TABS: Destination[] = [
  { path: '/', label: 'Home', icon: 'home-outline', activeIcon: 'home' },
  { path: '/rankings', label: 'Rankings', icon: 'podium-outline', activeIcon: 'podium' },
  { path: '/workout', label: 'Workout', icon: 'barbell-outline', activeIcon: 'barbell' },
  { path: '/judge', label: 'Judge', icon: 'eye-outline', activeIcon: 'eye', judgesOnly: true },
  { path: '/profile', label: 'Profile', icon: 'person-outline', activeIcon: 'person' },
];

/** The Profile tab's menu on a phone, and the side rail's groups on a wide window. */
export const MENU: { title: string; items: Destination[] }[] = [
  {
    title: 'Verified lifts',
    items: [
      {
        path: '/submissions',
        label: 'Submissions',
        detail: 'Your videos and their verdicts',
        icon: 'videocam-outline',
      },
      {
        path: '/progress',
        label: 'Progress',
        detail: 'Your score over time',
        icon: 'trending-up-outline',
      },
      {
        path: '/rules',
        label: 'Lift rules',
        detail: 'What a judge looks for',
        icon: 'book-outline',
      },
    ],
  },
  {
    title: 'Training',
    items: [
      { path: '/history', label: 'History', detail: 'Every workout', icon: 'time-outline' },
      {
        path: '/trends',
        label: 'Trends',
        detail: 'Strength by exercise and muscle group',
        icon: 'analytics-outline',
      },
      {
        path: '/consistency',
        label: 'Consistency',
        detail: 'Weekly goal and streaks',
        icon: 'calendar-outline',
      },
    ],
  },
  {
    title: 'Account',
    items: [
      {
        path: '/public-page',
        label: 'Public page',
        detail: 'What anyone on the web can see',
        icon: 'globe-outline',
      },
    ],
  },
];

export const SETTINGS: Destination = {
  path: '/settings',
  label: 'Settings',
  icon: 'settings-outline',
  activeIcon: 'settings',
};
