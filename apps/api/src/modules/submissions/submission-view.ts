import {
  expiresAt,
  isWaiting,
  reviewDueAt,
  videoKeptUntil,
  type Submission,
  type SubmissionState,
  type VideoFacts,
} from '@vpr/shared/submissions';
import type { Db } from '../../core/database/db';
import { contentTypeOf } from '../media/video/video-facts';
import { queuePlaceOf } from './queue.queries';
import type { SubmissionRow } from './submissions.tables';

const iso = (at: Date | null): string | null => at?.toISOString() ?? null;

/** An abandoned claim is pending again, though no one has written that down. */
export function stateAt({ state, claimExpiresAt }: SubmissionRow, now: Date): SubmissionState {
  return state === 'in_review' && !(claimExpiresAt && claimExpiresAt > now) ? 'pending' : state;
}

/** Null past its retention, whether or not the sweep has removed it. */
export function keptVideo(
  { video, videoKey, state, decidedAt }: SubmissionRow,
  now: Date,
): { key: string; facts: VideoFacts; until: Date | null } | null {
  const until = videoKeptUntil(state, decidedAt);
  return video && videoKey && !(until && until <= now)
    ? { key: videoKey, facts: video, until }
    : null;
}

/** Whatever reached the judges stays, with its audit trail. */
export function canDelete(row: SubmissionRow): boolean {
  return row.uploadedAt === null;
}

export function canRequeue(row: SubmissionRow, now: Date): boolean {
  return row.state === 'expired' && keptVideo(row, now) !== null;
}

/** As its lifter sees it, which leaves out who judged it and the signs of editing. */
export async function viewOf(db: Db, row: SubmissionRow, now: Date): Promise<Submission> {
  const state = stateAt(row, now);
  const video = keptVideo(row, now);
  return {
    id: row.id,
    kind: row.kind,
    claimedKg: row.claimedKg,
    plates: row.plates,
    source: row.source,
    state,
    priority: row.priority,
    recordedAt: row.recordedAt.toISOString(),
    submittedAt: row.submittedAt.toISOString(),
    uploadedAt: iso(row.uploadedAt),
    reviewStartedAt: state === 'pending' ? null : iso(row.claimedAt),
    decidedAt: iso(row.decidedAt),
    queuePlace: isWaiting(state) ? await queuePlaceOf(db, row) : null,
    reviewDueAt: isWaiting(state) ? iso(reviewDueAt(row.priority, row.submittedAt)) : null,
    expiresAt: row.decidedAt ? null : iso(expiresAt(row.submittedAt)),
    rejectReason: row.rejectReason,
    judgeNote: row.judgeNote,
    judgeFrameAt: row.judgeFrameAt,
    effect: row.effect,
    expiryCause: row.expiryCause,
    refusal: row.refusal,
    video: video && {
      durationSeconds: video.facts.durationSeconds,
      contentType: contentTypeOf(video.facts),
      size: video.facts.size,
      sha256: video.facts.sha256,
      keptUntil: iso(video.until),
    },
    canDelete: canDelete(row),
    canRequeue: canRequeue(row, now),
  };
}
