import { Injectable } from '@nestjs/common';
import {
  countedKg,
  isLift,
  isUnsent,
  isWaiting,
  MAX_TAKE_AGE_DAYS,
  quotaMonth,
  sendableUntil,
  type NewSubmission,
  type SignedLink,
  type Submission,
  type SubmissionList,
} from '@vpr/shared/submissions';
import type { FastifyRequest } from 'fastify';
import { Db } from '../../core/database/db';
import { violatesUnique } from '../../core/database/errors';
import type { Lifter } from '../../core/http/access';
import { Refusal } from '../../core/refusal';
import { Settings } from '../../core/settings';
import { isProAt } from '../billing/entitlement.queries';
import { discardFiles } from '../media/media.queries';
import { MediaService } from '../media/media.service';
import { ExpiryService } from './expiry.service';
import { returnTries } from './quota.queries';
import { QuotaService } from './quota.service';
import { canDelete, canRequeue, keptVideo, viewOf } from './submission-view';
import {
  deleteSubmission,
  findSubmission,
  forgetUnfinished,
  insertSubmission,
  listSubmissions,
  lockOwn,
  noSuchSubmission,
  requireOwn,
  updateSubmission,
} from './submissions.queries';
import { UNUSED_VIDEO_INDEX, type SubmissionRow } from './submissions.tables';

const PAGE_SIZE = 50;

const NO_VERDICT = {
  judgeId: null,
  claimedAt: null,
  decidedAt: null,
  judgeNote: null,
  judgeFrameAt: null,
  expiryCause: null,
} satisfies Partial<SubmissionRow>;

/** What paying a try at this moment fixes. */
async function termsAt(
  tx: Db,
  userId: string,
  now: Date,
): Promise<Pick<SubmissionRow, 'priority' | 'chargedMonth' | 'submittedAt'>> {
  const priority = (await isProAt(tx, userId, now)) ? 'fast' : 'standard';
  return { priority, chargedMonth: quotaMonth(now), submittedAt: now };
}

@Injectable()
export class SubmissionsService {
  constructor(
    private readonly db: Db,
    private readonly expiry: ExpiryService,
    private readonly quota: QuotaService,
    private readonly media: MediaService,
    private readonly settings: Settings,
  ) {}

  /** Charges one try, however often the same take is sent. */
  async submit(userId: string, take: NewSubmission): Promise<Submission> {
    if (take.source === 'browser' && this.settings.mode !== 'local') {
      throw new Refusal(403, 'browser_take', 'Takes are recorded in the phone app.');
    }
    const now = await this.expiry.settle();
    const { id, kind, source } = take;
    const claim = { kind, claimedKg: countedKg(take), plates: isLift(kind) ? take.plates : null };
    const recordedAt = new Date(Math.min(Date.parse(take.recordedAt), now.getTime()));
    const isTooOld = sendableUntil(recordedAt) < now;

    const row = await this.db.transaction(async (tx) => {
      if (isTooOld) return findSubmission(tx, id);
      await forgetUnfinished(tx, userId, id);
      const terms = await termsAt(tx, userId, now);
      const created = await insertSubmission(tx, {
        id,
        userId,
        source,
        recordedAt,
        state: 'recorded',
        ...claim,
        ...terms,
      });
      if (created) await this.quota.charge(tx, created, now);
      return created ?? findSubmission(tx, id);
    });

    if (isTooOld && (!row || row.expiryCause === 'unfinished')) {
      const message = `A take must be sent within ${MAX_TAKE_AGE_DAYS} days of recording.`;
      throw new Refusal(422, 'take_too_old', message, 'recordedAt');
    }
    if (row?.userId !== userId || row.kind !== kind || row.claimedKg !== claim.claimedKg) {
      throw new Refusal(409, 'id_taken', 'Another submission already has this id.', 'id');
    }
    return viewOf(this.db, row, now);
  }

  async list(userId: string, cursor?: string): Promise<SubmissionList> {
    const now = await this.expiry.settle();
    const rows = await listSubmissions(this.db, userId, { cursor, limit: PAGE_SIZE + 1 });
    const items = await Promise.all(
      rows.slice(0, PAGE_SIZE).map((row) => viewOf(this.db, row, now)),
    );
    return { items, nextCursor: rows.length > PAGE_SIZE ? items.at(-1)!.id : null };
  }

  async one(userId: string, id: string): Promise<Submission> {
    const now = await this.expiry.settle();
    return viewOf(this.db, await requireOwn(this.db, userId, id), now);
  }

  async delete(userId: string, id: string): Promise<void> {
    await this.expiry.settle();
    await this.db.transaction(async (tx) => {
      const row = await lockOwn(tx, userId, id);
      if (!canDelete(row)) {
        throw new Refusal(
          409,
          'already_submitted',
          'This submission has reached the judges, so it stays.',
        );
      }
      await deleteSubmission(tx, id);
      if (isUnsent(row.state)) await returnTries(tx, [{ ...row, month: row.chargedMonth }]);
      await discardFiles(tx, [row.videoKey]);
    });
  }

  /** Queues an expired submission again, for a try. Safe to repeat. */
  async requeue(userId: string, id: string): Promise<Submission> {
    const now = await this.expiry.settle();
    const queued = this.db.transaction(async (tx) => {
      const row = await lockOwn(tx, userId, id);
      if (isWaiting(row.state)) return row;
      if (!canRequeue(row, now)) {
        const message = 'Only an expired submission that still has its video can be queued again.';
        throw new Refusal(409, 'cannot_requeue', message);
      }
      const terms = await termsAt(tx, userId, now);
      const pending = await updateSubmission(tx, id, { state: 'pending', ...NO_VERDICT, ...terms });
      await this.quota.charge(tx, row, now);
      return pending;
    });
    const row = await queued.catch((error: unknown) => {
      if (!violatesUnique(error, UNUSED_VIDEO_INDEX)) throw error;
      throw new Refusal(409, 'video_reused', 'Another submission now holds this video.');
    });
    return viewOf(this.db, row, now);
  }

  async videoLink(caller: Lifter, id: string, request: FastifyRequest): Promise<SignedLink> {
    const now = await this.expiry.settle();
    const row = await findSubmission(this.db, id);
    if (!row || (row.userId !== caller.id && caller.role !== 'judge')) throw noSuchSubmission();
    const link = this.linkOf(row, now, request);
    if (!link) throw new Refusal(404, 'no_video', 'This submission has no video now.');
    return link;
  }

  /** For a caller who is known to be the owner or a judge. Null when no video is kept. */
  linkOf(row: SubmissionRow, now: Date, request: FastifyRequest): SignedLink | null {
    const video = keptVideo(row, now);
    return video && this.media.linkTo(video.key, request, video.until);
  }
}
