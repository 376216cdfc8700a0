import type { Knex } from 'knex';

export async function up(database: Knex): Promise<void> {
  await database.raw(`
    create table feed_counters (
      channel text primary key,
      position bigint not null check (position > 0)
    ) with (fillfactor = 50);

    create table feed_entries (
      channel text not null,
      order_id uuid not null references orders,
      owner_org_id text not null,
      position bigint not null,
      primary key (channel, order_id)
    );
    create index feed_entries_position_index on feed_entries (channel, position) include (owner_org_id);

    create table sync_streams (
      id uuid primary key,
      user_id text not null references users,
      revision integer not null,
      initial_positions jsonb not null,
      advanced_at timestamptz not null default now()
    ) with (fillfactor = 70);

    create table receipts (
      user_id text not null references users,
      id uuid not null,
      content_hash text not null,
      result json not null,
      created_at timestamptz not null default now(),
      primary key (user_id, id)
    );
    create index receipts_created_at_index on receipts (created_at);

    create sequence delivery_number_sequence as integer;

    -- A number is used once an order holds it, which the unique orders.delivery_number records.
    create table reserved_delivery_numbers (
      value text primary key,
      org_id text not null references organisations,
      user_id text not null references users,
      device_id uuid not null,
      reserved_at timestamptz not null,
      expires_at timestamptz not null check (expires_at > reserved_at)
    );
    create index reserved_delivery_numbers_holder_index
      on reserved_delivery_numbers (user_id, device_id, expires_at);

    create table restores (
      restored_at timestamptz primary key,
      skipped_delivery_numbers int4range not null
    );
  `);
}

export async function down(database: Knex): Promise<void> {
  await database.raw(`
    drop table restores, reserved_delivery_numbers, receipts, sync_streams, feed_entries, feed_counters;
    drop sequence delivery_number_sequence;
  `);
}
