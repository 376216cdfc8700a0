import type { DocumentFacts, DocumentRevision, DocumentStatus } from '../model/document';
import { EMPTY_FACTS } from './facts';

/** A revision with the complete facts that it stands for. */
export interface RevisionSnapshot extends DocumentRevision {
  facts: DocumentFacts;
  status: DocumentStatus;
}

export function isWithdrawnStage(stage: DocumentStatus): boolean {
  return stage === 'cancelled' || stage === 'declined';
}

function deriveStatus(previous: DocumentFacts | undefined, changes: Partial<DocumentFacts>): DocumentStatus {
  const stage = changes.stage ?? previous?.stage ?? EMPTY_FACTS.stage;
  if (!previous || isWithdrawnStage(previous.stage) || Object.keys(changes).length === 0) return stage;
  // An amendment takes an accepted order back to `sent`, which its haulier must see as a change.
  if (changes.stage !== undefined && changes.stage !== 'sent') return stage;
  return changes.readyForPickup ? 'released' : 'changed';
}

/** An order's revisions, replayed in the sequence in which the hub made them. */
export class DocumentHistory {
  readonly snapshots: RevisionSnapshot[] = [];
  private readonly snapshotsByDocumentId = new Map<string, RevisionSnapshot[]>();

  constructor(revisions: readonly DocumentRevision[]) {
    for (const revision of revisions) this.addRevision(revision);
  }

  addRevision(revision: DocumentRevision): RevisionSnapshot {
    const chain = this.listChain(revision.documentId);
    const previous = chain.at(-1)?.facts;
    const snapshot = {
      ...revision,
      facts: { ...EMPTY_FACTS, ...previous, ...revision.changes },
      status: deriveStatus(previous, revision.changes),
    };
    this.snapshots.push(snapshot);
    this.snapshotsByDocumentId.set(revision.documentId, [...chain, snapshot]);
    return snapshot;
  }

  /** Returns one document's revisions, oldest first. */
  listChain(documentId: string): RevisionSnapshot[] {
    return this.snapshotsByDocumentId.get(documentId) ?? [];
  }

  /** Returns each document's revisions, in the sequence in which the documents began. */
  listChains(): RevisionSnapshot[][] {
    return [...this.snapshotsByDocumentId.values()];
  }

  findLatest(documentId: string): RevisionSnapshot | undefined {
    return this.listChain(documentId).at(-1);
  }

  /** Returns the newest revision that is not of a delivery note. */
  findLatestMainRevision(): RevisionSnapshot | undefined {
    return this.snapshots.findLast(({ kind }) => kind !== 'deliveryNote');
  }
}
