import { buildAmendChange } from '@stammweg/domain';
import { millisecondsInDay } from 'date-fns/constants';
import { describe, expect, test } from 'vitest';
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

test('a report draft survives the pull that follows clearing the cache', async () => {
  const { device, orderId } = await startWithReportDraft();
  await device.services.sessionCommands.clearCache();

  await device.syncNow();

  expect(await device.services.queries.readReportDraft(orderId)).toEqual(DRAFT);
});

test('the report draft of a cancelled order is deleted', async () => {
  const { device, orderId } = await startWithReportDraft();
  await scenario.applyChanges(scenario.users.client, { kind: 'cancelOrder', orderId });

  await device.syncNow();

  expect(await device.services.queries.readReportDraft(orderId)).toBeNull();
});

describe('the report draft of a removed order', () => {
  async function assignForester(orderId: string, foresterId: string) {
    const aggregate = await scenario.pullOrder(orderId);
    await scenario.applyChanges(scenario.users.dispatcher, buildAmendChange(aggregate, { foresterId })!);
  }

  async function startWithRemovedOrder() {
    const { device, orderId } = await startWithReportDraft();
    await assignForester(orderId, scenario.users.otherForester.id);
    await device.syncNow();
    return { device, orderId };
  }

  test('is kept for 30 days', async () => {
    const { device, orderId } = await startWithRemovedOrder();
    device.clockOffsetMs = 29 * millisecondsInDay;

    await device.syncNow();

    expect(await device.services.queries.readReportDraft(orderId)).toEqual(DRAFT);
  });

  test('is deleted after 30 days', async () => {
    const { device, orderId } = await startWithRemovedOrder();
    device.clockOffsetMs = 31 * millisecondsInDay;

    await device.syncNow();

    expect(await device.services.queries.readReportDraft(orderId)).toBeNull();
  });

  test('is kept beyond 30 days if the order returns', async () => {
    const { device, orderId } = await startWithRemovedOrder();
    await assignForester(orderId, scenario.users.forester.id);
    device.clockOffsetMs = 31 * millisecondsInDay;

    await device.syncNow();

    expect(await device.services.queries.readReportDraft(orderId)).toEqual(DRAFT);
  });
});
