import { randomUUID } from 'node:crypto';
import { platesFor, standardBar } from '@vpr/shared/weights';
import { distinctCopy, readClip } from '../../src/modules/samples/clips';
import { createClient, ok } from './client';

// Submits and judges over HTTP alone, for server tests, browser tests and benchmarks.
// A person is anything with the server's `url` and a `token`.

const CLIPS = {
  squat: 'squat-180',
  bench: 'bench-120',
  deadlift: 'deadlift-220',
  bodyweight: 'weigh-in-82',
};

const clientOf = ({ url, token }) => createClient(url, token);

/** A real H.264 video that no other call returns. Lifts last 6 s and weigh-ins 12 s. */
export function videoFor(kind = 'squat', padding = undefined) {
  return distinctCopy(readClip(CLIPS[kind]), padding);
}

/** A valid body for POST /submissions. */
export function takeOf(kind = 'squat', kg = kind === 'bodyweight' ? 90 : 100, chosen = {}) {
  // The server reads a future recording time as its own present, wherever its clock stands.
  const recordedAt = '2999-01-01T00:00:00Z';
  const plates = kind === 'bodyweight' ? undefined : platesFor(kg, standardBar('kg'));
  return { id: randomUUID(), kind, claimedKg: kg, plates, recordedAt, source: 'phone', ...chosen };
}

export function openUpload(lifter, submissionId, size) {
  const upload = { purpose: 'submission', submissionId, contentType: 'video/mp4', size };
  return clientOf(lifter).post('/media/upload-url', upload);
}

export function sendBytes({ url, headers }, body, offset = headers['Upload-Offset']) {
  return fetch(url, {
    method: 'PATCH',
    headers: { ...headers, 'Upload-Offset': `${offset}` },
    body,
  });
}

/** Sends what is missing of the file, and gives the answer to POST /submissions/:id/uploaded. */
export async function uploadVideo(lifter, id, video) {
  const target = await ok(openUpload(lifter, id, video.length));
  const sent = await sendBytes(target, video.subarray(target.offset));
  if (!sent.ok) throw new Error(`The upload got ${sent.status}: ${await sent.text()}`);
  return clientOf(lifter).post(`/submissions/${id}/uploaded`);
}

/** Gives the pending submission. `chosen` holds a `video` or any field of the submission. */
export async function submitTake(
  lifter,
  kind = 'squat',
  kg = undefined,
  { video = videoFor(kind), ...chosen } = {},
) {
  const { id } = await ok(clientOf(lifter).post('/submissions', takeOf(kind, kg, chosen)));
  return ok(uploadVideo(lifter, id, video));
}

export async function decideTake(judge, id, decision: object = { verdict: 'approve' }) {
  await ok(clientOf(judge).post(`/judge/${id}/claim`));
  return ok(clientOf(judge).post(`/judge/${id}/decision`, decision));
}

/** Gives the approved submission, as its lifter sees it. */
export async function verifyTake(lifter, judge, kind = 'squat', kg = undefined, chosen = {}) {
  const { id } = await submitTake(lifter, kind, kg, chosen);
  await decideTake(judge, id);
  return ok(clientOf(lifter).get(`/submissions/${id}`));
}

/** Uses all of a free month's tries. The default, for a man, scores 452.6. */
export async function verifyAll(
  lifter,
  judge,
  kg = { bodyweight: 90, squat: 250, bench: 160, deadlift: 290 },
) {
  for (const [kind, weight] of Object.entries(kg)) await verifyTake(lifter, judge, kind, weight);
}
