import { Module } from '@nestjs/common';
import { AccountsModule } from './modules/accounts/accounts.module';
import { StatusModule } from './modules/status/status.module';

@Module({
  imports: [
    // Each module has one job.
    StatusModule,
    AccountsModule,
  ],
})
export class AppModule {}
