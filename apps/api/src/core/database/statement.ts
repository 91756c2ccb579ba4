import { sql, type Placeholder, type SQL } from 'drizzle-orm';
import { PgDialect } from 'drizzle-orm/pg-core';
import type { Db } from './db';

export type Statement<Values, Row> = (db: Db, values: Values) => Promise<Row[]>;

/** Stands for one of the values that the statement is later run with. */
export type Value<Values> = (key: keyof Values & string) => Placeholder;

const dialect = new PgDialect({ casing: 'snake_case' });

/**
 * A query for hot paths, built once and planned once a connection. It runs on a database or a
 * transaction. Rows come as the driver gives them: times as text, and counts need `::integer`.
 */
export function statement<Values extends object, Row = never>(
  name: string,
  write: (value: Value<Values>) => SQL,
): Statement<Values, Row> {
  const query = dialect.sqlToQuery(write(sql.placeholder));
  return async (db, values) => {
    const prepared = db._.session.prepareQuery(query, undefined, name, false);
    const result = await prepared.execute(values as Record<string, unknown>);
    return (result as { rows: Row[] }).rows;
  };
}
