import type { ReactNode } from 'react';
import { EMBLEM_SIDE } from '@vpr/shared/emblems';
import type { EmblemProps } from './types';

/** Plain elements: every row of a board has one, and the first screen needs no SVG library. */
export function Emblem({ path, size, color, label }: EmblemProps): ReactNode {
  return (
    <svg
      width={size}
      height={size}
      viewBox={`0 0 ${EMBLEM_SIDE} ${EMBLEM_SIDE}`}
      role="img"
      aria-label={label}
      aria-hidden={!label}
      style={{ flexShrink: 0 }}
    >
      <path d={path} fill={color} fillRule="evenodd" />
    </svg>
  );
}
