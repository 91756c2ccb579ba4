import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { AccessGuard } from './access.guard';
import { AccountsController } from './accounts.controller';
import { EmailAuthService } from './email-auth.service';
import { SessionsService } from './sessions.service';

@Module({
  controllers: [AccountsController],
  providers: [EmailAuthService, SessionsService, { provide: APP_GUARD, useClass: AccessGuard }],
  exports: [SessionsService],
})
export class AccountsModule {}
