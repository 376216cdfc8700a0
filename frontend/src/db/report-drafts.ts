import { OPEN_STATUSES } from '@stammweg/domain';
import { differenceInDays } from 'date-fns/differenceInDays';
import { requireUser } from './device-state';
import { IN_LIST, type SqlSession } from './sql-session';

/** A missing order can return: by another reassignment, or when a device resends it to a restored hub. */
const MISSING_ORDER_RETENTION_DAYS = 30;

async function buildDraftKey(sql: SqlSession, orderId: string): Promise<string> {
  const user = await requireUser(sql);
  return `reportDraft:${user.id}:${orderId}`;
}

/** The key of the instant at which the draft's order was first found missing. */
function buildMissingSinceKey(draftKey: string): string {
  return `missingSince:${draftKey}`;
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
  await sql.runStatement(`DELETE FROM device_state WHERE key ${IN_LIST}`, [[key, buildMissingSinceKey(key)]]);
}

/** Stores `now` under `key` unless an instant is stored there already, and returns the stored one. */
async function recordMissingSince(sql: SqlSession, key: string, now: string): Promise<string> {
  const [json] = await sql.selectValues<string>('SELECT data FROM device_state WHERE key = ?', [key]);
  if (json !== undefined) return JSON.parse(json) as string;
  await sql.runStatement('INSERT INTO device_state (key, data) VALUES (?, ?)', [key, JSON.stringify(now)]);
  return now;
}

/**
 * Deletes the signed-in user's drafts whose order has ended, was split, or has been missing for the retention
 * period. Call it only at the end of the feed, because `order_rows` is incomplete before.
 */
export async function deleteObsoleteReportDrafts(sql: SqlSession, now: string): Promise<void> {
  const keyPrefix = await buildDraftKey(sql, '');
  const draftKeys = await sql.selectValues<string>('SELECT key FROM device_state WHERE instr(key, ?) = 1', [
    keyPrefix,
  ]);
  for (const draftKey of draftKeys) {
    const orderId = draftKey.slice(keyPrefix.length);
    const missingSinceKey = buildMissingSinceKey(draftKey);
    // The hub can still reject a pending cancellation, so only a synced order counts as ended.
    const [hasEnded] = await sql.selectValues<0 | 1>(
      `SELECT sync_state = 'synced' AND (is_container OR status NOT ${IN_LIST}) FROM order_rows WHERE id = ?`,
      [OPEN_STATUSES, orderId],
    );
    if (hasEnded === undefined) {
      const missingDayCount = differenceInDays(now, await recordMissingSince(sql, missingSinceKey, now));
      if (missingDayCount >= MISSING_ORDER_RETENTION_DAYS) await deleteReportDraft(sql, orderId);
    } else if (hasEnded) {
      await deleteReportDraft(sql, orderId);
    } else {
      await sql.runStatement('DELETE FROM device_state WHERE key = ?', [missingSinceKey]);
    }
  }
}
