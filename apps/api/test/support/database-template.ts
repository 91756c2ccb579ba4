import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { openPglite } from '../../src/core/database/pglite';

/** Creating a PGlite folder takes seconds, so each run makes one and the tests copy it. */
export default async function setUp(project) {
  const dir = await mkdtemp(join(tmpdir(), 'vpr-template-'));
  if (!process.env.TEST_DATABASE_URL) await (await openPglite(dir)).close();
  project.provide('pgliteTemplate', dir);
  return () => rm(dir, { recursive: true, force: true });
}
