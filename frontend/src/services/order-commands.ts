import {
  buildCopyChange,
  createRejection,
  listTargetOrderIds,
  type Change,
  type OrderFields,
  type Rejection,
} from '@stammweg/domain';
import type { StoreApi } from 'zustand/vanilla';
import { deleteAlert } from '../db/alerts';
import { releaseDeliveryNumbers } from '../db/delivery-numbers';
import { requireUser } from '../db/device-state';
import { findRecord } from '../db/master-records';
import { listVisibleOrders } from '../db/order-aggregates';
import { findOrderRow, listOrderRows, type OrderListRow } from '../db/order-list';
import { clearUnreadMarks } from '../db/order-rows';
import { deleteOutboxEntries, listOutboxHeaders } from '../db/outbox';
import type { SqlSession } from '../db/sql-session';
import { writeChangeGroups } from './outbox/change-writer';
import { projectOrders } from './outbox/projection';
import { loadFamilyIds } from './outbox/split-family';
import { deleteOrphanedPhotos } from './photo-storage';
import type { RequestSync, ServiceContext } from './service-context';

export interface OrderCommands {
  /** Stores all of `changes` with their outbox items, or none of them. Returns null on success. */
  submitChanges: (changes: readonly Change[]) => Promise<Rejection | null>;
  /** As `submitChanges` for each group, in one transaction. */
  submitChangeGroups: (groups: readonly (readonly Change[])[]) => Promise<(Rejection | null)[]>;
  copyOrder: (orderId: string) => Promise<{ orderId: string; rejection: Rejection | null }>;
  /** Deletes an unsent draft with its parts and photos, and returns its delivery numbers to the pool. */
  deleteDraft: (orderId: string) => Promise<Rejection | null>;
  markOrderRead: (orderId: string) => Promise<void>;
  dismissAlert: (alertId: string) => Promise<void>;
  createId: () => string;
  getCurrentTime: () => Date;
}

async function deleteHeldEntries(sql: SqlSession, orderId: string): Promise<Rejection | null> {
  const user = await requireUser(sql);
  const row = await findOrderRow(sql, orderId);
  if (!row?.isDeletable) return createRejection(row ? 'invalidStatus' : 'orderNotFound');
  const familyIds = await loadFamilyIds(sql, user.id, [orderId]);
  const headers = await listOutboxHeaders(sql, { userId: user.id, states: ['held'], subjectIds: familyIds });
  await deleteOutboxEntries(
    sql,
    headers.map(({ id }) => id),
  );
  await releaseDeliveryNumbers(sql, familyIds);
  await projectOrders(sql, user, familyIds);
  return null;
}

/** The rules refuse a deactivated forester or destination, so the user chooses those of a copy anew. */
async function clearInactiveRecipients(sql: SqlSession, fields: OrderFields): Promise<OrderFields> {
  const forester = await findRecord(sql, 'forester', fields.foresterId);
  const destination = await findRecord(sql, 'location', fields.destinationId);
  return {
    ...fields,
    foresterId: forester?.active ? forester.id : null,
    destinationId: destination?.active ? destination.id : null,
  };
}

/** The list rows of the orders that the latest `submitChanges` addressed, as of its commit. */
export type SavedRowsStore = StoreApi<{ rows: OrderListRow[] }>;

export function createOrderCommands(
  context: ServiceContext,
  requestSync: RequestSync,
  savedRows: SavedRowsStore,
): OrderCommands {
  const { adapters, database } = context;

  const submitChangeGroups: OrderCommands['submitChangeGroups'] = async (groups) => {
    const rejections = await database.write((sql) => writeChangeGroups(sql, adapters, groups));
    if (rejections.includes(null)) void requestSync();
    return rejections;
  };

  const submitChanges: OrderCommands['submitChanges'] = async (changes) => {
    const { rejection, rows } = await database.write(async (sql) => ({
      rejection: (await writeChangeGroups(sql, adapters, [changes]))[0],
      rows: await listOrderRows(sql, { ids: changes.flatMap(listTargetOrderIds) }),
    }));
    if (rejection) return rejection;
    savedRows.setState({ rows });
    void requestSync();
    return null;
  };

  return {
    submitChanges,
    submitChangeGroups,
    copyOrder: async (orderId) => {
      const [original] = await database.read((sql) => listVisibleOrders(sql, [orderId]));
      if (!original) return { orderId, rejection: createRejection('orderNotFound') };
      const change = buildCopyChange(original, adapters.createId);
      const fields = await database.read((sql) => clearInactiveRecipients(sql, change.fields));
      return { orderId: change.orderId, rejection: await submitChanges([{ ...change, fields }]) };
    },
    deleteDraft: async (orderId) => {
      const rejection = await database.write((sql) => deleteHeldEntries(sql, orderId));
      await deleteOrphanedPhotos(context);
      return rejection;
    },
    markOrderRead: (orderId) => database.write((sql) => clearUnreadMarks(sql, [orderId])),
    dismissAlert: (alertId) =>
      database.write(async (sql) => deleteAlert(sql, (await requireUser(sql)).id, alertId)),
    createId: adapters.createId,
    getCurrentTime: adapters.getCurrentTime,
  };
}
