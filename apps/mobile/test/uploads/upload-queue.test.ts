import { createHash, randomBytes } from 'node:crypto';
import { beforeEach, expect, test, vi } from 'vitest';
import { decideTake, submitTake, videoFor } from '../../../api/test/support/takes';
import { system } from './file-system';
import { device, holdsFile, launch, server } from './phone';

const MB = 1024 * 1024;

let app;
let lifter;
beforeEach(async () => {
  [app, lifter] = await Promise.all([launch(), server.lifter()]);
  await app.signIn(lifter);
});

const submitted = async (take) => (await lifter.get(`/submissions/${take.id}`)).body;
const triesLeft = async () => (await lifter.get('/me')).body.quota.prTriesLeft;

test('an upload that is cut again and again, with the app killed each time, sends no byte twice', async () => {
  const video = videoFor('squat', 20 * MB);
  const take = await app.film(lifter, 'squat', video);
  device.faults = [{ dropAfter: 3 * MB + 1 }, { dropAfter: 777 }, { loseReply: true }];

  for (let cuts = 0; cuts < 3; cuts++) {
    expect(await app.drainUploads(lifter.id)).toBe(true);
    expect(holdsFile(take)).toBe(true);
    app = await launch();
  }
  expect(await app.drainUploads(lifter.id)).toBe(false);

  let sent = 0;
  for (const { from, bytes } of device.transfers) {
    expect(from).toBe(sent);
    sent += bytes;
  }
  expect(sent).toBe(video.length);
  expect(system.largestRead).toBe(8 * MB);
  expect(await submitted(take)).toMatchObject({
    state: 'pending',
    video: { sha256: createHash('sha256').update(video).digest('hex') },
  });
  expect(await triesLeft()).toBe(2);
  expect([holdsFile(take), await app.readTakes(lifter.id)]).toEqual([false, []]);
});

test('the running queue retries by itself, and only lifts go to the photo library', async () => {
  device.faults = [{ dropAfter: 100 }, { dropAfter: 100 }];
  const stop = app.startUploads(lifter.id);
  const lift = await app.film(lifter, 'deadlift');
  const weighIn = await app.film(lifter, 'bodyweight');
  await vi.waitUntil(async () => (await app.readTakes(lifter.id)).length === 0, 60_000);
  stop();

  expect([(await submitted(lift)).state, (await submitted(weighIn)).state]).toEqual([
    'pending',
    'pending',
  ]);
  expect(device.photos).toEqual([lift.file.size]);
});

test('a take waits for its own lifter, and is never sent as another', async () => {
  const take = await app.film(lifter);
  const other = await server.lifter();
  await app.signIn(other);
  await app.drainUploads(lifter.id);
  await app.catchUp();
  expect((await other.get('/submissions')).body.items).toEqual([]);
  expect(await app.readTakes(other.id)).toEqual([]);

  await app.signIn(lifter);
  await app.catchUp();
  expect((await submitted(take)).state).toBe('pending');
});

test('a take over the quota waits for the new month', async () => {
  const take = await app.film(lifter);
  for (let used = 0; used < 3; used++) await submitTake(lifter);
  expect(await app.drainUploads(lifter.id)).toBe(false);
  expect(await app.readTakes(lifter.id)).toMatchObject([
    { stage: 'queued', isCharged: false, setback: { cause: 'quota' } },
  ]);

  server.clock.advanceDays(31);
  await app.drainUploads(lifter.id);
  expect((await submitted(take)).state).toBe('pending');
});

test('an upload left for over 14 days starts again, for one try', async () => {
  const take = await app.film(lifter);
  device.faults = [{ dropAfter: 100 }];
  await app.drainUploads(lifter.id);
  server.clock.advanceDays(15);
  expect((await submitted(take)).expiryCause).toBe('unfinished');

  await app.drainUploads(lifter.id);
  expect([(await submitted(take)).state, await triesLeft()]).toEqual(['pending', 2]);
});

test('a take that is refused keeps its video and its reason, and costs nothing', async () => {
  const stale = await app.film(lifter);
  server.clock.advanceDays(46);
  const damaged = await app.film(lifter, 'bench', randomBytes(5000));
  expect(await app.drainUploads(lifter.id)).toBe(false);

  expect(await app.readTakes(lifter.id)).toMatchObject([
    { stage: 'refused', setback: { message: expect.stringContaining('45 days') } },
    { stage: 'refused', setback: { message: expect.stringContaining('not a video') } },
  ]);
  expect([holdsFile(stale), holdsFile(damaged), await triesLeft()]).toEqual([true, true, 3]);
});

test('deleting a half-sent take returns its try, even after a restart', async () => {
  const take = await app.film(lifter);
  device.faults = [{ dropAfter: 100 }];
  await app.drainUploads(lifter.id);
  await app.discardTake(lifter.id, take);
  expect([holdsFile(take), await triesLeft()]).toEqual([false, 2]);

  app = await launch();
  await app.drainUploads(lifter.id);
  expect([await app.readTakes(lifter.id), await triesLeft()]).toEqual([[], 3]);
});

test('the background round announces each new decision once, and nothing older', async () => {
  const judge = await server.judge();
  await decideTake(judge, (await submitTake(lifter, 'bench')).id);
  const { id } = await submitTake(lifter, 'squat', 200);
  await app.catchUp();
  await decideTake(judge, id, { verdict: 'reject', reason: 'depth' });
  await app.catchUp();
  await (await launch()).catchUp();

  expect(device.notices.filter(({ topic }) => topic === 'decisions')).toMatchObject([
    { title: 'Squat 200 kg rejected', href: `/submissions/${id}` },
  ]);
});
