import { SERVER_TIME_HEADER } from '@vpr/shared/core';
import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { serverAddress } from '@/platform/server-address';
import { setOnline } from './connection';
import { ApiError, toApiError } from './error';
import { noteServerTime } from './server-time';

const TIMEOUT_MS = 10_000;

const http = axios.create({ baseURL: serverAddress, timeout: TIMEOUT_MS });

/** Makes an address that the server gave, such as a signed video link, absolute. */
export function serverUrl(path: string): string {
  return path.startsWith('/') ? serverAddress + path : path;
}

/** One call, with no session. Its outcome tells the app the connection's state and the time. */
export async function send<T>(request: AxiosRequestConfig): Promise<T> {
  try {
    const response: AxiosResponse<T> = await http.request(request);
    noteServerTime(Date.parse(String(response.headers[SERVER_TIME_HEADER])));
    setOnline(true);
    return response.data;
  } catch (cause) {
    const error = toApiError(cause);
    if (error instanceof ApiError && error.isOffline) setOnline(false);
    throw error;
  }
}
