import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

// The part of expo-file-system that takes use, on a real disk. The test supplies the network.

export const root = fs.mkdtempSync(join(tmpdir(), 'vpr-phone-'));
export const Paths = { document: join(root, 'document'), cache: join(root, 'cache') };
export const FileMode = { ReadOnly: 'r' };
export const system = { upload: undefined, largestRead: 0 };

Object.values(Paths).forEach((folder) => fs.mkdirSync(folder));

export class Directory {
  constructor(...parts) {
    this.uri = join(...parts);
  }

  create() {
    fs.mkdirSync(this.uri, { recursive: true });
  }
}

export class File {
  constructor(...parts) {
    this.uri = join(...parts);
  }

  get exists() {
    return fs.existsSync(this.uri);
  }

  get size() {
    return fs.statSync(this.uri).size;
  }

  create = () => this.write('');
  write = (bytes) => fs.writeFileSync(this.uri, bytes);
  delete = () => fs.rmSync(this.uri);
  move = (to) => fs.promises.rename(this.uri, to.uri);
  upload = (url, options) => system.upload(fs.readFileSync(this.uri), url, options);

  open(mode) {
    const descriptor = fs.openSync(this.uri, mode);
    return {
      offset: 0,
      readBytes(length) {
        system.largestRead = Math.max(system.largestRead, length);
        const bytes = Buffer.alloc(length);
        return bytes.subarray(0, fs.readSync(descriptor, bytes, 0, length, this.offset));
      },
      close: () => fs.closeSync(descriptor),
    };
  }
}
