import { Module } from '@nestjs/common';
import { StandingsModule } from '../standings/standings.module';
import { SubmissionsModule } from '../submissions/submissions.module';
import { MeController } from './me.controller';
import { MeService } from './me.service';

@Module({
  imports: [StandingsModule, SubmissionsModule],
  controllers: [MeController],
  providers: [MeService],
})
export class MeModule {}
