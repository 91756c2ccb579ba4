import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles, radius, usePalette, type Tone } from '@/theme';
import { GlidingView } from './gliding-view';

interface ProgressLineProps {
  /** From 0 to 1. */
  value: number;
  /** Spoken, not shown. */
  label: string;
  tone?: Tone | 'faint';
  thickness?: number;
  style?: StyleProp<ViewStyle>;
}

export function ProgressLine({
  value,
  label,
  tone = 'accent',
  thickness = 4,
  style,
}: ProgressLineProps): ReactNode {
  const styles = useStyles();
  const colors = usePalette();
  const percent = Math.min(100, Math.max(0, value * 100 || 0));
  // Sliding needs no layout, which a changing width would on every frame.
  const slide = { translateX: `${percent - 100}%` } as const;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.track, { height: thickness }, style]}
    >
      <GlidingView style={[styles.fill, { transform: [slide], backgroundColor: colors[tone] }]} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  track: { overflow: 'hidden', borderRadius: radius.round, backgroundColor: colors.pressed },
  fill: { height: '100%', borderRadius: radius.round },
}));
