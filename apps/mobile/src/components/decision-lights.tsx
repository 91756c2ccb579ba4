import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AlwaysDark, platformLights, radius } from '@/theme';
import { Icon } from './ui/icon';

const VERDICTS = {
  good: { label: 'White light: passed', icon: 'checkmark' },
  'no-lift': { label: 'Red light: not passed', icon: 'close' },
  waiting: { label: 'No decision yet', icon: null },
} as const;

interface DecisionLightsProps {
  verdict: keyof typeof VERDICTS;
  /** The width of one lamp. */
  size?: number;
  /** One lamp suits a row of a list. */
  lamps?: 1 | 3;
}

/** The board beside a platform. Its middle lamp carries a sign, so that it reads without colour. */
export function DecisionLights({ verdict, size = 28, lamps = 3 }: DecisionLightsProps): ReactNode {
  const { label, icon } = VERDICTS[verdict];
  const glow = verdict === 'waiting' ? undefined : `0 0 ${size / 3}px ${platformLights[verdict]}80`;
  const lamp = [
    styles.lamp,
    { width: size, height: size, backgroundColor: platformLights[verdict], boxShadow: glow },
  ];
  return (
    <View accessible role="img" aria-label={label} style={styles.holder}>
      <View style={[styles.board, { gap: size / 3, padding: size / 3 }]}>
        {lamps === 3 && <View style={lamp} />}
        <View style={lamp}>
          <AlwaysDark>
            {icon && <Icon name={icon} size={Math.round(size * 0.7)} color="ink" />}
          </AlwaysDark>
        </View>
        {lamps === 3 && <View style={lamp} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The holder may be stretched by its parent; the board never is.
  holder: { alignItems: 'flex-start' },
  board: {
    flexDirection: 'row',
    borderRadius: radius.round,
    backgroundColor: platformLights.board,
  },
  lamp: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
});
