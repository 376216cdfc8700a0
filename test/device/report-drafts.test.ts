import { expect, test } from 'vitest';
import { scenario, setUpHub, startDevice } from './device-fixture';

setUpHub();

const DRAFT = { values: { note: 'Bridge 30 t only' } };

async function startWithReportDraft() {
  const orderId = await scenario.createFellingOrder();
  const device = await startDevice(scenario.users.forester);
  await device.services.reportDrafts.saveReportDraft(orderId, DRAFT);
  return { device, orderId };
}

test('a report draft survives clearing the cache', async () => {
  const { device, orderId } = await startWithReportDraft();

  expect(await device.services.sessionCommands.clearCache()).toBe('cleared');

  expect(await device.services.queries.readReportDraft(orderId)).toEqual(DRAFT);
});

test('another user of the device cannot read a report draft', async () => {
  const { device, orderId } = await startWithReportDraft();
  await device.services.sessionCommands.signOut();

  await device.signIn(scenario.users.dispatcher, scenario.password);

  expect(await device.services.queries.readReportDraft(orderId)).toBeNull();
});
