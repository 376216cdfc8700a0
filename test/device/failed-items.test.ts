import { buildAmendChange } from '@stammweg/domain';
import { expect, test } from 'vitest';
import { buildNote, EXCHANGE_TARGET } from '../support/change-builders';
import {
  buildDispatch,
  buildMapPin,
  buildResponse,
  hub,
  listHubOrderIds,
  listSentItems,
  scenario,
  sendFellingOrder,
  sendTransport,
  setUpHub,
  startDevice,
  startOfflineDevice,
} from './device-fixture';

setUpHub();

function setSiteActive(active: boolean) {
  return hub.saveMasterData({ locations: [{ ...scenario.locations.site, active }] });
}

/** Sends an order for a site that was deactivated while the device was offline. */
async function sendRejectedOrder() {
  const device = await startOfflineDevice(scenario.users.client);
  const orderId = await sendFellingOrder(device, { serviceDescription: 'Storm damage' });
  await setSiteActive(false);
  await device.goOnline();
  const [failedItem] = await device.services.queries.listFailedItems();
  return { device, orderId, failedItem };
}

/** Sends three notes on three orders, of which the hub refuses any request that holds the second. */
async function sendRefusedNote() {
  const orderIds = [
    await scenario.createFellingOrder(),
    await scenario.createFellingOrder(),
    await scenario.createFellingOrder(),
  ];
  const device = await startDevice(scenario.users.client);
  const notes = orderIds.map((orderId) => buildNote(orderId));
  device.interceptRequest = async (request, sendToHub) =>
    listSentItems(request).some(({ entityId }) => entityId === notes[1].noteId)
      ? buildResponse(request, 400, { code: 'invalidInput', message: 'Unreadable body', field: null })
      : sendToHub(request);
  await device.submitChanges(...notes);
  await device.waitUntilIdle();
  return { device, refusedNote: notes[1] };
}

test('a rejected order stays visible with its reason after a pull and a restart', async () => {
  const { device, orderId } = await sendRejectedOrder();
  await device.restartApp();
  await device.syncNow();

  expect(await device.requireOrder(orderId)).toMatchObject({
    syncState: 'failed',
    aggregate: { order: { serviceDescription: 'Storm damage' } },
    failedItems: [{ rejection: { code: 'unknownLocation' }, locationName: 'Müllerschlag' }],
  });
});

test('a failed item holds back only the later items of its own order', async () => {
  const { device, orderId } = await sendRejectedOrder();
  await device.submitChanges(buildNote(orderId));
  const otherId = await sendFellingOrder(device, { locationId: scenario.locations.pickup.id });
  await device.syncNow();

  expect(await listHubOrderIds()).toEqual([otherId]);
  expect(device.getSyncStatus()).toMatchObject({ failedCount: 1, pendingCount: 2 });
});

test('a retry succeeds once the cause is gone, and releases the items behind it', async () => {
  const { device, orderId, failedItem } = await sendRejectedOrder();
  await setSiteActive(true);

  await device.services.failedItems.retryFailedItem(failedItem.id);
  await device.waitUntilIdle();

  expect(await device.requireOrder(orderId)).toMatchObject({
    syncState: 'synced',
    aggregate: { order: { status: 'received' } },
  });
});

test('moving an order whose creation failed to a new map pin corrects and resends it', async () => {
  const { device, orderId } = await sendRejectedOrder();
  const pin = buildMapPin();
  const { locationId } = pin;

  await device.submitChanges(
    pin,
    buildAmendChange((await device.requireOrder(orderId)).aggregate, { locationId })!,
  );
  await device.waitUntilIdle();

  expect((await scenario.pullOrder(orderId)).order).toMatchObject({ status: 'received', locationId });
});

test('discarding a failed creation discards the order with its later items', async () => {
  const { device, failedItem } = await sendRejectedOrder();

  await device.services.failedItems.discardFailedItem(failedItem.id);
  await device.waitUntilIdle();

  expect(await device.listOrderIds()).toEqual([]);
  expect(device.getSyncStatus()).toMatchObject({ failedCount: 0, pendingCount: 0 });
});

test('dispatching again replaces a failed dispatch', async () => {
  const device = await startOfflineDevice(scenario.users.dispatcher);
  const orderId = await sendTransport(device);
  await hub.saveMasterData({ hauliers: [{ ...scenario.hauliers.a, active: false }] });
  await device.goOnline();

  await device.submitChanges(buildDispatch(orderId, scenario.hauliers.b));
  await device.waitUntilIdle();

  expect(await device.requireOrder(orderId)).toMatchObject({
    syncState: 'synced',
    haulier: { id: scenario.hauliers.b.id },
  });
});

test('a new dispatch is not undone by an older one that waits behind a failed dispatch', async () => {
  const device = await startOfflineDevice(scenario.users.dispatcher);
  const orderId = await sendTransport(device);
  await device.submitChanges({ kind: 'dispatchTransport', orderId, target: EXCHANGE_TARGET });
  await hub.saveMasterData({ hauliers: [{ ...scenario.hauliers.a, active: false }] });
  await device.goOnline();
  const [failedItem] = await device.services.queries.listFailedItems();

  await device.submitChanges(buildDispatch(orderId, scenario.hauliers.b));
  await device.services.failedItems.discardFailedItem(failedItem.id);
  await device.waitUntilIdle();

  expect((await scenario.pullOrder(orderId)).order.haulierId).toBe(scenario.hauliers.b.id);
});

test('a 4xx for a whole batch fails only the item that causes it', async () => {
  const { device, refusedNote } = await sendRefusedNote();

  expect(await device.services.queries.listFailedItems()).toMatchObject([
    { change: refusedNote, rejection: { message: 'Unreadable body' } },
  ]);
  expect(device.getSyncStatus().pendingCount).toBe(0);
});

test('a failed item can be replaced by a corrected change', async () => {
  const { device, refusedNote } = await sendRefusedNote();
  const [failedItem] = await device.services.queries.listFailedItems();

  await device.services.failedItems.correctFailedItem(
    failedItem.id,
    buildNote(refusedNote.orderId, 'Corrected'),
  );
  await device.waitUntilIdle();

  expect(await device.requireOrder(refusedNote.orderId)).toMatchObject({
    syncState: 'synced',
    aggregate: { notes: [{ text: 'Corrected' }] },
  });
});
