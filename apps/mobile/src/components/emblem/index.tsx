import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { EMBLEM_SIDE } from '@vpr/shared/emblems';
import type { EmblemProps } from './types';

export function Emblem({ path, size, color, label }: EmblemProps): ReactNode {
  return (
    <Svg
      width={size}
      height={size}
      viewBox={`0 0 ${EMBLEM_SIDE} ${EMBLEM_SIDE}`}
      accessible={Boolean(label)}
      accessibilityRole="image"
      accessibilityLabel={label}
    >
      <Path d={path} fill={color} fillRule="evenodd" />
    </Svg>
  );
}
