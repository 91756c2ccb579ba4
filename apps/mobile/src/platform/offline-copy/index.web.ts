/** Has the browser store the app's files. It offers service workers on HTTPS and loopback only. */
export function keepOfflineCopy(): void {
  if (__DEV__ || !isSecureContext) return;
  // Registering fails while offline or in some private windows; the next load tries again.
  navigator.serviceWorker?.register('/app/service-worker.js').catch(() => undefined);
}
