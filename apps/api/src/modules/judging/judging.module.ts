import { Module } from '@nestjs/common';
import { RankingsModule } from '../rankings/rankings.module';
import { StandingsModule } from '../standings/standings.module';
import { SubmissionsModule } from '../submissions/submissions.module';
import { CasesService } from './cases.service';
import { DecisionsService } from './decisions.service';
import { JudgingController } from './judging.controller';
import { QueueService } from './queue.service';

@Module({
  imports: [SubmissionsModule, StandingsModule, RankingsModule],
  controllers: [JudgingController],
  providers: [QueueService, CasesService, DecisionsService],
})
export class JudgingModule {}
