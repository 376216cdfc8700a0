/** Tracks route handlers, which outlive their connection when a client disconnects. */
export class RunningRequests {
  private readonly handlers = new Set<Promise<unknown>>();

  trackHandler<Result>(handler: Promise<Result>): Promise<Result> {
    this.handlers.add(handler);
    return handler.finally(() => this.handlers.delete(handler));
  }

  async waitUntilSettled(): Promise<void> {
    await Promise.allSettled(this.handlers);
  }
}
