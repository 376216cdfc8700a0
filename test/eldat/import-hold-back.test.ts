import { buildAmendChange, hasHoldBackNotice, type TransportTarget } from '@stammweg/domain';
import { describe, expect, test } from 'vitest';
import { scenario, setUpHub } from '../device/device-fixture';
import { buildDeliveredLoad, buildHaulierTarget, EXCHANGE_TARGET } from '../support/change-builders';
import { importFile, listOrders, listReadyPiles, startDeviceWithImports } from './import-fixture';
import { editSample, loadSample, reviseSample, type SampleEdit } from './sample-files';

setUpHub();

const holdBackTimber: SampleEdit = (message) => {
  message.delivery_inf = { del_inf_text: 'Abfuhrbereit: nein' };
};

/** Returns the revision that follows `HELD_BACK_REPORT`. Without `edit` it is a release. */
function buildNextReport(edit?: SampleEdit) {
  return editSample('harvest-report', (message, meta) => {
    meta.status_tech = { code: 200, reference_module_id: 'revision' };
    meta.module_id = 'next-revision';
    edit?.(message, meta);
  });
}

const HELD_BACK_REPORT = reviseSample('harvest-report', holdBackTimber);
const RELEASE = buildNextReport();

async function importHoldBack(target: TransportTarget = buildHaulierTarget(scenario.hauliers.a)) {
  const device = await startDeviceWithImports(loadSample('harvest-report'), loadSample('freight-order'));
  const { id: orderId } = (await listOrders(device)).find(({ type }) => type === 'transport')!;
  // The sample's window has ended, so its posting would expire.
  const { aggregate } = await device.requireOrder(orderId);
  const extension = buildAmendChange(aggregate, { plannedEnd: '2099-12-31' })!;
  await device.submitChanges(extension, { kind: 'dispatchTransport', orderId, target });
  await importFile(device, HELD_BACK_REPORT);
  await device.goOnline();
  return { device, orderId };
}

test('an imported hold-back withdraws a posting', async () => {
  const { orderId } = await importHoldBack(EXCHANGE_TARGET);
  const { events } = await scenario.pullOrder(orderId);
  expect(events.at(-1)).toMatchObject({ action: 'holdBackTimber', status: 'draft' });
});

test("an imported release ends the driver's notice", async () => {
  const { device, orderId } = await importHoldBack();
  const pullJob = () => scenario.pullOrder(orderId, scenario.users.driverA);
  expect(hasHoldBackNotice(await pullJob())).toBe(true);

  await importFile(device, RELEASE);
  await device.syncNow();

  expect(hasHoldBackNotice(await pullJob())).toBe(false);
});

describe('an imported report that closed while its timber was held back', () => {
  async function startDeviceWithClosedReport() {
    const { device, orderId } = await importHoldBack();
    const { order } = await scenario.pullOrder(orderId);
    const load = buildDeliveredLoad(order, { quantity: order.quantity, isLast: true });
    await scenario.applyChanges(scenario.users.driverA, ...load);
    await device.syncNow();
    return { device, sourceId: order.sourceOrderId! };
  }

  test('takes a release and stays closed', async () => {
    const { device, sourceId } = await startDeviceWithClosedReport();
    await importFile(device, RELEASE);
    await device.syncNow();
    expect(await scenario.pullOrder(sourceId)).toMatchObject({
      order: { status: 'closed' },
      report: { readyForPickup: true },
    });
  });

  test('offers its remaining pile after the release', async () => {
    const { device } = await startDeviceWithClosedReport();
    await importFile(device, RELEASE);
    expect(await listReadyPiles(device)).toEqual(['002: 38 rm BU-IS']);
  });

  test('takes no revision that keeps the hold-back', async () => {
    const { device } = await startDeviceWithClosedReport();
    expect(await importFile(device, buildNextReport(holdBackTimber))).toEqual(['locked']);
  });
});
