import { expect, type Page } from '@playwright/test';
import { openTab, waitUntilStable } from './app-actions';
import { getShownByTestId } from './controls';

/** The rows of the order list, or of the order table in landscape. */
export function getOrderRows(page: Page) {
  return getShownByTestId(page, 'list-pane').getByTestId(/^(order|table)-row$/);
}

/** The card at the top of the order detail, with quantity, status and sync state. */
export function getOrderOverview(page: Page) {
  return getShownByTestId(page, 'order-overview');
}

/** Searches the order list for `search`, and opens the first row that contains it and `rowText`. */
export async function openOrder(page: Page, search: string, rowText: string | RegExp = search) {
  await openTab(page, 'Orders');
  await page.getByRole('searchbox').fill(search);
  // The list recycles its rows, so a row pressed before the search has applied can become another order.
  await expect(getOrderRows(page).filter({ hasNotText: search })).toHaveCount(0);
  await getOrderRows(page).filter({ hasText: search }).filter({ hasText: rowText }).first().click();
  // In portrait the pane shows the list's first order until the chosen one has loaded.
  await getShownByTestId(page, 'detail-pane')
    .filter({ hasText: search })
    .getByTestId('order-overview')
    .waitFor();
}

/** As `openOrder`, but filters by `statusLabel` first, because the list renders only the rows near the viewport. */
export async function openOrderWithStatus(page: Page, search: string, statusLabel: string) {
  await openTab(page, 'Orders');
  const statusChip = page.getByRole('checkbox', { name: statusLabel });
  // A scroll event of the chip bar cancels a press, so the scrolling has to end first.
  await statusChip.scrollIntoViewIfNeeded();
  await waitUntilStable(page);
  await statusChip.click();
  await expect(statusChip).toBeChecked();
  await openOrder(page, search, statusLabel);
}

/** Presses an entry of the open order's actions sheet. */
export async function chooseOrderAction(page: Page, name: string) {
  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('dialog').getByRole('button', { name }).click();
}
