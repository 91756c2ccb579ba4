import { exactWeight, ratioOf, strengthOf, type Effort, type WeighedEffort } from './strength';

/** Lowest first. */
export const PR_LABELS = ['none', 'beat_last', 'p4p_pr', 'absolute_pr', 'best_ever'] as const;
export type PrLabel = (typeof PR_LABELS)[number];

export const PR_LABEL_NAMES: Record<Exclude<PrLabel, 'none'>, string> = {
  beat_last: 'Beat last',
  p4p_pr: 'Pound-for-pound PR',
  absolute_pr: 'Absolute PR',
  best_ever: 'Best ever',
};

/** Whether a label marks an all-time record, and not only a better day than the last. */
export function isRecord(label: PrLabel): boolean {
  return label !== 'none' && label !== 'beat_last';
}

/** All that labels need to know of one exercise's past, however long that past is. */
export interface Baseline {
  bestStrength: number | null;
  bestRatio: number | null;
  /** The working sets of the last workout that had any. */
  lastSession: readonly Effort[];
}

export const NO_HISTORY: Baseline = { bestStrength: null, bestRatio: null, lastSession: [] };

export interface LabelledEffort extends WeighedEffort {
  warmUp: boolean;
  completedAt: string | null;
}

const isWork = (set: LabelledEffort): boolean => !set.warmUp && set.reps > 0;

/** Whether a set counts toward records, trends and totals. */
export function counts(set: LabelledEffort): boolean {
  return isWork(set) && set.completedAt !== null;
}

/**
 * Labels one exercise's sets in one workout. A done set is judged against the done sets before
 * it. A planned set is shown what it would earn if everything above it went as planned.
 */
export function labelSets(sets: readonly LabelledEffort[], baseline: Baseline): PrLabel[] {
  let done = baseline;
  let planned = baseline;
  return sets.map((set) => {
    if (!isWork(set)) return 'none';
    const label = labelOf(set, counts(set) ? done : planned);
    planned = raise(planned, set);
    if (counts(set)) done = raise(done, set);
    return label;
  });
}

/** The baseline that the next workout meets, once these sets are history. */
export function baselineAfter(sets: readonly LabelledEffort[], baseline: Baseline): Baseline {
  const lastSession = sets.filter(counts);
  return lastSession.length === 0
    ? baseline
    : { ...lastSession.reduce(raise, baseline), lastSession };
}

function labelOf(set: WeighedEffort, { bestStrength, bestRatio, lastSession }: Baseline): PrLabel {
  const ratio = ratioOf(set);
  const absolute = bestStrength !== null && strengthOf(set) > bestStrength;
  const poundForPound = bestRatio !== null && ratio !== null && ratio > bestRatio;
  if (absolute) return poundForPound ? 'best_ever' : 'absolute_pr';
  if (poundForPound) return 'p4p_pr';
  return beatsLast(set, lastSession) ? 'beat_last' : 'none';
}

function beatsLast(set: Effort, lastSession: readonly Effort[]): boolean {
  if (lastSession.length === 0) return false;
  const weight = exactWeight(set.weightKg);
  if (lastSession.every((last) => weight > exactWeight(last.weightKg))) return true;
  return (
    lastSession.some((last) => matches(set, last)) &&
    !lastSession.some((last) => matches(last, set))
  );
}

/** No lighter, and for no fewer reps. */
function matches(set: Effort, other: Effort): boolean {
  return exactWeight(set.weightKg) >= exactWeight(other.weightKg) && set.reps >= other.reps;
}

function raise(baseline: Baseline, set: WeighedEffort): Baseline {
  const ratio = ratioOf(set);
  return {
    bestStrength: Math.max(baseline.bestStrength ?? 0, strengthOf(set)),
    bestRatio: ratio === null ? baseline.bestRatio : Math.max(baseline.bestRatio ?? 0, ratio),
    lastSession: baseline.lastSession,
  };
}
