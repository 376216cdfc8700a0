import { requireUser } from './device-state';
import type { SqlSession } from './sql-session';

async function buildDraftKey(sql: SqlSession, orderId: string): Promise<string> {
  const user = await requireUser(sql);
  return `reportDraft:${user.id}:${orderId}`;
}

/** Returns the signed-in user's unsent report form for `orderId`, or null. The form validates it. */
export async function readReportDraft(sql: SqlSession, orderId: string): Promise<unknown> {
  const key = await buildDraftKey(sql, orderId);
  const [json] = await sql.selectValues<string>('SELECT data FROM device_state WHERE key = ?', [key]);
  return json === undefined ? null : JSON.parse(json);
}

export async function saveReportDraft(sql: SqlSession, orderId: string, draft: object): Promise<void> {
  const key = await buildDraftKey(sql, orderId);
  await sql.runStatement('REPLACE INTO device_state (key, data) VALUES (?, ?)', [key, JSON.stringify(draft)]);
}

export async function deleteReportDraft(sql: SqlSession, orderId: string): Promise<void> {
  const key = await buildDraftKey(sql, orderId);
  await sql.runStatement('DELETE FROM device_state WHERE key = ?', [key]);
}
