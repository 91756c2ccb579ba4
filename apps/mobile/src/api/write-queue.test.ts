import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import fc from 'fast-check';
import { afterAll, beforeEach, expect, test, vi } from 'vitest';

const disk = vi.hoisted(() => new Map());
vi.mock('@react-native-async-storage/async-storage', () => ({
  default: {
    getItem: async (key) => disk.get(key) ?? null,
    setItem: async (key, value) => void disk.set(key, value),
  },
}));
vi.mock('@/platform/secure-store', () => ({
  secureStore: {
    read: async (key) => disk.get(key) ?? null,
    write: async (key, value) => void disk.set(key, value),
    remove: async (key) => void disk.delete(key),
  },
}));
vi.mock('./backoff', () => ({ backoffMs: () => 1 }));

// A server that fails on cue. The browser tests run the same queue against the real one.
let faults = [];
let accepted = [];
const server = createServer(async (request, response) => {
  const { text } = await json(request);
  const fault = faults.shift();
  if (fault === 'drop') return request.socket.destroy();

  response.setHeader('content-type', 'application/json');
  if (fault === 'unavailable') return response.writeHead(503).end('{}');
  if (text === 'bad') {
    return response.writeHead(422).end('{"code":"bad","message":"Not that.","field":"text"}');
  }
  accepted.push([request.headers.authorization, text]);
  response.end('{}');
}).listen(0, '127.0.0.1');
await once(server, 'listening');
afterAll(() => void server.close());
vi.doMock('@/platform/server-address', () => ({
  serverAddress: `http://127.0.0.1:${server.address().port}`,
}));

const { setOnline } = await import('./connection');
const { beginSession } = await import('./session');
const { startWriteQueue, submitWrite } = await import('./write-queue');
const { readWrites } = await import('./write-store');

const signIn = (userId) => beginSession({ userId, token: userId, refreshToken: userId });
const save = (text, method = 'post') =>
  submitWrite({ kind: 'note', label: 'Your note', method, path: '/notes', body: { text } });

async function reconnectUntilSent(userId) {
  const stop = startWriteQueue(userId);
  await vi.waitFor(
    async () => {
      setOnline(true);
      expect((await readWrites(userId)).filter((write) => !write.refusal)).toEqual([]);
    },
    { interval: 2, timeout: 30_000 },
  );
  stop();
}

beforeEach(async () => {
  disk.clear();
  faults = [];
  accepted = [];
  setOnline(true);
  await signIn('first');
});

test('writes arrive once and in order through dropped connections and server errors', async () => {
  const faultLists = fc.array(fc.constantFrom('drop', 'unavailable', 'none'), { maxLength: 8 });
  await fc.assert(
    fc.asyncProperty(faultLists, async (planned) => {
      faults = [...planned];
      accepted = [];
      await Promise.all(['a', 'b', 'c', 'd'].map((text) => save(text)));
      await reconnectUntilSent('first');
      expect(accepted.map(([, text]) => text)).toEqual(['a', 'b', 'c', 'd']);
    }),
    { seed: 1, numRuns: 20 },
  );
});

test('a refusal that comes at once is thrown, and nothing stays queued', async () => {
  await expect(save('bad')).rejects.toMatchObject({ message: 'Not that.', field: 'text' });
  expect(await readWrites('first')).toEqual([]);
});

test('a write refused later keeps its text and reason, and holds nothing up', async () => {
  setOnline(false);
  expect(await save('bad', 'put')).toBe('queued');
  await save('after');
  await reconnectUntilSent('first');

  expect(accepted).toEqual([['Bearer first', 'after']]);
  expect(await readWrites('first')).toMatchObject([
    { body: { text: 'bad' }, refusal: { message: 'Not that.' } },
  ]);

  expect(await save('corrected', 'put')).toBe('sent');
  expect(await readWrites('first')).toEqual([]);
});

test('a write waits for its own user, and is never sent as another', async () => {
  setOnline(false);
  await save('mine');
  await signIn('second');
  setOnline(true);

  const stop = startWriteQueue('first');
  await save('theirs');
  stop();
  expect(accepted).toEqual([['Bearer second', 'theirs']]);

  await signIn('first');
  await reconnectUntilSent('first');
  expect(accepted.at(-1)).toEqual(['Bearer first', 'mine']);
});
