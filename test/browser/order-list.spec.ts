import { randomUUID } from 'node:crypto';
import type { Locator, Page } from '@playwright/test';
import { getDateInDays } from '../support/change-builders';
import type { Scenario } from '../support/scenario';
import { openTab, resizeWindow, setOffline, waitUntilSynced } from './support/app-actions';
import { CHECK_SIZES } from './support/app-devices';
import { getShownByTestId, pickDate, pickOption, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { chooseOrderAction, getOrderOverview, getOrderRows, openOrder } from './support/order-actions';

/** Creates, oldest first: 100 fm and 40 rm to fell, and 75 fm to haul. Only the 40 rm are at Eichberg. */
async function createThreeOrders(scenario: Scenario) {
  await scenario.createFellingOrder();
  await scenario.createFellingOrder({
    locationId: scenario.locations.pickup.id,
    lines: [{ id: randomUUID(), articleCode: scenario.articles.beech.code, quantity: 40, unit: 'rm' }],
  });
  await scenario.createTransport({
    quantity: 75,
    plannedStart: getDateInDays(20),
    plannedEnd: getDateInDays(22),
  });
}

/** The list recycles its elements, so their sequence in the DOM differs from that on the screen. */
async function expectRowsFromTop(page: Page, expectedRows: RegExp[]) {
  const readRowTexts = () =>
    getOrderRows(page).evaluateAll((rows) =>
      rows
        .sort((first, second) => first.getBoundingClientRect().top - second.getBoundingClientRect().top)
        .map((row) => row.textContent),
    );
  await expect.poll(readRowTexts).toEqual(expectedRows.map((pattern) => expect.stringMatching(pattern)));
}

async function swipeLeft(row: Locator) {
  const { mouse } = row.page();
  await row.hover({ position: { x: 300, y: 30 } });
  const { x, y } = (await row.boundingBox())!;
  await mouse.down();
  await mouse.move(x + 60, y + 30, { steps: 6 });
  await mouse.up();
}

for (const { size, device } of CHECK_SIZES) {
  test(`check 11: part of a site name lists only the matching orders (${device})`, async ({
    scenario,
    openApp,
  }) => {
    await createThreeOrders(scenario);
    const page = await openApp(scenario.users.dispatcher, { size });
    await openTab(page, 'Orders');
    await expect(getOrderRows(page)).toHaveCount(3);

    await page.getByRole('searchbox').fill('mueller');

    await expectRowsFromTop(page, [/Müllerschlag/, /Müllerschlag/]);
  });
}

test('an empty list offers to create an order', async ({ scenario, openApp }) => {
  const page = await openApp(scenario.users.client);
  await openTab(page, 'Orders');
  await expect(page.getByRole('heading', { name: 'No orders yet' })).toBeVisible();

  await page.getByRole('button', { name: 'Create order' }).click();

  await expect(page.getByRole('heading', { name: 'New order' })).toBeVisible();
});

test('each filter narrows the list', async ({ scenario, openApp }) => {
  await createThreeOrders(scenario);
  const page = await openApp(scenario.users.dispatcher);
  await openTab(page, 'Orders');
  const sheet = page.getByRole('dialog', { name: 'Filters' });
  const filters = [
    {
      name: 'status',
      select: () => sheet.getByRole('checkbox', { name: 'Received (2)' }).click(),
      expectedRows: [/40 rm/, /100 fm/],
    },
    {
      name: 'type',
      select: () => sheet.getByRole('checkbox', { name: 'Transport (1)' }).click(),
      expectedRows: [/75 fm/],
    },
    { name: 'article', select: () => pickOption(page, 'Article', 'Beech pulpwood'), expectedRows: [/40 rm/] },
    {
      name: 'date',
      select: () => pickDate(sheet.getByRole('button', { name: /^From/ }), getDateInDays(10)),
      expectedRows: [/75 fm/],
    },
  ];

  for (const { name, select, expectedRows } of filters) {
    await test.step(name, async () => {
      await page.getByRole('button', { name: 'Filters' }).click();
      await sheet.getByRole('button', { name: 'Reset' }).click();
      await select();
      await sheet.getByRole('button', { name: `Show ${expectedRows.length} order` }).click();
      await expectRowsFromTop(page, expectedRows);
    });
  }
});

test('a search that is typed without pauses keeps every letter', async ({ scenario, openApp }) => {
  await createThreeOrders(scenario);
  const page = await openApp(scenario.users.client);
  await openTab(page, 'Orders');
  const siteName = scenario.locations.pickup.name;

  await page.getByRole('searchbox').pressSequentially(siteName);

  await expect(getOrderRows(page)).toHaveCount(1);
  await expect(page.getByRole('searchbox')).toHaveValue(siteName);
});

test('scrolling loads further pages, down to the oldest order', async ({ scenario, openApp }) => {
  for (let quantity = 101; quantity <= 150; quantity++) await scenario.createFellingOrder({ quantity });
  const page = await openApp(scenario.users.client);
  await openTab(page, 'Orders');
  await getOrderRows(page).first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3_000);
    await expect(getOrderRows(page).filter({ hasText: '101 fm' })).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });
});

test('a swipe cancels an order offline', async ({ scenario, openApp }) => {
  const orderId = await scenario.createFellingOrder();
  const page = await openApp(scenario.users.client);
  await setOffline(page, true);
  await openTab(page, 'Orders');

  await swipeLeft(getOrderRows(page));
  await page.getByRole('button', { name: 'Cancel', exact: true }).click();
  await page.getByRole('button', { name: 'Cancel order' }).click();
  await expectRowsFromTop(page, [/Cancelled.*Queued/]);
  await setOffline(page, false);
  await waitUntilSynced(page);

  expect((await scenario.pullOrder(orderId)).order.status).toBe('cancelled');
});

test('a swipe copies an order to a draft, which can be deleted again', async ({ scenario, openApp }) => {
  await scenario.createFellingOrder();
  const page = await openApp(scenario.users.client);
  await setOffline(page, true);
  await openTab(page, 'Orders');

  await swipeLeft(getOrderRows(page));
  await page.getByRole('button', { name: 'Copy', exact: true }).click();
  await expect(getOrderOverview(page)).toContainText(/100 fm.*Draft.*No date yet/);
  await chooseOrderAction(page, 'Delete draft');
  await page
    .getByRole('dialog', { name: 'Delete this draft?' })
    .getByRole('button', { name: 'Delete draft' })
    .click();

  await expectRowsFromTop(page, [/Received/]);
});

test('swiping a row closes the row that was open', async ({ scenario, openApp }) => {
  await createThreeOrders(scenario);
  const page = await openApp(scenario.users.dispatcher);
  await openTab(page, 'Orders');
  const firstRow = getOrderRows(page).filter({ hasText: '100 fm' });
  await swipeLeft(firstRow);
  await expect(firstRow).not.toBeInViewport({ ratio: 0.9 });

  await swipeLeft(getOrderRows(page).filter({ hasText: '40 rm' }));

  await expect(firstRow).toBeInViewport({ ratio: 0.9 });
});

test('a swiped row is closed when a search reuses it for another order', async ({ scenario, openApp }) => {
  await scenario.createFellingOrder();
  await scenario.createFellingOrder({ locationId: scenario.locations.pickup.id });
  const page = await openApp(scenario.users.client);
  await openTab(page, 'Orders');
  const row = getOrderRows(page);
  await page.getByRole('searchbox').fill(scenario.locations.site.name);
  await expect(row).toHaveCount(1);
  await swipeLeft(row);
  await expect(page.getByRole('button', { name: 'Copy' })).toBeVisible();

  await page.getByRole('searchbox').fill(scenario.locations.pickup.name);

  await expect(row.getByText(scenario.locations.pickup.name)).toBeInViewport({ ratio: 1 });
});

test('a new order arrives unread, and opening it marks it as read', async ({ scenario, openApp }) => {
  const page = await openApp(scenario.users.forester);
  await openTab(page, 'Orders');
  await scenario.createFellingOrder();
  await expect(page.getByRole('img', { name: 'Felling order · Unread' })).toBeVisible();

  await getOrderRows(page).click();
  await getOrderOverview(page).waitFor();
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await expect(page.getByRole('img', { name: 'Felling order', exact: true })).toBeVisible();
});

test('the order that a tablet in portrait preselects stays unread', async ({ scenario, openApp }) => {
  const page = await openApp(scenario.users.forester, { size: 'portrait' });
  const unreadRows = getOrderRows(page).filter({ has: page.getByRole('img', { name: 'Unread' }) });
  await openTab(page, 'Orders');
  await scenario.createFellingOrder();
  await getOrderOverview(page).waitFor();
  await scenario.createFellingOrder({ locationId: scenario.locations.pickup.id });
  await expect(unreadRows).toHaveCount(2);

  await getOrderRows(page).filter({ hasText: 'Eichberg' }).click();

  await expect(unreadRows).toHaveText([/Müllerschlag/]);
});

test('changing a preselected order marks it as read', async ({ scenario, openApp }) => {
  const page = await openApp(scenario.users.forester, { size: 'portrait' });
  await openTab(page, 'Orders');
  await scenario.createFellingOrder();
  const unreadMark = getOrderRows(page).getByRole('img', { name: 'Unread' });
  await unreadMark.waitFor();

  await pressButton(page, 'Add note');
  await page.getByRole('textbox', { name: 'Note' }).fill('The gate is open.');
  await pressButton(page, 'Save');

  await expect(getOrderRows(page).getByRole('img', { name: 'Felling order', exact: true })).toBeVisible();
});

test('the table on a tablet sorts by a column in both directions', async ({ scenario, openApp }) => {
  await createThreeOrders(scenario);
  const page = await openApp(scenario.users.dispatcher, { size: 'landscape' });
  await openTab(page, 'Orders');
  const quantityHeader = page.getByRole('button', { name: 'Sort by Quantity' });

  await quantityHeader.click();
  await expectRowsFromTop(page, [/40 rm/, /75 fm/, /100 fm/]);
  await quantityHeader.click();
  await expectRowsFromTop(page, [/100 fm/, /75 fm/, /40 rm/]);
});

test('rotating a tablet keeps the search, the selected order and a half-written note', async ({
  scenario,
  openApp,
}) => {
  await createThreeOrders(scenario);
  const page = await openApp(scenario.users.dispatcher, { size: 'landscape' });
  await openOrder(page, 'Müllerschlag', '100 fm');
  await page.getByRole('button', { name: 'Add note' }).click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Half written');

  await resizeWindow(page, 'portrait');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByTestId('note')).toContainText('Half written');
  await expect(getOrderOverview(page)).toContainText('100 fm');
  await expectRowsFromTop(page, [/75 fm/, /100 fm/]);
});

for (const size of ['phone', 'landscape'] as const) {
  test(`only the rows of finished orders mark their quantity as planned or ordered (${size})`, async ({
    scenario,
    openApp,
  }) => {
    await scenario.createFellingOrder();
    await scenario.createHarvestedOrder();
    await scenario.createDeliveredTransport();
    const page = await openApp(scenario.users.dispatcher, { size });

    await openTab(page, 'Orders');

    await expect(getOrderRows(page)).toHaveCount(3);
    await expect(getOrderRows(page).filter({ hasText: 'planned' })).toHaveText([/Harvested/]);
    await expect(getOrderRows(page).filter({ hasText: 'ordered' })).toHaveText([/Delivered/]);
  });
}

test('Back leads from the copy of a recent order to the order list', async ({ scenario, openApp }) => {
  await scenario.createFellingOrder();
  const page = await openApp(scenario.users.client);
  await openTab(page, 'Orders');
  await pressButton(page, 'New order');
  await expect(page.getByRole('heading', { name: 'Or copy a recent order' })).toBeVisible();
  await getShownByTestId(page, 'order-row').click();
  await expect(getOrderOverview(page)).toContainText('Draft');

  await pressButton(page, 'Back');

  await expect(page.getByRole('heading', { name: 'Orders' })).toBeVisible();
});

for (const size of ['phone', 'landscape'] as const) {
  test(`a driver's row does not name their own firm (${size})`, async ({ scenario, openApp }) => {
    await scenario.createAcceptedTransport();
    const page = await openApp(scenario.users.driverA, { size });

    await openTab(page, 'Orders');

    await expect(getOrderRows(page)).toContainText('Accepted');
    await expect(getOrderRows(page)).not.toContainText(scenario.hauliers.a.name);
  });
}
