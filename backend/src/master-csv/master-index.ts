import type { z } from 'zod';
import type { MasterRecords, MasterRecordTypes } from '../master/master-records';
import { createLookupCellSchema, foldKey } from './cell-schemas';

type OrganisationRecord = MasterRecordTypes['organisations'];
type UserRecord = MasterRecordTypes['users'];

/** Translates between the ids of stored records and the keys by which a CSV file refers to them. */
export interface MasterIndex {
  /** Reads an organisation's `hubId` as its id. */
  orgIdCellSchema: z.ZodType<string, string>;
  findOrgId(hubId: string): string | undefined;
  getOrganisation(orgId: string): OrganisationRecord;
  findUserId(email: string): string | undefined;
  getUser(userId: string): UserRecord;
  arePartners(orgId: string, partnerOrgId: string): boolean;
}

function createGetter<Item extends { id: string }>(items: Item[]): (id: string) => Item {
  const itemsById = new Map(items.map((item) => [item.id, item]));
  return (id) => {
    const item = itemsById.get(id);
    if (!item) throw new Error(`No master record has the id ${id}`);
    return item;
  };
}

export function buildMasterIndex({
  organisations,
  users,
  partnerships,
}: Pick<MasterRecords, 'organisations' | 'users' | 'partnerships'>): MasterIndex {
  const orgIdsByKey = new Map(organisations.map(({ hubId, id }) => [foldKey(hubId), id]));
  const userIdsByEmail = new Map(users.map(({ email, id }) => [email, id]));
  const partnerPairs = new Set(
    partnerships.filter(({ active }) => active).map(({ orgId, partnerOrgId }) => `${orgId}\0${partnerOrgId}`),
  );
  const findOrgId = (hubId: string): string | undefined => orgIdsByKey.get(foldKey(hubId));
  return {
    orgIdCellSchema: createLookupCellSchema(findOrgId, 'Expected the hubId of an imported organisation'),
    findOrgId,
    getOrganisation: createGetter(organisations),
    findUserId: (email) => userIdsByEmail.get(email.toLowerCase()),
    getUser: createGetter(users),
    arePartners: (orgId, partnerOrgId) => partnerPairs.has(`${orgId}\0${partnerOrgId}`),
  };
}
