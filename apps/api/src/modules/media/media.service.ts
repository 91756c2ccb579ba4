import { Readable } from 'node:stream';
import { Injectable } from '@nestjs/common';
import { MINUTE_MS } from '@vpr/shared/core';
import type { SignedLink } from '@vpr/shared/submissions';
import type { FastifyReply, FastifyRequest } from 'fastify';
import parseRange from 'range-parser';
import { z } from 'zod';
import { Clock } from '../../core/clock';
import { Db } from '../../core/database/db';
import { originOf } from '../../core/http/origin';
import { Refusal } from '../../core/refusal';
import { Settings } from '../../core/settings';
import { Signer } from '../../core/signer';
import { Sweeps } from '../../core/sweeps';
import { discardedKeys, findFile, forgetFile, reserveFile, updateFile } from './media.queries';
import { MediaStore, type ByteRange } from './stores/media-store';

const LINK_LIFE_MS = 10 * MINUTE_MS;
const LINK_PURPOSE = 'media link';
const SWEEP_BATCH = 200;

export const linkProofSchema = z.object({
  expires: z.coerce.number().int().default(0),
  signature: z.string().default(''),
});
export type LinkProof = z.infer<typeof linkProofSchema>;

const noSuchFile = (): Refusal => new Refusal(404, 'not_found', 'This file is no longer kept.');

/** Whole files: storing, linking to, serving and removing them. */
@Injectable()
export class MediaService {
  constructor(
    private readonly db: Db,
    private readonly store: MediaStore,
    private readonly clock: Clock,
    private readonly signer: Signer,
    private readonly settings: Settings,
    sweeps: Sweeps,
  ) {
    sweeps.register('discarded files', () => this.removeDiscarded());
  }

  /** Stores a small file that the server made or checked, and gives its key. */
  async save(ownerId: string, bytes: Uint8Array, contentType: string): Promise<string> {
    const key = await reserveFile(this.db, ownerId, bytes.length);
    await this.store.put(key, bytes);
    await updateFile(this.db, key, { stage: 'sealed', contentType });
    return key;
  }

  /** Anyone who holds the link can read the file, for ten minutes or until `notAfter`. */
  linkTo(key: string, request: FastifyRequest, notAfter?: Date | null): SignedLink {
    const latest = this.clock.now().getTime() + LINK_LIFE_MS;
    const expires = Math.min(latest, notAfter?.getTime() ?? latest);
    const signature = this.signer.sign(LINK_PURPOSE, `${key} ${expires}`);
    const path = `/media/files/${key}?expires=${expires}&signature=${signature}`;
    return {
      url: originOf(request, this.settings) + path,
      expiresAt: new Date(expires).toISOString(),
    };
  }

  async serveLink(
    key: string,
    { expires, signature }: LinkProof,
    reply: FastifyReply,
  ): Promise<void> {
    const secondsLeft = (expires - this.clock.now().getTime()) / 1000;
    if (secondsLeft <= 0 || !this.signer.matches(LINK_PURPOSE, `${key} ${expires}`, signature)) {
      throw new Refusal(403, 'link_expired', 'This link has expired. Open the page again.');
    }
    await this.serve(key, reply, `private, max-age=${Math.floor(secondsLeft)}`);
  }

  /** Answers with the file or the range asked for. The caller has checked who may see it. */
  async serve(key: string, reply: FastifyReply, cacheControl: string): Promise<void> {
    const file = await findFile(this.db, key);
    if (!file?.contentType) throw noSuchFile();

    const range = rangeAskedFor(reply, file.size);
    const { start, end } = range ?? { start: 0, end: file.size };
    const isHead = reply.request.method === 'HEAD';
    const body = isHead ? Readable.from([]) : await this.store.read(key, range);
    if (range) reply.status(206).header('content-range', `bytes ${start}-${end - 1}/${file.size}`);
    await reply
      .headers({
        'accept-ranges': 'bytes',
        'cache-control': cacheControl,
        'content-length': end - start,
        'content-type': file.contentType,
        etag: `"${key}"`,
        'x-content-type-options': 'nosniff',
      })
      .send(body);
  }

  private async removeDiscarded(): Promise<void> {
    let keys: string[];
    do {
      keys = await discardedKeys(this.db, this.clock.realTime(), SWEEP_BATCH);
      for (const key of keys) {
        await this.store.remove(key);
        await forgetFile(this.db, key);
      }
    } while (keys.length === SWEEP_BATCH);
  }
}

/** A malformed header, or one with several ranges, gets the whole file, as HTTP allows. */
function rangeAskedFor(reply: FastifyReply, size: number): ByteRange | undefined {
  const header = reply.request.headers.range;
  if (!header?.startsWith('bytes=')) return undefined;
  // "The last N bytes" of a shorter file is all of it, which range-parser would refuse.
  if (Number(/^bytes=-(\d+)$/.exec(header)?.[1]) >= size) return { start: 0, end: size };

  const ranges = parseRange(size, header, { combine: true });
  if (ranges === -1) {
    reply.header('content-range', `bytes */${size}`);
    throw new Refusal(416, 'bad_range', `The file has only ${size} bytes.`);
  }
  const [range, another] = ranges === -2 ? [] : ranges;
  return range && !another ? { start: range.start, end: range.end + 1 } : undefined;
}
