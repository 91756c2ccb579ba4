import { createHash } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { Injectable, type OnModuleDestroy } from '@nestjs/common';
import type { VideoFacts } from '@vpr/shared/submissions';
import { Db } from '../../../core/database/db';
import { updateFile } from '../media.queries';
import { MediaStore } from '../stores/media-store';
import { Demuxer } from './demuxer';
import { contentTypeOf, describeVideo } from './video-facts';

const DEMUXERS = 3;

@Injectable()
export class VideoReader implements OnModuleDestroy {
  private readonly demuxers = Array.from({ length: DEMUXERS }, () => new Demuxer());

  constructor(
    private readonly db: Db,
    private readonly store: MediaStore,
  ) {}

  /** Reads a sealed file and makes it servable. Null when it is no video, or a damaged one. */
  async read({ key, size }: { key: string; size: number }): Promise<VideoFacts | null> {
    const demuxer = this.demuxers.reduce((best, next) => (next.load < best.load ? next : best));
    const [demuxed, sha256] = await Promise.all([
      demuxer.demux({ size, read: (range) => this.store.read(key, range).then(buffer) }),
      this.hash(key),
    ]);
    const video = demuxed && describeVideo(demuxed, { size, sha256 });
    if (!video) return null;

    const { facts, frameTimes } = video;
    await updateFile(this.db, key, { contentType: contentTypeOf(facts), frameTimes });
    return facts;
  }

  onModuleDestroy(): void {
    for (const demuxer of this.demuxers) demuxer.stop();
  }

  private async hash(key: string): Promise<string> {
    const hash = createHash('sha256');
    for await (const chunk of await this.store.read(key)) hash.update(chunk as Buffer);
    return hash.digest('hex');
  }
}
