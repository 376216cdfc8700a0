import { sumAmountsByUnit, UNITS, type Amount } from '@stammweg/domain';

/** Returns one total per unit, always in the same sequence, so that adjacent totals can be compared at a glance. */
export function calculateTotals(amounts: readonly Amount[]): Amount[] {
  return sumAmountsByUnit(amounts).sort(
    (first, second) => UNITS.indexOf(first.unit) - UNITS.indexOf(second.unit),
  );
}
