import { queryRows, toSnakeCase, type Transaction } from '../common/database';
import { MASTER_TABLES, type MasterKind, type MasterRecordTypes } from './master-records';

function listColumns(properties: string[], qualifier = ''): string {
  return properties.map((property) => `${qualifier}${toSnakeCase(property)}`).join(', ');
}

/** Upserts `records` in one statement, skipping those that are unchanged. Returns the changed row count. */
export async function upsertMasterRecords<Kind extends MasterKind>(
  transaction: Transaction,
  kind: Kind,
  records: MasterRecordTypes[Kind][],
  stamp: string,
): Promise<number> {
  if (records.length === 0) return 0;
  const { keys, values } = MASTER_TABLES[kind];
  const properties = [...keys, ...values];
  const columns = properties.map((property) => [toSnakeCase(property), property] as const);
  const rows = records.map((record) =>
    Object.fromEntries(columns.map(([column, property]) => [column, record[property]])),
  );
  const { rowCount } = await transaction.raw<{ rowCount: number }>(
    `insert into ${kind} as stored (${listColumns(properties)}, updated_at)
     select ${listColumns(properties)}, :stamp from jsonb_populate_recordset(cast(null as ${kind}), :rows)
     on conflict (${listColumns(keys)}) do update
     set (${listColumns(values)}, updated_at) = (${listColumns(values, 'excluded.')}, excluded.updated_at)
     where (${listColumns(values, 'stored.')}) is distinct from (${listColumns(values, 'excluded.')})`,
    { stamp, rows: JSON.stringify(rows) },
  );
  return rowCount;
}

export async function updatePasswordHashes(
  transaction: Transaction,
  users: MasterRecordTypes['users'][],
): Promise<void> {
  await queryRows(
    transaction,
    `update users set password_hash = given.password_hash
     from unnest(cast(:ids as text[]), cast(:hashes as text[])) as given (id, password_hash)
     where users.id = given.id and given.password_hash is not null`,
    { ids: users.map(({ id }) => id), hashes: users.map(({ passwordHash }) => passwordHash ?? null) },
  );
}

/** Maintains `users.forester_org_ids` for the users that were saved at `stamp`. */
export async function recordForesterOrganisations(transaction: Transaction, stamp: string): Promise<void> {
  await queryRows(
    transaction,
    `update users set forester_org_ids = forester_org_ids || org_id
     where updated_at = :stamp and 'forester' = any(roles) and org_id <> all(forester_org_ids)`,
    { stamp },
  );
}

/** Nobody could answer a request that is assigned to the haulier of a deactivated organisation. */
export async function deactivateOrphanedHauliers(transaction: Transaction, stamp: string): Promise<void> {
  await transaction('hauliers')
    .where('active', true)
    .whereIn('orgId', transaction('organisations').where('active', false).select('id'))
    .update({ active: false, updatedAt: stamp });
}
