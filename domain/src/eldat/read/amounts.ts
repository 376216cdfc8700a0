import type { DocumentAmount } from '../content';
import type { RawAmount } from './file-schema';
import { EldatReadError } from './read-error';

/** By preference: volumes, then weights, then pieces. */
const READABLE_UNITS: readonly (Omit<DocumentAmount, 'quantity'> & { code: string })[] = [
  { code: 'fmo', unit: 'fm', tonneBasis: null },
  { code: 'rmm', unit: 'rm', tonneBasis: null },
  { code: 'srm', unit: 'srm', tonneBasis: null },
  { code: 'cbm', unit: 'fm', tonneBasis: null },
  { code: 'atr', unit: 't', tonneBasis: 'atr' },
  { code: 'lut', unit: 't', tonneBasis: 'lut' },
  { code: 'stk', unit: 'pcs', tonneBasis: null },
];

export interface SelectedAmount extends DocumentAmount {
  /** The file's unit code. */
  code: string;
}

/** Selects one of several measures of the same timber. A measure of 0 counts only if there is no other. */
export function selectAmount(amounts: readonly RawAmount[]): SelectedAmount {
  const readableAmounts = READABLE_UNITS.flatMap((readableUnit) =>
    amounts
      .filter((amount) => amount.amount_unit === readableUnit.code)
      .map((amount) => ({ ...readableUnit, quantity: amount.amount_value })),
  );
  const selected = readableAmounts.find(({ quantity }) => quantity > 0) ?? readableAmounts[0];
  if (selected) return selected;
  const [unreadable] = amounts;
  throw unreadable?.amount_unit
    ? new EldatReadError('unsupportedUnit', unreadable.amount_unit)
    : new EldatReadError('invalidField', 'amount');
}
