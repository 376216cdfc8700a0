import type { Page } from '@playwright/test';
import { buildFeedback, buildHarvestReport, buildPile } from '../support/change-builders';
import type { Scenario } from '../support/scenario';
import { openTab, resizeWindow, setOffline, waitUntilStable, waitUntilSynced } from './support/app-actions';
import { CHECK_SIZES } from './support/app-devices';
import {
  confirmDialog,
  getShownByTestId,
  getShownText,
  getTextField,
  pickOption,
  pressButton,
} from './support/controls';
import { expect, test } from './support/fixtures';
import { continueToCompletion, reviewAndSendReport, sendReport } from './support/harvest-actions';
import { chooseOrderAction, getOrderOverview, openOrder } from './support/order-actions';
import { getPileCards } from './support/transport-actions';

const SITE_NAME = 'Müllerschlag';
const POSITION_NEAR_SITE = { lat: 49.0421, lng: 13.2871 };

/** Creates a felling order of 100 fm with daily feedback of 96.5 fm. */
async function createOrderInProgress(scenario: Scenario) {
  const orderId = await scenario.createFellingOrder();
  const { lines } = await scenario.pullOrder(orderId);
  await scenario.applyChanges(
    scenario.users.forester,
    buildFeedback(orderId, lines[0].id, { quantityDone: 96.5 }),
  );
  return orderId;
}

async function openNewReport(page: Page) {
  await openOrder(page, SITE_NAME);
  await chooseOrderAction(page, 'File harvest report');
}

for (const { size, device } of CHECK_SIZES) {
  test(`check 7: a harvest report makes timber that a transport is created from (${device})`, async ({
    scenario,
    openApp,
  }) => {
    const orderId = await createOrderInProgress(scenario);
    const foresterPage = await openApp(scenario.users.forester, { size });
    await openNewReport(foresterPage);
    await sendReport(foresterPage);
    await expect(getOrderOverview(foresterPage)).toContainText('Harvested');
    await waitUntilSynced(foresterPage);

    const page = await openApp(scenario.users.dispatcher, { size });
    await openOrder(page, SITE_NAME);
    await getPileCards(page).getByRole('button', { name: 'Request transport' }).click();
    await pressButton(page, 'Next');
    await pickOption(page, 'Destination', scenario.locations.mill.name);
    await pressButton(page, 'Next');
    await page.getByRole('radio', { name: scenario.hauliers.a.name }).click();
    await pressButton(page, 'Send');

    const driver = await scenario.getSession(scenario.users.driverA);
    await expect
      .poll(async () => (await driver.sync()).orders.map(({ order }) => order))
      .toMatchObject([{ sourceOrderId: orderId, pileNumber: '001', quantity: 96.5 }]);
  });
}

test('a report with several piles is made offline, corrected and released', async ({ scenario, openApp }) => {
  const orderId = await createOrderInProgress(scenario);
  const { site } = scenario.locations;
  const page = await openApp(scenario.users.forester, { geolocation: POSITION_NEAR_SITE });
  await setOffline(page, true);
  await openNewReport(page);

  await test.step('a pile at the site', async () => {
    await getTextField(page, 'Pile number').fill('A-009');
    await getTextField(page, 'Quantity').fill('60');
  });
  await test.step('the rest of the felled timber at the position of the device', async () => {
    await pressButton(page, 'Add pile');
    await pressButton(page, 'I am at this pile');
    await page.getByRole('button', { name: 'Position: 100 m north of the site' }).waitFor();
  });
  await test.step('an unplanned article at a map pin', async () => {
    await pressButton(page, 'Add pile');
    await pickOption(page, 'Article', 'Beech pulpwood');
    await getTextField(page, 'Quantity').fill('12,5');
    await page.getByRole('button', { name: 'Position:' }).click();
    await page
      .getByRole('dialog')
      .getByTestId('map-canvas')
      .click({ position: { x: 40, y: 120 } });
    await confirmDialog(page, 'Use this pin');
  });
  await test.step('sent without releasing the timber', async () => {
    await continueToCompletion(page);
    await page.getByRole('switch', { name: 'Ready for pickup' }).click();
    await getTextField(page, 'EUDR reference').fill('25DEAB12CD3456');
    await reviewAndSendReport(page);
  });
  await test.step('corrected', async () => {
    await pressButton(page, 'Correct harvest report');
    await page.getByRole('button', { name: 'Pile A-009' }).click();
    await getTextField(page, 'Quantity').fill('62');
    await sendReport(page);
  });
  await pressButton(page, 'Release for pickup');
  await confirmDialog(page, 'Release');
  await expect(getShownByTestId(page, 'harvest-report')).toContainText('Ready for pickup');
  await setOffline(page, false);
  await waitUntilSynced(page);

  const { order, report } = await scenario.pullOrder(orderId);
  expect(order.eudrReference).toBe('25DEAB12CD3456');
  expect(report).toMatchObject({
    readyForPickup: true,
    lines: [
      { number: 'A-009', quantity: 62, unit: 'fm', lat: site.lat, lng: site.lng },
      { number: 'A-010', quantity: 36.5, unit: 'fm', ...POSITION_NEAR_SITE },
      { number: 'A-011', quantity: 12.5, unit: 'rm', articleCode: 'BU-IS' },
    ],
  });
  expect(report!.lines[2].lng).toBeLessThan(site.lng);
});

test('a repeated pile number is marked on its pile', async ({ scenario, openApp }) => {
  await createOrderInProgress(scenario);
  const page = await openApp(scenario.users.forester);
  await openNewReport(page);
  await pressButton(page, 'Add pile');
  await getTextField(page, 'Quantity').fill('5');
  await getTextField(page, 'Pile number').fill('001');
  await getShownByTestId(page, 'pile-row').click();
  await pressButton(page, 'Next');

  await expect(getShownText(page, 'Two piles have the same number and article.')).toBeVisible();
  await expect(getTextField(page, 'Quantity')).toHaveValue('5');
});

test('a correction can remove a pile', async ({ scenario, openApp }) => {
  await scenario.createHarvestedOrder({ lines: [buildPile(), buildPile({ number: '002', quantity: 30 })] });
  const page = await openApp(scenario.users.forester);
  await openOrder(page, SITE_NAME);
  await pressButton(page, 'Correct harvest report');
  await page.getByRole('button', { name: 'Pile 001' }).click();
  await pressButton(page, 'Remove pile');
  await confirmDialog(page, 'Remove');
  await sendReport(page);

  await expect(getShownByTestId(page, 'pile-row')).toHaveText([/Pile 002.*30 fm/]);
});

test('a rejected correction reopens in the form and can be sent again', async ({ scenario, openApp }) => {
  const { orderId, source } = await scenario.createHarvestedOrder({ lines: [buildPile()] });
  await scenario.createTransport({ source });
  const page = await openApp(scenario.users.forester);
  await openOrder(page, SITE_NAME);
  await pressButton(page, 'Correct harvest report');
  await page.getByRole('radio', { name: 'pcs' }).click();
  await getTextField(page, 'Quantity').fill('104');
  await sendReport(page);

  await pressButton(page, 'Correct');
  await expect(page.getByRole('alert').filter({ hasText: 'This report was not accepted' })).toContainText(
    'A pile with transports',
  );
  await page.getByRole('radio', { name: 'fm' }).click();
  await sendReport(page);
  await expect(getShownByTestId(page, 'harvest-report')).toContainText('104 fm');
  await waitUntilSynced(page);
  expect((await scenario.pullOrder(orderId)).report?.lines).toMatchObject([{ quantity: 104, unit: 'fm' }]);
});

test.describe('a rejected removal of a pile, in the list of failed changes', () => {
  async function createPilesWithTransport(scenario: Scenario) {
    const { source } = await scenario.createHarvestedOrder({
      lines: [buildPile({ number: '002' }), buildPile()],
    });
    await scenario.createTransport({ source });
    return source;
  }

  async function removePileAndOpenFailedChanges(page: Page) {
    await openOrder(page, SITE_NAME);
    await pressButton(page, 'Correct harvest report');
    await page.getByRole('button', { name: 'Pile 002' }).click();
    await pressButton(page, 'Remove pile');
    await confirmDialog(page, 'Remove');
    await sendReport(page);
    await getShownByTestId(page, 'failed-item').waitFor();
    await openTab(page, 'Home');
    await page.getByRole('button', { name: '1 change was not accepted' }).click();
  }

  test('names the pile', async ({ scenario, openApp }) => {
    await createPilesWithTransport(scenario);
    const page = await openApp(scenario.users.forester);

    await removePileAndOpenFailedChanges(page);

    await expect(getShownByTestId(page, 'failed-item')).toContainText('Your correction removes pile 002.');
  });

  test('is corrected by adding the pile again', async ({ scenario, openApp }) => {
    const { orderId, pileId } = await createPilesWithTransport(scenario);
    const page = await openApp(scenario.users.forester);
    await removePileAndOpenFailedChanges(page);

    await pressButton(page, 'Correct');
    await pressButton(page, 'Add pile');
    await getTextField(page, 'Pile number').fill('002');
    await getTextField(page, 'Quantity').fill('40');
    await continueToCompletion(page);
    await pressButton(page, 'Next');
    await pressButton(page, 'Send correction');

    await expect
      .poll(async () => (await scenario.pullOrder(orderId)).report?.lines)
      .toContainEqual(expect.objectContaining({ id: pileId, quantity: 40, lat: buildPile().lat }));
  });

  test('reopens in the report form', async ({ scenario, openApp }) => {
    await createPilesWithTransport(scenario);
    const page = await openApp(scenario.users.forester);
    await removePileAndOpenFailedChanges(page);

    await pressButton(page, 'Correct');

    await expect(getShownText(page, 'This report was not accepted')).toBeVisible();
  });
});

test('rotating a tablet keeps the report form and its live document', async ({ scenario, openApp }) => {
  await createOrderInProgress(scenario);
  const page = await openApp(scenario.users.forester, { size: 'landscape' });
  await setOffline(page, true);
  await openNewReport(page);
  await pressButton(page, 'Add pile');
  await getTextField(page, 'Quantity').fill('17.25');

  await resizeWindow(page, 'phone');
  await resizeWindow(page, 'portrait');

  await expect(getTextField(page, 'Quantity')).toHaveValue('17.25');
  await expect(page.getByTestId('document-preview')).toContainText('17.25');
});

test.describe('unsent entries in the report form', () => {
  const RESTORED_TEXT = 'Your earlier entries have been restored.';

  async function addPileAndRestart(page: Page) {
    await pressButton(page, 'Add pile');
    await getTextField(page, 'Quantity').fill('17.25');
    await waitUntilStable(page);
    await page.reload();
  }

  async function openRestoredReport(page: Page) {
    await openNewReport(page);
    await addPileAndRestart(page);
    await openNewReport(page);
    await getShownText(page, RESTORED_TEXT).waitFor();
  }

  test('are restored after a restart', async ({ scenario, openApp }) => {
    await createOrderInProgress(scenario);
    const page = await openApp(scenario.users.forester);

    await openRestoredReport(page);

    await expect(getShownByTestId(page, 'pile-row')).toHaveText([/Pile 002.*17\.25 fm/]);
  });

  test('are deleted by a confirmed discard', async ({ scenario, openApp }) => {
    await createOrderInProgress(scenario);
    const page = await openApp(scenario.users.forester);
    await openRestoredReport(page);

    await pressButton(page, 'Back');
    await confirmDialog(page, 'Discard');
    await chooseOrderAction(page, 'File harvest report');

    await expect(getTextField(page, 'Quantity')).toHaveValue('96.5');
    await expect(getShownText(page, RESTORED_TEXT)).toBeHidden();
  });

  test('are deleted by sending', async ({ scenario, openApp }) => {
    await createOrderInProgress(scenario);
    const page = await openApp(scenario.users.forester);
    await openRestoredReport(page);

    await sendReport(page);
    await pressButton(page, 'Correct harvest report');

    await page.getByRole('button', { name: 'Add pile' }).waitFor();
    await expect(getShownText(page, 'restored')).toBeHidden();
  });

  test('are not restored over a report that has changed', async ({ scenario, openApp }) => {
    const { orderId, pile } = await scenario.createHarvestedOrder();
    const page = await openApp(scenario.users.forester);
    await openOrder(page, SITE_NAME);
    await pressButton(page, 'Correct harvest report');
    await addPileAndRestart(page);

    await scenario.applyChanges(
      scenario.users.forester,
      buildHarvestReport(orderId, { lines: [{ ...pile, quantity: 92.5 }] }),
    );
    await openOrder(page, SITE_NAME);
    await expect(getShownByTestId(page, 'harvest-report')).toContainText('92.5 fm');
    await pressButton(page, 'Correct harvest report');

    await expect(getShownText(page, 'your unsent entries were not restored')).toBeVisible();
    await expect(getTextField(page, 'Quantity')).toHaveValue('92.5');
  });
});
