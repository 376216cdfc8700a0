// Network first: the cache answers only when a request fails, so an online page never gets a stale bundle.
const CACHE_NAME = 'stammweg-app';

async function fetchWithCacheFallback(request) {
  const cache = await caches.open(CACHE_NAME);
  const cacheKey = request.mode === 'navigate' ? '/' : request.url;
  try {
    const response = await fetch(request);
    if (response.ok) await cache.put(cacheKey, response.clone());
    return response;
  } catch {
    return (await cache.match(cacheKey, { ignoreVary: true })) ?? Response.error();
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
