/** Installs `public/service-worker.js`, so that the app starts without a network, as an installed app does. */
export async function enableOfflineReload(): Promise<void> {
  const { serviceWorker } = navigator;
  if (await serviceWorker.getRegistration()) return;

  const controllerChange = new Promise((resolve) => {
    serviceWorker.addEventListener('controllerchange', resolve, { once: true });
  });
  await serviceWorker.register('/service-worker.js');
  await controllerChange;

  // The page loaded these before the service worker controlled it. Fetching them again caches them.
  const scriptUrls = Array.from(document.scripts, ({ src }) => src);
  const styleUrls = Array.from(document.styleSheets, ({ href }) => href ?? '');
  await Promise.all(['/', ...scriptUrls, ...styleUrls].filter(Boolean).map((url) => fetch(url)));
}
