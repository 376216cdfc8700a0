import type { SqlSession } from './sql-session';

export interface SyncAlert {
  id: string;
  /** `orderLost`: the user lost access to an order while they had unsent work on it, which is still sent. */
  kind: 'conflict' | 'orderLost';
  orderId: string;
  orderNumber: string | null;
  locationName: string;
  createdAt: string;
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
