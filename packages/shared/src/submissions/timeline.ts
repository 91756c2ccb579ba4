import { isUnsent, STATE_LABELS, type SubmissionState } from './states';
import type { Submission } from './wire';

export interface TimelineStep {
  state: SubmissionState;
  label: string;
  status: 'done' | 'current' | 'ahead';
  at: string | null;
}

type Dated = Pick<Submission, 'state' | 'recordedAt'> &
  Partial<Pick<Submission, 'submittedAt' | 'uploadedAt' | 'reviewStartedAt' | 'decidedAt'>>;

/** The steps behind and ahead of a submission, or of a take that the server has not seen yet. */
export function timelineOf(submission: Dated): TimelineStep[] {
  const { state, recordedAt, submittedAt, uploadedAt, reviewStartedAt, decidedAt } = submission;
  const step = (of: SubmissionState, at?: string | null, label?: string): TimelineStep => ({
    state: of,
    label: label ?? STATE_LABELS[of],
    status: of === state && !decidedAt ? 'current' : at ? 'done' : 'ahead',
    at: at ?? null,
  });

  const steps = [
    step('recorded', recordedAt),
    step('uploading', uploadedAt, isUnsent(state) ? undefined : 'Uploaded'),
    step('pending', uploadedAt && submittedAt),
    step('in_review', reviewStartedAt),
  ];
  return decidedAt
    ? [...steps.filter(({ status }) => status === 'done'), step(state, decidedAt)]
    : [...steps, step('approved', null, 'Verdict')];
}
