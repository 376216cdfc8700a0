import { listOutboxHeaders, UNCONFIRMED_STATES } from '../../db/outbox';
import type { SqlSession } from '../../db/sql-session';

/** Returns `orderIds` with every order that is connected to them through `splits` (each a parent with its parts). */
export function expandToFamilies(
  orderIds: readonly string[],
  splits: readonly (readonly string[])[],
): Set<string> {
  const familyIds = new Set(orderIds);
  let previousSize = 0;
  while (familyIds.size > previousSize) {
    previousSize = familyIds.size;
    const connectedSplits = splits.filter((splitIds) => splitIds.some((id) => familyIds.has(id)));
    for (const id of connectedSplits.flat()) familyIds.add(id);
  }
  return familyIds;
}

/** The parts of an unconfirmed split exist only through their parent's entry, so they are replayed together. */
export async function loadFamilyIds(
  sql: SqlSession,
  userId: string,
  orderIds: readonly string[],
): Promise<string[]> {
  const splits = await listOutboxHeaders(sql, { userId, states: UNCONFIRMED_STATES, kind: 'splitOrder' });
  return [
    ...expandToFamilies(
      orderIds,
      splits.map((split) => split.targetIds),
    ),
  ];
}
