import { Injectable } from '@nestjs/common';
import { MINUTE_MS } from '@vpr/shared/core';
import { eq, lte, sql } from 'drizzle-orm';
import { Clock } from '../clock';
import { Db } from '../database/db';
import { Refusal } from '../refusal';
import { Signer } from '../signer';
import { Sweeps } from '../sweeps';
import { rateLimits } from './rate-limits.tables';

export interface RateLimit {
  /** Completes "Too many …". */
  what: string;
  max: number;
  windowMs: number;
}

/** Counts in the database, so that a limit holds across servers. */
@Injectable()
export class RateLimiter {
  constructor(
    private readonly db: Db,
    private readonly clock: Clock,
    private readonly signer: Signer,
    sweeps: Sweeps,
  ) {
    sweeps.register('rate limits', () =>
      db.delete(rateLimits).where(lte(rateLimits.resetsAt, clock.realTime())),
    );
  }

  /** Takes one use, or refuses with 429. */
  async take(limit: RateLimit, subject: string): Promise<void> {
    const now = this.clock.realTime();
    const ended = lte(rateLimits.resetsAt, now);
    const [window] = await this.db
      .insert(rateLimits)
      .values({
        key: this.signer.sign(limit.what, subject),
        used: 1,
        resetsAt: new Date(now.getTime() + limit.windowMs),
      })
      .onConflictDoUpdate({
        target: rateLimits.key,
        set: {
          used: sql`case when ${ended} then 1 else ${rateLimits.used} + 1 end`,
          resetsAt: sql`case when ${ended} then excluded.resets_at else ${rateLimits.resetsAt} end`,
        },
      })
      .returning();
    if (!window || window.used <= limit.max) return;

    const minutes = Math.ceil((window.resetsAt.getTime() - now.getTime()) / MINUTE_MS);
    throw new Refusal(429, 'rate_limited', `Too many ${limit.what}. Try again in ${minutes} min.`);
  }

  /** For limits on failures: take first, so that racing attempts count, and give back on success. */
  async giveBack(limit: RateLimit, subject: string): Promise<void> {
    await this.db
      .update(rateLimits)
      .set({ used: sql`greatest(${rateLimits.used} - 1, 0)` })
      .where(eq(rateLimits.key, this.signer.sign(limit.what, subject)));
  }
}
