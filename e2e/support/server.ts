import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

const VPR = fileURLToPath(new URL('../../apps/api/dist/vpr.js', import.meta.url));

/** A real `vpr local` on a free port, with a data folder of its own. */
export class LocalServer {
  url = '';
  private child?: ChildProcess;

  private constructor(
    readonly dataDir: string,
    private readonly flags: string[],
  ) {}

  static async launch({ samples = false } = {}): Promise<LocalServer> {
    const dataDir = await mkdtemp(join(tmpdir(), 'vpr-e2e-'));
    const server = new LocalServer(dataDir, samples ? [] : ['--empty']);
    await server.start();
    return server;
  }

  /** After `stop`, starts again on the same port and data. */
  async start(): Promise<void> {
    const port = this.url ? new URL(this.url).port : '0';
    const args = [VPR, 'local', '--data', this.dataDir, '--port', port, ...this.flags];
    const child = (this.child = spawn(process.execPath, args));

    this.url = await new Promise((resolve, reject) => {
      let output = '';
      const read = (chunk: Buffer) => {
        output += chunk.toString();
        const address = /(http:\/\/127\.0\.0\.1:\d+)\D/.exec(output)?.[1];
        if (address) resolve(address);
      };
      child.stdout.on('data', read);
      child.stderr.on('data', read);
      child.once('exit', () => reject(new Error(`The server did not start:\n${output}`)));
    });
  }

  async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<void> {
    const { child } = this;
    if (!child || child.exitCode !== null || child.signalCode !== null) return;
    child.kill(signal);
    await once(child, 'exit');
  }

  /** Runs an operator's command on this server's data, and returns what it printed. */
  async command(...args: string[]): Promise<string> {
    const run = promisify(execFile);
    return (await run(process.execPath, [VPR, ...args, '--data', this.dataDir])).stdout;
  }

  async moveClock(days: number): Promise<void> {
    await this.command('clock', `+${days}`);
  }

  async dispose(): Promise<void> {
    await this.stop('SIGKILL');
    await rm(this.dataDir, { recursive: true, force: true, maxRetries: 3 });
  }
}
