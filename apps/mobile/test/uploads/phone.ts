import { rmSync } from 'node:fs';
import { request } from 'node:http';
import { afterAll, beforeEach, vi } from 'vitest';
import { startServer } from '../../../api/test/support/server';
import { takeOf, videoFor } from '../../../api/test/support/takes';
import * as fileSystem from './file-system';

// The phone's own upload code against the real server. Only the native modules are stood in for.

export const server = await startServer();
export const device = { storage: new Map(), photos: [], notices: [], transfers: [], faults: [] };

const read = async (key) => device.storage.get(key) ?? null;
const write = async (key, value) => void device.storage.set(key, value);
const remove = async (key) => void device.storage.delete(key);

vi.doMock('expo-file-system', () => fileSystem);
vi.doMock('expo-media-library', () => ({
  getPermissionsAsync: async () => ({ granted: true }),
  Asset: { create: async (uri) => device.photos.push(new fileSystem.File(uri).size) },
}));
vi.doMock('@react-native-async-storage/async-storage', () => ({
  default: { getItem: read, setItem: write, removeItem: remove },
}));
vi.doMock('@/platform/secure-store', () => ({ secureStore: { read, write, remove } }));
vi.doMock('@/platform/network', () => ({ network: { onChange: () => () => {} } }));
vi.doMock('@/platform/server-address', () => ({ serverAddress: server.url }));
vi.doMock('@/platform/notifier', () => ({
  notifier: { schedule: async (notice) => device.notices.push(notice), cancel: async () => {} },
}));
vi.doMock('@/api/backoff', () => ({ backoffMs: () => 1 }));

/** Sends only the first `bytes`, and drops the connection once the server has stored them. */
async function sendAndDrop(body, url, headers, bytes) {
  const patch = request(url, {
    method: 'PATCH',
    headers: { ...headers, 'Content-Length': body.length },
  });
  patch.on('error', () => {}).write(body.subarray(0, bytes));
  const stored = new fileSystem.File(
    server.settings.media.dir,
    new URL(url).pathname.split('/').pop(),
  );
  await vi.waitUntil(() => stored.size === Number(headers['Upload-Offset']) + bytes, 30_000);
  patch.destroy();
}

/** Each of `device.faults` spoils one transfer: `{dropAfter: bytes}`, or `{loseReply: true}`. */
fileSystem.system.upload = async (body, url, { headers, httpMethod }) => {
  const { dropAfter, loseReply } = device.faults.shift() ?? {};
  device.transfers.push({
    from: Number(headers['Upload-Offset']),
    bytes: dropAfter ?? body.length,
  });
  if (dropAfter) await sendAndDrop(body, url, headers, dropAfter);
  const response = !dropAfter && (await fetch(url, { method: httpMethod, headers, body }));
  if (!response || loseReply) throw new Error('The network connection was lost.');
  return { status: response.status };
};

/** Starts the app with nothing in memory, as after it was killed. */
export async function launch() {
  vi.resetModules();
  const app = {
    ...(await import('@/api')),
    ...(await import('@/features/uploads/take-store')),
    ...(await import('@/features/uploads/take-actions')),
    ...(await import('@/features/uploads/upload-queue')),
    ...(await import('@/features/uploads/catch-up')),
  };

  /** Films a take and presses Finish. */
  async function film(lifter, kind = 'squat', video = videoFor(kind)) {
    const fromCamera = new fileSystem.File(fileSystem.Paths.cache, 'camera.mov');
    fromCamera.write(video);
    const claim = takeOf(kind, undefined, { recordedAt: server.clock.now().toISOString() });
    const footage = { uri: fromCamera.uri, contentType: 'video/quicktime' };
    const take = await app.storeTake(lifter.id, claim, footage);
    await app.sendToJudges(lifter.id, take);
    return { ...take, stage: 'queued' };
  }

  const signIn = (person) => app.beginSession({ ...person, userId: person.id });
  return { ...app, film, signIn };
}

export const holdsFile = (take) =>
  new fileSystem.File(fileSystem.Paths.document, 'takes', take.file.name).exists;

beforeEach(() => {
  Object.assign(device, { storage: new Map(), photos: [], notices: [], transfers: [], faults: [] });
});

afterAll(async () => {
  await server.stop();
  rmSync(fileSystem.root, { recursive: true });
});
