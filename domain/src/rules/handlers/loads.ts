import type { ChangeOfKind } from '../../changes/change';
import { getLoadCode } from '../../lib/numbering';
import { LIMITS } from '../../model/limits';
import type { OrderAggregate } from '../../model/order';
import type { Load, LoadStatus } from '../../model/order-children';
import type { OrderAction } from '../../model/status';
import { advanceStatus, flagIfLate, recordEvent, upsertById, type EventDetails } from '../aggregate-updates';
import { authoriseFieldWork, requireOrder, type FieldWorkAttribution } from '../authorisation';
import type { ChangeContext, EventOrigin } from '../context';
import { resolveLoadTerms } from '../load-terms';
import { RejectionError } from '../rejection';
import { assertUnusedId, assertWholePieces } from '../validation';
import { appendEventNote } from './attachments';

const ACTION_BY_LOAD_STATUS: Record<LoadStatus, OrderAction> = {
  loading: 'recordLoad',
  inTransit: 'depart',
  delivered: 'deliver',
};

function deriveStatusFromLoads(loads: readonly Load[]): LoadStatus {
  const hasLastLoad = loads.some((load) => load.isLast);
  if (hasLastLoad && loads.every((load) => load.status === 'delivered')) return 'delivered';
  return loads.some((load) => load.status !== 'loading') ? 'inTransit' : 'loading';
}

/** Moves the order as far as its haulier's loads have come, including those that arrived as late work. */
export function advanceStatusToLoads(
  aggregate: OrderAggregate,
  origin: EventOrigin,
  details?: EventDetails,
): OrderAggregate {
  const ownLoads = aggregate.loads.filter((load) => load.haulierId === aggregate.order.haulierId);
  if (ownLoads.length === 0) return aggregate;
  return advanceStatus(aggregate, deriveStatusFromLoads(ownLoads), origin, details);
}

function storeLoad(aggregate: OrderAggregate, load: Load, attribution: FieldWorkAttribution): OrderAggregate {
  const storedLoad = { ...load, isLate: load.isLate || attribution.isLate };
  return flagIfLate({ ...aggregate, loads: upsertById(aggregate.loads, storedLoad) }, storedLoad);
}

/** Puts a load's step on the timeline, also where it does not move the order's status. */
function recordLoadStep(
  aggregate: OrderAggregate,
  loadStatus: LoadStatus,
  context: ChangeContext,
  details: EventDetails,
): OrderAggregate {
  const advanced = advanceStatusToLoads(aggregate, context, details);
  if (advanced.order.status !== aggregate.order.status) return advanced;
  return recordEvent(aggregate, { action: ACTION_BY_LOAD_STATUS[loadStatus] }, context, details);
}

function requireLoad(aggregate: OrderAggregate, loadId: string, { haulierId }: FieldWorkAttribution): Load {
  const load = aggregate.loads.find(
    (candidate) => candidate.id === loadId && candidate.haulierId === haulierId,
  );
  if (!load) throw new RejectionError('unknownLoad', 'loadId');
  return load;
}

export function recordLoad(change: ChangeOfKind<'recordLoad'>, context: ChangeContext): OrderAggregate[] {
  const current = requireOrder(change.orderId, context);
  const attribution = authoriseFieldWork(current, 'recordLoad', context);
  assertUnusedId(current.loads, change.loadId, 'loadId');
  assertWholePieces(change, 'quantity');
  if (!change.noteNumber.endsWith(`-${getLoadCode(change.loadId)}`)) {
    throw new RejectionError('invalidInput', 'noteNumber');
  }
  if (current.loads.length >= LIMITS.maxLoadsPerOrder) throw new RejectionError('tooManyLoads');

  const { locationId, articleCode } = resolveLoadTerms(current, attribution.haulierId, change);
  const { order } = current;
  const hasOutdatedTerms =
    locationId !== order.locationId || articleCode !== order.articleCode || change.unit !== order.unit;
  const load: Load = {
    ...attribution,
    id: change.loadId,
    noteNumber: change.noteNumber,
    status: 'loading',
    quantity: change.quantity,
    unit: change.unit,
    plate: change.plate,
    isLast: change.isLast,
    // The order was amended while the driver was already loading.
    isLate: hasOutdatedTerms || order.status === 'assigned',
    loadedAt: context.metadata.createdAt,
    departedAt: null,
    arrivedAt: null,
    locationId,
    articleCode,
    destinationId: null,
  };
  const stored = storeLoad(current, load, attribution);
  if (attribution.isLate) return [appendEventNote(stored, change.note, attribution, context)];
  return [recordLoadStep(stored, 'loading', context, change)];
}

export function advanceLoad(change: ChangeOfKind<'advanceLoad'>, context: ChangeContext): OrderAggregate[] {
  const current = requireOrder(change.orderId, context);
  const attribution = authoriseFieldWork(current, 'recordLoad', context);
  const load = requireLoad(current, change.loadId, attribution);
  if (load.status === change.loadStatus || load.status === 'delivered') {
    return change.note ? [appendEventNote(current, change.note, attribution, context)] : [];
  }

  const { createdAt } = context.metadata;
  const hasArrived = change.loadStatus === 'delivered';
  const { destinationId } = resolveLoadTerms(current, attribution.haulierId, change);
  const advancedLoad: Load = {
    ...load,
    status: change.loadStatus,
    departedAt: load.departedAt ?? createdAt,
    arrivedAt: hasArrived ? createdAt : null,
    destinationId: hasArrived ? destinationId : null,
    isLate: load.isLate || (hasArrived && destinationId !== current.order.destinationId),
  };
  const stored = storeLoad(current, advancedLoad, attribution);
  if (attribution.isLate) return [appendEventNote(stored, change.note, attribution, context)];
  return [recordLoadStep(stored, change.loadStatus, context, change)];
}

export function correctLoad(change: ChangeOfKind<'correctLoad'>, context: ChangeContext): OrderAggregate[] {
  const current = requireOrder(change.orderId, context);
  const attribution = authoriseFieldWork(current, 'recordLoad', context);
  const { quantity, plate, isLast } = change;
  const load = { ...requireLoad(current, change.loadId, attribution), quantity, plate, isLast };
  assertWholePieces(load, 'quantity');
  const stored = storeLoad(current, load, attribution);
  return [attribution.isLate ? stored : advanceStatusToLoads(stored, context)];
}
