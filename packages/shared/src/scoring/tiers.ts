export const TIER_LEVELS = [1, 2, 3, 4, 5, 6, 7] as const;

export type Tier = (typeof TIER_LEVELS)[number];

export interface TierInfo {
  tier: Tier;
  name: string;
  /** What a screen reader says: the seventh name is a keyboard mash on purpose. */
  spokenName: string;
  minScore: number;
}

const BY_LEVEL: Record<Tier, TierInfo> = {
  1: { tier: 1, name: 'casual', spokenName: 'casual', minScore: 0 },
  2: { tier: 2, name: 'lifter', spokenName: 'lifter', minScore: 200 },
  3: { tier: 3, name: 'threat', spokenName: 'threat', minScore: 300 },
  4: { tier: 4, name: 'problem', spokenName: 'problem', minScore: 400 },
  5: { tier: 5, name: 'freak', spokenName: 'freak', minScore: 500 },
  6: { tier: 6, name: 'alien', spokenName: 'alien', minScore: 600 },
  7: { tier: 7, name: 'asdfjkl', spokenName: 'tier seven', minScore: 700 },
};

/** Weakest first. */
export const TIERS: readonly TierInfo[] = TIER_LEVELS.map((tier) => BY_LEVEL[tier]);

export function tierInfo(tier: Tier): TierInfo {
  return BY_LEVEL[tier];
}

export function tierOf(score: number): Tier {
  return TIERS.filter(({ minScore }) => score >= minScore).at(-1)?.tier ?? 1;
}

/** The tier above a score's own; none above the seventh. */
export function nextTier(score: number): TierInfo | undefined {
  return TIERS.find(({ minScore }) => minScore > score);
}

/** How far a score has come through its tier, from 0 to 1. */
export function tierProgress(score: number): number {
  const { minScore } = tierInfo(tierOf(score));
  const next = nextTier(score);
  return next ? (score - minScore) / (next.minScore - minScore) : 1;
}
