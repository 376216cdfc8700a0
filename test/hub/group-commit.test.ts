import { authenticateCaller } from '@stammweg/backend/src/auth/session-service';
import { openDatabaseContext } from '@stammweg/backend/src/common/database-context';
import { createPushQueue, pushItems } from '@stammweg/backend/src/sync/push-service';
import { createPushWriter } from '@stammweg/backend/src/sync/push-writer';
import { validateItem } from '@stammweg/backend/src/sync/received-item';
import type { HubSession } from '@stammweg/dev/sample-data/hub-session';
import type { OutboxItem } from '@stammweg/domain';
import { describe, expect, onTestFinished } from 'vitest';
import { buildFellingDraft, buildItem, buildNote, buildTransportDraft } from '../support/change-builders';
import type { TestHub } from '../support/test-hub';
import { createHubTest, listOutcomes, reserveNumbers } from './hub-fixture';

const test = createHubTest({ LOG_LEVEL: 'silent' });

/** Pushes one item per session while another write runs, so that they form one group. Returns their outcomes. */
async function pushAsGroup({ context }: TestHub, entries: [HubSession, OutboxItem][]) {
  const pushes = await Promise.all(
    entries.map(async ([{ accessToken }, item]) => ({
      caller: await authenticateCaller(context, accessToken),
      items: [validateItem(item)],
      blockedOrderIds: [],
      restoredAt: undefined,
    })),
  );
  const queue = createPushQueue(context);
  const runningWrite = queue.enqueuePush({ ...pushes[0], items: [] }, []);
  const results = await Promise.all([runningWrite, ...pushes.map((push) => pushItems(context, queue, push))]);
  return listOutcomes(results.flat());
}

describe('pushes of several users', () => {
  test('are stored by one transaction', async ({ hub, scenario, client, dispatcher }) => {
    const drafts = [buildFellingDraft(scenario), buildFellingDraft(scenario)];
    await pushAsGroup(hub, [
      [client, buildItem(drafts[0])],
      [dispatcher, buildItem(drafts[1])],
    ]);

    const orderIds = drafts.map(({ orderId }) => orderId);
    const transactionIds = await hub.database('orders').whereIn('id', orderIds).pluck('xmin');
    expect(transactionIds).toEqual([transactionIds[0], transactionIds[0]]);
  });

  test('are each decided with the access of their own user', async ({ hub, scenario, client, driverA }) => {
    const outcomes = await pushAsGroup(hub, [
      [client, buildItem(buildNote(await scenario.createFellingOrder()))],
      [driverA, buildItem(buildNote(await scenario.createFellingOrder()))],
    ]);
    expect(outcomes).toEqual(['ok', 'orderNotFound']);
  });

  test("cannot use each other's delivery numbers", async ({ hub, scenario, client, dispatcher }) => {
    const [ownNumber, foreignNumber] = await reserveNumbers(dispatcher, 2);
    const outcomes = await pushAsGroup(hub, [
      [dispatcher, buildItem({ ...buildTransportDraft(scenario), deliveryNumber: ownNumber })],
      [client, buildItem({ ...buildTransportDraft(scenario), deliveryNumber: foreignNumber })],
    ]);
    expect(outcomes).toEqual(['ok', 'deliveryNumberUnavailable']);
  });

  test("do not get each other's receipts", async ({ hub, scenario, client, dispatcher }) => {
    const resentItem = buildItem(buildFellingDraft(scenario));
    await client.sync([resentItem]);
    const draft = buildFellingDraft(scenario);
    await pushAsGroup(hub, [
      [client, resentItem],
      [dispatcher, { ...buildItem(draft), id: resentItem.id }],
    ]);

    expect((await dispatcher.pullOrder(draft.orderId)).order.creatorId).toBe(dispatcher.user.id);
  });

  test('are stored although the database refuses one of them', async ({
    hub,
    scenario,
    client,
    dispatcher,
  }) => {
    const note = buildNote(await scenario.createFellingOrder());
    await hub.database.raw(`alter table notes add check (id <> '${note.noteId}')`);
    const outcomes = await pushAsGroup(hub, [
      [client, buildItem(note)],
      [dispatcher, buildItem(buildFellingDraft(scenario))],
    ]);
    expect(outcomes).toEqual(['processingFailed', 'ok']);
  });
});

test('a push whose database login is refused fails instead of rejecting its items', async ({
  hub,
  scenario,
  client,
}) => {
  const databaseUrl = new URL(hub.context.settings.databaseUrl);
  databaseUrl.searchParams.set('user', 'stammweg_unknown_role');
  const context = openDatabaseContext({ ...hub.context.settings, databaseUrl: databaseUrl.href });
  onTestFinished(() => context.database.destroy());

  const result = createPushWriter(context).writePush({
    caller: await authenticateCaller(hub.context, client.accessToken),
    rawItems: [buildItem(buildFellingDraft(scenario))],
    restoredAt: undefined,
  });
  await expect(result).rejects.toThrow('stammweg_unknown_role');
});
