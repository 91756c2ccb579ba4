import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';
import { createJudge, createLifter, type Person } from './people';
import { LocalServer } from './server';

interface TestFixtures {
  server: LocalServer;
  lifter: Person;
  judge: Person;
  /** Opens a page that shares no storage with the others. */
  newDevice: () => Promise<Page>;
  /** Uncaught errors from any of the test's pages. One left here fails the test. */
  pageErrors: Error[];
}

// Playwright reads a fixture's needs from its first parameter, so that must be a pattern.
// eslint-disable-next-line no-empty-pattern
async function launchServer({}, provide: (server: LocalServer) => Promise<void>): Promise<void> {
  const server = await LocalServer.launch();
  await provide(server);
  await server.dispose();
}

function collectErrors(context: BrowserContext, errors: Error[]): void {
  context.on('weberror', (event) => errors.push(event.error()));
}

const SERVER_TIMEOUT_MS = 120_000;

/** Tests in one worker share a server, so each makes its own people and expects no empty board. */
export const test = base.extend<TestFixtures, { workerServer: LocalServer }>({
  workerServer: [launchServer, { scope: 'worker', timeout: SERVER_TIMEOUT_MS }],
  server: ({ workerServer }, provide) => provide(workerServer),
  baseURL: ({ server }, provide) => provide(server.url),

  lifter: async ({ server }, provide) => provide(await createLifter(server)),
  judge: async ({ server }, provide) => provide(await createJudge(server)),

  pageErrors: [
    async ({ context }, provide) => {
      const errors: Error[] = [];
      collectErrors(context, errors);
      await provide(errors);
      expect(errors, 'uncaught errors in the page').toEqual([]);
    },
    { auto: true },
  ],

  newDevice: async ({ browser, pageErrors }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      collectErrors(context, pageErrors);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

/** For a test that moves the clock, stops the server or counts on an empty one. */
export const testWithOwnServer = test.extend({
  server: [launchServer, { scope: 'test', timeout: SERVER_TIMEOUT_MS }],
});
