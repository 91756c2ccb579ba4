import { Injectable } from '@nestjs/common';
import { viewRecords, type Records } from '@vpr/shared/me';
import { expiryOf, improvementBy } from '@vpr/shared/scoring';
import type { ApprovalEffect, Movement, Pass, Standing } from '@vpr/shared/scoring';
import { Clock } from '../../core/clock';
import { Db } from '../../core/database/db';
import { Sweeps } from '../../core/sweeps';
import type { Division, Entrant } from './board';
import { BATCH_SIZE, lockLifter, lockLifters } from './locks.queries';
import { selectStanding } from './places.queries';
import {
  deleteRecords,
  insertRecords,
  selectRecords,
  selectRecordsByLifter,
  type StoredRecord,
} from './records.queries';
import {
  entryOf,
  selectEarliestLapse,
  selectOutdated,
  updateDivision,
  updateStandings,
  type Entry,
} from './standings.queries';

export interface Approval extends Pass {
  userId: string;
  submissionId: string;
  recordedAt: Date;
}

/** Bounds how long past approvals loaded by another process can go unnoticed. */
const LONGEST_QUIET_MS = 1000;

interface Holder extends Entrant {
  records: StoredRecord[];
}

/**
 * The only writer of records and standings. Changes run inside the caller's transaction, which
 * makes one of them at most, and calls `lock` before it touches any other row of that lifter.
 */
@Injectable()
export class StandingsService {
  private settling?: Promise<void>;
  /** Epoch milliseconds before which nothing lapses. */
  private quietUntil = 0;

  constructor(
    private readonly db: Db,
    private readonly clock: Clock,
    sweeps: Sweeps,
  ) {
    sweeps.register('lapses', () => this.settleLapses());
  }

  /** Undefined for an account with no profile, or one that is gone. */
  lock(tx: Db, userId: string): Promise<Entrant | undefined> {
    return lockLifter(tx, userId);
  }

  async approve(tx: Db, approval: Approval): Promise<ApprovalEffect> {
    const { userId, submissionId, kind, kg, recordedAt } = approval;
    const { movement, holder, now } = await this.change(tx, userId, async (held, verifiedAt) => {
      const expiresAt = expiryOf(verifiedAt);
      const record = { userId, submissionId, kind, kg, recordedAt, verifiedAt, expiresAt };
      await insertRecords(tx, [record]);
      return { ...held, records: [...held.records, record] };
    });
    return { ...movement, ...improvementBy(approval, holder.records, now) };
  }

  /** Takes back an approval, as if it had never been given. */
  async revoke(tx: Db, approval: Pick<Approval, 'userId' | 'submissionId'>): Promise<Movement> {
    const { userId, submissionId } = approval;
    const { movement } = await this.change(tx, userId, async (held) => {
      await deleteRecords(tx, userId, submissionId);
      return { ...held, records: held.records.filter((r) => r.submissionId !== submissionId) };
    });
    return movement;
  }

  /** Changes a profile's sex category or country, and with it the boards. It refuses nothing. */
  async move(tx: Db, userId: string, to: Partial<Division>): Promise<Movement> {
    const { movement } = await this.change(tx, userId, async (held) => {
      const { sexCategory = held.sexCategory, country = held.country } = to;
      await updateDivision(tx, userId, { sexCategory, country });
      return { ...held, sexCategory, country };
    });
    return movement;
  }

  /** Takes a lifter off every board, ahead of deleting the account. */
  async remove(tx: Db, userId: string): Promise<void> {
    if (!(await lockLifter(tx, userId))) return;
    await this.change(tx, userId, async (held) => {
      await deleteRecords(tx, userId);
      return { ...held, records: [] };
    });
  }

  /** Many past approvals at once, for sample data and benchmarks. Not for a busy database. */
  async load(tx: Db, approvals: (Approval & { verifiedAt: Date })[]): Promise<void> {
    for (let start = 0; start < approvals.length; start += BATCH_SIZE) {
      const batch = approvals.slice(start, start + BATCH_SIZE);
      const lifters = await lockLifters(tx, [...new Set(batch.map((a) => a.userId))], 'wait');
      await insertRecords(
        tx,
        batch.map((approval) => ({ ...approval, expiresAt: expiryOf(approval.verifiedAt) })),
      );
      await updateStandings(tx, await this.entriesOf(tx, lifters, this.clock.now()));
    }
    this.quietUntil = 0;
  }

  /**
   * Writes every lapse that has happened into the boards, and returns the moment they are now
   * right for. Await it, outside any transaction, before reading a score or a rank.
   */
  async settleLapses(): Promise<Date> {
    const now = this.clock.now();
    while (await this.anyOutdated(this.db, now)) {
      // Readers who find the same lapses share the work instead of queueing on its locks.
      this.settling ??= this.settleBatch(now).finally(() => (this.settling = undefined));
      await this.settling;
    }
    return now;
  }

  /** A lifter's standing and records, right now. */
  async of(lifter: Entrant): Promise<{ standing: Standing | null; records: Records }> {
    const [now, records] = await Promise.all([this.settleLapses(), this.recordsOf(lifter.id)]);
    const standing = await selectStanding(this.db, entryOf({ ...lifter, records }, now));
    return { standing, records: viewRecords(records, now) };
  }

  /** Lapsed ones too, in no order. */
  recordsOf(userId: string): Promise<StoredRecord[]> {
    return selectRecords(this.db, userId);
  }

  /**
   * The earliest lapse can be remembered, even with other servers at work: every record counts
   * towards it, and an approval adds only one that is 90 days away.
   */
  private async anyOutdated(db: Db, now: Date): Promise<boolean> {
    if (now.getTime() < this.quietUntil) return false;
    const earliest = await selectEarliestLapse(db);
    this.quietUntil = Math.min(earliest, now.getTime() + LONGEST_QUIET_MS);
    return earliest <= now.getTime();
  }

  private settleBatch(now: Date): Promise<void> {
    return this.db.transaction(async (tx) => {
      const lifters = await lockLifters(tx, await selectOutdated(tx, now), 'wait');
      await updateStandings(tx, await this.entriesOf(tx, lifters, this.clock.now()));
    });
  }

  private async change(
    tx: Db,
    userId: string,
    edit: (held: Holder, now: Date) => Promise<Holder>,
  ): Promise<{ movement: Movement; holder: Holder; now: Date }> {
    const lifter = await lockLifter(tx, userId);
    if (!lifter) throw new Error(`Account ${userId} has no profile, so it has no standing.`);
    const now = this.clock.now();
    const holder = { ...lifter, records: await selectRecords(tx, userId) };
    const entry = entryOf(await edit(holder, now), now);

    // Others' lapses go into the same statement, so that the ranks reported leave them out.
    // Waiting for a second lifter's lock could deadlock; whoever holds it is settling it anyway.
    const outdated = (await this.anyOutdated(tx, now)) ? await selectOutdated(tx, now) : [];
    const others = await lockLifters(
      tx,
      outdated.filter((id) => id !== userId),
      'skip',
    );
    await updateStandings(tx, [entry, ...(await this.entriesOf(tx, others, now))]);

    const before = await selectStanding(tx, entryOf(holder, now));
    return { movement: { before, after: await selectStanding(tx, entry) }, holder, now };
  }

  private async entriesOf(tx: Db, lifters: Entrant[], now: Date): Promise<Entry[]> {
    if (lifters.length === 0) return [];
    const records = await selectRecordsByLifter(
      tx,
      lifters.map(({ id }) => id),
    );
    return lifters.map((lifter) =>
      entryOf({ ...lifter, records: records.get(lifter.id) ?? [] }, now),
    );
  }
}
