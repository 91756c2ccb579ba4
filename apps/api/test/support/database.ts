import { randomUUID } from 'node:crypto';
import { cp } from 'node:fs/promises';
import { join } from 'node:path';
import pg from 'pg';
import { inject } from 'vitest';
import { openPglite } from '../../src/core/database/pglite';
import { openPostgres } from '../../src/core/database/postgres';

/** An empty, migrated database: on the PostgreSQL of TEST_DATABASE_URL, else PGlite in `dir`. */
export async function openTestDatabase(dir) {
  const adminUrl = process.env.TEST_DATABASE_URL;
  if (adminUrl) return openPostgres(await createDatabase(adminUrl));

  const copy = join(dir, 'database');
  await cp(inject('pgliteTemplate'), copy, { recursive: true });
  return openPglite(copy);
}

async function createDatabase(adminUrl) {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const admin = new pg.Client(adminUrl);
  await admin.connect();
  await admin.query(`create database ${name}`);
  await admin.end();
  return new URL(`/${name}`, adminUrl).href;
}
