import type { Article, Forester, Haulier, Location, Organisation } from '@stammweg/domain';
import { queryRows, type Database, type Transaction } from '../common/database';
import { createBatchedQuery } from '../common/query-batching';
import { MASTER_TABLES, type MasterKind } from '../master/master-records';
import { buildRecordsSubquery } from './record-sql';

interface ReferencedRecords {
  articles: Article[];
  locations: Location[];
  hauliers: Haulier[];
  /** Includes those of `hauliers`. */
  organisations: Organisation[];
  /** Users of any role, with the fields of a forester. */
  users: Forester[];
  foresters: Forester[];
}

type ReferenceKind = keyof ReferencedRecords;

/** The lists may hold nulls and duplicates. */
type KeysByKind = Partial<Record<ReferenceKind, (string | null)[]>>;

const USER_FIELD_NAMES = ['id', 'orgId', 'name', 'phone', 'active'];

function buildSubquery(name: MasterKind, condition: string): string {
  const { keys, values } = MASTER_TABLES[name];
  const fieldNames = name === 'users' ? USER_FIELD_NAMES : [...keys, ...values];
  // Reading needs the type of an instant only.
  const columns = {
    ...Object.fromEntries(fieldNames.map((field) => [field, 'unknown'])),
    updatedAt: 'timestamptz',
  };
  return buildRecordsSubquery({ name, columns }, `where ${condition}`);
}

const SUBQUERIES: Record<ReferenceKind, string> = {
  articles: buildSubquery('articles', 'code = any(:articles)'),
  locations: buildSubquery('locations', 'id = any(:locations)'),
  hauliers: buildSubquery('hauliers', 'id = any(:hauliers)'),
  organisations: buildSubquery(
    'organisations',
    'id = any(:organisations || array(select org_id from hauliers where id = any(:hauliers)))',
  ),
  users: buildSubquery('users', 'id = any(:users)'),
  foresters: buildSubquery('users', `id = any(:foresters) and 'forester' = any(roles)`),
};

const NO_RECORDS = { articles: [], locations: [], hauliers: [], organisations: [], users: [], foresters: [] };

function listDistinctKeys(keySets: readonly KeysByKind[], kind: ReferenceKind): string[] {
  return [...new Set(keySets.flatMap((keysByKind) => keysByKind[kind] ?? []))].filter((key) => key !== null);
}

async function queryRecords(database: Database, keySets: readonly KeysByKind[]): Promise<ReferencedRecords> {
  const requests = (Object.keys(SUBQUERIES) as ReferenceKind[])
    .map((kind) => [kind, listDistinctKeys(keySets, kind)] as const)
    .filter(([, keys]) => keys.length > 0);
  if (requests.length === 0) return NO_RECORDS;

  const selectList = requests.map(([kind]) => `${SUBQUERIES[kind]} as ${kind}`).join(', ');
  const bindings = { hauliers: [], ...Object.fromEntries(requests) };
  const [records] = await queryRows<Partial<ReferencedRecords>>(database, `select ${selectList}`, bindings);
  return { ...NO_RECORDS, ...records };
}

function filterByKey<Row>(rows: Row[], keyName: keyof Row, keys: unknown[] = []): Row[] {
  const keySet = new Set(keys);
  return rows.filter((row) => keySet.has(row[keyName]));
}

function selectRecords(records: ReferencedRecords, keysByKind: KeysByKind): ReferencedRecords {
  const hauliers = filterByKey(records.hauliers, 'id', keysByKind.hauliers);
  const orgIds = [...(keysByKind.organisations ?? []), ...hauliers.map(({ orgId }) => orgId)];
  return {
    articles: filterByKey(records.articles, 'code', keysByKind.articles),
    locations: filterByKey(records.locations, 'id', keysByKind.locations),
    hauliers,
    organisations: filterByKey(records.organisations, 'id', orgIds),
    users: filterByKey(records.users, 'id', keysByKind.users),
    foresters: filterByKey(records.foresters, 'id', keysByKind.foresters),
  };
}

/** Loads master records by key in one query. */
export const loadReferencedRecords = createBatchedQuery<KeysByKind, ReferencedRecords>(
  async (database, keySets) => {
    const records = await queryRecords(database, keySets);
    return keySets.map((keysByKind) => selectRecords(records, keysByKind));
  },
);

/**
 * Loads the locations with `locationIds` and those of the orders with `orderIds`. Takes the lock that a new
 * order's foreign key check would otherwise take out of lock order.
 */
export async function lockLocationKeys(
  transaction: Transaction,
  locationIds: string[],
  orderIds: string[],
): Promise<Location[]> {
  if (locationIds.length === 0 && orderIds.length === 0) return [];
  return queryRows(
    transaction,
    `select * from locations
     where id = any(:locationIds || array(
       select unnest(array[location_id, destination_id]) from orders where id = any(:orderIds)
     ))
     order by id for key share`,
    { locationIds, orderIds },
  );
}
