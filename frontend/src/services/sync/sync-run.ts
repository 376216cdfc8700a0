import type { OutboxItem, SyncItemResult, SyncResponse } from '@stammweg/domain';
import { getErrorMessage, hasErrorCode, isContentRejection } from '../../api/hub-errors';
import { assertNotAborted, type TaskControl } from '../../api/idle-timeout';
import { deleteCachedData } from '../../db/cached-data';
import { deleteState, readState, requireUser } from '../../db/device-state';
import { listOutboxItems, recordFailedAttempt, requeueSentEntries, saveItemResults } from '../../db/outbox';
import type { SqlSession } from '../../db/sql-session';
import { runInBackground } from '../background-task';
import { projectChanges, projectOutbox } from '../outbox/projection';
import { deleteOrphanedPhotos } from '../photo-storage';
import type { ServiceContext } from '../service-context';
import { confirmPreferences, readPendingPreferences } from '../session/preferences';
import type { AdaptiveLimit } from './adaptive-limit';
import { isCursorRejection, wasHubRestoredSince } from './cursor-checks';
import { convertToRejection, isFinalResult, listDeferredItemIds } from './item-results';
import { MasterPull } from './master-pull';
import { storePage } from './page-storage';
import { uploadPhoto } from './photo-upload';
import { canStorePolledPage, type PolledPage } from './polled-page';
import { readSendQueue, type SendQueue } from './send-queue';
import { classifyFailure, type SyncCounts } from './sync-log';
import type { PullProgress } from './sync-status';

interface SyncRunOptions extends TaskControl {
  limits: { batchSize: AdaptiveLimit; pageSize: AdaptiveLimit };
  /** Incremented as the run proceeds, so that a failed run reports what it did achieve. */
  counts: SyncCounts;
  onPageStored: (pullProgress: PullProgress | null) => void;
}

const COUNT_BY_RESULT_STATUS = {
  ok: 'sentCount',
  conflict: 'conflictCount',
  rejected: 'rejectedCount',
} as const;

/** One sync: sends all that can be sent, and pulls to the end of the feed. It throws at the first failure. */
export class SyncRun {
  /** Items that a restored hub cannot process until another device has resent their order. */
  readonly deferredItemIds = new Set<string>();
  private readonly context: ServiceContext;
  private readonly options: SyncRunOptions;

  constructor(context: ServiceContext, options: SyncRunOptions) {
    this.context = context;
    this.options = options;
  }

  /** `polledPage` replaces the first request, unless it is outdated. */
  async executeRun(polledPage?: PolledPage): Promise<void> {
    const { batchSize, pageSize } = this.options.limits;
    await this.checkPreviousCursor();
    let needsPull = !(polledPage && (await this.storePolledPage(polledPage)));
    let queue = await this.readQueue();
    while (needsPull || queue.itemIds.length > 0 || queue.photoItemIds.length > 0) {
      needsPull = !(await this.sendBatch(queue.itemIds.slice(0, batchSize.value)));
      queue = await this.readQueue();
      // The queue is read again after each photo, so that a new small item never waits for more than one.
      while (queue.itemIds.length === 0 && queue.photoItemIds[0] !== undefined) {
        await this.sendPhoto(queue.photoItemIds[0]);
        queue = await this.readQueue();
        needsPull = true;
      }
    }
    batchSize.restoreMaximum();
    pageSize.restoreMaximum();
    await this.sendPreferences();
    await deleteOrphanedPhotos(this.context);
  }

  private async checkPreviousCursor(): Promise<void> {
    const cursor = await this.context.database.read((sql) => readState(sql, 'previousCursor'));
    if (cursor === null) return;
    const wasRestored = await wasHubRestoredSince(this.context.hub, cursor, this.options.signal);
    await this.writeUnlessAborted(async (sql) => {
      await deleteState(sql, ['previousCursor']);
      if (!wasRestored) return;
      await requeueSentEntries(sql);
      await projectOutbox(sql, await requireUser(sql));
    });
  }

  /** Returns false if the page is outdated. */
  private async storePolledPage(page: PolledPage): Promise<boolean> {
    const { database, hub } = this.context;
    if (!(await database.read((sql) => canStorePolledPage(sql, page)))) return false;
    const masterStamp = await database.read((sql) => readState(sql, 'masterStamp'));
    await this.storePages(page.response, new MasterPull(hub, masterStamp, this.options.signal));
    return true;
  }

  private readQueue(): Promise<SendQueue> {
    return this.context.database.read((sql) => readSendQueue(sql, this.deferredItemIds));
  }

  /** An aborted run must not write: another user may have signed in, or the cache may have been cleared. */
  private writeUnlessAborted(task: (sql: SqlSession) => Promise<void>): Promise<void> {
    return this.context.database.write((sql) => {
      assertNotAborted(this.options.signal);
      this.options.reportProgress();
      return task(sql);
    });
  }

  /** Returns false if the hub refused the request in a way that the next one can avoid. */
  private async sendBatch(itemIds: readonly string[]): Promise<boolean> {
    const { masterStamp, cursor, items } = await this.context.database.read(async (sql) => ({
      masterStamp: await readState(sql, 'masterStamp'),
      cursor: await readState(sql, 'cursor'),
      items: await listOutboxItems(sql, itemIds),
    }));
    const masterPull = new MasterPull(this.context.hub, masterStamp, this.options.signal);
    // A refused batch is repeated in halves, and each repetition would start another download.
    if (items.length === 0) masterPull.prefetchIfMissing();
    let response: SyncResponse;
    try {
      response = await this.postSyncRequest(cursor, items);
    } catch (error) {
      await this.recoverOrRethrow(items, error);
      return false;
    }
    for (const itemId of listDeferredItemIds(response.results)) this.deferredItemIds.add(itemId);
    await this.storePages(response, masterPull);
    return true;
  }

  private async postSyncRequest(cursor: string | null, items: OutboxItem[]): Promise<SyncResponse> {
    const { adapters, hub } = this.context;
    const { batchSize, pageSize } = this.options.limits;
    const startTime = adapters.getCurrentTime().getTime();
    try {
      const response = await hub.syncOrders({ cursor, items, pageSize: pageSize.value }, this.options.signal);
      const durationMs = adapters.getCurrentTime().getTime() - startTime;
      if (items.length > 0) batchSize.recordSuccess(durationMs);
      pageSize.recordSuccess(durationMs);
      return response;
    } catch (error) {
      if (classifyFailure(error) !== 'timeout') throw error;
      if (items.length > 0) batchSize.halveLimit(items.length);
      pageSize.halveLimit(pageSize.value);
      throw error;
    }
  }

  private async recoverOrRethrow(items: readonly OutboxItem[], error: unknown): Promise<void> {
    const { batchSize } = this.options.limits;
    if (isCursorRejection(error)) return this.discardCursor();
    const [firstItem] = items;
    if (!firstItem) throw error;
    if (isContentRejection(error)) {
      // The hub refused the request as a whole, so halving isolates the item that caused it.
      if (items.length > 1) return batchSize.halveLimit(items.length);
      this.options.counts.rejectedCount += 1;
      const reason = convertToRejection(error);
      return this.storeResult(firstItem, { id: firstItem.id, status: 'rejected', reason });
    }
    if (hasErrorCode(error, 'payloadTooLarge') && items.length > 1)
      return batchSize.halveMaximum(items.length);
    await this.recordAttempt(items, error);
    throw error;
  }

  /** The confirmed state is valid only with its cursor, so the next request pulls from the beginning. */
  private discardCursor(): Promise<void> {
    return this.writeUnlessAborted(async (sql) => {
      await deleteCachedData(sql);
      await projectOutbox(sql, await requireUser(sql));
    });
  }

  /** Stores `firstResponse` and the pages after it. Each is fetched while its predecessor is being stored. */
  private async storePages(firstResponse: SyncResponse, masterPull: MasterPull): Promise<void> {
    const { adapters } = this.context;
    let response: SyncResponse | null = firstResponse;
    while (response) {
      const nextResponse: Promise<SyncResponse | null> =
        response.remainingCount > 0 ? this.postSyncRequest(response.cursor, []) : Promise.resolve(null);
      // Its rejection is handled below, or is irrelevant because storing failed first.
      runInBackground(nextResponse);

      const master = await masterPull.fetchForPage(response);
      const page = { response, master, now: adapters.getCurrentTime().toISOString() };
      await this.writeUnlessAborted((sql) => storePage(sql, page));
      this.reportPage(response);
      response = await nextResponse;
    }
  }

  private reportPage({ results, orders, removedOrderIds, remainingCount }: SyncResponse): void {
    const { counts, onPageStored } = this.options;
    for (const { status } of results.filter(isFinalResult)) counts[COUNT_BY_RESULT_STATUS[status]] += 1;
    counts.receivedCount += orders.length + removedOrderIds.length;
    const { receivedCount } = counts;
    onPageStored(remainingCount > 0 ? { receivedCount, totalCount: receivedCount + remainingCount } : null);
  }

  private async sendPhoto(itemId: string): Promise<void> {
    const [item] = await this.context.database.read((sql) => listOutboxItems(sql, [itemId]));
    if (!item) return;
    try {
      const result = await uploadPhoto(this.context, item, this.options);
      if (!isFinalResult(result)) return void this.deferredItemIds.add(item.id);
      await this.storeResult(item, result);
      this.options.counts[result.status === 'ok' ? 'photoCount' : 'rejectedCount'] += 1;
    } catch (error) {
      await this.recordAttempt([item], error);
      throw error;
    }
  }

  private async sendPreferences(): Promise<void> {
    const preferences = await this.context.database.read(readPendingPreferences);
    if (!preferences) return;
    await this.context.hub.savePreferences(preferences, this.options.signal);
    await this.writeUnlessAborted((sql) => confirmPreferences(sql, preferences));
  }

  private storeResult(item: OutboxItem, result: SyncItemResult): Promise<void> {
    return this.writeUnlessAborted(async (sql) => {
      await saveItemResults(sql, [result], this.context.adapters.getCurrentTime().toISOString());
      await projectChanges(sql, await requireUser(sql), [item.payload]);
    });
  }

  private recordAttempt(items: readonly OutboxItem[], error: unknown): Promise<void> {
    const itemIds = items.map(({ id }) => id);
    return this.writeUnlessAborted((sql) => recordFailedAttempt(sql, itemIds, getErrorMessage(error)));
  }
}
