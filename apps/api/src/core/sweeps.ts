import { Injectable, Logger, type OnModuleDestroy } from '@nestjs/common';
import { MINUTE_MS } from '@vpr/shared/core';

type Sweep = () => Promise<unknown>;

/**
 * Background tidying. No answer may depend on a sweep having run, and every server runs them all,
 * so each must be harmless to repeat or to run twice at once.
 */
@Injectable()
export class Sweeps implements OnModuleDestroy {
  private readonly logger = new Logger(Sweeps.name);
  private readonly sweeps = new Map<string, Sweep>();
  private timer?: NodeJS.Timeout;
  private stopped = false;
  private current: Promise<void> = Promise.resolve();

  register(name: string, sweep: Sweep): void {
    this.sweeps.set(name, sweep);
  }

  /** Runs each sweep once, and throws the first failure. */
  async runAll(): Promise<void> {
    for (const sweep of this.sweeps.values()) await sweep();
  }

  start(): void {
    this.current = this.runAndLog().then(() => {
      if (!this.stopped) this.timer = setTimeout(() => this.start(), MINUTE_MS);
    });
  }

  async onModuleDestroy(): Promise<void> {
    this.stopped = true;
    clearTimeout(this.timer);
    await this.current;
  }

  private async runAndLog(): Promise<void> {
    for (const [name, sweep] of this.sweeps) {
      if (this.stopped) return;
      await sweep().catch((error: unknown) => this.logger.error(`Sweep "${name}" failed`, error));
    }
  }
}
