import type { Database } from '../common/database';
import { MASTER_TABLES, type MasterKind, type MasterRecordTypes } from '../master/master-records';

/** Returns all records of `kind`, except erased users. */
export function listMasterRecords<Kind extends MasterKind>(
  database: Database,
  kind: Kind,
): Promise<MasterRecordTypes[Kind][]> {
  const query = database(kind).orderBy(MASTER_TABLES[kind].keys);
  return kind === 'users' ? query.whereNull('erasedAt') : query;
}
