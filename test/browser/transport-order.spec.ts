import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { buildAmendChange } from '@stammweg/domain';
import { buildPile, getDateInDays } from '../support/change-builders';
import { openTab } from './support/app-actions';
import { CHECK_SIZES } from './support/app-devices';
import {
  confirmDialog,
  getShownByTestId,
  getShownText,
  pickOption,
  pressButton,
  waitForToast,
} from './support/controls';
import { expect, test } from './support/fixtures';
import { chooseOrderAction, getOrderOverview, getOrderRows, openOrder } from './support/order-actions';
import { getPileCards } from './support/transport-actions';

async function openCopyInForm(page: Page, orderNumber: string) {
  await openOrder(page, orderNumber);
  await chooseOrderAction(page, 'Copy order');
  await pressButton(page, 'Review and send');
}

for (const { size, device } of CHECK_SIZES) {
  test(`check 4: a split is refused until its parts add up (${device})`, async ({ scenario, openApp }) => {
    const orderId = await scenario.createTransport();
    const session = await scenario.getSession(scenario.users.dispatcher);
    const page = await openApp(scenario.users.dispatcher, { size });
    await openOrder(page, 'Müllerschlag');
    await chooseOrderAction(page, 'Split order');
    await page.getByRole('textbox', { name: 'Part 1' }).fill('60');
    await page.getByRole('textbox', { name: 'Part 2' }).fill('30');
    await expect(getShownText(page, '10 fm left to distribute')).toBeVisible();
    await pressButton(page, 'Save');
    await expect(page.getByRole('alert').filter({ hasText: 'The parts must add up' })).toBeVisible();
    await waitForToast(page, 'The parts must add up');

    await page.getByRole('textbox', { name: 'Part 2' }).fill('40');
    await pressButton(page, 'Save');

    async function pullChildQuantities() {
      await session.sync();
      const children = [...session.orders.values()].filter(({ order }) => order.parentOrderId === orderId);
      return children.map(({ order }) => order.quantity).sort();
    }
    await expect.poll(pullChildQuantities).toEqual([40, 60]);
  });

  test(`check 5: the copy of a delivered order is a draft without a delivery number (${device})`, async ({
    scenario,
    openApp,
  }) => {
    const { order } = await scenario.pullOrder(await scenario.createDeliveredTransport());
    const page = await openApp(scenario.users.dispatcher, { size });
    await openTab(page, 'DeliveryNumbers');
    await pressButton(page, 'Reserve');
    await waitForToast(page, '10 numbers reserved');
    await openOrder(page, 'Müllerschlag');
    await expect(getOrderOverview(page)).toContainText(order.deliveryNumber!);

    await chooseOrderAction(page, 'Copy order');

    await expect(getOrderOverview(page)).toContainText('Draft');
    await expect(page.getByRole('heading', { name: 'Müllerschlag' })).toBeVisible();
    await expect(getOrderOverview(page)).toContainText('Spruce sawlogs');
    await expect(getOrderOverview(page)).not.toContainText(/\d{7}/);
  });

  test(`check 6: a cancelled order shows as cancelled in the haulier's list (${device})`, async ({
    scenario,
    openApp,
  }) => {
    await scenario.createTransport();
    const [dispatcherPage, driverPage] = await Promise.all([
      openApp(scenario.users.dispatcher, { size }),
      openApp(scenario.users.driverA, { size }),
    ]);
    await openTab(driverPage, 'Orders');
    await expect(getOrderRows(driverPage)).toContainText('Assigned');

    await openOrder(dispatcherPage, 'Müllerschlag');
    await chooseOrderAction(dispatcherPage, 'Cancel order');
    await confirmDialog(dispatcherPage, 'Cancel order', 'The mill is full');

    await expect(getOrderOverview(dispatcherPage)).toContainText('Cancelled');
    await expect(getOrderRows(driverPage)).toContainText('Cancelled');
  });
}

test('amending, reassigning, posting and withdrawing each reach the timeline with who and why', async ({
  scenario,
  openApp,
}) => {
  await scenario.createAcceptedTransport();
  const page = await openApp(scenario.users.dispatcher);
  const timeline = getShownByTestId(page, 'timeline');
  await openOrder(page, 'Müllerschlag');

  await chooseOrderAction(page, 'Edit order');
  await expect(getShownText(page, 'the haulier must confirm again')).toBeVisible();
  await page.getByRole('textbox', { name: 'Quantity' }).fill('80');
  await page.getByRole('textbox', { name: 'Reason' }).fill('Measured again');
  await pressButton(page, 'Save changes');
  await expect(getOrderOverview(page)).toContainText('Assigned');
  await expect(timeline).toContainText(/Changed.*Doris Lang.*Measured again/);

  await chooseOrderAction(page, 'Reassign');
  await page.getByRole('radio', { name: 'Bauer' }).click();
  await page.getByRole('textbox', { name: 'Reason' }).fill('Crane broken');
  await pressButton(page, 'Reassign');
  await expect(getOrderOverview(page)).toContainText('Bauer');
  await expect(timeline).toContainText(/Withdrawn.*Doris Lang.*Crane broken/);

  await chooseOrderAction(page, 'Post to the exchange');
  await confirmDialog(page, 'Post', 'No answer');
  await expect(getOrderOverview(page)).toContainText('Posted');
  await expect(timeline).toContainText('No answer');

  await chooseOrderAction(page, 'Withdraw');
  await confirmDialog(page, 'Withdraw', 'Road closed');
  await expect(getOrderOverview(page)).toContainText('Draft');
  await expect(timeline).toContainText('Road closed');
});

test('a haulier who must confirm again is told what changed', async ({ scenario, openApp }) => {
  const aggregate = await scenario.pullOrder(await scenario.createAcceptedTransport());
  await scenario.applyChanges(
    scenario.users.dispatcher,
    buildAmendChange(aggregate, { plannedEnd: getDateInDays(30) })!,
  );
  const page = await openApp(scenario.users.driverA);

  await openOrder(page, 'Müllerschlag');

  await expect(getShownText(page, 'Planned end. Check the order')).toBeVisible();
});

test('the copy of a transport warns that it is not linked to the ready pile at its site', async ({
  scenario,
  openApp,
}) => {
  const { source } = await scenario.createHarvestedOrder();
  const { order } = await scenario.pullOrder(await scenario.createTransport({ source, quantity: 20 }));
  const page = await openApp(scenario.users.client);

  await openCopyInForm(page, order.number!);

  await expect(getShownText(page, 'This request names no pile')).toBeVisible();
});

test('the copy of a transport keeps its quantity when it gets a pile of its article', async ({
  scenario,
  openApp,
}) => {
  const { source } = await scenario.createHarvestedOrder();
  const { order } = await scenario.pullOrder(await scenario.createTransport({ source, quantity: 20 }));
  const page = await openApp(scenario.users.dispatcher);
  await openCopyInForm(page, order.number!);

  await pickOption(page, 'Pile', 'Müllerschlag');

  await expect(getShownText(page, /80 fm available/)).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Quantity' })).toHaveValue('20');
});

test('the copy of a transport has a preset destination after it gets a pile of another article', async ({
  scenario,
  openApp,
}) => {
  const { order } = await scenario.pullOrder(await scenario.createTransport());
  await scenario.createTransport({
    lines: [{ id: randomUUID(), articleCode: 'BU-IS', quantity: 30, unit: 'rm' }],
  });
  await scenario.createHarvestedOrder({ lines: [buildPile({ articleCode: 'BU-IS', unit: 'rm' })] });
  const page = await openApp(scenario.users.dispatcher);
  await openCopyInForm(page, order.number!);

  await pickOption(page, 'Pile', 'Müllerschlag');
  await pressButton(page, 'Next');

  await expect(page.getByRole('button', { name: 'Destination:' })).toContainText(
    scenario.locations.mill.name,
  );
});

test('the copy of a transport is deducted from the pile that its form selects', async ({
  scenario,
  openApp,
}) => {
  const { source } = await scenario.createHarvestedOrder();
  const { order } = await scenario.pullOrder(await scenario.createTransport({ source, quantity: 20 }));
  const page = await openApp(scenario.users.dispatcher);
  await openCopyInForm(page, order.number!);

  await pickOption(page, 'Pile', 'Müllerschlag');
  await page.getByRole('textbox', { name: 'Quantity' }).fill('35');
  await pressButton(page, 'Save as a draft');
  await waitForToast(page, 'Draft saved');

  await pressButton(page, 'Back');
  await openTab(page, 'Timber');
  await expect(getPileCards(page)).toContainText('45 fm');
});

test('the copy of a transport drops a typed EUDR reference when it gets a pile', async ({
  scenario,
  openApp,
}) => {
  const { source } = await scenario.createHarvestedOrder();
  const { order } = await scenario.pullOrder(await scenario.createTransport({ source, quantity: 20 }));
  const page = await openApp(scenario.users.dispatcher, { size: 'portrait' });
  await openCopyInForm(page, order.number!);
  await pressButton(page, 'Next');
  await page.getByRole('textbox', { name: 'EUDR reference' }).fill('26DETYPED00001');
  await expect(getShownText(page, '26DETYPED00001')).toBeVisible();
  await pressButton(page, 'Back');

  await pickOption(page, 'Pile', 'Müllerschlag');

  await expect(getShownText(page, /80 fm available/)).toBeVisible();
  await expect(getShownText(page, '26DETYPED00001')).toBeHidden();
});
