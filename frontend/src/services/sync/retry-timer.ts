const INITIAL_RETRY_DELAYS_MS = [5_000, 30_000, 120_000];
const MAX_RETRY_DELAY_MS = 600_000;

export class RetryTimer {
  private readonly onRetry: () => void;
  private retryCount = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(onRetry: () => void) {
    this.onRetry = onRetry;
  }

  /** Leaves a running timer as it is, so that the failed syncs after offline writes do not lengthen the backoff. */
  scheduleRetry(): void {
    if (this.timer !== undefined) return;
    this.timer = setTimeout(() => {
      this.timer = undefined;
      this.retryCount += 1;
      this.onRetry();
    }, INITIAL_RETRY_DELAYS_MS[this.retryCount] ?? MAX_RETRY_DELAY_MS);
  }

  resetBackoff(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
    this.retryCount = 0;
  }
}
