import type { Transaction } from '@stammweg/backend/src/common/database';
import { readHubSettings, type Environment } from '@stammweg/backend/src/common/settings';
import { startHub } from '@stammweg/backend/src/start-hub';
import type { HubSession } from '@stammweg/dev/sample-data/hub-session';
import type { ReservationResponse, SyncItemResult } from '@stammweg/domain';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { createScenario, type Scenario } from '../support/scenario';
import { startTestHub, type TestHub } from '../support/test-hub';

export const POLL_OPTIONS = { timeout: 30_000, interval: 20 };

type SessionName = 'client' | 'dispatcher' | 'forester' | 'driverA' | 'driverB' | 'partner';

interface HubFixtures extends Record<SessionName, HubSession> {
  hub: TestHub;
  scenario: Scenario;
  /** An open transaction in which a test takes locks, to pause a request at a chosen step. */
  blocker: Transaction;
}

function defineSessionFixture(name: SessionName) {
  return async ({ scenario }: { scenario: Scenario }, use: (session: HubSession) => Promise<void>) =>
    use(await scenario.getSession(scenario.users[name]));
}

/** Starts one hub for the calling file, and returns a `test` that gives each test a scenario of its own. */
export function createHubTest(environment: Environment = {}) {
  let sharedHub: TestHub;
  beforeAll(async () => {
    sharedHub = await startTestHub(environment);
  });
  afterAll(() => sharedHub.stop());

  return test.extend<HubFixtures>({
    // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's dependencies from this pattern.
    hub: ({}, use) => use(sharedHub),
    scenario: async ({ hub }, use) => use(await createScenario(hub)),
    blocker: async ({ hub }, use) => {
      const transaction = await hub.database.transaction();
      await use(transaction);
      if (!transaction.isCompleted()) await transaction.rollback();
    },
    client: defineSessionFixture('client'),
    dispatcher: defineSessionFixture('dispatcher'),
    forester: defineSessionFixture('forester'),
    driverA: defineSessionFixture('driverA'),
    driverB: defineSessionFixture('driverB'),
    partner: defineSessionFixture('partner'),
  });
}

/** Starts another hub on the same database, which the test may stop. */
export async function startSecondHub({ environment }: TestHub) {
  const secondHub = await startHub(readHubSettings(environment));
  onTestFinished(secondHub.stop);
  return secondHub;
}

export function listBlockedProcessIds({ database, databaseName }: TestHub): Promise<number[]> {
  return database('pgStatActivity').where({ datname: databaseName, waitEventType: 'Lock' }).pluck('pid');
}

export async function waitForBlockedQueries(hub: TestHub, queryCount: number) {
  await expect.poll(() => listBlockedProcessIds(hub), POLL_OPTIONS).toHaveLength(queryCount);
}

export async function reserveNumbers(session: HubSession, count: number) {
  const { deliveryNumbers } = await session.fetchBody<ReservationResponse>('/delivery-numbers/reserve', {
    count,
  });
  return deliveryNumbers.map(({ value }) => value);
}

/** Returns each result's status, or its rejection code. */
export function listOutcomes(results: SyncItemResult[]) {
  return results.map((result) => (result.status === 'rejected' ? result.reason.code : result.status));
}
