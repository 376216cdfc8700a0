import type { Knex } from 'knex';

export async function up(database: Knex): Promise<void> {
  await database.raw(`
    create table sessions (
      id uuid primary key,
      user_id text not null references users,
      device_id uuid not null,
      -- The generation of the newest refresh token that was used. Older tokens are invalid.
      used_generation integer not null default 0,
      created_at timestamptz not null default now(),
      expires_at timestamptz not null
    );
    create index on sessions (user_id);

    create table sign_in_codes (
      user_id text not null references users,
      purpose text not null check (purpose in ('invitation', 'reset')),
      code_hash text not null,
      attempt_count integer not null,
      expires_at timestamptz not null,
      primary key (user_id, purpose)
    );

    -- The layout that rate-limiter-flexible expects.
    create table rate_limits (
      key varchar(255) primary key,
      points integer not null default 0,
      expire bigint
    );
  `);
}

export async function down(database: Knex): Promise<void> {
  await database.raw('drop table rate_limits, sign_in_codes, sessions');
}
