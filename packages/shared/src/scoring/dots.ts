import type { SexCategory } from '../accounts';

interface Curve {
  /** The bodyweight polynomial, highest power first. */
  coefficients: number[];
  /** Outside this range the polynomial turns round and would reward the extremes. */
  lightestKg: number;
  heaviestKg: number;
}

const CURVES: Record<SexCategory, Curve> = {
  male: {
    coefficients: [-0.000001093, 0.0007391293, -0.1918759221, 24.0900756, -307.75076],
    lightestKg: 40,
    heaviestKg: 210,
  },
  female: {
    coefficients: [-0.0000010706, 0.0005158568, -0.1126655495, 13.6175032, -57.96288],
    lightestKg: 40,
    heaviestKg: 150,
  },
};

export interface Performance {
  sexCategory: SexCategory;
  bodyweightKg: number;
  totalKg: number;
}

function pointsPerKg({ sexCategory, bodyweightKg }: Performance): number {
  const { coefficients, lightestKg, heaviestKg } = CURVES[sexCategory];
  const kg = Math.min(Math.max(bodyweightKg, lightestKg), heaviestKg);
  return 500 / coefficients.reduce((sum, coefficient) => sum * kg + coefficient, 0);
}

/** DOTS points, unrounded. */
export function dots(performance: Performance): number {
  return performance.totalKg * pointsPerKg(performance);
}

/** The score that is shown, tiered and ranked: DOTS to one decimal. */
export function scoreOf(performance: Performance): number {
  return Math.round(dots(performance) * 10) / 10;
}

export function formatScore(score: number): string {
  return score.toFixed(1);
}

/** The smallest change to a bar: a pair of quarter-kilogram plates. */
const STEP_KG = 0.5;

/** The least total that can be added to score `target` at the same bodyweight. */
export function kgToScore(performance: Performance, target: number): number {
  // A score rounds up to the target from 0.05 below it.
  const missingKg = (target - 0.05) / pointsPerKg(performance) - performance.totalKg;
  return Math.max(0, Math.ceil(missingKg / STEP_KG) * STEP_KG);
}
