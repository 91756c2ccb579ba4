import { z } from 'zod';
import { TIER_LEVELS } from './tiers';

export const tierSchema = z.literal(TIER_LEVELS);

export const standingSchema = z.object({
  score: z.number(),
  tier: tierSchema,
  countryRank: z.int(),
  /** How many lifters are ranked in the same country and sex category. */
  countryTotal: z.int(),
  worldRank: z.int(),
  worldTotal: z.int(),
});
export type Standing = z.infer<typeof standingSchema>;

/** What an approval, a reversal or a move did to a lifter. Null is unranked. */
export const movementSchema = z.object({
  before: standingSchema.nullable(),
  after: standingSchema.nullable(),
});
export type Movement = z.infer<typeof movementSchema>;

export const approvalEffectSchema = movementSchema.extend({
  /** The weight that counted for this kind until the approval. */
  previousKg: z.number().nullable(),
  /** A lift heavier than any that was current. Never a weigh-in. */
  isRecord: z.boolean(),
});
export type ApprovalEffect = z.infer<typeof approvalEffectSchema>;

export function reachedNewTier({ before, after }: Movement): boolean {
  return (after?.tier ?? 0) > (before?.tier ?? 0);
}
