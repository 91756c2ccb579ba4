import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@vpr/shared/core';
import {
  newSubmissionSchema,
  quotaMonth,
  SUBMISSION_KINDS,
  type RejectReason,
} from '@vpr/shared/submissions';
import { standardBar } from '@vpr/shared/weights';
import { Clock } from '../../core/clock';
import { Db } from '../../core/database/db';
import { MediaService } from '../media/media.service';
import { VideoReader } from '../media/video/video-reader';
import { StandingsService, type Approval } from '../standings/standings.service';
import { QuotaService } from '../submissions/quota.service';
import { insertSubmission } from '../submissions/submissions.queries';
import type { SubmissionRow } from '../submissions/submissions.tables';
import { distinctCopy, readClip } from './clips';
import type { SampleLifter } from './crowd';
import { Dice } from './dice';
import { deleteSampleLifters, insertSampleLifters } from './samples.queries';
import { writeStory, type SampleTake } from './story';

type PastApproval = Approval & { verifiedAt: Date };

const FAULTS: Partial<Record<RejectReason, { judgeNote: string; judgeFrameAt: number }>> = {
  depth: { judgeNote: 'The hip crease stays above the knee. Close!', judgeFrameAt: 2.7 },
  equipment: { judgeNote: 'The hips leave the bench on the way up.', judgeFrameAt: 3.7 },
};

function verdictOf({ clip, submittedAt }: SampleTake, judgeId: string): Partial<SubmissionRow> {
  const decidedAt = new Date(submittedAt.getTime() + 20 * HOUR_MS);
  const review = { judgeId, decidedAt, claimedAt: new Date(decidedAt.getTime() - MINUTE_MS) };
  return clip.fault
    ? { ...review, state: 'rejected', rejectReason: clip.fault, ...FAULTS[clip.fault] }
    : { ...review, state: 'approved' };
}

function earlierRecordsOf(
  { id: userId, records }: SampleLifter,
  dice: Dice,
  now: Date,
): PastApproval[] {
  return SUBMISSION_KINDS.flatMap((kind) => {
    const kg = records[kind];
    const verifiedAt = new Date(now.getTime() - dice.between(5, 60) * DAY_MS);
    return kg
      ? [{ userId, submissionId: randomUUID(), kind, kg, recordedAt: verifiedAt, verifiedAt }]
      : [];
  });
}

/** Local mode's first data. Claims, tries, videos and ranks go through the rules that real ones do. */
@Injectable()
export class SampleData {
  constructor(
    private readonly db: Db,
    private readonly clock: Clock,
    private readonly media: MediaService,
    private readonly reader: VideoReader,
    private readonly quota: QuotaService,
    private readonly standings: StandingsService,
  ) {}

  clear(): Promise<void> {
    return deleteSampleLifters(this.db);
  }

  async load(): Promise<void> {
    const now = this.clock.now();
    const dice = new Dice();
    const { lifters, judge, takes } = writeStory(dice, now);
    const joinedAt = new Date(now.getTime() - 150 * DAY_MS);
    await this.db.transaction((tx) => insertSampleLifters(tx, lifters, joinedAt));

    const approvals = lifters.flatMap((lifter) => earlierRecordsOf(lifter, dice, now));
    for (const take of takes) {
      const { id, userId, kind, claimedKg, recordedAt, state, decidedAt } = await this.submit(
        take,
        judge.id,
      );
      if (state !== 'approved') continue;
      approvals.push({
        userId,
        submissionId: id,
        kind,
        kg: claimedKg,
        recordedAt,
        verifiedAt: decidedAt!,
      });
    }
    await this.db.transaction((tx) => this.standings.load(tx, approvals));
  }

  private async submit(take: SampleTake, judgeId: string): Promise<SubmissionRow> {
    const { lifter, clip, submittedAt, priority } = take;
    const recordedAt = new Date(submittedAt.getTime() - 2 * MINUTE_MS);
    const claim = newSubmissionSchema.parse({
      id: randomUUID(),
      kind: clip.kind,
      claimedKg: clip.kg,
      plates: clip.perSide && { ...standardBar('kg'), perSide: clip.perSide },
      recordedAt: recordedAt.toISOString(),
      source: 'phone',
    });
    const bytes = distinctCopy(readClip(clip.name));
    const videoKey = await this.media.save(lifter.id, bytes, 'video/mp4');
    const video = await this.reader.read({ key: videoKey, size: bytes.length });
    if (!video) throw new Error(`The sample clip ${clip.name} cannot be read.`);

    return this.db.transaction(async (tx) => {
      const row = await insertSubmission(tx, {
        ...claim,
        userId: lifter.id,
        state: 'pending',
        priority,
        chargedMonth: quotaMonth(submittedAt),
        recordedAt,
        submittedAt,
        uploadedAt: submittedAt,
        videoKey,
        video,
        ...(take.isJudged && verdictOf(take, judgeId)),
      });
      await this.quota.charge(tx, row!, submittedAt);
      return row!;
    });
  }
}
