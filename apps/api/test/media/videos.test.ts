import { randomBytes } from 'node:crypto';
import { LIMITS } from '@vpr/shared/core';
import fc from 'fast-check';
import { MkvOutputFormat, MovOutputFormat, Mp4OutputFormat } from 'mediabunny';
import { describe, expect, it } from 'vitest';
import { frameTimesOf } from '../../src/modules/media/media.queries';
import { findSubmission } from '../../src/modules/submissions/submissions.queries';
import { triesOf } from '../submissions/support';
import { ok } from '../support/client';
import { useServer } from '../support/server';
import { openUpload, submitTake, takeOf, uploadVideo, videoFor } from '../support/takes';
import { remux, sha256, storeUnderTest, withField } from './support';

const server = useServer(storeUnderTest());

async function send(video, kind = 'squat') {
  const lifter = await server.lifter();
  const { id } = await ok(lifter.post('/submissions', takeOf(kind)));
  return { lifter, id, ...(await uploadVideo(lifter, id, video)) };
}

async function factsOf(video) {
  const { id } = await submitTake(await server.lifter(), 'squat', 100, { video });
  const row = await findSubmission(server.db, id);
  return { ...row.video, frameTimes: await frameTimesOf(server.db, row.videoKey) };
}

/** One byte a frame, so that the padding alone holds millions of them. */
function withEndlessIndex() {
  const video = withField(videoFor('squat', 20_000_000), 'stsz', 4, 1);
  for (const box of ['stts', 'ctts', 'stsz']) withField(video, box, 8, 0xffff_ffff);
  return withField(video, 'stsc', 12, 0xffff_ffff);
}

describe('what the server reads', () => {
  it('has the length, size, hash and every frame’s time of a plain file', async () => {
    const video = videoFor();
    const { frameTimes, ...facts } = await factsOf(video);
    expect(facts).toEqual({
      durationSeconds: 6,
      size: video.length,
      sha256: sha256(video),
      width: 540,
      height: 540,
      codec: 'avc',
      container: 'MP4',
      recorder: null,
      editSigns: [],
    });
    expect(frameTimes.map((at) => Math.round(at * 3000))).toEqual(
      Array.from({ length: 180 }, (_, frame) => frame * 100),
    );
  });

  it.each([
    ['fragmented MP4', new Mp4OutputFormat({ fastStart: 'fragmented' })],
    ['Matroska', new MkvOutputFormat()],
  ])('reads %s, as browsers record it', async (_, format) => {
    const { durationSeconds, frameTimes } = await factsOf(await remux({ format }));
    expect(durationSeconds).toBeCloseTo(6, 1);
    expect(frameTimes).toHaveLength(180);
  });

  it('keeps what a QuickTime file says of its recorder, without characters that cannot be stored', async () => {
    const raw = { 'com.apple.quicktime.make': 'Apple', 'com.apple.quicktime.model': 'iPhone\0 15' };
    const format = new MovOutputFormat({ metadataFormat: 'mdta' });
    expect(await factsOf(await remux({ raw, format }))).toMatchObject({
      recorder: 'Apple iPhone 15',
      editSigns: [],
    });
  });

  it('notes a trim, a cut and an editor’s name', async () => {
    const trimmed = await factsOf(withField(videoFor(), 'elst', 12, 1024 + 15_360));
    expect(trimmed).toMatchObject({ durationSeconds: 5, editSigns: [{ kind: 'trimmed' }] });
    expect(trimmed.frameTimes).toHaveLength(150);

    const cut = await remux({
      retime: (at) => (at < 2 ? at : at + 3),
      raw: { '©too': 'Lavf60.3' },
    });
    expect((await factsOf(cut)).editSigns).toEqual([
      { kind: 'gap', atSeconds: 5 },
      { kind: 'editor', atSeconds: null },
    ]);
  });
});

describe('a refused file', () => {
  it.each([
    ['noise', () => randomBytes(5000), 'not a video'],
    ['one byte', () => Buffer.from('x'), 'not a video'],
    ['a playlist', () => Buffer.from('#EXTM3U\n#EXTINF:10,\nsegment.ts\n'), 'not a video'],
    ['half a video', () => videoFor().subarray(0, 30_000), 'damaged'],
    ['an index that claims four billion frames', withEndlessIndex, 'damaged'],
    ['a lift of 120 s', () => remux({ retime: (at) => at * 20 }), 'A lift may last 90 s'],
  ])('returns the try, and says why again when asked again: %s', async (_, make, reason) => {
    const { lifter, id, status, body } = await send(await make());
    expect([status, body.code]).toEqual([422, 'video_refused']);
    expect(body.message).toContain(reason);
    expect((await lifter.post(`/submissions/${id}/uploaded`)).body).toEqual(body);
    expect(await ok(lifter.get(`/submissions/${id}`))).toMatchObject({
      state: 'expired',
      video: null,
      canRequeue: false,
    });
    expect(await triesOf(lifter)).toEqual([3, 1]);
  });

  it('may be a weigh-in that is too short', async () => {
    const { body } = await send(videoFor('squat'), 'bodyweight');
    expect(body.message).toContain('must last 10 to 60 s, and this video lasts 6 s');
  });

  it('may be too large, which is known before a byte is sent', async () => {
    const lifter = await server.lifter();
    const { id } = await ok(lifter.post('/submissions', takeOf()));
    expect((await openUpload(lifter, id, LIMITS.videoBytes + 1)).body.message).toContain('500 MB');
    expect(await triesOf(lifter)).toEqual([3, 1]);
  });

  it('is every copy but one of a file that several lifters send at once', async () => {
    const video = videoFor();
    const answers = await Promise.all([1, 2, 3, 4].map(() => send(video)));
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 422, 422, 422]);
  });

  it('is never a server error, whatever is damaged in the index', async () => {
    const indexEnd = videoFor().indexOf('mdat');
    const damage = fc.array(fc.tuple(fc.nat(indexEnd), fc.nat(255)), {
      minLength: 3,
      size: 'medium',
    });
    for (const changes of fc.sample(damage, { seed: 3, numRuns: 10 })) {
      const video = videoFor();
      for (const [at, byte] of changes) video[at] = byte;
      expect([200, 422]).toContain((await send(video)).status);
    }
  });
});
