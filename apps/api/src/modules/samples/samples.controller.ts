import { Body, Controller, Post } from '@nestjs/common';
import {
  sampleAuthSchema,
  sessionSchema,
  type SampleAuth,
  type Session,
} from '@vpr/shared/accounts';
import { Db } from '../../core/database/db';
import { Access } from '../../core/http/access';
import { Answers } from '../../core/http/answers';
import { Refusal } from '../../core/refusal';
import { Settings } from '../../core/settings';
import { SessionsService } from '../accounts/sessions.service';
import { findSampleAccount } from './samples.queries';
import { SAMPLE_HANDLES } from './story';

@Controller()
export class SamplesController {
  constructor(
    private readonly db: Db,
    private readonly sessions: SessionsService,
    private readonly settings: Settings,
  ) {}

  @Post('auth/sample')
  @Access('visitor')
  @Answers(sessionSchema)
  async signIn(@Body({ schema: sampleAuthSchema }) { as }: SampleAuth): Promise<Session> {
    const id =
      this.settings.mode === 'local' && (await findSampleAccount(this.db, SAMPLE_HANDLES[as]));
    if (!id) throw new Refusal(404, 'no_samples', `This server has no sample ${as}.`);
    return this.sessions.open(id);
  }
}
