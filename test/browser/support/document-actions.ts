import type { Page } from '@playwright/test';
import { loadSample } from '../../eldat/sample-files';
import { openTab } from './app-actions';
import { getShownByTestId, pickFile } from './controls';

/** Opens the first document of the open order whose row contains `title`. */
export async function openDocument(page: Page, title: string) {
  await getShownByTestId(page, 'documents-section').getByRole('button', { name: title }).first().click();
  await getShownByTestId(page, 'document').waitFor();
}

export async function openImport(page: Page, newOrderLabel = 'New order') {
  await openTab(page, 'Orders');
  await page.getByRole('button', { name: newOrderLabel }).click();
  await page.getByTestId('new-order-import').click();
}

export async function pickSampleFile(page: Page, sampleName: string, buttonLabel = 'Choose file') {
  await pickFile(
    page.getByRole('button', { name: buttonLabel }),
    `${sampleName}.eldat`,
    loadSample(sampleName),
  );
}
