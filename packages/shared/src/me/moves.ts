import { DAY_MS } from '../core';

export const COUNTRY_CHANGE_DAYS = 90;

/** When a lifter who last changed country at `changedAt` can do so again; null if they can now. */
export function countryLockedUntil(changedAt: Date | null, now: Date): Date | null {
  const until = changedAt && new Date(changedAt.getTime() + COUNTRY_CHANGE_DAYS * DAY_MS);
  return until && until > now ? until : null;
}
