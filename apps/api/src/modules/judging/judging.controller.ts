import { Body, Controller, Get, Param, Post, Query, Req } from '@nestjs/common';
import {
  caseSchema,
  claimSchema,
  decidedSchema,
  decisionSchema,
  figuresQuerySchema,
  figuresSchema,
  historyQuerySchema,
  historySchema,
  nextRequestSchema,
  nextSchema,
  queueQuerySchema,
  queueSchema,
} from '@vpr/shared/judging';
import type {
  Case,
  Claim,
  Decided,
  Decision,
  Figures,
  History,
  Next,
  NextRequest,
  Queue,
  QueueQuery,
} from '@vpr/shared/judging';
import { submissionIdSchema } from '@vpr/shared/submissions';
import type { FastifyRequest } from 'fastify';
import { Db } from '../../core/database/db';
import { Access, Caller, type Lifter } from '../../core/http/access';
import { Answers } from '../../core/http/answers';
import { CasesService } from './cases.service';
import { DecisionsService } from './decisions.service';
import { selectFigures } from './figures.queries';
import { QueueService } from './queue.service';
import { selectHistory } from './trail.queries';

const Id = (): ParameterDecorator => Param('id', { schema: submissionIdSchema });

@Controller('judge')
@Access('judge')
export class JudgingController {
  constructor(
    private readonly db: Db,
    private readonly queue: QueueService,
    private readonly cases: CasesService,
    private readonly decisions: DecisionsService,
  ) {}

  @Get('queue')
  @Answers(queueSchema)
  list(
    @Caller() judge: Lifter,
    @Query({ schema: queueQuerySchema }) query: QueueQuery,
  ): Promise<Queue> {
    return this.queue.list(judge.id, query);
  }

  @Post('next')
  @Answers(nextSchema)
  claimNext(
    @Caller() judge: Lifter,
    @Body({ schema: nextRequestSchema }) request: NextRequest,
  ): Promise<Next> {
    return this.queue.claimNext(judge.id, request);
  }

  @Get('history')
  @Answers(historySchema)
  history(
    @Caller() judge: Lifter,
    @Query({ schema: historyQuerySchema }) { cursor }: { cursor?: number },
  ): Promise<History> {
    return selectHistory(this.db, judge.id, cursor);
  }

  @Get('figures')
  @Answers(figuresSchema)
  figures(
    @Caller() judge: Lifter,
    @Query({ schema: figuresQuerySchema }) { since }: { since?: string },
  ): Promise<Figures> {
    return selectFigures(this.db, judge.id, since ? new Date(since) : undefined);
  }

  @Get(':id')
  @Answers(caseSchema)
  describe(
    @Caller() judge: Lifter,
    @Id() id: string,
    @Req() request: FastifyRequest,
  ): Promise<Case> {
    return this.cases.describe(judge.id, id, request);
  }

  @Post(':id/claim')
  @Answers(claimSchema)
  claim(@Caller() judge: Lifter, @Id() id: string): Promise<Claim> {
    return this.queue.claim(judge.id, id);
  }

  @Post(':id/release')
  @Answers()
  release(@Caller() judge: Lifter, @Id() id: string): Promise<void> {
    return this.queue.release(judge.id, id);
  }

  @Post(':id/decision')
  @Answers(decidedSchema)
  decide(
    @Caller() judge: Lifter,
    @Id() id: string,
    @Body({ schema: decisionSchema }) decision: Decision,
  ): Promise<Decided> {
    return this.decisions.decide(judge.id, id, decision);
  }
}
