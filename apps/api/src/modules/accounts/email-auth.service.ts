import { Injectable } from '@nestjs/common';
import { PASSWORD_LENGTH, type EmailAuth, type Session } from '@vpr/shared/accounts';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@vpr/shared/core';
import { drizzleAdapter } from 'better-auth/adapters/drizzle';
import { isAPIError } from 'better-auth/api';
import { betterAuth } from 'better-auth/minimal';
import { Db } from '../../core/database/db';
import { RateLimiter, type RateLimit } from '../../core/rate-limits/rate-limiter';
import { Refusal } from '../../core/refusal';
import { Settings } from '../../core/settings';
import { credentials, sessions, users, verifications } from './accounts.tables';
import { SESSION_LIFE_MS, SessionsService } from './sessions.service';

// better-auth's own limiter does not see calls made through `auth.api`.
const SIGN_UPS: RateLimit = { what: 'sign-ups from this network', max: 100, windowMs: HOUR_MS };
const FAILURES_BY_ACCOUNT: RateLimit = {
  what: 'failed sign-ins for this account',
  max: 10,
  windowMs: 15 * MINUTE_MS,
};
const FAILURES_BY_ADDRESS: RateLimit = {
  what: 'failed sign-ins from this network',
  max: 50,
  windowMs: 15 * MINUTE_MS,
};

@Injectable()
export class EmailAuthService {
  private readonly auth;

  constructor(
    db: Db,
    settings: Settings,
    private readonly limiter: RateLimiter,
    private readonly sessions: SessionsService,
  ) {
    this.auth = betterAuth({
      secret: settings.secret,
      baseURL: settings.publicUrl ?? 'http://localhost',
      database: drizzleAdapter(db, { provider: 'pg', schema: TABLES, transaction: true }),
      emailAndPassword: {
        enabled: true,
        minPasswordLength: PASSWORD_LENGTH.min,
        maxPasswordLength: PASSWORD_LENGTH.max,
      },
      session: { expiresIn: SESSION_LIFE_MS / SECOND_MS },
      advanced: { database: { generateId: 'uuid' } },
      // Its messages hold email addresses.
      logger: { disabled: true },
      telemetry: { enabled: false },
    });
  }

  enter(request: EmailAuth, address: string): Promise<Session> {
    return request.intent === 'sign-up'
      ? this.signUp(request, address)
      : this.signIn(request, address);
  }

  private async signUp({ email, password }: EmailAuth, address: string): Promise<Session> {
    await this.limiter.take(SIGN_UPS, address);
    const { token } = await this.auth.api
      .signUpEmail({ body: { email, password, name: '' } })
      .catch((error: unknown) => {
        if (!isAPIError(error) || error.status !== 'UNPROCESSABLE_ENTITY') throw error;
        throw new Refusal(409, 'email_taken', 'This email has an account. Sign in.', 'email');
      });
    return this.sessions.adopt(token ?? '');
  }

  private async signIn({ email, password }: EmailAuth, address: string): Promise<Session> {
    await this.limiter.take(FAILURES_BY_ADDRESS, address);
    await this.limiter.take(FAILURES_BY_ACCOUNT, email);
    const { token } = await this.auth.api
      .signInEmail({ body: { email, password } })
      .catch((error: unknown) => {
        if (!isAPIError(error) || error.status !== 'UNAUTHORIZED') throw error;
        // Not 401, which tells a client to refresh its token.
        throw new Refusal(400, 'wrong_password', 'The email or password is wrong.', 'password');
      });
    await this.limiter.giveBack(FAILURES_BY_ADDRESS, address);
    await this.limiter.giveBack(FAILURES_BY_ACCOUNT, email);
    return this.sessions.adopt(token);
  }
}

const TABLES = {
  user: users,
  account: credentials,
  session: sessions,
  verification: verifications,
};
