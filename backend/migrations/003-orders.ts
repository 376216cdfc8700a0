import type { Knex } from 'knex';

const CHILD_COLUMNS = `
  order_id uuid not null references orders,
  id uuid not null,
  sort_index integer not null,
  primary key (order_id, id)`;

const FIELD_RECORD_COLUMNS = `${CHILD_COLUMNS},
  user_id text not null references users,
  user_name text not null,
  is_late boolean not null`;

export async function up(database: Knex): Promise<void> {
  await database.raw(`
    create type quantity_unit as enum ('fm', 'rm', 'srm', 't', 'pcs');
    create type order_status as enum (
      'draft', 'sent', 'received', 'scheduled', 'inProgress', 'harvested', 'posted',
      'assigned', 'accepted', 'loading', 'inTransit', 'delivered', 'closed', 'cancelled'
    );
    create sequence order_number_sequence as integer;

    create table orders (
      id uuid primary key,
      -- The order at the top of the parent and source links. Its row is the lock for the whole family.
      family_id uuid not null references orders,
      number text not null unique,
      type text not null check (type in ('felling', 'transport')),
      status order_status not null,
      creator_id text not null references users,
      org_id text not null references organisations,
      location_id text not null references locations,
      destination_id text references locations,
      forester_id text references users,
      haulier_id text references hauliers,
      on_exchange boolean not null,
      article_code text not null references articles,
      quantity numeric(9, 2) not null check (quantity > 0),
      unit quantity_unit not null,
      service_description text not null,
      planned_start date,
      planned_end date,
      delivery_number text unique,
      eudr_reference text,
      parent_order_id uuid references orders,
      copied_from_id uuid references orders,
      source_order_id uuid references orders,
      source_pile_id uuid,
      pile_number text,
      pile_lat double precision,
      pile_lng double precision,
      fallback_to_exchange boolean not null,
      reply_deadline timestamptz,
      is_container boolean not null,
      needs_review boolean not null,
      shared_with_org_ids text[] not null,
      former_assignees jsonb not null,
      import_reference jsonb,
      version integer not null check (version > 0),
      created_at timestamptz not null,
      updated_at timestamptz not null,
      constraint orders_window_check check (planned_end >= planned_start),
      constraint orders_posting_check check (not on_exchange or (status = 'posted' and haulier_id is null)),
      constraint orders_forester_check check (type = 'felling' or forester_id is null),
      constraint orders_haulier_check check (type = 'transport' or haulier_id is null)
    );
    create index orders_family_index on orders (family_id);
    create index orders_postings_index on orders (planned_start, id) where on_exchange;
    create index orders_open_location_index on orders (location_id)
      where status not in ('closed', 'cancelled');
    create index orders_open_destination_index on orders (destination_id)
      where status not in ('closed', 'cancelled');

    create table order_lines (${CHILD_COLUMNS},
      article_code text not null references articles,
      quantity numeric(8, 2) not null check (quantity > 0),
      unit quantity_unit not null
    );

    create table status_events (${CHILD_COLUMNS},
      action text not null,
      status order_status not null,
      order_version integer not null,
      at timestamptz not null,
      user_id text references users,
      user_name text,
      haulier_id text references hauliers,
      note text,
      lat double precision,
      lng double precision,
      changed_fields text[] not null
    );

    create table notes (${FIELD_RECORD_COLUMNS},
      haulier_id text references hauliers,
      kind text not null check (kind in ('comment', 'conflict')),
      text text not null,
      created_at timestamptz not null
    );

    create table photos (${FIELD_RECORD_COLUMNS},
      haulier_id text references hauliers,
      taken_at timestamptz not null,
      lat double precision,
      lng double precision,
      remote_path text not null
    );

    -- line_id has no foreign key, because feedback outlives a line that an amendment removes.
    create table daily_feedback (${FIELD_RECORD_COLUMNS},
      line_id uuid not null,
      date date not null,
      quantity_done numeric(8, 2) not null check (quantity_done >= 0),
      hours numeric(4, 2) not null check (hours >= 0),
      note text not null,
      unique (order_id, line_id, user_id, date)
    );

    create table harvest_reports (${FIELD_RECORD_COLUMNS},
      completed_on date not null,
      ready_for_pickup boolean not null,
      note text not null,
      unique (order_id)
    );

    create table piles (${CHILD_COLUMNS},
      number text not null,
      article_code text not null references articles,
      quantity numeric(8, 2) not null check (quantity > 0),
      unit quantity_unit not null,
      lat double precision not null,
      lng double precision not null,
      foreign key (order_id) references harvest_reports (order_id)
    );

    -- pile_id has no foreign key, because a corrected report may remove the pile.
    create table write_offs (${CHILD_COLUMNS},
      pile_id uuid not null,
      quantity numeric(8, 2) not null check (quantity > 0)
    );

    create table loads (${FIELD_RECORD_COLUMNS},
      haulier_id text references hauliers,
      note_number text not null,
      status order_status not null check (status in ('loading', 'inTransit', 'delivered')),
      quantity numeric(8, 2) not null check (quantity > 0),
      unit quantity_unit not null,
      plate text not null,
      is_last boolean not null,
      loaded_at timestamptz not null,
      departed_at timestamptz,
      arrived_at timestamptz
    );
  `);
}

export async function down(database: Knex): Promise<void> {
  await database.raw(`
    drop table loads, write_offs, piles, harvest_reports, daily_feedback, photos, notes,
      status_events, order_lines, orders;
    drop sequence order_number_sequence;
    drop type order_status, quantity_unit;
  `);
}
