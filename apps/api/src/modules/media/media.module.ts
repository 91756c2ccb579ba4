import { Module } from '@nestjs/common';
import { HttpAdapterHost } from '@nestjs/core';
import type { FastifyInstance } from 'fastify';
import { Settings } from '../../core/settings';
import { MediaController } from './media.controller';
import { MediaService } from './media.service';
import { FolderStore } from './stores/folder-store';
import { MediaStore } from './stores/media-store';
import { UploadLocks } from './upload-locks';
import { UPLOAD_CONTENT_TYPE, UploadsService } from './uploads.service';
import { VideoReader } from './video/video-reader';

async function openStore({ media }: Settings): Promise<MediaStore> {
  if (media.kind === 'folder') return new FolderStore(media.dir);
  // The S3 client is slow to load, and local mode never needs it.
  const { BucketStore } = await import('./stores/bucket-store');
  return new BucketStore(media);
}

@Module({
  controllers: [MediaController],
  providers: [
    { provide: MediaStore, inject: [Settings], useFactory: openStore },
    MediaService,
    UploadLocks,
    UploadsService,
    VideoReader,
  ],
  exports: [MediaStore, MediaService, UploadsService, VideoReader],
})
export class MediaModule {
  constructor({ httpAdapter }: HttpAdapterHost) {
    // An upload's body is left unread, for tus to stream.
    httpAdapter
      .getInstance<FastifyInstance>()
      .addContentTypeParser(UPLOAD_CONTENT_TYPE, (_request, _body, done) => done(null));
  }
}
