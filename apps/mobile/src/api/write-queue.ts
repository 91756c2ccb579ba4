import { tabs } from '@/platform/tabs';
import { backoffMs } from './backoff';
import { api } from './client';
import { isOnline, onReconnect } from './connection';
import { ApiError, SIGNED_OUT } from './error';
import { queryClient } from './query-client';
import { currentUserId } from './session';
import { changeWrites, readWrites, type QueuedWrite, type Write } from './write-store';

/** How long a sent write waits for its queries, so that screens never flash the old value. */
const REFETCH_WAIT_MS = 2000;

let failures = 0;
let retryTimer: ReturnType<typeof setTimeout> | undefined;

/**
 * Stores a write, then tries to send it behind any that are waiting. A refusal that comes at once
 * is thrown, for the form to show; one that comes later stays on the write.
 */
export async function submitWrite(write: Write): Promise<'sent' | 'queued'> {
  const userId = await currentUserId();
  if (!userId) throw new ApiError(SIGNED_OUT);

  const id = `${Date.now()}-${Math.random().toString(36).slice(2)}`;
  await changeWrites(userId, (writes) => [
    ...writes.filter((earlier) => !corrects(write, earlier)),
    { ...write, id },
  ]);
  if (!isOnline()) return 'queued';

  const refusal = (await sendWrites(userId, id)).get(id);
  if (refusal) throw refusal;
  return (await readWrites(userId)).some((left) => left.id === id) ? 'queued' : 'sent';
}

/** Saving a form again takes the place of its refused version. */
function corrects(write: Write, earlier: QueuedWrite): boolean {
  return earlier.refusal !== undefined && write.method === 'put' && earlier.path === write.path;
}

export async function discardWrite(id: string): Promise<void> {
  const userId = await currentUserId();
  if (userId) await remove(userId, id);
}

function remove(userId: string, id: string): Promise<void> {
  return changeWrites(userId, (writes) => writes.filter((write) => write.id !== id));
}

/** Sends waiting writes in order, and stops at the first that has to wait longer. */
function sendWrites(userId: string, awaitedId?: string): Promise<Map<string, ApiError>> {
  return tabs.exclusively(`send-writes:${userId}`, async () => {
    const refusals = new Map<string, ApiError>();
    clearTimeout(retryTimer);

    for (const write of await readWrites(userId)) {
      if (write.refusal) continue;
      try {
        await deliver(userId, write);
        failures = 0;
      } catch (error) {
        if (!(error instanceof ApiError)) throw error;
        if (error.isOffline || error.isSignedOut) break;
        if (error.isTransient) {
          retryTimer = setTimeout(() => void sendWrites(userId), backoffMs(failures++));
          break;
        }
        refusals.set(write.id, error);
        await (write.id === awaitedId ? remove(userId, write.id) : setAside(userId, write, error));
      }
    }
    return refusals;
  });
}

async function deliver(asUser: string, write: QueuedWrite): Promise<void> {
  const { method, path, body, invalidates = [] } = write;
  await (method === 'delete' ? api.delete(path, { asUser }) : api[method](path, body, { asUser }));
  await Promise.race([
    Promise.all(invalidates.map((queryKey) => queryClient.invalidateQueries({ queryKey }))),
    new Promise((resolve) => setTimeout(resolve, REFETCH_WAIT_MS)),
  ]);
  await remove(asUser, write.id);
}

function setAside(userId: string, { id }: QueuedWrite, error: ApiError): Promise<void> {
  const refusal = { message: error.message, field: error.field };
  return changeWrites(userId, (writes) =>
    writes.map((write) => (write.id === id ? { ...write, refusal } : write)),
  );
}

/** Sends what is waiting now, and again each time the connection returns. */
export function startWriteQueue(userId: string): () => void {
  void sendWrites(userId);
  const stop = onReconnect(() => void sendWrites(userId));
  return () => {
    stop();
    clearTimeout(retryTimer);
  };
}
