import type { SexCategory } from '@vpr/shared/accounts';
import type { Measure } from '@vpr/shared/rankings';
import type { Strength } from '@vpr/shared/scoring';

export const WORLD = 'world';

export interface Board {
  sexCategory: SexCategory;
  measure: Measure;
  /** WORLD, or a country's code. */
  scope: string;
}

/** What decides which boards a lifter is on. */
export interface Division {
  sexCategory: SexCategory;
  country: string;
}

export interface Entrant extends Division {
  id: string;
}

export function boardsOf(division: Division, measure: Measure): { country: Board; world: Board } {
  const { sexCategory, country } = division;
  return {
    country: { sexCategory, measure, scope: country },
    world: { sexCategory, measure, scope: WORLD },
  };
}

/** Boards count in tenths of a point and hundredths of a kilogram, so that ties are exact. */
const scaleOf = (measure: Measure): number => (measure === 'score' ? 10 : 100);

export function toBoardValue(measure: Measure, figure: number): number {
  return Math.round(figure * scaleOf(measure));
}

export function fromBoardValue(measure: Measure, value: number): number {
  return value / scaleOf(measure);
}

/** Points on the score board, kilograms on a lift's. */
export function figureOf(measure: Measure, { score, weights }: Strength): number {
  return measure === 'score' ? score : weights[measure];
}

export function boardValueOf(measure: Measure, strength: Strength): number {
  return toBoardValue(measure, figureOf(measure, strength));
}
