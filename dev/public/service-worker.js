// Network first: the cache answers only when a request fails, so an online page never gets a stale bundle.
const CACHE_NAME = 'stammweg-app';

async function fetchWithCacheFallback(request) {
  const cache = await caches.open(CACHE_NAME);
  const cacheKey = request.mode === 'navigate' ? '/' : request.url;
  const cachedResponse = await cache.match(cacheKey, { ignoreVary: true });
  try {
    const response = await fetch(request);
    const etag = response.headers.get('etag');
    const isUnchanged = etag !== null && etag === cachedResponse?.headers.get('etag');
    if (response.ok && !isUnchanged) await cache.put(cacheKey, response.clone());
    return response;
  } catch {
    return cachedResponse ?? Response.error();
  }
}

self.addEventListener('install', () => self.skipWaiting());
self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()));
self.addEventListener('fetch', (event) => {
  const { request } = event;
  if (request.method === 'GET' && new URL(request.url).origin === self.location.origin) {
    event.respondWith(fetchWithCacheFallback(request));
  }
});
