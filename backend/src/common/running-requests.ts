import { waitAtMost } from './wait-at-most';

const SETTLE_TIMEOUT_MS = 2_000;

/** Tracks route handlers and prefetches, which can outlive their connection. */
export class RunningRequests {
  private readonly handlers = new Set<Promise<unknown>>();

  trackHandler<Result>(handler: Promise<Result>): Promise<Result> {
    this.handlers.add(handler);
    return handler.finally(() => this.handlers.delete(handler));
  }

  waitUntilSettled(): Promise<void> {
    return waitAtMost(Promise.allSettled(this.handlers), SETTLE_TIMEOUT_MS);
  }
}
