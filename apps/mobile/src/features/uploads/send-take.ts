import { isUnsent, type Submission, type UploadTarget } from '@vpr/shared/submissions';
import { api } from '@/api';
import { takeFiles } from '@/platform/takes';
import type { Take } from './take-store';

/** A transfer that has moved nothing for this long is given up, and resumed later. */
const STALL_MS = 45_000;
/** The server reads and hashes the whole video before it answers. */
const INSPECTION_MS = 120_000;

export interface Sending {
  userId: string;
  signal: AbortSignal;
  onCharged: (submission: Submission) => Promise<void>;
  onProgress: (storedBytes: number) => void;
}

async function transfer(take: Take, target: UploadTarget, sending: Sending): Promise<void> {
  const { url, headers, offset } = target;
  const attempt = new AbortController();
  const giveUp = () => attempt.abort();
  let watchdog = setTimeout(giveUp, STALL_MS);
  sending.signal.addEventListener('abort', giveUp);
  try {
    const status = await takeFiles.send(take.file.name, {
      url,
      offset,
      headers,
      signal: attempt.signal,
      onProgress(bytes) {
        clearTimeout(watchdog);
        watchdog = setTimeout(giveUp, STALL_MS);
        sending.onProgress(offset + bytes);
      },
    });
    if (status !== 204) throw new Error(`The upload was answered with ${status}.`);
  } finally {
    clearTimeout(watchdog);
    sending.signal.removeEventListener('abort', giveUp);
  }
}

/**
 * One attempt to get a take to the judges. Every step is safe to repeat, and only the server says
 * how far earlier attempts came, so an attempt may be cut off anywhere.
 */
export async function sendTake(take: Take, sending: Sending): Promise<Submission> {
  const { id, kind, claimedKg, plates, recordedAt, source, file } = take;
  const options = { asUser: sending.userId, signal: sending.signal };

  const claim = { id, kind, claimedKg, plates, recordedAt, source };
  const submission = await api.post<Submission>('/submissions', claim, options);
  if (!isUnsent(submission.state)) return submission;
  await sending.onCharged(submission);

  const { contentType, size } = file;
  const upload = { purpose: 'submission', submissionId: id, contentType, size };
  for (;;) {
    const target = await api.post<UploadTarget>('/media/upload-url', upload, options);
    sending.onProgress(target.offset);
    if (target.offset >= size) break;
    await transfer(take, target, sending);
  }
  return api.post(`/submissions/${id}/uploaded`, {}, { ...options, timeout: INSPECTION_MS });
}
