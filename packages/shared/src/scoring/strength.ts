import type { SexCategory } from '../accounts';
import type { Lift, SubmissionKind } from '../submissions';
import { toHundredths } from '../weights';
import { scoreOf, type Performance } from './dots';
import { currentRecord, expiryOf, heldSince, type VerifiedRecord } from './records';
import { tierOf, type Tier } from './tiers';

/** The four weights that make a score, in kg. */
export type Weights = Record<SubmissionKind, number>;

export function performanceOf(sexCategory: SexCategory, weights: Weights): Performance {
  const totalKg = toHundredths(weights.squat + weights.bench + weights.deadlift);
  return { sexCategory, bodyweightKg: weights.bodyweight, totalKg };
}

/** What a ranked lifter's records add up to at one moment. */
export interface Strength {
  score: number;
  tier: Tier;
  weights: Weights;
  /** Ties on each board are listed by these, earliest first. */
  since: Record<Lift | 'score', Date>;
}

/** Null unless all three lifts and the bodyweight are current. */
export function strengthAt(
  sexCategory: SexCategory,
  records: readonly VerifiedRecord[],
  now: Date,
): Strength | null {
  const squat = currentRecord(records, 'squat', now);
  const bench = currentRecord(records, 'bench', now);
  const deadlift = currentRecord(records, 'deadlift', now);
  const bodyweight = currentRecord(records, 'bodyweight', now);
  if (!squat || !bench || !deadlift || !bodyweight) return null;

  const weights = {
    squat: squat.kg,
    bench: bench.kg,
    deadlift: deadlift.kg,
    bodyweight: bodyweight.kg,
  };
  const score = scoreOf(performanceOf(sexCategory, weights));
  const since = (record: VerifiedRecord): Date => heldSince(records, record, now);
  const completedAt = Math.max(...[squat, bench, deadlift, bodyweight].map(since).map(Number));

  return {
    score,
    tier: tierOf(score),
    weights,
    since: {
      score: new Date(completedAt),
      squat: since(squat),
      bench: since(bench),
      deadlift: since(deadlift),
    },
  };
}

export interface Pass {
  kind: SubmissionKind;
  kg: number;
}

/** What a lifter would have if a take filmed now were passed now. */
export function strengthIfPassed(
  lifter: { sexCategory: SexCategory; records: readonly VerifiedRecord[] },
  pass: Pass,
  now: Date,
): Strength | null {
  const passed = { ...pass, recordedAt: now, verifiedAt: now, expiresAt: expiryOf(now) };
  return strengthAt(lifter.sexCategory, [...lifter.records, passed], now);
}

/** How a pass compares with the record of its kind that counts now. */
export function improvementBy(
  { kind, kg }: Pass,
  records: readonly VerifiedRecord[],
  now: Date,
): { previousKg: number | null; isRecord: boolean } {
  const previousKg = currentRecord(records, kind, now)?.kg ?? null;
  return { previousKg, isRecord: kind !== 'bodyweight' && kg > (previousKg ?? 0) };
}

export interface ScoreChange {
  at: Date;
  /** Null from the moment a lapse left the lifter unranked. */
  score: number | null;
}

/** Every change of score up to `now`, oldest first, replayed from the records themselves. */
export function scoreHistory(
  sexCategory: SexCategory,
  records: readonly VerifiedRecord[],
  now: Date,
): ScoreChange[] {
  const moments = records
    .flatMap(({ verifiedAt, expiresAt }) => [verifiedAt, expiresAt])
    .filter((at) => at <= now)
    .sort((a, b) => a.getTime() - b.getTime());

  const changes: ScoreChange[] = [];
  for (const at of moments) {
    const verified = records.filter(({ verifiedAt }) => verifiedAt <= at);
    const score = strengthAt(sexCategory, verified, at)?.score ?? null;
    if (score !== (changes.at(-1)?.score ?? null)) changes.push({ at, score });
  }
  return changes;
}
