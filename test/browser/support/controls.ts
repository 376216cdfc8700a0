import { expect, type Locator, type Page } from '@playwright/test';
import sharp from 'sharp';

const UNCOVERED_SELECTOR = ':not([aria-hidden="true"] *)';

/** As `getByText`, but leaves out covered screens and panes, which stay mounted. */
export function getShownText(page: Page, text: string | RegExp) {
  return page.getByText(text).and(page.locator(UNCOVERED_SELECTOR));
}

/** As `getByTestId`, but leaves out covered screens and panes, which stay mounted. */
export function getShownByTestId(page: Page, testId: string | RegExp) {
  return page.getByTestId(testId).and(page.locator(UNCOVERED_SELECTOR));
}

export function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

export function getTextField(page: Page, name: string) {
  return page.getByRole('textbox', { name });
}

export function pressButton(page: Page, name: string) {
  return getButton(page, name).click();
}

export async function confirmDialog(page: Page, buttonName: string, reason?: string) {
  const dialog = page.getByRole('dialog');
  if (reason) await dialog.getByRole('textbox').fill(reason);
  await dialog.getByRole('button', { name: buttonName, exact: true }).click();
}

export function waitForToast(page: Page, text: string) {
  return page.getByTestId('toast').getByText(text).waitFor();
}

/** Opens the select field `label` and picks `option`. Of several such fields it takes the last. */
export async function pickOption(page: Page, label: string, option: string) {
  await page
    .getByRole('button', { name: `${label}:` })
    .last()
    .click();
  await page.getByRole('dialog', { name: label }).getByRole('radio', { name: option }).click();
}

/** Presses a date field and picks `date`, given as YYYY-MM-DD. */
export async function pickDate(dateField: Locator, date: string) {
  await dateField.click();
  const picker = dateField.page().getByTestId('date-picker');
  await picker.locator('input').fill(date);
  await picker.getByRole('button', { name: 'OK' }).click();
  await expect(picker).toBeHidden();
}

/** Presses a button that opens the file picker, and picks a file with this name and content. */
export async function pickFile(button: Locator, name: string, content: Buffer | string) {
  const [chooser] = await Promise.all([button.page().waitForEvent('filechooser'), button.click()]);
  await chooser.setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}

/** Presses a button that opens the camera, and takes a plain picture of the given size. */
export async function takePhoto(button: Locator, { width = 800, height = 600, background = '#6B8E4E' } = {}) {
  const picture = sharp({ create: { width, height, background, channels: 3 } });
  await pickFile(button, 'photo.jpg', await picture.jpeg().toBuffer());
}
