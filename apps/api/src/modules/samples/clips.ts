import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { SexCategory } from '@vpr/shared/accounts';
import type { RejectReason, SubmissionKind } from '@vpr/shared/submissions';
import { paths } from '../../paths';

/** A drawn lift or weigh-in, made by scripts/sample-clips. */
export interface Clip {
  name: string;
  kind: SubmissionKind;
  sex: SexCategory;
  kg: number;
  /** On a 20 kg bar. */
  perSide?: number[];
  /** What a careful judge would reject it for. */
  fault?: RejectReason;
}

const FOLDER = join(paths.assets, 'clips');

export function listClips(): Clip[] {
  return JSON.parse(readFileSync(join(FOLDER, 'clips.json'), 'utf8')) as Clip[];
}

/** The same picture in a file with a hash of its own: players skip an MP4's `free` box. */
export function distinctCopy(mp4: Uint8Array, padding: number = 16): Buffer<ArrayBuffer> {
  const header = Buffer.from('....free');
  header.writeUInt32BE(header.length + padding);
  return Buffer.concat([mp4, header, randomBytes(padding)]);
}

export function readClip(name: string): Buffer<ArrayBuffer> {
  return readFileSync(join(FOLDER, `${name}.mp4`));
}
