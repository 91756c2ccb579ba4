import { isAxiosError } from 'axios';

interface Failure {
  /** The HTTP status, or 0 when no answer came. */
  status: number;
  code: string;
  /** Fit to show. */
  message: string;
  /** The form field that the message belongs beside. */
  field?: string;
}

export class ApiError extends Error implements Failure {
  override readonly name = 'ApiError';
  readonly status: number;
  readonly code: string;
  readonly field?: string;

  constructor({ status, code, message, field }: Failure) {
    super(message);
    this.status = status;
    this.code = code;
    this.field = field;
  }

  get isOffline(): boolean {
    return this.status === 0;
  }

  /** Whether the same call may succeed later. Anything else is a refusal, to be shown. */
  get isTransient(): boolean {
    return this.isOffline || this.status === 408 || this.status >= 500;
  }

  /** The call's user is not signed in. Queued work waits for them to come back. */
  get isSignedOut(): boolean {
    return this.code === SIGNED_OUT.code;
  }
}

export const SIGNED_OUT: Failure = {
  status: 401,
  code: 'signed_out',
  message: 'Sign in again to continue.',
};

const OFFLINE: Failure = {
  status: 0,
  code: 'offline',
  message: 'The server can’t be reached. Check your connection and try again.',
};

const UNEXPLAINED = { code: 'server_error', message: 'Something went wrong. Try again shortly.' };

/** Turns a failed axios call into an `ApiError`, and leaves any other error alone. */
export function toApiError(error: unknown): unknown {
  if (!isAxiosError<Partial<Failure> | undefined>(error) || error.code === 'ERR_CANCELED') {
    return error;
  }
  if (!error.response) return new ApiError(OFFLINE);

  // A proxy's error page has no code or message.
  const { status, data } = error.response;
  return data?.code && data.message
    ? new ApiError({ status, code: data.code, message: data.message, field: data.field })
    : new ApiError({ status, ...UNEXPLAINED });
}

/** Words fit to show for anything that was thrown. */
export function errorMessage(error: unknown): string {
  return error instanceof ApiError ? error.message : UNEXPLAINED.message;
}
