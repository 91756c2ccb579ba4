import {
  readMessage,
  reportSchema,
  toWatchWorkout,
  WATCH_RULES,
  type EndedWorkout,
  type Pulse,
  type Report,
  type SnapshotMessage,
} from '@vpr/shared/watch';
import { setsOf } from '@/db/history';
import type { TrainingLog } from '@/features/workout/log/training-log';
import type { WatchPort } from '@/platform/watch/types';
import { prepareEvent } from './store-event';

/** What the link keeps in the log's database. */
interface LinkNote {
  /** For each watch, the id of its last event stored. */
  stored: Record<string, number>;
  /** No snapshot sent so far has a higher number. */
  ceiling: number;
  openWorkoutId?: string;
  ended?: EndedWorkout;
}

const NOTE = 'watch-link';

/** Numbers are reserved in blocks, so that a snapshot seldom costs a write. */
const NUMBERS_RESERVED = 1000;

export interface LinkOptions {
  log: TrainingLog;
  port: Omit<WatchPort, 'onStatus'>;
  onPulse(pulse: Pulse): void;
  onError(error: unknown): void;
}

/**
 * The phone's side of the link. It sends the workout whenever that changes, and stores each of the
 * watch's events exactly once. Nothing is retried here: the watch reports until it is answered.
 */
export class PhoneLink {
  private note: LinkNote | null = null;
  private number = 0;
  private lastSent = '';
  private queue: Promise<void> = Promise.resolve();
  private stopped = false;
  private readonly stops: (() => void)[];

  constructor(private readonly options: LinkOptions) {
    this.stops = [
      options.log.watchSnapshot(() => this.inTurn(() => this.publish())),
      options.port.onMessage((text) => {
        const report = readMessage(reportSchema, text);
        if (report) this.inTurn(() => this.answer(report));
      }),
    ];
  }

  stop(): void {
    this.stopped = true;
    this.stops.forEach((stop) => stop());
  }

  /** Resolves once the work begun so far is over. */
  settled(): Promise<void> {
    return this.queue;
  }

  private inTurn(job: () => Promise<void>): void {
    this.queue = this.queue
      .then(() => (this.stopped ? undefined : job()))
      .catch(this.options.onError);
  }

  private async answer({ watchId, seen, askedAt, events, pulse }: Report): Promise<void> {
    const { log, onPulse } = this.options;
    if (pulse) onPulse({ ...pulse, at: Math.min(pulse.at, this.now()) });

    for (const event of events) {
      const { stored } = await this.readNote();
      if (event.eventId <= (stored[watchId] ?? 0)) continue;
      const write = await prepareEvent(log, event);
      // One transaction, so that a crash leaves the event and its receipt both stored, or neither.
      await this.writeNote({ stored: { ...stored, [watchId]: event.eventId } }, write);
    }

    // A watch that is ahead has been used with another account, or before a reinstall.
    const isInStep = seen === this.number && askedAt === undefined;
    this.number = Math.max(this.number, seen);
    await this.publish({ askedAt, evenIfSame: !isInStep });
  }

  private async publish({
    askedAt,
    evenIfSame = false,
  }: { askedAt?: number; evenIfSame?: boolean } = {}): Promise<void> {
    const open = this.options.log.snapshot();
    const { stored, ended } = await this.follow(open?.workoutId);
    const content = { stored, ended, workout: open ? toWatchWorkout(open) : undefined };
    const spelling = JSON.stringify(content);
    if (spelling === this.lastSent && !evenIfSame) return;

    const number = await this.nextNumber();
    const { version } = WATCH_RULES;
    const message: SnapshotMessage = { version, number, sentAt: this.now(), askedAt, ...content };
    this.lastSent = spelling;
    if (!this.stopped) this.options.port.send(JSON.stringify(message));
  }

  /** Notes which workout is open and how the one before it ended, and wakes the watch for a new one. */
  private async follow(openWorkoutId: string | undefined): Promise<LinkNote> {
    const note = await this.readNote();
    if (openWorkoutId === note.openWorkoutId) {
      // A late tap still adds to a finished workout.
      const isIdle = openWorkoutId === undefined && note.ended?.outcome === 'finished';
      return isIdle && note.ended ? { ...note, ended: await this.endOf(note.ended.id) } : note;
    }

    if (openWorkoutId !== undefined) this.options.port.wake().catch(this.options.onError);
    const ended = note.openWorkoutId ? await this.endOf(note.openWorkoutId) : note.ended;
    return this.writeNote({ openWorkoutId, ended });
  }

  private async endOf(id: string): Promise<EndedWorkout> {
    const { log } = this.options;
    const endedAt = (await log.findWorkout(id))?.endedAt;
    if (!endedAt) return { id, outcome: 'discarded', endedAt: this.now(), setsDone: 0 };
    const sets = await log.ledger.read((sql) => setsOf(sql, [id]));
    const setsDone = sets.filter((set) => set.completedAt !== null).length;
    return { id, outcome: 'finished', endedAt: Date.parse(endedAt), setsDone };
  }

  private async nextNumber(): Promise<number> {
    const { ceiling } = await this.readNote();
    const number = this.number + 1;
    if (number > ceiling) await this.writeNote({ ceiling: number + NUMBERS_RESERVED });
    return (this.number = number);
  }

  private async readNote(): Promise<LinkNote> {
    if (this.note) return this.note;
    const note = (await this.options.log.readNote<LinkNote>(NOTE)) ?? { stored: {}, ceiling: 0 };
    this.number = Math.max(this.number, note.ceiling);
    return (this.note = note);
  }

  private async writeNote(
    changes: Partial<LinkNote>,
    alongside?: () => Promise<unknown>,
  ): Promise<LinkNote> {
    const note = { ...(await this.readNote()), ...changes };
    await Promise.all([alongside?.(), this.options.log.writeNote(NOTE, note)]);
    return (this.note = note);
  }

  private now(): number {
    return this.options.log.ledger.surroundings.now();
  }
}
