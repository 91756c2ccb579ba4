import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import type { Session } from '@vpr/shared/accounts';
import { DAY_MS } from '@vpr/shared/core';
import { and, eq, gt, lte, sql } from 'drizzle-orm';
import { Clock } from '../../core/clock';
import { Db } from '../../core/database/db';
import type { Account } from '../../core/http/access';
import { Refusal } from '../../core/refusal';
import { Settings } from '../../core/settings';
import { Signer } from '../../core/signer';
import { Sweeps } from '../../core/sweeps';
import { lifters, sessions, users } from './accounts.tables';

const TOKEN_LIFE_MS = DAY_MS;
/** Counted from the last refresh, so only a device left unused this long must sign in again. */
export const SESSION_LIFE_MS = 180 * DAY_MS;

type TokenUse = 'access' | 'refresh';

export const signedOut = (): Refusal => new Refusal(401, 'signed_out', 'Sign in to continue.');

/**
 * Both tokens are a session's id and an expiry, signed. A copy of the database therefore holds no
 * usable token, and deleting the session ends both at once. A refresh uses nothing up, so one whose
 * reply is lost can simply be repeated.
 */
@Injectable()
export class SessionsService {
  private readonly accountQuery;

  constructor(
    private readonly db: Db,
    private readonly clock: Clock,
    private readonly signer: Signer,
    private readonly settings: Settings,
    sweeps: Sweeps,
  ) {
    this.accountQuery = db
      .select({ id: users.id, email: users.email, sessionId: sessions.id, lifter: lifters })
      .from(sessions)
      .innerJoin(users, eq(users.id, sessions.userId))
      .leftJoin(lifters, eq(lifters.id, sessions.userId))
      .where(eq(sessions.id, sql.placeholder('sessionId')))
      .prepare('account_by_session');
    sweeps.register('sessions', () =>
      db.delete(sessions).where(lte(sessions.expiresAt, clock.realTime())),
    );
  }

  /** Signs in a user whose identity is already established. */
  async open(userId: string): Promise<Session> {
    const now = this.clock.realTime();
    const id = randomUUID();
    const expiresAt = this.after(SESSION_LIFE_MS);
    await this.db
      .insert(sessions)
      .values({ id, userId, token: randomUUID(), expiresAt, createdAt: now, updatedAt: now });
    return this.tokensFor({ id, userId });
  }

  /** Our tokens for a session that better-auth has just opened. */
  async adopt(betterAuthToken: string): Promise<Session> {
    const [session] = await this.db
      .select()
      .from(sessions)
      .where(eq(sessions.token, betterAuthToken));
    if (!session) throw signedOut();
    return this.tokensFor(session);
  }

  async refresh(refreshToken: string): Promise<Session> {
    const now = this.clock.realTime();
    const id = this.readToken('refresh', refreshToken);
    const [session] = await this.db
      .update(sessions)
      .set({ expiresAt: this.after(SESSION_LIFE_MS), updatedAt: now })
      .where(and(eq(sessions.id, id), gt(sessions.expiresAt, now)))
      .returning();
    if (!session) throw signedOut();
    return this.tokensFor(session);
  }

  async close(sessionId: string): Promise<void> {
    await this.db.delete(sessions).where(eq(sessions.id, sessionId));
  }

  /** The account behind an Authorization header, read afresh so that a revoked role is gone. */
  async identify(authorization: string | undefined): Promise<Account> {
    const sessionId = this.readToken('access', authorization?.replace(/^Bearer /i, '') ?? '');
    const [account] = await this.accountQuery.execute({ sessionId });
    if (!account) throw signedOut();
    if (account.lifter?.isSample && this.settings.mode !== 'local') throw signedOut();
    return account;
  }

  private tokensFor({ id, userId }: { id: string; userId: string }): Session {
    return {
      userId,
      token: this.writeToken('access', id, TOKEN_LIFE_MS),
      refreshToken: this.writeToken('refresh', id, SESSION_LIFE_MS),
    };
  }

  private writeToken(use: TokenUse, sessionId: string, lifeMs: number): string {
    const claim = `${sessionId}.${this.after(lifeMs).getTime()}`;
    return `${claim}.${this.signer.sign(use, claim)}`;
  }

  private readToken(use: TokenUse, token: string): string {
    const [sessionId = '', expiresAt, signature = ''] = token.split('.');
    const isLive = Number(expiresAt) > this.clock.realTime().getTime();
    if (isLive && this.signer.matches(use, `${sessionId}.${expiresAt}`, signature))
      return sessionId;
    throw signedOut();
  }

  private after(ms: number): Date {
    return new Date(this.clock.realTime().getTime() + ms);
  }
}
