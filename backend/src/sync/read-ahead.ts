import { isDeepStrictEqual } from 'node:util';
import { LIMITS } from '@stammweg/domain';

/** Limits memory: a page of orders with their history is 8 MB of JSON. */
const MAX_PAGE_COUNT = 2;

interface PrefetchedPage<Input, Page> {
  input: Input;
  /** Resolves to undefined if the read failed. */
  page: Promise<Page | undefined>;
  expiryTimer: NodeJS.Timeout;
}

/**
 * Reads the next page of a long pull while the device receives the last. `Input` must hold all that a page
 * depends on, because a prefetched page is used exactly if its input is unchanged.
 */
export class ReadAhead<Input, Page> {
  private readonly pagesByStreamId = new Map<string, PrefetchedPage<Input, Page>>();

  constructor(private readonly loadPage: (input: Input) => Promise<Page>) {}

  async readPage(streamId: string, input: Input): Promise<Page> {
    const prefetched = this.takePage(streamId);
    const page = prefetched && isDeepStrictEqual(prefetched.input, input) ? await prefetched.page : undefined;
    return page ?? this.loadPage(input);
  }

  /** Does nothing while `MAX_PAGE_COUNT` pages of other streams are prefetched. */
  prefetchPage(streamId: string, input: Input): void {
    this.takePage(streamId);
    if (this.pagesByStreamId.size >= MAX_PAGE_COUNT) return;
    this.pagesByStreamId.set(streamId, {
      input,
      page: this.loadPage(input).catch(() => undefined),
      expiryTimer: setTimeout(() => this.takePage(streamId), LIMITS.requestTimeoutMs).unref(),
    });
  }

  /** Removes the stream's prefetched page, and returns it. */
  takePage(streamId: string): PrefetchedPage<Input, Page> | undefined {
    const prefetched = this.pagesByStreamId.get(streamId);
    this.pagesByStreamId.delete(streamId);
    clearTimeout(prefetched?.expiryTimer);
    return prefetched;
  }
}
