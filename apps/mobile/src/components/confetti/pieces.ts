import { palettes, plateColors } from '@/theme';

export const FALL_MS = 2600;

const COLORS = [
  palettes.dark.gold,
  palettes.dark.accent,
  palettes.dark.gold,
  plateColors.red.fill,
  plateColors.blue.fill,
];

/** Multiples of an irrational number spread evenly, where random ones would clump. */
const scatter = (index: number, step: number): number => (index * step) % 1;

export const PIECES = Array.from({ length: 60 }, (_, index) => ({
  shape: {
    position: 'absolute',
    top: -24,
    left: `${100 * scatter(index, Math.SQRT2)}%`,
    width: 6 + (index % 3) * 2,
    height: 10 + (index % 2) * 5,
    borderRadius: 2,
    backgroundColor: COLORS[index % COLORS.length],
  } as const,
  delayMs: 800 * scatter(index, Math.E),
  drift: 160 * (scatter(index, Math.LN2) - 0.5),
  degrees: 1440 * (scatter(index, Math.LN10) - 0.5),
}));

export type Piece = (typeof PIECES)[number];
