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
  return {
    async writePush({ rawItems, caller, restoredAt }) {
      const items = rawItems.map(validateItem);
      const results = await pushItems(context, queue, { caller, items, blockedOrderIds: [], restoredAt });
      return { results, hasLocationChange: hasLocationChange(items) };
    },
  };
}
