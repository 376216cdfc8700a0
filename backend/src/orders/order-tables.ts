import type { Order, OrderAggregate, OrderChild } from '@stammweg/domain';

/** Maps each field of a record to its PostgreSQL type. The column's name is the field's in snake case. */
export type ColumnTypes<Row = Record<string, unknown>> = Record<keyof Row, string>;

export interface ChildTable {
  name: string;
  columns: ColumnTypes;
  listRows: (aggregate: OrderAggregate) => readonly OrderChild[];
}

function defineChildTable<Row extends OrderChild>(
  name: string,
  listRows: (aggregate: OrderAggregate) => readonly Row[],
  columns: ColumnTypes<Omit<NoInfer<Row>, keyof OrderChild | 'lines'>>,
): ChildTable {
  return { name, listRows, columns: { id: 'uuid', orderId: 'uuid', ...columns } };
}

const AMOUNT_COLUMNS = { quantity: 'numeric', unit: 'quantity_unit' };
const POSITION_COLUMNS = { lat: 'float8', lng: 'float8' };
const FIELD_RECORD_COLUMNS = { userId: 'text', userName: 'text', isLate: 'boolean' };

export const ORDER_COLUMNS: ColumnTypes<Order> = {
  id: 'uuid',
  number: 'text',
  type: 'text',
  status: 'order_status',
  creatorId: 'text',
  orgId: 'text',
  locationId: 'text',
  destinationId: 'text',
  foresterId: 'text',
  haulierId: 'text',
  onExchange: 'boolean',
  articleCode: 'text',
  ...AMOUNT_COLUMNS,
  serviceDescription: 'text',
  plannedStart: 'date',
  plannedEnd: 'date',
  deliveryNumber: 'text',
  eudrReference: 'text',
  parentOrderId: 'uuid',
  copiedFromId: 'uuid',
  sourceOrderId: 'uuid',
  sourcePileId: 'uuid',
  pileNumber: 'text',
  pileLat: 'float8',
  pileLng: 'float8',
  fallbackToExchange: 'boolean',
  replyDeadline: 'timestamptz',
  isContainer: 'boolean',
  needsReview: 'boolean',
  sharedWithOrgIds: 'text[]',
  formerAssignees: 'jsonb',
  importReference: 'jsonb',
  version: 'integer',
  createdAt: 'timestamptz',
  updatedAt: 'timestamptz',
};

export const CHILD_TABLES = {
  lines: defineChildTable('order_lines', ({ lines }) => lines, { articleCode: 'text', ...AMOUNT_COLUMNS }),
  events: defineChildTable('status_events', ({ events }) => events, {
    action: 'text',
    status: 'order_status',
    orderVersion: 'integer',
    at: 'timestamptz',
    userId: 'text',
    userName: 'text',
    haulierId: 'text',
    note: 'text',
    ...POSITION_COLUMNS,
    changedFields: 'text[]',
  }),
  notes: defineChildTable('notes', ({ notes }) => notes, {
    ...FIELD_RECORD_COLUMNS,
    haulierId: 'text',
    kind: 'text',
    text: 'text',
    createdAt: 'timestamptz',
  }),
  photos: defineChildTable('photos', ({ photos }) => photos, {
    ...FIELD_RECORD_COLUMNS,
    haulierId: 'text',
    takenAt: 'timestamptz',
    ...POSITION_COLUMNS,
    remotePath: 'text',
  }),
  feedback: defineChildTable('daily_feedback', ({ feedback }) => feedback, {
    ...FIELD_RECORD_COLUMNS,
    lineId: 'uuid',
    formerLine: 'jsonb',
    date: 'date',
    quantityDone: 'numeric',
    hours: 'numeric',
    note: 'text',
  }),
  reports: defineChildTable('harvest_reports', ({ report }) => (report ? [report] : []), {
    ...FIELD_RECORD_COLUMNS,
    completedOn: 'date',
    readyForPickup: 'boolean',
    note: 'text',
  }),
  piles: defineChildTable('piles', ({ report }) => report?.lines ?? [], {
    number: 'text',
    articleCode: 'text',
    ...AMOUNT_COLUMNS,
    ...POSITION_COLUMNS,
  }),
  writeOffs: defineChildTable('write_offs', ({ writeOffs }) => writeOffs, {
    pileId: 'uuid',
    quantity: 'numeric',
  }),
  loads: defineChildTable('loads', ({ loads }) => loads, {
    ...FIELD_RECORD_COLUMNS,
    haulierId: 'text',
    noteNumber: 'text',
    status: 'order_status',
    ...AMOUNT_COLUMNS,
    plate: 'text',
    isLast: 'boolean',
    loadedAt: 'timestamptz',
    departedAt: 'timestamptz',
    arrivedAt: 'timestamptz',
    locationId: 'text',
    articleCode: 'text',
    destinationId: 'text',
  }),
};
