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
  `);
}

export async function down(database: Knex): Promise<void> {
  await database.raw('drop table sessions');
}
