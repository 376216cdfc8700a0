import type { OrderAggregate } from '../model/order';
import { DocumentHistory, type RevisionSnapshot } from './history';
import { planRevisions, type RevisionInputs } from './plan-revisions';
import { measureSiteRoutes, type DocumentMasterLookup } from './resolve-content';

export interface OrderDocumentRevision extends RevisionSnapshot {
  /** True for the revision that the hub will make once it has the device's unsent changes. */
  isPending: boolean;
}

/** Returns each document of an order as its revisions, oldest first, as a device shows them. */
export function listOrderDocuments(
  aggregate: OrderAggregate,
  master: DocumentMasterLookup,
): OrderDocumentRevision[][] {
  const history = new DocumentHistory(aggregate.documents);
  const inputs: RevisionInputs = {
    // A haulier cannot see the source order, but their freight order names it.
    sourceNumber: history.snapshots.at(-1)?.facts.sourceNumber ?? null,
    getMasterFacts: (state) => {
      const { approachMeters, exitMeters, masterChecksum } = history.findLatest(state.documentId)?.facts ?? {
        ...measureSiteRoutes(state, master),
        masterChecksum: null,
      };
      return { approachMeters, exitMeters, masterChecksum };
    },
  };
  const pendingSnapshots = planRevisions(aggregate, history, inputs).map((revision) =>
    history.addRevision(revision),
  );
  return history
    .listChains()
    .map((chain) =>
      chain.map((snapshot) => ({ ...snapshot, isPending: pendingSnapshots.includes(snapshot) })),
    );
}
