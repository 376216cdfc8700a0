import { randomUUID } from 'node:crypto';
import { LANGUAGES, ROLES, userSchema } from '@stammweg/domain';
import { z } from 'zod';
import type { MasterRecordTypes } from '../../master/master-records';
import {
  booleanCellSchema,
  createEnumCellSchema,
  createEnumListCellSchema,
  formatBoolean,
  phoneCellSchema,
} from '../cell-schemas';
import type { CsvFormat } from '../csv-format';
import type { MasterIndex } from '../master-index';

/** A user without roles can still read the organisation's orders, so an empty cell must not create one. */
const NO_ROLES = 'none';

export function createUserFormat(index: MasterIndex): CsvFormat<MasterRecordTypes['users']> {
  const rowSchema = z.object({
    email: userSchema.shape.email,
    name: userSchema.shape.name,
    phone: phoneCellSchema.pipe(userSchema.shape.phone),
    organisation: index.orgIdCellSchema,
    roles: createEnumListCellSchema([...ROLES, NO_ROLES]).transform((roles) =>
      roles.filter((role) => role !== NO_ROLES),
    ),
    language: createEnumCellSchema(LANGUAGES),
    active: booleanCellSchema,
  });
  return {
    columns: Object.keys(rowSchema.shape),
    keyColumns: ['email'],
    defaults: { phone: '', language: 'de', active: 'yes' },
    formatRecord: ({ email, name, phone, orgId, roles, language, active }) => ({
      email,
      name,
      phone,
      organisation: index.getOrganisation(orgId).hubId,
      roles: roles.join(', ') || NO_ROLES,
      language,
      active: formatBoolean(active),
    }),
    parseRecord(cells, stored) {
      const { organisation, language, ...fields } = rowSchema.parse(cells);
      return {
        ...fields,
        id: stored?.id ?? randomUUID(),
        orgId: organisation,
        // Once users can sign in, their preferences are theirs to change.
        language: stored?.passwordHash ? stored.language : language,
        emailNotifications: stored?.emailNotifications ?? true,
      };
    },
    listProblems: () => [],
  };
}
