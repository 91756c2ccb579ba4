import { Module } from '@nestjs/common';
import { MediaModule } from '../media/media.module';
import { ExpiryService } from './expiry.service';
import { IntakeService } from './intake.service';
import { QuotaService } from './quota.service';
import { SubmissionsController } from './submissions.controller';
import { SubmissionsService } from './submissions.service';

@Module({
  imports: [MediaModule],
  controllers: [SubmissionsController],
  providers: [ExpiryService, IntakeService, QuotaService, SubmissionsService],
  exports: [ExpiryService, QuotaService, SubmissionsService],
})
export class SubmissionsModule {}
