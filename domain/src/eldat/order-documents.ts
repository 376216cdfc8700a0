import type { DocumentRevision } from '../model/document';
import type { OrderAggregate } from '../model/order';
import { DocumentHistory, type RevisionSnapshot } from './history';
import { planRevisions } from './plan-revisions';

export interface OrderDocumentRevision extends RevisionSnapshot {
  /** True for the revision that the hub will make once it has the device's unsent changes. */
  isPending: boolean;
}

/** Returns the revisions that the order's own state calls for, whatever has happened to master data. */
export function listDueRevisions(
  aggregate: OrderAggregate,
  history = new DocumentHistory(aggregate.documents),
): DocumentRevision[] {
  return planRevisions(aggregate, history, {
    // A haulier cannot see the source order, but their freight order names it.
    sourceNumber: history.snapshots.at(-1)?.facts.sourceNumber ?? null,
    getMasterFacts: (state) => {
      const { approachMeters, exitMeters, masterChecksum } = (history.findLatest(state.documentId) ?? state)
        .facts;
      return { approachMeters, exitMeters, masterChecksum };
    },
  });
}

/** Returns each document of an order as its revisions, oldest first, as a device shows them. */
export function listOrderDocuments(
  aggregate: OrderAggregate,
  hasUnsentChanges: boolean,
): OrderDocumentRevision[][] {
  const history = new DocumentHistory(aggregate.documents);
  const dueRevisions = hasUnsentChanges ? listDueRevisions(aggregate, history) : [];
  const pendingSnapshots = dueRevisions.map((revision) => history.addRevision(revision));
  return history
    .listChains()
    .map((chain) =>
      chain.map((snapshot) => ({ ...snapshot, isPending: pendingSnapshots.includes(snapshot) })),
    );
}
