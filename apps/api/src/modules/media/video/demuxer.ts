import { fork, type ChildProcess } from 'node:child_process';
import { join } from 'node:path';
import { paths } from '../../../paths';
import type { ByteRange } from '../stores/media-store';
import type { DemuxedVideo } from './video-facts';

const HEAP_MB = 96;
const MAX_READ_BYTES = 32 * 1024 * 1024;
/** Time spent parsing between two reads. A slow store does not count against the file. */
const STALL_MS = 20_000;
const IDLE_MS = 30_000;

type Message =
  ({ type: 'read'; id: number } & ByteRange) | { type: 'done'; video: DemuxedVideo | null };

export interface VideoSource {
  size: number;
  read(range: ByteRange): Promise<Uint8Array>;
}

/** Runs assets/demux-video.js on one file at a time, and keeps it warm between files. */
export class Demuxer {
  /** Files in hand or waiting their turn. */
  load = 0;
  private child?: ChildProcess;
  private idle?: NodeJS.Timeout;
  private turn: Promise<unknown> = Promise.resolve();

  /** Null when the file is at fault; throws when we are. */
  demux(source: VideoSource): Promise<DemuxedVideo | null> {
    this.load += 1;
    const result = this.turn.then(() => this.run(source)).finally(() => (this.load -= 1));
    this.turn = result.catch(() => {});
    return result;
  }

  stop(): void {
    clearTimeout(this.idle);
    this.child?.kill('SIGKILL');
    this.child = undefined;
  }

  private async run(source: VideoSource): Promise<DemuxedVideo | null> {
    clearTimeout(this.idle);
    const child = this.child?.connected ? this.child : (this.child = spawnChild());
    const over = new AbortController();
    let video: DemuxedVideo | null = null;
    try {
      video = await converse(child, source, over.signal);
      return video;
    } finally {
      over.abort();
      if (video) this.idle = setTimeout(() => this.stop(), IDLE_MS).unref();
      else this.stop();
    }
  }
}

function spawnChild(): ChildProcess {
  const child = fork(join(paths.assets, 'demux-video.js'), {
    execArgv: [`--max-old-space-size=${HEAP_MB}`, '--max-semi-space-size=2'],
    env: {},
    serialization: 'advanced',
    stdio: 'ignore',
  });
  // A send that races with the child's death fails here; `exit` tells the reason.
  return child.on('error', () => {});
}

function converse(
  child: ChildProcess,
  source: VideoSource,
  over: AbortSignal,
): Promise<DemuxedVideo | null> {
  return new Promise((resolve, reject) => {
    let reads = 0;
    const stall = setTimeout(() => (reads > 0 ? stall.refresh() : resolve(null)), STALL_MS);

    const onMessage = (message: Message): void => {
      if (message.type === 'done') return resolve(message.video);
      if (message.end - message.start > MAX_READ_BYTES) return resolve(null);
      reads += 1;
      source.read(message).then((bytes) => {
        reads -= 1;
        if (over.aborted) return;
        stall.refresh();
        child.send({ type: 'bytes', id: message.id, bytes });
      }, reject);
    };
    const onClose = (code: number | null, signal: string | null): void => {
      const ranOutOfMemory = signal === 'SIGABRT' || signal === 'SIGTRAP' || code === 134;
      if (ranOutOfMemory) resolve(null);
      else reject(new Error(`The video reader ended with ${signal ?? code}.`));
    };

    child.on('message', onMessage).on('close', onClose).send({ type: 'demux', size: source.size });
    over.addEventListener('abort', () => {
      clearTimeout(stall);
      child.off('message', onMessage).off('close', onClose);
    });
  });
}
