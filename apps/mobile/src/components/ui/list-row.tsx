import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { radius, space, type Tone } from '@/theme';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';
import { useWashes } from './washes';

interface ListRowProps extends Omit<ViewProps, 'children'> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Colours the icon's tile. `danger` colours the title too. */
  tone?: Tone;
  leading?: ReactNode;
  /** A short text at the end: the current setting, a count. */
  value?: string;
  /** Takes the chevron's place; `null` leaves it empty. */
  trailing?: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  value,
  trailing,
  onPress,
  disabled,
  style,
  ...rest
}: ListRowProps): ReactNode {
  const washes = useWashes();
  const look = [styles.row, disabled && styles.disabled, style];
  const content = (
    <>
      {leading}
      {icon && (
        <View style={[styles.tile, washes[tone ?? 'muted']]}>
          <Icon name={icon} size={18} color={tone ?? 'muted'} />
        </View>
      )}
      <View style={styles.words}>
        <Text variant="strong" color={tone === 'danger' ? 'danger' : 'text'} numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" color="muted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text color="muted" tabular numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing === undefined && onPress ? (
        <Icon name="chevron-forward" size={16} color="faint" />
      ) : (
        trailing
      )}
    </>
  );

  return onPress ? (
    <Touchable {...rest} feedback="highlight" onPress={onPress} disabled={disabled} style={look}>
      {content}
    </Touchable>
  ) : (
    <View {...rest} style={look}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 56,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
  },
  tile: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  words: { flex: 1 },
  value: { maxWidth: '45%' },
  disabled: { opacity: 0.4 },
});
