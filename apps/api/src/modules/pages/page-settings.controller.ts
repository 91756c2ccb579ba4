import { Body, Controller, Get, Put } from '@nestjs/common';
import { pageSettingsSchema, type PageSettings } from '@vpr/shared/pages';
import { Db } from '../../core/database/db';
import { Caller, type Lifter } from '../../core/http/access';
import { Answers } from '../../core/http/answers';
import { savePageSettings, selectPageSettings } from './pages.queries';

@Controller('me/page')
export class PageSettingsController {
  constructor(private readonly db: Db) {}

  @Get()
  @Answers(pageSettingsSchema)
  read(@Caller() caller: Lifter): Promise<PageSettings> {
    return selectPageSettings(this.db, caller.id);
  }

  @Put()
  @Answers(pageSettingsSchema)
  async save(
    @Caller() caller: Lifter,
    @Body({ schema: pageSettingsSchema }) settings: PageSettings,
  ): Promise<PageSettings> {
    await savePageSettings(this.db, caller.id, settings);
    return settings;
  }
}
