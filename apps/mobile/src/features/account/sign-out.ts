import { api, endSession } from '@/api';

const SERVER_WAIT_MS = 2000;

/** Signs out on this device, and tells the server if it can be reached. */
export async function signOut(): Promise<void> {
  await api.post('/auth/sign-out', {}, { timeout: SERVER_WAIT_MS }).catch(() => undefined);
  await endSession();
}
