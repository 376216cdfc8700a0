import { MIGRATIONS } from '@stammweg/backend/migrations';
import type { HubSession } from '@stammweg/dev/sample-data/hub-session';
import { hasHoldBackNotice, type ExchangeResponse, type TransportTarget } from '@stammweg/domain';
import { describe, expect } from 'vitest';
import {
  buildHarvestReport,
  buildHaulierTarget,
  buildTransportDraft,
  EXCHANGE_TARGET,
} from '../support/change-builders';
import type { Scenario } from '../support/scenario';
import { createHubTest, listOutcomes, POLL_OPTIONS, waitForBlockedQueries } from './hub-fixture';

const test = createHubTest();

/** Requests a pile, by default from haulier A. `holdBack` is the forester's change, which is not sent yet. */
async function requestPile(scenario: Scenario, target?: TransportTarget) {
  const { source, pile } = await scenario.createHarvestedOrder();
  const report = { lines: [pile], readyForPickup: false, note: 'The buyer has not paid.' };
  return {
    source,
    orderId: await scenario.createTransport({ source, target }),
    holdBack: buildHarvestReport(source.orderId, report),
  };
}

async function listPostingIds(driver: HubSession) {
  const { postings } = await driver.fetchBody<ExchangeResponse>('/exchange');
  return postings.map(({ id }) => id);
}

describe('the exchange', () => {
  test('loses a posting whose timber is held back', async ({ scenario, forester, driverA }) => {
    const { orderId, holdBack } = await requestPile(scenario, EXCHANGE_TARGET);
    expect(await listPostingIds(driverA)).toContain(orderId);

    await forester.applyChanges([holdBack]);

    expect(await listPostingIds(driverA)).not.toContain(orderId);
  });

  test('loses a posting whose hold-back and release arrive in one batch', async ({ scenario, forester }) => {
    const { orderId, source, holdBack } = await requestPile(scenario, EXCHANGE_TARGET);

    await forester.applyChanges([holdBack, { kind: 'releaseTimber', orderId: source.orderId }]);

    const { events } = await scenario.pullOrder(orderId);
    expect(events.at(-1)).toMatchObject({ action: 'releaseTimber', status: 'draft' });
  });

  test('gets no job that is declined with a fallback', async ({ scenario, forester, driverA }) => {
    const target = buildHaulierTarget(scenario.hauliers.a, { fallbackToExchange: true });
    const { orderId, holdBack } = await requestPile(scenario, target);
    await forester.applyChanges([holdBack]);

    await driverA.applyChanges([{ kind: 'declineOrder', orderId, note: 'No truck' }]);

    expect((await scenario.pullOrder(orderId)).order).toMatchObject({ status: 'draft', onExchange: false });
  });

  test('gets no draft that was posted offline', async ({ scenario, dispatcher, forester, driverA }) => {
    const { orderId, holdBack } = await requestPile(scenario);
    await dispatcher.applyChanges([{ kind: 'withdrawTransport', orderId }]);
    const queuedPost = dispatcher.buildItem({ kind: 'dispatchTransport', orderId, target: EXCHANGE_TARGET });
    await forester.applyChanges([holdBack]);

    const { results } = await dispatcher.sync([queuedPost]);

    expect(await listPostingIds(driverA)).not.toContain(orderId);
    expect(listOutcomes(results)).toEqual(['timberNotReleased']);
  });

  test('gets no request that was created offline', async ({ scenario, dispatcher, forester }) => {
    const { source, holdBack } = await requestPile(scenario);
    const draft = buildTransportDraft(scenario, { source });
    await forester.applyChanges([holdBack]);

    const results = await dispatcher.submitChanges([
      draft,
      { kind: 'dispatchTransport', orderId: draft.orderId, target: EXCHANGE_TARGET },
    ]);

    expect(listOutcomes(results)).toEqual(['timberNotReleased', 'blockedByEarlierItem']);
  });
});

describe('an accept that races a hold-back', () => {
  test('wins and gets the notice if it locks first', async ({
    hub,
    scenario,
    forester,
    driverA,
    blocker,
  }) => {
    const { orderId, holdBack } = await requestPile(scenario, EXCHANGE_TARGET);
    await blocker.raw('lock table status_events in share mode');
    const accept = driverA.sendRequest(`/exchange/${orderId}/accept`, {});
    await waitForBlockedQueries(hub, 1);
    const correction = forester.applyChanges([holdBack]);
    await waitForBlockedQueries(hub, 2);
    await blocker.commit();
    await correction;

    expect((await accept).status).toBe(200);
    expect(hasHoldBackNotice(await driverA.pullOrder(orderId))).toBe(true);
  });

  test('is answered "Already taken" if it locks second', async ({
    hub,
    scenario,
    forester,
    driverA,
    blocker,
  }) => {
    const { orderId, holdBack } = await requestPile(scenario, EXCHANGE_TARGET);
    await blocker.raw('lock table status_events in share mode');
    const correction = forester.applyChanges([holdBack]);
    await waitForBlockedQueries(hub, 1);
    const accept = driverA.sendRequest(`/exchange/${orderId}/accept`, {});
    await waitForBlockedQueries(hub, 2);
    await blocker.commit();
    await correction;

    expect(await accept).toMatchObject({ status: 409, body: { message: 'Already taken' } });
  });
});

describe('the hold-back of an assigned transport', () => {
  test('tells the haulier nothing but its time', async ({ scenario, forester, driverA }) => {
    const { orderId, holdBack } = await requestPile(scenario);
    const before = await driverA.pullOrder(orderId);

    await forester.applyChanges([holdBack]);

    const expectedEvent = { action: 'holdBackTimber', userId: null, userName: null, note: null };
    expect(await driverA.pullOrder(orderId)).toEqual({
      ...before,
      order: { ...before.order, version: before.order.version + 1, updatedAt: expect.any(String) },
      events: [...before.events, expect.objectContaining(expectedEvent)],
    });
  });

  test('and its release issue no document revision', async ({ scenario, forester }) => {
    const { orderId, source, holdBack } = await requestPile(scenario);
    const { documents } = await scenario.pullOrder(orderId);

    await forester.applyChanges([holdBack]);
    await forester.applyChanges([{ kind: 'releaseTimber', orderId: source.orderId }]);

    expect((await scenario.pullOrder(orderId)).documents).toEqual(documents);
  });
});

test('the upgrade applies a hold-back that an earlier release stored', async ({ hub, scenario, driverA }) => {
  const { orderId: postingId, source } = await requestPile(scenario, EXCHANGE_TARGET);
  const jobId = await scenario.createAcceptedTransport({ source });
  await hub.database('harvestReports').where({ orderId: source.orderId }).update({ readyForPickup: false });

  await MIGRATIONS['008-held-back-timber'].up(hub.database);

  await expect.poll(() => listPostingIds(driverA), POLL_OPTIONS).not.toContain(postingId);
  expect(hasHoldBackNotice(await driverA.pullOrder(jobId))).toBe(true);
});
