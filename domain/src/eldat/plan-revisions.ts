import isDeepEqual from 'fast-deep-equal';
import type { DocumentFacts, DocumentRevision } from '../model/document';
import type { OrderAggregate } from '../model/order';
import { isEndedStatus } from '../model/status';
import { EMPTY_FACTS, listDocumentStates, type DocumentState } from './facts';
import { isWithdrawnStage, type DocumentHistory } from './history';

export type MasterFacts = Pick<DocumentFacts, 'approachMeters' | 'exitMeters' | 'masterChecksum'>;

interface RevisionInputs {
  sourceNumber: string | null;
  getMasterFacts: (state: DocumentState) => MasterFacts;
}

function diffFacts(previous: DocumentFacts, next: DocumentFacts): Partial<DocumentFacts> {
  const changedEntries = Object.entries(next).filter(
    ([key, value]) => !isDeepEqual(previous[key as keyof DocumentFacts], value),
  );
  return Object.fromEntries(changedEntries);
}

function buildRevision(
  { documentId, kind, haulierId, facts }: DocumentState,
  history: DocumentHistory,
  changedAt: string,
): DocumentRevision {
  const previous = history.findLatest(documentId);
  const sequence = (previous?.sequence ?? 0) + 1;
  // Device clocks differ, and a recipient sorts a document's statuses by time.
  const createdAt = previous && previous.createdAt > changedAt ? previous.createdAt : changedAt;
  const changes = diffFacts(previous?.facts ?? EMPTY_FACTS, facts);
  return { documentId, kind, haulierId, sequence, createdAt, changes };
}

/** No module id links a main document to the one that it replaces, so only a later time shows their sequence. */
function dateAfterReplacedDocument(
  revision: DocumentRevision,
  latestMainRevision: DocumentRevision | undefined,
): DocumentRevision {
  if (!latestMainRevision || revision.kind === 'deliveryNote') return revision;
  const { documentId, createdAt } = latestMainRevision;
  if (revision.documentId === documentId || revision.createdAt > createdAt) return revision;
  return { ...revision, createdAt: new Date(Date.parse(createdAt) + 1).toISOString() };
}

/** Ends a request or freight order that no longer applies. It keeps its last facts, so it tells nothing new. */
function findWithdrawal(
  { events }: OrderAggregate,
  states: readonly DocumentState[],
  history: DocumentHistory,
): DocumentState | null {
  const latest = history.findLatestMainRevision();
  if (!latest || isWithdrawnStage(latest.facts.stage)) return null;
  const hasSuccessor = states.some(
    ({ documentId, kind }) =>
      documentId === latest.documentId || (latest.kind === 'transportRequest' && kind === 'freightOrder'),
  );
  if (hasSuccessor) return null;
  const lastEvent = events.findLast(({ haulierId }) => haulierId === latest.haulierId);
  const stage = lastEvent?.action === 'decline' ? 'declined' : 'cancelled';
  return { ...latest, facts: { ...latest.facts, stage } };
}

/** Master data revises only the main document of an order whose work is still to be done. */
function isRevisedByMasterData({ order }: OrderAggregate, { kind, facts }: DocumentState): boolean {
  const isFinished = isEndedStatus(order.status) || order.isContainer || facts.stage === 'ended';
  return kind !== 'deliveryNote' && !isFinished;
}

/** Returns `state` with its master facts, or null if its document needs no revision. */
function findRevisedState(
  aggregate: OrderAggregate,
  state: DocumentState,
  history: DocumentHistory,
  { getMasterFacts }: RevisionInputs,
): DocumentState | null {
  const completeState = (): DocumentState => ({
    ...state,
    facts: { ...state.facts, ...getMasterFacts(state) },
  });
  const previous = history.findLatest(state.documentId);
  if (!previous) return completeState();

  const { stage, approachMeters, exitMeters, masterChecksum } = previous.facts;
  if (state.facts.stage === 'cancelled') {
    return stage === 'cancelled' ? null : { ...state, facts: { ...previous.facts, stage: 'cancelled' } };
  }
  const isPostedAgain = state.kind === 'transportRequest' && history.findLatestMainRevision() !== previous;
  const orderFacts = { ...state.facts, approachMeters, exitMeters, masterChecksum };
  if (isPostedAgain || !isDeepEqual(orderFacts, previous.facts)) return completeState();
  if (!isRevisedByMasterData(aggregate, state)) return null;

  const currentState = completeState();
  return isDeepEqual(currentState.facts, previous.facts) ? null : currentState;
}

/** A delivery note is a business record, so it keeps its driver's name when their account is erased. */
function keepDriverName(state: DocumentState, history: DocumentHistory): DocumentState {
  const { driverName } = (history.findLatest(state.documentId) ?? state).facts;
  return { ...state, facts: { ...state.facts, driverName } };
}

/** Returns the revisions that bring `history` up to `aggregate`: at most one per document. */
export function planRevisions(
  aggregate: OrderAggregate,
  history: DocumentHistory,
  inputs: RevisionInputs,
): DocumentRevision[] {
  const states = listDocumentStates(aggregate, inputs.sourceNumber).map((state) =>
    keepDriverName(state, history),
  );
  const { updatedAt } = aggregate.order;
  const withdrawnState = findWithdrawal(aggregate, states, history);
  const withdrawal = withdrawnState && buildRevision(withdrawnState, history, updatedAt);
  const latestMainRevision = withdrawal ?? history.findLatestMainRevision();
  const revisions = states
    .flatMap((state) => findRevisedState(aggregate, state, history, inputs) ?? [])
    .map((state) => dateAfterReplacedDocument(buildRevision(state, history, updatedAt), latestMainRevision));
  return withdrawal ? [withdrawal, ...revisions] : revisions;
}
