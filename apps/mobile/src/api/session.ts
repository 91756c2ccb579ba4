import type { Session } from '@vpr/shared/accounts';
import { create } from 'zustand';
import { secureStore } from '@/platform/secure-store';
import { tabs } from '@/platform/tabs';
import { ApiError, SIGNED_OUT } from './error';
import { send } from './transport';

const KEY = 'session';

interface SessionState {
  /** Undefined until storage has been read. */
  session: Session | null | undefined;
  /** How the last session ended: by the user's choice, or by the server's refusal. */
  ended?: 'signed-out' | 'expired';
}

export const useSession = create<SessionState>(() => ({ session: undefined }));

async function reload(): Promise<Session | null> {
  const stored = await secureStore.read(KEY);
  const session = stored ? (JSON.parse(stored) as Session) : null;
  useSession.setState({ session });
  return session;
}

async function store(session: Session | null, ended?: SessionState['ended']): Promise<void> {
  await (session ? secureStore.write(KEY, JSON.stringify(session)) : secureStore.remove(KEY));
  useSession.setState({ session, ended });
}

/** Works before anything has rendered, as in a background task. */
export async function currentSession(): Promise<Session | null> {
  const { session } = useSession.getState();
  return session === undefined ? reload() : session;
}

export async function currentUserId(): Promise<string | null> {
  return (await currentSession())?.userId ?? null;
}

export function useUserId(): string | null {
  return useSession((state) => state.session?.userId ?? null);
}

export function beginSession({ userId, token, refreshToken }: Session): Promise<void> {
  return tabs.exclusively(KEY, () => store({ userId, token, refreshToken }));
}

/** Forgets the session on this device. The user's queued work stays for their next sign-in. */
export function endSession(): Promise<void> {
  return tabs.exclusively(KEY, () => store(null, 'signed-out'));
}

/** Follows sign-ins, refreshes and sign-outs made in other tabs. */
export function followOtherTabs(): () => void {
  return tabs.onStorageChange((key) => {
    if (key === KEY || key === null) void reload();
  });
}

const renewals = new Map<string, Promise<Session>>();

/** Replaces a session whose token was refused. Concurrent callers share one attempt. */
export function renewSession(refused: Session): Promise<Session> {
  const renewal =
    renewals.get(refused.token) ??
    tabs.exclusively(KEY, () => renew(refused)).finally(() => renewals.delete(refused.token));
  renewals.set(refused.token, renewal);
  return renewal;
}

async function renew(refused: Session): Promise<Session> {
  const stored = await reload();
  if (stored?.userId !== refused.userId) throw new ApiError(SIGNED_OUT);
  if (stored.token !== refused.token) return stored;

  try {
    const { token, refreshToken } = await send<Session>({
      method: 'POST',
      url: '/auth/refresh',
      data: { refreshToken: stored.refreshToken },
    });
    const renewed = { ...stored, token, refreshToken };
    await store(renewed);
    return renewed;
  } catch (error) {
    // Only a refusal ends the session. After a lost reply the same refresh token is tried again.
    if (!(error instanceof ApiError && error.status === 401)) throw error;
    await store(null, 'expired');
    throw new ApiError(SIGNED_OUT);
  }
}

/** Ends a session that the server refused straight after renewing it. */
export function expireSession(refused: Session): Promise<void> {
  return tabs.exclusively(KEY, async () => {
    if ((await reload())?.token === refused.token) await store(null, 'expired');
  });
}
