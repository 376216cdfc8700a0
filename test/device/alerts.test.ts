import { buildAmendChange, type OrderFields, type User } from '@stammweg/domain';
import { expect, test } from 'vitest';
import { buildHarvestReport, buildLoad, buildNote, getDateInDays } from '../support/change-builders';
import { scenario, sendTransport, setUpHub, startDevice, startOfflineDevice } from './device-fixture';

setUpHub();

function cancelOrder(orderId: string) {
  return scenario.applyChanges(scenario.users.dispatcher, {
    kind: 'cancelOrder',
    orderId,
    note: 'Mill is full',
  });
}

async function amendOrder(orderId: string, fields: Partial<OrderFields>) {
  await scenario.applyChanges(
    scenario.users.dispatcher,
    buildAmendChange(await scenario.pullOrder(orderId), fields)!,
  );
}

async function recordLoadOffline() {
  const { order } = await scenario.pullOrder(await scenario.createAcceptedTransport());
  const device = await startOfflineDevice(scenario.users.driverA);
  await device.submitChanges(buildLoad(order));
  return { device, orderId: order.id };
}

/** Returns the alerts of a client who requested a share of a pile offline, while a dispatcher requested half of it. */
async function requestPileConcurrently(clientShare: number) {
  const { source, pile } = await scenario.createHarvestedOrder();
  const device = await startOfflineDevice(scenario.users.client);
  const orderId = await sendTransport(device, { source, quantity: pile.quantity * clientShare });
  await scenario.createTransport({ source, quantity: pile.quantity / 2 });
  await device.goOnline();
  return { orderId, alerts: await device.services.queries.listAlerts() };
}

test('a conflict alert names the change that was discarded', async () => {
  const orderId = await scenario.createTransport();
  const device = await startOfflineDevice(scenario.users.driverA);
  await device.submitChanges({ kind: 'acceptAssignment', orderId });
  await amendOrder(orderId, { plannedEnd: getDateInDays(30) });

  await device.goOnline();

  expect(await device.services.queries.listAlerts()).toMatchObject([
    { kind: 'conflict', discardedChanges: [{ kind: 'acceptAssignment' }] },
  ]);
});

test('a load on an unchanged order raises no alert', async () => {
  const { device } = await recordLoadOffline();

  await device.goOnline();

  expect(await device.services.queries.listAlerts()).toEqual([]);
});

test('a driver who loaded offline is alerted to an amendment made meanwhile', async () => {
  const { device, orderId } = await recordLoadOffline();
  await amendOrder(orderId, { plannedEnd: getDateInDays(30) });

  await device.goOnline();

  expect(await device.services.queries.listAlerts()).toMatchObject([{ kind: 'workInterrupted', orderId }]);
});

test('a driver with a load under way is alerted to a cancellation', async () => {
  const { device, orderId } = await recordLoadOffline();
  await device.goOnline();
  await cancelOrder(orderId);

  await device.syncNow();

  expect(await device.services.queries.listAlerts()).toMatchObject([{ kind: 'workInterrupted', orderId }]);
});

test('the sender of an order is not alerted to their own late note', async () => {
  const orderId = await scenario.createTransport();
  const device = await startOfflineDevice(scenario.users.client);
  await device.submitChanges(buildNote(orderId));
  await cancelOrder(orderId);

  await device.goOnline();

  expect(await device.services.queries.listAlerts()).toEqual([]);
});

test('a new device is not alerted to earlier late work', async () => {
  const { device, orderId } = await recordLoadOffline();
  await cancelOrder(orderId);
  await device.goOnline();

  const newDevice = await startDevice(scenario.users.driverA);

  expect(await newDevice.services.queries.listAlerts()).toEqual([]);
});

test("a request that overbooks a pile together with a colleague's raises an alert", async () => {
  const { orderId, alerts } = await requestPileConcurrently(1);

  expect(alerts).toMatchObject([{ kind: 'pileOverbooked', orderId, locationName: 'Müllerschlag' }]);
});

test('concurrent requests that a pile covers raise no alert', async () => {
  const { alerts } = await requestPileConcurrently(0.5);

  expect(alerts).toEqual([]);
});

test("a load that exceeds a colleague's known request raises no alert", async () => {
  const { source, pile } = await scenario.createHarvestedOrder();
  const request = { source, quantity: pile.quantity / 2 };
  const { order } = await scenario.pullOrder(await scenario.createAcceptedTransport(request));
  const device = await startOfflineDevice(scenario.users.client);
  await sendTransport(device, request);
  await scenario.applyChanges(scenario.users.driverA, buildLoad(order, { quantity: request.quantity + 2 }));

  await device.goOnline();

  expect(await device.services.queries.listAlerts()).toEqual([]);
});

/** Returns the alerts of `user` after a correction of a pile of 100 fm, of which 80 fm are requested. */
async function correctRequestedPile(user: User, { quantity = 100, readyForPickup = true }) {
  const { source, pile } = await scenario.createHarvestedOrder();
  const orderId = await scenario.createTransport({ source, quantity: 80 });
  const device = await startOfflineDevice(user);
  const correction = buildHarvestReport(source.orderId, { lines: [{ ...pile, quantity }], readyForPickup });
  await scenario.applyChanges(scenario.users.forester, correction);
  await device.goOnline();
  return { orderId, alerts: await device.services.queries.listAlerts() };
}

test('a correction that cuts a pile below its requests alerts the dispatcher', async () => {
  const { orderId, alerts } = await correctRequestedPile(scenario.users.dispatcher, { quantity: 60 });

  expect(alerts).toMatchObject([{ kind: 'pileReduced', orderId }]);
});

test('holding back requested timber alerts the dispatcher', async () => {
  const { orderId, alerts } = await correctRequestedPile(scenario.users.dispatcher, {
    readyForPickup: false,
  });

  expect(alerts).toMatchObject([{ kind: 'timberHeldBack', orderId }]);
});

test('a correction does not alert a client who made no request', async () => {
  const { alerts } = await correctRequestedPile(scenario.users.client, { quantity: 60 });

  expect(alerts).toEqual([]);
});
