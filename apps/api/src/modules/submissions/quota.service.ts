import { Injectable } from '@nestjs/common';
import {
  isLift,
  MONTHLY_TRIES,
  quotaMonth,
  quotaMonthStart,
  quotaResetsAt,
  type Quota,
  type SubmissionKind,
  type Tries,
} from '@vpr/shared/submissions';
import { Db } from '../../core/database/db';
import { Refusal } from '../../core/refusal';
import { hadProSince } from '../billing/entitlement.queries';
import { ExpiryService } from './expiry.service';
import { chargeTry, triesUsed } from './quota.queries';

async function limitsOf(db: Db, userId: string, now: Date): Promise<Tries> {
  return MONTHLY_TRIES[(await hadProSince(db, userId, quotaMonthStart(now))) ? 'pro' : 'free'];
}

@Injectable()
export class QuotaService {
  constructor(
    private readonly db: Db,
    private readonly expiry: ExpiryService,
  ) {}

  async of(userId: string): Promise<Quota> {
    const now = await this.expiry.settle();
    const [limits, used] = await Promise.all([
      limitsOf(this.db, userId, now),
      triesUsed(this.db, userId, quotaMonth(now)),
    ]);
    return {
      prTriesLeft: Math.max(0, limits.prTries - used.prTries),
      weighInsLeft: Math.max(0, limits.weighIns - used.weighIns),
      prTriesLimit: limits.prTries,
      weighInsLimit: limits.weighIns,
      resetsAt: quotaResetsAt(now).toISOString(),
    };
  }

  /** Takes one of this month's tries, or refuses and so rolls the caller's transaction back. */
  async charge(
    tx: Db,
    { userId, kind }: { userId: string; kind: SubmissionKind },
    now: Date,
  ): Promise<void> {
    const limits = await limitsOf(tx, userId, now);
    if (await chargeTry(tx, { userId, kind, month: quotaMonth(now) }, limits)) return;
    const tries = isLift(kind) ? 'PR tries' : 'weigh-ins';
    throw new Refusal(403, 'no_tries_left', `You have no ${tries} left this month.`);
  }
}
