import type { Page } from '@playwright/test';
import { openTab, setOffline, waitUntilSynced } from './support/app-actions';
import { CHECK_SIZES } from './support/app-devices';
import { getShownByTestId, pressButton, waitForToast } from './support/controls';
import { expect, test } from './support/fixtures';
import { getOrderOverview, openOrder } from './support/order-actions';

const SITE_NAME = 'Müllerschlag';
const PICKUP_NAME = 'Polterplatz Eichberg';

function getRoute(page: Page, kind: 'approach' | 'exit') {
  return getShownByTestId(page, `map-route-${kind}`);
}

async function selectSite(page: Page, name: string) {
  await openTab(page, 'Map');
  await pressButton(page, name);
}

/** Adds points between the layer switch and the site's marker. */
async function drawRoute(page: Page, name: 'Approach' | 'Exit', pointCount: number) {
  await page.getByRole('radio', { name }).click();
  const startX = name === 'Approach' ? 30 : 230;
  for (let index = 0; index < pointCount; index++) {
    await getShownByTestId(page, 'map-canvas').click({
      position: { x: startX + index * 25, y: 90 + index * 20 },
    });
  }
}

async function saveRoutes(page: Page) {
  await pressButton(page, 'Save routes');
  await waitForToast(page, 'Routes saved');
}

for (const { size, device } of CHECK_SIZES) {
  test(`check 9: saved approach and exit routes show again on the satellite layer (${device})`, async ({
    scenario,
    openApp,
  }) => {
    const page = await openApp(scenario.users.dispatcher, { size });
    await selectSite(page, PICKUP_NAME);
    await pressButton(page, 'Draw routes');
    await drawRoute(page, 'Approach', 3);
    await drawRoute(page, 'Exit', 2);
    await saveRoutes(page);
    await waitUntilSynced(page);

    await page.reload();
    await selectSite(page, PICKUP_NAME);
    await page.getByRole('radio', { name: 'Satellite' }).click();

    await expect(getShownByTestId(page, 'map-canvas')).toHaveAttribute('data-layer', 'satellite');
    await expect(getRoute(page, 'approach')).toHaveAttribute('data-point-count', '3');
    await expect(getRoute(page, 'exit')).toHaveAttribute('data-point-count', '2');
  });
}

test('a GPS point far from the site needs a confirmation', async ({ scenario, openApp }) => {
  const page = await openApp(scenario.users.dispatcher, { geolocation: { lat: 48.137, lng: 11.575 } });
  await selectSite(page, PICKUP_NAME);
  await pressButton(page, 'Draw routes');
  await pressButton(page, 'GPS point');

  await expect(page.getByText(/^You are 1\d\d km from this site$/)).toBeVisible();
});

test('with location denied, a GPS point explains how else to draw the route', async ({
  scenario,
  openApp,
}) => {
  const page = await openApp(scenario.users.dispatcher, { permissions: [] });
  await selectSite(page, PICKUP_NAME);
  await pressButton(page, 'Draw routes');
  await pressButton(page, 'GPS point');

  await expect(page.getByRole('dialog')).toContainText(/add a route point.*or tap the map/);
});

test('a route that an outside forester draws offline reaches the haulier', async ({ scenario, openApp }) => {
  await scenario.createFellingOrder();
  await scenario.createAcceptedTransport();
  const foresterPage = await openApp(scenario.users.forester);
  const driverPage = await openApp(scenario.users.driverA);
  await openOrder(driverPage, SITE_NAME);

  await setOffline(foresterPage, true);
  await selectSite(foresterPage, SITE_NAME);
  await pressButton(foresterPage, 'Draw routes');
  await drawRoute(foresterPage, 'Approach', 3);
  await saveRoutes(foresterPage);
  await setOffline(foresterPage, false);

  await expect(getRoute(driverPage, 'approach')).toHaveAttribute('data-point-count', '3');
});

test('a haulier undoes a cleared route and its last point before saving', async ({ scenario, openApp }) => {
  await scenario.createAcceptedTransport();
  const page = await openApp(scenario.users.driverA);
  await openOrder(page, SITE_NAME);
  await pressButton(page, 'Open map');
  await pressButton(page, 'Draw routes');
  await drawRoute(page, 'Exit', 3);
  await pressButton(page, 'Clear route');
  await expect(getRoute(page, 'exit')).toHaveCount(0);

  await pressButton(page, 'Undo');
  await pressButton(page, 'Undo');
  await saveRoutes(page);
  await waitUntilSynced(page);
  await expect(getRoute(page, 'exit')).toHaveAttribute('data-point-count', '2');
});

test("a site found in a tablet's site list leads to its open orders only", async ({ scenario, openApp }) => {
  await scenario.createFellingOrder({ quantity: 70 });
  await scenario.applyChanges(scenario.users.client, {
    kind: 'cancelOrder',
    orderId: await scenario.createFellingOrder(),
  });
  const page = await openApp(scenario.users.dispatcher, { size: 'portrait' });
  await openTab(page, 'Map');
  await page.getByRole('searchbox').fill('mueller');
  const siteRows = page.getByTestId('site-list').getByRole('button');
  await expect(siteRows).toHaveCount(1);

  await siteRows.click();
  await expect(getShownByTestId(page, 'order-row')).toHaveCount(1);
  await getShownByTestId(page, 'order-row').click();
  await expect(getOrderOverview(page)).toContainText('70 fm');
});
