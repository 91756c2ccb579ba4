import initSqlJs from 'sql.js';
import type { Connection } from '@/platform/sqlite/types';

const SQL = await initSqlJs();

/** A real SQLite database that outlives its connections, as a file outlives the app. */
export class MemoryDisk {
  /** While set, every commit fails. */
  full = false;
  statements: string[] = [];
  private readonly database = new SQL.Database();
  private generation = 0;

  /** Connecting again is a kill and a restart: the old connection loses what it had not committed. */
  connect(): Connection {
    const generation = ++this.generation;
    this.database.exec('savepoint restart; rollback');
    const run = async (statement, params?) => {
      if (generation !== this.generation) throw new Error('The app was killed.');
      if (this.full && statement === 'commit') throw new Error('database or disk is full');
      this.statements.push(statement);
      return this.database.exec(statement, params)[0]?.values ?? [];
    };
    return { runScript: run, query: run, close: async () => {} };
  }
}
