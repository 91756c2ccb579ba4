import { useEffect, useRef, type ReactNode } from 'react';
import { FALL_MS, type Piece } from './pieces';

export function FallingPiece({ shape, delayMs, drift, degrees }: Piece): ReactNode {
  const element = useRef<HTMLDivElement>(null);
  useEffect(() => {
    const fall = element.current?.animate(
      [
        { opacity: 1, offset: 0.8 },
        { opacity: 0, transform: `translate(${drift}px, 100vh) rotate(${degrees}deg)` },
      ],
      { duration: FALL_MS, delay: delayMs, easing: 'ease-in', fill: 'forwards' },
    );
    return () => fall?.cancel();
  }, [delayMs, drift, degrees]);
  return <div ref={element} style={shape} />;
}
