import { expect, test } from 'vitest';
import type { TestDevice } from '../support/test-device';
import {
  buildResponse,
  scenario,
  sendFellingOrder,
  setUpHub,
  startDevice,
  startOfflineDevice,
} from './device-fixture';

setUpHub();

/** Makes the hub answer with one order per page, and cuts the link after `pageCount` pages. */
function limitPages(device: TestDevice, pageCount = Infinity) {
  let requestCount = 0;
  device.interceptRequest = async (request, sendToHub) => {
    if (request.url !== '/sync') return sendToHub(request);
    if (requestCount++ >= pageCount) throw new Error('Network Error');
    return sendToHub({ ...request, data: JSON.stringify({ ...JSON.parse(request.data), pageSize: 1 }) });
  };
}

test('a pull of several pages reports its progress', async () => {
  const device = await startDevice(scenario.users.client);
  for (let orderCount = 0; orderCount < 3; orderCount++) await scenario.createFellingOrder();
  const progressSteps = new Set();
  device.services.sync.status.subscribe(
    ({ pullProgress }) => pullProgress && progressSteps.add(pullProgress),
  );
  limitPages(device);

  await device.syncNow();

  expect([...progressSteps]).toEqual([
    { receivedCount: 1, totalCount: 3 },
    { receivedCount: 2, totalCount: 3 },
  ]);
});

test('a timeout of a later page halves the page size', async () => {
  const device = await startDevice(scenario.users.client);
  const pageSizes: number[] = [];
  device.interceptRequest = async (request, sendToHub) => {
    pageSizes.push(JSON.parse(request.data).pageSize);
    if (pageSizes.length > 1) return buildResponse(request, 504, '<html>Gateway timeout</html>');
    const response = await sendToHub(request);
    return { ...response, data: { ...JSON.parse(response.data), remainingCount: 1 } };
  };

  await device.syncNow();
  await device.syncNow();

  expect(pageSizes).toEqual([1_000, 1_000, 500]);
});

test('an acknowledged order stays visible until the page with its confirmed state has arrived', async () => {
  const device = await startOfflineDevice(scenario.users.client);
  await scenario.createFellingOrder();
  const orderId = await sendFellingOrder(device);
  await device.waitUntilIdle();
  limitPages(device, 1);

  await device.goOnline();

  expect(await device.requireOrder(orderId)).toMatchObject({
    syncState: 'synced',
    aggregate: { order: { status: 'sent' } },
  });
});

test('an acknowledged change is not applied again to a page that includes it', async () => {
  const orderId = await scenario.createFellingOrder();
  const otherId = await scenario.createFellingOrder();
  const device = await startDevice(scenario.users.forester);
  limitPages(device, 1);

  await device.submitChanges(
    ...[orderId, otherId].map((id) => ({ kind: 'sendStatusUpdate' as const, orderId: id, note: 'Started' })),
  );
  await device.waitUntilIdle();

  for (const id of [orderId, otherId]) {
    const { events } = (await device.requireOrder(id)).aggregate;
    expect(events.filter(({ note }) => note === 'Started')).toHaveLength(1);
  }
});

test('a pile adds up when its transports and its report arrive on different pages', async () => {
  const device = await startDevice(scenario.users.dispatcher);
  const { source } = await scenario.createHarvestedOrder();
  await scenario.createTransport({ source, quantity: 30 });
  await scenario.applyChanges(scenario.users.dispatcher, {
    kind: 'writeOffPile',
    orderId: source.orderId,
    pileId: source.pileId,
    quantity: 5,
  });
  await scenario.createTransport({ source, quantity: 20 });
  limitPages(device);

  await device.syncNow();

  expect(await device.services.queries.listReadyPiles({})).toMatchObject([
    { balance: { requested: 50, writtenOff: 5, remaining: 45 } },
  ]);
});

test('a cursor that the hub cannot read restarts the pull and fails no item', async () => {
  const device = await startOfflineDevice(scenario.users.client);
  const orderId = await sendFellingOrder(device);
  await device.waitUntilIdle();
  device.database.run(`UPDATE device_state SET data = '"unreadable"' WHERE key = 'cursor'`);

  await device.goOnline();

  expect((await device.requireOrder(orderId)).syncState).toBe('synced');
});
