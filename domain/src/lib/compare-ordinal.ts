/** Compares ISO dates and codes. For `localeCompare`, Hermes would create a native collator on every call. */
export function compareOrdinal(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}
