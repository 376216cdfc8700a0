import type { DocumentRevision, DocumentStatus } from '../model/document';
import type { Order, OrderAggregate } from '../model/order';
import type { OrderLookup } from '../rules/context';
import type { DocumentContent } from './content';
import { calculateChecksum, deriveUuid } from './derived-id';
import type { DocumentEnvelope } from './envelope';
import type { DocumentState } from './facts';
import { DocumentHistory, type RevisionSnapshot } from './history';
import type { DocumentMasterLookup } from './master-lookup';
import { planRevisions, type MasterFacts } from './plan-revisions';
import { measureSiteRoutes, resolveDocumentContent } from './resolve-content';

/** A new revision, with all that its file is written from. */
interface IssuedRevision {
  revision: DocumentRevision;
  status: DocumentStatus;
  content: DocumentContent;
  envelope: DocumentEnvelope;
}

interface IssueContext {
  /** Holds the order's parents and source. */
  orders: Pick<OrderLookup, 'getOrder'>;
  master: DocumentMasterLookup;
}

/** The process begins with the partner's file, or else with the first order of the family. */
function findProcessId(order: Order, context: IssueContext): string {
  const ancestorId = order.parentOrderId ?? order.sourceOrderId;
  const ancestor = ancestorId !== null && order.type === 'transport' && context.orders.getOrder(ancestorId);
  return order.importReference?.processId ?? (ancestor ? findProcessId(ancestor.order, context) : order.id);
}

/** Includes `createdAt`, so that a hub restored from a backup never gives one id to two contents. */
function deriveModuleId(orderId: string, { documentId, sequence, createdAt }: DocumentRevision): string {
  return deriveUuid('module', orderId, documentId, sequence, createdAt);
}

/** A freight order's first revision continues the request, which names no haulier. */
function findPredecessor(snapshot: RevisionSnapshot, history: DocumentHistory): RevisionSnapshot | undefined {
  if (snapshot.sequence > 1) return history.listChain(snapshot.documentId).at(-2);
  if (snapshot.kind !== 'freightOrder') return undefined;
  return history.snapshots.findLast(({ kind }) => kind === 'transportRequest');
}

function buildEnvelope(
  order: Order,
  snapshot: RevisionSnapshot,
  history: DocumentHistory,
  context: IssueContext,
): DocumentEnvelope {
  const predecessor = findPredecessor(snapshot, history);
  return {
    processId: findProcessId(order, context),
    moduleId: deriveModuleId(order.id, snapshot),
    previousModuleId: predecessor ? deriveModuleId(order.id, predecessor) : null,
    statuses: history
      .listChain(snapshot.documentId)
      .map(({ status, createdAt }) => ({ status, at: createdAt })),
  };
}

function buildMasterFacts(state: DocumentState, order: Order, master: DocumentMasterLookup): MasterFacts {
  const routeFacts = measureSiteRoutes(state, master);
  const content = resolveDocumentContent(
    { ...state, facts: { ...state.facts, ...routeFacts } },
    order,
    master,
  );
  const { client, haulier, certificate, contact, site, destination, approachRoute, exitRoute, items } =
    content;
  const articles = items.map((item) => [
    item.articleName,
    item.species,
    item.grade,
    item.use,
    item.quality,
    item.tonneBasis,
  ]);
  const quotedValues = [
    client,
    haulier,
    certificate,
    contact,
    site,
    destination,
    approachRoute,
    exitRoute,
    articles,
  ];
  return { ...routeFacts, masterChecksum: calculateChecksum(quotedValues) };
}

/**
 * Makes the revisions for one order's successive `states` in a transaction, so that every change in a batch
 * gets its own. Only the last state has the numbers that the hub assigned.
 */
export function issueRevisions(states: readonly OrderAggregate[], context: IssueContext): IssuedRevision[] {
  const finalState = states.at(-1);
  if (!finalState) return [];
  const { order } = finalState;
  const history = new DocumentHistory(finalState.documents);
  const source = order.sourceOrderId === null ? undefined : context.orders.getOrder(order.sourceOrderId);
  const inputs = {
    sourceNumber: source?.order.number ?? null,
    getMasterFacts: (state: DocumentState) => buildMasterFacts(state, order, context.master),
  };

  return states.flatMap((state) => {
    const numberedOrder = {
      ...state.order,
      deliveryNumber: state.order.deliveryNumber ?? order.deliveryNumber,
    };
    return planRevisions({ ...state, order: numberedOrder }, history, inputs).map((revision) => {
      const snapshot = history.addRevision(revision);
      const content = resolveDocumentContent(snapshot, order, context.master);
      return {
        revision,
        status: snapshot.status,
        content,
        envelope: buildEnvelope(order, snapshot, history, context),
      };
    });
  });
}

/** Adds the `issued` revisions, and fixes which revision each transmission of "the newest" stands for. */
export function attachRevisions(
  aggregate: OrderAggregate,
  issued: readonly IssuedRevision[],
): OrderAggregate {
  const documents = [...aggregate.documents, ...issued.map(({ revision }) => revision)];
  const transmissions = aggregate.transmissions.map((transmission) => {
    if (transmission.sequence !== null) return transmission;
    const latest = documents.findLast(({ documentId }) => documentId === transmission.documentId);
    return { ...transmission, sequence: latest?.sequence ?? null };
  });
  return { ...aggregate, documents, transmissions };
}
