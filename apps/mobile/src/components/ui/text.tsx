import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { makeStyles, typeScale, type TextVariant, type Tone } from '@/theme';

export type TextColor = 'text' | 'muted' | 'faint' | 'ink' | Tone;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: TextColor;
  center?: boolean;
  /** Digits of one width, for figures that change or line up. */
  tabular?: boolean;
  /** Makes the text a heading of this level. */
  heading?: 1 | 2 | 3;
}

export function Text({
  variant = 'body',
  color = 'text',
  center,
  tabular,
  heading,
  style,
  ...rest
}: TextProps): ReactNode {
  const colors = useTextColors();
  return (
    <NativeText
      // Type that is already large would only be broken up by growing as far as body text does.
      maxFontSizeMultiplier={typeScale[variant].fontSize >= 24 ? 1.3 : 2}
      {...(heading && { role: 'heading', 'aria-level': heading })}
      {...rest}
      style={[
        variants[variant],
        colors[color],
        center && styles.center,
        tabular && styles.tabular,
        style,
      ]}
    />
  );
}

export const useTextColors = makeStyles((colors) => ({
  text: { color: colors.text },
  muted: { color: colors.muted },
  faint: { color: colors.faint },
  ink: { color: colors.ink },
  accent: { color: colors.accent },
  good: { color: colors.good },
  caution: { color: colors.caution },
  danger: { color: colors.danger },
  gold: { color: colors.gold },
}));

const variants = StyleSheet.create(typeScale);

const styles = StyleSheet.create({
  center: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
