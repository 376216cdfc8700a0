import type { Change, MasterLookup } from '@stammweg/domain';
import { readState } from '../../db/device-state';
import { listAllRecords, listRecordsById } from '../../db/master-records';
import type { SqlSession } from '../../db/sql-session';

function listLocationIds(change: Change): string[] {
  if ('locationId' in change) return change.locationId ? [change.locationId] : [];
  if (!('fields' in change)) return [];
  return [change.fields.locationId, change.fields.destinationId].filter((id) => typeof id === 'string');
}

export function indexById<Item extends { id: string }>(items: readonly Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

/** Loads the master data that deciding `changes` can read. It accepts every delivery number. */
export async function loadMasterLookup(sql: SqlSession, changes: readonly Change[]): Promise<MasterLookup> {
  const locations = indexById(await listRecordsById(sql, 'location', changes.flatMap(listLocationIds)));
  const hauliers = indexById(await listAllRecords(sql, 'haulier'));
  const foresters = indexById(await listAllRecords(sql, 'forester'));
  const articles = await listAllRecords(sql, 'article');
  const partnerOrgIds = (await readState(sql, 'partnerOrgIds')) ?? [];
  return {
    getArticle: (code) => articles.find((article) => article.code === code),
    getLocation: (locationId) => locations.get(locationId),
    getHaulier: (haulierId) => hauliers.get(haulierId),
    getForester: (foresterId) => foresters.get(foresterId),
    isPartner: (orgId) => partnerOrgIds.includes(orgId),
    canUseDeliveryNumber: () => true,
  };
}
