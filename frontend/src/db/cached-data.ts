import { deleteState } from './device-state';
import type { SqlSession } from './sql-session';

const CACHE_TABLES = ['confirmed_orders', 'projected_orders', 'order_rows', 'pile_rows', 'master_records'];

/** Deletes all that the hub can send again. The outbox, and with it every draft, stays. */
export async function deleteCachedData(sql: SqlSession): Promise<void> {
  for (const table of CACHE_TABLES) await sql.runStatement(`DELETE FROM ${table}`);
  await sql.runStatement('DELETE FROM delivery_numbers WHERE used_by_order_id IS NULL');
  await deleteState(sql, [
    'cursor',
    'lastSyncAt',
    'masterStamp',
    'partnerOrgIds',
    'exchange',
    'exchangeCheckedAt',
    'pendingReservation',
  ]);
  sql.markChanged('orders');
  sql.markChanged('master');
  sql.markChanged('deliveryNumbers');
}
