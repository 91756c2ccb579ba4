import { Controller, Get } from '@nestjs/common';
import { serverConfigSchema, type ServerConfig } from '@vpr/shared/accounts';
import { sql } from 'drizzle-orm';
import { z } from 'zod';
import { Db } from '../../core/database/db';
import { Access } from '../../core/http/access';
import { Answers } from '../../core/http/answers';
import { Refusal } from '../../core/refusal';
import { Settings } from '../../core/settings';
import { hasSampleLifters } from '../accounts/lifters.queries';

@Controller()
@Access('visitor')
export class StatusController {
  constructor(
    private readonly db: Db,
    private readonly settings: Settings,
  ) {}

  @Get('health')
  @Answers(z.object({ status: z.literal('ok') }))
  async health(): Promise<{ status: 'ok' }> {
    await this.db.execute(sql`select 1`).catch(() => {
      throw new Refusal(503, 'database_down', 'The database does not answer.');
    });
    return { status: 'ok' };
  }

  @Get('config')
  @Answers(serverConfigSchema)
  async config(): Promise<ServerConfig> {
    const { mode } = this.settings;
    return { mode, hasSamples: mode === 'local' && (await hasSampleLifters(this.db)) };
  }
}
