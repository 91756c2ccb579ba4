import { isLift, type SubmissionKind } from './kinds';

/** Cameras stop a little early or late. */
const LENGTH_TOLERANCE_SECONDS = 2;

export function lengthLimitsSeconds(kind: SubmissionKind): { min: number; max: number } {
  return isLift(kind) ? { min: 0, max: 90 } : { min: 10, max: 60 };
}

/** Why a video of this length cannot be judged, or null. */
export function lengthFault(kind: SubmissionKind, seconds: number): string | null {
  const { min, max } = lengthLimitsSeconds(kind);
  if (seconds >= min - LENGTH_TOLERANCE_SECONDS && seconds <= max + LENGTH_TOLERANCE_SECONDS) {
    return null;
  }
  const rule = isLift(kind)
    ? `A lift may last ${max} s`
    : `A weigh-in must last ${min} to ${max} s`;
  return `${rule}, and this video lasts ${Math.round(seconds)} s.`;
}

export const EDIT_SIGNS = ['trimmed', 'gap', 'editor'] as const;
export type EditSignKind = (typeof EDIT_SIGNS)[number];

/** Hints for the judge, never proof. */
export const EDIT_SIGN_LABELS: Record<EditSignKind, string> = {
  trimmed: 'The file hides frames before its start, as a trimmed video does',
  gap: 'Frames are missing here, as at a cut or a pause',
  editor: 'The file names editing software as its writer',
};
