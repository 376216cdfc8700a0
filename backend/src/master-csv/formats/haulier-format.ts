import { randomUUID } from 'node:crypto';
import { haulierSchema } from '@stammweg/domain';
import { z } from 'zod';
import type { MasterRecordTypes } from '../../master/master-records';
import { booleanCellSchema, formatBoolean } from '../cell-schemas';
import type { CsvFormat } from '../csv-format';
import type { MasterIndex } from '../master-index';

export function createHaulierFormat(index: MasterIndex): CsvFormat<MasterRecordTypes['hauliers']> {
  const rowSchema = z.object({
    organisation: index.orgIdCellSchema,
    name: haulierSchema.shape.name,
    // A comma between digits is a decimal comma, as in "7,5 t truck".
    vehicleTypes: z
      .string()
      .transform((text) => text.split(/[;|]|(?<!\d),|,(?!\d)/).filter((name) => name.trim()))
      .pipe(haulierSchema.shape.vehicleTypes),
    active: booleanCellSchema,
  });
  return {
    columns: Object.keys(rowSchema.shape),
    keyColumns: ['organisation'],
    defaults: { vehicleTypes: '', active: 'yes' },
    formatRecord: ({ orgId, name, vehicleTypes, active }) => ({
      organisation: index.getOrganisation(orgId).hubId,
      name,
      vehicleTypes: vehicleTypes.join(', '),
      active: formatBoolean(active),
    }),
    parseRecord(cells, stored) {
      const { organisation, ...fields } = rowSchema.parse(cells);
      return { id: stored?.id ?? randomUUID(), orgId: organisation, ...fields };
    },
    listProblems: ({ orgId, active }) =>
      active && !index.getOrganisation(orgId).active
        ? [{ field: 'organisation', message: 'The organisation is deactivated' }]
        : [],
  };
}
