import type { Page } from '@playwright/test';
import { buildHarvestReport, buildPile, getDateInDays } from '../support/change-builders';
import type { Scenario } from '../support/scenario';
import { openTab, resizeWindow, setOffline, waitUntilSynced } from './support/app-actions';
import { CHECK_SIZES } from './support/app-devices';
import {
  confirmDialog,
  getButton,
  getShownByTestId,
  getShownText,
  getTextField,
  pickOption,
  pressButton,
  waitForToast,
} from './support/controls';
import { expect, test } from './support/fixtures';
import { listHubOrders } from './support/hub-orders';
import { getOrderOverview, openOrder } from './support/order-actions';
import { continueToRecipient, getPileCards, startPileRequest } from './support/transport-actions';

/** Creates a pile of 100 fm, and an earlier transport that makes the app suggest its destination. */
async function createReadyPile(scenario: Scenario) {
  await scenario.createTransport();
  return scenario.createHarvestedOrder();
}

async function pullPileTransports(scenario: Scenario) {
  const orders = (await listHubOrders(scenario)).map(({ order }) => order);
  return orders
    .filter((order) => order.sourcePileId && !order.isContainer)
    .sort((a, b) => b.quantity - a.quantity);
}

async function splitIntoTruckLoads(page: Page, quantity: string) {
  await getTextField(page, 'Quantity').fill(quantity);
  await page.getByRole('switch', { name: 'Split the quantity' }).click();
  await pressButton(page, 'Into truck loads');
}

for (const { size, device } of CHECK_SIZES) {
  test(`check 10: two requests leave 3 of 5 reserved numbers (${device})`, async ({ scenario, openApp }) => {
    await createReadyPile(scenario);
    const page = await openApp(scenario.users.dispatcher, { size });
    await openTab(page, 'DeliveryNumbers');
    await page.getByRole('textbox', { name: 'Numbers to reserve' }).fill('5');
    await pressButton(page, 'Reserve');
    await expect(getShownText(page, '5 left')).toBeVisible();

    for (const remainder of ['70 fm', '40 fm']) {
      await startPileRequest(page);
      await getTextField(page, 'Quantity').fill('30');
      await continueToRecipient(page, 'Adler');
      await pressButton(page, 'Send');
      await expect(getPileCards(page)).toContainText(remainder);
    }

    await openTab(page, 'DeliveryNumbers');
    await expect(getShownText(page, '3 left')).toBeVisible();
  });
}

test('a ready pile becomes a sent request in at most 5 taps, without typing', async ({
  scenario,
  openApp,
}) => {
  await createReadyPile(scenario);
  const page = await openApp(scenario.users.dispatcher);
  await openTab(page, 'Timber');
  const inputCounts = await page.evaluateHandle(() => {
    const counts = { taps: 0, edits: 0 };
    document.addEventListener('pointerdown', () => counts.taps++, true);
    document.addEventListener('input', () => counts.edits++, true);
    return counts;
  });

  await getPileCards(page).getByRole('button', { name: 'Request transport' }).click();
  await continueToRecipient(page, 'Bauer');
  await pressButton(page, 'Send');

  await expect
    .poll(() => pullPileTransports(scenario))
    .toMatchObject([
      {
        status: 'assigned',
        quantity: 100,
        haulierId: scenario.hauliers.b.id,
        destinationId: scenario.locations.mill.id,
      },
    ]);
  expect(await inputCounts.jsonValue()).toEqual({ taps: 5, edits: 0 });
});

test('a request made offline gets its number from the hub and keeps its reply deadline', async ({
  scenario,
  openApp,
}) => {
  await createReadyPile(scenario);
  const page = await openApp(scenario.users.dispatcher);
  await setOffline(page, true);
  await startPileRequest(page);
  await continueToRecipient(page, 'Adler');
  await page.getByRole('switch', { name: 'Exchange as fallback' }).click();
  await page.getByRole('radio', { name: '2 hours' }).click();
  await pressButton(page, 'Send');
  await waitForToast(page, 'It goes out with the next connection');
  expect(await pullPileTransports(scenario)).toEqual([]);

  await setOffline(page, false);

  await expect
    .poll(() => pullPileTransports(scenario))
    .toMatchObject([
      {
        status: 'assigned',
        fallbackToExchange: true,
        replyDeadline: expect.any(String),
        deliveryNumber: expect.any(String),
      },
    ]);
});

test('asking for more than remains on a pile needs a confirmation', async ({ scenario, openApp }) => {
  await createReadyPile(scenario);
  const page = await openApp(scenario.users.dispatcher);
  await startPileRequest(page);
  await getTextField(page, 'Quantity').fill('112,5');
  await pressButton(page, 'Next');

  await expect(page.getByRole('dialog')).toContainText('112.5 fm, but by the harvest report 100 fm remain');
  await confirmDialog(page, 'Request anyway');
  await expect(page.getByRole('button', { name: 'Destination:' })).toBeVisible();
});

test('split lines go to their own recipients, and the preview shows only the posted part', async ({
  scenario,
  openApp,
}) => {
  await createReadyPile(scenario);
  const page = await openApp(scenario.users.dispatcher);
  await startPileRequest(page);
  await splitIntoTruckLoads(page, '40');
  await continueToRecipient(page, 'Bauer');
  await pickOption(page, 'Recipient of part 2', 'Freight exchange');
  await expect(page.getByTestId('posting-preview')).toContainText('15 fm');
  await expect(page.getByTestId('posting-preview')).not.toContainText('Talmühle');
  await pressButton(page, 'Send');

  await expect
    .poll(() => pullPileTransports(scenario))
    .toMatchObject([
      { quantity: 25, status: 'assigned', haulierId: scenario.hauliers.b.id },
      { quantity: 15, status: 'posted' },
    ]);
});

test("a tablet's preview of a split follows the parts' quantities", async ({ scenario, openApp }) => {
  await createReadyPile(scenario);
  const page = await openApp(scenario.users.dispatcher, { size: 'landscape' });
  await startPileRequest(page);
  await page.getByRole('switch', { name: 'Split the quantity' }).click();
  await continueToRecipient(page, 'Freight exchange');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');

  await getTextField(page, 'Part 1').fill('70');
  await getTextField(page, 'Part 2').fill('30');

  await expect(page.getByTestId('posting-preview')).toHaveText([/70 fm/, /30 fm/]);
});

test('a request from nothing is saved as a draft and sent later', async ({ scenario, openApp }) => {
  const page = await openApp(scenario.users.client);
  await openTab(page, 'Timber');
  await pressButton(page, 'Request without a pile');
  await pickOption(page, 'Pickup location', 'Eichberg');
  await pickOption(page, 'Article', 'Beech pulpwood');
  await getTextField(page, 'Quantity').fill('38');
  await pressButton(page, 'Save as a draft');
  await expect(getOrderOverview(page)).toContainText('Draft');

  await pressButton(page, 'Review and send');
  await pressButton(page, 'Next');
  await pickOption(page, 'Destination', 'Talmühle');
  await pressButton(page, 'Next');
  await page.getByRole('radio', { name: 'Freight exchange' }).click();
  await pressButton(page, 'Send');

  await expect(getOrderOverview(page)).toContainText('Posted');
  await expect(getOrderOverview(page)).toContainText('38 rm');
  await waitUntilSynced(page);
});

test('a saved draft keeps the chosen recipient', async ({ scenario, openApp }) => {
  await createReadyPile(scenario);
  const page = await openApp(scenario.users.dispatcher);
  await startPileRequest(page);
  await continueToRecipient(page, 'Freight exchange');
  await pressButton(page, 'Save as a draft');
  await waitForToast(page, 'Draft saved');

  await openOrder(page, 'Müllerschlag', 'Draft');
  await pressButton(page, 'Review and send');
  await pressButton(page, 'Next');
  await page.getByRole('button', { name: 'Destination:' }).waitFor();
  await pressButton(page, 'Next');

  await expect(page.getByRole('radio', { name: 'Freight exchange' })).toBeChecked();
});

test('a returned draft whose window is over cannot be sent', async ({ scenario, openApp }) => {
  const orderId = await scenario.createTransport({
    plannedStart: getDateInDays(-9),
    plannedEnd: getDateInDays(-3),
  });
  await scenario.applyChanges(scenario.users.driverA, { kind: 'declineOrder', orderId, note: 'No truck.' });
  const page = await openApp(scenario.users.dispatcher);
  await openOrder(page, 'Müllerschlag');
  await pressButton(page, 'Review and send');
  await pressButton(page, 'Next');
  await page.getByRole('button', { name: 'Destination:' }).waitFor();
  await pressButton(page, 'Next');

  await expect(getShownText(page, 'This window is over')).toBeVisible();
});

test('tablet: rotating in the middle of a request loses nothing', async ({ scenario, openApp }) => {
  await createReadyPile(scenario);
  const page = await openApp(scenario.users.dispatcher, { size: 'landscape' });
  const description = page.getByRole('textbox', { name: 'Service description' });
  await startPileRequest(page);
  await getTextField(page, 'Quantity').fill('42.5');
  await pressButton(page, 'Next');
  await description.fill('Snow chains needed');

  await resizeWindow(page, 'phone');
  await resizeWindow(page, 'portrait');

  await expect(description).toHaveValue('Snow chains needed');
  await expect(page.getByTestId('document-preview')).toContainText('42.5 fm');
  await expect(page.getByTestId('document-preview')).toContainText('Snow chains needed');
});

test('a dispatcher writes off the rest of a pile', async ({ scenario, openApp }) => {
  const { orderId, source } = await scenario.createHarvestedOrder();
  await scenario.createDeliveredTransport({ source, quantity: 96.5 });
  const page = await openApp(scenario.users.dispatcher);
  await openTab(page, 'Timber');
  await getPileCards(page).getByText('Müllerschlag').click();
  await pressButton(page, 'Write off');
  await confirmDialog(page, 'Write off', 'Rotten');

  await expect(page.getByTestId('detail-pane').getByTestId('pile-writtenOff')).toContainText('3.5');
  await expect
    .poll(async () => (await scenario.pullOrder(orderId)).writeOffs)
    .toMatchObject([{ quantity: 3.5 }]);
});

test.describe('a request whose pile was removed', () => {
  async function openRejectedRequest(page: Page, scenario: Scenario, sourceOrderId: string) {
    await setOffline(page, true);
    await startPileRequest(page);
    await continueToRecipient(page, 'Adler');
    await pressButton(page, 'Send');
    await scenario.applyChanges(
      scenario.users.forester,
      buildHarvestReport(sourceOrderId, { lines: [buildPile({ number: '002' })] }),
    );
    await setOffline(page, false);
    await openOrder(page, 'Müllerschlag', 'Failed');
  }

  test('says what to do instead of offering Correct', async ({ scenario, openApp }) => {
    const { orderId } = await createReadyPile(scenario);
    const page = await openApp(scenario.users.dispatcher);

    await openRejectedRequest(page, scenario, orderId);

    await expect(getShownByTestId(page, 'failed-item')).toContainText('request transport again under Timber');
    await expect(getButton(page, 'Correct')).toBeHidden();
  });

  test('returns to the list when it is discarded', async ({ scenario, openApp }) => {
    const { orderId } = await createReadyPile(scenario);
    const page = await openApp(scenario.users.dispatcher);
    await openRejectedRequest(page, scenario, orderId);

    await pressButton(page, 'Discard');
    await confirmDialog(page, 'Discard');

    await expect(page.getByRole('searchbox')).toBeVisible();
    await expect(getShownText(page, 'This order is no longer here')).toBeHidden();
  });
});

test("the forester's note joins the description on request", async ({ scenario, openApp }) => {
  await scenario.createHarvestedOrder({ note: 'Bridge 30 t only' });
  const page = await openApp(scenario.users.dispatcher);
  await startPileRequest(page);
  await pressButton(page, 'Next');
  const description = getTextField(page, 'Service description');
  await getShownText(page, 'Bridge 30 t only').waitFor();
  await expect(description).toHaveValue('');
  await description.fill('Call before arrival');

  await pressButton(page, 'Add to description');

  await expect(description).toHaveValue('Call before arrival\nBridge 30 t only');
});

test('the load estimate names the entered quantity', async ({ scenario, openApp }) => {
  await scenario.createHarvestedOrder({ lines: [buildPile({ quantity: 5 })] });
  const page = await openApp(scenario.users.dispatcher);
  await startPileRequest(page);

  await getTextField(page, 'Quantity').fill('50');

  await expect(getShownText(page, '5 fm available')).toContainText('50 fm is about 2 truck loads');
});

test('the recipient step of a split shows the quantity of each part', async ({ scenario, openApp }) => {
  await createReadyPile(scenario);
  const page = await openApp(scenario.users.dispatcher);
  await startPileRequest(page);
  await splitIntoTruckLoads(page, '40');

  await continueToRecipient(page, 'Bauer');

  await expect(page.getByText('25 fm', { exact: true })).toBeVisible();
  await expect(page.getByText('15 fm', { exact: true })).toBeVisible();
});
