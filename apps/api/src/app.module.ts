import { Module } from '@nestjs/common';
import { AccountsModule } from './modules/accounts/accounts.module';
import { JudgingModule } from './modules/judging/judging.module';
import { MeModule } from './modules/me/me.module';
import { PagesModule } from './modules/pages/pages.module';
import { RankingsModule } from './modules/rankings/rankings.module';
import { SamplesModule } from './modules/samples/samples.module';
import { StatusModule } from './modules/status/status.module';
import { SubmissionsModule } from './modules/submissions/submissions.module';
import { TrainingModule } from './modules/training/training.module';

@Module({
  imports: [
    // Each module has one job.
    StatusModule,
    AccountsModule,
    SubmissionsModule,
    SamplesModule,
    MeModule,
    RankingsModule,
    JudgingModule,
    PagesModule,
    TrainingModule,
  ],
})
export class AppModule {}
