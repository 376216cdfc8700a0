import { isOrderChange, type Change, type OutboxItem, type SyncItemResult } from '@stammweg/domain';
import { Tally } from './tally';

/** Returns what tells a generated change from every other of its kind on the same order, if anything does. */
function getChangeMarker(change: Change) {
  if ('note' in change) return change.note;
  if (change.kind === 'addNote') return change.text;
  if (change.kind === 'addPhoto') return change.position?.lat;
  if (change.kind === 'splitOrder') return change.parts[0].id;
  if (change.kind === 'saveHarvestReport') return change.report.note;
  return '';
}

/** The key is the same before and after the device has filled in ids and delivery numbers. */
function buildChangeKey(userId: string, change: Change) {
  const subjectId = isOrderChange(change) ? change.orderId : change.locationId;
  return [change.kind, subjectId, userId, getChangeMarker(change)].join(' ');
}

/** What the users did and what the hub answered, recorded outside the devices' own bookkeeping. */
export class ChangeLedger {
  readonly changesByKey = new Map<string, { userId: string; change: Change }>();
  readonly submitted = new Tally();
  /** The app was killed during the save, so the change may or may not have been stored. */
  readonly interrupted = new Tally();
  /** Deleted with its draft, merged into it, discarded or replaced, each by its author. */
  readonly withdrawn = new Tally();
  /** The hub's first final answer to each item id, including answers that were dropped on the way. */
  readonly answers = new Map<string, { key: string; result: SyncItemResult }>();
  readonly changedAnswers: string[] = [];
  /** The exchange accepts that the hub answered with 200. */
  readonly claims: { orderId: string; haulierId: string | null }[] = [];
  private markerCount = 0;

  takeMarkerNumber() {
    return ++this.markerCount;
  }

  recordChanges(
    outcome: 'submitted' | 'interrupted' | 'withdrawn',
    userId: string,
    changes: readonly Change[],
  ) {
    for (const change of changes) {
      const key = buildChangeKey(userId, change);
      this.changesByKey.set(key, { userId, change });
      this[outcome].addCount(key);
    }
  }

  recordAnswers(userId: string, items: readonly OutboxItem[], results: readonly SyncItemResult[]) {
    for (const [index, result] of results.entries()) {
      if (result.status === 'rejected' && result.reason.code === 'blockedByEarlierItem') continue;
      const key = buildChangeKey(userId, items[index].payload);
      const firstResult = this.answers.get(result.id)?.result;
      if (!firstResult) this.answers.set(result.id, { key, result });
      else if (firstResult.status !== result.status)
        this.changedAnswers.push(`${key}: ${firstResult.status}, then ${result.status}`);
    }
  }
}
