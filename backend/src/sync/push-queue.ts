/** A group that takes longer is probably waiting for a lock, and must not hold up the next. */
const STALL_TIMEOUT_MS = 200;
const MAX_GROUP_SIZE = 50;

interface QueueEntry<Push, Result> {
  push: Push;
  keys: readonly string[];
  resolve: (result: Promise<Result>) => void;
}

/**
 * Group commit: the pushes that arrive while one transaction runs share the next. An idle hub starts a push
 * at once, and a busy one spends fewer statements on each.
 */
export class PushQueue<Push, Result> {
  private waitingEntries: QueueEntry<Push, Result>[] = [];
  private isDraining = false;

  /** `writeGroup` returns a function that gives the result of each of its pushes. */
  constructor(
    private readonly writeGroup: (pushes: Push[]) => Promise<(push: Push) => Result | Promise<Result>>,
  ) {}

  /** Pushes that have one of their `keys` in common never share a group. */
  enqueuePush(push: Push, keys: readonly string[]): Promise<Result> {
    return new Promise((resolve) => {
      this.waitingEntries.push({ push, keys, resolve });
      if (!this.isDraining) void this.drainQueue();
    });
  }

  private async drainQueue(): Promise<void> {
    this.isDraining = true;
    while (this.waitingEntries.length > 0) {
      const entries = this.takeGroup();
      const written = this.writeGroup(entries.map(({ push }) => push));
      for (const { push, resolve } of entries) resolve(written.then((getResult) => getResult(push)));

      let timeout: NodeJS.Timeout | undefined;
      const stalled = new Promise((resolve) => (timeout = setTimeout(resolve, STALL_TIMEOUT_MS)));
      await Promise.race([Promise.allSettled([written]), stalled]);
      clearTimeout(timeout);
    }
    this.isDraining = false;
  }

  private takeGroup(): QueueEntry<Push, Result>[] {
    const group: QueueEntry<Push, Result>[] = [];
    const usedKeys = new Set<string>();
    for (const entry of this.waitingEntries) {
      if (group.length === MAX_GROUP_SIZE) break;
      if (!entry.keys.some((key) => usedKeys.has(key))) group.push(entry);
      // The keys of a skipped entry count too, so that a later entry cannot overtake it.
      for (const key of entry.keys) usedKeys.add(key);
    }
    this.waitingEntries = this.waitingEntries.filter((entry) => !group.includes(entry));
    return group;
  }
}
