import type { SubmissionKind } from './kinds';

export const REJECT_REASONS = [
  'depth',
  'lockout',
  'plates',
  'incomplete_rep',
  'equipment',
  'video_cut',
  'scale_not_visible',
  'other',
] as const;
export type RejectReason = (typeof REJECT_REASONS)[number];

const ANY_LIFT = [
  'lockout',
  'plates',
  'incomplete_rep',
  'equipment',
  'video_cut',
  'other',
] as const;

export const REASONS_BY_KIND: Record<SubmissionKind, readonly RejectReason[]> = {
  squat: ['depth', ...ANY_LIFT],
  bench: ANY_LIFT,
  deadlift: ANY_LIFT,
  bodyweight: ['scale_not_visible', 'video_cut', 'other'],
};

export const REASON_LABELS: Record<RejectReason, string> = {
  depth: 'Depth',
  lockout: 'Lockout',
  plates: 'Plates',
  incomplete_rep: 'Incomplete rep',
  equipment: 'Equipment',
  video_cut: 'Video cut',
  scale_not_visible: 'Scale not visible',
  other: 'Other',
};

/** How to pass next time. */
export const REASON_ADVICE: Record<RejectReason, string> = {
  depth: 'Sink until your hip crease is below the top of your knee, and film from hip height.',
  lockout:
    'Finish with your knees or arms straight, and hold still for a second before you let go.',
  plates: 'Load exactly what you claim, and keep every plate readable in the frame.',
  incomplete_rep: 'Take the bar through the whole range in one movement, with no dip and no help.',
  equipment: 'Leave off elbow wraps. Bench on a flat bench, with your buttocks on it throughout.',
  video_cut: 'Film one unbroken take, from before you start until after you finish.',
  scale_not_visible: 'Show the scale at zero, step on, and keep the readout in view for 3 seconds.',
  other: "Read the judge's note, and check the rules before your next take.",
};

export const RULES_FOR_EVERY_LIFT = [
  'The bar never travels down on its way up.',
  'Nobody helps with the bar during the lift.',
  'Every plate is readable.',
  'The whole body is in frame, from about 45°.',
] as const;

/** What passes, for lifters and judges alike. A lift must also meet RULES_FOR_EVERY_LIFT. */
export const RULES_BY_KIND: Record<SubmissionKind, readonly string[]> = {
  squat: [
    'The hip crease passes below the top of the knee.',
    'Knees are locked at the start and the finish.',
  ],
  bench: [
    'The bench is flat, and the buttocks stay on it.',
    'The bar touches the chest.',
    'Arms are locked at the finish.',
  ],
  deadlift: [
    'Knees are locked and shoulders are back at the finish.',
    'The bar never rests on the thighs.',
  ],
  bodyweight: [
    'The scale is visible throughout.',
    'It shows zero first.',
    'The lifter steps on, touching nothing else.',
    'The readout is held for 3 seconds.',
  ],
};

export const EQUIPMENT_RULES: Record<SubmissionKind, readonly string[]> = {
  squat: ['No elbow wraps'],
  bench: ['No elbow wraps', 'Flat bench only, no hip thrust'],
  deadlift: ['No elbow wraps'],
  bodyweight: [],
};

export const BENEFIT_OF_THE_DOUBT = 'Doubt favours the lifter.';
