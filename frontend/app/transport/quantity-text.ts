import { parseDecimalInput } from '@stammweg/domain';

/** Returns the number in a quantity field for live totals, or 0 while its text is not a number. */
export function readQuantityText(text: string): number {
  const result = parseDecimalInput(text);
  return result.isValid ? result.value : 0;
}
