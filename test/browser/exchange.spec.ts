import type { Page } from '@playwright/test';
import { buildTransportDraft, EXCHANGE_TARGET, getDateInDays } from '../support/change-builders';
import type { Scenario } from '../support/scenario';
import { openTab, setOffline, waitUntilStable } from './support/app-actions';
import { CHECK_SIZES } from './support/app-devices';
import { confirmDialog, getShownText, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { getOrderOverview } from './support/order-actions';
import { continueToRecipient, getPostingCards, startPileRequest } from './support/transport-actions';

function getAcceptButtons(page: Page) {
  return getPostingCards(page).getByRole('button', { name: 'Accept' });
}

async function acceptPosting(page: Page) {
  await getAcceptButtons(page).click();
  await confirmDialog(page, 'Accept');
}

async function pickChipOption(page: Page, chipName: string, optionName: string) {
  await pressButton(page, chipName);
  await page.getByRole('dialog').getByRole('radio', { name: optionName }).click();
}

/** Müllerschlag has the earlier window, and Eichberg is nearer to the device. */
async function postAtTwoSites(scenario: Scenario) {
  await scenario.createTransport({ target: EXCHANGE_TARGET });
  await scenario.createTransport({
    target: EXCHANGE_TARGET,
    locationId: scenario.locations.pickup.id,
    plannedStart: getDateInDays(3),
  });
}

for (const { size, device } of CHECK_SIZES) {
  test(`check 3: the first haulier gets a posting, and a later one "Already taken" (${device})`, async ({
    scenario,
    openApp,
  }) => {
    const { dispatcher, driverA, driverB } = scenario.users;
    await scenario.createDeliveredTransport();
    await scenario.createHarvestedOrder();
    const [dispatcherPage, firstPage, secondPage] = await Promise.all(
      [dispatcher, driverA, driverB].map((user) => openApp(user, { size })),
    );
    await startPileRequest(dispatcherPage);
    await continueToRecipient(dispatcherPage, 'Freight exchange');
    await pressButton(dispatcherPage, 'Send');
    for (const page of [firstPage, secondPage]) {
      await openTab(page, 'Exchange');
      await expect(getPostingCards(page)).toContainText('100 fm');
    }

    await acceptPosting(firstPage);
    await expect(getOrderOverview(firstPage)).toContainText('Accepted');
    await expect(getShownText(secondPage, '0 open requests')).toBeVisible();
    // The delay is part of the check: the second haulier is late, not racing.
    await secondPage.waitForTimeout(2_000);
    await acceptPosting(secondPage);

    await expect(secondPage.getByRole('dialog')).toContainText('Already taken');
  });
}

test('offline, the exchange shows the last list with its age and disables Accept', async ({
  scenario,
  openApp,
}) => {
  await scenario.createTransport({ target: EXCHANGE_TARGET });
  const page = await openApp(scenario.users.driverA);
  await openTab(page, 'Exchange');
  await expect(getAcceptButtons(page)).toBeEnabled();

  await setOffline(page, true);
  await page.reload();
  await openTab(page, 'Exchange');

  await expect(getAcceptButtons(page)).toBeDisabled();
  await expect(getShownText(page, 'Connection needed to accept')).toBeVisible();
  await expect(getShownText(page, /List updated (just now|\d+ min ago)/)).toBeVisible();
});

test('without the location permission, the exchange has no distances and offers the settings', async ({
  scenario,
  openApp,
}) => {
  await scenario.createTransport({ target: EXCHANGE_TARGET });
  const page = await openApp(scenario.users.driverA, { permissions: [] });
  await openTab(page, 'Exchange');
  await expect(getAcceptButtons(page)).toBeEnabled();
  await expect(getPostingCards(page)).not.toContainText('away');

  await page.getByRole('checkbox', { name: 'Show distance' }).click();

  await expect(page.getByRole('dialog').getByRole('button', { name: 'settings' })).toBeVisible();
});

test('a new posting arrives live without moving the listed ones', async ({ scenario, openApp }) => {
  await scenario.createTransport({ target: EXCHANGE_TARGET, plannedStart: getDateInDays(5) });
  const page = await openApp(scenario.users.driverA);
  await openTab(page, 'Exchange');
  const acceptButton = page.getByRole('button', { name: 'Accept 100 fm' });
  await acceptButton.waitFor();
  await waitUntilStable(page);
  const boxBefore = await acceptButton.boundingBox();

  await scenario.createTransport({ target: EXCHANGE_TARGET, quantity: 30 });

  await expect(getPostingCards(page)).toContainText(['100 fm', '30 fm']);
  expect(await acceptButton.boundingBox()).toEqual(boxBefore);
  await page.getByRole('button', { name: '1 new request' }).click();
  await expect(getPostingCards(page)).toContainText(['30 fm', '100 fm']);
});

test('the exchange sorts by distance from the device', async ({ scenario, openApp }) => {
  await postAtTwoSites(scenario);
  const page = await openApp(scenario.users.driverA);
  await openTab(page, 'Exchange');
  await expect(getPostingCards(page)).toContainText(['4.6 km away', '1.1 km away']);

  await pickChipOption(page, 'Earliest', 'Nearest');

  await expect(getPostingCards(page)).toContainText(['1.1 km away', '4.6 km away']);
});

test('of 1,000 postings only those in view are rendered', async ({ scenario, openApp }) => {
  const drafts = Array.from({ length: 1_000 }, (_, index) =>
    buildTransportDraft(scenario, { quantity: index + 1 }),
  );
  await scenario.applyChanges(scenario.users.dispatcher, ...drafts);
  await scenario.applyChanges(
    scenario.users.dispatcher,
    ...drafts.map(({ orderId }) => ({
      kind: 'dispatchTransport' as const,
      orderId,
      target: EXCHANGE_TARGET,
    })),
  );
  const page = await openApp(scenario.users.driverA);
  await openTab(page, 'Exchange');

  await pickChipOption(page, 'Earliest', 'Largest');

  await expect(getPostingCards(page).first()).toContainText('1,000 fm');
  expect(await getPostingCards(page).count()).toBeLessThan(20);
});

test('tablet: the list and the map select in each other', async ({ scenario, openApp }) => {
  await postAtTwoSites(scenario);
  const page = await openApp(scenario.users.driverA, { size: 'portrait' });
  const map = page.getByRole('group', { name: 'Map' });
  await openTab(page, 'Exchange');

  await getPostingCards(page).getByText('Müllerschlag').click();
  await expect(map.getByRole('button', { pressed: true })).toHaveAccessibleName('Müllerschlag');

  await map.getByRole('button', { name: 'Eichberg' }).click();
  await expect(page.getByRole('heading', { name: 'Eichberg' })).toBeVisible();
  await expect(getPostingCards(page).and(page.getByTestId(/selected/))).toContainText('Eichberg');
});
