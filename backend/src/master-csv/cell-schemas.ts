import { masterIdSchema } from '@stammweg/domain';
import { z } from 'zod';
import { foldName } from './csv-table';

type CellSchema<Value> = z.ZodType<Value, string>;

const SCIENTIFIC_NOTATION = /^\d([.,]\d+)?E\+\d+$/i;

const undamagedTextSchema = z
  .string()
  .refine(
    (text) => !SCIENTIFIC_NOTATION.test(text),
    'The spreadsheet has rounded this as a number. Format the column as text and enter it again',
  );

export const keyCellSchema = undamagedTextSchema.pipe(masterIdSchema);

/** Keys match in any letter case, and without the leading zeros that a spreadsheet removes from a number. */
export function foldKey(key: string): string {
  return key.toLowerCase().replace(/^0+(?=\d+$)/, '');
}

export const phoneCellSchema = undamagedTextSchema.refine(
  (text) => !/^[1-9]\d*$/.test(text),
  'The leading 0 or + is missing. Write the number with a space, such as 0171 2345678',
);

export const booleanCellSchema = z.stringbool({
  truthy: ['yes', 'y', 'ja', 'j', 'true', 'wahr', '1', 'x'],
  falsy: ['no', 'n', 'nein', 'false', 'falsch', '0'],
  error: 'Expected yes or no',
});

export function formatBoolean(value: boolean): string {
  return value ? 'yes' : 'no';
}

/** Degrees never reach 1,000, so a point or comma is always the decimal separator. */
export const degreesCellSchema = z
  .string()
  .regex(/^[+-]?\d{1,3}([.,]\d+)? ?°?$/, 'Expected decimal degrees (WGS 84), such as 49,0412')
  .transform((text) => Number.parseFloat(text.replace(',', '.')));

/** Eight decimal places are about 1 mm, and survive a spreadsheet's rounding to 10 digits. */
const DEGREES_FORMAT = new Intl.NumberFormat('de', { maximumFractionDigits: 8 });

export function formatDegrees(degrees: number): string {
  return DEGREES_FORMAT.format(degrees);
}

/** Converts a cell with `find`, and reports `message` if that finds nothing. */
export function createLookupCellSchema<Value>(
  find: (text: string) => Value | undefined,
  message: string,
): CellSchema<Value> {
  return z.string().transform((text, context) => {
    const value = find(text);
    if (value !== undefined) return value;
    context.addIssue(message);
    return z.NEVER;
  });
}

export function createEnumCellSchema<const Value extends string>(
  values: readonly Value[],
): CellSchema<Value> {
  const valuesByName = new Map(values.map((value) => [foldName(value), value]));
  return createLookupCellSchema(
    (text) => valuesByName.get(foldName(text)),
    `Expected one of ${values.join(', ')}`,
  );
}

export function createEnumListCellSchema<Value extends string>(
  values: readonly Value[],
): CellSchema<Value[]> {
  return z
    .string()
    .transform((text) => text.split(/[\s,;|/+]+/).filter(Boolean))
    .pipe(z.array(createEnumCellSchema(values)).min(1))
    .transform((list) => [...new Set(list)]);
}

/** Reads an empty cell as null. */
export function createNullableCellSchema<Value>(schema: CellSchema<Value>): CellSchema<Value | null> {
  return z
    .string()
    .transform((text) => text || null)
    .pipe(schema.nullable());
}
