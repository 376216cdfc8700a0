import { setOffline, waitUntilSynced } from './support/app-actions';
import { expect, test } from './support/fixtures';
import { auditScreen } from './support/screen-audit';

test('the app starts again after a reload without a network', async ({ scenario, openApp }) => {
  const page = await openApp(scenario.users.client);

  await setOffline(page, true);
  await page.reload();

  await expect(page.getByTestId('sync-badge-offline').first()).toBeVisible();
});

test('an online reload ignores the cached page', async ({ openDevice }) => {
  const page = await openDevice();
  await expect(page.getByTestId('sign-in-email')).toBeVisible();
  await page.evaluate(async () => {
    const [cacheName] = await caches.keys();
    await (await caches.open(cacheName)).put('/', new Response('stale page'));
  });

  await page.reload();

  await expect(page.getByTestId('sign-in-email')).toBeVisible();
});

test('a second tab waits until the first has closed', async ({ scenario, openApp }) => {
  const firstTab = await openApp(scenario.users.client);
  const secondTab = await firstTab.context().newPage();
  await secondTab.goto(firstTab.url());
  const notice = secondTab.getByRole('dialog', { name: 'Stammweg is open in another tab' });
  await expect(notice).toBeVisible();

  await firstTab.close();

  await waitUntilSynced(secondTab);
  await expect(notice).toBeHidden();
});

test('the screen audit reports each kind of problem', async ({ page }) => {
  await page.setContent(`<html lang="en"><title>Audit</title>
    <p dir="auto" style="width: 200vw">Wide</p>
    <button style="width: 60px; height: 40px">Small</button>
    <button style="width: 48px; height: 48px">\uf101</button>
    <p style="color: #ccc">Pale</p>`);

  expect(await auditScreen(page)).toEqual([
    'Sideways overflow: "Wide"',
    'Target of 60×40: "Small"',
    expect.stringContaining('Control without a label'),
    expect.stringContaining('axe color-contrast'),
  ]);
});
