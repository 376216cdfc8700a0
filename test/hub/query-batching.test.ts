import { authenticateCaller } from '@stammweg/backend/src/auth/session-service';
import { synchroniseDevice } from '@stammweg/backend/src/sync/sync-service';
import { expect } from 'vitest';
import { buildHaulierTarget } from '../support/change-builders';
import { createHubTest } from './hub-fixture';

const test = createHubTest();

test('syncs that share their queries get the same pages as separate syncs', async ({ hub, scenario }) => {
  const sessions = await Promise.all(Object.values(scenario.users).map(scenario.getSession));
  const cursors = await Promise.all(sessions.map(async (session) => (await session.sync()).cursor));
  await scenario.createFellingOrder();
  await scenario.createAcceptedTransport();
  await scenario.createTransport({
    target: buildHaulierTarget(scenario.hauliers.b),
    locationId: scenario.locations.pickup.id,
  });
  async function pullPage({ accessToken }: { accessToken: string }, index: number) {
    const caller = await authenticateCaller(hub.context, accessToken);
    const request = { cursor: cursors[index], items: [], pageSize: 10 };
    const { orders, references } = await synchroniseDevice(hub.context, caller, request, Promise.resolve());
    return { orders, references: new Set(Object.values(references).flat()) };
  }

  const separatePages = [];
  for (const [index, session] of sessions.entries()) separatePages.push(await pullPage(session, index));
  expect(await Promise.all(sessions.map(pullPage))).toEqual(separatePages);
});
