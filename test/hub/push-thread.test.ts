import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { Environment } from '@stammweg/backend/src/common/settings';
import { lockMasterClock } from '@stammweg/backend/src/master/master-clock-repository';
import type { HubSession } from '@stammweg/dev/sample-data/hub-session';
import type { Change } from '@stammweg/domain';
import { describe, expect, onTestFinished } from 'vitest';
import { buildFellingDraft, buildItem, buildNote } from '../support/change-builders';
import { sendRawRequest } from '../support/raw-http';
import { spawnHubProcess, startHubProcess, type TestHub } from '../support/test-hub';
import {
  createHubTest,
  listBlockedProcessIds,
  listOutcomes,
  POLL_OPTIONS,
  waitForBlockedQueries,
} from './hub-fixture';

// The fixture's hub writes pushes on the calling thread. Only a hub process has a push thread.
const test = createHubTest();

async function startProcess({ environment }: TestHub, overrides: Environment = {}) {
  const hubProcess = await startHubProcess({ ...environment, ...overrides });
  onTestFinished(async () => void (await hubProcess.stop('SIGKILL')));
  return hubProcess;
}

function pushItem({ url }: { url: string }, { accessToken }: HubSession, item: unknown) {
  return sendRawRequest({ hubUrl: url, accessToken }, '/sync', { cursor: null, items: [item] });
}

function buildLocationChange(): Change {
  return {
    kind: 'createLocation',
    locationId: randomUUID(),
    fields: {
      kind: 'pickup',
      name: 'Am Bach',
      lat: 49,
      lng: 13,
      forestDistrict: '',
      defaultForesterId: null,
    },
  };
}

async function terminateBlockedQuery(hub: TestHub) {
  await waitForBlockedQueries(hub, 1);
  await hub.database.raw('select pg_terminate_backend(?)', await listBlockedProcessIds(hub));
}

describe('the push thread', () => {
  test('rejects an invalid item as the calling thread does', async ({ hub, client }) => {
    const hubProcess = await startProcess(hub);
    const item = buildItem(buildNote('not-an-id'));

    const { body } = await pushItem(hubProcess, client, item);

    expect(body.results).toEqual((await pushItem(hub, client, item)).body.results);
  });

  test('stores an order while location changes wait for an import', async ({
    hub,
    scenario,
    client,
    dispatcher,
    blocker,
  }) => {
    const hubProcess = await startProcess(hub, { DATABASE_POOL_SIZE: '2' });
    await lockMasterClock(blocker);
    const locationPushes = Promise.all(
      Array.from({ length: 3 }, () => pushItem(hubProcess, dispatcher, buildItem(buildLocationChange()))),
    );
    await expect.poll(() => listBlockedProcessIds(hub), POLL_OPTIONS).not.toHaveLength(0);

    const orderResponse = await pushItem(hubProcess, client, buildItem(buildFellingDraft(scenario)));
    await blocker.commit();

    for (const { body } of [orderResponse, ...(await locationPushes)]) {
      expect(body).toMatchObject({ results: [{ status: 'ok' }] });
    }
  });

  test('logs no text of an item that it cannot store', async ({ hub, scenario, client }) => {
    const hubProcess = await startProcess(hub);
    const note = buildNote(await scenario.createFellingOrder(), 'Confidential');
    await hub.database.raw(`alter table notes add check (text <> 'Confidential')`);

    await pushItem(hubProcess, client, buildItem(note));
    await hubProcess.stop();

    const log = hubProcess.logLines.join('\n');
    expect(log).toContain('Sync items could not be stored');
    expect(log).not.toContain(note.text);
  });

  test('answers 503 when it loses its connection, and stores the resend', async ({
    hub,
    client,
    blocker,
  }) => {
    const hubProcess = await startProcess(hub);
    const item = buildItem(buildLocationChange());
    await lockMasterClock(blocker);

    const [response] = await Promise.all([pushItem(hubProcess, client, item), terminateBlockedQuery(hub)]);
    await blocker.commit();

    expect(response.status).toBe(503);
    expect(listOutcomes((await pushItem(hubProcess, client, item)).body.results)).toEqual(['ok']);
  });
});

describe('on SIGTERM, a hub process', () => {
  test('answers a running push before it exits', async ({ hub, client, blocker }) => {
    const hubProcess = await startProcess(hub);
    await lockMasterClock(blocker);
    const response = pushItem(hubProcess, client, buildItem(buildLocationChange()));
    await waitForBlockedQueries(hub, 1);

    const exitCode = hubProcess.stop();
    await expect
      .poll(() => fetch(`${hubProcess.url}/health`).catch(() => 'refused'), POLL_OPTIONS)
      .toBe('refused');
    await blocker.commit();

    expect(listOutcomes((await response).body.results)).toEqual(['ok']);
    expect(await exitCode).toBe(0);
  });

  test('exits although a push still waits for a lock', async ({ hub, client, blocker }) => {
    const hubProcess = await startProcess(hub);
    await lockMasterClock(blocker);
    // The shutdown closes this request's connection.
    pushItem(hubProcess, client, buildItem(buildLocationChange())).catch(() => undefined);
    await waitForBlockedQueries(hub, 1);

    expect(await hubProcess.stop()).toBe(0);
  });

  test("exits while its start waits for another process's migration", async ({ hub, blocker }) => {
    await blocker.raw(`select pg_advisory_xact_lock(hashtext('stammweg:migrate'))`);
    const child = spawnHubProcess(hub.environment);
    onTestFinished(() => void child.kill('SIGKILL'));
    await waitForBlockedQueries(hub, 1);

    child.kill('SIGTERM');

    const [exitCode] = await once(child, 'exit');
    expect(exitCode).toBe(1);
  });
});

describe('a hub process exits with its message', () => {
  test('if its port is taken', async ({ hub }) => {
    await expect(startProcess(hub, { PORT: new URL(hub.url).port })).rejects.toThrow(
      /code 1:[^]*Cannot listen on HOST/,
    );
  });

  test('if its database does not exist', async ({ hub }) => {
    const databaseUrl = hub.environment.DATABASE_URL.replace(hub.databaseName, `${hub.databaseName}_missing`);
    await expect(startProcess(hub, { DATABASE_URL: databaseUrl })).rejects.toThrow(
      /code 1:[^]*Cannot use the PostgreSQL database/,
    );
  });
});
