import { canCreateOrders, type MasterResponse } from '@stammweg/domain';
import type { Caller } from '../auth/caller';
import { readSnapshot, type Database } from '../common/database';
import { readMasterStamp } from './master-clock-repository';
import {
  listChangedArticles,
  listChangedForesters,
  listChangedHauliers,
  listChangedLocations,
  listChangedOrganisations,
  type MasterScope,
} from './master-pull-repository';

export function pullMasterData(
  database: Database,
  { user, partnerOrgIds }: Caller,
  since = '-infinity',
): Promise<MasterResponse> {
  const scope: MasterScope = {
    since,
    orgId: user.orgId,
    knownOrgIds: [user.orgId, ...partnerOrgIds],
    includesAllHauliers: canCreateOrders(user),
  };
  return readSnapshot(database, async (snapshot) => ({
    stamp: await readMasterStamp(snapshot),
    user,
    partnerOrgIds,
    organisations: await listChangedOrganisations(snapshot, scope),
    locations: await listChangedLocations(snapshot, scope),
    hauliers: await listChangedHauliers(snapshot, scope),
    articles: await listChangedArticles(snapshot, scope),
    foresters: await listChangedForesters(snapshot, scope),
  }));
}
