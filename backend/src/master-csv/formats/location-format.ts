import { latitudeSchema, LOCATION_KINDS, locationSchema, longitudeSchema } from '@stammweg/domain';
import { listLocationProblems, type MasterDataProblem } from '@stammweg/domain/eldat';
import { z } from 'zod';
import type { MasterRecordTypes } from '../../master/master-records';
import {
  booleanCellSchema,
  createEnumCellSchema,
  createLookupCellSchema,
  createNullableCellSchema,
  degreesCellSchema,
  foldKey,
  formatBoolean,
  formatDegrees,
  keyCellSchema,
} from '../cell-schemas';
import type { CsvFormat } from '../csv-format';
import type { MasterIndex } from '../master-index';
import { PUBLIC_OWNER_KEY } from './organisation-format';

type LocationRecord = MasterRecordTypes['locations'];

function listOwnerProblems(
  { orgId, kind }: LocationRecord,
  stored: LocationRecord | undefined,
): MasterDataProblem[] {
  // Its routes and orders belong to the owner, whose devices would also keep their copy.
  if (stored && stored.orgId !== orgId) {
    return [{ field: 'id', message: 'A location of another owner has this id. Choose a new id' }];
  }
  if (orgId === null && kind !== 'destination') {
    return [{ field: 'organisation', message: 'Only a destination can be public' }];
  }
  return [];
}

function listForesterProblems(
  { orgId, defaultForesterId }: LocationRecord,
  stored: LocationRecord | undefined,
  index: MasterIndex,
): MasterDataProblem[] {
  if (defaultForesterId === null || defaultForesterId === stored?.defaultForesterId) return [];
  const user = index.getUser(defaultForesterId);
  const isKnownToOwner = orgId !== null && (user.orgId === orgId || index.arePartners(orgId, user.orgId));
  if (isKnownToOwner && user.active && user.roles.includes('forester')) return [];
  return [
    { field: 'defaultForester', message: 'Expected an active forester of the organisation or of a partner' },
  ];
}

export function createLocationFormat(index: MasterIndex): CsvFormat<LocationRecord> {
  const rowSchema = z.object({
    id: keyCellSchema,
    organisation: createLookupCellSchema(
      (text) => (foldKey(text) === PUBLIC_OWNER_KEY ? null : index.findOrgId(text)),
      `Expected the hubId of an imported organisation, or ${PUBLIC_OWNER_KEY}`,
    ),
    kind: createEnumCellSchema(LOCATION_KINDS),
    name: locationSchema.shape.name,
    lat: degreesCellSchema.pipe(latitudeSchema),
    lng: degreesCellSchema.pipe(longitudeSchema),
    forestDistrict: locationSchema.shape.forestDistrict,
    defaultForester: createNullableCellSchema(
      createLookupCellSchema(index.findUserId, 'Expected the e-mail address of an imported user'),
    ),
    active: booleanCellSchema,
  });
  return {
    columns: Object.keys(rowSchema.shape),
    keyColumns: ['id'],
    defaults: { forestDistrict: '', defaultForester: '', active: 'yes' },
    formatRecord: ({ id, orgId, kind, name, lat, lng, forestDistrict, defaultForesterId, active }) => ({
      id,
      organisation: orgId === null ? PUBLIC_OWNER_KEY : index.getOrganisation(orgId).hubId,
      kind,
      name,
      lat: formatDegrees(lat),
      lng: formatDegrees(lng),
      forestDistrict,
      defaultForester: defaultForesterId === null ? '' : index.getUser(defaultForesterId).email,
      active: formatBoolean(active),
    }),
    parseRecord(cells, stored) {
      const { organisation, defaultForester, ...fields } = rowSchema.parse(cells);
      return {
        ...fields,
        orgId: organisation,
        defaultForesterId: defaultForester,
        approachPath: stored?.approachPath ?? [],
        exitPath: stored?.exitPath ?? [],
      };
    },
    listProblems: (location, stored) => [
      ...listLocationProblems(location),
      ...listOwnerProblems(location, stored),
      ...listForesterProblems(location, stored, index),
    ],
  };
}
