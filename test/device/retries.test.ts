import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import type { AxiosProgressEvent, InternalAxiosRequestConfig } from 'axios';
import { afterEach, expect, test, vi } from 'vitest';
import { buildFellingDraft, buildNote } from '../support/change-builders';
import type { TestDevice } from '../support/test-device';
import { createJpeg } from '../support/test-jpeg';
import {
  buildResponse,
  listSentItems,
  recordRequests,
  scenario,
  sendFellingOrder,
  setUpHub,
  startDevice,
  startOfflineDevice,
} from './device-fixture';

setUpHub({ usesHubProcess: true });
afterEach(() => void vi.useRealTimers());

function installFakeTimeouts() {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
}

async function advanceTime(device: TestDevice, durationMs: number) {
  await vi.advanceTimersByTimeAsync(durationMs);
  await device.waitUntilIdle();
}

/** Resolves with the next request to `url`, which never gets a response. */
function stallNextRequest(device: TestDevice, url: string) {
  return new Promise<InternalAxiosRequestConfig>((resolve) => {
    device.interceptRequest = (request, sendToHub) => {
      if (request.url !== url) return sendToHub(request);
      device.interceptRequest = null;
      resolve(request);
      return new Promise(() => undefined);
    };
  });
}

async function queueFellingOrders(device: TestDevice, orderCount: number) {
  const drafts = Array.from({ length: orderCount }, () => buildFellingDraft(scenario));
  await device.submitChanges(
    ...drafts.flatMap((draft) => [draft, { kind: 'sendFellingOrder' as const, orderId: draft.orderId }]),
  );
  await device.waitUntilIdle();
}

test('retries follow after 5 s, 30 s, 2 min and then every 10 min', async () => {
  const device = await startDevice(scenario.users.client);
  installFakeTimeouts();
  let requestCount = 0;
  device.interceptRequest = async (request) => {
    requestCount += 1;
    return buildResponse(request, 503, { code: 'unavailable', message: 'Unavailable', field: null });
  };
  await device.syncNow();

  for (const delayMs of [5_000, 30_000, 120_000, 600_000, 600_000]) {
    requestCount = 0;
    await advanceTime(device, delayMs - 1);
    expect(requestCount).toBe(0);
    await advanceTime(device, 1);
    expect(requestCount).toBe(1);
  }
});

test('writes made without signal do not lengthen the backoff', async () => {
  const device = await startDevice(scenario.users.client);
  installFakeTimeouts();
  device.hasSignal = false;
  for (let orderCount = 0; orderCount < 4; orderCount++) await queueFellingOrders(device, 1);

  device.hasSignal = true;
  await advanceTime(device, 5_000);

  expect(device.getSyncStatus().pendingCount).toBe(0);
});

test('a request times out after 20 s and its items stay queued', async () => {
  const device = await startDevice(scenario.users.client);
  installFakeTimeouts();
  const stalledRequest = stallNextRequest(device, '/sync');
  await sendFellingOrder(device);
  const { signal } = await stalledRequest;

  await vi.advanceTimersByTimeAsync(19_999);
  expect(signal?.aborted).toBe(false);
  await advanceTime(device, 1);

  expect(device.getSyncStatus()).toMatchObject({ lastFailure: 'timeout', isOnline: false, pendingCount: 2 });
});

test('an upload times out only after 20 s without progress', async () => {
  const orderId = await scenario.createFellingOrder();
  const device = await startDevice(scenario.users.client);
  installFakeTimeouts();
  const stalledRequest = stallNextRequest(device, '/photos');
  await device.addPhoto(orderId, await createJpeg());
  const { signal, onUploadProgress } = await stalledRequest;

  for (let eventCount = 0; eventCount < 10; eventCount++) {
    await vi.advanceTimersByTimeAsync(19_000);
    onUploadProgress?.({} as AxiosProgressEvent);
  }
  expect(signal?.aborted).toBe(false);
  await advanceTime(device, 20_000);

  expect(device.getSyncStatus()).toMatchObject({ lastFailure: 'timeout', pendingCount: 1 });
});

test('a backlog of 5,000 items drains through a proxy that answers large batches with 413', async () => {
  const device = await startOfflineDevice(scenario.users.client);
  await queueFellingOrders(device, 2_500);
  device.interceptRequest = async (request, sendToHub) =>
    listSentItems(request).length > 300
      ? buildResponse(request, 413, '<html>Too large</html>')
      : sendToHub(request);

  await device.goOnline();

  expect(device.getSyncStatus()).toMatchObject({ pendingCount: 0, failedCount: 0 });
  expect(await device.services.queries.countOrders({ statuses: ['received'] })).toBe(2_500);
});

test('the batch is halved after a timeout', async () => {
  const device = await startDevice(scenario.users.client);
  installFakeTimeouts();
  const stalledRequest = stallNextRequest(device, '/sync');
  void queueFellingOrders(device, 20);
  await stalledRequest;
  await advanceTime(device, 20_000);

  const retry = stallNextRequest(device, '/sync');
  await vi.advanceTimersByTimeAsync(5_000);

  expect(listSentItems(await retry)).toHaveLength(20);
});

test('after an exception at any storage call of a sync, the timers alone drain the queue', async () => {
  const orderId = await scenario.createFellingOrder();
  const device = await startDevice(scenario.users.client);
  installFakeTimeouts();

  let hasThrown = true;
  for (let callIndex = 0; hasThrown; callIndex++) {
    hasThrown = false;
    await device.submitChanges(buildNote(orderId));
    let callCount = 0;
    device.interceptStorage = () => {
      if (callCount++ !== callIndex) return;
      hasThrown = true;
      throw new Error('disk I/O error');
    };
    await device.waitUntilIdle();
    device.interceptStorage = null;
    await advanceTime(device, 5_000);

    expect(device.getSyncStatus()).toMatchObject({ pendingCount: 0, failedCount: 0, lastFailure: null });
  }
});

test.each(['secureStore.getItem', 'files.getFileUri', 'files.appendJpegToForm'])(
  'after a hang in %s, the timers alone drain the queue',
  async (hangingOperation) => {
    const orderId = await scenario.createFellingOrder();
    const device = await startOfflineDevice(scenario.users.client);
    await device.addPhoto(orderId, await createJpeg());
    device.killApp();
    installFakeTimeouts();
    device.hasSignal = true;
    device.interceptStorage = (operation) => {
      if (operation !== hangingOperation) return;
      device.interceptStorage = null;
      return new Promise(() => undefined);
    };
    await device.startApp();
    while (device.interceptStorage) await yieldToEventLoop();

    await advanceTime(device, 90_000);
    await advanceTime(device, 5_000);

    expect(device.getSyncStatus()).toMatchObject({ pendingCount: 0, failedCount: 0 });
  },
);

test.each([
  ['the retry timer', (device: TestDevice) => advanceTime(device, 5_000)],
  ['"Sync now"', (device: TestDevice) => device.syncNow()],
])('with the connectivity hint stuck on offline, %s still sends', async (_trigger, triggerSync) => {
  const device = await startOfflineDevice(scenario.users.client);
  installFakeTimeouts();
  await queueFellingOrders(device, 1);

  device.hasSignal = true;
  await triggerSync(device);

  expect(device.getSyncStatus()).toMatchObject({ pendingCount: 0, isOnline: true });
});

test.each([
  [200, '<html>Accept our terms</html>'],
  [200, '{"status":"login required"}'],
  [204, ''],
  [302, ''],
  [401, '<html>Proxy login</html>'],
  [403, '<html>Blocked</html>'],
  [404, '{"error":"not found"}'],
])(
  "a %i with the body %j is not the hub's, so it counts as unreachable and nothing leaves the queue",
  async (status, body) => {
    const device = await startDevice(scenario.users.client);
    device.interceptRequest = async (request) => buildResponse(request, status, body);

    await queueFellingOrders(device, 1);

    expect(device.getSyncStatus()).toMatchObject({
      lastFailure: 'unreachable',
      pendingCount: 2,
      failedCount: 0,
    });
    expect(device.getSession().status).toBe('signedIn');
  },
);

test.each([
  [408, 'invalidInput'],
  [413, 'payloadTooLarge'],
  [429, 'rateLimited'],
  [500, 'internalError'],
])("the hub's %i keeps the items queued", async (status, code) => {
  const device = await startDevice(scenario.users.client);
  device.interceptRequest = async (request) =>
    buildResponse(request, status, { code, message: code, field: null });

  await queueFellingOrders(device, 1);

  expect(device.getSyncStatus()).toMatchObject({ pendingCount: 2, failedCount: 0 });
});

test('the page size is halved after a timeout', async () => {
  const device = await startDevice(scenario.users.client);
  installFakeTimeouts();
  const stalledRequest = stallNextRequest(device, '/sync');
  void device.syncNow();
  const { pageSize } = JSON.parse((await stalledRequest).data);
  await advanceTime(device, 20_000);

  const retry = stallNextRequest(device, '/sync');
  await vi.advanceTimersByTimeAsync(5_000);

  expect(JSON.parse((await retry).data).pageSize).toBe(pageSize / 2);
});

test('an app that is stopped while it clears its cache leaves no retry timer', async () => {
  const device = await startDevice(scenario.users.client);
  installFakeTimeouts();
  const clearing = device.services.sessionCommands.clearCache();
  device.services.session.suspendSession();
  device.hasSignal = false;
  await clearing;
  await device.waitUntilIdle();
  device.hasSignal = true;
  const requests = recordRequests(device);

  await advanceTime(device, 5_000);

  expect(requests).toHaveLength(0);
});
