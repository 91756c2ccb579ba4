import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { createClient, ok } from '../support/client';
import { signUp } from '../support/sign-up';
import { openUpload, takeOf, uploadVideo, videoFor } from '../support/takes';
import { startVpr } from '../support/vpr-process';
import { sha256, stallUpload } from './support';

const MB = 1024 * 1024;

it('resumes an upload from its last byte after the server is killed', async () => {
  const data = await mkdtemp(join(tmpdir(), 'vpr-killed-'));
  const start = () => startVpr(['local', '--empty', '--port', '0', '--data', data]);
  let server = await start();
  onTestFinished(async () => {
    await server.stop();
    await rm(data, { recursive: true });
  });

  const { token } = await signUp(server.url);
  const lifter = () => createClient(server.url, token);

  const video = videoFor('squat', 8 * MB);
  const { id } = await ok(lifter().post('/submissions', takeOf()));
  const target = () => ok(openUpload(lifter(), id, video.length));
  stallUpload(await target(), video.length, video.subarray(0, 3 * MB));
  await expect.poll(async () => (await target()).offset, { timeout: 30_000 }).toBe(3 * MB);
  await server.stop('SIGKILL');

  server = await start();
  expect((await target()).offset).toBe(3 * MB);
  expect(await ok(uploadVideo(lifter(), id, video))).toMatchObject({
    state: 'pending',
    video: { sha256: sha256(video) },
  });
  expect((await ok(lifter().get('/me'))).quota.prTriesLeft).toBe(2);
});
