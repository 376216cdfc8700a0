import type { Page } from '@playwright/test';
import { buildAmendChange } from '@stammweg/domain';
import { buildDeliveredLoad, buildHaulierTarget, buildLoad } from '../support/change-builders';
import { openTab, setOffline } from './support/app-actions';
import { confirmDialog, getShownByTestId, getShownText, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { getOrderOverview, openOrder } from './support/order-actions';
import { getPostingCards } from './support/transport-actions';

async function saveAndDeliverLoad(page: Page) {
  await pressButton(page, 'Save load');
  await pressButton(page, 'Depart');
  await pressButton(page, 'Confirm delivery');
}

test('a driver accepts and hauls a job of two loads offline', async ({ scenario, openApp }) => {
  const { source } = await scenario.createHarvestedOrder();
  const orderId = await scenario.createTransport({ source, quantity: 48.5 });
  const position = { lat: 49.0169, lng: 13.2353 };
  const page = await openApp(scenario.users.driverA, { geolocation: position });
  await setOffline(page, true);
  await openOrder(page, 'Müllerschlag');
  await expect(getShownByTestId(page, 'waypoint')).toContainText('4.7 km north-east49.04150° N, 13.28750° E');
  await pressButton(page, 'Accept');

  await pressButton(page, 'Record load');
  await pressButton(page, 'One more');
  await page.getByRole('textbox', { name: 'Number plate' }).fill('reg-aa 12');
  await saveAndDeliverLoad(page);
  await pressButton(page, 'Record load');
  await saveAndDeliverLoad(page);
  await expect(getOrderOverview(page)).toContainText('Delivered');
  await setOffline(page, false);

  await expect
    .poll(() => scenario.pullOrder(orderId))
    .toMatchObject({
      order: { status: 'delivered' },
      loads: [
        { quantity: 26, plate: 'REG-AA 12', isLast: false },
        { quantity: 22.5, plate: 'REG-AA 12', isLast: true },
      ],
      events: expect.arrayContaining([expect.objectContaining({ action: 'deliver', ...position })]),
    });
});

test("the next step follows the driver's own load when two trucks work one order", async ({
  scenario,
  openApp,
}) => {
  const { order } = await scenario.pullOrder(await scenario.createAcceptedTransport());
  await scenario.applyChanges(scenario.users.otherDriverA, buildLoad(order));
  await scenario.applyChanges(scenario.users.driverA, buildLoad(order));
  const page = await openApp(scenario.users.driverA, { permissions: [] });
  await openOrder(page, 'Müllerschlag');

  await pressButton(page, 'Report with a note');
  await confirmDialog(page, 'Send', 'Bridge is icy');

  await expect
    .poll(() => scenario.pullOrder(order.id))
    .toMatchObject({
      loads: [
        { userName: 'Agnes Roth', status: 'loading' },
        { userName: 'Anton Adler', status: 'inTransit' },
      ],
      events: expect.arrayContaining([expect.objectContaining({ note: 'Bridge is icy', lat: null })]),
    });
});

test('a driver corrects an arrived load and marks it as the last', async ({ scenario, openApp }) => {
  const { order } = await scenario.pullOrder(await scenario.createAcceptedTransport());
  await scenario.applyChanges(scenario.users.driverA, ...buildDeliveredLoad(order));
  const page = await openApp(scenario.users.driverA);
  await openOrder(page, 'Müllerschlag');

  await page.getByRole('button', { name: 'Correct' }).click();
  await pressButton(page, 'One less');
  await pressButton(page, 'Save load');
  await expect(getShownByTestId(page, 'load-row')).toContainText('24 fm');
  await pressButton(page, 'That was the last load');
  await confirmDialog(page, 'Finish job');

  await expect
    .poll(() => scenario.pullOrder(order.id))
    .toMatchObject({ order: { status: 'delivered' }, loads: [{ quantity: 24, isLast: true }] });
});

test('the confirmation for finishing a job names the hauled and the ordered quantity', async ({
  scenario,
  openApp,
}) => {
  const { order } = await scenario.pullOrder(await scenario.createAcceptedTransport({ quantity: 48 }));
  await scenario.applyChanges(scenario.users.driverA, ...buildDeliveredLoad(order));
  const page = await openApp(scenario.users.driverA);
  await openOrder(page, 'Müllerschlag');

  await pressButton(page, 'That was the last load');

  await expect(page.getByRole('dialog')).toContainText(/25 of 48 fm hauled.*cannot be reopened/);
});

test('an implausible load is saved only after a confirmation', async ({ scenario, openApp }) => {
  const orderId = await scenario.createAcceptedTransport();
  const page = await openApp(scenario.users.driverA);
  await openOrder(page, 'Müllerschlag');
  await pressButton(page, 'Record load');
  await page.getByRole('textbox', { name: 'Quantity' }).fill('280');
  await page.getByRole('textbox', { name: 'Number plate' }).fill('REG-AA 12');

  await pressButton(page, 'Save load');
  await page
    .getByRole('dialog', { name: '280 fm in one load?' })
    .getByRole('button', { name: 'Save load' })
    .click();

  await expect.poll(() => scenario.pullOrder(orderId)).toMatchObject({ loads: [{ quantity: 280 }] });
});

for (const { quantity, correctedQuantity, isLast } of [
  { quantity: 280, correctedQuantity: 28, isLast: false },
  { quantity: 30, correctedQuantity: 29.8, isLast: true },
]) {
  test(`correcting a last load from ${quantity} to ${correctedQuantity} of 30 fm sets isLast to ${isLast}`, async ({
    scenario,
    openApp,
  }) => {
    const { order } = await scenario.pullOrder(await scenario.createAcceptedTransport({ quantity: 30 }));
    await scenario.applyChanges(scenario.users.driverA, buildLoad(order, { quantity, isLast: true }));
    const page = await openApp(scenario.users.driverA);
    await openOrder(page, 'Müllerschlag');

    await page.getByRole('button', { name: 'Correct' }).click();
    await page.getByRole('textbox', { name: 'Quantity' }).fill(String(correctedQuantity));
    await pressButton(page, 'Save load');

    await expect
      .poll(() => scenario.pullOrder(order.id))
      .toMatchObject({ loads: [{ quantity: correctedQuantity, isLast }] });
  });
}

test('a load delivered offline keeps its mill when the destination was amended meanwhile', async ({
  scenario,
  servers,
  openApp,
}) => {
  const otherMill = { ...scenario.locations.mill, id: 'other-mill', name: 'Plattenwerk Ohetal' };
  await servers.hub.saveMasterData({ locations: [otherMill] });
  const aggregate = await scenario.pullOrder(await scenario.createAcceptedTransport());
  const page = await openApp(scenario.users.driverA);
  await openOrder(page, 'Müllerschlag');
  await setOffline(page, true);
  await pressButton(page, 'Record load');
  await page.getByRole('textbox', { name: 'Number plate' }).fill('REG-AA 12');
  await saveAndDeliverLoad(page);
  await expect(getShownByTestId(page, 'load-row')).toContainText('Delivered');
  await scenario.applyChanges(
    scenario.users.dispatcher,
    buildAmendChange(aggregate, { destinationId: otherMill.id })!,
  );

  await setOffline(page, false);
  const alert = page.getByRole('dialog', { name: 'This order changed while you were working on it' });
  await alert.getByRole('button', { name: 'OK' }).click();
  await getShownByTestId(page, 'load-row').getByRole('button', { name: 'Delivery note' }).click();

  await expect(page.getByTestId('delivery-note')).toContainText(scenario.locations.mill.name);
});

test('a driver whose order is cancelled with timber on board is told to call', async ({
  scenario,
  openApp,
}) => {
  const { order } = await scenario.pullOrder(await scenario.createAcceptedTransport());
  await scenario.applyChanges(scenario.users.driverA, buildLoad(order));
  await scenario.applyChanges(scenario.users.dispatcher, {
    kind: 'cancelOrder',
    orderId: order.id,
    note: 'Mill is full',
  });
  const page = await openApp(scenario.users.driverA);

  await openOrder(page, 'Müllerschlag');

  await expect(page.getByText('Call the sender')).toBeVisible();
});

test('a declined job with a fallback appears on the exchange', async ({ scenario, openApp }) => {
  await scenario.createTransport({
    target: buildHaulierTarget(scenario.hauliers.a, { fallbackToExchange: true }),
  });
  const [decliningPage, otherPage] = await Promise.all([
    openApp(scenario.users.driverA),
    openApp(scenario.users.driverB),
  ]);
  await openTab(otherPage, 'Exchange');

  await openOrder(decliningPage, 'Müllerschlag');
  await pressButton(decliningPage, 'Decline');
  await confirmDialog(decliningPage, 'Decline', 'No truck this week');

  await expect(getPostingCards(otherPage)).toContainText('100 fm');
});

test('a driver at the pile is told so instead of a distance', async ({ scenario, openApp }) => {
  const { source, pile } = await scenario.createHarvestedOrder();
  await scenario.createTransport({ source });
  const page = await openApp(scenario.users.driverA, { geolocation: { lat: pile.lat, lng: pile.lng } });

  await openOrder(page, 'Müllerschlag');

  await expect(getShownByTestId(page, 'waypoint')).toContainText('You are here');
});

test('a driver sees the service description without scrolling past the loads', async ({
  scenario,
  openApp,
}) => {
  const serviceDescription = 'The bridge takes 30 t at most.';
  await scenario.createDeliveredTransport({ serviceDescription });
  const page = await openApp(scenario.users.driverA, { size: 'phone' });

  await openOrder(page, 'Müllerschlag');

  const descriptionBox = await getShownText(page, serviceDescription).boundingBox();
  const loadBox = await getShownByTestId(page, 'load-row').boundingBox();
  expect(descriptionBox!.y).toBeLessThan(loadBox!.y);
});
