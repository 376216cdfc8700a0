import { queryRows, type Database } from '../common/database';

/** The sequences are hub-wide, so a number is unique for a haulier and reveals no organisation's volume. */
type NumberSequence = 'order_number_sequence' | 'delivery_number_sequence';

export async function takeSequenceValues(
  database: Database,
  sequence: NumberSequence,
  count: number,
): Promise<number[]> {
  if (count === 0) return [];
  const rows = await queryRows<{ value: number }>(
    database,
    'select nextval(:sequence) as value from generate_series(1, :count)',
    { sequence, count },
  );
  return rows.map((row) => row.value);
}

/** Skips `count` values, and returns the skipped range. */
export async function skipSequenceValues(
  database: Database,
  sequence: NumberSequence,
  count: number,
): Promise<{ first: number; last: number }> {
  const [first = 1] = await takeSequenceValues(database, sequence, 1);
  const last = first + count - 1;
  await queryRows(database, 'select setval(:sequence, :last)', { sequence, last });
  return { first, last };
}
