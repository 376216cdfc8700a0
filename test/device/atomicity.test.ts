import { buildAmendChange } from '@stammweg/domain';
import { millisecondsInDay } from 'date-fns/constants';
import { expect, test } from 'vitest';
import type { TestDevice } from '../support/test-device';
import {
  dropNextResponse,
  listHubOrderIds,
  runDuringNextSync,
  scenario,
  sendFellingOrder,
  setUpHub,
  startDevice,
  startOfflineDevice,
} from './device-fixture';

setUpHub();

/** Kills the app before the storage call at `callIndex` of `action`, and restarts it offline. */
async function killAppDuringAction(device: TestDevice, callIndex: number, action: () => Promise<unknown>) {
  let callCount = 0;
  device.interceptStorage = () => {
    if (callCount++ === callIndex) device.killApp();
  };
  await action().catch(() => undefined);
  device.interceptStorage = null;
  device.hasSignal = false;
  await device.restartApp();
  await device.waitUntilIdle();
}

function readCursor(device: TestDevice) {
  return device.database.get("SELECT data FROM device_state WHERE key = 'cursor'")?.data;
}

test('a device that is killed at any step of storing a page has the rows and the cursor, or neither', async () => {
  const device = await startDevice(scenario.users.dispatcher);
  const previousCursor = readCursor(device);
  await scenario.createHarvestedOrder();
  const outcomes = new Set<string>();

  for (let callIndex = 0; readCursor(device) === previousCursor; callIndex++) {
    device.hasSignal = true;
    await killAppDuringAction(device, callIndex, () => device.syncNow());
    const orderCount = (await device.listOrderIds()).length;
    const pileCount = (await device.services.queries.listReadyPiles({})).length;
    outcomes.add(
      `${orderCount} orders, ${pileCount} piles, ${readCursor(device) === previousCursor ? 'old' : 'new'} cursor`,
    );
  }

  expect([...outcomes]).toEqual(['0 orders, 0 piles, old cursor', '1 orders, 1 piles, new cursor']);
});

test('a device that is killed at any step of a save has the change and its outbox items, or neither', async () => {
  const device = await startOfflineDevice(scenario.users.client);
  const outcomes = new Set<string>();

  for (let callIndex = 0; (await device.listOrderIds()).length === 0; callIndex++) {
    await killAppDuringAction(device, callIndex, () => sendFellingOrder(device));
    outcomes.add(
      `${(await device.listOrderIds()).length} orders, ${device.getSyncStatus().pendingCount} items`,
    );
  }

  expect([...outcomes]).toEqual(['0 orders, 0 items', '1 orders, 2 items']);
});

test('a save that fails in storage is reported and leaves nothing behind', async () => {
  const device = await startOfflineDevice(scenario.users.client);
  device.interceptStorage = (operation) => {
    if (operation === 'COMMIT') throw new Error('database or disk is full');
  };

  await expect(sendFellingOrder(device)).rejects.toThrow('disk is full');
  expect(await device.listOrderIds()).toEqual([]);
});

test('changes are sent in the sequence in which they were made although the clock was set back', async () => {
  const device = await startOfflineDevice(scenario.users.client);
  const orderId = await sendFellingOrder(device);
  device.clockOffsetMs = -400 * millisecondsInDay;
  await device.submitChanges({ kind: 'cancelOrder', orderId });
  await device.goOnline();

  const { events } = await scenario.pullOrder(orderId);
  expect(events.map(({ action }) => action)).toEqual(['create', 'send', 'receive', 'cancel']);
});

test('an edit made while its order is being sent survives', async () => {
  const device = await startOfflineDevice(scenario.users.client);
  const orderId = await sendFellingOrder(device);
  await device.waitUntilIdle();
  const amendment = buildAmendChange((await device.requireOrder(orderId)).aggregate, {
    serviceDescription: 'Edited',
  })!;
  runDuringNextSync(device, async () => {
    await device.submitChanges(amendment);
    device.goOffline();
  });

  await device.goOnline();
  expect(await device.requireOrder(orderId)).toMatchObject({
    syncState: 'queued',
    aggregate: { order: { status: 'received', serviceDescription: 'Edited' } },
  });

  await device.goOnline();
  expect((await scenario.pullOrder(orderId)).order.serviceDescription).toBe('Edited');
});

test('a save in the middle of storing a page persists, and so does the page', async () => {
  const device = await startDevice(scenario.users.client);
  const pulledId = await scenario.createFellingOrder();
  let savedId: Promise<string> | undefined;
  device.interceptStorage = (operation) => {
    if (operation.includes('INTO confirmed_orders')) savedId ??= sendFellingOrder(device);
  };

  await device.syncNow();
  const expectedIds = [await savedId, pulledId];
  device.goOffline();
  await device.restartApp();

  expect(await device.listOrderIds()).toEqual(expectedIds);
});

test('an order whose response was lost survives a restart and reaches the hub once', async () => {
  const device = await startDevice(scenario.users.client);
  dropNextResponse(device, '/sync');
  const orderId = await sendFellingOrder(device);
  await device.waitUntilIdle();
  expect((await device.requireOrder(orderId)).syncState).toBe('queued');

  await device.restartApp();
  await device.waitUntilIdle();

  expect((await device.requireOrder(orderId)).syncState).toBe('synced');
  expect(await listHubOrderIds()).toEqual([orderId]);
});

test('clearing the cache while a page is in flight skips no order', async () => {
  const olderId = await scenario.createFellingOrder();
  const device = await startDevice(scenario.users.client);
  const newerId = await scenario.createFellingOrder();
  const cleared = new Promise((resolve) =>
    runDuringNextSync(device, () => device.services.sessionCommands.clearCache().then(resolve)),
  );

  await Promise.all([device.syncNow(), cleared]);
  await device.syncNow();

  expect(await device.listOrderIds()).toEqual([newerId, olderId]);
});
