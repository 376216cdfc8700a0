import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { buildAmendChange, getOrderFields } from '@stammweg/domain';
import {
  buildDeliveredLoad,
  buildFeedback,
  buildHarvestReport,
  buildItem,
  buildNote,
  getDateInDays,
} from '../support/change-builders';
import { setOffline, waitUntilSynced } from './support/app-actions';
import { confirmDialog, getShownByTestId, getShownText, pickDate, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { chooseOrderAction, getOrderOverview, openOrder } from './support/order-actions';

async function openOrderOffline(page: Page) {
  await setOffline(page, true);
  await openOrder(page, 'Müllerschlag');
}

async function sendQueuedChanges(page: Page) {
  await expect(getShownText(page, 'Saved on this device')).toBeVisible();
  await setOffline(page, false);
  await expect(getOrderOverview(page)).toContainText('Synced');
}

test('a forester schedules the work offline', async ({ scenario, openApp }) => {
  const orderId = await scenario.createFellingOrder();
  const page = await openApp(scenario.users.forester);
  await openOrderOffline(page);

  await page.getByRole('button', { name: 'Schedule work' }).click();
  await pickDate(page.getByRole('button', { name: /^Planned start/ }), getDateInDays(4));
  await page.getByRole('button', { name: 'Confirm dates' }).click();
  await sendQueuedChanges(page);

  expect((await scenario.pullOrder(orderId)).order).toMatchObject({
    status: 'scheduled',
    plannedStart: getDateInDays(4),
  });
});

test('a forester describes the work offline', async ({ scenario, openApp }) => {
  const orderId = await scenario.createFellingOrder();
  const page = await openApp(scenario.users.forester);
  await openOrderOffline(page);

  await page.getByRole('button', { name: 'Edit description' }).click();
  await page.getByRole('textbox', { name: 'Service description' }).fill('Cable yarding on the slope.');
  await page.getByRole('button', { name: 'Save' }).click();
  await sendQueuedChanges(page);

  expect((await scenario.pullOrder(orderId)).order.serviceDescription).toBe('Cable yarding on the slope.');
});

test('an order declined offline returns to the client with the reason', async ({ scenario, openApp }) => {
  await scenario.createFellingOrder();
  const foresterPage = await openApp(scenario.users.forester);
  await openOrderOffline(foresterPage);

  await chooseOrderAction(foresterPage, 'Decline order');
  await foresterPage.getByRole('textbox', { name: 'Reason' }).fill('No harvester is free.');
  await foresterPage.getByRole('button', { name: 'Decline order' }).click();
  await expect(foresterPage.getByTestId('toast')).toContainText('Order declined');
  await setOffline(foresterPage, false);
  await waitUntilSynced(foresterPage);

  const clientPage = await openApp(scenario.users.client);
  await openOrder(clientPage, 'Müllerschlag', 'Draft');
  await expect(getShownText(clientPage, '“No harvester is free.”')).toBeVisible();
  await expect(clientPage.getByRole('button', { name: 'Complete and send' })).toBeVisible();
});

test('a second feedback for the day replaces the first, and warns above the planned quantity', async ({
  scenario,
  openApp,
}) => {
  const orderId = await scenario.createFellingOrder();
  const page = await openApp(scenario.users.forester);
  await openOrderOffline(page);
  await chooseOrderAction(page, 'Add daily feedback');
  await page.getByRole('textbox', { name: 'Quantity done' }).fill('40');
  await page.getByRole('textbox', { name: 'Hours' }).fill('7,5');
  await page.getByRole('button', { name: 'Save' }).click();

  await page.getByRole('button', { name: 'Add daily feedback' }).click();
  await expect(getShownText(page, /Saving replaces your entry for .*: 40 fm · 7\.5 h/)).toBeVisible();
  await page.getByRole('textbox', { name: 'Quantity done' }).fill('112');
  await expect(getShownText(page, '12 fm above the planned quantity')).toBeVisible();
  await page.getByRole('button', { name: 'Save' }).click();
  await sendQueuedChanges(page);

  expect(await scenario.pullOrder(orderId)).toMatchObject({
    order: { status: 'inProgress' },
    feedback: [{ quantityDone: 112, hours: 7.5 }],
  });
});

test('a cleared day is no longer listed in the daily feedback', async ({ scenario, openApp }) => {
  const { order, lines } = await scenario.pullOrder(await scenario.createFellingOrder());
  await scenario.applyChanges(
    scenario.users.forester,
    buildFeedback(order.id, lines[0].id, { quantityDone: 40 }),
    buildFeedback(order.id, lines[0].id, { quantityDone: 15, date: getDateInDays(-1) }),
  );
  const page = await openApp(scenario.users.forester);
  await openOrderOffline(page);
  await getShownByTestId(page, 'feedback-day').filter({ hasText: '15 fm' }).click();

  await pressButton(page, 'Clear this day’s entry');
  await confirmDialog(page, 'Clear entry');

  await expect(getShownByTestId(page, 'feedback-day')).toHaveText([/40 fm/]);
});

test('feedback on a line that was removed meanwhile can be cleared', async ({ scenario, openApp }) => {
  const aggregate = await scenario.pullOrder(await scenario.createFellingOrder());
  const page = await openApp(scenario.users.forester);
  await openOrderOffline(page);
  await chooseOrderAction(page, 'Add daily feedback');
  await page.getByRole('textbox', { name: 'Quantity done' }).fill('40');
  await pressButton(page, 'Save');
  const beechLine = {
    id: randomUUID(),
    articleCode: scenario.articles.beech.code,
    quantity: 90,
    unit: 'rm' as const,
  };
  await scenario.applyChanges(scenario.users.client, buildAmendChange(aggregate, { lines: [beechLine] })!);
  await setOffline(page, false);
  await confirmDialog(page, 'OK');
  await setOffline(page, true);
  await getShownByTestId(page, 'feedback-day').click();

  await pressButton(page, 'Clear this day’s entry');
  await confirmDialog(page, 'Clear entry');
  await sendQueuedChanges(page);

  expect((await scenario.pullOrder(aggregate.order.id)).feedback).toMatchObject([{ quantityDone: 0 }]);
});

test('a split order says that its harvest report arrived after the split', async ({ scenario, openApp }) => {
  const { order } = await scenario.pullOrder(await scenario.createFellingOrder(), scenario.users.forester);
  const parts = [60, 40].map((quantity) => ({
    id: randomUUID(),
    quantity,
    deliveryNumber: null,
    target: null,
  }));
  await scenario.applyChanges(scenario.users.client, { kind: 'splitOrder', orderId: order.id, parts });
  const forester = await scenario.getSession(scenario.users.forester);
  await forester.sync([buildItem(buildHarvestReport(order.id), order.version)]);
  const page = await openApp(scenario.users.dispatcher);

  await openOrder(page, 'Müllerschlag', '100 fm');

  await expect(getShownText(page, 'The harvest report arrived after the split.')).toBeVisible();
});

test('the timeline does not claim a new article for a new quantity', async ({ scenario, openApp }) => {
  const aggregate = await scenario.pullOrder(await scenario.createTransport());
  const lines = getOrderFields(aggregate).lines.map((line) => ({ ...line, quantity: 80 }));
  await scenario.applyChanges(scenario.users.dispatcher, buildAmendChange(aggregate, { lines })!);
  const page = await openApp(scenario.users.dispatcher);

  await openOrderOffline(page);

  await expect(getShownByTestId(page, 'timeline')).toContainText('Changed: Article or quantity');
});

test('a note written offline holds up to 2,000 characters', async ({ scenario, openApp }) => {
  const orderId = await scenario.createFellingOrder();
  const longestText = 'a'.repeat(2_000);
  const page = await openApp(scenario.users.forester);
  await openOrderOffline(page);
  await page.getByRole('button', { name: 'Add note' }).click();

  await page.getByRole('textbox', { name: 'Note' }).fill(`${longestText}a`);
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(getShownText(page, 'Use at most 2,000 characters.')).toBeVisible();
  await page.getByRole('textbox', { name: 'Note' }).fill(longestText);
  await page.getByRole('button', { name: 'Save' }).click();
  await sendQueuedChanges(page);

  expect((await scenario.pullOrder(orderId)).notes).toMatchObject([{ text: longestText }]);
});

test('a status update made offline reaches the timeline with its position', async ({ scenario, openApp }) => {
  const orderId = await scenario.createAcceptedTransport();
  const geolocation = { lat: 49.05, lng: 13.3 };
  const page = await openApp(scenario.users.driverA, { geolocation });
  await openOrderOffline(page);

  await chooseOrderAction(page, 'Status update');
  await page.getByRole('textbox', { name: 'What is happening?' }).fill('Fitting snow chains.');
  await page.getByRole('dialog').getByRole('button', { name: 'Send' }).click();
  await sendQueuedChanges(page);

  expect((await scenario.pullOrder(orderId)).events.at(-1)).toMatchObject({
    note: 'Fitting snow chains.',
    ...geolocation,
  });
});

test('sharing offline adds one partner and withdraws another', async ({ scenario, openApp }) => {
  const { forestService, partner } = scenario.organisations;
  const orderId = await scenario.createFellingOrder();
  await scenario.applyChanges(scenario.users.client, {
    kind: 'shareOrder',
    orderId,
    addedOrgIds: [forestService.id],
    removedOrgIds: [],
  });
  const page = await openApp(scenario.users.client);
  await openOrderOffline(page);

  await chooseOrderAction(page, 'Sharing');
  await page.getByRole('switch', { name: partner.name }).click();
  await page.getByRole('switch', { name: forestService.name }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await sendQueuedChanges(page);

  expect((await scenario.pullOrder(orderId)).order.sharedWithOrgIds).toEqual([partner.id]);
});

test('cancelling after work has started needs a reason', async ({ scenario, openApp }) => {
  const orderId = await scenario.createFellingOrder();
  const [line] = (await scenario.pullOrder(orderId)).lines;
  await scenario.applyChanges(scenario.users.forester, buildFeedback(orderId, line.id));
  const page = await openApp(scenario.users.dispatcher);
  await openOrderOffline(page);
  await chooseOrderAction(page, 'Cancel order');
  const confirmButton = page
    .getByRole('dialog', { name: /^Cancel order/ })
    .getByRole('button', { name: 'Cancel order' });

  await confirmButton.click();
  await expect(getShownText(page, 'Give a reason.')).toBeVisible();
  await page.getByRole('textbox', { name: 'Reason' }).fill('Storm warning.');
  await confirmButton.click();
  await sendQueuedChanges(page);

  expect((await scenario.pullOrder(orderId)).events.at(-1)).toMatchObject({
    status: 'cancelled',
    note: 'Storm warning.',
  });
});

test('a dispatcher marks late work as reviewed', async ({ scenario, openApp }) => {
  const orderId = await scenario.createFellingOrder();
  const foresterSession = await scenario.getSession(scenario.users.forester);
  await foresterSession.sync();
  await scenario.applyChanges(scenario.users.client, { kind: 'cancelOrder', orderId });
  await foresterSession.submitChanges([buildNote(orderId)]);
  const page = await openApp(scenario.users.dispatcher);
  await openOrderOffline(page);
  await expect(getShownByTestId(page, 'note')).toContainText('Arrived late');

  await page.getByRole('button', { name: 'Mark as reviewed' }).click();
  await sendQueuedChanges(page);

  expect((await scenario.pullOrder(orderId)).order.needsReview).toBe(false);
});

test('closing a short delivery names the hauled quantity', async ({ scenario, openApp }) => {
  const { order } = await scenario.pullOrder(await scenario.createAcceptedTransport({ quantity: 50 }));
  const lastLoad = buildDeliveredLoad(order, { quantity: 20, isLast: true });
  await scenario.applyChanges(scenario.users.driverA, ...lastLoad);
  const page = await openApp(scenario.users.dispatcher);
  await openOrder(page, order.number!);

  await pressButton(page, 'Close order');

  await expect(page.getByText('Only 20 fm of the 50 fm ordered were delivered.')).toBeVisible();
});

test('an open order whose window has ended is marked as overdue', async ({ scenario, openApp }) => {
  await scenario.createTransport({ plannedStart: getDateInDays(-5), plannedEnd: getDateInDays(-2) });
  const page = await openApp(scenario.users.driverA);

  await openOrder(page, 'Müllerschlag');

  await expect(getOrderOverview(page)).toContainText('Overdue');
});
