import { expect, test, vi } from 'vitest';
import { buildFellingDraft } from '../support/change-builders';
import type { TestDevice } from '../support/test-device';
import { createJpeg } from '../support/test-jpeg';
import {
  buildResponse,
  dropNextResponse,
  hub,
  listHubOrderIds,
  recordRequests,
  runDuringNextSync,
  scenario,
  sendFellingOrder,
  setUpHub,
  startDevice,
  startOfflineDevice,
} from './device-fixture';

setUpHub();

async function startWithUnsentOrder() {
  const device = await startOfflineDevice(scenario.users.client);
  const orderId = await sendFellingOrder(device);
  await device.waitUntilIdle();
  return { device, orderId };
}

/** Restarts the app with stored tokens that the hub refuses, and leaves it idle with signal. */
async function replaceTokens(device: TestDevice, tokens: { accessToken: string; refreshToken?: string }) {
  device.secureValues.set(
    'tokens',
    JSON.stringify({ ...JSON.parse(device.secureValues.get('tokens')!), ...tokens }),
  );
  device.hasSignal = false;
  await device.restartApp();
  await device.waitUntilIdle();
  device.hasSignal = true;
}

function signInWith(device: TestDevice, { email }: { email: string }, password = scenario.password) {
  return device.services.sessionCommands.signIn({ email, password });
}

function waitForSignOut(device: TestDevice) {
  return vi.waitUntil(() => device.getSession().status === 'signedOut', { timeout: 20_000 });
}

test('a signed-in user opens the app offline with their orders', async () => {
  const orderId = await scenario.createFellingOrder();
  const device = await startOfflineDevice(scenario.users.client);
  await device.restartApp();

  expect(device.getSession().status).toBe('signedIn');
  expect(await device.listOrderIds()).toEqual([orderId]);
});

test('after a sign-out the last user signs in offline, and their work is sent on reconnect', async () => {
  const { device, orderId } = await startWithUnsentOrder();
  await device.services.sessionCommands.signOut();

  await device.signIn({ email: ` ${scenario.users.client.email.toUpperCase()}` }, scenario.password);
  await device.goOnline();

  expect(await listHubOrderIds()).toEqual([orderId]);
});

test('an offline sign-in with a wrong password is refused', async () => {
  const device = await startOfflineDevice(scenario.users.client);
  await device.services.sessionCommands.signOut();

  expect(await signInWith(device, scenario.users.client, 'another-password')).toEqual({
    ok: false,
    code: 'invalidCredentials',
  });
});

test('another user cannot sign in offline', async () => {
  const device = await startOfflineDevice(scenario.users.client);
  await device.services.sessionCommands.signOut();

  expect(await signInWith(device, scenario.users.dispatcher)).toEqual({ ok: false, code: 'unreachable' });
});

test('the password is stored nowhere on the device', async () => {
  const device = await startOfflineDevice(scenario.users.client);
  await device.services.sessionCommands.signOut();
  await device.signIn(scenario.users.client, scenario.password);

  const storedValues = [
    ...device.secureValues,
    ...device.settingsValues,
    device.database.all('SELECT * FROM device_state'),
  ];
  expect(JSON.stringify(storedValues)).not.toContain(scenario.password);
});

test("the next user of a device neither sees nor sends the previous user's data", async () => {
  const syncedId = await scenario.createFellingOrder();
  const { device } = await startWithUnsentOrder();
  await device.services.sessionCommands.signOut();
  device.hasSignal = true;

  await device.signIn(scenario.users.stranger, scenario.password);

  expect(await device.listOrderIds()).toEqual([]);
  expect(await device.services.queries.listMapLocations()).toMatchObject([{ name: 'Steinauer Hang' }]);
  expect(device.getSyncStatus()).toMatchObject({ pendingCount: 0, failedCount: 0 });
  expect(await listHubOrderIds()).toEqual([syncedId]);
});

test("a colleague on the same device gets none of the previous user's drafts, items or delivery numbers", async () => {
  const device = await startDevice(scenario.users.client);
  await device.services.reserveDeliveryNumbers(2);
  device.goOffline();
  await device.submitChanges(buildFellingDraft(scenario));
  await sendFellingOrder(device);
  await device.services.sessionCommands.signOut();
  device.hasSignal = true;

  await device.signIn(scenario.users.dispatcher, scenario.password);

  expect(await device.listOrderIds()).toEqual([]);
  expect(await device.services.queries.listDeliveryNumbers(new Date())).toEqual([]);
  expect(await listHubOrderIds()).toEqual([]);
});

test('the first user resumes their unsent work after another user has used the device', async () => {
  const { device, orderId } = await startWithUnsentOrder();
  await device.addPhoto(orderId, await createJpeg());
  await device.services.sessionCommands.signOut();
  device.hasSignal = true;
  await device.signIn(scenario.users.stranger, scenario.password);
  await device.services.sessionCommands.signOut();

  await device.signIn(scenario.users.client, scenario.password);

  expect((await scenario.pullOrder(orderId)).photos).toHaveLength(1);
});

test("a page that arrives after a user change is not stored in the next user's cache", async () => {
  const device = await startDevice(scenario.users.client);
  await scenario.createFellingOrder();
  const userChange = new Promise((resolve) =>
    runDuringNextSync(device, async () => {
      await device.services.sessionCommands.signOut();
      resolve(await signInWith(device, scenario.users.stranger));
    }),
  );

  await Promise.all([device.syncNow(), userChange]);
  await device.syncNow();

  expect(device.database.all('SELECT id FROM confirmed_orders')).toEqual([]);
});

test('a lost refresh response signs nobody out', async () => {
  const { device, orderId } = await startWithUnsentOrder();
  await replaceTokens(device, { accessToken: 'expired' });
  dropNextResponse(device, '/auth/refresh');
  await device.syncNow();
  expect(device.getSyncStatus().lastFailure).toBe('unreachable');

  await device.syncNow();

  expect(device.getSession().status).toBe('signedIn');
  expect(await listHubOrderIds()).toEqual([orderId]);
});

test("a captive portal's 401 to a refresh signs nobody out", async () => {
  const { device } = await startWithUnsentOrder();
  await replaceTokens(device, { accessToken: 'expired' });
  device.interceptRequest = async (request, sendToHub) =>
    request.url === '/auth/refresh'
      ? buildResponse(request, 401, '<html>Proxy login</html>')
      : sendToHub(request);

  await device.syncNow();

  expect(device.getSyncStatus().lastFailure).toBe('unreachable');
  expect(device.getSession().status).toBe('signedIn');
});

test('parallel 401s refresh once', async () => {
  const device = await startDevice(scenario.users.driverA);
  await replaceTokens(device, { accessToken: 'expired' });
  const requests = recordRequests(device);
  const { refreshPostings } = device.services.exchange;

  const results = await Promise.all([refreshPostings(), refreshPostings(), refreshPostings()]);

  expect(results.map(({ ok }) => ok)).toEqual([true, true, true]);
  expect(requests.filter(({ url }) => url === '/auth/refresh')).toHaveLength(1);
});

test('a refused refresh returns to Sign-in and keeps the unsent work', async () => {
  const { device, orderId } = await startWithUnsentOrder();
  await replaceTokens(device, { accessToken: 'expired', refreshToken: 'revoked' });
  await device.syncNow();
  await waitForSignOut(device);
  expect(device.getSession().signOutReason).toBe('expired');

  await device.signIn(scenario.users.client, scenario.password);

  expect(await listHubOrderIds()).toEqual([orderId]);
});

test('a secure-store read that throws neither signs out nor wipes data', async () => {
  const { device, orderId } = await startWithUnsentOrder();
  device.interceptStorage = (operation) => {
    if (operation === 'secureStore.getItem') throw new Error('User interaction is not allowed');
  };
  await device.restartApp();
  await device.goOnline();
  expect(device.getSession().status).toBe('signedIn');
  expect((await device.requireOrder(orderId)).syncState).toBe('queued');

  device.interceptStorage = null;
  await device.syncNow();

  expect(await listHubOrderIds()).toEqual([orderId]);
});

test('a deactivated account is signed out, loses its cached orders and cannot sign in offline', async () => {
  await scenario.createFellingOrder();
  const device = await startDevice(scenario.users.forester);
  await hub.saveMasterData({ users: [{ ...scenario.users.forester, active: false }] });
  await device.syncNow();
  await waitForSignOut(device);
  device.goOffline();

  expect(device.getSession().signOutReason).toBe('deactivated');
  expect(device.database.all('SELECT id FROM confirmed_orders')).toEqual([]);
  expect(await signInWith(device, scenario.users.forester)).toMatchObject({ ok: false });
});

test('after a password change the new password signs in offline', async () => {
  const device = await startDevice(scenario.users.client);
  await device.services.sessionCommands.changePassword({
    currentPassword: scenario.password,
    newPassword: 'spruce and beech 2027',
  });
  device.goOffline();
  await device.services.sessionCommands.signOut();

  expect(await signInWith(device, scenario.users.client, 'spruce and beech 2027')).toMatchObject({
    ok: true,
  });
});

test('preferences set offline survive a restart and reach the hub', async () => {
  const device = await startOfflineDevice(scenario.users.client);
  await device.services.sessionCommands.updatePreferences({ language: 'de' });
  await device.restartApp();
  expect(device.getSession().user?.language).toBe('de');

  await device.goOnline();

  expect((await scenario.createSession(scenario.users.client)).user.language).toBe('de');
});

test('settings belong to their user', async () => {
  const device = await startDevice(scenario.users.driverA);
  device.services.settings.updateValue((settings) => ({ ...settings, rememberedPlate: 'REG-AB 12' }));
  const plates = [];
  for (const user of [scenario.users.driverB, scenario.users.driverA]) {
    await device.services.sessionCommands.signOut();
    await device.signIn(user, scenario.password);
    plates.push(device.services.settings.store.getState().value.rememberedPlate);
  }

  expect(plates).toEqual(['', 'REG-AB 12']);
});

test('clearing the cache is blocked while sends are pending', async () => {
  const { device } = await startWithUnsentOrder();

  expect(await device.services.sessionCommands.clearCache()).toBe('blocked');
});

test('clearing the cache keeps drafts', async () => {
  await scenario.createFellingOrder();
  const device = await startOfflineDevice(scenario.users.client);
  const draft = buildFellingDraft(scenario);
  await device.submitChanges(draft);

  expect(await device.services.sessionCommands.clearCache()).toBe('cleared');
  expect(await device.listOrderIds()).toEqual([draft.orderId]);
});
