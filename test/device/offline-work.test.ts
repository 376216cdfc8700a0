import { randomUUID } from 'node:crypto';
import { buildAmendChange, type Change, type OrderAggregate } from '@stammweg/domain';
import { expect, test } from 'vitest';
import {
  buildDeliveredLoad,
  buildFeedback,
  buildHarvestReport,
  buildNote,
  EXCHANGE_TARGET,
  getDateInDays,
} from '../support/change-builders';
import type { Scenario } from '../support/scenario';
import { createJpeg } from '../support/test-jpeg';
import {
  buildDispatch,
  buildMapPin,
  scenario,
  sendFellingOrder,
  setUpHub,
  startDevice,
  startOfflineDevice,
} from './device-fixture';

setUpHub();

interface OfflineCase {
  name: string;
  user: keyof Scenario['users'];
  createOrder: () => Promise<string>;
  buildChanges: (orderId: string, aggregate: OrderAggregate) => Change[];
  expected: object;
}

const createFelling = () => scenario.createFellingOrder();
const createAssigned = () => scenario.createTransport();
const createAccepted = () => scenario.createAcceptedTransport();

// prettier-ignore
const OFFLINE_CASES: OfflineCase[] = [
  { name: 'an edit', user: 'client', createOrder: createFelling, expected: { order: { serviceDescription: 'Thinning' } },
    buildChanges: (_orderId, aggregate) => [buildAmendChange(aggregate, { serviceDescription: 'Thinning' })!] },
  { name: 'a note', user: 'forester', createOrder: createFelling, expected: { notes: [{ text: 'Wet' }] },
    buildChanges: (orderId) => [buildNote(orderId, 'Wet')] },
  { name: 'sharing', user: 'client', createOrder: createFelling, expected: { order: { sharedWithOrgIds: [expect.any(String)] } },
    buildChanges: (orderId) => [{ kind: 'shareOrder', orderId, addedOrgIds: [scenario.organisations.partner.id], removedOrgIds: [] }] },
  { name: 'a schedule', user: 'forester', createOrder: createFelling, expected: { order: { status: 'scheduled' } },
    buildChanges: (orderId) => [{ kind: 'scheduleWork', orderId, plannedStart: getDateInDays(2), plannedEnd: getDateInDays(3) }] },
  { name: 'daily feedback', user: 'forester', createOrder: createFelling, expected: { order: { status: 'inProgress' }, feedback: [{ hours: 8 }] },
    buildChanges: (orderId, { lines }) => [buildFeedback(orderId, lines[0].id)] },
  { name: 'a harvest report', user: 'forester', createOrder: createFelling, expected: { order: { status: 'harvested' } },
    buildChanges: (orderId) => [buildHarvestReport(orderId)] },
  { name: 'a release of timber', user: 'forester', expected: { report: { readyForPickup: true } },
    createOrder: async () => (await scenario.createHarvestedOrder({ readyForPickup: false })).orderId,
    buildChanges: (orderId) => [{ kind: 'releaseTimber', orderId }] },
  { name: 'a write-off', user: 'dispatcher', expected: { writeOffs: [{ quantity: 5 }] },
    createOrder: async () => (await scenario.createHarvestedOrder()).orderId,
    buildChanges: (orderId, { report }) => [{ kind: 'writeOffPile', orderId, pileId: report!.lines[0].id, quantity: 5 }] },
  { name: 'a posting', user: 'dispatcher', createOrder: createAssigned, expected: { order: { status: 'posted' } },
    buildChanges: (orderId) => [{ kind: 'dispatchTransport', orderId, target: EXCHANGE_TARGET }] },
  { name: 'a reassignment', user: 'dispatcher', createOrder: createAccepted, expected: { order: { status: 'assigned' } },
    buildChanges: (orderId) => [buildDispatch(orderId, scenario.hauliers.b)] },
  { name: 'a withdrawal', user: 'dispatcher', createOrder: createAssigned, expected: { order: { status: 'draft' } },
    buildChanges: (orderId) => [{ kind: 'withdrawTransport', orderId }] },
  { name: 'a split', user: 'dispatcher', createOrder: createAssigned, expected: { order: { isContainer: true } },
    buildChanges: (orderId) => [{ kind: 'splitOrder', orderId, parts: [60, 40].map((quantity) => ({ id: randomUUID(), quantity, deliveryNumber: null, target: null })) }] },
  { name: 'a cancellation', user: 'client', createOrder: createAssigned, expected: { order: { status: 'cancelled' } },
    buildChanges: (orderId) => [{ kind: 'cancelOrder', orderId }] },
  { name: 'an acceptance', user: 'driverA', createOrder: createAssigned, expected: { order: { status: 'accepted' } },
    buildChanges: (orderId) => [{ kind: 'acceptAssignment', orderId }] },
  { name: 'a status update', user: 'driverA', createOrder: createAccepted, expected: { events: expect.arrayContaining([expect.objectContaining({ note: 'Late' })]) },
    buildChanges: (orderId) => [{ kind: 'sendStatusUpdate', orderId, note: 'Late' }] },
  { name: 'a delivery', user: 'driverA', createOrder: createAccepted, expected: { order: { status: 'delivered' } },
    buildChanges: (_orderId, { order }) => buildDeliveredLoad(order, { isLast: true }) },
  { name: 'a load correction', user: 'driverA', createOrder: () => scenario.createDeliveredTransport(), expected: { loads: [{ quantity: 98 }] },
    buildChanges: (orderId, { loads }) => [{ kind: 'correctLoad', orderId, loadId: loads[0].id, quantity: 98, plate: 'REG-A 1', isLast: true }] },
  { name: 'a closing', user: 'dispatcher', createOrder: () => scenario.createDeliveredTransport(), expected: { order: { status: 'closed' } },
    buildChanges: (orderId) => [{ kind: 'closeOrder', orderId }] },
];

test.each(OFFLINE_CASES)(
  '$name made offline shows after a restart and reaches the hub',
  async (offlineCase) => {
    const orderId = await offlineCase.createOrder();
    const device = await startOfflineDevice(scenario.users[offlineCase.user]);
    await device.submitChanges(
      ...offlineCase.buildChanges(orderId, (await device.requireOrder(orderId)).aggregate),
    );
    await device.restartApp();
    expect(await device.requireOrder(orderId)).toMatchObject({
      syncState: 'queued',
      aggregate: offlineCase.expected,
    });

    await device.goOnline();

    expect((await device.requireOrder(orderId)).syncState).toBe('synced');
    expect(await scenario.pullOrder(orderId)).toMatchObject(offlineCase.expected);
  },
);

test.each(['client', 'driverA'] as const)(
  'a route that %s draws offline shows at once and reaches other devices',
  async (userName) => {
    const viaOrderId = await scenario.createAcceptedTransport();
    const locationId = scenario.locations.site.id;
    const approachPath = [
      { lat: 49.04, lng: 13.28 },
      { lat: 49.05, lng: 13.29 },
    ];
    const device = await startOfflineDevice(scenario.users[userName]);
    await device.submitChanges({ kind: 'saveRoutes', locationId, viaOrderId, approachPath });
    expect(await device.services.queries.findLocation(locationId)).toMatchObject({ approachPath });

    await device.goOnline();

    for (const { services } of [device, await startDevice(scenario.users.dispatcher)]) {
      expect(await services.queries.findLocation(locationId)).toMatchObject({ approachPath });
    }
  },
);

test('100 fm hauled in four loads by two offline devices add up, with four note numbers', async () => {
  const { source } = await scenario.createHarvestedOrder();
  const orderId = await scenario.createAcceptedTransport({ source });
  const devices = [
    await startOfflineDevice(scenario.users.driverA),
    await startOfflineDevice(scenario.users.otherDriverA),
  ];
  const { order } = await scenario.pullOrder(orderId);
  for (const [index, quantity] of [24.9, 25.35, 26.01, 23.74].entries()) {
    await devices[index % 2].submitChanges(...buildDeliveredLoad(order, { quantity, isLast: index === 3 }));
  }
  await devices[1].goOnline();
  await devices[0].goOnline();

  const dispatcher = await startDevice(scenario.users.dispatcher);
  const { aggregate } = await dispatcher.requireOrder(orderId);
  expect(aggregate.order.status).toBe('delivered');
  expect(new Set(aggregate.loads.map(({ noteNumber }) => noteNumber)).size).toBe(4);
  expect((await dispatcher.requireOrder(source.orderId)).piles).toMatchObject([
    { balance: { hauled: 100, remaining: 0 } },
  ]);
});

test('a load hauled while the dispatcher cancels is kept and flagged', async () => {
  const orderId = await scenario.createAcceptedTransport();
  const driver = await startOfflineDevice(scenario.users.driverA);
  await driver.submitChanges(...buildDeliveredLoad((await driver.requireOrder(orderId)).aggregate.order));
  await scenario.applyChanges(scenario.users.dispatcher, { kind: 'cancelOrder', orderId });
  await driver.goOnline();

  const dispatcher = await startDevice(scenario.users.dispatcher);
  expect(await dispatcher.services.queries.listOrderRows({ needsReview: true })).toMatchObject([
    { id: orderId, status: 'cancelled', hauledQuantity: 25 },
  ]);
});

test("in a conflict the hub's status wins, the user's text becomes a note and the user is alerted", async () => {
  const orderId = await scenario.createFellingOrder();
  const device = await startOfflineDevice(scenario.users.client);
  await device.submitChanges(
    buildAmendChange((await device.requireOrder(orderId)).aggregate, { serviceDescription: 'My text' })!,
  );
  await scenario.applyChanges(scenario.users.dispatcher, { kind: 'cancelOrder', orderId });
  await device.goOnline();

  expect((await device.requireOrder(orderId)).aggregate).toMatchObject({
    order: { status: 'cancelled' },
    notes: [{ kind: 'conflict', text: 'My text' }],
  });
  expect(await device.services.queries.listAlerts()).toMatchObject([{ kind: 'conflict', orderId }]);
});

test('a note made offline is kept although its author cancelled the order on another device', async () => {
  const orderId = await scenario.createFellingOrder();
  const phone = await startOfflineDevice(scenario.users.client);
  await phone.submitChanges(buildNote(orderId, 'From the phone'));
  await scenario.applyChanges(scenario.users.client, { kind: 'cancelOrder', orderId });
  await phone.goOnline();

  expect((await scenario.pullOrder(orderId)).notes).toMatchObject([{ text: 'From the phone', isLate: true }]);
});

test('an order is read-only as soon as its cancellation is queued', async () => {
  const orderId = await scenario.createFellingOrder();
  const device = await startOfflineDevice(scenario.users.client);
  await device.submitChanges({ kind: 'cancelOrder', orderId });

  expect(await device.services.commands.submitChanges([buildNote(orderId)])).toMatchObject({
    code: 'invalidStatus',
  });
});

test('the pending counts hold each order and location once, and each photo', async () => {
  const syncedOrderId = await scenario.createFellingOrder();
  const device = await startOfflineDevice(scenario.users.client);
  const pin = buildMapPin();
  await device.submitChanges(pin);
  await device.submitChanges(buildNote(await sendFellingOrder(device, { locationId: pin.locationId })));
  await device.addPhoto(syncedOrderId, await createJpeg());
  await device.addPhoto(syncedOrderId, await createJpeg());
  await device.waitUntilIdle();

  expect(device.getSyncStatus()).toMatchObject({
    pendingOrderCount: 1,
    pendingPhotoCount: 2,
    pendingLocationCount: 1,
  });
});
