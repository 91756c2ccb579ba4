import { EXPIRY_EXPLANATIONS, type Submission } from '@vpr/shared/submissions';
import { api, ApiError, backoffMs, onReconnect } from '@/api';
import { noteSubmission, refreshSubmissions } from '@/features/submissions/queries';
import { tabs } from '@/platform/tabs';
import { takeFiles } from '@/platform/takes';
import { sendTake } from './send-take';
import { amendTake, changeTakes, readTakes, useUploadProgress, type Take } from './take-store';

const OUT_OF_TRIES = 'no_tries_left';
/** The server is further on, or further back, than this attempt knew. The next one catches up. */
const OUT_OF_STEP = ['already_uploaded', 'upload_incomplete', 'submission_expired'];
const INTERRUPTED = 'The upload was interrupted. It will carry on from where it stopped.';

const underWay = new Map<string, AbortController>();
const runningQueues = new Map<string, () => void>();

function setbackFrom(error: unknown): NonNullable<Take['setback']> {
  if (!(error instanceof ApiError)) return { cause: 'connection', message: INTERRUPTED };
  if (OUT_OF_STEP.includes(error.code)) return { cause: 'connection', message: INTERRUPTED };
  const { code, message, status, isTransient, isSignedOut } = error;
  if (code === OUT_OF_TRIES) return { cause: 'quota', message };
  const mayPass = isTransient || isSignedOut || status === 429;
  return { cause: mayPass ? 'connection' : 'refusal', message };
}

async function forget(userId: string, take: Take): Promise<void> {
  await takeFiles.remove(take.file.name);
  await changeTakes(userId, (takes) => takes.filter(({ id }) => id !== take.id));
}

/** The file is given up only when the server says that it holds the video. */
async function settle(userId: string, take: Take, submission: Submission): Promise<void> {
  const { expiryCause, refusal } = submission;
  await noteSubmission(userId, submission);
  if (expiryCause !== 'refused' && expiryCause !== 'unfinished') return forget(userId, take);
  const setback = {
    cause: 'refusal',
    message: refusal ?? EXPIRY_EXPLANATIONS[expiryCause],
  } as const;
  await amendTake(userId, take.id, { stage: 'refused', isCharged: false, setback });
}

/** Resolves to whether the take should be tried again after a pause. */
async function upload(userId: string, take: Take): Promise<boolean> {
  const attempt = new AbortController();
  underWay.set(take.id, attempt);
  try {
    const submission = await sendTake(take, {
      userId,
      signal: attempt.signal,
      async onCharged(charged) {
        await noteSubmission(userId, charged);
        await amendTake(userId, take.id, { isCharged: true, setback: undefined });
      },
      onProgress: (bytes) => useUploadProgress.setState({ [take.id]: bytes / take.file.size }),
    });
    await settle(userId, take, submission);
    return false;
  } catch (error) {
    const setback = setbackFrom(error);
    const isRefused = setback.cause === 'refusal';
    await amendTake(userId, take.id, { setback, stage: isRefused ? 'refused' : 'queued' });
    if (isRefused) void refreshSubmissions();
    return setback.cause === 'connection';
  } finally {
    underWay.delete(take.id);
    useUploadProgress.setState({ [take.id]: undefined });
  }
}

/** A reply can be lost, so the server is told even of a take that it never seemed to get. */
async function withdraw(userId: string, take: Take): Promise<boolean> {
  try {
    await api.delete(`/submissions/${take.id}`, { asUser: userId });
  } catch (error) {
    if (setbackFrom(error).cause === 'connection') return true;
  }
  await refreshSubmissions();
  await forget(userId, take);
  return false;
}

/** Gives each waiting take one attempt. Resolves to whether any should be tried again soon. */
export function drainUploads(userId: string): Promise<boolean> {
  return tabs.exclusively(`uploads:${userId}`, async () => {
    const tried = new Set<string>();
    let shouldRetry = false;
    for (;;) {
      const untried = (await readTakes(userId)).filter(({ id }) => !tried.has(id));
      // Withdrawals go first, since each may return the try that another take needs.
      const next =
        untried.find(({ stage }) => stage === 'withdrawn') ??
        untried.find(({ stage }) => stage === 'queued');
      if (!next) return shouldRetry;
      tried.add(next.id);
      if (await (next.stage === 'queued' ? upload : withdraw)(userId, next)) shouldRetry = true;
    }
  });
}

/** Tries now, without waiting out the pause. */
export function wakeUploads(userId: string): void {
  runningQueues.get(userId)?.();
}

export function abortUpload(takeId: string): void {
  underWay.get(takeId)?.abort();
}

/** Keeps sending the user's takes, with growing pauses after failures, until stopped. */
export function startUploads(userId: string): () => void {
  let pause: ReturnType<typeof setTimeout> | undefined;

  async function run(failures: number): Promise<void> {
    const shouldRetry = await drainUploads(userId).catch(() => true);
    clearTimeout(pause);
    if (shouldRetry && runningQueues.get(userId) === wake) {
      pause = setTimeout(() => void run(failures + 1), backoffMs(failures));
    }
  }
  function wake(): void {
    void run(0);
  }

  runningQueues.set(userId, wake);
  const stopListening = onReconnect(wake);
  wake();
  return () => {
    runningQueues.delete(userId);
    clearTimeout(pause);
    underWay.forEach((attempt) => attempt.abort());
    stopListening();
  };
}
