/** Entry N takes the database from `user_version` N to N + 1. A released entry is never edited. */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE device_state (key TEXT PRIMARY KEY, data TEXT NOT NULL);

  -- projected_data is the record with the user's pending changes; is_listed is 0 if it only came with an order.
  CREATE TABLE master_records (
    kind TEXT NOT NULL,
    id TEXT NOT NULL,
    name TEXT NOT NULL,
    search_text TEXT NOT NULL,
    is_listed INTEGER NOT NULL,
    confirmed_data TEXT,
    projected_data TEXT,
    PRIMARY KEY (kind, id)
  );

  CREATE TABLE confirmed_orders (id TEXT PRIMARY KEY, data TEXT NOT NULL);

  -- The orders that have pending changes, with those changes applied.
  CREATE TABLE projected_orders (id TEXT PRIMARY KEY, data TEXT NOT NULL);

  -- One row per order that the user sees, with only what lists filter, sort and sum by.
  CREATE TABLE order_rows (
    id TEXT PRIMARY KEY,
    number TEXT,
    type TEXT NOT NULL,
    status TEXT NOT NULL,
    is_own INTEGER NOT NULL,
    is_assigned INTEGER NOT NULL,
    is_container INTEGER NOT NULL,
    needs_review INTEGER NOT NULL,
    is_unread INTEGER NOT NULL,
    foreign_record_count INTEGER NOT NULL,
    sync_state TEXT NOT NULL,
    location_id TEXT NOT NULL,
    destination_id TEXT,
    forester_id TEXT,
    haulier_id TEXT,
    parent_order_id TEXT,
    source_order_id TEXT,
    source_pile_id TEXT,
    import_process_id TEXT,
    article_code TEXT NOT NULL,
    other_article_codes TEXT,
    quantity REAL NOT NULL,
    hauled_quantity REAL NOT NULL,
    unit TEXT NOT NULL,
    planned_start TEXT,
    planned_end TEXT,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    search_text TEXT NOT NULL
  );
  -- Covers the search and the list's filters, which have to read every order.
  CREATE INDEX order_rows_by_creation ON order_rows (
    created_at, status, search_text, location_id, haulier_id,
    type, article_code, other_article_codes, planned_start, planned_end
  );
  CREATE INDEX order_rows_by_status ON order_rows (status, created_at);
  CREATE INDEX order_rows_by_location ON order_rows (location_id);
  CREATE INDEX order_rows_by_destination ON order_rows (destination_id) WHERE destination_id IS NOT NULL;
  CREATE INDEX order_rows_by_planned_end ON order_rows (planned_end);
  CREATE INDEX order_rows_by_parent ON order_rows (parent_order_id) WHERE parent_order_id IS NOT NULL;
  CREATE INDEX order_rows_by_source ON order_rows (source_order_id) WHERE source_order_id IS NOT NULL;
  CREATE INDEX order_rows_by_import ON order_rows (import_process_id) WHERE import_process_id IS NOT NULL;
  CREATE INDEX order_rows_unread ON order_rows (created_at) WHERE is_unread = 1;
  CREATE INDEX order_rows_for_review ON order_rows (created_at) WHERE needs_review = 1;

  CREATE TABLE pile_rows (
    order_id TEXT NOT NULL,
    line_index INTEGER NOT NULL,
    location_id TEXT NOT NULL,
    article_code TEXT NOT NULL,
    unit TEXT NOT NULL,
    remaining REAL NOT NULL,
    ready_since TEXT NOT NULL,
    search_text TEXT NOT NULL,
    data TEXT NOT NULL,
    PRIMARY KEY (order_id, line_index)
  );
  CREATE INDEX pile_rows_ready ON pile_rows (ready_since, order_id, line_index) WHERE remaining > 0;

  CREATE TABLE outbox (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    user_id TEXT NOT NULL,
    state TEXT NOT NULL CHECK (state IN ('held', 'queued', 'failed', 'acknowledged', 'confirmed')),
    kind TEXT NOT NULL,
    subject_id TEXT NOT NULL,
    target_ids TEXT NOT NULL,
    attempts INTEGER NOT NULL DEFAULT 0,
    last_error TEXT,
    rejection TEXT,
    acknowledged_version INTEGER,
    acknowledged_at TEXT,
    item TEXT NOT NULL,
    created_record TEXT
  );
  CREATE INDEX outbox_by_state ON outbox (state, user_id, kind);
  CREATE INDEX outbox_by_subject ON outbox (subject_id, user_id, state);

  CREATE TABLE delivery_numbers (
    org_id TEXT NOT NULL,
    value TEXT NOT NULL,
    reserved_at TEXT NOT NULL,
    expires_at TEXT NOT NULL,
    used_by_order_id TEXT,
    PRIMARY KEY (org_id, value)
  );

  CREATE TABLE photo_files (photo_id TEXT NOT NULL, order_id TEXT NOT NULL, PRIMARY KEY (order_id, photo_id));

  CREATE TABLE alerts (id TEXT NOT NULL, user_id TEXT NOT NULL, data TEXT NOT NULL, PRIMARY KEY (user_id, id));
  `,
  `
  -- The locations that only the order's loads name, as a JSON array.
  ALTER TABLE order_rows ADD COLUMN former_location_ids TEXT;
  CREATE INDEX order_rows_with_former_locations ON order_rows (former_location_ids)
    WHERE former_location_ids IS NOT NULL;

  CREATE INDEX pile_rows_at_roadside ON pile_rows (order_id)
    WHERE remaining > 0 OR data ->> '$.balance.requested' > 0;
  `,
];
