import { Injectable } from '@nestjs/common';
import { formatMegabytes, LIMITS } from '@vpr/shared/core';
import {
  EXPIRY_EXPLANATIONS,
  isUnsent,
  lengthFault,
  type Submission,
  type TakeUpload,
  type UploadTarget,
  type VideoFacts,
} from '@vpr/shared/submissions';
import type { FastifyRequest } from 'fastify';
import { Clock } from '../../core/clock';
import { Db } from '../../core/database/db';
import { violatesUnique } from '../../core/database/errors';
import { Refusal } from '../../core/refusal';
import { discardFiles, findFile, reserveFile } from '../media/media.queries';
import { UploadsService } from '../media/uploads.service';
import { VideoReader } from '../media/video/video-reader';
import { expireSubmission } from './expiry.queries';
import { ExpiryService } from './expiry.service';
import { viewOf } from './submission-view';
import { findSubmission, lockOwn, requireOwn, updateSubmission } from './submissions.queries';
import { UNUSED_VIDEO_INDEX, type SubmissionRow } from './submissions.tables';

const FAULTS = {
  empty: 'The file is empty.',
  tooLarge: `A video can be ${formatMegabytes(LIMITS.videoBytes)} at most.`,
  unreadable: 'The file is not a video, or it is damaged.',
  reused: 'This video was already submitted.',
};

function sizeFault(size: number): string | null {
  if (size === 0) return FAULTS.empty;
  return size > LIMITS.videoBytes ? FAULTS.tooLarge : null;
}

/** Read from the row, so that a client who lost the first answer gets the same one. */
function whyNotUploaded(row: SubmissionRow): Refusal {
  if (row.refusal)
    return new Refusal(422, 'video_refused', `${row.refusal} Your try was returned.`);
  if (row.state === 'expired')
    return new Refusal(410, 'submission_expired', EXPIRY_EXPLANATIONS.unfinished);
  return new Refusal(409, 'upload_incomplete', 'The video has not arrived yet.');
}

/** Brings a charged submission's video in, and queues it or refuses it. */
@Injectable()
export class IntakeService {
  private readonly checking = new Map<string, Promise<void>>();

  constructor(
    private readonly db: Db,
    private readonly clock: Clock,
    private readonly expiry: ExpiryService,
    private readonly uploads: UploadsService,
    private readonly reader: VideoReader,
  ) {}

  async openUpload(
    userId: string,
    { submissionId, size }: TakeUpload,
    request: FastifyRequest,
  ): Promise<UploadTarget> {
    const now = await this.expiry.settle();
    const row = await this.db.transaction(async (tx) => {
      const held = await lockOwn(tx, userId, submissionId);
      if (!isUnsent(held.state)) return held;

      const refusal = sizeFault(size);
      if (refusal) {
        await expireSubmission(tx, held.id, { cause: 'refused', at: now, refusal });
        return (await findSubmission(tx, held.id))!;
      }
      if (held.videoKey && (await findFile(tx, held.videoKey))?.size === size) return held;
      await discardFiles(tx, [held.videoKey]);
      return updateSubmission(tx, held.id, {
        state: 'uploading',
        videoKey: await reserveFile(tx, userId, size),
      });
    });

    if (row.uploadedAt)
      throw new Refusal(409, 'already_uploaded', 'The video has already arrived.');
    if (row.state !== 'uploading') throw whyNotUploaded(row);
    return this.uploads.targetFor(row.videoKey!, request);
  }

  /** Safe to repeat. A repeat joins the check under way, which for a large file takes seconds. */
  async finishUpload(userId: string, id: string): Promise<Submission> {
    await this.expiry.settle();
    const sent = await requireOwn(this.db, userId, id);
    if (sent.state === 'uploading') {
      const key = sent.videoKey!;
      const check =
        this.checking.get(key) ?? this.check(sent).finally(() => this.checking.delete(key));
      this.checking.set(key, check);
      await check;
    }
    const row = await requireOwn(this.db, userId, id);
    if (!row.uploadedAt) throw whyNotUploaded(row);
    return viewOf(this.db, row, this.clock.now());
  }

  private async check(sent: SubmissionRow): Promise<void> {
    const video = await this.reader.read(await this.uploads.seal(sent.videoKey!));
    if (!video) return this.refuse(sent, FAULTS.unreadable);
    const wrongLength = lengthFault(sent.kind, video.durationSeconds);
    if (wrongLength) return this.refuse(sent, wrongLength);

    await this.enqueue(sent, video).catch((error: unknown) => {
      if (!violatesUnique(error, UNUSED_VIDEO_INDEX)) throw error;
      return this.refuse(sent, FAULTS.reused);
    });
  }

  private enqueue(sent: SubmissionRow, video: VideoFacts): Promise<void> {
    return this.ifUnchanged(sent, (tx, now) =>
      updateSubmission(tx, sent.id, { state: 'pending', video, uploadedAt: now, submittedAt: now }),
    );
  }

  private refuse(sent: SubmissionRow, refusal: string): Promise<void> {
    return this.ifUnchanged(sent, (tx, at) =>
      expireSubmission(tx, sent.id, { cause: 'refused', at, refusal }),
    );
  }

  /** No lock is held while the file is read, so the submission may have moved on meanwhile. */
  private ifUnchanged(
    sent: SubmissionRow,
    write: (tx: Db, now: Date) => Promise<unknown>,
  ): Promise<void> {
    return this.db.transaction(async (tx) => {
      const { state, videoKey } = await lockOwn(tx, sent.userId, sent.id);
      if (state === 'uploading' && videoKey === sent.videoKey) await write(tx, this.clock.now());
    });
  }
}
