import { randomUUID } from 'node:crypto';
import type { HubSession } from '@stammweg/dev/sample-data/hub-session';
import {
  buildHarvestReport,
  buildHaulierTarget,
  buildLoad,
  buildNote,
  buildPile,
  EXCHANGE_TARGET,
} from '../../support/change-builders';
import { uploadPhoto } from '../../support/raw-http';
import { READERS_BY_TYPE, type Region, type Relation } from './relations';

/** Adds one of each record that a haulier can make, and returns the values that identify them. */
async function addHaulierWork(driver: HubSession, orderId: string, label: string) {
  const { order } = await driver.pullOrder(orderId);
  const note = buildNote(orderId, `Note of the ${label} haulier`);
  const recipientEmail = `office@${label}.example`;
  const transmission = {
    transmissionId: randomUUID(),
    documentId: `freight-${order.haulierId}`,
    sequence: null,
  };
  await driver.applyChanges([
    note,
    { kind: 'sendDocument', orderId, ...transmission, recipientName: null, recipientEmail, language: 'en' },
  ]);
  const photoId = randomUUID();
  await uploadPhoto(driver, orderId, { id: photoId });
  const load = buildLoad(order, { plate: `PLATE-${label}`, note: `Load of the ${label} haulier` });
  const { id: userId, name } = driver.user;
  return {
    load,
    recipientEmail,
    values: [userId, name, note.text, photoId, load.loadId, load.plate, load.note!],
  };
}

/**
 * Creates a harvested order, a transport from its pile that passes from one haulier through the exchange to
 * another, and a split transport with one child for a haulier and one on the exchange.
 */
export async function createOrderHistory(region: Region) {
  const { owner, forester, haulier, formerHaulier } = region.sessions;
  const felling = await region.createAssignedOrder('felling', { serviceDescription: 'Felling description' });
  const pile = buildPile({ number: 'PILE-4711' });
  await owner.applyChanges([felling.reassignment]);
  await forester.applyChanges([buildHarvestReport(felling.orderId, { lines: [pile], note: 'Report note' })]);
  await uploadPhoto(forester, felling.orderId);

  const source = { type: 'order', orderId: felling.orderId, pileId: pile.id } as const;
  const { orderId } = await region.createAssignedOrder('transport', {
    source,
    serviceDescription: 'Transport description',
  });
  const formerWork = await addHaulierWork(formerHaulier, orderId, 'former');
  await owner.applyChanges([
    { kind: 'dispatchTransport', orderId, target: EXCHANGE_TARGET, note: 'Reason for replacing' },
  ]);
  await haulier.fetchBody(`/exchange/${orderId}/accept`, {});
  const currentWork = await addHaulierWork(haulier, orderId, 'current');
  await haulier.applyChanges([currentWork.load]);
  await formerHaulier.submitChanges([formerWork.load]);

  const container = await region.createAssignedOrder('transport');
  const targets = [buildHaulierTarget(region.hauliers.b), EXCHANGE_TARGET];
  const parts = targets.map((target) => ({ id: randomUUID(), quantity: 50, deliveryNumber: null, target }));
  await formerHaulier.applyChanges([buildNote(container.orderId, 'Note before the split')]);
  await owner.applyChanges([{ kind: 'splitOrder', orderId: container.orderId, parts }]);

  const transport = owner.getOrder(orderId);
  const posting = owner.getOrder(parts[1].id);
  const secrets = {
    fellingOrder: ['Felling description', 'Report note'],
    transport: [
      'Transport description',
      `"${transport.order.number}"`,
      `"${transport.order.deliveryNumber}"`,
      region.locations.mill.name,
    ],
    owner: [owner.user.name, pile.number],
    formerHaulier: [...formerWork.values, 'Reason for replacing', 'Note before the split'],
    haulier: currentWork.values,
    postedSibling: [posting.order.number!, `"${posting.order.deliveryNumber}"`],
    ownerOnly: [region.locations.pickup.name, formerWork.recipientEmail, owner.user.email],
  };
  return { felling: owner.getOrder(felling.orderId), transport, posting, secrets };
}

export type OrderHistory = Awaited<ReturnType<typeof createOrderHistory>>;

/** Who receives each group of values. A user also receives their own id and name. */
export const READERS_BY_SECRET: Record<keyof OrderHistory['secrets'], Relation[]> = {
  fellingOrder: READERS_BY_TYPE.felling,
  transport: READERS_BY_TYPE.transport,
  owner: ['owner', 'forester', 'haulier', 'shared', 'sharedHaulier'],
  formerHaulier: ['owner', 'shared'],
  haulier: ['owner', 'haulier', 'shared'],
  postedSibling: ['owner', 'shared', 'sharedHaulier'],
  ownerOnly: ['owner'],
};
