import type { Page } from '@playwright/test';
import { pressButton } from './controls';
import { openOrder } from './order-actions';

/** Goes from the harvest report's piles to its second step. */
export async function continueToCompletion(page: Page) {
  await pressButton(page, 'Next');
  await page.getByRole('switch', { name: 'Ready for pickup' }).waitFor();
}

/** Goes from the harvest report's second step through the review, and sends the report or correction. */
export async function reviewAndSendReport(page: Page) {
  await pressButton(page, 'Next');
  await page.getByRole('button', { name: /^Send (report|correction)$/ }).click();
  await page.getByRole('button', { name: 'Correct harvest report' }).waitFor();
}

/** Sends the open harvest report from its first step. */
export async function sendReport(page: Page) {
  await continueToCompletion(page);
  await reviewAndSendReport(page);
}

export async function openReportCorrection(page: Page) {
  await openOrder(page, 'Müllerschlag');
  await pressButton(page, 'Correct harvest report');
}
