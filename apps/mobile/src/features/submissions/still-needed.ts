import type { Records } from '@vpr/shared/me';
import { KIND_LABELS, SUBMISSION_KINDS, type SubmissionKind } from '@vpr/shared/submissions';

/** What stands between a lifter and a rank once `passed` counts, or null when nothing does. */
export function stillNeeded(records: Records, passed: SubmissionKind): string | null {
  const missing = SUBMISSION_KINDS.filter(
    (kind) => kind !== passed && (!records[kind] || records[kind].lapsed),
  ).map((kind) => KIND_LABELS[kind].toLowerCase());
  return missing.length > 0 ? `Still needed for a score and a rank: ${missing.join(', ')}.` : null;
}
