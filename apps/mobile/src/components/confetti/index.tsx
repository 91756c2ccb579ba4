import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from '@/theme';
import { FallingPiece } from './falling-piece';
import { PIECES } from './pieces';

/** Falls once over its parent when it mounts. For records and new tiers only. */
export function Confetti(): ReactNode {
  if (useReducedMotion()) return null;
  return (
    <View aria-hidden testID="confetti" style={styles.sky}>
      {PIECES.map((piece, index) => (
        <FallingPiece key={index} {...piece} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  sky: { position: 'absolute', inset: 0, zIndex: 1, overflow: 'hidden', pointerEvents: 'none' },
});
