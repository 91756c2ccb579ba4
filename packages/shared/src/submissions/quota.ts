import { isLift, type SubmissionKind } from './kinds';
import type { ExpiryCause } from './states';

export interface Tries {
  prTries: number;
  weighIns: number;
}

export const MONTHLY_TRIES = {
  free: { prTries: 3, weighIns: 1 },
  pro: { prTries: 12, weighIns: 4 },
} as const satisfies Record<string, Tries>;

/** The allowance that a kind draws on. */
export function poolOf(kind: SubmissionKind): keyof Tries {
  return isLift(kind) ? 'prTries' : 'weighIns';
}

/** The UTC calendar month, as YYYY-MM. */
export function quotaMonth(at: Date): string {
  return at.toISOString().slice(0, 7);
}

export function quotaMonthStart(at: Date): Date {
  return new Date(Date.UTC(at.getUTCFullYear(), at.getUTCMonth()));
}

export function quotaResetsAt(at: Date): Date {
  return new Date(Date.UTC(at.getUTCFullYear(), at.getUTCMonth() + 1));
}

/** A try lost to our own delay or fault is usable at once; any other goes back where it came from. */
export function refundMonth(cause: ExpiryCause, chargedMonth: string, expiredAt: Date): string {
  return cause === 'unjudged' || cause === 'voided' ? quotaMonth(expiredAt) : chargedMonth;
}

/** Tries left for a kind, less the takes still waiting on the device, which will each need one. */
export function triesLeft(
  quota: { prTriesLeft: number; weighInsLeft: number },
  kind: SubmissionKind,
  unchargedTakes: readonly { kind: SubmissionKind }[] = [],
): number {
  const waiting = unchargedTakes.filter((take) => poolOf(take.kind) === poolOf(kind)).length;
  return Math.max(0, (isLift(kind) ? quota.prTriesLeft : quota.weighInsLeft) - waiting);
}
