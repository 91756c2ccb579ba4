import { Controller, Get, Head, Param, Patch, Query, Res } from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import { Access, Caller, type Lifter } from '../../core/http/access';
import { linkProofSchema, MediaService, type LinkProof } from './media.service';
import { UploadsService } from './uploads.service';

const keySchema = z.uuid().lowercase();

@Controller('media')
export class MediaController {
  constructor(
    private readonly media: MediaService,
    private readonly uploads: UploadsService,
  ) {}

  @Head('uploads/:key')
  offset(
    @Caller() caller: Lifter,
    @Param('key', { schema: keySchema }) key: string,
    @Res() reply: FastifyReply,
  ): Promise<void> {
    return this.uploads.receive(caller.id, key, reply);
  }

  @Patch('uploads/:key')
  append(
    @Caller() caller: Lifter,
    @Param('key', { schema: keySchema }) key: string,
    @Res() reply: FastifyReply,
  ): Promise<void> {
    return this.uploads.receive(caller.id, key, reply);
  }

  @Get('files/:key')
  @Access('visitor')
  file(
    @Param('key', { schema: keySchema }) key: string,
    @Query({ schema: linkProofSchema }) proof: LinkProof,
    @Res() reply: FastifyReply,
  ): Promise<void> {
    return this.media.serveLink(key, proof, reply);
  }
}
