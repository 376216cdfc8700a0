import type { Locator, Page } from '@playwright/test';
import { getDateInDays } from '../support/change-builders';
import { openTab } from './support/app-actions';
import {
  getButton,
  getShownText,
  getTextField,
  pickDate,
  pickOption,
  pressButton,
  waitForToast,
} from './support/controls';
import { fillLine, openNewFellingOrder } from './support/felling-actions';
import { expect, test } from './support/fixtures';
import { continueToCompletion, openReportCorrection } from './support/harvest-actions';
import { chooseOrderAction, getOrderOverview, openOrder } from './support/order-actions';
import { openNewTransportRequest } from './support/transport-actions';

/** Submits 12.5 pieces, and returns the resulting error once it is shown. */
async function submitFractionalPieces(page: Page, submitButtonName: string) {
  await page.getByRole('radio', { name: 'pcs' }).click();
  await getTextField(page, 'Quantity').fill('12.5');
  await pressButton(page, submitButtonName);
  const error = getShownText(page, 'Pieces must be a whole number.');
  await error.waitFor();
  return error;
}

test.describe('another unit removes the error about fractional pieces', () => {
  test('of an order line', async ({ scenario, openApp }) => {
    const page = await openApp(scenario.users.client);
    await openNewFellingOrder(page);
    await pickOption(page, 'Article', 'Spruce sawlogs');
    const error = await submitFractionalPieces(page, 'Send');

    await page.getByRole('radio', { name: 'fm' }).click();

    await expect(error).toBeHidden();
  });

  test('of a pile', async ({ scenario, openApp }) => {
    await scenario.createHarvestedOrder();
    const page = await openApp(scenario.users.forester);
    await openReportCorrection(page);
    const error = await submitFractionalPieces(page, 'Next');

    await page.getByRole('radio', { name: 'fm' }).click();

    await expect(error).toBeHidden();
  });

  test('of a transport request', async ({ scenario, openApp }) => {
    const page = await openApp(scenario.users.client);
    await openNewTransportRequest(page);
    await pickOption(page, 'Pickup location', 'Müllerschlag');
    await pickOption(page, 'Article', 'Spruce sawlogs');
    const error = await submitFractionalPieces(page, 'Next');

    await page.getByRole('radio', { name: 'fm' }).click();

    await expect(error).toBeHidden();
  });
});

test('another article removes the error about a repeated pile number', async ({ scenario, openApp }) => {
  await scenario.createHarvestedOrder();
  const page = await openApp(scenario.users.forester);
  await openReportCorrection(page);
  await pressButton(page, 'Add pile');
  await getTextField(page, 'Quantity').fill('5');
  await getTextField(page, 'Pile number').fill('001');
  await pressButton(page, 'Next');
  const error = getShownText(page, 'Two piles have the same number and article.');
  await error.waitFor();

  await pickOption(page, 'Article', 'Beech pulpwood');
  await pressButton(page, '5 rm · Stacked cubic metres');

  await getButton(page, 'Article: Beech pulpwood').waitFor();
  await expect(error).toBeHidden();
});

test('hours remove the error about empty daily feedback', async ({ scenario, openApp }) => {
  await scenario.createFellingOrder();
  const page = await openApp(scenario.users.forester);
  await openOrder(page, 'Müllerschlag');
  await chooseOrderAction(page, 'Add daily feedback');
  await pressButton(page, 'Save');
  const error = getShownText(page, 'Enter a quantity, hours or a note.');
  await error.waitFor();

  await getTextField(page, 'Hours').fill('3');

  await expect(error).toBeHidden();
});

test('a quantity removes its error after saving an incomplete request failed', async ({
  scenario,
  openApp,
}) => {
  const page = await openApp(scenario.users.client);
  await openNewTransportRequest(page);
  await pickOption(page, 'Pickup location', 'Müllerschlag');
  await pickOption(page, 'Article', 'Spruce sawlogs');
  await pressButton(page, 'Save as a draft');
  const error = getShownText(page, 'This is required.');
  await error.waitFor();

  await getTextField(page, 'Quantity').fill('12');

  await expect(error).toBeHidden();
});

test('an error on a tab is translated after a language switch', async ({ scenario, openApp }) => {
  const page = await openApp(scenario.users.dispatcher, { size: 'landscape' });
  await openTab(page, 'DeliveryNumbers');
  await getTextField(page, 'Numbers to reserve').fill('51');
  await pressButton(page, 'Reserve');
  await getShownText(page, 'Enter at most 50.').waitFor();

  await openTab(page, 'Settings');
  await page.getByRole('radio', { name: 'Deutsch' }).click();
  await openTab(page, 'DeliveryNumbers');

  await expect(getShownText(page, 'Geben Sie höchstens 50 ein.')).toBeVisible();
});

test('a submission scrolls to the topmost error, also after lines were added', async ({
  scenario,
  openApp,
}) => {
  const page = await openApp(scenario.users.client);
  await openNewFellingOrder(page);
  await pickOption(page, 'Site', 'Müllerschlag');
  await fillLine(page, 'Spruce sawlogs', '100');
  for (let lineCount = 1; lineCount < 5; lineCount++) await pressButton(page, 'Add another article');

  await pressButton(page, 'Send');

  const topmostInvalidField = getButton(page, 'Article: Choose…').first();
  await expect(topmostInvalidField).toBeFocused();
  await expect(topmostInvalidField).toBeInViewport({ ratio: 1 });
});

test.describe('the toast of an invalid form', () => {
  /** Returns the toast's bounds. */
  async function submitEmptyOrder(page: Page) {
    await openNewFellingOrder(page);
    await pressButton(page, 'Send');
    return readBounds(page.getByTestId('toast'));
  }

  function readBounds(locator: Locator): Promise<DOMRect> {
    return locator.evaluate((element) => element.getBoundingClientRect().toJSON());
  }

  test('lies in the title bar, beside the back button', async ({ scenario, openApp }) => {
    const page = await openApp(scenario.users.client);

    const toastBounds = await submitEmptyOrder(page);

    const buttonBounds = await readBounds(getButton(page, 'Back'));
    expect(toastBounds.left).toBeGreaterThanOrEqual(buttonBounds.right);
    expect(toastBounds.bottom).toBeLessThanOrEqual(buttonBounds.bottom);
  });

  test('lets a tap through', async ({ scenario, openApp }) => {
    const page = await openApp(scenario.users.client);
    const { x, y, width, height } = await submitEmptyOrder(page);

    const targetText = await page.evaluate(
      (point) => document.elementFromPoint(point.x, point.y)?.textContent,
      { x: x + width / 2, y: y + height / 2 },
    );

    expect(targetText).toBe('New felling order');
  });
});

// These assertions do not retry, because the toast also disappears after its duration.
test.describe('a valid submission hides the toast of the invalid one', () => {
  test('of a felling order', async ({ scenario, openApp }) => {
    const page = await openApp(scenario.users.client);
    await openNewFellingOrder(page);
    await pickOption(page, 'Site', 'Müllerschlag');
    await fillLine(page, 'Spruce sawlogs', '');
    await pickDate(page.getByRole('button', { name: /^Planned start/ }), getDateInDays(3));
    await pressButton(page, 'Send');
    await waitForToast(page, 'Check the marked fields.');

    await getTextField(page, 'Estimated quantity').fill('12');
    await pressButton(page, 'Send');

    await getOrderOverview(page).waitFor();
    expect(await page.getByTestId('toast').count()).toBe(0);
  });

  test("of a harvest report's step", async ({ scenario, openApp }) => {
    await scenario.createHarvestedOrder();
    const page = await openApp(scenario.users.forester);
    await openReportCorrection(page);
    await getTextField(page, 'Quantity').clear();
    await pressButton(page, 'Next');
    await waitForToast(page, 'Check the marked fields.');

    await getTextField(page, 'Quantity').fill('100');
    await continueToCompletion(page);

    expect(await page.getByTestId('toast').count()).toBe(0);
  });

  test('of a bulk assignment', async ({ scenario, openApp }) => {
    await scenario.createHarvestedOrder();
    const page = await openApp(scenario.users.dispatcher, { size: 'landscape' });
    await openTab(page, 'Dispatch');
    await page.getByRole('checkbox', { name: 'Select all: Ready timber' }).click();
    await pressButton(page, 'Assign');
    await pickOption(page, 'Spruce sawlogs', scenario.locations.mill.name);
    await pressButton(page, 'Assign 1 order');
    await waitForToast(page, 'Choose a haulier.');

    await page.getByRole('radio', { name: scenario.hauliers.b.name }).click();
    await pressButton(page, 'Assign 1 order');

    await getShownText(page, '1 order assigned').waitFor();
    expect(await page.getByTestId('toast').count()).toBe(0);
  });
});
