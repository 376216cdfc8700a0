import { canCreateOrders, type MasterResponse } from '@stammweg/domain';
import type { Caller } from '../auth/caller';
import { loadCaller } from '../auth/session-service';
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
  { sessionId }: Caller,
  since = '-infinity',
): Promise<MasterResponse> {
  return readSnapshot(database, async (snapshot) => {
    // Read again, because the roles and partners must not be older than the stamp.
    const { user, partnerOrgIds } = await loadCaller(snapshot, sessionId);
    const scope: MasterScope = {
      since,
      orgId: user.orgId,
      knownOrgIds: [user.orgId, ...partnerOrgIds],
      includesAllHauliers: canCreateOrders(user),
    };
    return {
      stamp: await readMasterStamp(snapshot),
      user,
      partnerOrgIds,
      organisations: await listChangedOrganisations(snapshot, scope),
      locations: await listChangedLocations(snapshot, scope),
      hauliers: await listChangedHauliers(snapshot, scope),
      articles: await listChangedArticles(snapshot, scope),
      foresters: await listChangedForesters(snapshot, scope),
    };
  });
}
