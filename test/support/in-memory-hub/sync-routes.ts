import { setTimeout as delay } from 'node:timers/promises';
import {
  canCreateOrders,
  changesQuerySchema,
  LIMITS,
  masterQuerySchema,
  syncRequestSchema,
  type ChangesQuery,
  type ChangesResponse,
  type MasterResponse,
  type OrderAggregate,
  type OrderReferences,
  type SyncResponse,
  type User,
} from '@stammweg/domain';
import { Router } from 'express';
import { listForesters, listPartnerIds } from '../master-lookup';
import type { Caller, InMemoryHubState } from './hub-state';

const POLL_INTERVAL_MS = 20;

function buildMasterResponse(state: InMemoryHubState, user: User, since = ''): MasterResponse {
  const { data } = state;
  const isChanged = (record: { updatedAt: string }) => record.updatedAt > since;
  const partnerOrgIds = listPartnerIds(data, user.orgId);
  const relatedOrgIds = [user.orgId, ...partnerOrgIds];
  const hauliers = Object.values(data.hauliers).filter(
    ({ id }) => canCreateOrders(user) || id === user.haulierId,
  );
  const visibleOrgIds = [...relatedOrgIds, ...hauliers.map(({ orgId }) => orgId)];
  return {
    stamp: state.masterStamp,
    user,
    partnerOrgIds,
    organisations: Object.values(data.organisations)
      .filter(({ id }) => visibleOrgIds.includes(id))
      .filter(isChanged),
    locations: [...state.locations.values()]
      .filter(({ orgId }) => orgId === null || orgId === user.orgId)
      .filter(isChanged),
    hauliers: hauliers.filter(isChanged),
    articles: Object.values(data.articles).filter(isChanged),
    foresters: listForesters(data)
      .filter(({ orgId }) => relatedOrgIds.includes(orgId))
      .filter(isChanged),
  };
}

function collectReferences({ data, locations }: InMemoryHubState, orders: OrderAggregate[]): OrderReferences {
  const ids = new Set(
    orders.flatMap(({ order }) => [
      order.locationId,
      order.destinationId,
      order.orgId,
      order.haulierId,
      order.creatorId,
      order.foresterId,
    ]),
  );
  const isReferenced = (record: { id: string }) => ids.has(record.id);
  const hauliers = Object.values(data.hauliers).filter(isReferenced);
  for (const { orgId } of hauliers) ids.add(orgId);
  return {
    hauliers,
    locations: [...locations.values()].filter(isReferenced),
    organisations: Object.values(data.organisations).filter(isReferenced),
    people: Object.values(data.users)
      .filter(isReferenced)
      .map(({ id, orgId, name, phone }) => ({ id, orgId, name, phone })),
  };
}

function detectChanges(state: InMemoryHubState, user: User, query: ChangesQuery): ChangesResponse {
  const { orders, removedOrderIds } = state.readChanges(user, query.cursor);
  const { masterStamp = state.masterStamp, exchangeStamp = state.getCursor() } = query;
  return {
    needsSync: orders.length > 0 || removedOrderIds.length > 0 || masterStamp < state.masterStamp,
    hasExchangeChanged: exchangeStamp !== state.getCursor(),
  };
}

export function createSyncRouter(state: InMemoryHubState) {
  const router = Router();

  router.get('/master', (request, response) => {
    const { since } = masterQuerySchema.parse(request.query);
    response.json(buildMasterResponse(state, response.locals.caller.user, since));
  });

  router.post('/sync', (request, response) => {
    const caller: Caller = response.locals.caller;
    const { cursor, items } = syncRequestSchema.parse(request.body);
    const results = state.applyItems(caller, items);
    const changes = state.readChanges(caller.user, cursor);
    response.json({
      results,
      reset: null,
      ...changes,
      references: collectReferences(state, changes.orders),
      cursor: state.getCursor(),
      remainingCount: 0,
      masterStamp: state.masterStamp,
      deliveryNumbers: cursor === null ? state.listUnusedNumbers(caller.deviceId) : null,
    } satisfies SyncResponse);
  });

  router.get('/changes', async (request, response) => {
    const query = changesQuerySchema.parse(request.query);
    const deadline = Date.now() + LIMITS.longPollTimeoutMs;
    let changes = detectChanges(state, response.locals.caller.user, query);
    while (
      !changes.needsSync &&
      !changes.hasExchangeChanged &&
      Date.now() < deadline &&
      !response.destroyed
    ) {
      await delay(POLL_INTERVAL_MS);
      changes = detectChanges(state, response.locals.caller.user, query);
    }
    response.json(changes);
  });

  return router;
}
