import { deleteSessionsOfInactiveUsers } from '../auth/session-repository';
import type { Transaction } from '../common/database';
import { MASTER_CHANNEL, toOrganisationChannel } from '../sync/feed-channels';
import { advanceMasterClock, lockMasterClock } from './master-clock-repository';
import { MASTER_KINDS, type MasterRecords } from './master-records';
import {
  deactivateOrphanedHauliers,
  recordForesterOrganisations,
  updatePasswordHashes,
  upsertMasterRecords,
} from './master-write-repository';

type Partnerships = MasterRecords['partnerships'];

function addReverseDirections(partnerships: Partnerships): Partnerships {
  const directions = partnerships.flatMap(({ orgId, partnerOrgId, active }) => [
    { orgId, partnerOrgId, active },
    { orgId: partnerOrgId, partnerOrgId: orgId, active },
  ]);
  return [...new Map(directions.map((row) => [`${row.orgId}\0${row.partnerOrgId}`, row])).values()];
}

/** Users add pins and draw routes all day, which must not wake the devices of other organisations. */
function listAffectedChannels({ locations = [], ...otherRecords }: Partial<MasterRecords>): string[] {
  if (Object.keys(otherRecords).length > 0) return [MASTER_CHANNEL];
  const channels = locations.map(({ orgId }) =>
    orgId === null ? MASTER_CHANNEL : toOrganisationChannel(orgId),
  );
  return [...new Set(channels)];
}

/**
 * Creates or updates master records in bulk. Those that changed get the returned `stamp` as their
 * `updatedAt`, and waiting devices are notified on commit. Saving unchanged records has no effect.
 */
export async function saveMasterData(
  transaction: Transaction,
  records: Partial<MasterRecords>,
): Promise<{ stamp: string }> {
  const stamp = await lockMasterClock(transaction);
  const rows = { ...records, partnerships: addReverseDirections(records.partnerships ?? []) };
  if (records.users) {
    // A reactivated user signs in again, so that a lost device does not regain access.
    const activeUserIds = records.users.filter(({ active }) => active).map(({ id }) => id);
    await deleteSessionsOfInactiveUsers(transaction, activeUserIds);
  }
  let changedRowCount = 0;
  for (const kind of MASTER_KINDS) {
    changedRowCount += await upsertMasterRecords(transaction, kind, rows[kind] ?? [], stamp);
  }
  if (records.organisations) await deactivateOrphanedHauliers(transaction, stamp);
  if (records.users) {
    await updatePasswordHashes(transaction, records.users);
    await recordForesterOrganisations(transaction, stamp);
  }
  if (changedRowCount > 0) await advanceMasterClock(transaction, stamp, listAffectedChannels(records));
  return { stamp };
}
