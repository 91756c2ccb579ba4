import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import Animated from 'react-native-reanimated';
import { motion, useReducedMotion } from '@/theme';

/** A view whose position, width and fill ease to each new value. */
export function GlidingView({ style, ...rest }: ViewProps): ReactNode {
  const reducedMotion = useReducedMotion();
  return (
    <Animated.View
      {...rest}
      style={[
        style,
        {
          transitionProperty: ['transform', 'left', 'width', 'backgroundColor'],
          transitionDuration: reducedMotion ? 0 : motion.change,
          transitionTimingFunction: 'ease-out',
        },
      ]}
    />
  );
}
