import { buildAmendChange, type OrderFields, type User } from '@stammweg/domain';
import { listOrderDocuments } from '@stammweg/domain/eldat';
import { describe, expect, test } from 'vitest';
import { hub, scenario, setUpHub } from '../device/device-fixture';
import {
  buildHarvestReport,
  buildHaulierTarget,
  buildNote,
  EXCHANGE_TARGET,
} from '../support/change-builders';
import { readText } from './sample-files';
import { buildSendChange } from './send-change';

setUpHub();

/** Returns one line per document, such as `freightOrder: sent accepted`. */
async function listStatusChains(orderId: string, user?: User) {
  return listOrderDocuments(await scenario.pullOrder(orderId, user), false).map(
    (chain) => `${chain[0].kind}: ${chain.map(({ status }) => status).join(' ')}`,
  );
}

async function fetchDocument(orderId: string, fileName: string, user = scenario.users.dispatcher) {
  const { accessToken } = await scenario.getSession(user);
  return fetch(`${hub.url}/orders/${orderId}/documents/${fileName}`, {
    headers: { authorization: `Bearer ${accessToken}` },
  });
}

async function readRevision(orderId: string, documentId: string, sequence: number) {
  return readText(await (await fetchDocument(orderId, `${documentId}/${sequence}.eldat`)).text());
}

function getFreightOrderId(haulier = scenario.hauliers.a) {
  return `freight-${haulier.id}`;
}

async function amendOrder(orderId: string, fields: Partial<OrderFields>) {
  await scenario.applyChanges(
    scenario.users.dispatcher,
    buildAmendChange(await scenario.pullOrder(orderId), fields)!,
  );
}

async function createReassignedTransport() {
  const orderId = await scenario.createAcceptedTransport({ serviceDescription: 'Rate agreed with Adler' });
  await scenario.applyChanges(scenario.users.dispatcher, { kind: 'withdrawTransport', orderId });
  await amendOrder(orderId, { serviceDescription: 'Gate opens at six' });
  await scenario.applyChanges(scenario.users.dispatcher, {
    kind: 'dispatchTransport',
    orderId,
    target: buildHaulierTarget(scenario.hauliers.b),
  });
  return orderId;
}

describe('revisions', () => {
  test('are made for each change of one batch', async () => {
    const orderId = await scenario.createFellingOrder();
    const report = buildHarvestReport(orderId, { readyForPickup: false });
    const correction = buildHarvestReport(orderId, { ...report.report, note: 'Measured again' });
    await scenario.applyChanges(scenario.users.forester, report, correction, {
      kind: 'releaseTimber',
      orderId,
    });
    expect(await listStatusChains(orderId)).toEqual(['harvestReport: sent changed released']);
  });

  test('follow a transport to the mill', async () => {
    expect(await listStatusChains(await scenario.createDeliveredTransport())).toEqual([
      'freightOrder: sent accepted begun ended',
      'deliveryNote: loaded departed arrived',
    ]);
  });

  test('are not made for a note', async () => {
    const orderId = await scenario.createTransport();
    await scenario.applyChanges(scenario.users.dispatcher, buildNote(orderId));
    expect(await listStatusChains(orderId)).toEqual(['freightOrder: sent']);
  });

  test('name their predecessor', async () => {
    const orderId = await scenario.createTransport();
    await amendOrder(orderId, { serviceDescription: 'Gate opens at six' });
    const first = await readRevision(orderId, getFreightOrderId(), 1);
    expect(await readRevision(orderId, getFreightOrderId(), 2)).toMatchObject({
      isRevision: true,
      previousModuleId: first.moduleId,
    });
  });

  test('continue a request as the freight order of whoever accepts it', async () => {
    const orderId = await scenario.createTransport({ target: EXCHANGE_TARGET });
    await (await scenario.getSession(scenario.users.driverA)).fetchBody(`/exchange/${orderId}/accept`, {});
    const request = await readRevision(orderId, 'request', 1);
    expect(await readRevision(orderId, getFreightOrderId(), 1)).toMatchObject({
      previousModuleId: request.moduleId,
      content: { haulier: { name: scenario.hauliers.a.name } },
    });
  });

  test('share one process from the report to the delivery note', async () => {
    const { orderId: fellingId, source } = await scenario.createHarvestedOrder();
    const orderId = await scenario.createDeliveredTransport({ source });
    const { documentId, sequence } = (await scenario.pullOrder(orderId)).documents.at(-1)!;
    const { processId } = await readRevision(fellingId, 'report', 1);
    expect(await readRevision(orderId, documentId, sequence)).toMatchObject({
      processId,
      content: { kind: 'deliveryNote' },
    });
  });

  test('take up a newly drawn route', async () => {
    const orderId = await scenario.createTransport();
    const exitPath = [
      { lat: 49.04, lng: 13.28 },
      { lat: 49.05, lng: 13.27 },
    ];
    await scenario.applyChanges(scenario.users.dispatcher, {
      kind: 'saveRoutes',
      locationId: scenario.locations.site.id,
      exitPath,
    });
    expect((await readRevision(orderId, getFreightOrderId(), 2)).content.exitRoute?.path).toEqual(exitPath);
  });

  test('keep their file when master data changes', async () => {
    const { orderId } = await scenario.createHarvestedOrder();
    await hub.saveMasterData({ organisations: [{ ...scenario.organisations.owner, city: 'Regen' }] });
    expect((await readRevision(orderId, 'report', 1)).content.client.city).toBe('Zwiesel');
  });

  test('cannot be changed in the database', async () => {
    await expect(hub.database('documentFiles').update({ eldatText: '{}' })).rejects.toThrow(
      'cannot be updated or deleted',
    );
  });
});

describe('confidentiality', () => {
  test.each(['eldat', 'pdf'])(
    'serves the .%s file to those who see the order, and to nobody else',
    async (extension) => {
      const { orderId } = await scenario.createHarvestedOrder();
      const users = [scenario.users.forester, scenario.users.otherForester, scenario.users.stranger];
      const responses = await Promise.all(
        users.map((user) => fetchDocument(orderId, `report/1.${extension}`, user)),
      );
      expect(responses.map(({ status }) => status)).toEqual([200, 404, 404]);
    },
  );

  test('the owner sees the freight order of each haulier', async () => {
    expect(await listStatusChains(await createReassignedTransport())).toEqual([
      'freightOrder: sent accepted cancelled',
      'freightOrder: sent',
    ]);
  });

  test('a haulier’s sync holds nothing of a predecessor’s revisions', async () => {
    const aggregate = await scenario.pullOrder(await createReassignedTransport(), scenario.users.driverB);
    expect(JSON.stringify(aggregate.documents)).not.toMatch(new RegExp(`Adler|${scenario.hauliers.a.id}`));
  });

  test('a haulier does not get the request that preceded their freight order', async () => {
    const orderId = await scenario.createTransport({ target: EXCHANGE_TARGET });
    await (await scenario.getSession(scenario.users.driverB)).fetchBody(`/exchange/${orderId}/accept`, {});
    expect(await listStatusChains(orderId, scenario.users.driverB)).toEqual(['freightOrder: accepted']);
  });

  test('a haulier’s file does not refer to a predecessor’s', async () => {
    const file = await readRevision(
      await createReassignedTransport(),
      getFreightOrderId(scenario.hauliers.b),
      1,
    );
    expect(file).toMatchObject({ previousModuleId: null, isRevision: false });
  });

  test('a haulier cannot download a predecessor’s file', async () => {
    const response = await fetchDocument(
      await createReassignedTransport(),
      `${getFreightOrderId()}/1.eldat`,
      scenario.users.driverB,
    );
    expect(response.status).toBe(404);
  });

  test('a haulier cannot have a predecessor’s file mailed', async () => {
    const change = buildSendChange(await createReassignedTransport(), { documentId: getFreightOrderId() });
    await expect(scenario.applyChanges(scenario.users.driverB, change)).rejects.toThrow('unknownDocument');
  });

  test('a haulier does not see to whom the owner sent a document', async () => {
    const orderId = await scenario.createTransport();
    await scenario.applyChanges(
      scenario.users.dispatcher,
      buildSendChange(orderId, { documentId: getFreightOrderId() }),
    );
    expect((await scenario.pullOrder(orderId, scenario.users.driverA)).transmissions).toEqual([]);
  });

  test('an organisation that only has the order shared cannot send it on', async () => {
    const { orderId } = await scenario.createHarvestedOrder();
    await scenario.applyChanges(scenario.users.client, {
      kind: 'shareOrder',
      orderId,
      addedOrgIds: [scenario.organisations.partner.id],
      removedOrgIds: [],
    });
    await expect(scenario.applyChanges(scenario.users.partner, buildSendChange(orderId))).rejects.toThrow(
      'notPermitted',
    );
  });
});
