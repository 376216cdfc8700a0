import type { Page } from '@playwright/test';
import { getDateInDays } from '../support/change-builders';
import { openTab, setOffline } from './support/app-actions';
import { WINDOW_SIZES } from './support/app-devices';
import { confirmDialog, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';

async function clearCache(page: Page) {
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: 'Clear cache' }).click();
  await confirmDialog(page, 'Clear cache');
  await page.getByTestId('toast').waitFor();
}

function getTitleBlock(page: Page) {
  return page.getByRole('heading', { name: 'Settings' }).locator('..');
}

for (const size of ['phone', 'portrait', 'landscape'] as const) {
  test(`a toast starts where the tab's title starts (${size})`, async ({ scenario, openApp }) => {
    const page = await openApp(scenario.users.forester, { size });

    await clearCache(page);

    const toastBounds = await page.getByTestId('toast').boundingBox();
    const titleBounds = await getTitleBlock(page).boundingBox();
    expect(toastBounds!.x).toBe(titleBounds!.x);
  });
}

test('a toast hides the title for its duration', async ({ scenario, openApp }) => {
  const page = await openApp(scenario.users.forester);

  await clearCache(page);

  await expect(getTitleBlock(page)).toHaveCSS('opacity', '0');
  await expect(page.getByTestId('toast')).toBeHidden();
  await expect(getTitleBlock(page)).toHaveCSS('opacity', '1');
});

test("a long toast takes a phone's full width", async ({ scenario, openApp }) => {
  await scenario.createFellingOrder({ plannedStart: getDateInDays(-1) });
  const page = await openApp(scenario.users.forester, { size: 'narrow' });
  await setOffline(page, true);
  await openTab(page, 'Planner');
  await pressButton(page, 'Move Müllerschlag');
  await page.getByRole('radio', { name: 'Today' }).click();

  await pressButton(page, 'Move order');

  await expect(page.getByRole('dialog')).toBeHidden();
  const toastBounds = await page.getByTestId('toast').boundingBox();
  expect(toastBounds!.width).toBeGreaterThan(0.9 * WINDOW_SIZES.narrow.width);
});
