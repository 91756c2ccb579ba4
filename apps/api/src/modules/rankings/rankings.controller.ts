import { Controller, Get, Query } from '@nestjs/common';
import {
  boardPageQuerySchema,
  boardPageSchema,
  boardPositionSchema,
  boardQuerySchema,
  boardSearchQuerySchema,
  boardSearchSchema,
  previewQuerySchema,
  progressSchema,
  spreadSchema,
  type BoardPage,
  type BoardPageQuery,
  type BoardPosition,
  type BoardQuery,
  type BoardSearch,
  type BoardSearchQuery,
  type PreviewQuery,
  type Progress,
  type Spread,
} from '@vpr/shared/rankings';
import { approvalEffectSchema, type ApprovalEffect } from '@vpr/shared/scoring';
import { Caller, type Lifter } from '../../core/http/access';
import { Answers } from '../../core/http/answers';
import { ProspectsService } from './prospects.service';
import { RankingsService } from './rankings.service';

@Controller('rankings')
export class RankingsController {
  constructor(
    private readonly rankings: RankingsService,
    private readonly prospects: ProspectsService,
  ) {}

  @Get()
  @Answers(boardPageSchema)
  page(
    @Caller() caller: Lifter,
    @Query({ schema: boardPageQuerySchema }) query: BoardPageQuery,
  ): Promise<BoardPage> {
    return this.rankings.page(caller, query);
  }

  @Get('position')
  @Answers(boardPositionSchema)
  position(
    @Caller() caller: Lifter,
    @Query({ schema: boardQuerySchema }) query: BoardQuery,
  ): Promise<BoardPosition> {
    return this.rankings.position(caller, query);
  }

  @Get('search')
  @Answers(boardSearchSchema)
  search(
    @Caller() caller: Lifter,
    @Query({ schema: boardSearchQuerySchema }) query: BoardSearchQuery,
  ): Promise<BoardSearch> {
    return this.rankings.search(caller, query);
  }

  @Get('spread')
  @Answers(spreadSchema)
  spread(
    @Caller() caller: Lifter,
    @Query({ schema: boardQuerySchema }) query: BoardQuery,
  ): Promise<Spread> {
    return this.rankings.spread(caller, query);
  }

  @Get('preview')
  @Answers(approvalEffectSchema)
  preview(
    @Caller() caller: Lifter,
    @Query({ schema: previewQuerySchema }) pass: PreviewQuery,
  ): Promise<ApprovalEffect> {
    return this.prospects.preview(caller, pass);
  }

  @Get('progress')
  @Answers(progressSchema)
  progress(@Caller() caller: Lifter): Promise<Progress> {
    return this.prospects.progress(caller);
  }
}
