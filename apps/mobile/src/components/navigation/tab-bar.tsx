import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { faces, makeStyles, radius } from '@/theme';
import { Icon, Text, Touchable } from '../ui';
import { destinationProps, iconOf, NavBadge, type NavItem } from './nav-item';

export function TabBar({ items }: { items: readonly NavItem[] }): ReactNode {
  const styles = useStyles();
  const { bottom, left, right } = useSafeAreaInsets();
  return (
    <View
      role="navigation"
      aria-label="Main"
      style={[styles.bar, { paddingBottom: bottom, paddingLeft: left, paddingRight: right }]}
    >
      {items.map((item) => {
        const color = item.active ? 'accent' : 'faint';
        return (
          <Touchable key={item.key} {...destinationProps(item)} feedback="fade" style={styles.tab}>
            <Icon name={iconOf(item)} size={23} color={color} />
            <Text
              variant="fine"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
              style={styles.label}
            >
              {item.label}
            </Text>
            <NavBadge badge={item.badge} style={styles.badge} />
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  tab: {
    flex: 1,
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    borderRadius: radius.control,
    outlineOffset: -2,
  },
  label: { fontFamily: faces.bold },
  badge: { position: 'absolute', top: 4, left: '50%', marginLeft: 7 },
}));
