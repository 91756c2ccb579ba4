import { Module } from '@nestjs/common';
import { AccountsModule } from './modules/accounts/accounts.module';
import { MeModule } from './modules/me/me.module';
import { PagesModule } from './modules/pages/pages.module';
import { RankingsModule } from './modules/rankings/rankings.module';
import { StatusModule } from './modules/status/status.module';

@Module({
  imports: [
    // Each module has one job.
    StatusModule,
    AccountsModule,
    MeModule,
    RankingsModule,
    PagesModule,
  ],
})
export class AppModule {}
