import { z } from 'zod';
import type { MasterRecordTypes } from '../../master/master-records';
import { booleanCellSchema, formatBoolean } from '../cell-schemas';
import type { CsvFormat } from '../csv-format';
import type { MasterIndex } from '../master-index';

export function createPartnershipFormat(index: MasterIndex): CsvFormat<MasterRecordTypes['partnerships']> {
  const rowSchema = z.object({
    organisation: index.orgIdCellSchema,
    partner: index.orgIdCellSchema,
    active: booleanCellSchema,
  });
  return {
    columns: Object.keys(rowSchema.shape),
    keyColumns: ['organisation', 'partner'],
    defaults: { active: 'yes' },
    formatRecord: ({ orgId, partnerOrgId, active }) => ({
      organisation: index.getOrganisation(orgId).hubId,
      partner: index.getOrganisation(partnerOrgId).hubId,
      active: formatBoolean(active),
    }),
    parseRecord(cells) {
      const { organisation, partner, active } = rowSchema.parse(cells);
      return { orgId: organisation, partnerOrgId: partner, active };
    },
    listProblems: ({ orgId, partnerOrgId }) =>
      orgId === partnerOrgId
        ? [{ field: 'partner', message: 'An organisation cannot be its own partner' }]
        : [],
  };
}
