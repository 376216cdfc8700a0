import type { Page } from '@playwright/test';
import { getDateInDays } from '../../support/change-builders';
import { openTab } from './app-actions';
import { pickDate, pickOption, pressButton } from './controls';

export async function openNewFellingOrder(page: Page) {
  await openTab(page, 'Orders');
  await pressButton(page, 'New order');
  await page.getByTestId('new-order-felling').click();
}

export async function fillLine(page: Page, articleName: string, quantity: string) {
  await pickOption(page, 'Article', articleName);
  await page.getByRole('textbox', { name: 'Estimated quantity' }).last().fill(quantity);
}

export async function fillFellingOrder(page: Page) {
  await openNewFellingOrder(page);
  await pickOption(page, 'Site', 'Müllerschlag');
  await fillLine(page, 'Spruce sawlogs', '120,5');
  await pickDate(page.getByRole('button', { name: /^Planned start/ }), getDateInDays(3));
}
