import { isOrderChange, type Change, type Rejection } from '@stammweg/domain';
import { requireUser } from '../db/device-state';
import { findRecord } from '../db/master-records';
import { listVisibleOrders } from '../db/order-aggregates';
import { findOrderRow } from '../db/order-list';
import {
  deleteOutboxEntries,
  findFailedEntry,
  getSubjectId,
  listOutboxEntries,
  saveOutboxEntries,
  UNSENT_STATES,
  type OutboxEntry,
} from '../db/outbox';
import type { SqlSession } from '../db/sql-session';
import { writeChangeGroups } from './outbox/change-writer';
import { removeDeliveryNumbers } from './outbox/delivery-number-assignment';
import { listChanges, projectChanges } from './outbox/projection';
import { loadFamilyIds } from './outbox/split-family';
import { deletePhotoFiles } from './photo-storage';
import type { RequestSync, ServiceContext } from './service-context';

/** A pile of the report in force that a correction removes, or gives another article or unit. */
interface PileAlteration {
  number: string;
  kind: 'removed' | 'changed';
}

export interface FailedItem {
  id: string;
  change: Change;
  createdAt: string;
  rejection: Rejection;
  /** Null for a change to a location. */
  orderId: string | null;
  orderNumber: string | null;
  locationName: string | null;
  /** The possible causes of a `pileInUse` rejection, which names no pile itself. Empty for other rejections. */
  pileAlterations: PileAlteration[];
}

/** Each does nothing if the item is no longer failed. */
export interface FailedItemCommands {
  retryFailedItem: (itemId: string) => Promise<void>;
  /** Replaces the item with `change`, which must address the same order or location. */
  correctFailedItem: (itemId: string, change: Change) => Promise<Rejection | null>;
  /** Discarding the creation of an order also discards the later changes to it. */
  discardFailedItem: (itemId: string) => Promise<void>;
}

async function listPileAlterations(sql: SqlSession, change: Change): Promise<PileAlteration[]> {
  if (change.kind !== 'saveHarvestReport') return [];
  const [aggregate] = await listVisibleOrders(sql, [change.orderId]);
  return (aggregate?.report?.lines ?? []).flatMap(({ id, number, articleCode, unit }): PileAlteration[] => {
    const correctedPile = change.report.lines.find((pile) => pile.id === id);
    if (!correctedPile) return [{ number, kind: 'removed' }];
    const isChanged = correctedPile.articleCode !== articleCode || correctedPile.unit !== unit;
    return isChanged ? [{ number, kind: 'changed' }] : [];
  });
}

export async function listFailedItems(
  sql: SqlSession,
  subjectIds?: readonly string[],
): Promise<FailedItem[]> {
  const user = await requireUser(sql);
  const failedItems: FailedItem[] = [];
  for (const { item, rejection } of await listOutboxEntries(sql, {
    userId: user.id,
    states: ['failed'],
    subjectIds,
  })) {
    if (!rejection) continue;
    const { id, payload: change, createdAt } = item;
    const orderId = isOrderChange(change) ? change.orderId : null;
    const row = await findOrderRow(sql, orderId);
    const location = await findRecord(sql, 'location', row?.locationId ?? getSubjectId(change));
    failedItems.push({
      id,
      change,
      createdAt,
      rejection,
      orderId,
      orderNumber: row?.number ?? null,
      locationName: location?.name ?? null,
      pileAlterations: rejection.code === 'pileInUse' ? await listPileAlterations(sql, change) : [],
    });
  }
  return failedItems;
}

/** The new id gets past the hub's receipt. The item keeps its sequence, its time and its base version. */
function buildRetryEntry(entry: OutboxEntry, itemId: string): OutboxEntry {
  const { item, rejection } = entry;
  const payload =
    rejection?.code === 'deliveryNumberUnavailable' ? removeDeliveryNumbers(item.payload) : item.payload;
  return { ...entry, state: 'queued', item: { ...item, id: itemId, payload } };
}

function listCreatedIds({ item: { payload }, createdRecord }: OutboxEntry): string[] {
  if (payload.kind === 'splitOrder') return payload.parts.map((part) => part.id);
  return createdRecord ? [getSubjectId(payload)] : [];
}

/** Returns the discarded changes: that of the item, and those to records that only it would have created. */
async function discardEntry(sql: SqlSession, itemId: string): Promise<Change[]> {
  const user = await requireUser(sql);
  const failedEntry = await findFailedEntry(sql, user.id, itemId);
  if (!failedEntry) return [];
  const subjectIds = await loadFamilyIds(sql, user.id, [getSubjectId(failedEntry.item.payload)]);
  const discardedEntries = [failedEntry];
  for (const entry of await listOutboxEntries(sql, { userId: user.id, states: UNSENT_STATES, subjectIds })) {
    const isDependent = discardedEntries.flatMap(listCreatedIds).includes(getSubjectId(entry.item.payload));
    if (isDependent && entry.item.id !== itemId) discardedEntries.push(entry);
  }
  const changes = listChanges(discardedEntries);
  await deleteOutboxEntries(
    sql,
    discardedEntries.map(({ item }) => item.id),
  );
  await projectChanges(sql, user, changes);
  return changes;
}

export function createFailedItemCommands(
  context: ServiceContext,
  requestSync: RequestSync,
): FailedItemCommands {
  const { adapters, database } = context;
  return {
    retryFailedItem: async (itemId) => {
      await database.write(async (sql) => {
        const user = await requireUser(sql);
        const entry = await findFailedEntry(sql, user.id, itemId);
        if (!entry) return;
        await saveOutboxEntries(sql, user.id, [buildRetryEntry(entry, adapters.createId())]);
        await projectChanges(sql, user, [entry.item.payload]);
      });
      void requestSync();
    },
    correctFailedItem: async (itemId, change) => {
      const [rejection = null] = await database.write(async (sql) => {
        const entry = await findFailedEntry(sql, (await requireUser(sql)).id, itemId);
        return entry ? writeChangeGroups(sql, adapters, [[change]], entry) : [];
      });
      void requestSync();
      return rejection;
    },
    discardFailedItem: async (itemId) => {
      const changes = await database.write((sql) => discardEntry(sql, itemId));
      await deletePhotoFiles(
        context,
        changes.filter((change) => change.kind === 'addPhoto'),
      );
      void requestSync();
    },
  };
}
