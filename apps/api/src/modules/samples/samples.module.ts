import { Module } from '@nestjs/common';
import { AccountsModule } from '../accounts/accounts.module';
import { MediaModule } from '../media/media.module';
import { StandingsModule } from '../standings/standings.module';
import { SubmissionsModule } from '../submissions/submissions.module';
import { SampleData } from './sample-data';
import { SamplesController } from './samples.controller';

@Module({
  imports: [AccountsModule, MediaModule, StandingsModule, SubmissionsModule],
  controllers: [SamplesController],
  providers: [SampleData],
})
export class SamplesModule {}
