import type { Page } from '@playwright/test';
import { openTab, waitUntilStable } from './support/app-actions';
import { WINDOW_SIZES } from './support/app-devices';
import { getButton, getShownByTestId, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { openOrder } from './support/order-actions';
import { getPileCards } from './support/transport-actions';

const VIEWPORTS = [{ width: 667, height: 375 }, WINDOW_SIZES.phoneLandscape, { width: 932, height: 430 }];
const MIN_MAP_HEIGHT = 250;

async function getMapHeight(page: Page) {
  await waitUntilStable(page);
  const box = await getShownByTestId(page, 'map-canvas').boundingBox();
  return box?.height;
}

async function selectSite(page: Page) {
  await openTab(page, 'Map');
  await pressButton(page, 'Search sites');
  await page.getByRole('radio', { name: 'Müllerschlag' }).click();
  await page.getByTestId('site-panel').waitFor();
}

for (const viewport of VIEWPORTS) {
  test(`the rail shows its last tab without scrolling (${viewport.width} wide)`, async ({
    scenario,
    openApp,
  }) => {
    const page = await openApp(scenario.users.dispatcher);

    await page.setViewportSize(viewport);

    await expect(page.getByTestId(/^sync-indicator/)).toBeInViewport();
    await expect(page.getByRole('tab').last()).toBeInViewport({ ratio: 1 });
  });

  test(`the board shows a card above the bulk actions (${viewport.width} wide)`, async ({
    scenario,
    openApp,
  }) => {
    await scenario.createHarvestedOrder();
    const page = await openApp(scenario.users.dispatcher);
    await page.setViewportSize(viewport);
    await openTab(page, 'Dispatch');

    await page.getByRole('checkbox', { name: 'Select all: Ready timber' }).click();

    await expect(getButton(page, 'Assign')).toBeInViewport({ ratio: 1 });
    await expect(getShownByTestId(page, 'board-card')).toBeInViewport({ ratio: 0.75 });
  });
}

test('the map keeps its height when a site is selected', async ({ scenario, openApp }) => {
  await scenario.createHarvestedOrder();
  const page = await openApp(scenario.users.dispatcher, { size: 'phoneLandscape' });

  await selectSite(page);

  expect(await getMapHeight(page)).toBeGreaterThan(MIN_MAP_HEIGHT);
});

test('the route editor has its tools beside the map', async ({ scenario, openApp }) => {
  const page = await openApp(scenario.users.dispatcher, { size: 'phoneLandscape' });
  await selectSite(page);

  await pressButton(page, 'Draw routes');

  await expect(getButton(page, 'GPS point')).toBeInViewport({ ratio: 1 });
  expect(await getMapHeight(page)).toBeGreaterThan(MIN_MAP_HEIGHT);
});

test('the map of a job has the waypoint beside it', async ({ scenario, openApp }) => {
  await scenario.createAcceptedTransport();
  const page = await openApp(scenario.users.driverA, { size: 'phoneLandscape' });
  await openOrder(page, 'Müllerschlag');

  await pressButton(page, 'Open map');

  await expect(getButton(page, 'Back')).toBeVisible();
  await expect(getShownByTestId(page, 'waypoint')).toBeInViewport({ ratio: 1 });
  expect(await getMapHeight(page)).toBeGreaterThan(MIN_MAP_HEIGHT);
});

test('a selected pile shows its balance instead of the map', async ({ scenario, openApp }) => {
  await scenario.createHarvestedOrder();
  const page = await openApp(scenario.users.dispatcher, { size: 'phoneLandscape' });
  await openTab(page, 'Timber');

  await getPileCards(page).getByText('Müllerschlag').click();

  await expect(getButton(page, 'Write off')).toBeInViewport({ ratio: 1 });
  await expect(getShownByTestId(page, 'map-canvas')).toBeHidden();
});
