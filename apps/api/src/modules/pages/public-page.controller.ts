import { Controller, Get, NotFoundException, Param, Req, Res } from '@nestjs/common';
import { ApiExcludeController } from '@nestjs/swagger';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { sendPage } from '../../core/html/page';
import { Access } from '../../core/http/access';
import { originOf } from '../../core/http/origin';
import { Settings } from '../../core/settings';
import { PagesService } from './pages.service';
import { previewImage } from './preview-image';

@Controller()
@Access('visitor')
@ApiExcludeController()
export class PublicPageController {
  constructor(
    private readonly pages: PagesService,
    private readonly settings: Settings,
  ) {}

  @Get('u/:handle')
  async page(
    @Param('handle') handle: string,
    @Req() request: FastifyRequest,
    @Res() reply: FastifyReply,
  ): Promise<void> {
    sendPage(reply, await this.pages.pageOf(handle, originOf(request, this.settings)));
  }

  @Get('previews/:file')
  async preview(@Param('file') file: string, @Res() reply: FastifyReply): Promise<void> {
    const image = await previewImage(file);
    if (!image) throw new NotFoundException();
    void reply.type('image/png').header('cache-control', 'public, max-age=86400').send(image);
  }
}
