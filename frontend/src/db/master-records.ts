import {
  buildSearchText,
  parseSearchTerms,
  type Article,
  type Forester,
  type Haulier,
  type Location,
  type MasterResponse,
  type OrderReferences,
  type Organisation,
  type Person,
} from '@stammweg/domain';
import { buildOverwrite, IN_LIST, type SqlRow, type SqlSession } from './sql-session';

interface RecordByKind {
  location: Location;
  organisation: Organisation;
  haulier: Haulier;
  article: Article;
  forester: Forester;
  person: Person;
}
export type MasterKind = keyof RecordByKind;
type MasterRecord = RecordByKind[MasterKind];

const SELECT_RECORDS = 'SELECT coalesce(projected_data, confirmed_data) FROM master_records';

/** Builds a scalar subquery for `expression` of the record whose id is in `idColumn`. */
export function buildMasterSubquery(kind: MasterKind, idColumn: string, expression = 'name'): string {
  return `(SELECT m.${expression} FROM master_records m WHERE m.kind = '${kind}' AND m.id = ${idColumn})`;
}

function buildKeyColumns(kind: MasterKind, record: MasterRecord): SqlRow {
  const id = 'code' in record ? record.code : record.id;
  return { kind, id, name: record.name, search_text: buildSearchText([record.name]) };
}

async function saveConfirmedRecords(
  sql: SqlSession,
  recordsByKind: { [Kind in MasterKind]?: RecordByKind[Kind][] },
  { isListed }: { isListed: boolean },
): Promise<void> {
  const rows = Object.entries(recordsByKind).flatMap(([kind, records]) =>
    records.map((record) => ({
      ...buildKeyColumns(kind as MasterKind, record),
      is_listed: isListed,
      confirmed_data: JSON.stringify(record),
    })),
  );
  if (rows.length === 0) return;
  // Only `GET /master` updates a listed record, because a page of orders can be older than the last pull of it.
  const conflictUpdate = `${buildOverwrite(['name', 'search_text', 'is_listed', 'confirmed_data'])}
    WHERE excluded.is_listed OR (NOT is_listed AND confirmed_data IS NOT excluded.confirmed_data)`;
  await sql.upsertRows('master_records', rows, conflictUpdate);
  await sql.markChangedIfRowsChanged('master');
}

export function saveMasterRecords(sql: SqlSession, master: MasterResponse): Promise<void> {
  const { locations, organisations, hauliers, articles, foresters } = master;
  return saveConfirmedRecords(
    sql,
    {
      location: locations,
      organisation: organisations,
      haulier: hauliers,
      article: articles,
      forester: foresters,
    },
    { isListed: true },
  );
}

export function saveOrderReferences(sql: SqlSession, references: OrderReferences): Promise<void> {
  const { locations, organisations, hauliers, people } = references;
  return saveConfirmedRecords(
    sql,
    { location: locations, organisation: organisations, haulier: hauliers, person: people },
    { isListed: false },
  );
}

/** Replaces the projections of `locationIds` with `locations`. */
export async function saveProjectedLocations(
  sql: SqlSession,
  locationIds: readonly string[],
  locations: readonly Location[],
): Promise<void> {
  const condition = `kind = 'location' AND id ${IN_LIST}`;
  await sql.runStatement(`DELETE FROM master_records WHERE ${condition} AND confirmed_data IS NULL`, [
    locationIds,
  ]);
  await sql.runStatement(`UPDATE master_records SET projected_data = NULL WHERE ${condition}`, [locationIds]);
  const rows = locations.map((location) => ({
    ...buildKeyColumns('location', location),
    is_listed: true,
    projected_data: JSON.stringify(location),
  }));
  await sql.upsertRows('master_records', rows, buildOverwrite(['projected_data']));
  sql.markChanged('master');
}

/** Deletes other organisations' locations once no visible order names them. */
export async function deleteUnreferencedLocations(sql: SqlSession): Promise<void> {
  await sql.runStatement(
    `DELETE FROM master_records WHERE kind = 'location' AND NOT is_listed
       AND NOT EXISTS (SELECT 1 FROM order_rows WHERE location_id = master_records.id)
       AND NOT EXISTS (SELECT 1 FROM order_rows WHERE destination_id = master_records.id)
       AND id NOT IN (
         SELECT value FROM order_rows, json_each(former_location_ids) WHERE former_location_ids IS NOT NULL)`,
  );
  await sql.markChangedIfRowsChanged('master');
}

export function listConfirmedLocations(sql: SqlSession, locationIds: readonly string[]): Promise<Location[]> {
  return sql.selectJson(
    `SELECT confirmed_data FROM master_records
     WHERE kind = 'location' AND id ${IN_LIST} AND confirmed_data IS NOT NULL`,
    [locationIds],
  );
}

export async function listRecordsById<Kind extends MasterKind>(
  sql: SqlSession,
  kind: Kind,
  ids: readonly string[],
): Promise<RecordByKind[Kind][]> {
  if (ids.length === 0) return [];
  return sql.selectCachedJson(
    'master',
    `${SELECT_RECORDS} WHERE kind = ? AND id ${IN_LIST} ORDER BY search_text`,
    [kind, ids],
  );
}

export async function findRecord<Kind extends MasterKind>(
  sql: SqlSession,
  kind: Kind,
  id: string | null,
): Promise<RecordByKind[Kind] | null> {
  if (id === null) return null;
  const [record] = await listRecordsById(sql, kind, [id]);
  return record ?? null;
}

/** Includes inactive records and those that came with an order. */
export function listAllRecords<Kind extends MasterKind>(
  sql: SqlSession,
  kind: Kind,
): Promise<RecordByKind[Kind][]> {
  return sql.selectCachedJson('master', `${SELECT_RECORDS} WHERE kind = ? ORDER BY search_text`, [kind]);
}

/** Returns the active records of the user's own master data. */
export async function listSelectableRecords<Kind extends Exclude<MasterKind, 'person'>>(
  sql: SqlSession,
  kind: Kind,
): Promise<RecordByKind[Kind][]> {
  const records = await sql.selectJson<RecordByKind[Kind]>(
    `${SELECT_RECORDS} WHERE kind = ? AND is_listed ORDER BY search_text`,
    [kind],
  );
  return records.filter((record) => record.active);
}

/** Returns those of `kinds` that have a record whose name contains a term of `query`. */
export async function listKindsWithMatchingName<Kind extends MasterKind>(
  sql: SqlSession,
  kinds: readonly Kind[],
  query: string,
): Promise<Kind[]> {
  const [namesByKind] = await sql.selectCachedJson<Partial<Record<Kind, string>>>(
    'master',
    `SELECT json_group_object(kind, names) FROM (
       SELECT kind, group_concat(search_text, ' ') AS names FROM master_records WHERE kind ${IN_LIST} GROUP BY kind)`,
    [kinds],
  );
  const spellings = parseSearchTerms(query).flat();
  return kinds.filter((kind) => spellings.some((spelling) => namesByKind?.[kind]?.includes(spelling)));
}
