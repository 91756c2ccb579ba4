import { visibleText } from '../core';
import {
  KIND_LABELS,
  REASON_LABELS,
  REASONS_BY_KIND,
  type RejectReason,
  type SubmissionKind,
  type SubmissionState,
} from '../submissions';
import { formatWeight } from '../weights';

export const VERDICTS = ['approve', 'reject', 'void'] as const;
export type Verdict = (typeof VERDICTS)[number];

export const STATE_AFTER = {
  approve: 'approved',
  reject: 'rejected',
  void: 'expired',
} as const satisfies Record<Verdict, SubmissionState>;

export const MAX_NOTE_LENGTH = 500;

/** A note that says something. */
export const visibleNote = visibleText({ label: 'The reason', max: MAX_NOTE_LENGTH });

/** Why a submission of this kind cannot be rejected in this way, or null. */
export function rejectionFault(
  kind: SubmissionKind,
  { reason, note }: { reason: RejectReason; note?: string | null },
): { field: 'reason' | 'note'; message: string } | null {
  if (!REASONS_BY_KIND[kind].includes(reason)) {
    const subject = KIND_LABELS[kind].toLowerCase();
    return { field: 'reason', message: `${REASON_LABELS[reason]} does not apply to a ${subject}.` };
  }
  if (reason === 'other' && !visibleNote.safeParse(note).success) {
    return { field: 'note', message: 'Add a note that tells the lifter what was wrong.' };
  }
  return null;
}

/** "Squat 180 kg" */
export function nameClaim(claim: { kind: SubmissionKind; claimedKg: number }): string {
  return `${KIND_LABELS[claim.kind]} ${formatWeight(claim.claimedKg, 'kg')}`;
}
