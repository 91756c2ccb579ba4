import { Injectable } from '@nestjs/common';
import { flagsFor, type Case } from '@vpr/shared/judging';
import { viewRecords } from '@vpr/shared/me';
import { currentRecord } from '@vpr/shared/scoring';
import { isWaiting, reviewDueAt } from '@vpr/shared/submissions';
import type { FastifyRequest } from 'fastify';
import { Db } from '../../core/database/db';
import { frameTimesOf } from '../media/media.queries';
import { ProspectsService } from '../rankings/prospects.service';
import { StandingsService } from '../standings/standings.service';
import { ExpiryService } from '../submissions/expiry.service';
import { keptVideo, stateAt } from '../submissions/submission-view';
import { SubmissionsService } from '../submissions/submissions.service';
import { findWithLifter, selectEarlierVerdicts } from './cases.queries';
import { viewable } from './refusals';

@Injectable()
export class CasesService {
  constructor(
    private readonly db: Db,
    private readonly expiry: ExpiryService,
    private readonly submissions: SubmissionsService,
    private readonly standings: StandingsService,
    private readonly prospects: ProspectsService,
  ) {}

  /** Looking claims nothing, so that a console can load the next video ahead of its turn. */
  async describe(judgeId: string, id: string, request: FastifyRequest): Promise<Case> {
    const now = await this.expiry.settle();
    const row = viewable(await findWithLifter(this.db, id), judgeId);
    const { kind, claimedKg, lifter } = row;
    const video = keptVideo(row, now);
    const link = this.submissions.linkOf(row, now, request);

    const [records, earlier, frameTimes, topTens] = await Promise.all([
      this.standings.recordsOf(row.userId),
      selectEarlierVerdicts(this.db, row),
      video ? frameTimesOf(this.db, video.key) : [],
      isWaiting(row.state)
        ? this.prospects.topTensEntered({ ...lifter, id: row.userId }, { kind, kg: claimedKg })
        : [],
    ]);
    const others = records.filter((record) => record.submissionId !== id);
    const currentWeight = currentRecord(others, 'bodyweight', now);
    const weighIn = others.find((record) => record === currentWeight);
    const previousKg = viewRecords(others, now)[kind]?.kg ?? null;
    const editSigns = row.video?.editSigns ?? [];

    return {
      id,
      kind,
      claimedKg,
      lifter,
      earlier,
      state: stateAt(row, now),
      plates: row.plates,
      source: row.source,
      priority: row.priority,
      recordedAt: row.recordedAt.toISOString(),
      reviewDueAt: reviewDueAt(row.priority, row.submittedAt).toISOString(),
      decidedByMe: row.decidedAt !== null && row.judgeId === judgeId,
      video: video && link && { link, facts: video.facts, frameTimes },
      weighIn: weighIn
        ? { id: weighIn.submissionId, kg: weighIn.kg, verifiedAt: weighIn.verifiedAt.toISOString() }
        : null,
      flags: flagsFor({ kind, claimedKg, previousKg, editSigns, topTens }),
    };
  }
}
