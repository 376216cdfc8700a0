import { performance } from 'node:perf_hooks';
import { waitForBatchWindow } from '../common/query-batching';

/** A wake-up causes about a millisecond of work, so wake-ups use about half of the spare time. */
const WAKE_UPS_PER_IDLE_MS = 1;
/** Reaches 1,000 waiting devices within the timeout of their polls. */
export const MIN_RELEASE_COUNT = 3;

/**
 * Lets long polls return only as fast as the event loop has time for the syncs that follow. A busy process
 * therefore answers users' own requests first, and a device that has waited pulls several changes at once.
 */
export class WakeUpQueue {
  private readonly resolvers: (() => void)[] = [];

  waitForRelease(): Promise<void> {
    return new Promise((resolve) => {
      this.resolvers.push(resolve);
      if (this.resolvers.length === 1) void this.releaseUntilEmpty();
    });
  }

  private async releaseUntilEmpty(): Promise<void> {
    while (this.resolvers.length > 0) {
      const startUtilisation = performance.eventLoopUtilization();
      await waitForBatchWindow();
      const idleMs = performance.eventLoopUtilization(startUtilisation).idle;
      const releaseCount = Math.max(Math.round(idleMs * WAKE_UPS_PER_IDLE_MS), MIN_RELEASE_COUNT);
      for (const resolve of this.resolvers.splice(0, releaseCount)) resolve();
    }
  }
}
