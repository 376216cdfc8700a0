import { openSession } from '@stammweg/backend/src/auth/session-service';
import { rescheduleJobs } from '@stammweg/backend/src/common/job-repository';
import { postingExpiryJob, replyDeadlineJob } from '@stammweg/backend/src/exchange/exchange-jobs';
import type { HubSession } from '@stammweg/dev/sample-data/hub-session';
import { buildAmendChange, type ExchangeResponse, type TransportSource } from '@stammweg/domain';
import { describe, expect, onTestFinished } from 'vitest';
import {
  buildDeliveredLoad,
  buildHarvestReport,
  buildHaulierTarget,
  EXCHANGE_TARGET,
} from '../support/change-builders';
import { sendRawRequest } from '../support/raw-http';
import type { Scenario } from '../support/scenario';
import { buildHaulier, buildOrganisation, buildUser } from '../support/scenario-data';
import { startHubProcess, type TestHub } from '../support/test-hub';
import { createHubTest, listOutcomes, POLL_OPTIONS, waitForBlockedQueries } from './hub-fixture';

const test = createHubTest();
const ALREADY_TAKEN = { status: 409, body: { code: 'alreadyTaken', message: 'Already taken', field: null } };
const WINDOW = { plannedStart: '2099-07-01', plannedEnd: '2099-07-10' };

async function findPosting(driver: HubSession, orderId: string) {
  const { postings } = await driver.fetchBody<ExchangeResponse>('/exchange');
  return postings.find(({ id }) => id === orderId);
}

function acceptPosting(driver: HubSession, orderId: string) {
  return driver.sendRequest(`/exchange/${orderId}/accept`, {});
}

function createPosting(scenario: Scenario) {
  return scenario.createTransport({ target: EXCHANGE_TARGET, ...WINDOW });
}

async function signInNewHauliers(hub: TestHub, haulierCount: number) {
  const organisations = Array.from({ length: haulierCount }, (_, index) =>
    buildOrganisation(`Firm ${index}`, 'haulier'),
  );
  const users = organisations.map((organisation) => ({
    ...buildUser('Driver', organisation, ['haulier']),
    active: true,
  }));
  await hub.saveMasterData({ organisations, users, hauliers: organisations.map(buildHaulier) });
  return Promise.all(users.map(({ id }) => openSession(hub.context, id)));
}

test('a posting holds only the id, place, article, quantity and window', async ({ scenario, driverA }) => {
  const id = await createPosting(scenario);
  const { name, forestDistrict, lat, lng } = scenario.locations.site;
  expect(await findPosting(driverA, id)).toStrictEqual({
    id,
    location: { name, forestDistrict, lat, lng },
    articleCode: 'FI-SG',
    quantity: 100,
    unit: 'fm',
    ...WINDOW,
  });
});

describe('accepting a posting', () => {
  test(
    'has one winner among 50 hauliers on two hub processes, 20 times over',
    { timeout: 180_000 },
    async ({ hub, scenario }) => {
      const secondHub = await startHubProcess(hub.environment);
      onTestFinished(async () => void (await secondHub.stop()));
      const drivers = (await signInNewHauliers(hub, 50)).map((session, index) => ({
        ...session,
        hubUrl: index % 2 === 0 ? hub.url : secondHub.url,
      }));

      for (let round = 0; round < 20; round += 1) {
        const orderId = await createPosting(scenario);
        const responses = await Promise.all(
          drivers.map((driver) => sendRawRequest(driver, `/exchange/${orderId}/accept`, {})),
        );
        const winners = drivers.filter((_, index) => responses[index].status === 200);
        const { order } = await scenario.pullOrder(orderId);

        expect(winners.map(({ user }) => user.haulierId)).toEqual([order.haulierId]);
        expect(responses.filter(({ status }) => status !== 200)).toMatchObject(Array(49).fill(ALREADY_TAKEN));
      }
    },
  );

  test('is refused to an inactive haulier', async ({ hub, scenario, driverA }) => {
    await hub.saveMasterData({ hauliers: [{ ...scenario.hauliers.a, active: false }] });
    expect((await acceptPosting(driverA, await createPosting(scenario))).status).toBe(403);
  });
});

describe.each([
  { kind: 'cancelOrder', finalStatus: 'cancelled' },
  { kind: 'withdrawTransport', finalStatus: 'draft' },
] as const)('an accept that races $kind', ({ kind, finalStatus }) => {
  test('wins if it locks the order first', async ({ hub, scenario, dispatcher, driverA, blocker }) => {
    const orderId = await createPosting(scenario);
    await blocker.raw('lock table status_events in share mode');
    const accept = acceptPosting(driverA, orderId);
    await waitForBlockedQueries(hub, 1);
    const results = dispatcher.submitChanges([{ kind, orderId }]);
    await waitForBlockedQueries(hub, 2);
    await blocker.commit();

    expect([(await accept).status, ...listOutcomes(await results)]).toEqual([200, 'conflict']);
    expect((await driverA.pullOrder(orderId)).order.status).toBe('accepted');
  });

  test('loses if it locks the order second', async ({ hub, scenario, dispatcher, driverA, blocker }) => {
    const orderId = await createPosting(scenario);
    await blocker.raw('lock table status_events in share mode');
    const results = dispatcher.submitChanges([{ kind, orderId }]);
    await waitForBlockedQueries(hub, 1);
    const accept = acceptPosting(driverA, orderId);
    await waitForBlockedQueries(hub, 2);
    await blocker.commit();

    expect([await accept, ...listOutcomes(await results)]).toEqual([ALREADY_TAKEN, 'ok']);
    expect((await dispatcher.pullOrder(orderId)).order).toMatchObject({
      status: finalStatus,
      haulierId: null,
    });
  });
});

/** Runs the jobs now that the queue holds for the instant `runAt`. */
async function advanceJobs({ database }: TestHub, runAt: string) {
  await rescheduleJobs(database, await database('graphileWorker.jobs').where({ runAt }).pluck('id'));
}

describe('an assignment with a fallback', () => {
  const REPLY_DEADLINE = '2099-06-30T12:00:00.000Z';

  function createAssignment(scenario: Scenario, source?: TransportSource) {
    const fallback = { fallbackToExchange: true, replyDeadline: REPLY_DEADLINE };
    return scenario.createTransport({
      target: buildHaulierTarget(scenario.hauliers.a, fallback),
      source,
      ...WINDOW,
    });
  }

  test('is posted when the haulier declines', async ({ scenario, driverA, driverB }) => {
    const orderId = await createAssignment(scenario);
    await driverA.applyChanges([{ kind: 'declineOrder', orderId, note: 'No truck' }]);
    expect(await findPosting(driverB, orderId)).toBeDefined();
  });

  test('moves from the haulier to the exchange at the reply deadline', async ({
    hub,
    scenario,
    driverA,
    driverB,
  }) => {
    const orderId = await createAssignment(scenario);
    await driverA.pullOrder(orderId);
    await advanceJobs(hub, REPLY_DEADLINE);
    await expect.poll(() => findPosting(driverB, orderId), POLL_OPTIONS).toBeDefined();
    expect((await driverA.sync()).removedOrderIds).toEqual([orderId]);
  });

  test('stays with a haulier who accepted in time', async ({ hub, scenario, driverA }) => {
    const orderId = await createAssignment(scenario);
    await driverA.applyChanges([{ kind: 'acceptAssignment', orderId }]);
    await replyDeadlineJob.run(hub.context, { orderId, dueAt: REPLY_DEADLINE });
    expect((await driverA.pullOrder(orderId)).order.status).toBe('accepted');
  });

  describe('whose timber is held back', () => {
    async function createHeldBackAssignment(scenario: Scenario) {
      const { source, pile } = await scenario.createHarvestedOrder();
      const orderId = await createAssignment(scenario, source);
      const correction = buildHarvestReport(source.orderId, { lines: [pile], readyForPickup: false });
      await scenario.applyChanges(scenario.users.forester, correction);
      return orderId;
    }

    test('returns to draft when the haulier declines', async ({ scenario, driverA }) => {
      const orderId = await createHeldBackAssignment(scenario);
      await driverA.applyChanges([{ kind: 'declineOrder', orderId, note: 'No truck' }]);
      expect((await scenario.pullOrder(orderId)).order).toMatchObject({ status: 'draft', haulierId: null });
    });

    test('returns to draft at the reply deadline', async ({ hub, scenario }) => {
      const orderId = await createHeldBackAssignment(scenario);
      await replyDeadlineJob.run(hub.context, { orderId, dueAt: REPLY_DEADLINE });
      expect((await scenario.pullOrder(orderId)).order).toMatchObject({ status: 'draft', haulierId: null });
    });

    test('goes back to a haulier who accepted offline in time', async ({ hub, scenario, driverA }) => {
      const orderId = await createHeldBackAssignment(scenario);
      await driverA.sync();
      await replyDeadlineJob.run(hub.context, { orderId, dueAt: REPLY_DEADLINE });
      await driverA.submitChanges([{ kind: 'acceptAssignment', orderId }]);
      expect((await scenario.pullOrder(orderId)).order.status).toBe('accepted');
    });
  });
});

describe('at the midnight in Berlin that ends its window, a posting', () => {
  const EXPIRY = '2099-07-10T22:00:00.000Z';

  test('returns to draft', async ({ hub, scenario, driverA }) => {
    const orderId = await createPosting(scenario);
    await advanceJobs(hub, EXPIRY);
    await expect.poll(() => findPosting(driverA, orderId), POLL_OPTIONS).toBeUndefined();
    expect((await scenario.pullOrder(orderId)).events.at(-1)).toMatchObject({
      action: 'expire',
      status: 'draft',
    });
  });

  test('stays with a haulier it was assigned to meanwhile', async ({ hub, scenario, dispatcher }) => {
    const orderId = await createPosting(scenario);
    const target = buildHaulierTarget(scenario.hauliers.a);
    await dispatcher.applyChanges([{ kind: 'dispatchTransport', orderId, target }]);
    await postingExpiryJob.run(hub.context, { orderId, dueAt: EXPIRY });
    expect((await scenario.pullOrder(orderId)).order.status).toBe('assigned');
  });

  test('stays if the window was extended', async ({ hub, scenario, dispatcher, driverA }) => {
    const orderId = await createPosting(scenario);
    await dispatcher.applyChanges([
      buildAmendChange(dispatcher.getOrder(orderId), { plannedEnd: '2099-07-11' })!,
    ]);
    await postingExpiryJob.run(hub.context, { orderId, dueAt: EXPIRY });
    expect(await findPosting(driverA, orderId)).toBeDefined();
  });
});

test('winning back a transport that was delivered offline closes its felling order', async ({
  scenario,
  dispatcher,
  driverA,
}) => {
  const { source } = await scenario.createHarvestedOrder();
  const { order } = await driverA.pullOrder(await scenario.createAcceptedTransport({ source }));
  await dispatcher.applyChanges([{ kind: 'dispatchTransport', orderId: order.id, target: EXCHANGE_TARGET }]);
  await driverA.submitChanges(buildDeliveredLoad(order, { isLast: true }));

  await driverA.fetchBody(`/exchange/${order.id}/accept`, {});

  expect((await dispatcher.pullOrder(source.orderId)).order.status).toBe('closed');
});
