import { waitAtMost } from '../common/wait-at-most';

/** A group that takes longer is probably waiting for a lock, and must not hold up the next. */
const STALL_TIMEOUT_MS = 200;
const MAX_GROUP_SIZE = 50;

interface QueueEntry<Push, Result> {
  push: Push;
  keys: readonly string[];
  resolve: (result: Result | undefined) => void;
  reject: (error: unknown) => void;
}

/**
 * Group commit: the pushes that arrive while one transaction runs share the next. An idle hub starts a push
 * at once, and a busy one spends fewer statements on each.
 */
export class PushQueue<Push, Result> {
  private readonly waitingEntries: QueueEntry<Push, Result>[] = [];
  private readonly runningKeys = new Set<string>();
  private isDraining = false;

  constructor(private readonly writePushes: (pushes: Push[]) => Promise<Map<Push, Result>>) {}

  /**
   * Pushes that have one of their `keys` in common never share a group. Resolves to undefined if no group
   * has stored the push, which the caller must then write separately.
   */
  enqueuePush(push: Push, keys: readonly string[]): Promise<Result | undefined> {
    return new Promise((resolve, reject) => {
      this.waitingEntries.push({ push, keys, resolve, reject });
      if (!this.isDraining) void this.drainQueue();
    });
  }

  private async drainQueue(): Promise<void> {
    this.isDraining = true;
    while (this.waitingEntries.length > 0) {
      const group = this.takeGroup();
      if (group.length > 0) await waitAtMost(this.writeGroup(group), STALL_TIMEOUT_MS);
    }
    this.isDraining = false;
  }

  private async writeGroup(group: QueueEntry<Push, Result>[]): Promise<void> {
    const keys = group.flatMap((entry) => entry.keys);
    for (const key of keys) this.runningKeys.add(key);
    try {
      const resultsByPush = await this.writePushes(group.map(({ push }) => push));
      for (const { push, resolve } of group) resolve(resultsByPush.get(push));
    } catch (error) {
      for (const { reject } of group) reject(error);
    }
    for (const key of keys) this.runningKeys.delete(key);
  }

  private takeGroup(): QueueEntry<Push, Result>[] {
    const group: QueueEntry<Push, Result>[] = [];
    const earlierKeys = new Set<string>();
    for (const entry of this.waitingEntries.splice(0)) {
      // It would wait for the locks of a stalled group, and so stall this one too.
      if (entry.keys.some((key) => this.runningKeys.has(key))) {
        entry.resolve(undefined);
        continue;
      }
      const fitsGroup = group.length < MAX_GROUP_SIZE && !entry.keys.some((key) => earlierKeys.has(key));
      (fitsGroup ? group : this.waitingEntries).push(entry);
      for (const key of entry.keys) earlierKeys.add(key);
    }
    return group;
  }
}
