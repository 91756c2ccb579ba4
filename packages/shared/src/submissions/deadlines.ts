import type { Priority, SubmissionState } from './states';

const HOUR_MS = 3_600_000;
const daysAfter = (start: Date, days: number) => new Date(start.getTime() + days * 24 * HOUR_MS);

export const REVIEW_TARGET_HOURS: Record<Priority, number> = { fast: 24, standard: 72 };

/** How long an upload may stay unfinished, and a submission wait for a judge. */
export const EXPIRY_DAYS = 14;

/** How long an approval counts. */
export const RECORD_DAYS = 90;

export const VIDEO_RETENTION_DAYS = 30;

/** Longer than any month, so that a take can always wait for the next month's tries. */
export const MAX_TAKE_AGE_DAYS = 45;

export function reviewDueAt(priority: Priority, submittedAt: Date): Date {
  return new Date(submittedAt.getTime() + REVIEW_TARGET_HOURS[priority] * HOUR_MS);
}

export function expiresAt(submittedAt: Date): Date {
  return daysAfter(submittedAt, EXPIRY_DAYS);
}

/** The last moment at which a take can be submitted. */
export function sendableUntil(recordedAt: Date): Date {
  return daysAfter(recordedAt, MAX_TAKE_AGE_DAYS);
}

/** An approved video outlives its record by as long as any other outlives its decision. */
export function videoKeptDays(state: SubmissionState): number {
  return VIDEO_RETENTION_DAYS + (state === 'approved' ? RECORD_DAYS : 0);
}

/** When the video is deleted, or null while the submission is open. */
export function videoKeptUntil(state: SubmissionState, decidedAt: Date | null): Date | null {
  return decidedAt && daysAfter(decidedAt, videoKeptDays(state));
}
