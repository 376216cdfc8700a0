import type { Knex } from 'knex';

export async function up(database: Knex): Promise<void> {
  await database.raw(`
    -- Null means that the order's value applies. The locations have no foreign key, because its check
    -- would lock them after the order, and so deadlock with the edit of a route.
    alter table loads add location_id text, add article_code text references articles, add destination_id text;

    alter table daily_feedback add former_line jsonb;
  `);
}

export async function down(database: Knex): Promise<void> {
  await database.raw(`
    alter table loads drop location_id, drop article_code, drop destination_id;
    alter table daily_feedback drop former_line;
  `);
}
