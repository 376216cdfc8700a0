import {
  buildSearchText,
  calculateHauledQuantity,
  listFormerLocationIds,
  listParties,
  type Actor,
  type OrderAggregate,
  type SyncState,
} from '@stammweg/domain';
import { buildOverwrite, IN_LIST, type SqlRow, type SqlSession } from './sql-session';

export interface VisibleOrder {
  aggregate: OrderAggregate;
  syncState: SyncState;
}

/** Counts what others have added to the order. The hub's automatic `receive` event is not counted. */
function countForeignRecords(
  { events, notes, photos, feedback, loads }: OrderAggregate,
  user: Actor,
): number {
  const records = [
    ...events.filter(({ action }) => action !== 'receive'),
    ...notes,
    ...photos,
    ...feedback,
    ...loads,
  ];
  return records.filter(({ userId }) => userId !== user.id).length;
}

/** Site and haulier names are not included: the search joins them, so it follows a renamed record. */
function buildOrderSearchText({ order, notes, events, feedback, report, loads }: OrderAggregate): string {
  const texts = [
    order.number,
    order.deliveryNumber,
    report?.note,
    ...loads.map((load) => load.noteNumber),
    ...notes.map((note) => note.text),
    ...[...events, ...feedback].map((record) => record.note),
  ];
  return buildSearchText(texts);
}

function encodeOtherArticleCodes({ order, lines, report }: OrderAggregate): string | null {
  const codes = new Set([...lines, ...(report?.lines ?? [])].map((line) => line.articleCode));
  codes.delete(order.articleCode);
  return codes.size > 0 ? JSON.stringify([...codes]) : null;
}

function buildOrderRow({ aggregate, syncState }: VisibleOrder, user: Actor, marksUnread: boolean): SqlRow {
  const { order } = aggregate;
  const parties = listParties(order, user);
  const foreignRecordCount = countForeignRecords(aggregate, user);
  const formerLocationIds = listFormerLocationIds(aggregate);
  return {
    id: order.id,
    number: order.number,
    type: order.type,
    status: order.status,
    is_own: parties.includes('member'),
    is_assigned: parties.includes('forester') || parties.includes('haulier'),
    is_container: order.isContainer,
    needs_review: order.needsReview,
    is_unread: marksUnread && foreignRecordCount > 0,
    foreign_record_count: foreignRecordCount,
    sync_state: syncState,
    location_id: order.locationId,
    destination_id: order.destinationId,
    former_location_ids: formerLocationIds.length > 0 ? JSON.stringify(formerLocationIds) : null,
    forester_id: order.foresterId,
    haulier_id: order.haulierId,
    parent_order_id: order.parentOrderId,
    source_order_id: order.sourceOrderId,
    source_pile_id: order.sourcePileId,
    import_process_id: order.importReference?.processId ?? null,
    article_code: order.articleCode,
    other_article_codes: encodeOtherArticleCodes(aggregate),
    quantity: order.quantity,
    hauled_quantity: calculateHauledQuantity(aggregate),
    unit: order.unit,
    planned_start: order.plannedStart,
    planned_end: order.plannedEnd,
    created_at: order.createdAt,
    updated_at: order.updatedAt,
    search_text: buildOrderSearchText(aggregate),
  };
}

/** With `marksUnread`, an order becomes unread if others have added to it since its row was last written. */
export async function saveOrderRows(
  sql: SqlSession,
  orders: readonly VisibleOrder[],
  { user, marksUnread }: { user: Actor; marksUnread: boolean },
): Promise<void> {
  const rows = orders.map((order) => buildOrderRow(order, user, marksUnread));
  const overwrittenColumns = Object.keys(rows[0] ?? {}).filter(
    (column) => column !== 'id' && column !== 'is_unread',
  );
  await sql.upsertRows(
    'order_rows',
    rows,
    `${buildOverwrite(overwrittenColumns)},
     is_unread = is_unread OR (excluded.is_unread AND excluded.foreign_record_count > foreign_record_count)`,
  );
  sql.markChanged('orders');
}

/** Returns the ids of the felling orders that the deleted rows were linked to. */
export async function deleteOrderRows(sql: SqlSession, orderIds: readonly string[]): Promise<string[]> {
  if (orderIds.length === 0) return [];
  const sourceOrderIds = await sql.selectValues<string>(
    `SELECT source_order_id FROM order_rows WHERE id ${IN_LIST} AND source_order_id IS NOT NULL`,
    [orderIds],
  );
  await sql.runStatement(`DELETE FROM order_rows WHERE id ${IN_LIST}`, [orderIds]);
  sql.markChanged('orders');
  return sourceOrderIds;
}

export async function clearUnreadMarks(sql: SqlSession, orderIds: readonly string[]): Promise<void> {
  const clearedIds = await sql.selectValues<string>(
    `UPDATE order_rows SET is_unread = 0 WHERE id ${IN_LIST} AND is_unread RETURNING id`,
    [orderIds],
  );
  if (clearedIds.length > 0) sql.markChanged('orders');
}
