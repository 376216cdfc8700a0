import { replyDeadlineJob } from '@stammweg/backend/src/exchange/exchange-jobs';
import { recoverFromRestore } from '@stammweg/backend/src/sync/restore-service';
import type { HubSession } from '@stammweg/dev/sample-data/hub-session';
import type { Change, SyncResponse, TransportTarget } from '@stammweg/domain';
import { describe, expect } from 'vitest';
import {
  buildFellingDraft,
  buildHarvestReport,
  buildHaulierTarget,
  buildItem,
  buildLoad,
  buildNote,
  buildTransportDraft,
  EXCHANGE_TARGET,
} from '../support/change-builders';
import { takeDatabaseSnapshot } from '../support/database-snapshot';
import { runHubCommand } from '../support/hub-command';
import type { Scenario } from '../support/scenario';
import type { TestHub } from '../support/test-hub';
import { createHubTest, listOutcomes, reserveNumbers } from './hub-fixture';

const test = createHubTest();

/** Returns the function that restores the backup and runs the after-restore procedure. */
async function takeBackup({ database, context }: TestHub) {
  const restoreSnapshot = await takeDatabaseSnapshot(database);
  return async () => {
    await restoreSnapshot();
    await database.transaction((transaction) => recoverFromRestore({ ...context, transaction }, 1_000));
  };
}

/** Sends `changes`, and returns the function that takes the reset and resends them, as a device does. */
async function sendChanges(session: HubSession, ...changes: Change[]) {
  await session.sync();
  const items = changes.map((change) => session.buildItem(change));
  expect(listOutcomes((await session.sync(items)).results)).toEqual(changes.map(() => 'ok'));
  return async () => {
    await session.sync();
    return listOutcomes((await session.sync(items)).results);
  };
}

function buildRequest(scenario: Scenario, target: TransportTarget) {
  const draft = buildTransportDraft(scenario);
  const { orderId } = draft;
  const changes: Change[] = [draft, { kind: 'dispatchTransport', orderId, target }];
  return { orderId, changes, load: buildLoad({ id: orderId, deliveryNumber: null }) };
}

describe('without the after-restore command, a device that is ahead is reset', () => {
  test('before its items are processed', async ({ hub, scenario, client }) => {
    await client.sync();
    const restoreSnapshot = await takeDatabaseSnapshot(hub.database);
    await scenario.createFellingOrder();
    await restoreSnapshot();
    const page = await client.sync([buildItem(buildFellingDraft(scenario))]);
    expect(page).toMatchObject({ reset: 'hubRestored', results: [], orders: [] });
  });

  test('after the counters have passed its cursor', async ({ hub, scenario, client }) => {
    await client.sync();
    const restoreSnapshot = await takeDatabaseSnapshot(hub.database);
    await scenario.createFellingOrder();
    await restoreSnapshot();
    await scenario.createTransport();
    await scenario.createTransport();
    expect((await client.sync()).reset).toBe('hubRestored');
  });

  test('after its user has signed in again', async ({ hub, scenario }) => {
    const restoreSnapshot = await takeDatabaseSnapshot(hub.database);
    const { cursor } = await (await scenario.createSession(scenario.users.client)).sync();
    await restoreSnapshot();
    const session = await scenario.createSession(scenario.users.client);
    session.cursor = cursor;
    expect((await session.sync()).reset).toBe('hubRestored');
  });

  test('again if the response with the reset was lost', async ({ hub, scenario, client }) => {
    await client.sync();
    const restoreSnapshot = await takeDatabaseSnapshot(hub.database);
    await scenario.createFellingOrder();
    await restoreSnapshot();
    await client.fetchBody<SyncResponse>('/sync', { cursor: client.cursor, items: [] });
    expect((await client.sync()).reset).toBe('hubRestored');
  });
});

test('signing in again without a restore resets nothing', async ({ scenario, client }) => {
  const session = await scenario.createSession(client.user);
  session.cursor = (await client.sync()).cursor;
  expect((await session.sync()).reset).toBeNull();
});

describe('the after-restore procedure', () => {
  test('runs as a command and recalls the postings', async ({ hub, scenario }) => {
    const orderId = await scenario.createTransport({ target: EXCHANGE_TARGET });
    const { stdout } = await runHubCommand(['after-restore'], hub.environment);
    expect(stdout).toContain('Postings returned to their dispatchers: 1.');
    expect((await scenario.pullOrder(orderId)).order.status).toBe('draft');
  });

  test('resets a device that has not synced since the backup', async ({ hub, client }) => {
    await client.sync();
    const restoreBackup = await takeBackup(hub);
    await restoreBackup();
    expect((await client.sync()).reset).toBe('hubRestored');
  });

  test('keeps lost order and delivery numbers from being issued again', async ({
    hub,
    scenario,
    dispatcher,
  }) => {
    const restoreBackup = await takeBackup(hub);
    const { order: lostOrder } = await dispatcher.pullOrder(await scenario.createTransport());
    await restoreBackup();
    const { order } = await dispatcher.pullOrder(await scenario.createTransport());
    expect(order.number).not.toBe(lostOrder.number);
    expect(order.deliveryNumber).not.toBe(lostOrder.deliveryNumber);
  });
});

describe('after a restore', () => {
  test('a delivery number reserved after the backup is accepted', async ({ hub, scenario, dispatcher }) => {
    const restoreBackup = await takeBackup(hub);
    const [deliveryNumber] = await reserveNumbers(dispatcher, 1);
    const draft = buildTransportDraft(scenario, { deliveryNumber });
    const resendDraft = await sendChanges(dispatcher, draft);
    await restoreBackup();
    await resendDraft();
    expect(dispatcher.getOrder(draft.orderId).order.deliveryNumber).toBe(deliveryNumber);
  });

  test('an item that the backup holds has no second effect', async ({ hub, scenario, client }) => {
    const orderId = await scenario.createFellingOrder();
    const resendNote = await sendChanges(client, buildNote(orderId));
    const restoreBackup = await takeBackup(hub);
    await restoreBackup();
    expect(await resendNote()).toEqual(['ok']);
    expect(client.getOrder(orderId).notes).toHaveLength(1);
  });

  test('a load stays queued until the dispatcher has resent its order', async ({
    hub,
    scenario,
    dispatcher,
    driverA,
  }) => {
    const restoreBackup = await takeBackup(hub);
    const { orderId, changes, load } = buildRequest(scenario, buildHaulierTarget(scenario.hauliers.a));
    const resendRequest = await sendChanges(dispatcher, ...changes);
    const resendWork = await sendChanges(driverA, { kind: 'acceptAssignment', orderId }, load);
    await restoreBackup();

    expect(await resendWork()).toEqual(['blockedByEarlierItem', 'blockedByEarlierItem']);
    await resendRequest();
    expect(await resendWork()).toEqual(['ok', 'ok']);
    expect(driverA.getOrder(orderId)).toMatchObject({
      order: { status: 'loading' },
      loads: [{ isLate: false }],
    });
  });

  test('a note resent after the withdrawal that followed it is kept', async ({
    hub,
    scenario,
    client,
    dispatcher,
    driverA,
  }) => {
    const orderId = await scenario.createAcceptedTransport();
    const restoreBackup = await takeBackup(hub);
    await client.applyChanges([buildNote(orderId), buildNote(orderId)]);
    const resendNote = await sendChanges(driverA, buildNote(orderId, 'Bridge is closed'));
    const resendWithdrawal = await sendChanges(dispatcher, { kind: 'withdrawTransport', orderId });
    await restoreBackup();
    await resendWithdrawal();
    await resendNote();
    expect((await dispatcher.pullOrder(orderId)).notes).toMatchObject([{ text: 'Bridge is closed' }]);
  });

  test('a load on a lost exchange accept is kept and flagged, and grants no access', async ({
    hub,
    scenario,
    dispatcher,
    driverA,
  }) => {
    const { orderId, changes, load } = buildRequest(scenario, EXCHANGE_TARGET);
    await dispatcher.applyChanges(changes);
    const restoreBackup = await takeBackup(hub);
    await driverA.fetchBody(`/exchange/${orderId}/accept`, {});
    const resendLoad = await sendChanges(driverA, load);
    await restoreBackup();
    await resendLoad();

    expect(await dispatcher.pullOrder(orderId)).toMatchObject({
      order: { status: 'draft', needsReview: true },
      loads: [{ haulierId: scenario.hauliers.a.id, isLate: true }],
    });
    expect(driverA.orders.size).toBe(0);
  });

  test('a resent posting is not offered a second time', async ({ hub, scenario, dispatcher }) => {
    const restoreBackup = await takeBackup(hub);
    const { orderId, changes } = buildRequest(scenario, EXCHANGE_TARGET);
    const resendRequest = await sendChanges(dispatcher, ...changes);
    await restoreBackup();
    await resendRequest();
    expect(dispatcher.getOrder(orderId).order.status).toBe('draft');
  });

  test('a recalled posting can be posted again', async ({ hub, scenario, dispatcher }) => {
    const orderId = await scenario.createTransport({ target: EXCHANGE_TARGET });
    const restoreBackup = await takeBackup(hub);
    await restoreBackup();
    await dispatcher.applyChanges([{ kind: 'dispatchTransport', orderId, target: EXCHANGE_TARGET }]);
    expect(dispatcher.getOrder(orderId).order.status).toBe('posted');
  });

  test('a reply deadline from before the restore posts nothing', async ({ hub, scenario }) => {
    const replyDeadline = new Date().toISOString();
    const restoreBackup = await takeBackup(hub);
    await restoreBackup();
    const target = buildHaulierTarget(scenario.hauliers.a, { fallbackToExchange: true, replyDeadline });
    const orderId = await scenario.createTransport({ target });
    await replyDeadlineJob.run(hub.context, { orderId, dueAt: replyDeadline });
    expect((await scenario.pullOrder(orderId)).order.status).toBe('assigned');
  });
});

describe('after a restore and the resend of a hold-back', () => {
  async function createPile(scenario: Scenario) {
    const { orderId, source, pile } = await scenario.createHarvestedOrder();
    return { source, holdBack: buildHarvestReport(orderId, { lines: [pile], readyForPickup: false }) };
  }

  test('an earlier post does not block the cancellation that followed it', async ({
    hub,
    scenario,
    dispatcher,
    forester,
  }) => {
    const { source, holdBack } = await createPile(scenario);
    const orderId = await scenario.createTransport({ source });
    const restoreBackup = await takeBackup(hub);
    const resendChanges = await sendChanges(
      dispatcher,
      { kind: 'dispatchTransport', orderId, target: EXCHANGE_TARGET },
      { kind: 'cancelOrder', orderId },
    );
    const resendHoldBack = await sendChanges(forester, holdBack);
    await restoreBackup();
    await resendHoldBack();

    expect(await resendChanges()).toEqual(['ok', 'ok']);
  });

  test('an earlier posting comes back as a draft', async ({ hub, scenario, dispatcher, forester }) => {
    const { source, holdBack } = await createPile(scenario);
    const restoreBackup = await takeBackup(hub);
    const draft = buildTransportDraft(scenario, { source });
    const { orderId } = draft;
    const resendRequest = await sendChanges(dispatcher, draft, {
      kind: 'dispatchTransport',
      orderId,
      target: EXCHANGE_TARGET,
    });
    const resendHoldBack = await sendChanges(forester, holdBack);
    await restoreBackup();
    await resendHoldBack();

    expect(await resendRequest()).toEqual(['ok', 'ok']);
    expect((await scenario.pullOrder(orderId)).order).toMatchObject({ status: 'draft', onExchange: false });
  });

  test('a new post is rejected', async ({ hub, scenario, dispatcher, forester }) => {
    const { source, holdBack } = await createPile(scenario);
    const orderId = await scenario.createTransport({ source });
    const restoreBackup = await takeBackup(hub);
    const resendHoldBack = await sendChanges(forester, holdBack);
    await restoreBackup();
    await resendHoldBack();
    await dispatcher.sync();

    const results = await dispatcher.submitChanges([
      { kind: 'dispatchTransport', orderId, target: EXCHANGE_TARGET },
    ]);

    expect(listOutcomes(results)).toEqual(['timberNotReleased']);
  });
});
