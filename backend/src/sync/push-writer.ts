import type { SyncItemResult } from '@stammweg/domain';
import type { DatabaseContext } from '../common/database-context';
import { createPushQueue, pushItems } from './push-service';
import type { Push } from './push-write-service';
import { hasLocationChange, validateItem } from './received-item';

/** Plain data, like `PushResult`, because both are copied between threads. */
export interface PushRequest extends Pick<Push, 'caller' | 'restoredAt'> {
  rawItems: { id: string }[];
}

export interface PushResult {
  results: SyncItemResult[];
  hasLocationChange: boolean;
}

export interface PushWriter {
  /** Validates and stores the items. Rejects if they must stay in the device's outbox. */
  writePush(request: PushRequest): Promise<PushResult>;
  stop?(): Promise<void>;
}

/** Writes pushes on the calling thread. */
export function createPushWriter(context: DatabaseContext): PushWriter {
  const queue = createPushQueue(context);
  let previousLocationPush: Promise<unknown> = Promise.resolve();

  /** One at a time, or those that wait for the master clock during an import would exhaust the pool. */
  function writeLocationPush(push: Push): Promise<SyncItemResult[]> {
    const results = previousLocationPush.then(() => pushItems(context, queue, push));
    previousLocationPush = results.catch(() => undefined);
    return results;
  }

  return {
    async writePush({ rawItems, caller, restoredAt }) {
      const push: Push = { caller, items: rawItems.map(validateItem), blockedOrderIds: [], restoredAt };
      return hasLocationChange(push.items)
        ? { results: await writeLocationPush(push), hasLocationChange: true }
        : { results: await pushItems(context, queue, push), hasLocationChange: false };
    },
  };
}
