import { Injectable } from '@nestjs/common';
import { BOARD_SCOPES, MEASURES } from '@vpr/shared/rankings';
import type { BoardScope, Measure, Progress, ProgressPlace } from '@vpr/shared/rankings';
import {
  currentRecord,
  hasLapsed,
  improvementBy,
  kgToScore,
  performanceOf,
  scoreHistory,
  scoreOf,
  strengthAt,
  strengthIfPassed,
} from '@vpr/shared/scoring';
import type { ApprovalEffect, Pass, Strength } from '@vpr/shared/scoring';
import { Db } from '../../core/database/db';
import { boardsOf, boardValueOf, figureOf, fromBoardValue, type Entrant } from '../standings/board';
import { selectPlaces, selectStanding } from '../standings/places.queries';
import type { StoredRecord } from '../standings/records.queries';
import { StandingsService } from '../standings/standings.service';
import { selectValueAbove } from './counts.queries';

export interface TopTen {
  scope: BoardScope;
  measure: Measure;
  rank: number;
}

interface Outlook {
  now: Date;
  records: StoredRecord[];
  strength: Strength | null;
}

/** Where a lifter has been, and where a pass would take them. It changes nothing. */
@Injectable()
export class ProspectsService {
  constructor(
    private readonly db: Db,
    private readonly standings: StandingsService,
  ) {}

  async preview(lifter: Entrant, pass: Pass): Promise<ApprovalEffect> {
    const { now, records, strength } = await this.outlookOf(lifter);
    const passed = strengthIfPassed({ ...lifter, records }, pass, now);
    const [before, after] = await Promise.all([
      selectStanding(this.db, { ...lifter, strength }),
      selectStanding(this.db, { ...lifter, strength: passed }),
    ]);
    return { before, after, ...improvementBy(pass, records, now) };
  }

  /** The boards on which a pass would improve the lifter's entry to tenth or better. */
  async topTensEntered(lifter: Entrant, pass: Pass): Promise<TopTen[]> {
    const { now, records, strength } = await this.outlookOf(lifter);
    const passed = strengthIfPassed({ ...lifter, records }, pass, now);
    if (!passed) return [];

    const improved = MEASURES.filter(
      (measure) => !strength || figureOf(measure, passed) > figureOf(measure, strength),
    );
    const ranks = await Promise.all(
      improved.map(async (measure) => {
        const places = await selectPlaces(this.db, lifter, {
          measure,
          figure: figureOf(measure, passed),
        });
        return BOARD_SCOPES.map((scope) => ({ scope, measure, rank: places[scope].rank }));
      }),
    );
    return ranks.flat().filter(({ rank }) => rank <= 10);
  }

  async progress(lifter: Entrant): Promise<Progress> {
    const { now, records, strength } = await this.outlookOf(lifter);
    const statusOf = (record: StoredRecord) => {
      if (hasLapsed(record.expiresAt, now)) return 'lapsed';
      return record === currentRecord(records, record.kind, now) ? 'current' : 'superseded';
    };
    return {
      places: strength && {
        country: await this.placeIn('country', lifter, strength),
        world: await this.placeIn('world', lifter, strength),
      },
      scores: scoreHistory(lifter.sexCategory, records, now).map(({ at, score }) => ({
        at: at.toISOString(),
        score,
      })),
      records: records
        .toSorted((a, b) => b.verifiedAt.getTime() - a.verifiedAt.getTime())
        .map((record) => ({
          submissionId: record.submissionId,
          kind: record.kind,
          kg: record.kg,
          verifiedAt: record.verifiedAt.toISOString(),
          expiresAt: record.expiresAt.toISOString(),
          status: statusOf(record),
        })),
    };
  }

  /** Drawing level with the next score up is enough, since ties share a rank. */
  private async placeIn(
    scope: BoardScope,
    lifter: Entrant,
    strength: Strength,
  ): Promise<ProgressPlace> {
    const placeAt = async (figure: number) =>
      (await selectPlaces(this.db, lifter, { measure: 'score', figure }))[scope];
    const [place, above] = await Promise.all([
      placeAt(strength.score),
      selectValueAbove(this.db, boardsOf(lifter, 'score')[scope], boardValueOf('score', strength)),
    ]);
    if (above === null) return { ...place, next: null };

    const performance = performanceOf(lifter.sexCategory, strength.weights);
    const kg = kgToScore(performance, fromBoardValue('score', above));
    const { rank } = await placeAt(scoreOf({ ...performance, totalKg: performance.totalKg + kg }));
    return { ...place, next: { kg, rank } };
  }

  private async outlookOf(lifter: Entrant): Promise<Outlook> {
    const [now, records] = await Promise.all([
      this.standings.settleLapses(),
      this.standings.recordsOf(lifter.id),
    ]);
    return { now, records, strength: strengthAt(lifter.sexCategory, records, now) };
  }
}
