import { randomUUID } from 'node:crypto';
import { ORGANISATION_TYPES, organisationSchema } from '@stammweg/domain';
import { listOrganisationProblems } from '@stammweg/domain/eldat';
import { z } from 'zod';
import type { MasterRecordTypes } from '../../master/master-records';
import {
  booleanCellSchema,
  createEnumCellSchema,
  createNullableCellSchema,
  foldKey,
  formatBoolean,
  keyCellSchema,
  phoneCellSchema,
} from '../cell-schemas';
import type { CsvFormat } from '../csv-format';
import type { Cells } from '../csv-table';

/** Stands in a location's `organisation` column for the hub itself. */
export const PUBLIC_OWNER_KEY = 'public';

const FIVE_DIGIT_POSTCODE_COUNTRIES = ['DE', 'ES', 'FI', 'FR', 'IT', 'LT', 'PL', 'SK'];

const fields = organisationSchema.shape;
const rowSchema = z.object({
  hubId: keyCellSchema.refine((hubId) => foldKey(hubId) !== PUBLIC_OWNER_KEY, 'This key is reserved'),
  name: fields.name,
  type: createEnumCellSchema(ORGANISATION_TYPES),
  street: fields.street,
  postcode: fields.postcode,
  city: fields.city,
  country: z.string().toUpperCase().pipe(fields.country),
  contactSurname: fields.contactSurname,
  contactPhone: phoneCellSchema.pipe(fields.contactPhone),
  contactEmail: fields.contactEmail,
  certificateType: createNullableCellSchema(createEnumCellSchema(fields.certificateType.unwrap().options)),
  certificateNumber: createNullableCellSchema(keyCellSchema.pipe(fields.certificateNumber.unwrap())),
  active: booleanCellSchema,
});

/** Removes the separators that ELDAT forbids, and restores the leading zero that a spreadsheet drops. */
function normalisePostcode({ postcode = '', country = '' }: Cells): string {
  const characters = postcode.replace(/[\s-]/g, '');
  const hasLostZero =
    /^\d{4}$/.test(characters) && FIVE_DIGIT_POSTCODE_COUNTRIES.includes(country.toUpperCase());
  return hasLostZero ? `0${characters}` : characters;
}

export function createOrganisationFormat(): CsvFormat<MasterRecordTypes['organisations']> {
  return {
    columns: Object.keys(rowSchema.shape),
    keyColumns: ['hubId'],
    defaults: { certificateType: '', certificateNumber: '', active: 'yes' },
    formatRecord: ({ id, certificateType, certificateNumber, active, ...texts }) => ({
      ...texts,
      certificateType: certificateType ?? '',
      certificateNumber: certificateNumber ?? '',
      active: formatBoolean(active),
    }),
    parseRecord: (cells, stored) => ({
      id: stored?.id ?? randomUUID(),
      ...rowSchema.parse({ ...cells, postcode: normalisePostcode(cells) }),
    }),
    listProblems: (organisation) => listOrganisationProblems(organisation),
  };
}
