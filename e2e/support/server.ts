import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { runVpr, startVpr } from '../../apps/api/test/support/vpr-process';

/** A real `vpr local` on a free port, with a data folder of its own. */
export class LocalServer {
  url = '';
  private running?: Awaited<ReturnType<typeof startVpr>>;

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
    this.running = await startVpr(['local', '--data', this.dataDir, '--port', port, ...this.flags]);
    this.url = this.running.url;
  }

  async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<void> {
    await this.running?.stop(signal);
  }

  /** Runs an operator's command on this server's data, and returns what it printed. */
  async command(...args: string[]): Promise<string> {
    const { code, stdout, stderr } = await runVpr([...args, '--data', this.dataDir]);
    if (code !== 0) throw new Error(`vpr ${args.join(' ')} failed: ${stderr}`);
    return stdout;
  }

  async moveClock(days: number): Promise<void> {
    await this.command('clock', `+${days}`);
  }

  async dispose(): Promise<void> {
    await this.stop('SIGKILL');
    await rm(this.dataDir, { recursive: true, force: true, maxRetries: 3 });
  }
}
