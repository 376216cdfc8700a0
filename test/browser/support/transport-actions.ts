import type { Page } from '@playwright/test';
import { openTab } from './app-actions';
import { getShownByTestId } from './order-actions';

/** The sizes that an acceptance check runs at, each with the end of its title. */
export const CHECK_SIZES = [
  { size: 'phone', device: 'phone' },
  { size: 'landscape', device: 'tablet' },
] as const;

export function pressButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).click();
}

export async function confirmDialog(page: Page, buttonName: string, reason?: string) {
  const dialog = page.getByRole('dialog');
  if (reason) await dialog.getByRole('textbox').fill(reason);
  await dialog.getByRole('button', { name: buttonName, exact: true }).click();
}

export function waitForToast(page: Page, text: string) {
  return page.getByTestId('toast').getByText(text).waitFor();
}

export function getPileCards(page: Page) {
  return getShownByTestId(page, /^pile-card/);
}

export function getPostingCards(page: Page) {
  return getShownByTestId(page, /^posting-card/);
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
