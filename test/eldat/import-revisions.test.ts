import { randomUUID } from 'node:crypto';
import { buildAmendChange, buildCopyChange, type OrderFields } from '@stammweg/domain';
import {
  compareAmendment,
  getDefaultChoices,
  resolveImport,
  type DocumentLocale,
} from '@stammweg/domain/eldat';
import { beforeEach, describe, expect, test } from 'vitest';
import { buildDispatch, buildMapPin, hub, scenario, setUpHub } from '../device/device-fixture';
import type { TestDevice } from '../support/test-device';
import { importFile, listOrders, listReadyPiles, planImport, startDeviceWithImports } from './import-fixture';
import { editSample, loadSample, reviseSample, type SampleEdit } from './sample-files';

setUpHub();

beforeEach(async () => {
  await hub.saveMasterData({ articles: [{ ...scenario.articles.spruce, code: 'FI-D', quality: 'd' }] });
});

const REPORT = loadSample('harvest-report');
const FREIGHT_ORDER = loadSample('freight-order');
const AMENDED_FREIGHT_ORDER = loadSample('freight-order-amended');

const addSecondPile: SampleEdit = ({ pile_data }) =>
  pile_data.push({ ...pile_data[0], wood_id: [{ wood_id_type: 'pol', wood_id_no: '002' }] });
const TWO_PILE_ORDER = editSample('freight-order', addSecondPile);
const TWO_PILE_REVISION = reviseSample('freight-order', addSecondPile);

const TWO_ARTICLE_REPORT = editSample('harvest-report', ({ wood_data }) => {
  wood_data.allocated_pile[0].product_data.push(...wood_data.allocated_pile.pop().product_data);
});

async function loadTransport(device: TestDevice, pileNumber = '001') {
  const row = (await listOrders(device)).find((order) => order.pileNumber === pileNumber)!;
  const [aggregate] = await device.services.queries.listVisibleOrders([row.id]);
  return aggregate;
}

async function amendTransport(device: TestDevice, pileNumber: string, fields: Partial<OrderFields>) {
  await device.submitChanges(buildAmendChange(await loadTransport(device, pileNumber), fields)!);
}

async function createDestination(device: TestDevice) {
  const pin = buildMapPin();
  await device.submitChanges({ ...pin, fields: { ...pin.fields, kind: 'destination' } });
  return pin.locationId;
}

describe('a revision that repeats the locations', () => {
  test('keeps the edited destination of its second transport', async () => {
    const device = await startDeviceWithImports(TWO_PILE_ORDER);
    const destinationId = await createDestination(device);
    await amendTransport(device, '002', { destinationId });
    await importFile(device, TWO_PILE_REVISION);
    expect((await loadTransport(device, '002')).order.destinationId).toBe(destinationId);
  });

  test('does not copy the edited site of its first transport to the second', async () => {
    const device = await startDeviceWithImports(TWO_PILE_ORDER);
    await amendTransport(device, '001', { locationId: scenario.locations.pickup.id });
    await importFile(device, TWO_PILE_REVISION);
    expect((await loadTransport(device, '002')).order.locationId).toBe(scenario.locations.site.id);
  });

  test('keeps an edited destination when a device that lacks the order imports it', async () => {
    const secondDevice = await startDeviceWithImports(AMENDED_FREIGHT_ORDER);
    const device = await startDeviceWithImports(FREIGHT_ORDER);
    const [{ id: orderId }] = await listOrders(device);
    const destinationId = await createDestination(device);
    await amendTransport(device, '001', { destinationId });
    await device.submitChanges(buildDispatch(orderId));
    await device.goOnline();
    await secondDevice.goOnline();
    await secondDevice.syncNow();
    expect((await scenario.pullOrder(orderId)).order).toMatchObject({ destinationId, quantity: 48 });
  });

  test('takes a site that the user chooses in the preview', async () => {
    const device = await startDeviceWithImports(FREIGHT_ORDER);
    const locationId = scenario.locations.pickup.id;
    await importFile(device, AMENDED_FREIGHT_ORDER, ({ places }) => ({ [places[0].key]: locationId }));
    expect(await listOrders(device)).toMatchObject([{ locationId }]);
  });
});

describe('a revision that repeats timber without a matching article', () => {
  const removeArticleMatch = (fileText: string) => fileText.replaceAll('"bc"', '"c"');
  const REVISION = removeArticleMatch(TWO_PILE_REVISION);

  async function startDeviceWithEditedLine() {
    const device = await startDeviceWithImports();
    await importFile(device, removeArticleMatch(TWO_PILE_ORDER), ({ articles }) => ({
      [articles[0].key]: 'FI-SG',
    }));
    await amendTransport(device, '001', {
      lines: [{ id: randomUUID(), articleCode: 'FI-D', quantity: 30, unit: 'fm' }],
    });
    return device;
  }

  test('keeps the quantity of a draft whose article was edited too', async () => {
    const device = await startDeviceWithEditedLine();
    await importFile(device, REVISION);
    expect((await loadTransport(device, '001')).order).toMatchObject({ articleCode: 'FI-D', quantity: 30 });
  });

  test('does not copy the edited article of its first transport to the second', async () => {
    const device = await startDeviceWithEditedLine();
    await importFile(device, REVISION);
    expect((await loadTransport(device, '002')).order.articleCode).toBe('FI-SG');
  });

  test('takes an article that the user chooses in the preview', async () => {
    const device = await startDeviceWithEditedLine();
    await importFile(device, REVISION, ({ articles }) => ({ [articles[0].key]: 'FI-SG' }));
    expect((await loadTransport(device, '001')).order.articleCode).toBe('FI-SG');
  });
});

describe('an older file after a newer one', () => {
  test('adds no transport for a pile that the revision removed', async () => {
    const device = await startDeviceWithImports(AMENDED_FREIGHT_ORDER);
    expect(await importFile(device, TWO_PILE_ORDER)).toEqual(['outdated', 'outdated']);
  });
});

describe('a further report with the same pile numbers in another lot', () => {
  const SECOND_LOT = [{ wood_id_type: 'los', wood_id_no: '2026-0413' }];
  const SECOND_REPORT = editSample('harvest-report', ({ wood_data }, meta) => {
    meta.module_id = 'second-report';
    wood_data.wood_id = SECOND_LOT;
  });
  const REVISION = reviseSample('harvest-report', ({ wood_data }, meta) => {
    meta.status_tech.reference_module_id = 'second-report';
    wood_data.wood_id = SECOND_LOT;
  });

  test('is revised without cancelling the first lot', async () => {
    expect(await importFile(await startDeviceWithImports(REPORT, SECOND_REPORT), REVISION)).toEqual([
      'amend',
    ]);
  });

  test('is revised without cancelling a first lot that another offline device imported', async () => {
    const devices = [await startDeviceWithImports(REPORT), await startDeviceWithImports(SECOND_REPORT)];
    for (const device of devices) await device.goOnline();
    expect(await importFile(devices[1], REVISION)).toEqual(['amend']);
  });

  test('replaces the first lot if it is a revision of the first report', async () => {
    const revision = reviseSample('harvest-report', ({ wood_data }) => (wood_data.wood_id = SECOND_LOT));
    expect(await importFile(await startDeviceWithImports(REPORT), revision)).toEqual(['create', 'cancel']);
  });
});

describe('a release of one article of a two-article pile', () => {
  test('keeps the other article', async () => {
    const release = editSample('harvest-report', (message, meta) => {
      meta.module_id = 'release';
      message.doc_type = 'abf';
      message.wood_data.allocated_pile.pop();
    });
    const device = await startDeviceWithImports(TWO_ARTICLE_REPORT, release);
    await device.goOnline();
    expect(await listReadyPiles(device)).toEqual(['001: 38 rm BU-IS', '001: 62.4 fm FI-SG']);
  });
});

describe('an unsent draft whose timber is held back', () => {
  const HELD_BACK_REPORT = reviseSample('harvest-report', (message) => {
    message.delivery_inf = { del_inf_text: 'Abfuhrbereit: nein' };
  });

  test('takes a revision', async () => {
    const device = await startDeviceWithImports(REPORT, FREIGHT_ORDER, HELD_BACK_REPORT);
    await importFile(device, AMENDED_FREIGHT_ORDER);
    expect((await loadTransport(device)).order.quantity).toBe(48);
  });

  test('takes a cancellation', async () => {
    const cancellation = reviseSample('freight-order', ({ status_arr }) =>
      status_arr.push({ statusid: '30' }),
    );
    const device = await startDeviceWithImports(REPORT, FREIGHT_ORDER, HELD_BACK_REPORT, cancellation);
    await device.goOnline();
    const { order } = await loadTransport(device);
    expect((await scenario.pullOrder(order.id)).order.status).toBe('cancelled');
  });

  test('cannot be sent', async () => {
    const device = await startDeviceWithImports(REPORT, FREIGHT_ORDER, HELD_BACK_REPORT);
    const { order } = await loadTransport(device);
    await expect(device.submitChanges(buildDispatch(order.id))).rejects.toThrow('readyForPickup');
  });

  test('cannot be sent in parts', async () => {
    const device = await startDeviceWithImports(REPORT, FREIGHT_ORDER, HELD_BACK_REPORT);
    const { orderId, target } = buildDispatch((await loadTransport(device)).order.id);
    const parts = [40, 22.4].map((quantity) => ({
      id: randomUUID(),
      quantity,
      deliveryNumber: null,
      target,
    }));
    await expect(device.submitChanges({ kind: 'splitOrder', orderId, parts })).rejects.toThrow(
      'readyForPickup',
    );
  });
});

describe('a release that lists another article on a pile', () => {
  test('replaces the stored article', async () => {
    const onePileReport = editSample('harvest-report', ({ wood_data }) => wood_data.allocated_pile.pop());
    const release = editSample('harvest-report', (message, meta) => {
      meta.module_id = 'release';
      message.doc_type = 'abf';
      const piles = message.wood_data.allocated_pile;
      piles[0].product_data = piles.pop().product_data;
    });
    const device = await startDeviceWithImports(onePileReport, release);
    await device.goOnline();
    expect(await listReadyPiles(device)).toEqual(['001: 38 rm BU-IS']);
  });
});

describe('a pile that was written off', () => {
  async function startDeviceWithWriteOff() {
    const device = await startDeviceWithImports(REPORT);
    const piles = await device.services.queries.listReadyPiles({});
    const { id: pileId, orderId, quantity } = piles.find(({ pile }) => pile.number === '001')!.pile;
    await device.submitChanges({ kind: 'writeOffPile', orderId, pileId, quantity, note: 'Sold' });
    await device.goOnline();
    return device;
  }

  test('stays written off when a revision repeats it', async () => {
    const device = await startDeviceWithWriteOff();
    await importFile(device, reviseSample('harvest-report'));
    await device.syncNow();
    expect(await listReadyPiles(device)).toEqual(['002: 38 rm BU-IS']);
  });

  test('stays written off when a revision changes its article', async () => {
    const revision = reviseSample('harvest-report', ({ wood_data }) => {
      wood_data.allocated_pile[0].product_data[0].quality[0].qual_type = 'd';
    });
    const device = await startDeviceWithWriteOff();
    await importFile(device, revision);
    await device.syncNow();
    const piles = await device.services.queries.listReadyPiles({ includeExhausted: true });
    expect(piles.find(({ pile }) => pile.number === '001')).toMatchObject({
      pile: { articleCode: 'FI-D' },
      balance: { writtenOff: 62.4, remaining: 0 },
    });
  });
});

describe('a revision', () => {
  test('is refused for an order that was split', async () => {
    const device = await startDeviceWithImports(FREIGHT_ORDER);
    const [{ id: orderId }] = await listOrders(device);
    const parts = [40, 22.4].map((quantity) => ({
      id: randomUUID(),
      quantity,
      deliveryNumber: null,
      target: null,
    }));
    await device.submitChanges({ kind: 'splitOrder', orderId, parts });
    expect(await importFile(device, AMENDED_FREIGHT_ORDER)).toEqual(['locked']);
  });

  test('keeps the haulier of a reassigned order', async () => {
    const device = await startDeviceWithImports(FREIGHT_ORDER);
    const [{ id: orderId }] = await listOrders(device);
    await device.submitChanges(buildDispatch(orderId), buildDispatch(orderId, scenario.hauliers.b));
    await importFile(device, AMENDED_FREIGHT_ORDER);
    expect(await listOrders(device)).toMatchObject([{ haulierId: scenario.hauliers.b.id, quantity: 48 }]);
  });

  test('does not amend a copy of the order', async () => {
    const device = await startDeviceWithImports(FREIGHT_ORDER);
    const copy = buildCopyChange(await loadTransport(device), randomUUID);
    await device.submitChanges(copy);
    await importFile(device, AMENDED_FREIGHT_ORDER);
    expect((await listOrders(device)).find(({ id }) => id === copy.orderId)?.quantity).toBe(62.4);
  });

  test('releases the timber of a held-back report', async () => {
    const heldBackReport = editSample('harvest-report', (message) => {
      message.delivery_inf = { del_inf_text: 'Abfuhrbereit: nein' };
    });
    const device = await startDeviceWithImports(heldBackReport, reviseSample('harvest-report'));
    expect(await listReadyPiles(device)).toHaveLength(2);
  });
});

describe('the preview of a revised report', () => {
  const LOCALE: DocumentLocale = {
    language: 'en',
    formatDay: String,
    formatTime: String,
    formatDistance: String,
    formatAmount: JSON.stringify,
    formatCoordinates: JSON.stringify,
  };

  test('names the article that it removes from a two-article pile', async () => {
    const revision = reviseSample('harvest-report', ({ wood_data }) => wood_data.allocated_pile.pop());
    const plan = await planImport(await startDeviceWithImports(TWO_ARTICLE_REPORT), revision);
    const [entry] = resolveImport(plan, getDefaultChoices(plan), scenario.users.dispatcher).entries;
    expect(compareAmendment(plan, entry, LOCALE)).toMatchObject([
      { label: 'Pile 001', before: expect.stringContaining(scenario.articles.beech.name), after: '' },
    ]);
  });

  test('lists no change of site once the report has transports', async () => {
    const device = await startDeviceWithImports(REPORT, FREIGHT_ORDER);
    const plan = await planImport(device, reviseSample('harvest-report').replaceAll('49.04', '48.04'));
    const [entry] = resolveImport(plan, getDefaultChoices(plan), scenario.users.dispatcher).entries;
    expect(compareAmendment(plan, entry, LOCALE).map(({ label }) => label)).toEqual(['Pile 001', 'Pile 002']);
  });
});
