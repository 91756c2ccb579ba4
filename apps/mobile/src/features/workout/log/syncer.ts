import { createStore } from 'zustand/vanilla';
import { readBacklog, requeueRefused, type Backlog } from '@/db/outbox';
import { syncOnce, type SendSync } from '@/db/sync';
import type { Ledger } from './ledger';

export interface SyncState extends Backlog {
  running: boolean;
  /** Why the last sync stopped short. */
  error: unknown;
}

export class Syncer {
  readonly store = createStore<SyncState>(() => ({
    running: false,
    error: null,
    waiting: 0,
    refused: [],
  }));
  private current: Promise<void> | null = null;
  private wanted = false;

  constructor(
    private readonly ledger: Ledger,
    private readonly send: SendSync,
    private readonly onPulled: () => Promise<unknown>,
  ) {}

  /** Resolves when all that was stored before the call is sent, and all the server had is here. */
  run(): Promise<void> {
    this.wanted = true;
    return (this.current ??= this.drain());
  }

  async retryRefused(): Promise<void> {
    await this.ledger.write((edits) => requeueRefused(edits.sql));
    await this.run();
  }

  private async drain(): Promise<void> {
    this.store.setState({ running: true });
    try {
      while (this.wanted) {
        this.wanted = false;
        await this.exchangeAll();
      }
      this.store.setState({ error: null });
    } catch (error) {
      this.store.setState({ error });
      throw error;
    } finally {
      this.current = null;
      this.store.setState({ running: false });
    }
  }

  private async exchangeAll(): Promise<void> {
    let pulled = false;
    await this.countBacklog();
    try {
      for (let unfinished = true; unfinished;) {
        const outcome = await syncOnce(this.ledger.database, this.send);
        pulled ||= outcome.changed;
        unfinished = outcome.unfinished;
      }
    } finally {
      if (pulled) await this.onPulled();
      await this.countBacklog();
    }
  }

  private async countBacklog(): Promise<void> {
    this.store.setState(await this.ledger.read(readBacklog));
  }
}
