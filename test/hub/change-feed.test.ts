import { cleanUpSyncJob } from '@stammweg/backend/src/sync/sync-jobs';
import type { SyncResponse } from '@stammweg/domain';
import { describe, expect } from 'vitest';
import { buildFellingDraft, buildItem, buildNote } from '../support/change-builders';
import { uploadPhoto } from '../support/raw-http';
import { createHubTest, waitForBlockedQueries } from './hub-fixture';

const test = createHubTest();
const APPROACH_PATH = [
  { lat: 49.1, lng: 13.1 },
  { lat: 49.2, lng: 13.2 },
];

function listOrderIds({ orders }: SyncResponse) {
  return orders.map(({ order }) => order.id);
}

describe('a slow write', () => {
  test('arrives although a later write was pulled first', async ({
    hub,
    scenario,
    forester,
    dispatcher,
    blocker,
  }) => {
    const slowOrderId = await scenario.createFellingOrder();
    await blocker.raw('lock table notes in share mode');
    const slowWrite = forester.applyChanges([buildNote(slowOrderId)]);
    await waitForBlockedQueries(hub, 1);
    await dispatcher.pullOrder(await scenario.createFellingOrder());
    await blocker.commit();
    await slowWrite;

    expect((await dispatcher.pullOrder(slowOrderId)).notes).toHaveLength(1);
  });

  test('that stalls in its commit is not overtaken', async ({
    hub,
    scenario,
    forester,
    dispatcher,
    blocker,
  }) => {
    const slowOrderId = await scenario.createFellingOrder();
    await hub.database.raw(`
      create function wait_for_blocker() returns trigger language plpgsql
        as 'begin perform pg_advisory_xact_lock_shared(42); return null; end';
      create constraint trigger stall_commit after insert on notes initially deferred
        for each row execute function wait_for_blocker()`);
    await blocker.raw('select pg_advisory_xact_lock(42)');
    const slowWrite = forester.applyChanges([buildNote(slowOrderId)]);
    await waitForBlockedQueries(hub, 1);
    const laterWrite = scenario.createFellingOrder();
    await waitForBlockedQueries(hub, 2);
    await dispatcher.sync();
    await blocker.commit();
    const [laterOrderId] = await Promise.all([laterWrite, slowWrite]);

    expect(listOrderIds(await dispatcher.sync()).sort()).toEqual([slowOrderId, laterOrderId].sort());
  });

  test('of a note that races a share reaches the partner', async ({
    hub,
    scenario,
    client,
    forester,
    partner,
    blocker,
  }) => {
    const orderId = await scenario.createFellingOrder();
    await blocker.raw('lock table receipts in share mode');
    const noteWrite = forester.applyChanges([buildNote(orderId)]);
    await waitForBlockedQueries(hub, 1);
    const share = client.fetchBody(`/orders/${orderId}/share`, { orgIds: [partner.user.orgId] });
    await waitForBlockedQueries(hub, 2);
    await partner.sync();
    await blocker.commit();
    await Promise.all([noteWrite, share]);

    expect((await partner.pullOrder(orderId)).notes).toHaveLength(1);
  });
});

describe('sharing', () => {
  test('an old order brings its notes, photos and site', async ({ scenario, client, partner }) => {
    const orderId = await scenario.createFellingOrder();
    await client.applyChanges([buildNote(orderId)]);
    const { body: photo } = await uploadPhoto(client, orderId);
    await partner.sync();
    await client.fetchBody(`/orders/${orderId}/share`, { orgIds: [partner.user.orgId] });

    expect(await partner.sync()).toMatchObject({
      orders: [{ notes: [{ orderId }], photos: [photo] }],
      references: { locations: [{ name: scenario.locations.site.name }] },
    });
  });

  test('can be withdrawn', async ({ scenario, client, partner }) => {
    const orderId = await scenario.createFellingOrder();
    await client.fetchBody(`/orders/${orderId}/share`, { orgIds: [partner.user.orgId] });
    await partner.sync();
    await client.fetchBody(`/orders/${orderId}/share`, { orgIds: [] });
    expect(await partner.sync()).toMatchObject({ orders: [], removedOrderIds: [orderId] });
  });
});

describe('a pull', () => {
  test('without changes is under 500 bytes and keeps the cursor', async ({ scenario, client }) => {
    await scenario.createFellingOrder();
    const { cursor } = client;
    const page = await client.sync();
    expect(page.cursor).toBe(cursor);
    expect(JSON.stringify(page).length).toBeLessThan(500);
  });

  test('pages through own and assigned orders without repeats', async ({ hub, scenario, forester }) => {
    await hub.saveMasterData({
      users: [{ ...forester.user, roles: ['client', 'forester'], active: true }],
      locations: [{ ...scenario.locations.site, orgId: null }],
    });
    const orderIds = [await scenario.createFellingOrder(), await scenario.createFellingOrder()];
    for (const draft of Array.from({ length: 3 }, () => buildFellingDraft(scenario))) {
      await forester.applyChanges([draft, { kind: 'sendFellingOrder', orderId: draft.orderId }]);
      orderIds.push(draft.orderId);
    }

    const pages: SyncResponse[] = [];
    while (pages.at(-1)?.remainingCount !== 0) {
      pages.push(await forester.fetchBody('/sync', { cursor: pages.at(-1)?.cursor, items: [], pageSize: 2 }));
    }
    expect(pages.map(({ remainingCount }) => remainingCount)).toEqual([3, 1, 0]);
    expect(pages.flatMap(listOrderIds).sort()).toEqual(orderIds.sort());
  });

  test('from the beginning starts with the latest change', async ({ scenario, client, forester }) => {
    const oldOrderId = await scenario.createFellingOrder();
    await scenario.createFellingOrder();
    await client.applyChanges([buildNote(oldOrderId)]);
    expect(listOrderIds(await forester.fetchBody('/sync', { items: [], pageSize: 1 }))).toEqual([oldOrderId]);
  });

  test('from the beginning brings an order that changes between two pages', async ({
    scenario,
    client,
    forester,
  }) => {
    const oldOrderId = await scenario.createFellingOrder();
    await scenario.createFellingOrder();
    forester.cursor = (await forester.fetchBody<SyncResponse>('/sync', { items: [], pageSize: 1 })).cursor;
    await client.applyChanges([buildNote(oldOrderId)]);
    expect((await forester.pullOrder(oldOrderId)).notes).toHaveLength(1);
  });

  test('from the beginning names no order that was removed earlier', async ({
    scenario,
    dispatcher,
    driverA,
  }) => {
    await dispatcher.applyChanges([{ kind: 'withdrawTransport', orderId: await scenario.createTransport() }]);
    expect(await driverA.sync()).toMatchObject({ orders: [], removedOrderIds: [] });
  });

  test('tells a forester nothing of a draft that names them', async ({ scenario, client, forester }) => {
    const { cursor } = await forester.sync();
    await client.applyChanges([buildFellingDraft(scenario)]);
    expect(await forester.sync()).toMatchObject({ cursor, orders: [], removedOrderIds: [] });
  });

  test("brings the haulier new routes of an open order's site", async ({ scenario, client, driverA }) => {
    await scenario.createAcceptedTransport();
    const locationId = scenario.locations.site.id;
    await client.applyChanges([{ kind: 'saveRoutes', locationId, approachPath: APPROACH_PATH }]);
    const { references } = await driverA.sync();
    expect(references.locations.find(({ id }) => id === locationId)?.approachPath).toEqual(APPROACH_PATH);
  });

  test("omits a deactivated contact's phone number", async ({ hub, scenario, driverA }) => {
    await scenario.createTransport();
    await hub.saveMasterData({ users: [{ ...scenario.users.dispatcher, active: false }] });
    expect((await driverA.sync()).references.people).toMatchObject([{ phone: '' }]);
  });
});

describe('a change of access', () => {
  test('through a lost role resets the device without the orders', async ({ hub, scenario, driverA }) => {
    await scenario.createAcceptedTransport();
    await hub.saveMasterData({ users: [{ ...driverA.user, roles: ['client'], active: true }] });
    expect(await driverA.sync()).toMatchObject({ reset: 'accessChanged', orders: [] });
  });

  test('through a lost partner resets the device and still applies its items', async ({
    hub,
    scenario,
    client,
  }) => {
    await client.sync();
    const { owner, partner } = scenario.organisations;
    await hub.saveMasterData({
      partnerships: [{ orgId: owner.id, partnerOrgId: partner.id, active: false }],
    });
    expect(await client.sync([buildItem(buildFellingDraft(scenario))])).toMatchObject({
      reset: 'accessChanged',
      results: [{ status: 'ok' }],
    });
  });

  test("is assumed for another user's cursor", async ({ scenario, client, partner }) => {
    partner.cursor = (await client.sync()).cursor;
    await scenario.createFellingOrder();
    expect(await partner.sync()).toMatchObject({ reset: 'accessChanged', orders: [], removedOrderIds: [] });
  });
});

test.for([
  { ageInDays: 360, expectedCount: 1 },
  { ageInDays: 370, expectedCount: 0 },
])(
  'the clean-up leaves $expectedCount receipts of $ageInDays days',
  async ({ ageInDays, expectedCount }, { hub, scenario, client }) => {
    await client.applyChanges([buildFellingDraft(scenario)]);
    const queryReceipts = () => hub.database('receipts').where('userId', client.user.id);
    await queryReceipts().update(
      'createdAt',
      hub.database.raw('now() - make_interval(days => ?)', [ageInDays]),
    );
    await cleanUpSyncJob.run(hub.context, {});
    expect(await queryReceipts()).toHaveLength(expectedCount);
  },
);
