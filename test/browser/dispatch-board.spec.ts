import type { Page } from '@playwright/test';
import {
  buildDeliveredLoad,
  buildHaulierTarget,
  buildNote,
  buildPile,
  buildTransportDraft,
  EXCHANGE_TARGET,
  getDateInDays,
} from '../support/change-builders';
import type { Scenario } from '../support/scenario';
import { openTab, resizeWindow, setOffline, waitUntilSynced } from './support/app-actions';
import { getShownByTestId, getShownText, pickOption, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { listHubOrders } from './support/hub-orders';
import { getOrderOverview } from './support/order-actions';

const PAST_WINDOW = { plannedStart: getDateInDays(-9), plannedEnd: getDateInDays(-2) };

function getCards(page: Page) {
  return getShownByTestId(page, 'board-card');
}

function getSelectAll(page: Page, queueTitle: string) {
  return page.getByRole('checkbox', { name: `Select all: ${queueTitle}` });
}

/** Builds piles of two articles, so that each needs a destination. */
function buildPiles(pileCount: number) {
  return Array.from({ length: pileCount }, (_value, index) =>
    buildPile({ number: String(index + 1), ...(index % 2 === 1 && { articleCode: 'BU-IS', unit: 'rm' }) }),
  );
}

async function pullTransports(scenario: Scenario) {
  const aggregates = await listHubOrders(scenario);
  return aggregates.map(({ order }) => order).filter(({ type }) => type === 'transport');
}

/** Creates a transport of 100 fm that haulier B delivered with 55.5 fm, flagged for a late note of haulier A. */
async function createFlaggedShortDelivery(scenario: Scenario) {
  const { dispatcher, driverA, driverB } = scenario.users;
  const { order } = await scenario.pullOrder(await scenario.createAcceptedTransport());
  const orderId = order.id;
  const target = buildHaulierTarget(scenario.hauliers.b);
  await scenario.applyChanges(dispatcher, { kind: 'dispatchTransport', orderId, target });
  await scenario.applyChanges(driverA, buildNote(orderId));
  await scenario.applyChanges(
    driverB,
    { kind: 'acceptAssignment', orderId },
    ...buildDeliveredLoad(order, { quantity: 55.5, isLast: true }),
  );
}

test('the board shows all six queues with their totals (tablet landscape)', async ({ scenario, openApp }) => {
  await scenario.createHarvestedOrder({ lines: buildPiles(3) });
  const declinedId = await scenario.createTransport({ quantity: 11 });
  await scenario.applyChanges(scenario.users.driverA, {
    kind: 'declineOrder',
    orderId: declinedId,
    note: 'No truck',
  });
  await scenario.createTransport({ quantity: 22 });
  await scenario.createTransport({ quantity: 33, target: EXCHANGE_TARGET });
  await scenario.createAcceptedTransport({ quantity: 44 });
  await scenario.createDeliveredTransport({ quantity: 55 });
  const page = await openApp(scenario.users.dispatcher, { size: 'landscape' });

  await openTab(page, 'Dispatch');

  const headers = page.getByTestId(/^queue-header/);
  await expect(headers).toContainText([
    /3Ready timber200 fm100 rm/,
    /1Needs a haulier11 fm/,
    /1Awaiting answer22 fm/,
    /1On the exchange33 fm/,
    /1Under way44 fm/,
    /1Delivered55 fm/,
  ]);
  await expect(headers.last()).toBeInViewport({ ratio: 1 });
  await expect(page.getByTestId('queue-unassigned')).toContainText('Declined');
});

test('search and the overdue filter narrow the board (tablet portrait)', async ({ scenario, openApp }) => {
  await scenario.createTransport({ locationId: scenario.locations.pickup.id });
  await scenario.createTransport(PAST_WINDOW);
  const page = await openApp(scenario.users.dispatcher, { size: 'portrait' });
  await openTab(page, 'Dispatch');
  await page.getByRole('radio', { name: 'Awaiting answer (2)' }).click();
  await expect(getCards(page)).toHaveText([/Müllerschlag.*Overdue/s, /Eichberg/]);

  await page.getByRole('searchbox').fill('eichberg');
  await expect(getCards(page)).toHaveText([/Eichberg/]);

  await page.getByRole('searchbox').clear();
  await page.getByRole('checkbox', { name: 'Overdue (1)' }).click();
  await expect(getCards(page)).toHaveText([/Müllerschlag/]);
});

test('rotating a tablet keeps the open order and the checked cards', async ({ scenario, openApp }) => {
  await scenario.createTransport({ quantity: 22 });
  await scenario.createTransport({ quantity: 33 });
  const page = await openApp(scenario.users.dispatcher, { size: 'landscape' });
  await openTab(page, 'Dispatch');
  await page.getByRole('checkbox', { name: '22 fm' }).click();
  await getCards(page).getByRole('button', { name: '33 fm' }).click();

  for (const size of ['portrait', 'landscape'] as const) {
    await resizeWindow(page, size);
    await expect(getOrderOverview(page)).toContainText('33 fm');
    await expect(page.getByRole('checkbox', { name: '22 fm' })).toBeChecked();
  }
});

for (const size of ['landscape', 'portrait'] as const) {
  test(`20 ready piles go to one haulier in at most 8 taps (tablet ${size})`, async ({
    scenario,
    openApp,
  }) => {
    await scenario.createHarvestedOrder({ lines: buildPiles(20) });
    const page = await openApp(scenario.users.dispatcher, { size });
    const tapCounter = await page.evaluateHandle(() => {
      const counter = { tapCount: 0 };
      document.addEventListener('pointerdown', () => counter.tapCount++, { capture: true });
      return counter;
    });

    await openTab(page, 'Dispatch');
    await getSelectAll(page, 'Ready timber').click();
    await pressButton(page, 'Assign');
    await pickOption(page, 'Spruce sawlogs', scenario.locations.mill.name);
    await page.getByRole('radio', { name: scenario.hauliers.b.name }).click();
    await pressButton(page, 'Assign 20 orders');

    await expect(getShownText(page, '20 orders assigned')).toBeVisible();
    expect((await tapCounter.jsonValue()).tapCount).toBeLessThanOrEqual(8);
    await waitUntilSynced(page);
    const expectedOrder = { status: 'assigned', haulierId: scenario.hauliers.b.id, quantity: 100 };
    expect(await pullTransports(scenario)).toMatchObject(Array(20).fill(expectedOrder));
  });
}

test('a bulk posting made offline reports each order once the hub has answered (tablet landscape)', async ({
  scenario,
  openApp,
}) => {
  await scenario.createTransport();
  await scenario.createHarvestedOrder({ lines: [buildPile({ number: 'A' })] });
  const { orderId } = await scenario.createHarvestedOrder({ lines: [buildPile({ number: 'B' })] });
  const page = await openApp(scenario.users.dispatcher, { size: 'landscape' });
  await setOffline(page, true);
  await scenario.applyChanges(scenario.users.dispatcher, {
    kind: 'cancelOrder',
    orderId,
    note: 'Sold at the roadside',
  });
  await openTab(page, 'Dispatch');
  await getSelectAll(page, 'Ready timber').click();
  await pressButton(page, 'Post');
  await expect(getShownText(page, 'same as last time')).toBeVisible();

  await pressButton(page, 'Post 2 orders');
  const results = page.getByTestId('bulk-item');
  await expect(results).toContainText(['Queued', 'Queued']);
  await setOffline(page, false);

  await expect(getShownText(page, '1 order posted')).toBeVisible();
  await expect(results.filter({ hasText: 'Pile A' })).toContainText('Synced');
  await expect(results.filter({ hasText: 'Pile B' })).toContainText('Failed');
});

test('a bulk posting of five piles is sent as a gzip request (tablet landscape)', async ({
  scenario,
  openApp,
}) => {
  await scenario.createTransport();
  await scenario.createHarvestedOrder({ lines: [...'ABCDE'].map((number) => buildPile({ number })) });
  const page = await openApp(scenario.users.dispatcher, { size: 'landscape' });
  await openTab(page, 'Dispatch');
  await getSelectAll(page, 'Ready timber').click();
  await pressButton(page, 'Post');
  await expect(getShownText(page, 'same as last time')).toBeVisible();

  const [response] = await Promise.all([
    page.waitForResponse((candidate) => candidate.request().headers()['content-encoding'] === 'gzip'),
    pressButton(page, 'Post 5 orders'),
  ]);

  expect(response.status()).toBe(200);
  await expect(getShownText(page, '5 orders posted')).toBeVisible();
});

test('bulk rescheduling says first that a haulier must confirm again (tablet portrait)', async ({
  scenario,
  openApp,
}) => {
  await scenario.createAcceptedTransport();
  await scenario.createAcceptedTransport();
  const page = await openApp(scenario.users.dispatcher, { size: 'portrait' });
  await openTab(page, 'Dispatch');
  await page.getByRole('radio', { name: 'Under way' }).click();
  await getSelectAll(page, 'Under way').click();
  await pressButton(page, 'Reschedule');
  await page.getByRole('radio', { name: 'Tomorrow' }).click();
  await expect(getShownText(page, '2 accepted orders must be confirmed again')).toBeVisible();

  await pressButton(page, 'Reschedule 2 orders');

  const expectedOrder = { status: 'assigned', plannedEnd: getDateInDays(1) };
  await expect.poll(() => pullTransports(scenario)).toMatchObject([expectedOrder, expectedOrder]);
});

test('the results of bulk rescheduling never show the previous state (tablet landscape)', async ({
  scenario,
  openApp,
}) => {
  await scenario.createTransport();
  const page = await openApp(scenario.users.dispatcher, { size: 'landscape' });
  await setOffline(page, true);
  await openTab(page, 'Dispatch');
  await getSelectAll(page, 'Awaiting answer').click();
  await pressButton(page, 'Reschedule');
  await page.getByRole('radio', { name: 'Tomorrow' }).click();
  const renderedTexts = await page.evaluateHandle(() => {
    const texts: string[] = [];
    const recordText = () =>
      texts.push(document.querySelector('[data-testid="bulk-item"]')?.textContent ?? '');
    new MutationObserver(recordText).observe(document.body, {
      subtree: true,
      childList: true,
      characterData: true,
    });
    return texts;
  });

  await pressButton(page, 'Reschedule 1 order');

  await expect(page.getByTestId('bulk-item')).toContainText('Queued');
  expect((await renderedTexts.jsonValue()).join()).not.toContain('Synced');
});

test('bulk closing leaves out an order that is not delivered (tablet landscape)', async ({
  scenario,
  openApp,
}) => {
  await scenario.createDeliveredTransport();
  await scenario.createAcceptedTransport();
  const page = await openApp(scenario.users.dispatcher, { size: 'landscape' });
  await openTab(page, 'Dispatch');
  await getSelectAll(page, 'Delivered').click();
  await getSelectAll(page, 'Under way').click();
  await pressButton(page, 'Close orders');

  await pressButton(page, 'Close 1 order');

  await expect(page.getByTestId('bulk-item')).toContainText(['Left out', 'Closed']);
});

test("the bulk actions replace the open order's next step (tablet portrait)", async ({
  scenario,
  openApp,
}) => {
  await scenario.createDeliveredTransport();
  const page = await openApp(scenario.users.dispatcher, { size: 'portrait' });
  const closeButtons = page.getByRole('button', { name: /^Close orders?$/ });
  await openTab(page, 'Dispatch');
  await page.getByRole('radio', { name: 'Delivered' }).click();
  await expect(closeButtons).toHaveAccessibleName('Close order');

  await getSelectAll(page, 'Delivered').click();

  await expect(closeButtons).toHaveText(['Close orders']);
});

test('select all posts every incomplete draft, also beyond the loaded page (phone)', async ({
  scenario,
  openApp,
}) => {
  const drafts = Array.from({ length: 18 }, () =>
    buildTransportDraft(scenario, { destinationId: null, ...PAST_WINDOW }),
  );
  await scenario.applyChanges(scenario.users.dispatcher, ...drafts);
  const page = await openApp(scenario.users.dispatcher);
  await pressButton(page, 'Needs a haulier: 18');
  await getSelectAll(page, 'Needs a haulier').click();
  await pressButton(page, 'Post');
  await pickOption(page, 'Spruce sawlogs', scenario.locations.mill.name);

  await pressButton(page, 'Post 18 orders');

  const expectedOrder = {
    status: 'posted',
    destinationId: scenario.locations.mill.id,
    plannedStart: getDateInDays(0),
  };
  await expect.poll(() => pullTransports(scenario)).toMatchObject(Array(18).fill(expectedOrder));
});

test('bulk assigning to the same haulier renews only an ended window (tablet landscape)', async ({
  scenario,
  openApp,
}) => {
  const overdueId = await scenario.createAcceptedTransport(PAST_WINDOW);
  await scenario.createAcceptedTransport();
  const page = await openApp(scenario.users.dispatcher, { size: 'landscape' });
  await openTab(page, 'Dispatch');
  await getSelectAll(page, 'Under way').click();
  await pressButton(page, 'Assign');
  await page.getByRole('radio', { name: 'Tomorrow' }).click();
  await page.getByRole('radio', { name: scenario.hauliers.a.name }).click();
  await expect(getShownText(page, '1 accepted order must be confirmed again')).toBeVisible();

  await pressButton(page, 'Assign 1 order');

  await expect
    .poll(async () => (await scenario.pullOrder(overdueId)).order)
    .toMatchObject({ haulierId: scenario.hauliers.a.id, plannedEnd: getDateInDays(1) });
});

test('the Delivered queue totals the hauled quantity (tablet landscape)', async ({ scenario, openApp }) => {
  await createFlaggedShortDelivery(scenario);
  const page = await openApp(scenario.users.dispatcher, { size: 'landscape' });

  await openTab(page, 'Dispatch');

  await expect(page.getByTestId('queue-header-delivered')).toContainText('55.5 fm');
});

for (const { cause, warning, itemText } of [
  {
    cause: 'a shortfall',
    warning: /less than was ordered/,
    itemText: /Less than the 100 fm ordered.*55\.5 fm/,
  },
  { cause: 'late work to review', warning: /still to review/, itemText: /To review/ },
]) {
  test(`bulk closing warns of ${cause} (tablet landscape)`, async ({ scenario, openApp }) => {
    await createFlaggedShortDelivery(scenario);
    const page = await openApp(scenario.users.dispatcher, { size: 'landscape' });
    await openTab(page, 'Dispatch');
    await getSelectAll(page, 'Delivered').click();

    await pressButton(page, 'Close orders');

    await expect(getShownText(page, warning)).toBeVisible();
    await expect(page.getByTestId('bulk-item')).toContainText(itemText);
  });
}

for (const { size, closeLabel } of [
  { size: 'phone', closeLabel: 'Back' },
  { size: 'portrait', closeLabel: 'Close details' },
] as const) {
  test(`closing an order opened from To review returns to that list (${size})`, async ({
    scenario,
    openApp,
  }) => {
    await createFlaggedShortDelivery(scenario);
    const page = await openApp(scenario.users.dispatcher, { size });
    await openTab(page, 'Dispatch');
    await pressButton(page, 'To review (1)');
    await getShownByTestId(page, 'detail-pane').getByTestId('order-row').click();
    await getOrderOverview(page).waitFor();

    await pressButton(page, closeLabel);

    await expect(page.getByRole('heading', { name: 'To review' })).toBeVisible();
    await expect(getShownByTestId(page, 'detail-pane').getByTestId('order-row')).toHaveCount(1);
  });
}

test('the selection can be cleared beside an open order (tablet landscape)', async ({
  scenario,
  openApp,
}) => {
  await scenario.createTransport();
  const page = await openApp(scenario.users.dispatcher, { size: 'landscape' });
  await openTab(page, 'Dispatch');
  await getSelectAll(page, 'Awaiting answer').click();
  await getCards(page).getByRole('button').first().click();
  await getOrderOverview(page).waitFor();

  await pressButton(page, 'Clear selection');

  await expect(page.getByTestId('bulk-action-bar')).toBeHidden();
});
