import type { Readable } from 'node:stream';
import type { DataStore } from '@tus/server';

/** From `start` up to, and not including, `end`. */
export interface ByteRange {
  start: number;
  end: number;
}

/** Where bytes live. Who owns a file, and whether it is still wanted, is MediaService's to know. */
export abstract class MediaStore {
  /** The same files, as tus writes them. */
  abstract readonly uploads: DataStore;

  abstract put(key: string, bytes: Uint8Array): Promise<void>;

  /** Makes an upload whose bytes have all arrived readable and durable. Safe to repeat. */
  abstract seal(key: string): Promise<void>;

  abstract read(key: string, range?: ByteRange): Promise<Readable>;

  /** Removes a file or an unfinished upload. Safe to repeat. */
  abstract remove(key: string): Promise<void>;
}
