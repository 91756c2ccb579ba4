import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, type TextVariant } from '@/theme';
import { Text, type TextColor, type TextProps } from './text';

const UNIT_VARIANTS = {
  hero: 'heading',
  display: 'strong',
  title: 'label',
  heading: 'small',
  subheading: 'small',
  strong: 'fine',
} as const satisfies Partial<Record<TextVariant, TextVariant>>;

interface FigureProps extends Omit<TextProps, 'children'> {
  value: string | number;
  unit?: string;
  variant?: keyof typeof UNIT_VARIANTS;
}

/** A number with its smaller, fainter unit. It reads as one text: "180 kg". */
export function Figure({ value, unit, variant = 'heading', ...rest }: FigureProps): ReactNode {
  return (
    <Text variant={variant} tabular {...rest}>
      {value}
      {unit ? (
        <Text variant={UNIT_VARIANTS[variant]} color="faint" style={styles.unit}>{` ${unit}`}</Text>
      ) : null}
    </Text>
  );
}

export interface LabelledFigure {
  label: string;
  value: string | number;
  unit?: string;
  color?: TextColor;
}

/** Two or three labelled figures side by side, unboxed. */
export function FigureStrip({ figures }: { figures: readonly LabelledFigure[] }): ReactNode {
  return (
    <View style={styles.strip}>
      {figures.map(({ label, ...figure }) => (
        <View key={label} accessible style={styles.column}>
          <Text variant="overline" color="faint">
            {label}
          </Text>
          <Figure {...figure} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  unit: { letterSpacing: 0 },
  strip: { flexDirection: 'row', flexWrap: 'wrap', gap: space.lg },
  column: { flexGrow: 1, flexBasis: 88, gap: 2 },
});
