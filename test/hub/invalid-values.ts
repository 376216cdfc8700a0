/** Wrong types, values out of range, and text that PostgreSQL cannot store. */
export const INVALID_VALUES: unknown[] = [
  { unknownKey: 1 },
  [[]],
  -999,
  1e308,
  'a\0b',
  '\uD83C',
  'x'.repeat(3_000),
];

/** Returns copies of `value` in which one property or element, at any depth, is `replacement`. */
export function listVariants(value: unknown, replacement: unknown): unknown[] {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) =>
    [replacement, ...listVariants(child, replacement)].map((variant) =>
      Object.assign(structuredClone(value), { [key]: variant }),
    ),
  );
}
