import type { MasterResponse, OutboxItem, SyncItemResult, SyncResponse } from '@stammweg/domain';
import { getErrorMessage, hasErrorCode, isContentRejection } from '../../api/hub-errors';
import { assertNotAborted, type TaskControl } from '../../api/idle-timeout';
import { readState, requireUser } from '../../db/device-state';
import { listOutboxItems, recordFailedAttempt, saveItemResults } from '../../db/outbox';
import type { SqlSession } from '../../db/sql-session';
import { runInBackground } from '../background-task';
import { projectChanges } from '../outbox/projection';
import { deleteOrphanedPhotos } from '../photo-storage';
import type { ServiceContext } from '../service-context';
import { confirmPreferences, readPendingPreferences } from '../session/preferences';
import type { BatchLimit } from './batch-limit';
import { isFinalResult, storePage } from './page-storage';
import { convertToRejection, uploadPhoto } from './photo-upload';
import { readSendQueue } from './send-queue';
import { classifyFailure, type SyncCounts } from './sync-log';
import type { PullProgress } from './sync-status';

interface SyncRunOptions extends TaskControl {
  batchLimit: BatchLimit;
  /** Incremented as the run proceeds, so that a failed run reports what it did achieve. */
  counts: SyncCounts;
  onPageStored: (pullProgress: PullProgress | null) => void;
}

const COUNT_BY_RESULT_STATUS = { ok: 'sentCount', conflict: 'conflictCount', rejected: 'rejectedCount' } as const;

/** One sync: sends all that can be sent, and pulls to the end of the feed. It throws at the first failure. */
export class SyncRun {
  private readonly context: ServiceContext;
  private readonly options: SyncRunOptions;

  constructor(context: ServiceContext, options: SyncRunOptions) {
    this.context = context;
    this.options = options;
  }

  async executeRun(): Promise<void> {
    const { database } = this.context;
    let queue = await database.read(readSendQueue);
    let needsPull = true;
    while (needsPull || queue.itemIds.length > 0) {
      await this.sendBatch(queue.itemIds.slice(0, this.options.batchLimit.itemCount));
      queue = await database.read(readSendQueue);
      needsPull = false;
      // The queue is read again after each photo, so that a new small item never waits for more than one.
      while (queue.itemIds.length === 0 && queue.photoItemIds[0] !== undefined) {
        await this.sendPhoto(queue.photoItemIds[0]);
        queue = await database.read(readSendQueue);
        needsPull = true;
      }
    }
    this.options.batchLimit.resetLimit();
    await this.sendPreferences();
    await deleteOrphanedPhotos(this.context);
  }

  /** An aborted run must not write: another user may have signed in, or the cache may have been cleared. */
  private writeUnlessAborted(task: (sql: SqlSession) => Promise<void>): Promise<void> {
    return this.context.database.write((sql) => {
      assertNotAborted(this.options.signal);
      this.options.reportProgress();
      return task(sql);
    });
  }

  private async sendBatch(itemIds: readonly string[]): Promise<void> {
    const { adapters, database, hub } = this.context;
    const { batchLimit, signal } = this.options;
    const { masterStamp, ...request } = await database.read(async (sql) => ({
      masterStamp: await readState(sql, 'masterStamp'),
      cursor: await readState(sql, 'cursor'),
      items: await listOutboxItems(sql, itemIds),
    }));
    const startTime = adapters.getCurrentTime().getTime();
    let response: SyncResponse;
    try {
      response = await hub.syncOrders(request, signal);
    } catch (error) {
      return this.handleBatchError(request.items, error);
    }
    batchLimit.recordSuccess(adapters.getCurrentTime().getTime() - startTime);
    await this.storePages(response, masterStamp);
  }

  /** Returns normally if the next batch can be sent at once, and rethrows `error` otherwise. */
  private async handleBatchError(items: readonly OutboxItem[], error: unknown): Promise<void> {
    const { batchLimit } = this.options;
    const [firstItem] = items;
    if (!firstItem) throw error;
    if (isContentRejection(error) && error.field !== 'cursor') {
      // The hub refused the request as a whole, so halving isolates the item that caused it.
      if (items.length > 1) return batchLimit.halveLimit(items.length);
      this.options.counts.rejectedCount += 1;
      return this.storeResult(firstItem, { id: firstItem.id, status: 'rejected', reason: convertToRejection(error) });
    }
    if (hasErrorCode(error, 'payloadTooLarge') && items.length > 1) return batchLimit.halveMaximum(items.length);
    if (classifyFailure(error) === 'timeout') batchLimit.halveLimit(items.length);
    await this.recordAttempt(items, error);
    throw error;
  }

  /** Stores `firstResponse` and the pages after it. Each is fetched while its predecessor is being stored. */
  private async storePages(firstResponse: SyncResponse, storedMasterStamp: string | null): Promise<void> {
    const { adapters, hub } = this.context;
    let masterStamp = storedMasterStamp;
    let response: SyncResponse | null = firstResponse;
    while (response) {
      const nextResponse: Promise<SyncResponse | null> =
        response.remainingCount > 0 ? hub.syncOrders({ cursor: response.cursor, items: [] }, this.options.signal) : Promise.resolve(null);
      // Its rejection is handled below, or is irrelevant because storing failed first.
      runInBackground(nextResponse);

      const master = await this.fetchMasterIfStale(response, masterStamp);
      const page = { response, master, now: adapters.getCurrentTime().toISOString() };
      await this.writeUnlessAborted((sql) => storePage(sql, page));
      this.reportPage(response);
      masterStamp = master?.stamp ?? masterStamp;
      response = await nextResponse;
    }
  }

  private async fetchMasterIfStale(response: SyncResponse, masterStamp: string | null): Promise<MasterResponse | null> {
    const since = response.reset ? null : masterStamp;
    if (since !== null && response.masterStamp <= since) return null;
    return this.context.hub.fetchMasterData(since, this.options.signal);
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
