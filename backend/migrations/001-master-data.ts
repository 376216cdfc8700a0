import type { Knex } from 'knex';

export async function up(database: Knex): Promise<void> {
  await database.raw(`
    create table master_clock (
      is_singleton boolean primary key default true check (is_singleton),
      stamp timestamptz(3) not null,
      -- The last stamp that changed more than organisations' own locations, and so may concern every device.
      shared_stamp timestamptz(3) not null
    );
    insert into master_clock (stamp, shared_stamp) values (now(), now());

    create table organisations (
      id text primary key,
      hub_id text not null unique,
      name text not null,
      type text not null
        check (type in ('forestOwner', 'association', 'forestService', 'timberBuyer', 'haulier')),
      street text not null,
      postcode text not null,
      city text not null,
      country text not null check (country ~ '^[A-Z]{2}$'),
      contact_surname text not null,
      contact_phone text not null,
      contact_email text not null,
      certificate_type text check (certificate_type in ('pefc', 'fsc')),
      certificate_number text,
      active boolean not null,
      updated_at timestamptz(3) not null
    );

    -- A partnership is mutual, and is stored once in each direction.
    create table partnerships (
      org_id text not null references organisations,
      partner_org_id text not null references organisations,
      active boolean not null,
      updated_at timestamptz(3) not null,
      primary key (org_id, partner_org_id),
      check (org_id <> partner_org_id)
    );

    create table users (
      id text primary key,
      org_id text not null references organisations,
      email text not null unique check (email = lower(email)),
      name text not null,
      phone text not null,
      roles text[] not null check (roles <@ array['client', 'forester', 'dispatcher', 'haulier']),
      -- The organisations in which the user is or was a forester, whose devices must learn of a change.
      forester_org_ids text[] not null default '{}',
      language text not null check (language in ('en', 'de')),
      email_notifications boolean not null,
      password_hash text,
      erased_at timestamptz,
      active boolean not null,
      updated_at timestamptz(3) not null
    );
    create index on users (org_id);
    create index on users using gin (forester_org_ids);

    create table hauliers (
      id text primary key,
      org_id text not null unique references organisations,
      name text not null,
      vehicle_types text[] not null,
      active boolean not null,
      updated_at timestamptz(3) not null
    );

    create table articles (
      code text primary key,
      name text not null,
      wood_type text not null,
      allowed_units text[] not null
        check (cardinality(allowed_units) > 0 and allowed_units <@ array['fm', 'rm', 'srm', 't', 'pcs']),
      species text not null,
      grade text not null,
      use text not null,
      quality text not null,
      tonne_basis text not null check (tonne_basis in ('lut', 'atr')),
      active boolean not null,
      updated_at timestamptz(3) not null
    );

    create table locations (
      id text primary key,
      org_id text references organisations,
      kind text not null check (kind in ('pickup', 'harvestSite', 'destination')),
      name text not null,
      lat double precision not null check (lat between -90 and 90),
      lng double precision not null check (lng between -180 and 180),
      forest_district text not null,
      default_forester_id text references users,
      approach_path jsonb not null,
      exit_path jsonb not null,
      active boolean not null,
      updated_at timestamptz(3) not null
    );
    create index on locations (org_id, updated_at);
  `);
}

export async function down(database: Knex): Promise<void> {
  await database.raw(
    'drop table locations, articles, hauliers, users, partnerships, organisations, master_clock',
  );
}
