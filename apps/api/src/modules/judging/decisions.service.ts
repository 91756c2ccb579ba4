import { Injectable } from '@nestjs/common';
import { rejectionFault, STATE_AFTER, type Decided, type Decision } from '@vpr/shared/judging';
import type { ApprovalEffect, Movement } from '@vpr/shared/scoring';
import { STATE_LABELS, type RejectReason } from '@vpr/shared/submissions';
import { Clock } from '../../core/clock';
import { Db } from '../../core/database/db';
import { Refusal } from '../../core/refusal';
import { StandingsService } from '../standings/standings.service';
import { expireSubmission } from '../submissions/expiry.queries';
import { lockDocket, recordRuling, type Docket, type Ruling } from './decisions.queries';
import { notFound, notHeld, viewable } from './refusals';
import { flipLastVerdict } from './trail.queries';

/** A file's first frame need not be at zero, so its last can lie a little past its length. */
const FRAME_SLACK_SECONDS = 1;

function rulingOf(decision: Decision): Ruling {
  const rejection = decision.verdict === 'reject' ? decision : undefined;
  return {
    state: STATE_AFTER[decision.verdict],
    rejectReason: rejection?.reason ?? null,
    judgeNote: (decision.verdict !== 'approve' && decision.note) || null,
    judgeFrameAt: rejection?.frameAt ?? null,
  };
}

function alreadyStands(docket: Docket, ruling: Ruling): boolean {
  return (Object.keys(ruling) as (keyof Ruling)[]).every((key) => docket[key] === ruling[key]);
}

function checkFits({ kind, durationSeconds }: Docket, decision: Decision): void {
  if (decision.verdict !== 'reject') return;
  const fault = rejectionFault(kind, decision);
  if (fault) throw new Refusal(400, 'invalid_verdict', fault.message, fault.field);
  if ((decision.frameAt ?? 0) > (durationSeconds ?? 0) + FRAME_SLACK_SECONDS) {
    throw new Refusal(
      400,
      'invalid_verdict',
      'That frame is past the end of the video.',
      'frameAt',
    );
  }
}

@Injectable()
export class DecisionsService {
  constructor(
    private readonly db: Db,
    private readonly clock: Clock,
    private readonly standings: StandingsService,
  ) {}

  /** Safe to repeat: the same judge's same decision gets the same answer and changes nothing. */
  decide(judgeId: string, id: string, decision: Decision): Promise<Decided> {
    return this.db.transaction(async (tx) => {
      const now = this.clock.now();
      const docket = viewable(await lockDocket(tx, id, now), judgeId);
      const ruling = rulingOf(decision);
      const answer = (at: Date): Decided => ({
        id,
        kind: docket.kind,
        claimedKg: docket.claimedKg,
        state: ruling.state,
        decidedAt: at.toISOString(),
      });

      const isMine = docket.judgeId === judgeId;
      if (isMine && docket.decidedAt && alreadyStands(docket, ruling)) {
        return answer(new Date(docket.decidedAt));
      }
      if (!isMine || !docket.holder) throw notHeld(docket.state, docket.holder);
      checkFits(docket, decision);

      const effect = decision.verdict === 'approve' ? await this.approve(tx, docket) : null;
      if (decision.verdict === 'void') await expireSubmission(tx, id, { cause: 'voided', at: now });
      await recordRuling(tx, { ...ruling, id, action: decision.verdict, judgeId, now, effect });
      return answer(now);
    });
  }

  /** Turns an approval into a rejection for `reason`, or a rejection into an approval from now. */
  reverse(
    id: string,
    grounds: { note: string; reason: RejectReason },
  ): Promise<{ docket: Docket; movement: Movement }> {
    return this.db.transaction(async (tx) => {
      const now = this.clock.now();
      const docket = await lockDocket(tx, id, now);
      if (!docket) throw notFound();
      const byOperator = { id, judgeId: null, now };

      if (docket.state === 'rejected') {
        const effect = await this.approve(tx, docket);
        const ruling = { ...rulingOf({ verdict: 'approve' }), judgeNote: grounds.note };
        await flipLastVerdict(tx, id);
        await recordRuling(tx, { ...ruling, ...byOperator, action: 'reverse_to_approve', effect });
        return { docket, movement: effect };
      }
      if (docket.state !== 'approved') {
        const state = STATE_LABELS[docket.state].toLowerCase();
        const message = `Only an approval or a rejection can be reversed, and this is ${state}.`;
        throw new Refusal(409, 'not_decided', message);
      }

      const rejection = { verdict: 'reject', ...grounds } as const;
      checkFits(docket, rejection);
      const movement = await this.standings.revoke(tx, { userId: docket.userId, submissionId: id });
      await flipLastVerdict(tx, id);
      const action = 'reverse_to_reject';
      await recordRuling(tx, { ...rulingOf(rejection), ...byOperator, action, effect: null });
      return { docket, movement };
    });
  }

  private approve(tx: Db, docket: Docket): Promise<ApprovalEffect> {
    return this.standings.approve(tx, {
      userId: docket.userId,
      submissionId: docket.id,
      kind: docket.kind,
      kg: docket.claimedKg,
      recordedAt: new Date(docket.recordedAt),
    });
  }
}
