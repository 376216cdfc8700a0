import type { Knex } from 'knex';

/** Jobs apply the stored hold-backs to their transports, because that also needs the feed, documents and mail. */
export async function up(database: Knex): Promise<void> {
  await database.raw(`
    select graphile_worker.add_job('applyAutomaticSteps', json_build_object('orderId', order_id))
    from harvest_reports
    where not ready_for_pickup and order_id in (select source_order_id from orders)
  `);
}

export async function down(): Promise<void> {
  // The schema is unchanged.
}
