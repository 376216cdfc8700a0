import { expect, test, vi } from 'vitest';
import { buildNote, EXCHANGE_TARGET } from '../support/change-builders';
import type { TestDevice } from '../support/test-device';
import { hub, recordRequests, scenario, setUpHub, startDevice, startOfflineDevice } from './device-fixture';

setUpHub();

/** Below the long poll's own timeout, so only a wake-up by the hub can satisfy a test. */
const WAKE_UP_TIMEOUT = { timeout: 12_000 };

async function listPostingIds(device: TestDevice) {
  return (await device.services.queries.readCachedExchange()).postings.map(({ id }) => id);
}

test('an idle sync is one request', async () => {
  await scenario.createFellingOrder();
  const device = await startDevice(scenario.users.client);
  const requests = recordRequests(device);

  await device.syncNow();

  expect(requests.map(({ url }) => url)).toEqual(['/sync']);
});

test('an open app receives a new order by itself', async () => {
  const device = await startDevice(scenario.users.forester, { isForeground: true });
  const orderId = await scenario.createFellingOrder();

  await expect.poll(() => device.listOrderIds(), WAKE_UP_TIMEOUT).toEqual([orderId]);
});

test('a live update needs no request besides the long poll', async () => {
  const device = await startDevice(scenario.users.forester, { isForeground: true });
  const requests = recordRequests(device);
  const orderId = await scenario.createFellingOrder();

  await expect.poll(() => device.listOrderIds(), WAKE_UP_TIMEOUT).toEqual([orderId]);
  expect(requests.map(({ url }) => url)).not.toContain('/sync');
});

test("a long poll's page that arrives after a later sync does not undo it", async () => {
  const orderId = await scenario.createFellingOrder();
  const client = await scenario.getSession(scenario.users.client);
  const device = await startDevice(scenario.users.forester);
  let pollCount = 0;
  device.interceptRequest = async (request, sendToHub) => {
    if (request.url !== '/changes') return sendToHub(request);
    // The second poll would bring the newer state again.
    if (++pollCount > 1) return new Promise(() => undefined);
    await client.applyChanges([buildNote(orderId)]);
    const outdatedResponse = await sendToHub(request);
    await client.applyChanges([buildNote(orderId)]);
    await device.syncNow();
    return outdatedResponse;
  };

  device.foregroundState.setValue(true);
  await vi.waitUntil(() => pollCount > 1, WAKE_UP_TIMEOUT);

  expect((await device.services.queries.loadOrderDetail(orderId))?.aggregate.notes).toHaveLength(2);
});

test('the app syncs when it returns to the foreground', async () => {
  const device = await startDevice(scenario.users.forester);
  const orderId = await scenario.createFellingOrder();

  device.foregroundState.setValue(true);
  await device.waitUntilIdle();

  expect(await device.listOrderIds()).toEqual([orderId]);
});

test('an open app receives a new posting by itself', async () => {
  const device = await startDevice(scenario.users.driverA, { isForeground: true });
  await vi.waitUntil(
    async () => (await device.services.queries.readCachedExchange()).checkedAt,
    WAKE_UP_TIMEOUT,
  );
  const postingId = await scenario.createTransport({ target: EXCHANGE_TARGET });

  await expect.poll(() => listPostingIds(device), WAKE_UP_TIMEOUT).toContain(postingId);
});

test('the open app of a deactivated haulier holds its long poll without a sync failure', async () => {
  await hub.saveMasterData({ hauliers: [{ ...scenario.hauliers.a, active: false }] });
  const device = await startDevice(scenario.users.driverA);
  const requests = recordRequests(device);

  device.foregroundState.setValue(true);

  await vi.waitUntil(() => requests.some(({ url }) => url === '/changes'), WAKE_UP_TIMEOUT);
  expect(device.getSyncStatus().lastFailure).toBeNull();
});

test('the postings leave the device of a deactivated haulier', async () => {
  await scenario.createTransport({ target: EXCHANGE_TARGET });
  const device = await startDevice(scenario.users.driverA);
  await device.services.exchange.refreshPostings();
  await hub.saveMasterData({ hauliers: [{ ...scenario.hauliers.a, active: false }] });

  expect(await device.services.exchange.refreshPostings()).toEqual({ ok: false, code: 'notPermitted' });
  expect(await listPostingIds(device)).toEqual([]);
});

test('the last list of postings is available offline', async () => {
  const postingId = await scenario.createTransport({ target: EXCHANGE_TARGET });
  const device = await startDevice(scenario.users.driverA);
  await device.services.exchange.refreshPostings();
  device.goOffline();
  await device.restartApp();

  expect(await listPostingIds(device)).toContain(postingId);
});

test('the first haulier to accept has the order at once, and the second gets "Already taken"', async () => {
  const postingId = await scenario.createTransport({ target: EXCHANGE_TARGET });
  const [winner, loser] = [
    await startDevice(scenario.users.driverA),
    await startDevice(scenario.users.driverB),
  ];

  await winner.services.exchange.acceptPosting(postingId);

  expect(await winner.listOrderIds({ statuses: ['accepted'] })).toEqual([postingId]);
  expect(await loser.services.exchange.acceptPosting(postingId)).toEqual({ ok: false, code: 'alreadyTaken' });
});

test('an accept without a connection is not queued', async () => {
  const postingId = await scenario.createTransport({ target: EXCHANGE_TARGET });
  const device = await startOfflineDevice(scenario.users.driverA);
  expect(await device.services.exchange.acceptPosting(postingId)).toEqual({ ok: false, code: 'unreachable' });

  await device.goOnline();

  expect((await scenario.pullOrder(postingId)).order.status).toBe('posted');
});
