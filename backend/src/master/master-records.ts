import type { Article, Haulier, Location, Organisation, User } from '@stammweg/domain';

/** Master records as they are saved. The master clock supplies `updatedAt`. */
export interface MasterRecordTypes {
  organisations: Omit<Organisation, 'updatedAt'>;
  /** Mutual: either direction stands for both. */
  partnerships: { orgId: string; partnerOrgId: string; active: boolean };
  /** Without `passwordHash` the user keeps their password. */
  users: Omit<User, 'haulierId'> & { active: boolean; passwordHash?: string };
  hauliers: Omit<Haulier, 'updatedAt'>;
  articles: Omit<Article, 'updatedAt'>;
  locations: Omit<Location, 'updatedAt'>;
}

export type MasterKind = keyof MasterRecordTypes;
export type MasterRecords = { [Kind in MasterKind]: MasterRecordTypes[Kind][] };

interface TableColumns<MasterRecord> {
  keys: (keyof MasterRecord & string)[];
  values: (keyof MasterRecord & string)[];
}

/** Each table comes after those that it references. */
export const MASTER_TABLES: { [Kind in MasterKind]: TableColumns<MasterRecordTypes[Kind]> } = {
  organisations: {
    keys: ['id'],
    values: [
      'hubId',
      'name',
      'type',
      'street',
      'postcode',
      'city',
      'country',
      'contactSurname',
      'contactPhone',
      'contactEmail',
      'certificateType',
      'certificateNumber',
      'active',
    ],
  },
  partnerships: { keys: ['orgId', 'partnerOrgId'], values: ['active'] },
  hauliers: { keys: ['id'], values: ['orgId', 'name', 'vehicleTypes', 'active'] },
  users: {
    keys: ['id'],
    values: ['orgId', 'email', 'name', 'phone', 'roles', 'language', 'emailNotifications', 'active'],
  },
  articles: {
    keys: ['code'],
    values: [
      'name',
      'woodType',
      'allowedUnits',
      'species',
      'grade',
      'use',
      'quality',
      'tonneBasis',
      'active',
    ],
  },
  locations: {
    keys: ['id'],
    values: [
      'orgId',
      'kind',
      'name',
      'lat',
      'lng',
      'forestDistrict',
      'defaultForesterId',
      'approachPath',
      'exitPath',
      'active',
    ],
  },
};

export const MASTER_KINDS = Object.keys(MASTER_TABLES) as MasterKind[];
