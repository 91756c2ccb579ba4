import {
  isUnsent,
  isWaiting,
  STATE_LABELS,
  type Submission,
  type SubmissionKind,
  type SubmissionState,
} from '@vpr/shared/submissions';
import type { Load } from '@vpr/shared/weights';
import type { Take } from '@/features/uploads/take-store';

/** One attempt, as this device knows it, as the server does, or both. */
export interface Entry {
  id: string;
  kind: SubmissionKind;
  claimedKg: number;
  plates?: Load | null;
  recordedAt: string;
  state: SubmissionState;
  take?: Take;
  submission?: Submission;
}

/** A take is "recorded" until the server holds its video; the upload's progress is shown apart. */
export function entryOf(take: Take | undefined, submission: Submission | undefined): Entry | null {
  const known = submission ?? take;
  if (!known || take?.stage === 'withdrawn') return null;
  const { id, kind, claimedKg, plates, recordedAt } = known;
  const claim = { id, kind, claimedKg, plates, recordedAt, submission };
  if (submission && (!take || submission.video)) return { ...claim, state: submission.state };
  return { ...claim, state: 'recorded', take };
}

/** Newest first. */
export function mergeEntries(takes: readonly Take[], submissions: readonly Submission[]): Entry[] {
  const takeById = new Map(takes.map((take) => [take.id, take]));
  const submissionById = new Map(submissions.map((submission) => [submission.id, submission]));
  return [...new Set([...takeById.keys(), ...submissionById.keys()])]
    .flatMap((id) => entryOf(takeById.get(id), submissionById.get(id)) ?? [])
    .sort((a, b) => Date.parse(b.recordedAt) - Date.parse(a.recordedAt));
}

/** Still on its way to a verdict. */
export function isOpen({ state, take }: Entry): boolean {
  return (isUnsent(state) || isWaiting(state)) && take?.stage !== 'refused';
}

/** The takes that will each need a try which the server has not charged yet. */
export function unchargedTakes(takes: readonly Take[]): Take[] {
  return takes.filter(
    ({ stage, isCharged }) => !isCharged && (stage === 'queued' || stage === 'undecided'),
  );
}

export function entryLabel({ state, take }: Entry, isUploading = false): string {
  if (take?.stage === 'undecided') return 'Send or discard';
  if (take?.stage === 'refused') return 'Not accepted';
  return STATE_LABELS[take && isUploading ? 'uploading' : state];
}

export function verdictOf({ state }: Entry): 'good' | 'no-lift' | 'waiting' {
  if (state === 'approved') return 'good';
  return state === 'rejected' ? 'no-lift' : 'waiting';
}
