import {
  isOrderChange,
  listTargetOrderIds,
  type Change,
  type ChangeKind,
  type Location,
  type LocationChange,
  type OrderAggregate,
  type OutboxItem,
  type Rejection,
  type SyncItemResult,
} from '@stammweg/domain';
import { buildCondition, joinConditions, type SqlCondition } from './sql-condition';
import { IN_LIST, type SqlSession } from './sql-session';

/**
 * - `held`: part of an unsent draft.
 * - `queued`: to be sent. It may have reached the hub already, so it is immutable.
 * - `failed`: rejected by the hub.
 * - `acknowledged`: processed by the hub, but the confirmed state may not include it yet.
 * - `confirmed`: included in the confirmed state, and kept in case the hub is restored from a backup.
 */
export type OutboxState = 'held' | 'queued' | 'failed' | 'acknowledged' | 'confirmed';
export const UNSENT_STATES: readonly OutboxState[] = ['held', 'queued', 'failed'];
export const UNCONFIRMED_STATES: readonly OutboxState[] = [...UNSENT_STATES, 'acknowledged'];

export interface OutboxEntry {
  /** The sending sequence, which does not depend on the device's clock. */
  sequence: number;
  state: OutboxState;
  item: OutboxItem;
  /** What the item created. It stays visible even if the rules would no longer permit creating it. */
  createdRecord: OrderAggregate | Location | null;
  rejection: Rejection | null;
  /** The order version that includes the item, if the hub named one. */
  acknowledgedVersion: number | null;
}

/** An entry without its payload. */
export interface OutboxHeader {
  id: string;
  state: OutboxState;
  kind: ChangeKind;
  /** The ids of the orders, or of the location, that the item creates or changes. */
  targetIds: string[];
  attempts: number;
}

interface OutboxFilter {
  userId: string;
  states: readonly OutboxState[];
  kind?: ChangeKind;
  subjectIds?: readonly string[];
}

export function getSubjectId(change: Change): string {
  return isOrderChange(change) ? change.orderId : change.locationId;
}

function buildOutboxCondition(filter: OutboxFilter): SqlCondition {
  return joinConditions('AND', [
    buildCondition('user_id = ?', filter.userId),
    buildCondition(`state ${IN_LIST}`, filter.states),
    buildCondition('kind = ?', filter.kind),
    buildCondition(`subject_id ${IN_LIST}`, filter.subjectIds),
  ]);
}

const SELECT_ENTRIES = `SELECT json_object(
    'sequence', sequence, 'state', state, 'item', json(item), 'createdRecord', json(created_record),
    'rejection', json(rejection), 'acknowledgedVersion', acknowledged_version) AS data
  FROM outbox`;

export function listOutboxEntries(sql: SqlSession, filter: OutboxFilter): Promise<OutboxEntry[]> {
  const { text, parameters } = buildOutboxCondition(filter);
  return sql.selectJson(`${SELECT_ENTRIES} WHERE ${text} ORDER BY sequence`, parameters);
}

export function listOutboxHeaders(sql: SqlSession, filter: OutboxFilter): Promise<OutboxHeader[]> {
  const { text, parameters } = buildOutboxCondition(filter);
  return sql.selectJson(
    `SELECT json_object('id', id, 'state', state, 'kind', kind, 'targetIds', json(target_ids), 'attempts', attempts) AS data
     FROM outbox WHERE ${text} ORDER BY sequence`,
    parameters,
  );
}

/** Returns the items in the sequence of `itemIds`. */
export async function listOutboxItems(sql: SqlSession, itemIds: readonly string[]): Promise<OutboxItem[]> {
  if (itemIds.length === 0) return [];
  return sql.selectJson(
    'SELECT item FROM json_each(?) requested CROSS JOIN outbox ON outbox.id = requested.value ORDER BY requested.key',
    [itemIds],
  );
}

export async function findFailedEntry(
  sql: SqlSession,
  userId: string,
  itemId: string,
): Promise<OutboxEntry | undefined> {
  const [entry] = await sql.selectJson<OutboxEntry>(
    `${SELECT_ENTRIES} WHERE id = ? AND user_id = ? AND state = 'failed'`,
    [itemId, userId],
  );
  return entry;
}

export async function countOutboxEntries(sql: SqlSession, filter: OutboxFilter): Promise<number> {
  const { text, parameters } = buildOutboxCondition(filter);
  const [entryCount = 0] = await sql.selectValues<number>(
    `SELECT count(*) FROM outbox WHERE ${text}`,
    parameters,
  );
  return entryCount;
}

export interface PendingCounts {
  /** Queued items. Unsent drafts are not counted. */
  pendingCount: number;
  /** The orders with queued items other than photos. */
  pendingOrderCount: number;
  pendingPhotoCount: number;
  pendingLocationCount: number;
}

export const ZERO_PENDING_COUNTS: PendingCounts = {
  pendingCount: 0,
  pendingOrderCount: 0,
  pendingPhotoCount: 0,
  pendingLocationCount: 0,
};

const LOCATION_CHANGE_KINDS: readonly LocationChange['kind'][] = ['createLocation', 'saveRoutes'];

export async function readPendingCounts(sql: SqlSession, userId: string): Promise<PendingCounts> {
  const [counts = ZERO_PENDING_COUNTS] = await sql.selectJson<PendingCounts>(
    `SELECT json_object(
       'pendingCount', count(*),
       'pendingOrderCount', count(DISTINCT subject_id) FILTER (WHERE NOT is_photo AND NOT is_location),
       'pendingPhotoCount', count(*) FILTER (WHERE is_photo),
       'pendingLocationCount', count(DISTINCT subject_id) FILTER (WHERE is_location)) AS data
     FROM (SELECT subject_id, kind = 'addPhoto' AS is_photo, kind ${IN_LIST} AS is_location
           FROM outbox WHERE state = 'queued' AND user_id = ?)`,
    [LOCATION_CHANGE_KINDS, userId],
  );
  return counts;
}

export async function readLastSequence(sql: SqlSession): Promise<number> {
  const [sequence] = await sql.selectValues<number | null>('SELECT max(sequence) FROM outbox');
  return sequence ?? 0;
}

/** Stores held or queued entries. Each replaces the stored entry that has its item id or its sequence. */
export async function saveOutboxEntries(
  sql: SqlSession,
  userId: string,
  entries: readonly OutboxEntry[],
): Promise<void> {
  const rows = entries.map(({ sequence, state, item, createdRecord }) => ({
    sequence,
    id: item.id,
    user_id: userId,
    state,
    kind: item.payload.kind,
    subject_id: getSubjectId(item.payload),
    target_ids: JSON.stringify(
      isOrderChange(item.payload) ? listTargetOrderIds(item.payload) : [item.payload.locationId],
    ),
    item: JSON.stringify(item),
    created_record: createdRecord && JSON.stringify(createdRecord),
  }));
  await sql.upsertRows('outbox', rows);
  sql.markChanged('outbox');
}

export async function deleteOutboxEntries(sql: SqlSession, itemIds: readonly string[]): Promise<void> {
  await sql.runStatement(`DELETE FROM outbox WHERE id ${IN_LIST}`, [itemIds]);
  sql.markChanged('outbox');
}

export async function recordFailedAttempt(
  sql: SqlSession,
  itemIds: readonly string[],
  message: string,
): Promise<void> {
  await sql.runStatement(`UPDATE outbox SET attempts = attempts + 1, last_error = ? WHERE id ${IN_LIST}`, [
    message,
    itemIds,
  ]);
}

export async function saveItemResults(
  sql: SqlSession,
  results: readonly SyncItemResult[],
  now: string,
): Promise<void> {
  if (results.length === 0) return;
  await sql.runStatement(
    `UPDATE outbox SET
       state = iif(result.value ->> 'status' = 'rejected', 'failed', 'acknowledged'),
       attempts = attempts + 1,
       rejection = result.value -> 'reason',
       last_error = result.value ->> '$.reason.message',
       acknowledged_version = result.value ->> 'version',
       acknowledged_at = ?
     FROM json_each(?) result WHERE outbox.id = result.value ->> 'id'`,
    [now, results],
  );
  sql.markChanged('outbox');
}

/** Returns the changes of the entries that became confirmed. */
export async function confirmAcknowledgedEntries(sql: SqlSession, userId: string): Promise<Change[]> {
  const condition = "state = 'acknowledged' AND user_id = ?";
  const changes = await sql.selectJson<Change>(`SELECT item -> 'payload' FROM outbox WHERE ${condition}`, [
    userId,
  ]);
  if (changes.length === 0) return [];
  await sql.runStatement(`UPDATE outbox SET state = 'confirmed' WHERE ${condition}`, [userId]);
  sql.markChanged('outbox');
  return changes;
}

/** Queues every user's sent entries again. The hub's receipts make those that it still has harmless. */
export async function requeueSentEntries(sql: SqlSession): Promise<void> {
  await sql.runStatement(
    `UPDATE outbox SET state = 'queued', acknowledged_version = NULL
     WHERE state IN ('acknowledged', 'confirmed')
       AND (kind <> 'addPhoto' OR item ->> 'entityId' IN (SELECT photo_id FROM photo_files))`,
  );
  sql.markChanged('outbox');
}

/** An imported draft stops being local once a colleague's import of the same file has put it on the hub. */
export async function queueHeldEntries(sql: SqlSession, confirmedOrderIds: readonly string[]): Promise<void> {
  if (confirmedOrderIds.length === 0) return;
  const queuedIds = await sql.selectValues<string>(
    `UPDATE outbox SET state = 'queued' WHERE state = 'held' AND subject_id ${IN_LIST} RETURNING id`,
    [confirmedOrderIds],
  );
  if (queuedIds.length > 0) sql.markChanged('outbox');
}

export async function deleteConfirmedEntries(sql: SqlSession, acknowledgedBefore: string): Promise<void> {
  await sql.runStatement("DELETE FROM outbox WHERE state = 'confirmed' AND acknowledged_at < ?", [
    acknowledgedBefore,
  ]);
}
