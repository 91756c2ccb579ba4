import { Injectable, Logger } from '@nestjs/common';
import { ERRORS, Server, TUS_RESUMABLE, Upload } from '@tus/server';
import type { UploadTarget } from '@vpr/shared/submissions';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { Db } from '../../core/database/db';
import { originOf } from '../../core/http/origin';
import { Refusal } from '../../core/refusal';
import { Settings } from '../../core/settings';
import { findFile, updateFile, type MediaFile } from './media.queries';
import { MediaStore } from './stores/media-store';
import { noSuchUpload, UploadLocks } from './upload-locks';

export const UPLOAD_CONTENT_TYPE = 'application/offset+octet-stream';
const PATH = '/media/uploads';

/** Resumable uploads, by the tus protocol, of files reserved with `reserveFile`. */
@Injectable()
export class UploadsService {
  private readonly logger = new Logger('Uploads');
  private readonly tus: Server;

  constructor(
    private readonly db: Db,
    private readonly store: MediaStore,
    private readonly locks: UploadLocks,
    private readonly settings: Settings,
  ) {
    this.tus = new Server({
      path: PATH,
      datastore: store.uploads,
      locker: locks,
      lockDrainTimeout: 100,
      allowedOrigins: [],
      getFileIdFromRequest: (request) => new URL(request.url).pathname.split('/').at(-1),
      onResponseError: (_, error) => {
        const refusal = this.asRefusal(error);
        return { status_code: refusal.status, body: JSON.stringify(refusal.toBody()) };
      },
    });
  }

  /** Where the caller sends the rest of a file. Safe to repeat. */
  async targetFor(key: string, request: FastifyRequest): Promise<UploadTarget> {
    if ((await this.require(key)).stage === 'reserved') {
      await this.locks.holding(key, () => this.begin(key));
    }
    const { offset } = await this.store.uploads.getUpload(key);
    return {
      url: `${originOf(request, this.settings)}${PATH}/${key}`,
      offset,
      headers: {
        Authorization: request.headers.authorization ?? '',
        'Content-Type': UPLOAD_CONTENT_TYPE,
        'Tus-Resumable': TUS_RESUMABLE,
        'Upload-Offset': String(offset),
      },
    };
  }

  /** tus itself would let anyone write to any upload. */
  async receive(callerId: string, key: string, reply: FastifyReply): Promise<void> {
    const { request } = reply;
    const { ownerId, stage } = await this.require(key);
    if (ownerId !== callerId || stage === 'reserved') throw noSuchUpload();
    if (stage === 'sealed' && request.method === 'PATCH') {
      throw new Refusal(409, 'already_uploaded', 'This file has already arrived.');
    }
    reply.hijack();
    await this.tus.handle(request.raw, reply.raw);
  }

  /** Closes an upload whose every byte has arrived. Safe to repeat. */
  async seal(key: string): Promise<MediaFile> {
    const file = await this.require(key);
    if (file.stage === 'sealed') return file;
    const stored = file.stage === 'reserved' ? 0 : (await this.store.uploads.getUpload(key)).offset;
    if (stored < file.size) {
      const message = `Only ${stored} of ${file.size} bytes have arrived. Resume the upload.`;
      throw new Refusal(409, 'upload_incomplete', message);
    }
    await this.locks.holding(key, () => this.store.seal(key));
    await updateFile(this.db, key, { stage: 'sealed' });
    return { ...file, stage: 'sealed' };
  }

  private async begin(key: string): Promise<void> {
    const { stage, size } = await this.require(key);
    if (stage !== 'reserved') return;
    await this.store.uploads.create(new Upload({ id: key, size, offset: 0 }));
    await updateFile(this.db, key, { stage: 'receiving' });
  }

  private async require(key: string): Promise<MediaFile> {
    const file = await findFile(this.db, key);
    if (!file) throw noSuchUpload();
    return file;
  }

  private asRefusal(error: Error | { status_code: number; body: string }): Refusal {
    if (error instanceof Refusal) return error;
    // The file's row exists, so "not found" from the store means that the store is down.
    if ('status_code' in error && error.status_code < 500 && error !== ERRORS.FILE_NOT_FOUND) {
      return new Refusal(error.status_code, 'upload_refused', error.body.trim());
    }
    this.logger.error(
      'Could not store an upload',
      error instanceof Error ? error.stack : error.body,
    );
    return new Refusal(503, 'store_down', 'The upload could not be stored. Try again.');
  }
}
