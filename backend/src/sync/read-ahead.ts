import { isDeepStrictEqual } from 'node:util';
import { LIMITS } from '@stammweg/domain';

/** Limits memory: a page of orders with their history is 8 MB of JSON. */
const MAX_PAGE_COUNT = 2;

interface HeldPage<Input, Page> {
  input: Input;
  /** Resolves to undefined if the read failed. */
  page: Promise<Page | undefined>;
  expiryTimer: NodeJS.Timeout;
}

/**
 * Reads the next page of a long pull while the device receives the last. `Input` must hold all that a page
 * depends on, because a held page is used exactly if its input is unchanged.
 */
export class ReadAhead<Input, Page> {
  private readonly pagesByStreamId = new Map<string, HeldPage<Input, Page>>();

  constructor(private readonly loadPage: (input: Input) => Promise<Page>) {}

  async readPage(streamId: string, input: Input): Promise<Page> {
    const heldPage = this.takeHeldPage(streamId);
    const page = heldPage && isDeepStrictEqual(heldPage.input, input) ? await heldPage.page : undefined;
    return page ?? this.loadPage(input);
  }

  /** Does nothing while `MAX_PAGE_COUNT` pages of other streams are held. */
  prefetchPage(streamId: string, input: Input): void {
    this.takeHeldPage(streamId);
    if (this.pagesByStreamId.size >= MAX_PAGE_COUNT) return;
    this.pagesByStreamId.set(streamId, {
      input,
      page: this.loadPage(input).catch(() => undefined),
      expiryTimer: setTimeout(() => this.takeHeldPage(streamId), LIMITS.requestTimeoutMs).unref(),
    });
  }

  private takeHeldPage(streamId: string): HeldPage<Input, Page> | undefined {
    const heldPage = this.pagesByStreamId.get(streamId);
    this.pagesByStreamId.delete(streamId);
    clearTimeout(heldPage?.expiryTimer);
    return heldPage;
  }
}
