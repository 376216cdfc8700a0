import { randomUUID } from 'node:crypto';
import type { Haulier } from '@stammweg/domain';
import { millisecondsInHour } from 'date-fns/constants';
import { describe, expect, test } from 'vitest';
import {
  buildDispatch,
  hub,
  listHubOrderIds,
  scenario,
  setUpHub,
  startOfflineDevice,
} from '../device/device-fixture';
import { buildLoad } from '../support/change-builders';
import type { TestDevice } from '../support/test-device';
import { importFile, listOrders, listReadyPiles, startDeviceWithImports } from './import-fixture';
import { editSample, loadSample, type SampleEdit } from './sample-files';

setUpHub();

const [CHANGED, CANCELLED, ISSUED] = ['20', '30', '40'];

/** Returns the last file of a chain that revises the sample once for each of `statusIds`. */
function buildRevision(statusIds: string[], edit?: SampleEdit, sampleName = 'freight-order') {
  return editSample(sampleName, (message, meta) => {
    const previousModuleId = statusIds.length === 1 ? meta.module_id : `revision-${statusIds.length - 1}`;
    meta.status_tech = { code: 200, reference_module_id: previousModuleId };
    meta.module_id = `revision-${statusIds.length}`;
    for (const [index, statusid] of statusIds.entries()) {
      message.status_arr.push({ statusid, creation_datetime: `2026-11-24T0${index}:00:00Z` });
    }
    edit?.(message, meta);
  });
}

const FREIGHT_ORDER = loadSample('freight-order');
const CANCELLATION = buildRevision([CANCELLED]);
const REISSUE = buildRevision([CANCELLED, ISSUED]);
const OTHER_PILE_REVISION = buildRevision([CHANGED], ({ pile_data }) => {
  pile_data[0].wood_id[0].wood_id_no = '002';
});

async function listStatuses(device: TestDevice) {
  return (await listOrders(device)).map(({ status }) => status).sort();
}

async function splitOrder(device: TestDevice, orderId: string, quantities: number[]) {
  const parts = quantities.map((quantity) => ({
    id: randomUUID(),
    quantity,
    deliveryNumber: null,
    target: null,
  }));
  await device.submitChanges({ kind: 'splitOrder', orderId, parts });
  return parts.map(({ id }) => id);
}

async function startDeviceWithAssignedParts() {
  const device = await startDeviceWithImports(FREIGHT_ORDER);
  const [{ id: orderId }] = await listOrders(device);
  await device.submitChanges(buildDispatch(orderId));
  const partIds = await splitOrder(device, orderId, [40, 22.4]);
  await device.goOnline();
  return { device, orderId, partIds };
}

async function dispatchDraft(device: TestDevice) {
  const draft = (await listOrders(device)).find(({ status }) => status === 'draft')!;
  await device.submitChanges(buildDispatch(draft.id));
}

async function createPartBeingLoaded() {
  const { partIds } = await startDeviceWithAssignedParts();
  const { order } = await scenario.pullOrder(partIds[0]);
  await scenario.applyChanges(scenario.users.driverA, buildLoad(order));
}

async function fetchFreightOrder(orderId: string, haulier: Haulier, sequence: number) {
  const { accessToken } = await scenario.getSession(scenario.users.dispatcher);
  const url = `${hub.url}/orders/${orderId}/documents/freight-${haulier.id}/${sequence}.eldat`;
  const response = await fetch(url, { headers: { authorization: `Bearer ${accessToken}` } });
  return response.text();
}

describe('the parts of a split order', () => {
  test('are cancelled by a cancellation', async () => {
    const { device } = await startDeviceWithAssignedParts();
    await importFile(device, CANCELLATION);
    await device.syncNow();
    expect(await listStatuses(device)).toEqual(['cancelled', 'cancelled', 'cancelled']);
  });

  test('are cancelled while they are unsent drafts', async () => {
    const device = await startDeviceWithImports(FREIGHT_ORDER);
    await splitOrder(device, (await listOrders(device))[0].id, [40, 22.4]);
    await importFile(device, CANCELLATION);
    await device.goOnline();
    expect(await listStatuses(device)).toEqual(['cancelled', 'cancelled', 'cancelled']);
  });

  test('are cancelled down to the parts of a part', async () => {
    const { device, partIds } = await startDeviceWithAssignedParts();
    await splitOrder(device, partIds[0], [25, 15]);
    expect(await importFile(device, CANCELLATION)).toEqual(['cancel', 'cancel', 'cancel']);
  });

  test('are cancelled by a revision that no longer lists their pile', async () => {
    const { device } = await startDeviceWithAssignedParts();
    expect(await importFile(device, OTHER_PILE_REVISION)).toEqual(['create', 'cancel', 'cancel']);
  });

  test('are locked for a client once they are being loaded', async () => {
    await createPartBeingLoaded();
    const outcomes = await importFile(await startOfflineDevice(scenario.users.client), CANCELLATION);
    expect(outcomes.sort()).toEqual(['cancel', 'locked']);
  });

  test('that a client could not cancel are cancelled when a dispatcher imports the same file', async () => {
    await createPartBeingLoaded();
    const clientDevice = await startOfflineDevice(scenario.users.client);
    await importFile(clientDevice, CANCELLATION);
    await clientDevice.goOnline();
    expect(await importFile(await startDeviceWithImports(), CANCELLATION)).toEqual(['cancel']);
  });

  test('leave nothing to cancel for a second import', async () => {
    const { device } = await startDeviceWithAssignedParts();
    await importFile(device, CANCELLATION);
    expect(await importFile(device, CANCELLATION)).toEqual(['ignored']);
  });
});

describe('an order that its sender withdrew', () => {
  test('becomes a new draft when a hub assigns it again', async () => {
    const { dispatcher } = scenario.users;
    const orderId = await scenario.createTransport();
    await scenario.applyChanges(dispatcher, { kind: 'withdrawTransport', orderId }, buildDispatch(orderId));
    const device = await startDeviceWithImports();
    const outcomes = [];
    for (const sequence of [1, 2, 3]) {
      const fileText = await fetchFreightOrder(orderId, scenario.hauliers.a, sequence);
      outcomes.push(...(await importFile(device, fileText)));
    }
    expect(outcomes).toEqual(['create', 'cancel', 'create']);
  });

  test('stays cancelled beside the new draft', async () => {
    const device = await startDeviceWithImports(FREIGHT_ORDER, CANCELLATION, REISSUE);
    await device.goOnline();
    expect(await listStatuses(device)).toEqual(['cancelled', 'draft']);
  });

  test('shares no documentKey with the new draft, which an app of 1.0.0 would cancel otherwise', async () => {
    const device = await startDeviceWithImports(FREIGHT_ORDER, CANCELLATION, REISSUE);
    const [first, second] = await listOrders(device);
    expect(first.importReference!.documentKey).not.toBe(second.importReference!.documentKey);
  });

  test('becomes a new draft if it was split', async () => {
    const { device } = await startDeviceWithAssignedParts();
    device.goOffline();
    await importFile(device, CANCELLATION);
    expect(await importFile(device, REISSUE)).toEqual(['create']);
  });

  test('becomes no new draft while one of its parts is open', async () => {
    await createPartBeingLoaded();
    const clientDevice = await startOfflineDevice(scenario.users.client);
    await importFile(clientDevice, CANCELLATION);
    expect(await importFile(clientDevice, REISSUE)).toEqual(['locked']);
  });

  test('becomes a new draft when a revision lists its pile again', async () => {
    const device = await startDeviceWithImports(FREIGHT_ORDER, OTHER_PILE_REVISION);
    expect(await importFile(device, buildRevision([CHANGED, CHANGED]))).toEqual(['create', 'cancel']);
  });

  test('becomes a new draft after each withdrawal', async () => {
    const device = await startDeviceWithImports(FREIGHT_ORDER, CANCELLATION, REISSUE);
    await importFile(device, buildRevision([CANCELLED, ISSUED, CANCELLED]));
    await importFile(device, buildRevision([CANCELLED, ISSUED, CANCELLED, ISSUED]));
    expect(await listStatuses(device)).toEqual(['cancelled', 'cancelled', 'draft']);
  });

  test('becomes ready piles again if it is a harvest report', async () => {
    const device = await startDeviceWithImports(
      loadSample('harvest-report'),
      buildRevision([CANCELLED], undefined, 'harvest-report'),
      buildRevision([CANCELLED, ISSUED], undefined, 'harvest-report'),
    );
    await device.goOnline();
    expect(await listReadyPiles(device)).toEqual(['001: 62.4 fm FI-SG', '002: 38 rm BU-IS']);
  });

  test('is not added again by a second import', async () => {
    const device = await startDeviceWithImports(FREIGHT_ORDER, CANCELLATION, REISSUE);
    expect(await importFile(device, REISSUE)).toEqual(['duplicate']);
  });

  test('is added once by two offline devices that import different later revisions', async () => {
    await (await startDeviceWithImports(FREIGHT_ORDER, CANCELLATION)).goOnline();
    const devices = [
      await startDeviceWithImports(REISSUE),
      await startDeviceWithImports(buildRevision([CANCELLED, ISSUED, CHANGED])),
    ];
    for (const device of devices) {
      await dispatchDraft(device);
      await device.goOnline();
    }
    expect(await listHubOrderIds()).toHaveLength(2);
  });

  test('is not added again by a device that never had the cancelled order', async () => {
    const secondDevice = await startDeviceWithImports(REISSUE);
    const device = await startDeviceWithImports(FREIGHT_ORDER, CANCELLATION, REISSUE);
    await dispatchDraft(device);
    await device.goOnline();
    await secondDevice.goOnline();
    await secondDevice.syncNow();
    expect(await listStatuses(secondDevice)).toEqual(['assigned', 'cancelled']);
  });

  test('passes a further revision to the new draft', async () => {
    const device = await startDeviceWithImports(FREIGHT_ORDER, CANCELLATION, REISSUE);
    expect(await importFile(device, buildRevision([CANCELLED, ISSUED, CHANGED]))).toEqual(['amend']);
  });

  test('is not restored by a revision that precedes the cancellation', async () => {
    const device = await startDeviceWithImports(FREIGHT_ORDER, buildRevision([CHANGED, CHANGED, CANCELLED]));
    expect(await importFile(device, buildRevision([CHANGED]))).toEqual(['outdated']);
  });

  test('is not restored by a revision that neither ids nor times place after the cancellation', async () => {
    const undatedCancellation = buildRevision([CHANGED, CHANGED, CANCELLED], ({ status_arr }) => {
      delete status_arr.at(-1).creation_datetime;
    });
    const device = await startDeviceWithImports(FREIGHT_ORDER, undatedCancellation);
    expect(await importFile(device, buildRevision([CHANGED]))).toEqual(['outdated']);
  });

  test('is not restored if a user had cancelled it first', async () => {
    const device = await startDeviceWithImports(FREIGHT_ORDER);
    await device.submitChanges({ kind: 'cancelOrder', orderId: (await listOrders(device))[0].id });
    await importFile(device, CANCELLATION);
    expect(await importFile(device, REISSUE)).toEqual(['locked']);
  });
});

describe('a cancellation that was imported offline before a colleague imported a later revision', () => {
  async function syncOutdatedCancellation(device: TestDevice, fileTexts = [CANCELLATION]) {
    device.goOffline();
    for (const fileText of fileTexts) await importFile(device, fileText);
    const clientDevice = await startOfflineDevice(scenario.users.client);
    await importFile(clientDevice, REISSUE);
    await clientDevice.goOnline();
    await device.goOnline();
  }

  async function startDeviceWithAssignedOrder() {
    const device = await startDeviceWithImports(FREIGHT_ORDER);
    await dispatchDraft(device);
    await device.goOnline();
    return device;
  }

  test('does not cancel the order', async () => {
    const device = await startDeviceWithAssignedOrder();
    await syncOutdatedCancellation(device);
    expect(await listStatuses(device)).toEqual(['assigned']);
  });

  test('does not cancel the parts of an offline split', async () => {
    const device = await startDeviceWithAssignedOrder();
    device.goOffline();
    await splitOrder(device, (await listOrders(device))[0].id, [40, 22.4]);
    await syncOutdatedCancellation(device);
    expect(await listStatuses(device)).not.toContain('cancelled');
  });

  test('leaves the order open beside a reissue that was imported offline too', async () => {
    const device = await startDeviceWithAssignedOrder();
    await syncOutdatedCancellation(device, [CANCELLATION, REISSUE]);
    expect(await listStatuses(device)).toEqual(['assigned', 'draft']);
  });

  test('raises a conflict alert', async () => {
    const device = await startDeviceWithAssignedOrder();
    await syncOutdatedCancellation(device);
    expect(await device.services.queries.listAlerts()).toMatchObject([{ kind: 'conflict' }]);
  });
});

describe('the files of a reassignment', () => {
  /** Haulier A accepts on a device whose clock is ahead by `clockOffsetMs`, and is replaced by haulier B. */
  async function reassignTransport(clockOffsetMs = 0) {
    const { hauliers, users } = scenario;
    const orderId = await scenario.createTransport();
    const driverDevice = await startOfflineDevice(users.driverA);
    driverDevice.clockOffsetMs = clockOffsetMs;
    await driverDevice.submitChanges({ kind: 'acceptAssignment', orderId });
    await driverDevice.goOnline();
    await scenario.pullOrder(orderId);
    await scenario.applyChanges(users.dispatcher, buildDispatch(orderId, hauliers.b));
    return {
      orderOfA: await fetchFreightOrder(orderId, hauliers.a, 1),
      cancellationOfA: await fetchFreightOrder(orderId, hauliers.a, 3),
      orderOfB: await fetchFreightOrder(orderId, hauliers.b, 1),
    };
  }

  test.each([0, millisecondsInHour])(
    "issue the order again if the first haulier's clock was %i ms ahead",
    async (clockOffsetMs) => {
      const { orderOfA, cancellationOfA, orderOfB } = await reassignTransport(clockOffsetMs);
      const device = await startDeviceWithImports(orderOfA, cancellationOfA);
      expect(await importFile(device, orderOfB)).toEqual(['create']);
    },
  );

  test('cancel nothing if the cancellation is imported last', async () => {
    const { cancellationOfA, orderOfB } = await reassignTransport();
    const device = await startDeviceWithImports(orderOfB);
    expect(await importFile(device, cancellationOfA)).toEqual(['outdated']);
  });
});
