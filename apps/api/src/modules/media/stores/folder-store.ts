import { mkdirSync } from 'node:fs';
import { open, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Readable } from 'node:stream';
import { FileStore } from '@tus/file-store';
import { MediaStore, type ByteRange } from './media-store';

export class FolderStore extends MediaStore {
  readonly uploads: FileStore;

  constructor(private readonly directory: string) {
    super();
    mkdirSync(directory, { recursive: true, mode: 0o700 });
    this.uploads = new FileStore({ directory });
  }

  async put(key: string, bytes: Uint8Array): Promise<void> {
    await writeFile(this.pathOf(key), bytes);
    await this.seal(key);
  }

  async seal(key: string): Promise<void> {
    const file = await open(this.pathOf(key), 'r+');
    await file.sync().finally(() => file.close());
  }

  async read(key: string, range?: ByteRange): Promise<Readable> {
    const file = await open(this.pathOf(key));
    return file.createReadStream(range && { start: range.start, end: range.end - 1 });
  }

  async remove(key: string): Promise<void> {
    await rm(this.pathOf(key), { force: true });
    await rm(this.pathOf(`${key}.json`), { force: true });
  }

  private pathOf(key: string): string {
    return join(this.directory, key);
  }
}
