import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import { useTextColors, type TextColor } from './text';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: TextColor;
}

/** Decoration: whatever holds it carries the label. A bare glyph, since the theme loads the font. */
export function Icon({ name, size = 20, color = 'text' }: IconProps): ReactNode {
  const colors = useTextColors();
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.glyph, colors[color], { fontSize: size, lineHeight: size, width: size }]}
    >
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Text>
  );
}

const styles = StyleSheet.create({
  glyph: { fontFamily: Ionicons.getFontFamily(), flexShrink: 0, userSelect: 'none' },
});
