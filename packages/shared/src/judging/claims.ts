export const CLAIM_MINUTES = 15;

export function claimEndsAt(claimedAt: Date): Date {
  return new Date(claimedAt.getTime() + CLAIM_MINUTES * 60_000);
}

export const QUEUE_PAGE_SIZE = 50;
export const MAX_QUEUE_PAGE_SIZE = 500;

/** How many items one request for the next may pass over. */
export const MAX_SKIPPED = 500;
