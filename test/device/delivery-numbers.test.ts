import { randomUUID } from 'node:crypto';
import { buildAmendChange } from '@stammweg/domain';
import { millisecondsInDay } from 'date-fns/constants';
import { expect, test } from 'vitest';
import { buildTransportDraft, getDateInDays } from '../support/change-builders';
import type { TestDevice } from '../support/test-device';
import {
  buildDispatch,
  dropNextResponse,
  scenario,
  sendTransport,
  setUpHub,
  startDevice,
  startOfflineDevice,
} from './device-fixture';

setUpHub();

async function listPool({ services }: TestDevice) {
  const numbers = await services.queries.listDeliveryNumbers(services.commands.getCurrentTime());
  return numbers.map(({ value }) => value);
}

async function startWithPool(count: number, user = scenario.users.dispatcher) {
  const device = await startDevice(user);
  await device.services.reserveDeliveryNumbers(count);
  return { device, pool: await listPool(device) };
}

async function getDeliveryNumber(device: TestDevice, orderId: string) {
  return (await device.requireOrder(orderId)).aggregate.order.deliveryNumber;
}

test('new transports take the oldest numbers of the pool', async () => {
  const { device, pool } = await startWithPool(5);
  await sendTransport(device);
  await sendTransport(device);

  expect(await listPool(device)).toEqual(pool.slice(2));
});

test('a number that the user chose is kept', async () => {
  const { device, pool } = await startWithPool(3);
  const orderId = await sendTransport(device, { deliveryNumber: pool[2] });
  await device.syncNow();

  expect((await scenario.pullOrder(orderId)).order.deliveryNumber).toBe(pool[2]);
});

test('two offline devices of one organisation never use the same number', async () => {
  const devices = [(await startWithPool(2)).device, (await startWithPool(2)).device];
  for (const device of devices) {
    device.goOffline();
    for (let orderCount = 0; orderCount < 3; orderCount++) await sendTransport(device);
  }
  for (const device of devices) await device.goOnline();

  const rows = await devices[1].services.queries.listOrderRows({});
  expect(new Set(rows.flatMap((row) => row.deliveryNumber ?? [])).size).toBe(6);
});

test('the hub numbers a transport that was queued with an empty pool', async () => {
  const device = await startOfflineDevice(scenario.users.dispatcher);
  const orderId = await sendTransport(device);
  expect(await getDeliveryNumber(device, orderId)).toBeNull();

  await device.goOnline();

  expect(await getDeliveryNumber(device, orderId)).toMatch(/^\d{7}$/);
});

test('an expired number is not used', async () => {
  const { device } = await startWithPool(1);
  device.goOffline();
  device.clockOffsetMs = 31 * millisecondsInDay;

  expect(await getDeliveryNumber(device, await sendTransport(device))).toBeNull();
});

test('deleting a draft returns its number to the pool', async () => {
  const { device, pool } = await startWithPool(2);
  const draft = buildTransportDraft(scenario);
  await device.submitChanges(draft);

  await device.services.commands.deleteDraft(draft.orderId);

  expect(await listPool(device)).toEqual(pool);
});

test('a copy has no number until it is sent', async () => {
  const originalId = await scenario.createDeliveredTransport();
  const { device, pool } = await startWithPool(1);
  const { orderId } = await device.services.commands.copyOrder(originalId);
  const { aggregate } = await device.requireOrder(orderId);
  expect(aggregate.order.deliveryNumber).toBeNull();

  const window = { plannedStart: getDateInDays(1), plannedEnd: getDateInDays(2) };
  await device.submitChanges(buildAmendChange(aggregate, window)!, buildDispatch(orderId));

  expect(await getDeliveryNumber(device, orderId)).toBe(pool[0]);
});

test("a split's first part keeps the parent's number and the others take theirs from the pool", async () => {
  const { device, pool } = await startWithPool(3);
  const orderId = await sendTransport(device);
  const parts = [50, 30, 20].map((quantity) => ({
    id: randomUUID(),
    quantity,
    deliveryNumber: null,
    target: null,
  }));
  await device.submitChanges({ kind: 'splitOrder', orderId, parts });
  await device.syncNow();

  expect(await Promise.all(parts.map(({ id }) => getDeliveryNumber(device, id)))).toEqual(pool);
});

test('after the cache is cleared the pool comes back without the numbers of drafts', async () => {
  const { device, pool } = await startWithPool(3);
  await device.submitChanges(buildTransportDraft(scenario));

  await device.services.sessionCommands.clearCache();
  await device.syncNow();

  expect(await listPool(device)).toEqual(pool.slice(1));
});

test('clearing the cache offline empties the pool', async () => {
  const { device } = await startWithPool(3);
  device.goOffline();

  await device.services.sessionCommands.clearCache();

  expect(await listPool(device)).toEqual([]);
});

test('repeating a reservation whose response was lost reserves one block', async () => {
  const device = await startDevice(scenario.users.dispatcher);
  dropNextResponse(device, '/delivery-numbers/reserve');
  expect(await device.services.reserveDeliveryNumbers(5)).toEqual({ ok: false, code: 'unreachable' });

  await device.services.reserveDeliveryNumbers(5);
  await device.services.sessionCommands.clearCache();
  await device.syncNow();

  expect(await listPool(device)).toHaveLength(5);
});
