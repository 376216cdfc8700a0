import { listReferencedOrderIds, type Change, type OrderAggregate, type Rejection } from '@stammweg/domain';
import { listUnusedDeliveryNumbers, saveDeliveryNumbers } from '../../db/delivery-numbers';
import { requireUser } from '../../db/device-state';
import { listLinkedTransports, listVisibleOrders, readConfirmedVersions } from '../../db/order-aggregates';
import { clearUnreadMarks } from '../../db/order-rows';
import {
  getSubjectId,
  listOutboxEntries,
  readLastSequence,
  saveOutboxEntries,
  UNSENT_STATES,
  type OutboxEntry,
} from '../../db/outbox';
import type { SqlSession } from '../../db/sql-session';
import type { ServiceAdapters } from '../../device/service-adapters';
import { ChangeBatch } from './change-batch';
import { loadMasterLookup } from './master-lookup';
import { listChanges, projectChanges } from './projection';
import { loadFamilyIds } from './split-family';

function groupBySubject(entries: readonly OutboxEntry[]): Map<string, OutboxEntry[]> {
  const entriesBySubject = new Map<string, OutboxEntry[]>();
  for (const entry of entries) {
    const subjectId = getSubjectId(entry.item.payload);
    entriesBySubject.set(subjectId, [...(entriesBySubject.get(subjectId) ?? []), entry]);
  }
  return entriesBySubject;
}

/** Loads `orderIds` with the transports of their reports, and with their sources. */
async function loadOrders(
  sql: SqlSession,
  orderIds: readonly string[],
): Promise<Map<string, OrderAggregate>> {
  const orders = await listVisibleOrders(sql, orderIds);
  const reportedIds = orders.filter(({ report }) => report !== null).map(({ order }) => order.id);
  const transports = await listLinkedTransports(sql, reportedIds, orderIds);
  const sourceIds = orders.flatMap(({ order }) => order.sourceOrderId ?? []);
  const sources = await listVisibleOrders(sql, [...new Set(sourceIds)]);
  return new Map([...orders, ...transports, ...sources].map((aggregate) => [aggregate.order.id, aggregate]));
}

/**
 * Decides each group of changes, and stores the outbox entries and the projection of the accepted groups.
 * `correctedEntry` is a failed entry that the changes replace.
 */
export async function writeChangeGroups(
  sql: SqlSession,
  { createId, getCurrentTime }: ServiceAdapters,
  groups: readonly (readonly Change[])[],
  correctedEntry?: OutboxEntry,
): Promise<(Rejection | null)[]> {
  const user = await requireUser(sql);
  const changes = groups.flat();
  const subjectIds = await loadFamilyIds(sql, user.id, changes.map(getSubjectId));
  const unsentFilter = { userId: user.id, states: UNSENT_STATES };
  const subjectEntries = await listOutboxEntries(sql, { ...unsentFilter, subjectIds });
  const relatedChanges = [...changes, ...listChanges(subjectEntries)];
  const relatedIds = [...new Set([...subjectIds, ...relatedChanges.flatMap(listReferencedOrderIds)])];
  const storedEntries =
    relatedIds.length === subjectIds.length
      ? subjectEntries
      : await listOutboxEntries(sql, { ...unsentFilter, subjectIds: relatedIds });
  const orders = await loadOrders(sql, relatedIds);
  const master = await loadMasterLookup(sql, relatedChanges);

  // The correction of a creation is decided as if the record did not exist yet.
  const recreatedId = correctedEntry?.createdRecord ? getSubjectId(correctedEntry.item.payload) : null;
  if (recreatedId !== null) orders.delete(recreatedId);

  const batch = new ChangeBatch(
    {
      orders,
      changedLocations: new Map(),
      entriesBySubject: groupBySubject(storedEntries),
      pool: await listUnusedDeliveryNumbers(sql, user.orgId),
      lastSequence: await readLastSequence(sql),
    },
    {
      actor: user,
      master: { ...master, getLocation: (id) => (id === recreatedId ? undefined : master.getLocation(id)) },
      confirmedVersions: await readConfirmedVersions(sql, subjectIds),
      now: getCurrentTime().toISOString(),
      createId,
    },
  );
  const rejections = groups.map((group) => batch.addChanges(group, correctedEntry?.item.id));

  const unchangedEntries = new Set(storedEntries);
  const changedEntries = [...batch.state.entriesBySubject.values()]
    .flat()
    .filter((entry) => !unchangedEntries.has(entry));
  await saveOutboxEntries(sql, user.id, changedEntries);
  await saveDeliveryNumbers(
    sql,
    batch.state.pool.filter((number) => number.usedByOrderId !== null),
  );
  await projectChanges(sql, user, listChanges(changedEntries));
  await clearUnreadMarks(sql, listChanges(changedEntries).map(getSubjectId));
  return rejections;
}
