export type SqlValue = string | number | null;

/** One open SQLite file: expo-sqlite in the app, and the same engine as WebAssembly in tests. */
export interface Connection {
  runScript(script: string): Promise<void>;
  query(statement: string, params: SqlValue[]): Promise<SqlValue[][]>;
  close(): Promise<void>;
}

/** This copy of the app may not use the device's databases. The message is fit to show. */
export class StorageUnavailable extends Error {
  constructor(
    readonly title: string,
    message: string,
  ) {
    super(message);
  }
}
