import type { Claim, Next, NextRequest } from '@vpr/shared/judging';
import { api, type CallOptions } from '@/api';

export const RENEW_CLAIM_MS = 60_000;

/** For a request that must reach the server even if the page closes right after it. */
export const OUTLIVING_THE_PAGE: CallOptions =
  process.env.EXPO_OS === 'web' ? { adapter: 'fetch', fetchOptions: { keepalive: true } } : {};

let latest: Promise<unknown> = Promise.resolve();

/** One at a time: a release that overtook its claim would leave the item held by nobody's screen. */
function inTurn<T>(request: () => Promise<T>): Promise<T> {
  const result = latest.then(request);
  latest = result.catch(() => undefined);
  return result;
}

/** Takes the claim, or renews it. */
export function claim(id: string): Promise<Claim> {
  return inTurn(() => api.post<Claim>(`/judge/${id}/claim`));
}

export async function claimNext(request: NextRequest): Promise<Claim | null> {
  return (await inTurn(() => api.post<Next>('/judge/next', request))).claim;
}

/** For a closing page, which cannot wait its turn. A claim that it fails to release runs out. */
export function releaseAtOnce(id: string): Promise<void> {
  return api.post(`/judge/${id}/release`, {}, OUTLIVING_THE_PAGE).catch(() => undefined);
}

export function release(id: string): Promise<void> {
  return inTurn(() => releaseAtOnce(id));
}
