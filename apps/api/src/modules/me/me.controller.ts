import { Body, Controller, Get, Put } from '@nestjs/common';
import { profileSchema, type Profile } from '@vpr/shared/accounts';
import { meOrNewcomerSchema, meSchema, type Me, type Newcomer } from '@vpr/shared/me';
import { Access, CallerAccount, type Account } from '../../core/http/access';
import { Answers } from '../../core/http/answers';
import { MeService } from './me.service';

@Controller('me')
@Access('account')
export class MeController {
  constructor(private readonly me: MeService) {}

  @Get()
  @Answers(meOrNewcomerSchema)
  describe(@CallerAccount() account: Account): Promise<Me | Newcomer> {
    return this.me.describe(account);
  }

  /** Answers 204 while the token is good, at no cost beyond checking it. */
  @Get('session')
  @Answers()
  session(): void {}

  @Put('profile')
  @Answers(meSchema)
  saveProfile(
    @CallerAccount() account: Account,
    @Body({ schema: profileSchema }) profile: Profile,
  ): Promise<Me | Newcomer> {
    return this.me.saveProfile(account, profile);
  }
}
