import { expect, test } from 'vitest';
import { buildLoad } from '../support/change-builders';
import { createJpeg } from '../support/test-jpeg';
import { buildDispatch, hub, scenario, setUpHub, startDevice, startOfflineDevice } from './device-fixture';

setUpHub();

test('after unsharing, the order, its site and its downloaded photos leave the device', async () => {
  const orderId = await scenario.createFellingOrder();
  const owner = await startDevice(scenario.users.client);
  const partnerIds = [scenario.organisations.partner.id];
  await owner.addPhoto(orderId, await createJpeg());
  await owner.submitChanges({ kind: 'shareOrder', orderId, addedOrgIds: partnerIds, removedOrgIds: [] });
  await owner.syncNow();
  const partner = await startDevice(scenario.users.partner);
  await partner.services.photos.loadPhotoUri((await partner.services.queries.listOrderPhotos(orderId))[0]);

  await scenario.applyChanges(scenario.users.client, {
    kind: 'shareOrder',
    orderId,
    addedOrgIds: [],
    removedOrgIds: partnerIds,
  });
  await partner.syncNow();

  expect(partner.database.all('SELECT id FROM confirmed_orders')).toEqual([]);
  expect(await partner.listOrderIds()).toEqual([]);
  expect(await partner.services.queries.listMapLocations()).toEqual([]);
  expect(partner.listDocumentUris()).toEqual([]);
});

async function reassignDuringOfflineWork() {
  const orderId = await scenario.createAcceptedTransport();
  const device = await startOfflineDevice(scenario.users.driverA);
  await device.submitChanges(buildLoad((await device.requireOrder(orderId)).aggregate.order));
  await device.addPhoto(orderId, await createJpeg());
  await scenario.applyChanges(scenario.users.dispatcher, buildDispatch(orderId, scenario.hauliers.b));
  await device.goOnline();
  return { device, orderId };
}

test("a replaced haulier's unsent load and photo are still sent", async () => {
  const { orderId } = await reassignDuringOfflineWork();

  expect(await scenario.pullOrder(orderId)).toMatchObject({
    order: { needsReview: true },
    loads: [{ isLate: true }],
    photos: [{ isLate: true }],
  });
});

test('a replaced haulier with unsent work loses the order and is told', async () => {
  const { device, orderId } = await reassignDuringOfflineWork();
  await device.restartApp();

  expect(await device.listOrderIds()).toEqual([]);
  expect(device.listDocumentUris()).toEqual([]);
  expect(await device.services.queries.listAlerts()).toMatchObject([
    { kind: 'orderLost', orderId, orderNumber: expect.stringMatching(/^T-/), locationName: 'Müllerschlag' },
  ]);
});

test('a declined order leaves the list at once and raises no alert', async () => {
  const orderId = await scenario.createTransport();
  const device = await startOfflineDevice(scenario.users.driverA);
  await device.submitChanges({ kind: 'declineOrder', orderId, note: 'Truck is in the workshop' });
  expect(await device.listOrderIds()).toEqual([]);

  await device.goOnline();

  expect(await device.services.queries.listAlerts()).toEqual([]);
});

test('a user who loses a role loses the orders that they saw through it', async () => {
  await scenario.createTransport();
  const device = await startDevice(scenario.users.driverA);

  await hub.saveMasterData({ users: [{ ...scenario.users.driverA, roles: ['client'], active: true }] });
  await device.syncNow();

  expect(device.getSession().user?.roles).toEqual(['client']);
  expect(device.database.all('SELECT id FROM confirmed_orders')).toEqual([]);
});
