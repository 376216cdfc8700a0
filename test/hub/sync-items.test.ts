import { randomUUID } from 'node:crypto';
import { deriveRecordId, type Change } from '@stammweg/domain';
import { describe, expect } from 'vitest';
import { buildFellingDraft, buildItem, buildNote } from '../support/change-builders';
import type { TestHub } from '../support/test-hub';
import { createHubTest, listBlockedProcessIds, listOutcomes, waitForBlockedQueries } from './hub-fixture';

const test = createHubTest({ LOG_LEVEL: 'silent' });

describe('an invalid item', () => {
  test.for([
    ['a NUL', 'before\0after'],
    ['half an emoji', '\uD83C'],
  ])('with %s is the only one rejected among 500', async ([, serviceDescription], { scenario, client }) => {
    const drafts = Array.from({ length: 500 }, () => buildFellingDraft(scenario));
    drafts[250] = buildFellingDraft(scenario, { serviceDescription });
    const results = await client.submitChanges(drafts);
    expect(results.filter(({ status }) => status !== 'ok')).toMatchObject([
      { reason: { code: 'invalidInput', field: 'payload.fields.serviceDescription' } },
    ]);
  });

  test('holds back the later items of its order', async ({ scenario, client }) => {
    const orderId = await scenario.createFellingOrder();
    const results = await client.submitChanges([buildNote(orderId, ''), buildNote(orderId)]);
    expect(listOutcomes(results)).toEqual(['invalidInput', 'blockedByEarlierItem']);
  });
});

test('an item that was held back is applied when it is sent again', async ({ scenario, client }) => {
  const orderId = await scenario.createFellingOrder();
  const note = client.buildItem(buildNote(orderId));
  await client.sync([client.buildItem({ kind: 'closeOrder', orderId }), note]);
  expect(listOutcomes((await client.sync([note])).results)).toEqual(['ok']);
});

test('an item that occurs twice in a batch has one effect', async ({ scenario, client }) => {
  const orderId = await scenario.createFellingOrder();
  const note = client.buildItem(buildNote(orderId));
  const { results } = await client.sync([note, note]);
  expect(listOutcomes(results)).toEqual(['ok', 'ok']);
  expect(client.getOrder(orderId).notes).toHaveLength(1);
});

test("another user's receipt does not answer an item", async ({ scenario, client, partner }) => {
  const note = buildItem(buildNote(await scenario.createFellingOrder()));
  await client.sync([note]);
  expect(listOutcomes((await partner.sync([note])).results)).toEqual(['orderNotFound']);
});

test('an item id that collides with an event leaves the timeline intact', async ({ scenario, driverA }) => {
  const orderId = await scenario.createAcceptedTransport();
  const { events } = await scenario.pullOrder(orderId);
  const item = driverA.buildItem({ kind: 'sendStatusUpdate', orderId, note: 'Replacement' });
  const { results } = await driverA.sync([{ ...item, id: deriveRecordId(events[0].id, events.length) }]);
  expect(listOutcomes(results)).toEqual(['processingFailed']);
  expect((await scenario.pullOrder(orderId)).events).toEqual(events);
});

describe('an item that the database refuses', () => {
  async function buildUnstorableNote({ database }: TestHub, orderId: string) {
    const note = buildNote(orderId);
    await database.raw(`alter table notes add check (id <> '${note.noteId}')`);
    return note;
  }

  test('blocks no other order', async ({ hub, scenario, client }) => {
    const note = await buildUnstorableNote(hub, await scenario.createFellingOrder());
    const results = await client.submitChanges([
      buildFellingDraft(scenario),
      note,
      buildFellingDraft(scenario),
    ]);
    expect(listOutcomes(results)).toEqual(['ok', 'processingFailed', 'ok']);
    expect(client.orders.size).toBe(3);
  });

  test('holds back the later items of its order', async ({ hub, scenario, client }) => {
    const orderId = await scenario.createFellingOrder();
    const results = await client.submitChanges([await buildUnstorableNote(hub, orderId), buildNote(orderId)]);
    expect(listOutcomes(results)).toEqual(['processingFailed', 'blockedByEarlierItem']);
  });
});

test('a lost database connection is a 503, and the resend succeeds', async ({
  hub,
  scenario,
  client,
  blocker,
}) => {
  const items = [buildItem(buildFellingDraft(scenario))];
  await blocker.raw('lock table feed_counters in share mode');
  const response = client.sendRequest('/sync', { items });
  await waitForBlockedQueries(hub, 1);
  await hub.database.raw('select pg_terminate_backend(?)', await listBlockedProcessIds(hub));
  expect((await response).status).toBe(503);

  await blocker.commit();
  expect(listOutcomes((await client.sync(items)).results)).toEqual(['ok']);
});

describe('two users who create the same order id at once', () => {
  test('get one order and one idInUse', async ({ hub, scenario, client, dispatcher, blocker }) => {
    const draft = buildFellingDraft(scenario);
    await blocker.raw('lock table feed_counters in share mode');
    const results = Promise.all([client.submitChanges([draft]), dispatcher.submitChanges([draft])]);
    await waitForBlockedQueries(hub, 2);
    await blocker.commit();
    expect(listOutcomes((await results).flat()).sort()).toEqual(['idInUse', 'ok']);
  });
});

test('a new map pin and its order are stored from one batch', async ({ scenario, client }) => {
  const locationId = randomUUID();
  const pin: Change = {
    kind: 'createLocation',
    locationId,
    fields: {
      kind: 'harvestSite',
      name: 'Am Bach',
      lat: 49,
      lng: 13,
      forestDistrict: '',
      defaultForesterId: null,
    },
  };
  const { masterStamp } = await client.sync();
  const page = await client.sync([buildItem(pin), buildItem(buildFellingDraft(scenario, { locationId }))]);
  expect(page.orders).toMatchObject([{ order: { locationId } }]);
  expect(await client.fetchBody(`/master?since=${masterStamp}`)).toMatchObject({
    locations: [{ name: 'Am Bach', updatedAt: page.masterStamp }],
  });
});

test('a page does not repeat records that the reader gets as master data', async ({ scenario, client }) => {
  await scenario.createTransport();
  const page = await client.sync();
  expect(page.orders).toHaveLength(1);
  expect(page.references).toMatchObject({ locations: [], organisations: [], hauliers: [] });
});
