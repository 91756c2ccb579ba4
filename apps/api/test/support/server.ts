import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DAY_MS } from '@vpr/shared/core';
import { afterAll, beforeAll } from 'vitest';
import { OPERATOR_COMMANDS } from '../../src/cli/commands';
import { listen } from '../../src/cli/listen';
import { Clock } from '../../src/core/clock';
import { Sweeps } from '../../src/core/sweeps';
import { createApp } from '../../src/create-app';
import { users } from '../../src/modules/accounts/accounts.tables';
import { saveProfile, setRole } from '../../src/modules/accounts/lifters.queries';
import { SessionsService } from '../../src/modules/accounts/sessions.service';
import { createClient } from './client';
import { openTestDatabase } from './database';

/** Stands still until a test moves it, so that boundaries can be tried to the millisecond. */
export class TestClock extends Clock {
  time = new Date('2030-03-10T12:00:00Z');
  realOffsetMs = 0;

  now() {
    return new Date(this.time);
  }

  realTime() {
    return new Date(Date.now() + this.realOffsetMs);
  }

  set(time) {
    this.time = new Date(time);
  }

  advance(ms) {
    this.set(this.time.getTime() + ms);
  }

  advanceDays(days) {
    this.advance(days * DAY_MS);
  }
}

/** The real app on a real database and port. No sweep runs unless the test calls `sweep`. */
export async function startServer(overrides = {}) {
  const dir = await mkdtemp(join(tmpdir(), 'vpr-test-'));
  const { db, close } = await openTestDatabase(dir);
  const clock = new TestClock();
  const settings = {
    mode: 'local',
    publicUrl: null,
    secret: randomUUID(),
    media: { kind: 'folder', dir: join(dir, 'media') },
    trustedProxies: [],
    env: {},
    ...overrides,
  };
  const app = await createApp({ settings, db, clock });
  const url = await listen(app, { host: '127.0.0.1', port: 0 });

  /** Skips the password, whose hashing is slow on purpose. */
  async function account() {
    const id = randomUUID();
    const now = clock.now();
    const email = `${id}@example.test`;
    await db.insert(users).values({ id, name: '', email, createdAt: now, updatedAt: now });
    const session = await app.get(SessionsService).open(id);
    return { id, email, ...session, ...createClient(url, session.token) };
  }

  async function lifter(chosen = {}) {
    const person = await account();
    const profile = {
      handle: `t_${person.id.replaceAll('-', '').slice(0, 12)}`,
      displayName: 'Test Lifter',
      sexCategory: 'male',
      country: 'NO',
      unit: 'kg',
      ...chosen,
    };
    await saveProfile(db, person.id, profile, clock.now());
    return { ...person, ...profile };
  }

  async function judge(chosen = {}) {
    const person = await lifter(chosen);
    await setRole(db, person.id, 'judge');
    return person;
  }

  return {
    app,
    db,
    clock,
    settings,
    url,
    visitor: createClient(url),
    account,
    lifter,
    judge,
    sweep: () => app.get(Sweeps).runAll(),
    command: (name, args = [], options = {}) =>
      OPERATOR_COMMANDS.find((command) => command.name === name).run(app, { args, options }),
    async stop() {
      app.getHttpServer().closeAllConnections();
      await app.close();
      await close();
      await rm(dir, { recursive: true, force: true });
    },
  };
}

/** One server for the tests of a file or `describe`. Its fields are there once they start. */
export function useServer(overrides = {}) {
  const server = {} as Awaited<ReturnType<typeof startServer>>;
  beforeAll(async () => void Object.assign(server, await startServer(overrides)));
  afterAll(() => server.stop?.());
  return server;
}
