/** Returns the groups in the sequence of their first entries. Hermes has no `Map.groupBy`. */
export function groupBy<Entry>(
  entries: readonly Entry[],
  getKey: (entry: Entry) => unknown,
): [Entry, ...Entry[]][] {
  const groups = new Map<unknown, [Entry, ...Entry[]]>();
  for (const entry of entries) {
    const key = getKey(entry);
    const group = groups.get(key);
    if (group) group.push(entry);
    else groups.set(key, [entry]);
  }
  return [...groups.values()];
}
