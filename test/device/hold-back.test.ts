import { hasHoldBackNotice, type User } from '@stammweg/domain';
import { expect, test } from 'vitest';
import { buildHarvestReport, buildLoad, EXCHANGE_TARGET } from '../support/change-builders';
import { scenario, setUpHub, startOfflineDevice } from './device-fixture';

setUpHub();

/** Holds back the timber of a transport of haulier A while `user` is offline. */
async function holdBackWhileOffline(user: User) {
  const { source, pile } = await scenario.createHarvestedOrder();
  const { order } = await scenario.pullOrder(await scenario.createTransport({ source }));
  const device = await startOfflineDevice(user);
  const correction = buildHarvestReport(source.orderId, { lines: [pile], readyForPickup: false });
  await scenario.applyChanges(scenario.users.forester, correction);
  const loadDetail = async () => (await device.services.queries.loadOrderDetail(order.id))!;
  return { device, order, loadDetail };
}

test("a hold-back makes the driver's job unread and gives it the notice", async () => {
  const { device, loadDetail } = await holdBackWhileOffline(scenario.users.driverA);

  await device.goOnline();

  const { aggregate, isUnread } = await loadDetail();
  expect(isUnread).toBe(true);
  expect(hasHoldBackNotice(aggregate)).toBe(true);
});

test("a hold-back causes neither a conflict nor late work for the driver's queued changes", async () => {
  const { device, order, loadDetail } = await holdBackWhileOffline(scenario.users.driverA);
  await device.submitChanges({ kind: 'acceptAssignment', orderId: order.id }, buildLoad(order));

  await device.goOnline();

  expect(await device.services.queries.listAlerts()).toEqual([]);
  expect(await loadDetail()).toMatchObject({
    syncState: 'synced',
    aggregate: { order: { status: 'loading' }, loads: [{ isLate: false }] },
  });
});

test('a post that was queued before the hold-back fails, and the haulier keeps the job', async () => {
  const { device, order, loadDetail } = await holdBackWhileOffline(scenario.users.dispatcher);
  await device.submitChanges({ kind: 'dispatchTransport', orderId: order.id, target: EXCHANGE_TARGET });

  await device.goOnline();

  expect((await loadDetail()).failedItems).toMatchObject([{ rejection: { code: 'timberNotReleased' } }]);
  expect((await scenario.pullOrder(order.id)).order.haulierId).toBe(order.haulierId);
});

test('a device that knows of the hold-back refuses a post', async () => {
  const { device, order } = await holdBackWhileOffline(scenario.users.dispatcher);
  await device.goOnline();

  const rejection = await device.services.commands.submitChanges([
    { kind: 'dispatchTransport', orderId: order.id, target: EXCHANGE_TARGET },
  ]);

  expect(rejection?.code).toBe('timberNotReleased');
});

test('a transport of held-back timber does not offer posting', async () => {
  const { device, loadDetail } = await holdBackWhileOffline(scenario.users.dispatcher);
  expect((await loadDetail()).availableActions).toContain('post');

  await device.goOnline();

  expect((await loadDetail()).availableActions).not.toContain('post');
});
