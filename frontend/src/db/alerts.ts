import type { Change, Person } from '@stammweg/domain';
import type { SqlSession } from './sql-session';

export interface SyncAlert {
  id: string;
  /**
   * - `conflict`: the hub did not apply a change, because another user's came first.
   * - `orderLost`: the user lost access to an order while they had unsent work on it, which is still sent.
   * - `workInterrupted`: the order was amended, split or cancelled while the user was working on it.
   * - `pileOverbooked`: a colleague requested the same pile meanwhile, and it does not cover both requests.
   * - `pileReduced`: a corrected harvest report no longer covers what is requested from the transport's pile.
   * - `timberHeldBack`: the forester is holding back timber that the transport has yet to load.
   */
  kind: 'conflict' | 'orderLost' | 'workInterrupted' | 'pileOverbooked' | 'pileReduced' | 'timberHeldBack';
  orderId: string;
  orderNumber: string | null;
  locationName: string;
  createdAt: string;
  /** For `conflict`. */
  discardedChanges?: Change[];
  /** The order's creator. After `orderLost`, the user has no other way to look them up. */
  contact?: Pick<Person, 'name' | 'phone'>;
}

export async function saveAlerts(
  sql: SqlSession,
  userId: string,
  alerts: readonly SyncAlert[],
): Promise<void> {
  const rows = alerts.map((alert) => ({ id: alert.id, user_id: userId, data: JSON.stringify(alert) }));
  await sql.upsertRows('alerts', rows);
  sql.markChanged('alerts');
}

export function listAlerts(sql: SqlSession, userId: string): Promise<SyncAlert[]> {
  return sql.selectJson('SELECT data FROM alerts WHERE user_id = ? ORDER BY rowid', [userId]);
}

export async function deleteAlert(sql: SqlSession, userId: string, alertId: string): Promise<void> {
  await sql.runStatement('DELETE FROM alerts WHERE user_id = ? AND id = ?', [userId, alertId]);
  sql.markChanged('alerts');
}
