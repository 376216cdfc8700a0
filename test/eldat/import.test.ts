import { buildAmendChange, type OrderFields } from '@stammweg/domain';
import { getDefaultChoices, resolveImport } from '@stammweg/domain/eldat';
import { describe, expect, test } from 'vitest';
import { buildDispatch, listHubOrderIds, scenario, setUpHub, startDevice } from '../device/device-fixture';
import { buildPile } from '../support/change-builders';
import type { TestDevice } from '../support/test-device';
import { importFile, listOrders, listReadyPiles, planImport, startDeviceWithImports } from './import-fixture';
import { editSample, loadSample, reviseSample } from './sample-files';

setUpHub();

const REPORT = loadSample('harvest-report');
const FREIGHT_ORDER = loadSample('freight-order');
const AMENDED_FREIGHT_ORDER = loadSample('freight-order-amended');

const REVISED_REPORT = reviseSample('harvest-report', ({ wood_data }) => {
  wood_data.allocated_pile.pop();
  wood_data.allocated_pile[0].product_data[0].amount.amount_value = 70;
});

describe('a harvest report', () => {
  test('becomes ready piles offline', async () => {
    expect(await listReadyPiles(await startDeviceWithImports(REPORT))).toEqual([
      '001: 62.4 fm FI-SG',
      '002: 38 rm BU-IS',
    ]);
  });

  test('reaches the hub as a harvested order at the matched site', async () => {
    await (await startDeviceWithImports(REPORT)).goOnline();
    const [orderId] = await listHubOrderIds();
    expect((await scenario.pullOrder(orderId)).order).toMatchObject({
      status: 'harvested',
      foresterId: null,
      locationId: scenario.locations.site.id,
    });
  });

  test('adds nothing the second time', async () => {
    expect(await importFile(await startDeviceWithImports(REPORT), REPORT)).toEqual(['duplicate']);
  });

  test('makes one order and one new site when two offline devices import it', async () => {
    const fileText = REPORT.replaceAll('49.04', '48.04');
    const devices = [await startDeviceWithImports(fileText), await startDeviceWithImports(fileText)];
    for (const device of devices) await device.goOnline();
    expect(await listHubOrderIds()).toHaveLength(1);
    expect(devices[1].getSyncStatus()).toMatchObject({ pendingCount: 0, failedCount: 0 });
  });

  test('has its piles replaced by a revision', async () => {
    expect(await listReadyPiles(await startDeviceWithImports(REPORT, REVISED_REPORT))).toEqual([
      '001: 70 fm FI-SG',
    ]);
  });

  test('is not overwritten by an older revision from another device', async () => {
    const devices = [await startDeviceWithImports(REVISED_REPORT), await startDeviceWithImports(REPORT)];
    for (const device of devices) await device.goOnline();
    expect(await listReadyPiles(devices[1])).toEqual(['001: 70 fm FI-SG']);
  });

  test('keeps the piles that a later release does not list', async () => {
    const release = editSample('harvest-report', (message, meta) => {
      Object.assign(meta, { module_id: 'release' });
      Object.assign(message, { doc_type: 'abf' }).wood_data.allocated_pile.pop();
    });
    expect(await listReadyPiles(await startDeviceWithImports(REPORT, release))).toHaveLength(2);
  });

  test('becomes one order per lot, so that equal pile numbers stay apart', async () => {
    const fileText = editSample('harvest-report-1.0.2', ({ wood_data }) => {
      wood_data.push({ ...wood_data[0], wood_id: [{ wood_id_type: 'los', wood_id_no: '78' }] });
    });
    const device = await startDeviceWithImports();
    await importFile(device, fileText, ({ articles }) => ({ [articles[0].key]: 'FI-SG' }));
    expect(await listReadyPiles(device)).toEqual(['0007: 29.75 fm FI-SG', '0007: 29.75 fm FI-SG']);
  });

  test('does not claim the importer’s certificate for the partner’s timber', async () => {
    const device = await startDeviceWithImports(REPORT);
    const [document] = await device.services.queries.loadOrderDocuments((await listOrders(device))[0].id);
    expect(document.latest.content.certificate).toBeNull();
  });
});

describe('a freight order', () => {
  test('becomes a transport draft with its pile, window and the destination on that spot', async () => {
    expect(await listOrders(await startDeviceWithImports(FREIGHT_ORDER))).toMatchObject([
      {
        status: 'draft',
        quantity: 62.4,
        pileNumber: '001',
        plannedStart: '2026-11-24',
        plannedEnd: '2026-12-04',
        destinationId: scenario.locations.mill.id,
        serviceDescription: expect.stringContaining('Delivery number 0047110'),
      },
    ]);
  });

  test('gives its routes to a site that has none', async () => {
    const device = await startDeviceWithImports(FREIGHT_ORDER);
    const site = await device.services.queries.findLocation(scenario.locations.site.id);
    expect([site?.approachPath.length, site?.exitPath.length]).toEqual([3, 3]);
  });

  test('is amended by its revision', async () => {
    const device = await startDeviceWithImports(FREIGHT_ORDER);
    expect(await importFile(device, AMENDED_FREIGHT_ORDER)).toEqual(['amend']);
    expect(await listOrders(device)).toMatchObject([{ quantity: 48 }]);
  });

  test('is not overwritten by an older revision', async () => {
    expect(await importFile(await startDeviceWithImports(AMENDED_FREIGHT_ORDER), FREIGHT_ORDER)).toEqual([
      'outdated',
    ]);
  });

  test('goes back to its haulier for confirmation when a revision changes the quantity', async () => {
    const device = await startDeviceWithImports(FREIGHT_ORDER);
    const [{ id: orderId }] = await listOrders(device);
    await device.submitChanges(buildDispatch(orderId));
    await device.goOnline();
    await scenario.applyChanges(scenario.users.driverA, { kind: 'acceptAssignment', orderId });
    await device.syncNow();
    await importFile(device, AMENDED_FREIGHT_ORDER);
    await device.syncNow();
    expect((await scenario.pullOrder(orderId)).order).toMatchObject({ status: 'assigned', quantity: 48 });
  });

  test('stops being a local draft when a colleague sends their import of it', async () => {
    const [device, colleague] = [
      await startDeviceWithImports(FREIGHT_ORDER),
      await startDevice(scenario.users.client),
    ];
    await importFile(colleague, FREIGHT_ORDER);
    await colleague.submitChanges(buildDispatch((await listOrders(colleague))[0].id));
    await colleague.syncNow();
    await device.goOnline();
    await device.syncNow();
    expect(await listOrders(device)).toMatchObject([{ status: 'assigned', syncState: 'synced' }]);
  });

  test('is cancelled by a cancellation', async () => {
    const cancellation = reviseSample('freight-order', ({ status_arr }) =>
      status_arr.push({ statusid: '30' }),
    );
    expect(await listOrders(await startDeviceWithImports(FREIGHT_ORDER, cancellation))).toMatchObject([
      { status: 'cancelled' },
    ]);
  });

  test('loses the transport whose pile a revision no longer lists', async () => {
    const revision = reviseSample(
      'freight-order',
      ({ pile_data }) => (pile_data[0].wood_id[0].wood_id_no = '002'),
    );
    expect(await importFile(await startDeviceWithImports(FREIGHT_ORDER), revision)).toEqual([
      'create',
      'cancel',
    ]);
  });

  test('stays apart from another freight order for the same pile', async () => {
    const secondOrder = editSample('freight-order', ({ transfer_inf }, meta) => {
      meta.module_id = 'second-order';
      transfer_inf.delivery_no_range = [{ delivery_no: '0047111' }];
    });
    expect(await listOrders(await startDeviceWithImports(FREIGHT_ORDER, secondOrder))).toHaveLength(2);
  });
});

describe('a freight order that was edited after its import', () => {
  const EDITS = { serviceDescription: 'The bridge takes 30 t at most.', plannedEnd: '2030-01-31' };

  async function sendEditedImport(edits: Partial<OrderFields>) {
    const device = await startDeviceWithImports(FREIGHT_ORDER);
    const [{ id: orderId }] = await listOrders(device);
    await device.submitChanges(buildDispatch(orderId));
    await device.goOnline();
    await device.submitChanges(buildAmendChange(await scenario.pullOrder(orderId), edits)!);
    await device.syncNow();
    return { device, orderId };
  }

  test('keeps the edits when a revision changes only the quantity', async () => {
    const { device, orderId } = await sendEditedImport(EDITS);
    await importFile(device, AMENDED_FREIGHT_ORDER);
    await device.syncNow();
    expect((await scenario.pullOrder(orderId)).order).toMatchObject({ ...EDITS, quantity: 48 });
  });

  test('keeps the edits when a device that lacks the order imports the revision', async () => {
    const secondDevice = await startDeviceWithImports(AMENDED_FREIGHT_ORDER);
    const { orderId } = await sendEditedImport(EDITS);
    await secondDevice.goOnline();
    await secondDevice.syncNow();
    expect((await scenario.pullOrder(orderId)).order).toMatchObject({ ...EDITS, quantity: 48 });
  });

  test('takes the window of a revision that changes it', async () => {
    const revision = reviseSample('freight-order', ({ transfer_inf }) => {
      transfer_inf.validity_period.until = '2029-06-30T12:00:00Z';
    });
    const { device } = await sendEditedImport(EDITS);
    await importFile(device, revision);
    expect(await listOrders(device)).toMatchObject([{ plannedEnd: '2029-06-30' }]);
  });
});

describe('a freight order for a known pile', () => {
  async function listSourcePileIds(device: TestDevice) {
    const transports = await device.services.queries.listOrderRows({ type: 'transport' });
    return transports.map(({ sourcePileId }) => sourcePileId);
  }

  async function getFirstPileBalance(device: TestDevice) {
    const [{ balance }] = await device.services.queries.listReadyPiles({ includeExhausted: true });
    return balance;
  }

  test('counts as requested on that pile', async () => {
    const device = await startDeviceWithImports(REPORT, FREIGHT_ORDER);
    expect(await getFirstPileBalance(device)).toMatchObject({ requested: 62.4, remaining: 0 });
  });

  test('reaches the hub with its link', async () => {
    const device = await startDeviceWithImports(REPORT, FREIGHT_ORDER);
    const [{ id: orderId }] = await device.services.queries.listOrderRows({ type: 'transport' });
    await device.submitChanges(buildDispatch(orderId));
    await device.goOnline();
    expect((await scenario.pullOrder(orderId)).order.sourcePileId).toEqual(expect.any(String));
  });

  test('gives timber back to the pile when a revision lowers the quantity', async () => {
    const device = await startDeviceWithImports(REPORT, FREIGHT_ORDER, AMENDED_FREIGHT_ORDER);
    expect(await getFirstPileBalance(device)).toMatchObject({ requested: 48, remaining: 14.4 });
  });

  test('takes no revision that names another site', async () => {
    const device = await startDeviceWithImports(REPORT, FREIGHT_ORDER);
    expect(await importFile(device, AMENDED_FREIGHT_ORDER.replaceAll('49.04', '48.04'))).toEqual(['locked']);
  });

  test('blocks a revision of the report that removes its pile', async () => {
    const device = await startDeviceWithImports(REPORT, FREIGHT_ORDER);
    const revision = reviseSample('harvest-report', ({ wood_data }) => wood_data.allocated_pile.shift());
    expect(await importFile(device, revision)).toEqual(['locked']);
  });

  test('is not linked if two piles match', async () => {
    await scenario.createHarvestedOrder();
    expect(await listSourcePileIds(await startDeviceWithImports(REPORT, FREIGHT_ORDER))).toEqual([null]);
  });

  test('is not linked to a pile at another site', async () => {
    const device = await startDeviceWithImports(REPORT.replaceAll('49.04', '48.04'), FREIGHT_ORDER);
    expect(await listSourcePileIds(device)).toEqual([null]);
  });

  test('is not linked to a pile of another article', async () => {
    await scenario.createHarvestedOrder({ lines: [buildPile({ articleCode: 'BU-IS', unit: 'rm' })] });
    expect(await listSourcePileIds(await startDeviceWithImports(FREIGHT_ORDER))).toEqual([null]);
  });

  test('is not linked to a pile that was written off', async () => {
    const { orderId, pile } = await scenario.createHarvestedOrder();
    await scenario.applyChanges(scenario.users.dispatcher, {
      kind: 'writeOffPile',
      orderId,
      pileId: pile.id,
      quantity: pile.quantity,
      note: 'Sold',
    });
    expect(await listSourcePileIds(await startDeviceWithImports(FREIGHT_ORDER))).toEqual([null]);
  });
});

describe('matching', () => {
  test('queues nothing until the user has settled an unknown article', async () => {
    const plan = await planImport(await startDeviceWithImports(), loadSample('harvest-report-1.0.2'));
    expect(resolveImport(plan, getDefaultChoices(plan), scenario.users.dispatcher)).toMatchObject({
      openKeys: [plan.articles[0].key],
      changes: [],
    });
  });

  test('never offers an oven-dry article for tonnes as weighed', async () => {
    const plan = await planImport(await startDeviceWithImports(), REPORT.replace('"rmm"', '"lut"'));
    expect(plan.articles[1]).toMatchObject({ matchedCode: null, candidates: [] });
  });

  test('finds a partner whose name is spelt differently', async () => {
    const plan = await planImport(
      await startDeviceWithImports(),
      REPORT.replace('Forstgemeinschaft Öderwald', 'FORSTBUERO Eder'),
    );
    expect(plan.partners).toMatchObject([{ organisation: { id: scenario.organisations.forestService.id } }]);
  });
});
