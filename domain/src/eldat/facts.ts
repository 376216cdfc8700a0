import type { DocumentFacts, DocumentIdentity, DocumentLine, DocumentStatus } from '../model/document';
import type { Order, OrderAggregate } from '../model/order';
import type { HarvestReport, Load, LoadStatus } from '../model/order-children';
import type { OrderStatus } from '../model/status';
import {
  findReportIdentity,
  findTransportIdentity,
  getDeliveryNoteIdentity,
} from '../rules/document-identity';

export interface DocumentState extends DocumentIdentity {
  facts: DocumentFacts;
}

/** The base that a first revision's `changes` apply to. Stored revisions depend on these values. */
export const EMPTY_FACTS: DocumentFacts = {
  stage: 'created',
  locationId: null,
  destinationId: null,
  contactId: null,
  lines: [],
  remark: '',
  plannedStart: null,
  plannedEnd: null,
  deliveryNumber: null,
  eudrReference: null,
  sourceNumber: null,
  completedOn: null,
  readyForPickup: true,
  isImported: false,
  plate: null,
  driverName: null,
  loadedAt: null,
  approachMeters: null,
  exitMeters: null,
  masterChecksum: null,
};

const STAGE_BY_TRANSPORT_STATUS: Partial<Record<OrderStatus, DocumentStatus>> = {
  accepted: 'accepted',
  loading: 'begun',
  inTransit: 'begun',
  delivered: 'ended',
  closed: 'ended',
  cancelled: 'cancelled',
};

const STAGE_BY_LOAD_STATUS: Record<LoadStatus, DocumentStatus> = {
  loading: 'loaded',
  inTransit: 'departed',
  delivered: 'arrived',
};

function buildReportFacts(order: Order, report: HarvestReport): DocumentFacts {
  return {
    ...EMPTY_FACTS,
    stage: order.status === 'cancelled' ? 'cancelled' : 'sent',
    locationId: order.locationId,
    contactId: order.foresterId,
    lines: report.lines.map(({ number, articleCode, quantity, unit, lat, lng }) => ({
      number,
      articleCode,
      quantity,
      unit,
      lat,
      lng,
    })),
    remark: report.note,
    eudrReference: order.eudrReference,
    completedOn: report.completedOn,
    readyForPickup: report.readyForPickup,
    isImported: order.foresterId === null,
  };
}

function buildTransportLine(order: Order, { quantity, unit }: Order | Load): DocumentLine {
  const { pileNumber: number, articleCode, pileLat: lat, pileLng: lng } = order;
  return { number, articleCode, quantity, unit, lat, lng };
}

function buildTransportFacts(order: Order, sourceNumber: string | null): DocumentFacts {
  return {
    ...EMPTY_FACTS,
    // A split replaces the order's document with those of its parts.
    stage: order.isContainer ? 'cancelled' : (STAGE_BY_TRANSPORT_STATUS[order.status] ?? 'sent'),
    locationId: order.locationId,
    destinationId: order.destinationId,
    contactId: order.creatorId,
    lines: [buildTransportLine(order, order)],
    remark: order.serviceDescription,
    plannedStart: order.plannedStart,
    plannedEnd: order.plannedEnd,
    deliveryNumber: order.deliveryNumber,
    eudrReference: order.eudrReference,
    sourceNumber,
  };
}

function buildLoadFacts(order: Order, load: Load, sourceNumber: string | null): DocumentFacts {
  return {
    ...EMPTY_FACTS,
    stage: STAGE_BY_LOAD_STATUS[load.status],
    locationId: load.locationId ?? order.locationId,
    destinationId: load.destinationId ?? order.destinationId,
    lines: [{ ...buildTransportLine(order, load), articleCode: load.articleCode ?? order.articleCode }],
    deliveryNumber: load.noteNumber,
    eudrReference: order.eudrReference,
    sourceNumber,
    plate: load.plate,
    driverName: load.userName,
    loadedAt: load.loadedAt,
  };
}

/** Returns the documents that the order's present state calls for, without the facts taken from master data. */
export function listDocumentStates(aggregate: OrderAggregate, sourceNumber: string | null): DocumentState[] {
  const { order, report, loads } = aggregate;
  const reportIdentity = findReportIdentity(aggregate);
  if (report && reportIdentity) return [{ ...reportIdentity, facts: buildReportFacts(order, report) }];

  const deliveryNotes = loads.map((load) => ({
    ...getDeliveryNoteIdentity(load),
    facts: buildLoadFacts(order, load, sourceNumber),
  }));
  const transportIdentity = findTransportIdentity(order);
  if (!transportIdentity) return deliveryNotes;
  return [{ ...transportIdentity, facts: buildTransportFacts(order, sourceNumber) }, ...deliveryNotes];
}
