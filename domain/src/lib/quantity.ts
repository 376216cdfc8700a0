import type { Unit } from '../model/primitives';

export interface Amount {
  quantity: number;
  unit: Unit;
}

/** Quantities are exact to 0.01, so arithmetic runs on integer hundredths. */
export function toHundredths(quantity: number): number {
  return Math.round(quantity * 100);
}

export function roundQuantity(quantity: number): number {
  return toHundredths(quantity) / 100;
}

export function sumQuantities(quantities: readonly number[]): number {
  return quantities.reduce((sum, quantity) => sum + toHundredths(quantity), 0) / 100;
}

export function subtractQuantity(minuend: number, subtrahend: number): number {
  return (toHundredths(minuend) - toHundredths(subtrahend)) / 100;
}

/** Returns one total per unit, in the sequence of first appearance. Units are never converted. */
export function sumAmountsByUnit(amounts: readonly Amount[]): Amount[] {
  const totals = new Map<Unit, number>();
  for (const { quantity, unit } of amounts) {
    totals.set(unit, sumQuantities([totals.get(unit) ?? 0, quantity]));
  }
  return Array.from(totals, ([unit, quantity]) => ({ quantity, unit }));
}

export function hasFractionalPieces({ quantity, unit }: Amount): boolean {
  return unit === 'pcs' && !Number.isInteger(quantity);
}

/** What one log truck usually carries. Pieces have no typical load. */
export const TYPICAL_LOAD_QUANTITY: Record<Unit, number | null> = {
  fm: 25,
  rm: 40,
  srm: 80,
  t: 22,
  pcs: null,
};

/** Divides `quantity` into full loads followed by the remainder. */
export function divideIntoLoads(quantity: number, loadQuantity: number): number[] {
  const fullLoadCount = Math.floor(toHundredths(quantity) / toHundredths(loadQuantity));
  const fullLoads = Array.from({ length: fullLoadCount }, () => loadQuantity);
  const remainder = subtractQuantity(quantity, sumQuantities(fullLoads));
  return remainder > 0 ? [...fullLoads, remainder] : fullLoads;
}
