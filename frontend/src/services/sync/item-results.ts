import { REJECTION_CODES, type Rejection, type SyncItemResult } from '@stammweg/domain';
import type { HubResponseError } from '../../api/hub-errors';

/** A blocked item was not processed, and stays queued. */
export function isFinalResult(result: SyncItemResult): boolean {
  return result.status !== 'rejected' || result.reason.code !== 'blockedByEarlierItem';
}

/** An item that was blocked by a rejection in its own batch is not deferred: the next batch lacks that item. */
export function listDeferredItemIds(results: readonly SyncItemResult[]): string[] {
  const unacceptedResults = results.filter(({ status }) => status === 'rejected');
  return unacceptedResults.some(isFinalResult) ? [] : unacceptedResults.map(({ id }) => id);
}

export function convertToRejection({ code, field, message }: HubResponseError): Rejection {
  return { code: REJECTION_CODES.find((knownCode) => knownCode === code) ?? 'invalidInput', field, message };
}
