import type { ReactNode } from 'react';
import { Platform, View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles, radius, space } from '@/theme';
import { Text, type IconName, type TouchableProps } from '../ui';

export interface NavItem {
  key: string;
  label: string;
  icon: IconName;
  activeIcon?: IconName;
  active: boolean;
  onPress: () => void;
  /** A count of things waiting, or `true` for a dot. */
  badge?: number | boolean;
}

/** A browser's navigation is links with a current page; a phone's is tabs with a selected one. */
export function destinationProps({ label, active, badge, onPress }: NavItem): TouchableProps {
  const state =
    Platform.OS === 'web'
      ? ({ role: 'link', 'aria-current': active && 'page' } as const)
      : ({ role: 'tab', 'aria-selected': active } as const);
  const count = typeof badge === 'number' && badge > 0 ? ` ${countText(badge)}` : '';
  return { ...state, 'aria-label': label + count, onPress };
}

export function iconOf({ icon, activeIcon, active }: NavItem): IconName {
  return active && activeIcon ? activeIcon : icon;
}

export function NavBadge({
  badge,
  style,
}: Pick<NavItem, 'badge'> & { style?: StyleProp<ViewStyle> }): ReactNode {
  const styles = useStyles();
  if (!badge) return null;
  if (badge === true) return <View style={[styles.dot, style]} />;
  return (
    <View style={[styles.count, style]}>
      <Text variant="overline" color="ink" allowFontScaling={false} style={styles.figure}>
        {countText(badge)}
      </Text>
    </View>
  );
}

function countText(count: number): string {
  return count > 99 ? '99+' : String(count);
}

const useStyles = makeStyles((colors) => ({
  dot: { width: 8, height: 8, borderRadius: radius.round, backgroundColor: colors.accent },
  count: {
    minWidth: 17,
    alignItems: 'center',
    paddingHorizontal: space.xs,
    paddingVertical: 1,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
  figure: { letterSpacing: 0 },
}));
