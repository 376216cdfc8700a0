import type { DeliveryNumber } from '@stammweg/domain';
import { IN_LIST, type SqlSession } from './sql-session';

export function listUnusedDeliveryNumbers(sql: SqlSession, orgId: string): Promise<DeliveryNumber[]> {
  return sql.selectCachedJson(
    'deliveryNumbers',
    `SELECT json_object('value', value, 'orgId', org_id, 'reservedAt', reserved_at, 'expiresAt', expires_at,
       'usedByOrderId', used_by_order_id) AS data
     FROM delivery_numbers WHERE org_id = ? AND used_by_order_id IS NULL`,
    [orgId],
  );
}

/** A number that is used on this device stays used, because the hub does not know of unsent orders. */
export async function saveDeliveryNumbers(
  sql: SqlSession,
  numbers: readonly DeliveryNumber[],
): Promise<void> {
  if (numbers.length === 0) return;
  const rows = numbers.map((number) => ({
    org_id: number.orgId,
    value: number.value,
    reserved_at: number.reservedAt,
    expires_at: number.expiresAt,
    used_by_order_id: number.usedByOrderId,
  }));
  await sql.upsertRows(
    'delivery_numbers',
    rows,
    'used_by_order_id = coalesce(excluded.used_by_order_id, used_by_order_id)',
  );
  sql.markChanged('deliveryNumbers');
}

export async function releaseDeliveryNumbers(sql: SqlSession, orderIds: readonly string[]): Promise<void> {
  await sql.runStatement(
    `UPDATE delivery_numbers SET used_by_order_id = NULL WHERE used_by_order_id ${IN_LIST}`,
    [orderIds],
  );
  sql.markChanged('deliveryNumbers');
}
