export const LIFTS = ['squat', 'bench', 'deadlift'] as const;
export type Lift = (typeof LIFTS)[number];

export const SUBMISSION_KINDS = [...LIFTS, 'bodyweight'] as const;
export type SubmissionKind = (typeof SUBMISSION_KINDS)[number];

export const KIND_LABELS: Record<SubmissionKind, string> = {
  squat: 'Squat',
  bench: 'Bench press',
  deadlift: 'Deadlift',
  bodyweight: 'Weigh-in',
};

export function isLift(kind: SubmissionKind): kind is Lift {
  return kind !== 'bodyweight';
}
