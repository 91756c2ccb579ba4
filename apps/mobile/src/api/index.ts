export { backoffMs } from './backoff';
export { api, type CallOptions } from './client';
export { isOnline, onReconnect, useOnline } from './connection';
export { checkConnection } from './connection-watch';
export { ApiError, errorMessage } from './error';
export { startApi, useReadyUserId } from './lifecycle';
export { queryClient } from './query-client';
export { serverNow, useNow } from './server-time';
export {
  beginSession,
  currentSession,
  currentUserId,
  endSession,
  useSession,
  useUserId,
} from './session';
export { serverUrl } from './transport';
export { discardWrite, submitWrite } from './write-queue';
export { forgetWrites, useQueuedWrites, type QueuedWrite, type Write } from './write-store';
