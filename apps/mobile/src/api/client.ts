import type { Session } from '@vpr/shared/accounts';
import type { AxiosRequestConfig } from 'axios';
import { ApiError, SIGNED_OUT } from './error';
import { currentSession, expireSession, renewSession } from './session';
import { send } from './transport';

export interface CallOptions extends Omit<AxiosRequestConfig, 'url' | 'method'> {
  /** Fails with `isSignedOut` unless this user is the one signed in. Queued work always sets it. */
  asUser?: string;
  /** For the calls that come before a session, such as signing in. */
  anonymous?: boolean;
}

const TOKEN_REFUSED = Symbol('token refused');

async function sendAs<T>(
  { token }: Session,
  request: AxiosRequestConfig,
): Promise<T | typeof TOKEN_REFUSED> {
  try {
    return await send<T>({
      ...request,
      headers: { ...request.headers, Authorization: `Bearer ${token}` },
    });
  } catch (error) {
    if (error instanceof ApiError && error.status === 401) return TOKEN_REFUSED;
    throw error;
  }
}

async function call<T>(options: CallOptions & AxiosRequestConfig): Promise<T> {
  const { asUser, anonymous, ...request } = options;
  if (anonymous) return send(request);

  const session = await currentSession();
  if (!session || (asUser && asUser !== session.userId)) throw new ApiError(SIGNED_OUT);

  const first = await sendAs<T>(session, request);
  if (first !== TOKEN_REFUSED) return first;

  const renewed = await renewSession(session);
  const second = await sendAs<T>(renewed, request);
  if (second !== TOKEN_REFUSED) return second;

  await expireSession(renewed);
  throw new ApiError(SIGNED_OUT);
}

const withoutBody =
  (method: string) =>
  <T = void>(url: string, options?: CallOptions): Promise<T> =>
    call({ ...options, method, url });

const withBody =
  (method: string) =>
  <T = void>(url: string, data: unknown = {}, options?: CallOptions): Promise<T> =>
    call({ ...options, method, url, data });

/** Each call resolves to the reply's body, or throws an `ApiError`. */
export const api = {
  get: withoutBody('GET'),
  delete: withoutBody('DELETE'),
  post: withBody('POST'),
  put: withBody('PUT'),
  patch: withBody('PATCH'),
};
