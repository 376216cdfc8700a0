import type { MasterResponse, SyncResponse } from '@stammweg/domain';
import type { HubClient } from '../../api/hub-client';

/** Fetches the master data that the successive pages of one pull need. */
export class MasterPull {
  private readonly fetchMasterData: (since: string | null) => Promise<MasterResponse>;
  private stamp: string | null;
  private initialMaster: Promise<MasterResponse | null> | null = null;

  constructor(hub: HubClient, storedStamp: string | null, signal: AbortSignal) {
    this.fetchMasterData = (since) => hub.fetchMasterData(since, signal);
    this.stamp = storedStamp;
  }

  /** Lets a device without master data fetch it concurrently with its first page. */
  prefetchIfMissing(): void {
    if (this.stamp === null) this.initialMaster = this.fetchMasterData(null).catch(() => null);
  }

  /** Returns what must be stored with `page`, or null if the device's master data is current. */
  async fetchForPage(page: SyncResponse): Promise<MasterResponse | null> {
    const since = page.reset ? null : this.stamp;
    if (since !== null && page.masterStamp <= since) return null;

    const initialMaster = await this.initialMaster;
    this.initialMaster = null;
    const isInitialCurrent = initialMaster !== null && page.masterStamp <= initialMaster.stamp;
    const master = isInitialCurrent ? initialMaster : await this.fetchMasterData(since);
    this.stamp = master.stamp;
    return master;
  }
}
