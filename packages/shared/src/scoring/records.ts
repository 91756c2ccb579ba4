import { millisecondsInDay } from 'date-fns/constants';
import { RECORD_DAYS } from '../submissions/deadlines';
import type { SubmissionKind } from '../submissions/kinds';

export interface VerifiedRecord {
  kind: SubmissionKind;
  kg: number;
  /** When the take was filmed, which orders weigh-ins however they were judged. */
  recordedAt: Date;
  verifiedAt: Date;
  expiresAt: Date;
}

/** 90 × 24 hours, so no change of clocks stretches a record. */
export function expiryOf(verifiedAt: Date): Date {
  return new Date(verifiedAt.getTime() + RECORD_DAYS * millisecondsInDay);
}

export function hasLapsed(expiresAt: Date, now: Date): boolean {
  return expiresAt <= now;
}

/** Rounded up, but never to 91 on a phone whose clock runs a moment behind. */
export function daysLeft(expiresAt: Date, now: Date): number {
  const days = Math.ceil((expiresAt.getTime() - now.getTime()) / millisecondsInDay);
  return Math.min(Math.max(days, 0), RECORD_DAYS);
}

/** Until then only a judge or the operator can change what these records add up to. */
export function nextLapse(records: readonly VerifiedRecord[], now: Date): Date | null {
  const ahead = records.map(({ expiresAt }) => expiresAt).filter((at) => !hasLapsed(at, now));
  return ahead.length > 0 ? new Date(Math.min(...ahead.map(Number))) : null;
}

type Order = (a: VerifiedRecord, b: VerifiedRecord) => number;

const lastToExpire: Order = (a, b) => b.expiresAt.getTime() - a.expiresAt.getTime();
const heaviest: Order = (a, b) => b.kg - a.kg || lastToExpire(a, b);
const lastRecorded: Order = (a, b) =>
  b.recordedAt.getTime() - a.recordedAt.getTime() || lastToExpire(a, b) || b.kg - a.kg;

function unexpired(
  records: readonly VerifiedRecord[],
  kind: SubmissionKind,
  now: Date,
): VerifiedRecord[] {
  return records.filter((record) => record.kind === kind && !hasLapsed(record.expiresAt, now));
}

/** The record that counts: the heaviest unexpired lift, or the unexpired weigh-in filmed last. */
export function currentRecord(
  records: readonly VerifiedRecord[],
  kind: SubmissionKind,
  now: Date,
): VerifiedRecord | undefined {
  return unexpired(records, kind, now).sort(kind === 'bodyweight' ? lastRecorded : heaviest)[0];
}

/** The current record or, when all of a kind have lapsed, the one that counted last. */
export function shownRecord(
  records: readonly VerifiedRecord[],
  kind: SubmissionKind,
  now: Date,
): VerifiedRecord | undefined {
  const [last] = records.filter((record) => record.kind === kind).sort(lastToExpire);
  if (!last) return undefined;
  const lastValidMoment = Math.min(now.getTime(), last.expiresAt.getTime() - 1);
  return currentRecord(records, kind, new Date(lastValidMoment));
}

/** What orders a tie. Repeating a lift renews it without giving up the earlier place. */
export function heldSince(
  records: readonly VerifiedRecord[],
  current: VerifiedRecord,
  now: Date,
): Date {
  if (current.kind === 'bodyweight') return current.verifiedAt;
  const equals = unexpired(records, current.kind, now).filter(({ kg }) => kg === current.kg);
  return new Date(Math.min(...equals.map(({ verifiedAt }) => verifiedAt.getTime())));
}
