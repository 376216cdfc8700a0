import { LIMITS } from '@stammweg/domain';

/** A batch of twice the size would still be well within the timeout. */
const FAST_REQUEST_MS = LIMITS.requestTimeoutMs / 4;

/** Adapts the number of items per request to the link and to the body limit of the hub or its proxy. */
export class BatchLimit {
  itemCount: number = LIMITS.maxSyncItems;
  private maxItemCount: number = LIMITS.maxSyncItems;

  /** After a timeout. The limit grows again when the link is fast. */
  halveLimit(failedItemCount: number): void {
    this.itemCount = Math.ceil(failedItemCount / 2);
  }

  /** After a 413. The limit stays down until the queue has drained. */
  halveMaximum(failedItemCount: number): void {
    this.halveLimit(failedItemCount);
    this.maxItemCount = this.itemCount;
  }

  recordSuccess(durationMs: number): void {
    if (durationMs < FAST_REQUEST_MS) this.itemCount = Math.min(this.itemCount * 2, this.maxItemCount);
  }

  resetLimit(): void {
    this.itemCount = LIMITS.maxSyncItems;
    this.maxItemCount = LIMITS.maxSyncItems;
  }
}
