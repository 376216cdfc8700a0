import { randomUUID } from 'node:crypto';
import { buildAmendChange, type TransportTarget } from '@stammweg/domain';
import { describe, expect, test } from 'vitest';
import {
  buildFellingDraft,
  buildNote,
  buildTransportDraft,
  EXCHANGE_TARGET,
  getDateInDays,
} from '../support/change-builders';
import type { TestDevice } from '../support/test-device';
import { createJpeg } from '../support/test-jpeg';
import {
  buildMapPin,
  hub,
  listHubOrderIds,
  recordRequests,
  scenario,
  sendFellingOrder,
  setUpHub,
  startDevice,
} from './device-fixture';

setUpHub();

async function saveDraft(draft = buildFellingDraft(scenario)) {
  const device = await startDevice(scenario.users.client);
  await device.submitChanges(draft);
  return { device, orderId: draft.orderId };
}

async function amendOrder(
  device: TestDevice,
  orderId: string,
  fields: Parameters<typeof buildAmendChange>[1],
) {
  await device.submitChanges(buildAmendChange((await device.requireOrder(orderId)).aggregate, fields)!);
}

async function sendDraft(device: TestDevice, orderId: string) {
  await device.submitChanges({ kind: 'sendFellingOrder', orderId });
  await device.syncNow();
}

function buildSplit(orderId: string, firstTarget: TransportTarget | null = null) {
  const parts = [
    { id: randomUUID(), quantity: 60, deliveryNumber: null, target: firstTarget },
    { id: randomUUID(), quantity: 40, deliveryNumber: null, target: null },
  ];
  return { kind: 'splitOrder' as const, orderId, parts };
}

test('a saved draft and its notes stay on the device', async () => {
  const { device, orderId } = await saveDraft();
  await device.submitChanges(buildNote(orderId));
  await device.syncNow();

  expect(await device.requireOrder(orderId)).toMatchObject({ syncState: 'local', isDeletable: true });
  expect(device.getSyncStatus().pendingCount).toBe(0);
  expect(await listHubOrderIds()).toEqual([]);
});

test('sending a draft also sends the notes that were held with it', async () => {
  const { device, orderId } = await saveDraft();
  await device.submitChanges(buildNote(orderId, 'Barrier code 1234'));
  await sendDraft(device, orderId);

  expect(await scenario.pullOrder(orderId)).toMatchObject({
    order: { status: 'received' },
    notes: [{ text: 'Barrier code 1234' }],
  });
});

test('the earlier wording of an edited draft never leaves the device', async () => {
  const { device, orderId } = await saveDraft(
    buildFellingDraft(scenario, { serviceDescription: 'First wording' }),
  );
  const requests = recordRequests(device);
  await amendOrder(device, orderId, { serviceDescription: 'Final wording' });
  await sendDraft(device, orderId);

  expect(requests.map(({ data }) => data).join()).not.toContain('First wording');
  expect((await scenario.pullOrder(orderId)).order.serviceDescription).toBe('Final wording');
});

test('a draft can be moved to a map pin that was created after it', async () => {
  const { device, orderId } = await saveDraft();
  device.goOffline();
  const pin = buildMapPin();
  const { locationId } = pin;
  await device.submitChanges(pin);
  await amendOrder(device, orderId, { locationId });
  await sendDraft(device, orderId);
  await device.goOnline();

  expect((await scenario.pullOrder(orderId)).order.locationId).toBe(locationId);
});

test('a draft stays visible after its site is deactivated', async () => {
  const { device, orderId } = await saveDraft();
  await hub.saveMasterData({ locations: [{ ...scenario.locations.site, active: false }] });
  await device.services.sessionCommands.clearCache();
  await device.syncNow();

  expect(await device.listOrderIds()).toEqual([orderId]);
});

test('sending a draft whose site was deactivated is refused at once', async () => {
  const { device, orderId } = await saveDraft();
  await hub.saveMasterData({ locations: [{ ...scenario.locations.site, active: false }] });
  await device.syncNow();

  const rejection = await device.services.commands.submitChanges([{ kind: 'sendFellingOrder', orderId }]);

  expect(rejection).toMatchObject({ code: 'unknownLocation', field: 'locationId' });
});

test('a group of changes is stored whole or not at all', async () => {
  const device = await startDevice(scenario.users.client);
  const [incomplete, complete] = [
    buildFellingDraft(scenario, { plannedEnd: null }),
    buildFellingDraft(scenario),
  ];

  const rejections = await device.services.commands.submitChangeGroups(
    [incomplete, complete].map((draft) => [draft, { kind: 'sendFellingOrder', orderId: draft.orderId }]),
  );

  expect(rejections).toMatchObject([{ code: 'fieldRequired' }, null]);
  expect(await device.listOrderIds()).toEqual([complete.orderId]);
});

test('the parts of a split draft stay on the device', async () => {
  const { device, orderId } = await saveDraft();
  await device.submitChanges(buildSplit(orderId));
  await device.syncNow();

  expect((await device.requireOrder(orderId)).children).toMatchObject([
    { syncState: 'local' },
    { syncState: 'local' },
  ]);
  expect(await listHubOrderIds()).toEqual([]);
});

test('a split parent is counted as split, not under its stored status', async () => {
  const { device, orderId } = await saveDraft();
  await device.submitChanges(buildSplit(orderId));

  const { counts } = await device.services.queries.searchOrders({}, {});
  expect(counts.countsByStatus).toEqual({
    draft: 2,
    split: 1,
  });
});

test('a split parent is listed as split, not under its stored status', async () => {
  const { device, orderId } = await saveDraft();
  await device.submitChanges(buildSplit(orderId));

  expect(await device.listOrderIds({ displayStatuses: ['split'] })).toEqual([orderId]);
  expect(await device.listOrderIds({ displayStatuses: ['draft'] })).toHaveLength(2);
});

test('sending one part of a split draft sends its parent and its sibling', async () => {
  const { device, orderId } = await saveDraft();
  const split = buildSplit(orderId);
  await device.submitChanges(split);
  await sendDraft(device, split.parts[0].id);

  expect((await listHubOrderIds()).sort()).toEqual([orderId, ...split.parts.map(({ id }) => id)].sort());
});

test('a split that posts a part sends the draft', async () => {
  const { device, orderId } = await saveDraft(buildTransportDraft(scenario));
  const split = buildSplit(orderId, EXCHANGE_TARGET);
  await device.submitChanges(split);
  await device.syncNow();

  expect((await scenario.pullOrder(split.parts[0].id)).order.status).toBe('posted');
});

test('deleting a draft deletes its parts and photos', async () => {
  const { device, orderId } = await saveDraft();
  await device.addPhoto(orderId, await createJpeg());
  await device.submitChanges(buildSplit(orderId));

  await device.services.commands.deleteDraft(orderId);

  expect(await device.listOrderIds()).toEqual([]);
  expect(device.listDocumentUris()).toEqual([]);
});

test('a queued order cannot be deleted', async () => {
  const device = await startDevice(scenario.users.client);
  device.goOffline();
  const orderId = await sendFellingOrder(device);

  expect(await device.services.commands.deleteDraft(orderId)).toMatchObject({ code: 'invalidStatus' });
});

test.each(['kept', 'deleted'])(
  'the copy of an unsent draft that is %s can be sent',
  async (originalState) => {
    const { device, orderId: originalId } = await saveDraft();
    const { orderId } = await device.services.commands.copyOrder(originalId);
    if (originalState === 'deleted') await device.services.commands.deleteDraft(originalId);
    await amendOrder(device, orderId, { plannedStart: getDateInDays(1), plannedEnd: getDateInDays(2) });
    await sendDraft(device, orderId);

    expect(await listHubOrderIds()).toEqual([orderId]);
  },
);

test('the copy of a sent order names its original on the hub', async () => {
  const originalId = await scenario.createFellingOrder();
  const device = await startDevice(scenario.users.client);
  const { orderId } = await device.services.commands.copyOrder(originalId);
  await amendOrder(device, orderId, { plannedStart: getDateInDays(1), plannedEnd: getDateInDays(2) });
  await sendDraft(device, orderId);

  expect((await scenario.pullOrder(orderId)).order.copiedFromId).toBe(originalId);
});

test('a copy leaves out a forester who has been deactivated', async () => {
  const originalId = await scenario.createFellingOrder();
  await hub.saveMasterData({ users: [{ ...scenario.users.forester, active: false }] });
  const device = await startDevice(scenario.users.client);

  const { orderId } = await device.services.commands.copyOrder(originalId);

  expect((await device.requireOrder(orderId)).aggregate.order.foresterId).toBeNull();
});

test('a copy leaves out a destination that has been deactivated', async () => {
  const originalId = await scenario.createDeliveredTransport();
  await hub.saveMasterData({ locations: [{ ...scenario.locations.mill, active: false }] });
  const device = await startDevice(scenario.users.dispatcher);

  const { orderId } = await device.services.commands.copyOrder(originalId);

  expect((await device.requireOrder(orderId)).aggregate.order.destinationId).toBeNull();
});

describe('an unsent copy that is created again with a source', () => {
  async function linkCopyToPile() {
    const { source } = await scenario.createHarvestedOrder();
    const originalId = await scenario.createTransport({ source, quantity: 20 });
    const device = await startDevice(scenario.users.client);
    const { orderId } = await device.services.commands.copyOrder(originalId);
    await device.submitChanges(buildNote(orderId));
    await device.submitChanges({ ...buildTransportDraft(scenario, { source, quantity: 30 }), orderId });
    return { device, orderId, originalId, source };
  }

  test('counts as requested on its pile', async () => {
    const { device, source } = await linkCopyToPile();
    expect((await device.requireOrder(source.orderId)).piles).toMatchObject([{ balance: { requested: 50 } }]);
  });

  test('stays on the device', async () => {
    const { device, orderId } = await linkCopyToPile();
    await device.syncNow();
    expect(await listHubOrderIds()).not.toContain(orderId);
  });

  test('reaches the hub with its pile, original and note', async () => {
    const { device, orderId, originalId, source } = await linkCopyToPile();
    await device.submitChanges({ kind: 'dispatchTransport', orderId, target: EXCHANGE_TARGET });
    await device.syncNow();
    expect(await scenario.pullOrder(orderId)).toMatchObject({
      order: { status: 'posted', quantity: 30, sourcePileId: source.pileId, copiedFromId: originalId },
      notes: [{ kind: 'comment' }],
    });
  });
});
