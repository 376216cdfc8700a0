import { randomUUID } from 'node:crypto';
import {
  HubBatch,
  isOrderChange,
  OrderWorkingSet,
  outboxItemSchema,
  type Actor,
  type Change,
  type ReportInput,
  type TransportTarget,
} from '@stammweg/domain';
import {
  buildFellingDraft,
  buildHarvestReport,
  buildHaulierTarget,
  buildItem,
  buildTransportDraft,
  type OrderOverrides,
  type TransportOverrides,
} from '../support/change-builders';
import { buildMasterLookup } from '../support/master-lookup';
import { buildScenarioData } from '../support/scenario-data';

export function buildStepMetadata(createdAt = new Date().toISOString()) {
  return { id: randomUUID(), createdAt };
}

export function buildRejectedResult(code: string, field?: string) {
  return { status: 'rejected', reason: field ? { code, field } : { code } };
}

/** Runs the rules as the hub does, on orders held in memory. */
export function createRulesFixture() {
  const data = buildScenarioData();
  const orders = new OrderWorkingSet();
  const locations = new Map(Object.values(data.locations).map((location) => [location.id, location]));
  const getOrder = (orderId: string) => orders.getOrder(orderId)!;

  /** `baseVersion` defaults to the current version, as for a device that is in sync. */
  function submitChange(
    actor: Actor,
    change: Change,
    baseVersion?: number,
    createdAt = new Date().toISOString(),
  ) {
    const currentVersion = isOrderChange(change) ? orders.getOrder(change.orderId)?.order.version : 0;
    const item = outboxItemSchema.parse({ ...buildItem(change, baseVersion ?? currentVersion), createdAt });
    const master = buildMasterLookup(data, locations, actor);
    const batch = new HubBatch({ actor, orders, master, now: new Date().toISOString() });
    const result = batch.decideItem(item);
    for (const location of batch.listChangedLocations()) locations.set(location.id, location);
    return result;
  }

  function applyChanges(actor: Actor, ...changes: Change[]) {
    for (const change of changes) {
      const result = submitChange(actor, change);
      if (result.status !== 'ok') throw new Error(`${change.kind} returned ${JSON.stringify(result)}`);
    }
  }

  function createFellingOrder(overrides: OrderOverrides = {}) {
    const draft = buildFellingDraft(data, overrides);
    applyChanges(data.users.client, draft, { kind: 'sendFellingOrder', orderId: draft.orderId });
    return draft.orderId;
  }

  function createHarvestedOrder(report: Partial<ReportInput> = {}) {
    const orderId = createFellingOrder();
    applyChanges(data.users.forester, buildHarvestReport(orderId, report));
    const pile = getOrder(orderId).report!.lines[0];
    return { orderId, pile, source: { type: 'order' as const, orderId, pileId: pile.id } };
  }

  function createTransport({
    target = buildHaulierTarget(data.hauliers.a),
    ...overrides
  }: TransportOverrides & { target?: TransportTarget } = {}) {
    const draft = buildTransportDraft(data, overrides);
    applyChanges(data.users.dispatcher, draft, { kind: 'dispatchTransport', orderId: draft.orderId, target });
    return draft.orderId;
  }

  function createAcceptedTransport(overrides: TransportOverrides = {}) {
    const orderId = createTransport(overrides);
    applyChanges(data.users.driverA, { kind: 'acceptAssignment', orderId });
    return orderId;
  }

  return {
    data,
    users: data.users,
    orders,
    locations,
    getOrder,
    getStatus: (orderId: string) => getOrder(orderId).order.status,
    submitChange,
    applyChanges,
    createFellingOrder,
    createHarvestedOrder,
    createTransport,
    createAcceptedTransport,
  };
}
