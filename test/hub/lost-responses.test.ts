import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { buildFellingDraft, buildItem, buildNote, EXCHANGE_TARGET } from '../support/change-builders';
import { buildPhotoForm, sendRawRequest, type RawClient } from '../support/raw-http';
import type { TestHub } from '../support/test-hub';
import { createHubTest, listOutcomes, waitForBlockedQueries } from './hub-fixture';

const test = createHubTest();

/** Every order write increments a feed counter. */
async function readWriteTotals({ database }: TestHub) {
  return [await database('feedCounters').sum('position'), await database('reservedDeliveryNumbers').count()];
}

/** Sends one request twice, asserts that only the first had an effect, and returns both bodies. */
async function sendTwice(hub: TestHub, client: RawClient, path: string, body: unknown) {
  const initialTotals = await readWriteTotals(hub);
  const first = await sendRawRequest(client, path, body);
  const totals = await readWriteTotals(hub);
  const second = await sendRawRequest(client, path, body);

  expect([first.status, second.status]).toEqual([200, 200]);
  expect(totals).not.toEqual(initialTotals);
  expect(await readWriteTotals(hub)).toEqual(totals);
  return [first.body, second.body];
}

describe('a resend after a lost response has no second effect and gets the same answer', () => {
  test('for a sync batch', async ({ hub, scenario, client }) => {
    const draft = buildFellingDraft(scenario);
    const { orderId } = draft;
    const items = [
      buildItem(draft),
      buildItem({ kind: 'sendFellingOrder', orderId }),
      buildItem(buildNote(orderId)),
    ];
    const [first, second] = await sendTwice(hub, client, '/sync', { items });
    expect(second.results).toEqual(first.results);
  });

  test('for an item that conflicted', async ({ hub, scenario, dispatcher }) => {
    const orderId = await scenario.createAcceptedTransport();
    const items = [dispatcher.buildItem({ kind: 'cancelOrder', orderId, note: 'Mill is closed' })];
    const [first, second] = await sendTwice(hub, dispatcher, '/sync', { items });
    expect(listOutcomes(first.results)).toEqual(['conflict']);
    expect(second.results).toEqual(first.results);
  });

  test('for an item that took the order from its sender', async ({ hub, scenario, driverA }) => {
    const orderId = await scenario.createAcceptedTransport();
    const items = [driverA.buildItem({ kind: 'declineOrder', orderId, note: 'Truck is broken' })];
    const [first, second] = await sendTwice(hub, driverA, '/sync', { items });
    expect(second.results).toEqual(first.results);
  });

  test('for an accept on the exchange', async ({ hub, scenario, driverA }) => {
    const orderId = await scenario.createTransport({ target: EXCHANGE_TARGET });
    const [first, second] = await sendTwice(hub, driverA, `/exchange/${orderId}/accept`, {});
    expect(second).toEqual(first);
  });

  test('for a reservation', async ({ hub, dispatcher }) => {
    const [first, second] = await sendTwice(hub, dispatcher, '/delivery-numbers/reserve', {
      id: randomUUID(),
      count: 5,
    });
    expect(second).toEqual(first);
  });

  test('for sharing', async ({ hub, scenario, client }) => {
    const path = `/orders/${await scenario.createFellingOrder()}/share`;
    const [first, second] = await sendTwice(hub, client, path, {
      orgIds: [scenario.organisations.partner.id],
    });
    expect(second).toEqual(first);
  });

  test('for a photo', async ({ hub, scenario, client }) => {
    const form = await buildPhotoForm(await scenario.createFellingOrder());
    const [first, second] = await sendTwice(hub, client, '/photos', form);
    expect(second).toEqual(first);
  });
});

test('a resend that overlaps the first attempt creates one order', async ({
  hub,
  scenario,
  client,
  blocker,
}) => {
  const items = [buildItem(buildFellingDraft(scenario))];
  await blocker.raw('lock table feed_counters in share mode');
  const pages = Promise.all([client.sync(items), client.sync(items)]);
  await waitForBlockedQueries(hub, 2);
  await blocker.commit();

  expect((await pages).flatMap(({ results }) => listOutcomes(results))).toEqual(['ok', 'ok']);
  expect([...client.orders.values()]).toMatchObject([{ order: { version: 1 } }]);
});
