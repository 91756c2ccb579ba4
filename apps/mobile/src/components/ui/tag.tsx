import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { radius, space, type Tone } from '@/theme';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { useWashes } from './washes';

interface TagProps extends Omit<ViewProps, 'children'> {
  label: string;
  tone?: Tone | 'muted';
  icon?: IconName;
}

/** A word of status. It cannot be pressed; a `Chip` can. */
export function Tag({ label, tone = 'muted', icon, style, ...rest }: TagProps): ReactNode {
  const washes = useWashes();
  return (
    <View {...rest} style={[styles.tag, washes[tone], style]}>
      {icon && <Icon name={icon} size={13} color={tone} />}
      <Text variant="label" color={tone} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.tag,
  },
  label: { flexShrink: 1, fontSize: 12 },
});
