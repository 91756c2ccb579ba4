import { currentRecord, hasLapsed, shownRecord, type VerifiedRecord } from '../scoring';
import type { SubmissionKind } from '../submissions';
import type { Records, RecordView } from './wire';

/** The one record of each kind that a lifter sees. */
export function viewRecords(records: readonly VerifiedRecord[], now: Date): Records {
  const view = (kind: SubmissionKind): RecordView | null => {
    const shown = shownRecord(records, kind, now);
    if (!shown) return null;
    const next = currentRecord(records, kind, shown.expiresAt);
    return {
      kg: shown.kg,
      verifiedAt: shown.verifiedAt.toISOString(),
      expiresAt: shown.expiresAt.toISOString(),
      lapsed: hasLapsed(shown.expiresAt, now),
      successor: next && { kg: next.kg, expiresAt: next.expiresAt.toISOString() },
    };
  };
  return {
    squat: view('squat'),
    bench: view('bench'),
    deadlift: view('deadlift'),
    bodyweight: view('bodyweight'),
  };
}
