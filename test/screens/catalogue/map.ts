import type { Page } from '@playwright/test';
import { openTab } from '../../browser/support/app-actions';
import { getShownByTestId, pressButton } from '../../browser/support/controls';
import { openOrderWithStatus } from '../../browser/support/order-actions';
import type { CatalogueScreen } from '../catalogue-screen';

const SITE_NAME = 'Windwurf Nordhang';

async function openMapTab(page: Page) {
  await openTab(page, 'Map');
  const siteMarker = page.getByRole('button', { name: SITE_NAME, exact: true });
  await siteMarker.waitFor();
  return siteMarker;
}

async function selectSite(page: Page) {
  const siteMarker = await openMapTab(page);
  // In a small window another marker may cover this one.
  await siteMarker.press('Enter');
  await getShownByTestId(page, 'order-row').first().waitFor();
}

export const MAP_SCREENS: CatalogueScreen[] = [
  { name: 'map', user: 'dispatcher', open: openMapTab },
  { name: 'map-site', user: 'dispatcher', open: selectSite },
  {
    name: 'map-route-editor',
    user: 'dispatcher',
    async open(page, { t }) {
      await selectSite(page);
      await pressButton(page, t('map.editRoutes'));
      await page.getByRole('button', { name: t('map.editor.save') }).waitFor();
    },
  },
  {
    name: 'map-order',
    user: 'dispatcher',
    async open(page, { t }) {
      await openOrderWithStatus(page, SITE_NAME, t('common.status.harvested'));
      await pressButton(page, t('map.snippet.open'));
      await getShownByTestId(page, 'waypoint').waitFor();
    },
  },
];
