import type { Knex } from 'knex';

export async function up(database: Knex): Promise<void> {
  await database.raw(`
    create table document_revisions (
      order_id uuid not null references orders,
      document_id text not null,
      sequence integer not null check (sequence > 0),
      sort_index integer not null,
      kind text not null check (kind in ('harvestReport', 'transportRequest', 'freightOrder', 'deliveryNote')),
      haulier_id text references hauliers,
      created_at timestamptz not null,
      changes json not null,
      primary key (order_id, document_id, sequence)
    );

    -- Apart from the revisions, so that a sync does not read these large rows.
    create table document_files (
      order_id uuid not null,
      document_id text not null,
      sequence integer not null,
      status text not null,
      content json not null,
      eldat_text text not null,
      primary key (order_id, document_id, sequence),
      foreign key (order_id, document_id, sequence) references document_revisions
    );

    create function refuse_document_change() returns trigger language plpgsql as $$
    begin
      raise exception 'Rows of % cannot be updated or deleted', tg_table_name;
    end $$;
    create trigger is_unchangeable before update or delete on document_revisions
      for each statement execute function refuse_document_change();
    create trigger is_unchangeable before update or delete on document_files
      for each statement execute function refuse_document_change();

    create table document_transmissions (
      order_id uuid not null,
      id uuid not null,
      sort_index integer not null,
      document_id text not null,
      sequence integer not null,
      sender_org_id text not null references organisations,
      user_id text not null references users,
      user_name text not null,
      recipient_name text,
      recipient_email text not null,
      language text not null,
      requested_at timestamptz not null,
      status text not null check (status in ('queued', 'sent', 'failed')),
      sent_at timestamptz,
      primary key (order_id, id),
      foreign key (order_id, document_id, sequence) references document_revisions
    );
  `);
}

export async function down(database: Knex): Promise<void> {
  await database.raw(`
    drop table document_transmissions, document_files, document_revisions;
    drop function refuse_document_change;
  `);
}
