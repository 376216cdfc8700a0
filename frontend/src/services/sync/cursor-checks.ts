import type { HubClient } from '../../api/hub-client';
import { isContentRejection } from '../../api/hub-errors';

export function isCursorRejection(error: unknown): boolean {
  return isContentRejection(error) && error.field === 'cursor';
}

/** A cursor that the hub cannot read counts as a restore, because resending is always harmless. */
export async function wasHubRestoredSince(
  hub: HubClient,
  cursor: string,
  signal: AbortSignal,
): Promise<boolean> {
  try {
    const { reset } = await hub.syncOrders({ cursor, items: [], pageSize: 1 }, signal);
    return reset === 'hubRestored';
  } catch (error) {
    if (isCursorRejection(error)) return true;
    throw error;
  }
}
