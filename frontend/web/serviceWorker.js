// Caches the app's own files, one cache for each release. It never stores an API response.
// There is no `skipWaiting`: a tab that runs the previous release keeps that release's chunks until it closes.
/* global CACHE_NAME, FILE_PATHS -- finishExport.mjs prepends both. */
const PAGE_PATH = "/index.html";
/** On a stalled connection `fetch` neither resolves nor rejects for minutes. */
const PAGE_TIMEOUT_MS = 3000;
const HASHED_PATH_PATTERN = /^\/(_expo|assets)\//;

async function cacheRelease() {
  const cache = await caches.open(CACHE_NAME);
  await cache.addAll(FILE_PATHS);
}

async function deleteOlderCaches() {
  // The names are in order of creation, and a later one belongs to a release that is installing.
  const cacheNames = await caches.keys();
  await Promise.all(cacheNames.slice(0, cacheNames.indexOf(CACHE_NAME)).map((name) => caches.delete(name)));
}

/** Searches the newest release first. */
async function findCachedResponse(path) {
  for (const cacheName of (await caches.keys()).reverse()) {
    const response = await caches.match(path, { cacheName, ignoreVary: true });
    if (response) return response;
  }
  return undefined;
}

/** The network comes first, so a reload starts a new release at once. A proxy answers 5xx while the server is down. */
async function fetchPage(request) {
  const cachedPage = await findCachedResponse(PAGE_PATH);
  if (!cachedPage) return fetch(request);
  const timeout = new Promise((resolve) => setTimeout(resolve, PAGE_TIMEOUT_MS));
  const response = await Promise.race([fetch(request), timeout]).catch(() => undefined);
  return response && response.status < 500 ? response : cachedPage;
}

async function fetchHashedFile(request, path) {
  return (await findCachedResponse(path)) ?? fetch(request);
}

self.addEventListener("install", (event) => event.waitUntil(cacheRelease()));
self.addEventListener("activate", (event) => event.waitUntil(deleteOlderCaches().then(() => self.clients.claim())));
self.addEventListener("fetch", (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (origin !== self.origin || pathname.startsWith("/api/")) return;
  if (request.mode === "navigate") event.respondWith(fetchPage(request));
  else if (HASHED_PATH_PATTERN.test(pathname)) event.respondWith(fetchHashedFile(request, pathname));
});
