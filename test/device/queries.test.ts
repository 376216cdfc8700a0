import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { buildFeedback, buildNote, buildPile, getDateInDays } from '../support/change-builders';
import {
  hub,
  scenario,
  sendFellingOrder,
  sendTransport,
  setUpHub,
  startDevice,
  startOfflineDevice,
} from './device-fixture';

setUpHub();

test("a haulier's row names records that are not in their master data", async () => {
  await scenario.createTransport();
  const device = await startDevice(scenario.users.driverA);

  expect(await device.services.queries.listOrderRows({ scope: 'assignedToMe' })).toMatchObject([
    {
      locationName: 'Müllerschlag',
      destinationName: 'Sägewerk Talmühle',
      organisationName: 'Forstverein Tannberg',
      woodType: 'Spruce',
      draftAction: null,
    },
  ]);
});

test('the article filter also matches a pile of an unplanned article', async () => {
  const { orderId } = await scenario.createHarvestedOrder({
    lines: [buildPile({ articleCode: 'BU-IS', unit: 'rm' })],
  });
  await scenario.createFellingOrder();
  const device = await startDevice(scenario.users.client);

  expect(await device.listOrderIds({ articleCode: 'BU-IS' })).toEqual([orderId]);
});

test('the date filter matches a window that overlaps it by one day', async () => {
  const orderId = await scenario.createFellingOrder({
    plannedStart: getDateInDays(1),
    plannedEnd: getDateInDays(5),
  });
  await scenario.createFellingOrder({ plannedStart: getDateInDays(1), plannedEnd: getDateInDays(4) });
  await scenario.createFellingOrder({ plannedStart: getDateInDays(10), plannedEnd: getDateInDays(12) });
  const device = await startDevice(scenario.users.client);

  expect(await device.listOrderIds({ dateFrom: getDateInDays(5), dateTo: getDateInDays(9) })).toEqual([
    orderId,
  ]);
});

test.each([
  { name: 'reported', entry: { quantityDone: 0, hours: 8 }, expectedCount: 0 },
  { name: 'cleared', entry: { quantityDone: 0, hours: 0 }, expectedCount: 1 },
])('$expectedCount orders lack feedback on a $name day', async ({ entry, expectedCount }) => {
  const { order, lines } = await scenario.pullOrder(await scenario.createFellingOrder());
  const device = await startOfflineDevice(scenario.users.forester);
  await device.submitChanges(
    buildFeedback(order.id, lines[0].id),
    buildFeedback(order.id, lines[0].id, entry),
  );

  expect(await device.listOrderIds({ lacksFeedbackOn: getDateInDays(0) })).toHaveLength(expectedCount);
});

test('pages follow the sort column', async () => {
  for (const quantity of [30, 10, 40, 20]) await scenario.createFellingOrder({ quantity });
  const device = await startDevice(scenario.users.client);

  const page = await device.services.queries.listOrderRows(
    {},
    { sort: { column: 'quantity', direction: 'desc' }, limit: 2, offset: 1 },
  );

  expect(page.map(({ quantity }) => quantity)).toEqual([30, 20]);
});

test('totals leave out split parents and keep units apart', async () => {
  const orderId = await scenario.createTransport({ quantity: 0.3 });
  await scenario.createTransport({
    lines: [{ id: randomUUID(), articleCode: 'BU-IS', quantity: 40, unit: 'rm' }],
  });
  const device = await startOfflineDevice(scenario.users.dispatcher);
  const parts = [0.1, 0.2].map((quantity) => ({
    id: randomUUID(),
    quantity,
    deliveryNumber: null,
    target: null,
  }));
  await device.submitChanges({ kind: 'splitOrder', orderId, parts });

  expect(await device.services.queries.listOrderTotals({})).toMatchObject([
    { status: 'assigned', unit: 'fm', orderCount: 2, quantity: 0.3 },
    { status: 'assigned', unit: 'rm', orderCount: 1, quantity: 40 },
  ]);
});

test('ready timber counts a request that is still queued', async () => {
  const { source } = await scenario.createHarvestedOrder();
  await scenario.createDeliveredTransport({ source, quantity: 25 });
  const device = await startOfflineDevice(scenario.users.dispatcher);
  await sendTransport(device, { source, quantity: 60 });

  expect(await device.services.queries.listReadyPiles({})).toMatchObject([
    { locationName: 'Müllerschlag', balance: { reported: 100, hauled: 25, requested: 60, remaining: 15 } },
  ]);
});

test('a pile returns to ready timber when another user cancels its transport', async () => {
  const { source } = await scenario.createHarvestedOrder();
  const orderId = await scenario.createTransport({ source });
  const device = await startDevice(scenario.users.client);
  expect(await device.services.queries.listPileTotals({})).toEqual([]);

  await scenario.applyChanges(scenario.users.dispatcher, { kind: 'cancelOrder', orderId });
  await device.syncNow();

  expect(await device.services.queries.listPileTotals({})).toEqual([
    { unit: 'fm', pileCount: 1, quantity: 100 },
  ]);
});

test('the last destination of an article is suggested, and a deactivated haulier is not', async () => {
  await scenario.createTransport();
  await hub.saveMasterData({ hauliers: [{ ...scenario.hauliers.a, active: false }] });
  const device = await startDevice(scenario.users.dispatcher);

  expect(await device.services.queries.findTransportSuggestion('FI-SG')).toEqual({
    destinationId: scenario.locations.mill.id,
    haulierId: null,
  });
});

test("neither the first pull nor the user's own changes mark an order unread", async () => {
  const { orderId } = await scenario.createHarvestedOrder();
  const device = await startDevice(scenario.users.client);
  await sendFellingOrder(device);
  await device.submitChanges(buildNote(orderId));
  await device.syncNow();

  expect(await device.listOrderIds({ isUnread: true })).toEqual([]);
});

test("another user's change marks an order unread until it is read", async () => {
  const orderId = await scenario.createFellingOrder();
  const device = await startDevice(scenario.users.client);
  await scenario.applyChanges(scenario.users.forester, buildNote(orderId));
  await device.syncNow();
  expect(await device.listOrderIds({ isUnread: true })).toEqual([orderId]);

  await device.services.commands.markOrderRead(orderId);

  expect(await device.listOrderIds({ isUnread: true })).toEqual([]);
});

test('a query that is aborted while it waits in the queue runs no SQL', async () => {
  const device = await startDevice(scenario.users.client);
  const operations: string[] = [];
  device.interceptStorage = (operation) => void operations.push(operation);
  const controller = new AbortController();

  const orderCount = device.services.createAbortableQueries(controller.signal).countOrders({});
  controller.abort();

  await expect(orderCount).rejects.toThrow();
  expect(operations.filter((operation) => operation.includes('order_rows'))).toEqual([]);
});
