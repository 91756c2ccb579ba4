import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import type { Connection, SqlValue } from '@/platform/sqlite/types';
import migrations from '../../migrations/bundle.json';

export type Sql = SqliteRemoteDatabase;
export type Job<T> = (sql: Sql) => Promise<T>;

/** A bulk write touches pages all over the indexes, and the default 2 MB cache spills them to disk. */
const TUNING = 'pragma cache_size = -32000; pragma temp_store = memory;';

/** Runs jobs one at a time, in the order asked, since they share one connection. */
export class Database {
  private readonly sql: Sql;
  private tail: Promise<unknown> = Promise.resolve();
  private gathering: { jobs: Job<unknown>[]; results: Promise<unknown[]> } | null = null;

  private constructor(private readonly connection: Connection) {
    this.sql = drizzle(async (statement, params: SqlValue[], method) => {
      const rows = await connection.query(statement, params);
      return { rows: method === 'get' ? (rows[0] as SqlValue[]) : rows };
    });
  }

  static async open(connection: Connection): Promise<Database> {
    await connection.runScript(TUNING);
    const [row] = await connection.query('pragma user_version', []);
    const applied = Number(row?.[0]);
    const pending = migrations.slice(applied);
    if (pending.length > 0) {
      await connection.runScript(
        `begin; ${pending.join('\n')}\n pragma user_version = ${migrations.length}; commit;`,
      );
    }
    return new Database(connection);
  }

  read<T>(job: Job<T>): Promise<T> {
    return this.enqueue(() => job(this.sql));
  }

  /** Resolves once committed. Writes asked for with no `await` between them are one transaction. */
  async write<T>(job: Job<T>): Promise<T> {
    if (!this.gathering) {
      const jobs: Job<unknown>[] = [];
      queueMicrotask(() => (this.gathering = null));
      this.gathering = { jobs, results: this.enqueue(() => this.commit(jobs)) };
    }
    const place = this.gathering.jobs.push(job) - 1;
    return (await this.gathering.results)[place] as T;
  }

  close(): Promise<void> {
    return this.enqueue(() => this.connection.close());
  }

  private async commit(jobs: Job<unknown>[]): Promise<unknown[]> {
    await this.connection.runScript('begin');
    try {
      const results = [];
      for (const job of jobs) results.push(await job(this.sql));
      await this.connection.runScript('commit');
      return results;
    } catch (error) {
      // On a full disk SQLite has rolled back already, and its complaint would hide the cause.
      await this.connection.runScript('rollback').catch(() => undefined);
      throw error;
    }
  }

  private enqueue<T>(task: () => Promise<T>): Promise<T> {
    const result = this.tail.then(task);
    this.tail = result.catch(() => undefined);
    return result;
  }
}
