import type { Knex } from 'knex';

export async function up(database: Knex): Promise<void> {
  await database.raw(`
    -- Rows wait here for a few seconds, until a job bundles each user's into one mail.
    create table pending_notifications (
      id bigint generated always as identity primary key,
      user_id text not null references users,
      order_id uuid not null references orders,
      kind text not null
    );
    create index on pending_notifications (user_id);
  `);
}

export async function down(database: Knex): Promise<void> {
  await database.raw('drop table pending_notifications');
}
