import { setTimeout as sleep } from 'node:timers/promises';
import { DAY_MS, MINUTE_MS } from '@vpr/shared/core';
import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { listen } from '../../src/cli/listen';
import { createApp } from '../../src/create-app';
import { users } from '../../src/modules/accounts/accounts.tables';
import { MediaStore } from '../../src/modules/media/stores/media-store';
import { ok } from '../support/client';
import { useServer } from '../support/server';
import {
  decideTake,
  openUpload,
  sendBytes,
  submitTake,
  takeOf,
  uploadVideo,
  videoFor,
} from '../support/takes';
import { sha256, stallUpload, storeUnderTest } from './support';

const MB = 1024 * 1024;
const server = useServer(storeUnderTest());
let lifter;

beforeEach(async () => void (lifter = await server.lifter()));

async function begin(video) {
  const { id } = await ok(lifter.post('/submissions', takeOf()));
  return { id, target: await ok(openUpload(lifter, id, video.length)) };
}

const linkTo = async (id, person = lifter) =>
  (await ok(person.get(`/submissions/${id}/video`))).url;

async function isStored(url) {
  const file = server.app.get(MediaStore).read(new URL(url).pathname.split('/').at(-1));
  return file.then(
    (stream) => Boolean(stream.destroy()),
    () => false,
  );
}

describe('an upload', () => {
  it('goes in pieces, each at the offset that the server gives', async () => {
    const video = videoFor();
    const { id, target } = await begin(video);
    expect((await sendBytes(target, video.subarray(0, 1000))).status).toBe(204);

    expect((await lifter.post(`/submissions/${id}/uploaded`)).body.code).toBe('upload_incomplete');
    expect(await ok(openUpload(lifter, id, video.length))).toMatchObject({
      url: target.url,
      offset: 1000,
    });
    expect((await sendBytes(target, video.subarray(0, 1000))).status).toBe(409);
    expect((await sendBytes(target, video, 1000)).status).toBe(413);

    expect((await sendBytes(target, video.subarray(1000), 1000)).status).toBe(204);
    // A phone that lost that answer asks again, and has nothing left to send.
    const pending = await ok(uploadVideo(lifter, id, video));
    expect(pending).toMatchObject({ state: 'pending', video: { sha256: sha256(video) } });
    expect(await ok(lifter.post(`/submissions/${id}/uploaded`))).toEqual(pending);
    expect((await sendBytes(target, 'more', video.length)).status).toBe(409);
    expect((await openUpload(lifter, id, 5)).body.code).toBe('already_uploaded');
  });

  it('is its owner’s alone, even to a judge', async () => {
    const video = videoFor();
    const { id, target } = await begin(video);
    const judge = await server.judge();
    const statusAs = async (Authorization, method) =>
      (await fetch(target.url, { method, headers: { ...target.headers, Authorization } })).status;

    for (const method of ['HEAD', 'PATCH']) {
      expect([await statusAs('', method), await statusAs(`Bearer ${judge.token}`, method)]).toEqual(
        [401, 404],
      );
    }
    expect(await statusAs(target.headers.Authorization, 'GET')).toBe(404);
    for (const call of [
      openUpload(judge, id, 10),
      judge.get(`/submissions/${id}`),
      judge.post(`/submissions/${id}/uploaded`),
      judge.post(`/submissions/${id}/requeue`),
      judge.delete(`/submissions/${id}`),
    ]) {
      expect((await call).status).toBe(404);
    }
  });

  it('is taken over on a second server while the first still waits for a silent phone', async () => {
    const { settings, db, clock } = server;
    const second = await createApp({ settings, db, clock });
    onTestFinished(() => second.close());
    const elsewhere = { ...lifter, url: await listen(second, { host: '127.0.0.1', port: 0 }) };

    const video = videoFor('squat', 20 * MB);
    const { id, target } = await begin(video);
    const stalled = stallUpload(target, video.length, video.subarray(0, 11 * MB));
    while ((await ok(openUpload(lifter, id, video.length))).offset === 0) await sleep(20);

    const moved = await ok(openUpload(elsewhere, id, video.length));
    const head = await fetch(moved.url, { method: 'HEAD', headers: moved.headers });
    const offset = Number(head.headers.get('upload-offset'));
    stalled.write(Buffer.alloc(MB));
    expect((await sendBytes(moved, video.subarray(offset), offset)).status).toBe(204);
    expect((await ok(lifter.post(`/submissions/${id}/uploaded`))).video.sha256).toBe(sha256(video));
    stalled.destroy();
  });

  it('ends with its submission', async () => {
    const video = videoFor();
    const { id, target } = await begin(video);
    await sendBytes(target, video.subarray(0, 1000));
    await ok(lifter.delete(`/submissions/${id}`));
    expect((await sendBytes(target, video.subarray(1000), 1000)).status).toBe(404);
    await server.sweep();
    expect(await isStored(target.url)).toBe(false);
  });
});

describe('a video’s link', () => {
  it('serves the file whole and in ranges', async () => {
    const video = videoFor();
    const url = await linkTo((await submitTake(lifter, 'squat', 100, { video })).id);
    const get = async (range) => {
      const answer = await fetch(url, { headers: { range } });
      return [answer.status, sha256(Buffer.from(await answer.arrayBuffer()))];
    };

    expect(await get('bytes=0-1')).toEqual([206, sha256(video.subarray(0, 2))]);
    expect(await get('bytes=100-')).toEqual([206, sha256(video.subarray(100))]);
    expect(await get('bytes=-16')).toEqual([206, sha256(video.subarray(-16))]);
    expect(await get('bytes=-9999999')).toEqual([206, sha256(video)]);
    expect(await get('frames=1-2')).toEqual([200, sha256(video)]);
    expect((await get(`bytes=${video.length}-`))[0]).toBe(416);
    const { headers } = await fetch(url, { method: 'HEAD' });
    expect([headers.get('content-type'), headers.get('content-length')]).toEqual([
      'video/mp4',
      `${video.length}`,
    ]);
  });

  it('is given to the owner and judges only, and works unaltered for ten minutes', async () => {
    const { id } = await submitTake(lifter);
    expect((await (await server.lifter()).get(`/submissions/${id}/video`)).status).toBe(404);
    const url = await linkTo(id, await server.judge());
    const statusOf = async (address) => (await fetch(address, { method: 'HEAD' })).status;

    expect(await statusOf(url.replace('expires=', 'expires=1'))).toBe(403);
    expect(await statusOf(url.split('?')[0])).toBe(403);
    server.clock.advance(10 * MINUTE_MS - 1);
    expect(await statusOf(url)).toBe(200);
    server.clock.advance(1);
    expect(await statusOf(url)).toBe(403);
  });

  it.each([
    ['rejection', 30, { verdict: 'reject', reason: 'depth' }],
    ['expiry', 14 + 30, null],
    ['lapse', 90 + 30, { verdict: 'approve' }],
  ])(
    'ends 30 days after a %s, before any sweep, which then removes the file',
    async (_, days, decision) => {
      const { id } = await submitTake(lifter);
      if (decision) await decideTake(await server.judge(), id, decision);
      server.clock.advance(days * DAY_MS - 1);
      await server.sweep();
      const url = await linkTo(id);
      expect(await isStored(url)).toBe(true);

      server.clock.advance(1);
      expect((await fetch(url)).status).toBe(403);
      expect((await lifter.get(`/submissions/${id}/video`)).body.code).toBe('no_video');
      expect(await ok(lifter.get(`/submissions/${id}`))).toMatchObject({
        video: null,
        canRequeue: false,
      });
      await server.sweep();
      expect(await isStored(url)).toBe(false);
    },
  );

  it('dies with its account, and the file follows', async () => {
    const url = await linkTo((await submitTake(lifter)).id);
    await server.db.delete(users).where(eq(users.id, lifter.id));
    expect((await fetch(url)).status).toBe(404);
    await server.sweep();
    expect(await isStored(url)).toBe(false);
  });
});
