/* global self, caches, BUILD */
// Keeps the web app's own files, so that it opens and changes screen with no connection. It never
// answers for the API. scripts/lib/service-worker.js puts `BUILD` above this text.

const PAGE = self.registration.scope;
const PAGE_WAIT_MS = 3000;
const files = new Set(BUILD.files.map((file) => new URL(file, PAGE).href));

async function storeBuild() {
  const cache = await caches.open(BUILD.id);
  await cache.addAll([PAGE, ...files]);
  await self.skipWaiting();
}

async function dropOlderBuilds() {
  const older = (await caches.keys()).filter((id) => id !== BUILD.id);
  await Promise.all(older.map((id) => caches.delete(id)));
  await self.clients.claim();
}

/** The server's page comes first, so that a new release shows on the next load. */
async function openPage(request) {
  const fresh = fetch(request).catch(() => undefined);
  const tooSlow = new Promise((resolve) => setTimeout(resolve, PAGE_WAIT_MS));
  const response = await Promise.race([fresh, tooSlow]);
  return response && response.status < 500 ? response : stored(PAGE);
}

async function stored(request) {
  return (await caches.match(request, { ignoreVary: true })) ?? fetch(request);
}

self.addEventListener('install', (event) => event.waitUntil(storeBuild()));
self.addEventListener('activate', (event) => event.waitUntil(dropOlderBuilds()));
self.addEventListener('fetch', (event) => {
  const { request } = event;
  if (files.has(request.url)) event.respondWith(stored(request));
  else if (request.mode === 'navigate') event.respondWith(openPage(request));
});
