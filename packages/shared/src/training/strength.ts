export interface Effort {
  weightKg: number;
  reps: number;
}

export interface WeighedEffort extends Effort {
  bodyweightKg: number | null;
}

/** A pound is exactly 0.45359237 kg, so hundredths of either unit are whole numbers of these. */
const GRAINS_PER_KG = 1e10;
const EPLEY_REPS = 30;

/** A weight as an integer, so that equal weights compare equal whatever arithmetic made them. */
export function exactWeight(kg: number): number {
  return Math.round(kg * GRAINS_PER_KG);
}

/** Epley's estimate, for display. Compare sets by `strengthOf`. */
export function estimatedMaxKg({ weightKg, reps }: Effort): number {
  return reps < 1 ? 0 : weightKg * (1 + reps / EPLEY_REPS);
}

/** An integer proportional to the estimated 1RM, so that 50×2 and 40×10 are equal. */
export function strengthOf({ weightKg, reps }: Effort): number {
  return reps < 1 ? 0 : exactWeight(weightKg) * (EPLEY_REPS + reps);
}

/** Estimated 1RM ÷ bodyweight. It is one division of two integers, so equal ratios are equal. */
export function ratioOf(set: WeighedEffort): number | null {
  if (set.bodyweightKg === null) return null;
  return strengthOf(set) / (exactWeight(set.bodyweightKg) * EPLEY_REPS);
}
