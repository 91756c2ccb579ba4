import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, radius, RAIL_WIDTH, space, TOUCH_TARGET } from '@/theme';
import { Icon, Text, Touchable } from '../ui';
import { Wordmark } from '../wordmark';
import { destinationProps, iconOf, NavBadge, type NavItem } from './nav-item';

export interface NavGroup {
  title?: string;
  items: readonly NavItem[];
}

interface SideRailProps {
  groups: readonly NavGroup[];
  footer?: readonly NavItem[];
}

export function SideRail({ groups, footer }: SideRailProps): ReactNode {
  const styles = useStyles();
  const { top, bottom, left } = useSafeAreaInsets();
  return (
    <View
      role="navigation"
      aria-label="Main"
      style={[
        styles.rail,
        { width: RAIL_WIDTH + left, paddingTop: top, paddingBottom: bottom, paddingLeft: left },
      ]}
    >
      <View style={styles.brand}>
        <Wordmark />
      </View>
      <ScrollView>
        {groups.map(({ title, items }, index) => (
          <View key={title ?? index} style={styles.group}>
            {title ? (
              <Text variant="overline" color="faint" style={styles.groupTitle}>
                {title}
              </Text>
            ) : null}
            {items.map((item) => (
              <RailLink key={item.key} item={item} />
            ))}
          </View>
        ))}
      </ScrollView>
      {footer && (
        <View style={[styles.group, styles.footer]}>
          {footer.map((item) => (
            <RailLink key={item.key} item={item} />
          ))}
        </View>
      )}
    </View>
  );
}

function RailLink({ item }: { item: NavItem }): ReactNode {
  const styles = useStyles();
  const color = item.active ? 'accent' : 'muted';
  return (
    <Touchable
      {...destinationProps(item)}
      feedback="highlight"
      style={[styles.link, item.active && styles.current]}
    >
      <Icon name={iconOf(item)} color={color} />
      <Text
        variant={item.active ? 'strong' : 'body'}
        color={color}
        numberOfLines={1}
        style={styles.label}
      >
        {item.label}
      </Text>
      <NavBadge badge={item.badge} />
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  rail: {
    height: '100%',
    borderRightWidth: StyleSheet.hairlineWidth,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  brand: { paddingHorizontal: space.xxl, paddingTop: space.xxl, paddingBottom: space.md },
  group: { gap: 2, paddingHorizontal: space.md, paddingVertical: space.sm },
  groupTitle: { paddingHorizontal: space.md, paddingVertical: space.xs },
  footer: { borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.line },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
  },
  current: { backgroundColor: colors.accentWash },
  label: { flex: 1 },
}));
