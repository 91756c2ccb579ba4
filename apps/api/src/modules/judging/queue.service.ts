import { Injectable } from '@nestjs/common';
import { claimEndsAt } from '@vpr/shared/judging';
import type { Claim, Next, NextRequest, Queue, QueueQuery } from '@vpr/shared/judging';
import { PRIORITIES } from '@vpr/shared/submissions';
import { Clock } from '../../core/clock';
import { Db } from '../../core/database/db';
import { ExpiryService } from '../submissions/expiry.service';
import { claimNextSubmission, claimSubmission, releaseSubmission } from './claims.queries';
import { lockDocket } from './decisions.queries';
import { countQueue, selectQueueItems } from './queue.queries';
import { notHeld, viewable } from './refusals';

function claimOf(id: string, now: Date): Claim {
  return { id, state: 'in_review', claimExpiresAt: claimEndsAt(now).toISOString() };
}

@Injectable()
export class QueueService {
  constructor(
    private readonly db: Db,
    private readonly clock: Clock,
    private readonly expiry: ExpiryService,
  ) {}

  async list(judgeId: string, query: QueueQuery): Promise<Queue> {
    const viewer = { judgeId, now: await this.expiry.settle() };
    const limit = query.limit + 1;
    const [counts, ...stretches] = await Promise.all([
      countQueue(this.db, viewer),
      ...PRIORITIES.map((priority) =>
        selectQueueItems(this.db, { ...query, priority, limit }, viewer),
      ),
    ]);
    const items = stretches.flat();
    return { items: items.slice(0, query.limit), hasMore: items.length > query.limit, counts };
  }

  /** Takes the claim, or renews the judge's own. */
  async claim(judgeId: string, id: string): Promise<Claim> {
    const now = this.clock.now();
    if (await claimSubmission(this.db, id, { judgeId, now })) return claimOf(id, now);

    const docket = await lockDocket(this.db, id, await this.expiry.settle());
    const { state, holder } = viewable(docket, judgeId);
    throw notHeld(state, holder);
  }

  async claimNext(judgeId: string, request: NextRequest): Promise<Next> {
    const now = this.clock.now();
    const id = await claimNextSubmission(this.db, request, { judgeId, now });
    return { claim: id ? claimOf(id, now) : null };
  }

  async release(judgeId: string, id: string): Promise<void> {
    await releaseSubmission(this.db, { id, judgeId, now: this.clock.now() });
  }
}
