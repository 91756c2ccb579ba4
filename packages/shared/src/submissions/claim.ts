import { formatWeight, loadKg, toHundredths, type Load, type Unit } from '../weights';
import { isLift, type SubmissionKind } from './kinds';

export interface Claim {
  kind: SubmissionKind;
  claimedKg: number;
  plates?: Load | null;
}

export interface ClaimFault {
  field: 'claimedKg' | 'plates';
  message: string;
}

export function claimLimitsKg(kind: SubmissionKind): { min: number; max: number } {
  return isLift(kind) ? { min: 20, max: 500 } : { min: 30, max: 250 };
}

/** The weight that counts: a lift's is its plates', so that equal loads always tie. */
export function countedKg({ kind, claimedKg, plates }: Claim): number {
  return isLift(kind) && plates ? loadKg(plates) : toHundredths(claimedKg);
}

/** What is wrong with a claim, worded in the lifter's unit, or null. */
export function claimFault(claim: Claim, unit: Unit = 'kg'): ClaimFault | null {
  const { kind, claimedKg, plates } = claim;
  const { min, max } = claimLimitsKg(kind);
  const show = (kg: number) => formatWeight(kg, unit);
  const inRange = (kg: number) => kg >= min && kg <= max;
  const outOfRange: ClaimFault = {
    field: 'claimedKg',
    message: `Enter a weight from ${show(min)} to ${show(max)}.`,
  };

  if (!inRange(toHundredths(claimedKg))) return outOfRange;
  if (!isLift(kind)) return null;
  if (!plates)
    return { field: 'plates', message: 'List the bar and plates that make this weight.' };

  const loadedKg = loadKg(plates);
  if (Math.round(Math.abs(loadedKg - claimedKg) * 10_000) > 100) {
    const message = `The bar and plates add up to ${show(loadedKg)}, not ${show(claimedKg)}.`;
    return { field: 'plates', message };
  }
  return inRange(loadedKg) ? null : outOfRange;
}
