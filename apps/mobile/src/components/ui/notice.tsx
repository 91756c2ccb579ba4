import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { radius, space, type Tone } from '@/theme';
import { Button } from './button';
import { Icon, type IconName } from './icon';
import type { Action } from './states';
import { Text } from './text';
import { useWashes } from './washes';

export const TONE_ICONS = {
  muted: 'information-circle',
  accent: 'information-circle',
  good: 'checkmark-circle',
  caution: 'warning',
  danger: 'alert-circle',
  gold: 'trophy',
} as const satisfies Record<Tone | 'muted', IconName>;

interface NoticeProps extends Omit<ViewProps, 'children'> {
  message: string;
  title?: string;
  /** A `danger` notice is announced as an alert. */
  tone?: Tone | 'muted';
  icon?: IconName;
  action?: Action;
}

export function Notice({
  message,
  title,
  tone = 'muted',
  icon,
  action,
  style,
  ...rest
}: NoticeProps): ReactNode {
  const washes = useWashes();
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      {...rest}
      style={[styles.notice, washes[tone], style]}
    >
      <Icon name={icon ?? TONE_ICONS[tone]} color={tone} />
      <View style={styles.words}>
        {title ? <Text variant="strong">{title}</Text> : null}
        <Text variant="small" color={title ? 'muted' : 'text'}>
          {message}
        </Text>
      </View>
      {action && <Button {...action} variant="outline" size="small" style={styles.action} />}
    </View>
  );
}

export function OfflineBanner({
  message = 'You are offline. Showing saved data.',
}: {
  message?: string;
}): ReactNode {
  const washes = useWashes();
  return (
    <View role="status" aria-live="polite" style={[styles.banner, washes.caution]}>
      <Icon name="cloud-offline" size={16} color="caution" />
      <Text variant="label" color="caution" style={styles.bannerText}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.card,
  },
  words: { flex: 1 },
  action: { maxWidth: '40%' },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: 6,
  },
  bannerText: { flexShrink: 1 },
});
