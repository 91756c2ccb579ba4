export const SUBMISSION_STATES = [
  'recorded',
  'uploading',
  'pending',
  'in_review',
  'approved',
  'rejected',
  'expired',
] as const;
export type SubmissionState = (typeof SUBMISSION_STATES)[number];

export const STATE_LABELS: Record<SubmissionState, string> = {
  recorded: 'Recorded',
  uploading: 'Uploading',
  pending: 'Waiting for a judge',
  in_review: 'In review',
  approved: 'Approved',
  rejected: 'Rejected',
  expired: 'Expired',
};

/** The server does not hold the whole video yet. */
export function isUnsent(state: SubmissionState): boolean {
  return state === 'recorded' || state === 'uploading';
}

/** In the judges' queue, whether or not one of them has it open. */
export function isWaiting(state: SubmissionState): boolean {
  return state === 'pending' || state === 'in_review';
}

export const EXPIRY_CAUSES = ['unjudged', 'voided', 'unfinished', 'refused'] as const;
export type ExpiryCause = (typeof EXPIRY_CAUSES)[number];

export const EXPIRY_EXPLANATIONS: Record<ExpiryCause, string> = {
  unjudged: 'No judge reached it in 14 days. Your try was returned.',
  voided: 'The judge could not play the video. Your try was returned.',
  unfinished: 'The upload did not finish in 14 days. Your try was returned.',
  refused: 'The video could not be accepted. Your try was returned.',
};

/** In the order that judges see them. */
export const PRIORITIES = ['fast', 'standard'] as const;
export type Priority = (typeof PRIORITIES)[number];

export const SOURCES = ['phone', 'browser'] as const;
export type Source = (typeof SOURCES)[number];
