import { readHubSettings } from '@stammweg/backend/src/common/settings';
import { saveMasterData } from '@stammweg/backend/src/master/master-save-service';
import { startHub } from '@stammweg/backend/src/start-hub';
import { recoverFromRestore } from '@stammweg/backend/src/sync/restore-service';
import type { User } from '@stammweg/domain';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { buildDeliveredLoad, buildHaulierTarget, buildTransportDraft } from '../support/change-builders';
import { createScenario, type Scenario } from '../support/scenario';
import { runOnServer } from '../support/test-database';
import { startTestDevice, type TestDevice } from '../support/test-device';
import { createHubEnvironment } from '../support/test-hub';
import { createJpeg } from '../support/test-jpeg';

let hubEnvironment: Awaited<ReturnType<typeof createHubEnvironment>>;
let hub: Awaited<ReturnType<typeof startHub>>;

beforeAll(async () => {
  hubEnvironment = await createHubEnvironment();
  hub = await startHub(readHubSettings(hubEnvironment.environment));
});

afterAll(async () => {
  await hub.stop();
  await runOnServer(`drop database if exists ${hubEnvironment.databaseName}_backup`);
  await hubEnvironment.dispose();
});

async function runWithStoppedHub(...statements: string[]) {
  await hub.stop();
  for (const statement of statements) await runOnServer(statement);
  hub = await startHub(readHubSettings(hubEnvironment.environment));
}

function backUpHub() {
  const name = hubEnvironment.databaseName;
  return runWithStoppedHub(`create database ${name}_backup template ${name}`);
}

async function restoreHub() {
  const name = hubEnvironment.databaseName;
  await runWithStoppedHub(
    `drop database ${name} with (force)`,
    `alter database ${name}_backup rename to ${name}`,
  );
  const { database, settings } = hub.context;
  await database.transaction((transaction) => recoverFromRestore({ transaction, settings }, 1_000));
}

function createHubScenario() {
  return createScenario({
    url: hub.url,
    saveMasterData: (records) =>
      hub.context.database.transaction((transaction) => saveMasterData(transaction, records)),
  });
}

/** The device follows the hub to the new port that it gets at each start. */
async function startDevice(scenario: Scenario, user: User) {
  const device = await startTestDevice(scenario, user);
  device.interceptRequest = (request, sendToHub) => sendToHub({ ...request, baseURL: hub.url });
  onTestFinished(() => device.dispose());
  return device;
}

async function sendTransport(scenario: Scenario, device: TestDevice) {
  const draft = buildTransportDraft(scenario);
  const { orderId } = draft;
  await device.submitChanges(draft, {
    kind: 'dispatchTransport',
    orderId,
    target: buildHaulierTarget(scenario.hauliers.a),
  });
  await device.syncNow();
  return orderId;
}

test('after the hub is restored from a backup, devices notice, resend in any sequence and agree again', async () => {
  const scenario = await createHubScenario();
  const dispatcher = await startDevice(scenario, scenario.users.dispatcher);
  const driver = await startDevice(scenario, scenario.users.driverA);
  await backUpHub();
  await dispatcher.services.reserveDeliveryNumbers(1);
  const orderId = await sendTransport(scenario, dispatcher);
  await driver.syncNow();
  const { order } = (await driver.requireOrder(orderId)).aggregate;
  await driver.submitChanges(
    { kind: 'acceptAssignment', orderId },
    ...buildDeliveredLoad(order, { isLast: true }),
  );
  await driver.addPhoto(orderId, await createJpeg());
  await driver.syncNow();

  await restoreHub();
  for (const device of [driver, dispatcher, driver, dispatcher]) await device.syncNow();

  const { aggregate } = await dispatcher.requireOrder(orderId);
  expect(aggregate).toMatchObject({
    order: { status: 'delivered', deliveryNumber: order.deliveryNumber },
    loads: [{}],
    photos: [{}],
  });
  expect(await driver.requireOrder(orderId)).toMatchObject({
    syncState: 'synced',
    aggregate: { order: aggregate.order },
  });
});

test('a device resends although its cache was cleared while the hub was being restored', async () => {
  const scenario = await createHubScenario();
  const device = await startDevice(scenario, scenario.users.dispatcher);
  await backUpHub();
  const orderId = await sendTransport(scenario, device);
  device.goOffline();
  await device.services.sessionCommands.clearCache();

  await restoreHub();
  await device.goOnline();

  expect((await device.requireOrder(orderId)).syncState).toBe('synced');
});
