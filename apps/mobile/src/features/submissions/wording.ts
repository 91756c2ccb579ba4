import { isLift, KIND_LABELS, type SubmissionKind } from '@vpr/shared/submissions';
import { formatWeight, type Unit } from '@vpr/shared/weights';

const DAY = new Intl.DateTimeFormat(undefined, { day: 'numeric', month: 'short' });
const MOMENT = new Intl.DateTimeFormat(undefined, {
  day: 'numeric',
  month: 'short',
  hour: 'numeric',
  minute: '2-digit',
});

export function formatDay(at: string | Date): string {
  return DAY.format(new Date(at));
}

export function formatMoment(at: string | Date): string {
  return MOMENT.format(new Date(at));
}

export function claimTitle(claim: { kind: SubmissionKind; claimedKg: number }, unit: Unit): string {
  return `${KIND_LABELS[claim.kind]} ${formatWeight(claim.claimedKg, unit)}`;
}

export function countTries(count: number, kind: SubmissionKind): string {
  const [one, many] = isLift(kind) ? ['try', 'tries'] : ['weigh-in', 'weigh-ins'];
  return `${count} ${count === 1 ? one : many}`;
}

/** The screen that films a kind. */
export function filmingHref(kind: SubmissionKind): '/weigh-in' | `/record?lift=${string}` {
  return isLift(kind) ? `/record?lift=${kind}` : '/weigh-in';
}
