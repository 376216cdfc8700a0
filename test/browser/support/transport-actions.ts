import type { Page } from '@playwright/test';
import { openTab } from './app-actions';
import { getShownByTestId, pressButton } from './controls';

export function getPileCards(page: Page) {
  return getShownByTestId(page, /^pile-card/);
}

export function getPostingCards(page: Page) {
  return getShownByTestId(page, /^posting-card/);
}

export async function openNewTransportRequest(page: Page) {
  await openTab(page, 'Orders');
  await pressButton(page, 'New order');
  await page.getByTestId('new-order-transport').click();
}

export async function startPileRequest(page: Page) {
  await openTab(page, 'Timber');
  await getPileCards(page).getByRole('button', { name: 'Request transport' }).click();
}

/** Goes from the request's first step to its last, and chooses `recipient` there. */
export async function continueToRecipient(page: Page, recipient: string) {
  await pressButton(page, 'Next');
  await page.getByRole('button', { name: 'Destination:' }).waitFor();
  await pressButton(page, 'Next');
  await page.getByRole('radio', { name: recipient }).click();
}
