import type { Haulier, Location, Organisation, Person } from '@stammweg/domain';
import { queryRows, type Database } from '../common/database';

interface ReferenceTypes {
  locations: Location;
  organisations: Organisation;
  hauliers: Haulier;
  users: Person;
}

/** Returns the master records with `ids`, which may hold nulls and duplicates. */
export async function listReferencedRecords<Table extends keyof ReferenceTypes>(
  database: Database,
  table: Table,
  ids: readonly (string | null)[],
): Promise<ReferenceTypes[Table][]> {
  const distinctIds = [...new Set(ids)].filter((id) => id !== null);
  if (distinctIds.length === 0) return [];
  const columns = table === 'users' ? 'id, org_id, name, phone' : '*';
  return queryRows(database, `select ${columns} from ${table} where id = any(:distinctIds)`, { distinctIds });
}
