import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import Animated from 'react-native-reanimated';
import { FALL_MS, type Piece } from './pieces';

export function FallingPiece({ shape, delayMs, drift, degrees }: Piece): ReactNode {
  const { height } = useWindowDimensions();
  return (
    <Animated.View
      style={{
        ...shape,
        animationName: {
          from: {
            opacity: 1,
            transform: [{ translateX: 0 }, { translateY: 0 }, { rotate: '0deg' }],
          },
          '80%': { opacity: 1 },
          to: {
            opacity: 0,
            transform: [{ translateX: drift }, { translateY: height }, { rotate: `${degrees}deg` }],
          },
        },
        animationDuration: FALL_MS,
        animationDelay: delayMs,
        animationTimingFunction: 'ease-in',
        animationFillMode: 'forwards',
      }}
    />
  );
}
