import { LIMITS } from '@stammweg/domain';
import { getErrorMessage, hasErrorCode } from '../../api/hub-errors';
import { runWithIdleTimeout } from '../../api/idle-timeout';
import type { Unsubscribe } from '../../device/service-adapters';
import type { ServiceContext } from '../service-context';
import type { UserValueStore } from '../user-value-store';
import { AdaptiveLimit } from './adaptive-limit';
import { runLongPoll } from './long-poll';
import type { PolledPage } from './polled-page';
import { RetryTimer } from './retry-timer';
import {
  classifyFailure,
  createSyncLogStore,
  prependLogEntry,
  type SyncCounts,
  type SyncLogEntry,
} from './sync-log';
import { SyncRun } from './sync-run';
import { createSyncStatusStore, readStoredSyncStatus, type PullProgress } from './sync-status';

/** Ends a run that hangs outside a request. It exceeds a request, its token refresh and its repetition. */
const STALL_TIMEOUT_MS = 90_000;

/** Decides when to sync. It never consults the connectivity hint before trying, because that can be stale. */
export class SyncEngine {
  readonly status = createSyncStatusStore();
  readonly log: UserValueStore<SyncLogEntry[]>;
  private readonly context: ServiceContext;
  private readonly onAccountDeactivated: () => void;
  private readonly limits = {
    batchSize: new AdaptiveLimit(LIMITS.maxSyncItems),
    pageSize: new AdaptiveLimit(LIMITS.maxSyncPageSize),
  };
  private readonly retryTimer = new RetryTimer(() => void this.requestSync());
  /** Null while the engine is stopped. */
  private engineController: AbortController | null = null;
  private pollController: AbortController | null = null;
  private subscriptions: Unsubscribe[] = [];
  private lastRun: Promise<void> = Promise.resolve();
  private isRunWaiting = false;
  private isForeground = false;

  constructor(context: ServiceContext, onAccountDeactivated: () => void) {
    this.context = context;
    this.onAccountDeactivated = onAccountDeactivated;
    this.log = createSyncLogStore(context.adapters.settingsStore);
  }

  startSyncing(): void {
    this.stopSyncing();
    this.engineController = new AbortController();
    const { subscribeToConnectivity, subscribeToForeground } = this.context.adapters;
    void this.requestSync();
    this.subscriptions = [
      subscribeToConnectivity((isConnected) => this.handleConnectivity(isConnected)),
      subscribeToForeground((isForeground) => this.handleForeground(isForeground)),
    ];
  }

  stopSyncing(): void {
    for (const unsubscribe of this.subscriptions) unsubscribe();
    this.subscriptions = [];
    this.engineController?.abort();
    this.engineController = null;
    this.stopLongPoll();
    this.retryTimer.resetBackoff();
  }

  /** Resolves when a run that began after this call has ended. Calls during a run share the next one. */
  readonly requestSync = (): Promise<void> => {
    if (!this.isRunWaiting) {
      this.isRunWaiting = true;
      this.lastRun = this.lastRun.then(() => {
        this.isRunWaiting = false;
        return this.runSync();
      });
    }
    return this.lastRun;
  };

  /** Resolves when the runs that have been requested so far have ended. */
  readonly waitUntilIdle = (): Promise<void> => this.lastRun;

  async refreshStatus(): Promise<void> {
    this.status.setState(await this.context.database.read(readStoredSyncStatus));
  }

  /** Never shared with `requestSync`, whose callers expect an answer that the hub gives after their call. */
  private readonly syncFromPage = (page: PolledPage): Promise<void> => {
    this.lastRun = this.lastRun.then(() => this.runSync(page));
    return this.lastRun;
  };

  private handleConnectivity(isConnected: boolean): void {
    this.status.setState({ isOnline: isConnected });
    if (!isConnected) return;
    // A poll that was opened on the previous network would only run into its timeout.
    this.stopLongPoll();
    this.retryTimer.resetBackoff();
    void this.requestSync();
  }

  private handleForeground(isForeground: boolean): void {
    this.isForeground = isForeground;
    if (isForeground) void this.requestSync();
    else this.stopLongPoll();
  }

  /** Returns whether items were deferred. */
  private executeWithWatchdog(
    signal: AbortSignal,
    counts: SyncCounts,
    polledPage?: PolledPage,
  ): Promise<boolean> {
    const onPageStored = (pullProgress: PullProgress | null): void =>
      this.status.setState({ isOnline: true, pullProgress });
    const createTimeoutError = (): Error => new Error(`Sync made no progress for ${STALL_TIMEOUT_MS} ms`);
    return runWithIdleTimeout(
      { timeoutMs: STALL_TIMEOUT_MS, createTimeoutError, signal },
      async (control) => {
        const run = new SyncRun(this.context, { ...control, limits: this.limits, counts, onPageStored });
        await run.executeRun(polledPage);
        await this.refreshStatus();
        return run.deferredItemIds.size > 0;
      },
    );
  }

  private async runSync(polledPage?: PolledPage): Promise<void> {
    if (!this.engineController) return;
    const { signal } = this.engineController;
    const counts: SyncCounts = {
      sentCount: 0,
      photoCount: 0,
      receivedCount: 0,
      rejectedCount: 0,
      conflictCount: 0,
    };
    this.status.setState({ isSyncing: true });
    try {
      const hasDeferredItems = await this.executeWithWatchdog(signal, counts, polledPage);
      if (hasDeferredItems) this.retryTimer.scheduleRetry();
      else this.retryTimer.resetBackoff();
      this.status.setState({ lastFailure: null });
      this.appendToLog({ ...counts, failure: null, detail: null });
      this.startLongPoll();
    } catch (error) {
      if (signal.aborted) return;
      // A link that carried part of a backlog is worth trying again soon.
      if (counts.sentCount + counts.photoCount + counts.receivedCount > 0) this.retryTimer.resetBackoff();
      this.appendToLog({ ...counts, failure: classifyFailure(error), detail: getErrorMessage(error) });
      this.handleFailure(error);
    } finally {
      this.status.setState({ isSyncing: false, pullProgress: null });
    }
  }

  private handleFailure(error: unknown): void {
    const lastFailure = classifyFailure(error);
    this.status.setState({ lastFailure });
    if (lastFailure !== 'deviceError') this.status.setState({ isOnline: lastFailure === 'hubError' });
    this.stopLongPoll();
    this.retryTimer.scheduleRetry();
    if (hasErrorCode(error, 'accountDeactivated')) this.onAccountDeactivated();
  }

  private appendToLog(outcome: Omit<SyncLogEntry, 'id' | 'at'>): void {
    const { createId, getCurrentTime } = this.context.adapters;
    this.log.updateValue((log) =>
      prependLogEntry(log, { ...outcome, id: createId(), at: getCurrentTime().toISOString() }),
    );
  }

  private startLongPoll(): void {
    if (!this.engineController || !this.isForeground || this.pollController) return;
    this.pollController = new AbortController();
    const { signal } = this.pollController;
    const { requestSync, syncFromPage, waitUntilIdle } = this;
    runLongPoll(this.context, { signal, requestSync, syncFromPage, waitUntilIdle }).catch(
      (error: unknown) => {
        if (!signal.aborted) this.handleFailure(error);
      },
    );
  }

  private stopLongPoll(): void {
    this.pollController?.abort();
    this.pollController = null;
  }
}
