import { randomUUID } from 'node:crypto';
import type { OrderFilter, OrderPage } from '@stammweg/frontend/src/db/order-filter';
import { expect, test } from 'vitest';
import { buildFellingDraft, buildNote } from '../support/change-builders';
import type { TestDevice } from '../support/test-device';
import { hub, scenario, setUpHub, startDevice, startOfflineDevice } from './device-fixture';

setUpHub();

async function searchOrderIds(device: TestDevice, filter: OrderFilter, page: OrderPage = {}) {
  const { rows } = await device.services.queries.searchOrders(filter, page);
  return rows.map(({ id }) => id);
}

test.each(['müller', 'muller', 'MUELLER', 'lerschl', 'mül', 'mü'])(
  'the search %j finds the site Müllerschlag only',
  async (search) => {
    const orderId = await scenario.createFellingOrder();
    await scenario.createFellingOrder({ locationId: scenario.locations.pickup.id });
    const device = await startDevice(scenario.users.client);

    expect(await searchOrderIds(device, { search })).toEqual([orderId]);
  },
);

test('the search matches number, delivery number, haulier and unsent note text', async () => {
  const orderId = await scenario.createTransport();
  await scenario.createFellingOrder();
  const device = await startOfflineDevice(scenario.users.client);
  await device.submitChanges(buildNote(orderId, 'Straße gesperrt'));
  const { number, deliveryNumber } = (await device.requireOrder(orderId)).aggregate.order;

  for (const search of [number!, deliveryNumber!, 'adler', 'strasse', 'gesperrt müller']) {
    expect(await searchOrderIds(device, { search }), search).toEqual([orderId]);
  }
});

test('SQL wildcards and quotes in a search are plain text', async () => {
  await scenario.createFellingOrder();
  const device = await startDevice(scenario.users.client);

  for (const search of ['%', '_', "' OR 1 --", '?'])
    expect(await searchOrderIds(device, { search }), search).toEqual([]);
});

test('a search counts its matches by status, whichever statuses are listed', async () => {
  await scenario.createFellingOrder();
  await scenario.createTransport();
  await scenario.createFellingOrder({ locationId: scenario.locations.pickup.id });
  const device = await startDevice(scenario.users.client);

  const filter = { search: 'müller', displayStatuses: ['assigned' as const] };
  const { counts } = await device.services.queries.searchOrders(filter, {});
  expect(counts).toEqual({ countsByStatus: { received: 1, assigned: 1 }, matchCount: 1, unreadCount: 0 });
});

test('an unfiltered list counts closed orders beside the others', async () => {
  await scenario.createFellingOrder();
  const orderId = await scenario.createDeliveredTransport();
  const device = await startOfflineDevice(scenario.users.dispatcher);
  await device.submitChanges({ kind: 'closeOrder', orderId });

  const { counts } = await device.services.queries.searchOrders({}, {});
  expect(counts.countsByStatus).toEqual({ received: 1, closed: 1 });
});

test('an unfiltered list counts closed orders if there are no others', async () => {
  const orderId = await scenario.createDeliveredTransport();
  const device = await startOfflineDevice(scenario.users.dispatcher);
  await device.submitChanges({ kind: 'closeOrder', orderId });

  const { counts } = await device.services.queries.searchOrders({}, {});
  expect(counts.countsByStatus).toEqual({ closed: 1 });
});

test('a search with more than 1,000 matches counts them all', async () => {
  const device = await startOfflineDevice(scenario.users.client);
  await device.submitChanges(...Array.from({ length: 1_002 }, () => buildFellingDraft(scenario)));

  const { counts } = await device.services.queries.searchOrders({ search: 'müller' }, { limit: 1 });
  expect(counts.matchCount).toBe(1_002);
});

test('the search follows a renamed site', async () => {
  const orderId = await scenario.createFellingOrder();
  const device = await startDevice(scenario.users.client);
  await hub.saveMasterData({ locations: [{ ...scenario.locations.site, name: 'Fuchsgraben' }] });
  await device.syncNow();

  expect(await searchOrderIds(device, { search: 'fuchs' })).toEqual([orderId]);
  expect(await searchOrderIds(device, { search: 'müller' })).toEqual([]);
});

test('the first page of a search holds its newest matches', async () => {
  await scenario.createFellingOrder();
  const newerOrderId = await scenario.createFellingOrder();
  const device = await startDevice(scenario.users.client);

  expect(await searchOrderIds(device, { search: 'müller' }, { limit: 1 })).toEqual([newerOrderId]);
});

test('the first page of a sorted search is chosen from all matches', async () => {
  const smallerOrderId = await scenario.createTransport({ quantity: 10 });
  await scenario.createTransport({ quantity: 20 });
  const device = await startDevice(scenario.users.client);

  const page: OrderPage = { limit: 1, sort: { column: 'quantity', direction: 'asc' } };
  expect(await searchOrderIds(device, { search: 'müller' }, page)).toEqual([smallerOrderId]);
});

test('the first page of a search within a status is chosen from all matches', async () => {
  const receivedOrderId = await scenario.createFellingOrder();
  await scenario.createTransport();
  const device = await startDevice(scenario.users.client);

  const filter: OrderFilter = { search: 'müller', displayStatuses: ['received'] };
  expect(await searchOrderIds(device, filter, { limit: 1 })).toEqual([receivedOrderId]);
});

test('a search counts a split parent as split', async () => {
  const orderId = await scenario.createFellingOrder();
  const device = await startOfflineDevice(scenario.users.client);
  const parts = [60, 40].map((quantity) => ({
    id: randomUUID(),
    quantity,
    deliveryNumber: null,
    target: null,
  }));
  await device.submitChanges({ kind: 'splitOrder', orderId, parts });

  const { counts } = await device.services.queries.searchOrders({ search: 'müller' }, {});
  expect(counts).toMatchObject({ countsByStatus: { split: 1 }, matchCount: 3 });
});

test('a search counts only the unread orders that match', async () => {
  const device = await startDevice(scenario.users.forester);
  await scenario.createFellingOrder();
  await scenario.createFellingOrder({ locationId: scenario.locations.pickup.id });
  await device.syncNow();

  const { counts } = await device.services.queries.searchOrders({ search: 'müller' }, {});
  expect(counts.unreadCount).toBe(1);
});

test("a declined request's summary tells why it is a draft again", async () => {
  const orderId = await scenario.createTransport();
  await scenario.applyChanges(scenario.users.driverA, { kind: 'declineOrder', orderId, note: 'No truck' });
  const device = await startDevice(scenario.users.client);

  const summaries = await device.services.queries.listOrderSummaries({}, {});
  expect(summaries).toMatchObject([{ id: orderId, status: 'draft', draftAction: 'decline' }]);
});

test("a haulier's summary is not marked as their own order", async () => {
  await scenario.createTransport();
  const device = await startDevice(scenario.users.driverA);

  expect(await device.services.queries.listOrderSummaries({}, {})).toMatchObject([{ isOwn: false }]);
});
