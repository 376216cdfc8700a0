import { randomUUID } from 'node:crypto';
import {
  buildAmendChange,
  buildCopyChange,
  type Change,
  type ChangeKind,
  type OrderAggregate,
  type OrderType,
} from '@stammweg/domain';
import {
  buildDeliveredLoad,
  buildFeedback,
  buildHarvestReport,
  buildLoad,
  buildNote,
  EXCHANGE_TARGET,
  getDateInDays,
} from '../../support/change-builders';
import type { Relation } from './relations';

export interface Target extends OrderAggregate {
  orderId: string;
}

/** A state of an order, which its forester or haulier reaches with `buildSteps`. */
interface Stage {
  type: OrderType;
  buildSteps: (target: Target) => Change[];
}

export interface ChangeCase {
  stage: Stage;
  /** Whose change is applied. Nobody else's may have an effect. */
  allowed: Relation[];
  /** Builds the change without its `kind`. */
  build: (target: Target) => object;
}

const buildStatusChange = ({ orderId }: Target) => ({ orderId, note: 'Reason' });

const RECEIVED: Stage = { type: 'felling', buildSteps: () => [] };
const DECLINED: Stage = {
  type: 'felling',
  buildSteps: (target) => [{ kind: 'declineOrder', ...buildStatusChange(target) }],
};
const HARVESTED: Stage = {
  type: 'felling',
  buildSteps: ({ orderId }) => [buildHarvestReport(orderId, { readyForPickup: false })],
};
const ASSIGNED: Stage = { type: 'transport', buildSteps: () => [] };
const LOADING: Stage = { type: 'transport', buildSteps: ({ order }) => [buildLoad(order)] };
const DELIVERED: Stage = {
  type: 'transport',
  buildSteps: ({ order }) => buildDeliveredLoad(order, { isLast: true }),
};

function buildImport({ order }: Target) {
  const importReference = {
    processId: 'process',
    documentKey: randomUUID(),
    itemKey: randomUUID(),
    moduleId: 'module',
    earlierModuleIds: [],
    isRevision: true,
    issuedAt: null,
    placeKeys: [],
    senderName: '',
  };
  return {
    ...buildHarvestReport(randomUUID()),
    locationId: order.locationId,
    eudrReference: null,
    importReference,
  };
}

export const CHANGE_MATRIX: Record<ChangeKind, ChangeCase> = {
  createOrder: {
    stage: RECEIVED,
    allowed: ['owner'],
    build: (target) => buildCopyChange(target, randomUUID),
  },
  amendOrder: {
    stage: RECEIVED,
    allowed: ['owner', 'forester'],
    build: (target) => buildAmendChange(target, { serviceDescription: 'Amended' })!,
  },
  sendFellingOrder: { stage: DECLINED, allowed: ['owner'], build: ({ orderId }) => ({ orderId }) },
  scheduleWork: {
    stage: RECEIVED,
    allowed: ['forester'],
    build: ({ orderId }) => ({ orderId, plannedStart: getDateInDays(2), plannedEnd: getDateInDays(3) }),
  },
  dispatchTransport: {
    stage: ASSIGNED,
    allowed: ['owner'],
    build: ({ orderId }) => ({ orderId, target: EXCHANGE_TARGET }),
  },
  withdrawTransport: { stage: ASSIGNED, allowed: ['owner'], build: buildStatusChange },
  acceptAssignment: { stage: ASSIGNED, allowed: ['haulier'], build: buildStatusChange },
  declineOrder: { stage: ASSIGNED, allowed: ['haulier'], build: buildStatusChange },
  cancelOrder: { stage: ASSIGNED, allowed: ['owner'], build: buildStatusChange },
  closeOrder: { stage: DELIVERED, allowed: ['owner'], build: buildStatusChange },
  reviewLateWork: {
    stage: ASSIGNED,
    allowed: ['owner'],
    build: ({ orderId }) => ({ orderId, seenRecordCount: 0 }),
  },
  sendStatusUpdate: { stage: LOADING, allowed: ['haulier'], build: buildStatusChange },
  splitOrder: {
    stage: ASSIGNED,
    allowed: ['owner'],
    build: ({ orderId }) => ({
      orderId,
      parts: [60, 40].map((quantity) => ({ id: randomUUID(), quantity, deliveryNumber: null, target: null })),
    }),
  },
  shareOrder: {
    stage: ASSIGNED,
    allowed: ['owner'],
    build: ({ orderId, order }) => ({ orderId, addedOrgIds: [], removedOrgIds: order.sharedWithOrgIds }),
  },
  addNote: { stage: ASSIGNED, allowed: ['owner', 'haulier'], build: ({ orderId }) => buildNote(orderId) },
  // Accepted only through POST /photos, which the route matrix covers.
  addPhoto: {
    stage: ASSIGNED,
    allowed: [],
    build: ({ orderId, order }) => ({ orderId, photoId: randomUUID(), takenAt: order.createdAt }),
  },
  saveFeedback: {
    stage: RECEIVED,
    allowed: ['forester'],
    build: ({ orderId, lines }) => buildFeedback(orderId, lines[0].id),
  },
  saveHarvestReport: {
    stage: HARVESTED,
    allowed: ['forester'],
    build: ({ orderId }) => buildHarvestReport(orderId),
  },
  importHarvestReport: { stage: HARVESTED, allowed: ['owner'], build: buildImport },
  releaseTimber: { stage: HARVESTED, allowed: ['forester'], build: buildStatusChange },
  writeOffPile: {
    stage: HARVESTED,
    allowed: ['owner'],
    build: ({ orderId, report }) => ({ orderId, pileId: report!.lines[0].id, quantity: 1 }),
  },
  recordLoad: { stage: ASSIGNED, allowed: ['haulier'], build: ({ order }) => buildLoad(order) },
  correctLoad: {
    stage: LOADING,
    allowed: ['haulier'],
    build: ({ orderId, loads }) => ({
      orderId,
      loadId: loads[0].id,
      quantity: 1,
      plate: 'REG-A 1',
      isLast: true,
    }),
  },
  advanceLoad: {
    stage: LOADING,
    allowed: ['haulier'],
    build: ({ orderId, loads }) => ({ orderId, loadId: loads[0].id, loadStatus: 'delivered' }),
  },
  sendDocument: {
    stage: ASSIGNED,
    allowed: ['owner', 'haulier'],
    build: ({ orderId, order }) => ({
      orderId,
      transmissionId: randomUUID(),
      documentId: `freight-${order.haulierId}`,
      sequence: null,
      recipientName: null,
      recipientEmail: 'recipient@test.example',
      language: 'en',
    }),
  },
  createLocation: {
    stage: RECEIVED,
    allowed: ['owner'],
    build: ({ order }) => ({
      locationId: randomUUID(),
      fields: {
        kind: 'pickup',
        name: 'Pin',
        lat: 49,
        lng: 13,
        forestDistrict: '',
        defaultForesterId: order.foresterId,
      },
    }),
  },
  saveRoutes: {
    stage: ASSIGNED,
    allowed: ['owner', 'haulier'],
    build: ({ order }) => ({
      locationId: order.locationId,
      viaOrderId: order.id,
      exitPath: [{ lat: 49, lng: 13 }],
    }),
  },
};
