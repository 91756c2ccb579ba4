import { Body, Controller, Delete, Get, Param, Post, Query, Req } from '@nestjs/common';
import {
  newSubmissionSchema,
  signedLinkSchema,
  submissionIdSchema,
  submissionListQuerySchema,
  submissionListSchema,
  submissionSchema,
  takeUploadSchema,
  uploadTargetSchema,
  type NewSubmission,
  type SignedLink,
  type Submission,
  type SubmissionList,
  type TakeUpload,
  type UploadTarget,
} from '@vpr/shared/submissions';
import type { FastifyRequest } from 'fastify';
import { Caller, type Lifter } from '../../core/http/access';
import { Answers } from '../../core/http/answers';
import { IntakeService } from './intake.service';
import { SubmissionsService } from './submissions.service';

const Id = (): ParameterDecorator => Param('id', { schema: submissionIdSchema });

@Controller()
export class SubmissionsController {
  constructor(
    private readonly submissions: SubmissionsService,
    private readonly intake: IntakeService,
  ) {}

  @Post('submissions')
  @Answers(submissionSchema, 201)
  submit(
    @Caller() caller: Lifter,
    @Body({ schema: newSubmissionSchema }) take: NewSubmission,
  ): Promise<Submission> {
    return this.submissions.submit(caller.id, take);
  }

  @Post('media/upload-url')
  @Answers(uploadTargetSchema)
  openUpload(
    @Caller() caller: Lifter,
    @Body({ schema: takeUploadSchema }) upload: TakeUpload,
    @Req() request: FastifyRequest,
  ): Promise<UploadTarget> {
    return this.intake.openUpload(caller.id, upload, request);
  }

  @Post('submissions/:id/uploaded')
  @Answers(submissionSchema)
  finishUpload(@Caller() caller: Lifter, @Id() id: string): Promise<Submission> {
    return this.intake.finishUpload(caller.id, id);
  }

  @Get('submissions')
  @Answers(submissionListSchema)
  list(
    @Caller() caller: Lifter,
    @Query({ schema: submissionListQuerySchema }) query: { cursor?: string },
  ): Promise<SubmissionList> {
    return this.submissions.list(caller.id, query.cursor);
  }

  @Get('submissions/:id')
  @Answers(submissionSchema)
  one(@Caller() caller: Lifter, @Id() id: string): Promise<Submission> {
    return this.submissions.one(caller.id, id);
  }

  @Delete('submissions/:id')
  @Answers()
  delete(@Caller() caller: Lifter, @Id() id: string): Promise<void> {
    return this.submissions.delete(caller.id, id);
  }

  @Post('submissions/:id/requeue')
  @Answers(submissionSchema)
  requeue(@Caller() caller: Lifter, @Id() id: string): Promise<Submission> {
    return this.submissions.requeue(caller.id, id);
  }

  @Get('submissions/:id/video')
  @Answers(signedLinkSchema)
  videoLink(
    @Caller() caller: Lifter,
    @Id() id: string,
    @Req() request: FastifyRequest,
  ): Promise<SignedLink> {
    return this.submissions.videoLink(caller, id, request);
  }
}
