import { Module } from '@nestjs/common';
import { StandingsModule } from '../standings/standings.module';
import { ProspectsService } from './prospects.service';
import { RankingsController } from './rankings.controller';
import { RankingsService } from './rankings.service';

@Module({
  imports: [StandingsModule],
  controllers: [RankingsController],
  providers: [RankingsService, ProspectsService],
  exports: [ProspectsService],
})
export class RankingsModule {}
