import { randomUUID } from 'node:crypto';
import {
  buildDeliveredLoad,
  buildFeedback,
  buildFellingDraft,
  buildHarvestReport,
  buildHaulierTarget,
  buildNote,
  buildTransportDraft,
} from '../support/change-builders';
import type { Scenario } from '../support/scenario';
import type { TestDevice } from '../support/test-device';
import type { TestHub } from '../support/test-hub';
import { createJpeg } from '../support/test-jpeg';

/** Creates a felling order and its transport, which between them have every kind of child record. */
async function createOrderChain(scenario: Scenario, device: TestDevice) {
  const { users, organisations, locations } = scenario;
  const orderId = await scenario.createFellingOrder();
  const [line] = (await scenario.pullOrder(orderId)).lines;
  const report = buildHarvestReport(orderId);
  const [pile] = report.report.lines;
  await scenario.applyChanges(users.forester, buildFeedback(orderId, line.id), buildNote(orderId), report);

  const source = { type: 'order' as const, orderId, pileId: pile.id };
  const transport = await scenario.pullOrder(
    await scenario.createAcceptedTransport({ source, quantity: 50 }),
  );
  await scenario.applyChanges(users.driverA, ...buildDeliveredLoad(transport.order));

  await device.syncNow();
  await device.addPhoto(orderId, await createJpeg(), { lat: pile.lat, lng: pile.lng });
  await device.submitChanges(
    { kind: 'writeOffPile', orderId, pileId: pile.id, quantity: 2.5 },
    { kind: 'shareOrder', orderId, addedOrgIds: [organisations.partner.id], removedOrgIds: [] },
    { kind: 'saveRoutes', locationId: locations.site.id, approachPath: [locations.pickup, locations.site] },
    {
      kind: 'sendDocument',
      orderId,
      transmissionId: randomUUID(),
      documentId: 'report',
      sequence: null,
      recipientName: organisations.partner.name,
      recipientEmail: organisations.partner.contactEmail,
      language: 'de',
    },
  );
  await device.syncNow();
  return { fellingOrderId: orderId, transportId: transport.order.id };
}

/** Leaves a failed item, for a deactivated site, and a conflict alert on the device. */
async function sendRefusedWork(hub: TestHub, scenario: Scenario, device: TestDevice, transportId: string) {
  const { pickup } = scenario.locations;
  await hub.saveMasterData({ locations: [{ ...pickup, active: false }] });
  const draft = buildFellingDraft(scenario, { locationId: pickup.id });
  await device.submitChanges(
    draft,
    { kind: 'sendFellingOrder', orderId: draft.orderId },
    {
      kind: 'amendOrder',
      orderId: transportId,
      fields: { serviceDescription: 'Use the northern gate.' },
      baseFields: { serviceDescription: 'An outdated description' },
    },
  );
  await device.syncNow();
}

/** Leaves a draft, a queued transport with a delivery number, a note and a photo on the offline device. */
async function captureOfflineWork(scenario: Scenario, device: TestDevice, fellingOrderId: string) {
  device.goOffline();
  const transport = buildTransportDraft(scenario);
  await device.submitChanges(
    buildFellingDraft(scenario),
    transport,
    {
      kind: 'dispatchTransport',
      orderId: transport.orderId,
      target: buildHaulierTarget(scenario.hauliers.b),
    },
    buildNote(fellingOrderId, 'Is the barrier at Müllerschlag open?'),
  );
  await device.addPhoto(fellingOrderId, await createJpeg());
  await device.syncNow();
}

/** Fills `hub` and the dispatcher's `device` with each kind of data that they store. */
export async function createFixtureWork(hub: TestHub, scenario: Scenario, device: TestDevice) {
  await device.services.reserveDeliveryNumbers(3);
  const { fellingOrderId, transportId } = await createOrderChain(scenario, device);
  await sendRefusedWork(hub, scenario, device, transportId);
  await captureOfflineWork(scenario, device, fellingOrderId);
}
