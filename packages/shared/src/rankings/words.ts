import type { SexCategory } from '../accounts';
import type { Measure } from './boards';

export const CATEGORY_LABELS: Record<SexCategory, string> = { male: 'Men', female: 'Women' };

export const MEASURE_LABELS: Record<Measure, string> = {
  score: 'Score',
  squat: 'Squat',
  bench: 'Bench',
  deadlift: 'Deadlift',
};

/** 1480 is "1,480". */
export function formatCount(count: number): string {
  return String(count).replace(/\B(?=(\d{3})+$)/g, ',');
}

export function formatRank(rank: number): string {
  return `#${formatCount(rank)}`;
}
