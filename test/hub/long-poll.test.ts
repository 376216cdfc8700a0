import type { HubSession } from '@stammweg/dev/sample-data/hub-session';
import type { ExchangeResponse } from '@stammweg/domain';
import { describe, expect } from 'vitest';
import { EXCHANGE_TARGET } from '../support/change-builders';
import { sendRawRequest } from '../support/raw-http';
import { buildLocation } from '../support/scenario-data';
import type { TestHub } from '../support/test-hub';
import { createHubTest, POLL_OPTIONS, startSecondHub } from './hub-fixture';

const test = createHubTest();

/** Opens long polls, and returns once the hub has found no change for any of them. */
async function openPolls(
  { url, context }: Pick<TestHub, 'url' | 'context'>,
  session: HubSession,
  { pollCount = 1, ...parameters }: { pollCount?: number; exchangeStamp?: string; pageSize?: string } = {},
) {
  const { cursor, masterStamp } = await session.sync();
  const path = `/changes?${new URLSearchParams({ cursor, masterStamp, ...parameters })}`;
  let checkCount = 0;
  function countChecks({ rows }: { rows: unknown[] }, { sql }: { sql: string }) {
    if (sql.includes('from feed_counters')) checkCount += rows.length;
  }
  context.database.on('query-response', countChecks);
  const client = { hubUrl: url, accessToken: session.accessToken };
  const responses = Array.from({ length: pollCount }, async () => (await sendRawRequest(client, path)).body);
  await expect.poll(() => checkCount, POLL_OPTIONS).toBeGreaterThanOrEqual(pollCount);
  context.database.off('query-response', countChecks);
  return { answers: Promise.all(responses) };
}

describe('a long poll returns', () => {
  test('when an order is written through another hub', async ({ hub, scenario, forester }) => {
    const { answers } = await openPolls(await startSecondHub(hub), forester);
    await scenario.createFellingOrder();
    expect(await answers).toEqual([{ needsSync: true, hasExchangeChanged: false }]);
  });

  test('when master data changes', async ({ hub, scenario, client }) => {
    const { answers } = await openPolls(hub, client);
    await hub.saveMasterData({ locations: [{ ...scenario.locations.site, name: 'Neuer Schlag' }] });
    expect(await answers).toMatchObject([{ needsSync: true }]);
  });

  test("when a request is posted, but not for another haulier's order", async ({
    hub,
    scenario,
    driverB,
  }) => {
    const { stamp } = await driverB.fetchBody<ExchangeResponse>('/exchange');
    const { answers } = await openPolls(hub, driverB, { exchangeStamp: stamp });
    await scenario.createTransport();
    await scenario.createTransport({ target: EXCHANGE_TARGET });
    expect(await answers).toEqual([{ needsSync: false, hasExchangeChanged: true }]);
  });

  test('for a write made while the listener was disconnected', async ({ hub, scenario, forester }) => {
    const { answers } = await openPolls(hub, forester);
    const { rowCount } = await hub.database.raw(
      `select pg_terminate_backend(pid, 5000) from pg_stat_activity
       where datname = current_database() and query = 'listen hub_changes'`,
    );
    await scenario.createFellingOrder();
    expect(rowCount).toBe(1);
    expect(await answers).toMatchObject([{ needsSync: true }]);
  });

  test('at shutdown', async ({ hub, forester }) => {
    const secondHub = await startSecondHub(hub);
    const { answers } = await openPolls(secondHub, forester);
    await secondHub.stop();
    expect(await answers).toEqual([{ needsSync: false, hasExchangeChanged: false }]);
  });
});

describe('a long poll with a page size', () => {
  const WITH_PAGE = { pageSize: '10' };

  test('brings the changed order', async ({ hub, scenario, forester }) => {
    const { answers } = await openPolls(hub, forester, WITH_PAGE);
    const orderId = await scenario.createFellingOrder();
    expect(await answers).toMatchObject([{ page: { orders: [{ order: { id: orderId } }] } }]);
  });

  test('brings no page to a device that has synced since', async ({ scenario, forester }) => {
    const { cursor } = await forester.sync();
    await forester.pullOrder(await scenario.createFellingOrder());
    const answer = await forester.fetchBody(`/changes?${new URLSearchParams({ cursor, ...WITH_PAGE })}`);
    expect(answer).toEqual({ needsSync: true, hasExchangeChanged: false });
  });

  test('is refused if its session ended while it waited', async ({ hub, scenario, forester }) => {
    const { answers } = await openPolls(hub, forester, WITH_PAGE);
    await forester.sendRequest('/auth/logout', { refreshToken: forester.refreshToken });
    await scenario.createFellingOrder();
    expect(await answers).toMatchObject([{ code: 'unauthenticated' }]);
  });

  test('brings no order of a role that ended while it waited', async ({ hub, scenario, driverA }) => {
    const { answers } = await openPolls(hub, driverA, WITH_PAGE);
    await hub
      .database('users')
      .where('id', driverA.user.id)
      .update({ roles: ['client'] });
    await scenario.createTransport();
    expect(await answers).toMatchObject([{ page: { reset: 'accessChanged', orders: [] } }]);
  });
});

test('waiting polls hold no database connection', async ({ hub, scenario, forester }) => {
  const pollCount = hub.context.settings.databasePoolSize * 4;
  const { answers } = await openPolls(hub, forester, { pollCount });
  await scenario.createFellingOrder();
  expect((await answers).filter(({ needsSync }) => needsSync)).toHaveLength(pollCount);
});

describe("a device's master stamp", () => {
  test("ignores another organisation's location", async ({ hub, scenario, client }) => {
    const { masterStamp } = await client.sync();
    await hub.saveMasterData({ locations: [{ ...scenario.locations.strangerSite, name: 'Neuer Hang' }] });
    expect(await client.sync()).toMatchObject({ masterStamp });
  });

  test('advances with a public location', async ({ hub, client }) => {
    const mill = buildLocation({ name: 'Sägewerk Au', kind: 'destination', orgId: null });
    const { stamp } = await hub.saveMasterData({ locations: [mill] });
    expect(await client.sync()).toMatchObject({ masterStamp: stamp });
  });
});
