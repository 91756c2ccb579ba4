import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { claimStorage } from './claim';
import type { Connection, SqlValue } from './types';

/** Only the asynchronous API: in a browser the synchronous one cuts results off at 255 bytes. */
export async function openSqlite(name: string): Promise<Connection> {
  await claimStorage();
  const database = await openDatabaseAsync(name);
  return {
    runScript: (script) => database.execAsync(script),
    async query(statement, params) {
      const prepared = await database.prepareAsync(statement);
      try {
        const result = await prepared.executeForRawResultAsync<Record<string, SqlValue>>(params);
        return await result.getAllAsync();
      } finally {
        await prepared.finalizeAsync();
      }
    },
    close: () => database.closeAsync(),
  };
}

export async function deleteSqlite(name: string): Promise<void> {
  // On a phone, deleting a database that was never made is an error.
  await (await openSqlite(name)).close();
  await deleteDatabaseAsync(name);
}
