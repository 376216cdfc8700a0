import { articleSchema, UNITS } from '@stammweg/domain';
import { listArticleProblems } from '@stammweg/domain/eldat';
import { z } from 'zod';
import type { MasterRecordTypes } from '../../master/master-records';
import {
  booleanCellSchema,
  createEnumCellSchema,
  createEnumListCellSchema,
  formatBoolean,
  keyCellSchema,
} from '../cell-schemas';
import type { CsvFormat } from '../csv-format';

const woodCodeCellSchema = z.string().toLowerCase();

const rowSchema = z.object({
  code: keyCellSchema,
  name: articleSchema.shape.name,
  woodType: articleSchema.shape.woodType,
  allowedUnits: createEnumListCellSchema(UNITS),
  species: woodCodeCellSchema,
  grade: woodCodeCellSchema,
  use: woodCodeCellSchema,
  quality: woodCodeCellSchema,
  tonneBasis: createEnumCellSchema(articleSchema.shape.tonneBasis.options),
  active: booleanCellSchema,
});

export function createArticleFormat(): CsvFormat<MasterRecordTypes['articles']> {
  return {
    columns: Object.keys(rowSchema.shape),
    keyColumns: ['code'],
    defaults: { tonneBasis: 'lut', active: 'yes' },
    formatRecord: ({ allowedUnits, active, ...texts }) => ({
      ...texts,
      allowedUnits: allowedUnits.join(', '),
      active: formatBoolean(active),
    }),
    parseRecord: (cells) => rowSchema.parse(cells),
    listProblems: (article) => listArticleProblems(article),
  };
}
