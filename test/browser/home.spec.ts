import type { Page } from '@playwright/test';
import { postingExpiryJob } from '@stammweg/backend/src/exchange/exchange-jobs';
import { buildFeedback, buildLoad, EXCHANGE_TARGET, getDateInDays } from '../support/change-builders';
import { pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { getOrderRows } from './support/order-actions';

function getSection(page: Page, name: string) {
  return page.getByTestId(`home-section-${name}`);
}

test('Home shows a driver their work and the next step of the job under way', async ({
  scenario,
  openApp,
}) => {
  const { order } = await scenario.pullOrder(await scenario.createAcceptedTransport());
  await scenario.applyChanges(scenario.users.driverA, buildLoad(order));
  await scenario.createTransport({ quantity: 11 });
  await scenario.createAcceptedTransport({ quantity: 22, plannedStart: getDateInDays(0) });
  await scenario.createTransport({ quantity: 33, target: EXCHANGE_TARGET });

  const page = await openApp(scenario.users.driverA);

  await expect(getSection(page, 'jobsUnderWay').getByRole('button', { name: 'Depart' })).toBeVisible();
  await expect(getSection(page, 'toAnswer')).toContainText('11 fm');
  await expect(getSection(page, 'pickupsDue')).toContainText('22 fm');
  await expect(getSection(page, 'postings')).toContainText('33 fm');
});

test('Home counts what a forester has to schedule, report and release', async ({ scenario, openApp }) => {
  await scenario.createFellingOrder();
  await scenario.createHarvestedOrder();
  await scenario.createHarvestedOrder({ readyForPickup: false });
  for (const date of [getDateInDays(-1), getDateInDays(0)]) {
    const { order, lines } = await scenario.pullOrder(
      await scenario.createFellingOrder({ plannedStart: date }),
    );
    await scenario.applyChanges(scenario.users.forester, buildFeedback(order.id, lines[0].id, { date }));
  }

  const page = await openApp(scenario.users.forester);

  for (const name of ['To schedule: 1', 'Today’s sites: 2', 'Feedback missing: 1', 'Timber to release: 1']) {
    await expect(page.getByRole('button', { name })).toBeVisible();
  }
});

test('Home shows a dispatcher what needs attention (tablet)', async ({ scenario, openApp }) => {
  const orderId = await scenario.createTransport({ quantity: 11 });
  await scenario.applyChanges(scenario.users.driverA, { kind: 'declineOrder', orderId, note: 'No truck' });
  await scenario.createTransport({
    quantity: 22,
    plannedStart: getDateInDays(-5),
    plannedEnd: getDateInDays(-2),
  });
  await scenario.createDeliveredTransport({ quantity: 33 });
  await scenario.createHarvestedOrder();

  const page = await openApp(scenario.users.dispatcher, { size: 'landscape' });

  await expect(getSection(page, 'returned')).toContainText('11 fm');
  await expect(getSection(page, 'overdue')).toContainText('22 fm');
  await expect(getSection(page, 'delivered')).toContainText('33 fm');
  await expect(getSection(page, 'readyTimber')).toContainText('Pile 001');
});

test('Home shows an expired request once', async ({ servers, scenario, openApp }) => {
  const orderId = await scenario.createTransport({
    quantity: 11,
    target: EXCHANGE_TARGET,
    plannedStart: getDateInDays(-5),
    plannedEnd: getDateInDays(-2),
  });
  await postingExpiryJob.run(servers.hub.context, { orderId, dueAt: new Date().toISOString() });

  const page = await openApp(scenario.users.dispatcher);

  await expect(getSection(page, 'returned')).toContainText('11 fm');
  await expect(page.getByTestId('order-row')).toHaveCount(1);
});

test('a client’s tile opens the list that it counts', async ({ scenario, openApp }) => {
  await scenario.createFellingOrder();
  const orderId = await scenario.createFellingOrder({ quantity: 11 });
  await scenario.applyChanges(scenario.users.forester, { kind: 'declineOrder', orderId, note: 'Too steep' });
  const page = await openApp(scenario.users.client);

  await pressButton(page, 'Drafts and returned: 1');

  await expect(getOrderRows(page)).toHaveText([/11 fm.*Declined/]);
});
