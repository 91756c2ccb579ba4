import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, Line, Path, Rect } from 'react-native-svg';
import { Column, Row, Text } from '@/components/ui';
import { plateColors, steel, usePalette } from '@/theme';

/** Where the phone goes, seen from above. */
export function FramingGuide(): ReactNode {
  const colors = usePalette();
  return (
    <Row gap="lg">
      <View accessible role="img" aria-label="The phone stands at 45 degrees to the lifter’s front">
        <Svg width={120} height={120} viewBox="0 0 120 120">
          <Rect width={120} height={120} rx={10} fill={colors.control} />
          <Path d="M101 99 L4 52 A108 108 0 0 1 84 8 Z" fill={colors.accentWash} />
          <Line x1={46} y1={44} x2={46} y2={110} stroke={colors.faint} strokeDasharray="2 4" />
          <Line x1={46} y1={44} x2={96} y2={94} stroke={colors.accent} strokeDasharray="2 4" />
          <Path d="M46 80 A36 36 0 0 0 71.5 69.5" stroke={colors.accent} fill="none" />
          <Rect x={12} y={40} width={68} height={3} rx={1.5} fill={steel.sleeve} />
          <Rect x={17} y={31} width={7} height={21} rx={2} fill={plateColors.red.fill} />
          <Rect x={68} y={31} width={7} height={21} rx={2} fill={plateColors.red.fill} />
          <Ellipse cx={46} cy={44} rx={14} ry={6} fill={colors.faint} />
          <Circle cx={46} cy={47} r={6} fill={colors.text} />
          <Path d="M94 106 L108 92" stroke={colors.accent} strokeWidth={6} strokeLinecap="round" />
        </Svg>
      </View>
      <Column gap="xs" style={styles.words}>
        <Text variant="strong">45° from the front, at hip height</Text>
        <Text variant="small" color="muted">
          Step back until your whole body and the plates are in frame. Turn on Do Not Disturb: a
          call ends the take.
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ words: { flex: 1 } });
