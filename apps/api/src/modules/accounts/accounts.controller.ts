import { Body, Controller, Get, Ip, Param, Post } from '@nestjs/common';
import {
  emailAuthSchema,
  handleCheckSchema,
  handleSchema,
  refreshSchema,
  sessionSchema,
  type EmailAuth,
  type HandleCheck,
  type Refresh,
  type Session,
} from '@vpr/shared/accounts';
import { Db } from '../../core/database/db';
import { Access, CallerAccount, type Account } from '../../core/http/access';
import { Answers } from '../../core/http/answers';
import { EmailAuthService } from './email-auth.service';
import { findLifterByHandle } from './lifters.queries';
import { SessionsService } from './sessions.service';

@Controller()
export class AccountsController {
  constructor(
    private readonly db: Db,
    private readonly emailAuth: EmailAuthService,
    private readonly sessions: SessionsService,
  ) {}

  @Post('auth/email')
  @Access('visitor')
  @Answers(sessionSchema)
  email(@Body({ schema: emailAuthSchema }) body: EmailAuth, @Ip() ip: string): Promise<Session> {
    return this.emailAuth.enter(body, ip);
  }

  @Post('auth/refresh')
  @Access('visitor')
  @Answers(sessionSchema)
  refresh(@Body({ schema: refreshSchema }) { refreshToken }: Refresh): Promise<Session> {
    return this.sessions.refresh(refreshToken);
  }

  @Post('auth/sign-out')
  @Access('account')
  @Answers()
  signOut(@CallerAccount() account: Account): Promise<void> {
    return this.sessions.close(account.sessionId);
  }

  @Get('handles/:handle')
  @Access('account')
  @Answers(handleCheckSchema)
  async checkHandle(
    @CallerAccount() account: Account,
    @Param('handle', { schema: handleSchema }) handle: string,
  ): Promise<HandleCheck> {
    const holder = await findLifterByHandle(this.db, handle);
    return { available: !holder || holder.id === account.id };
  }
}
