import { noteSchema, rejectionFault, type Decision } from '@vpr/shared/judging';
import type { RejectReason, SubmissionKind } from '@vpr/shared/submissions';
import { create } from 'zustand';

export type Choice = 'approve' | 'void' | RejectReason;

export interface Draft {
  choice: Choice | null;
  note: string;
  /** The frame that the lifter is shown with a rejection. */
  frame: { number: number; atSeconds: number } | null;
  /** Why the last attempt to give it was refused. */
  fault: { field: 'choice' | 'note'; message: string } | null;
}

const BLANK: Draft = { choice: null, note: '', frame: null, fault: null };

/** By submission, and apart from any screen, so that a lost claim or an undo loses no typing. */
const useDrafts = create<Record<string, Draft>>(() => ({}));

export function useDraft(id: string): Draft {
  return useDrafts((drafts) => drafts[id] ?? BLANK);
}

export function draftOf(id: string): Draft {
  return useDrafts.getState()[id] ?? BLANK;
}

export function editDraft(id: string, change: Partial<Draft>): void {
  useDrafts.setState({ [id]: { ...draftOf(id), fault: null, ...change } });
}

export function discardDraft(id: string): void {
  useDrafts.setState(({ [id]: _discarded, ...rest }) => rest, true);
}

export function isRejection(choice: Choice | null): choice is RejectReason {
  return choice !== null && choice !== 'approve' && choice !== 'void';
}

export function toDecision(
  kind: SubmissionKind,
  { choice, note: typed, frame }: Draft,
): { decision: Decision } | { fault: Draft['fault'] } {
  if (choice === null) return { fault: { field: 'choice', message: 'Choose a verdict first.' } };
  if (choice === 'approve') return { decision: { verdict: 'approve' } };

  const { data: note, error } = noteSchema.safeParse(typed);
  if (error) return { fault: { field: 'note', message: error.issues[0]?.message ?? '' } };
  if (choice === 'void') return { decision: { verdict: 'void', note } };

  const fault = rejectionFault(kind, { reason: choice, note });
  if (fault) return { fault: { field: 'note', message: fault.message } };
  return { decision: { verdict: 'reject', reason: choice, note, frameAt: frame?.atSeconds } };
}
