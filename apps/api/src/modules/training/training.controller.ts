import { Body, Controller, HttpCode, Post } from '@nestjs/common';
import { RouteConfig } from '@nestjs/platform-fastify';
import { LIMITS } from '@vpr/shared/core';
import {
  syncRequestSchema,
  syncResponseSchema,
  type SyncRequest,
  type SyncResponse,
} from '@vpr/shared/training';
import { Caller, type Lifter } from '../../core/http/access';
import { Answers } from '../../core/http/answers';
import { TrainingService } from './training.service';

@Controller('workouts')
export class TrainingController {
  constructor(private readonly training: TrainingService) {}

  @Post('sync')
  @HttpCode(200)
  @RouteConfig({ bodyLimit: LIMITS.syncBytes })
  @Answers(syncResponseSchema)
  sync(
    @Caller() caller: Lifter,
    @Body({ schema: syncRequestSchema }) request: SyncRequest,
  ): Promise<SyncResponse> {
    return this.training.sync(caller.id, request);
  }
}
