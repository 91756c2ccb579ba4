import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { makeStyles, radius, space, TOUCH_TARGET, usePalette } from '@/theme';
import { Icon, type IconName } from './icon';
import { Text, type TextColor } from './text';
import { Touchable } from './touchable';
import type { TouchableProps } from './touchable.types';

const INKS = {
  primary: 'ink',
  secondary: 'text',
  outline: 'text',
  plain: 'accent',
  good: 'ink',
  danger: 'danger',
} as const satisfies Record<string, TextColor>;

export type ButtonVariant = keyof typeof INKS;

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: ButtonVariant;
  size?: 'small' | 'medium' | 'large';
  icon?: IconName;
  /** Shows a spinner at the same width, and ignores presses. */
  busy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  size = 'medium',
  icon,
  busy,
  disabled,
  style,
  ...rest
}: ButtonProps): ReactNode {
  const fills = useFills();
  const colors = usePalette();
  const ink = INKS[variant];
  return (
    <Touchable
      aria-busy={busy}
      disabled={disabled || busy}
      {...rest}
      style={[styles.button, styles[size], fills[variant], disabled && styles.disabled, style]}
    >
      {icon && (
        <View style={busy && styles.hidden}>
          <Icon name={icon} size={size === 'small' ? 16 : 18} color={ink} />
        </View>
      )}
      <Text
        variant={size === 'small' ? 'label' : 'strong'}
        color={ink}
        center
        style={[styles.label, busy && styles.hidden]}
      >
        {label}
      </Text>
      {busy && (
        <ActivityIndicator aria-hidden color={colors[ink]} style={StyleSheet.absoluteFill} />
      )}
    </Touchable>
  );
}

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** Spoken, not shown. */
  label: string;
  variant?: ButtonVariant;
  color?: TextColor;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  color,
  style,
  ...rest
}: IconButtonProps): ReactNode {
  const fills = useFills();
  return (
    <Touchable
      aria-label={label}
      {...rest}
      style={[styles.round, fills[variant], rest.disabled && styles.disabled, style]}
    >
      <Icon name={icon} size={22} color={color ?? (variant === 'plain' ? 'text' : INKS[variant])} />
    </Touchable>
  );
}

const useFills = makeStyles((colors) => ({
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.control },
  outline: { borderWidth: 1, borderColor: colors.lineStrong },
  plain: {},
  good: { backgroundColor: colors.good },
  danger: { backgroundColor: colors.dangerWash },
}));

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  small: { paddingHorizontal: space.md },
  medium: { paddingHorizontal: space.lg },
  large: { minHeight: 52, paddingHorizontal: space.xl },
  round: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 },
  disabled: { opacity: 0.4 },
});
