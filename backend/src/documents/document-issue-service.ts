import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import type { OrderAggregate, OrderWorkingSet } from '@stammweg/domain';
import {
  attachRevisions,
  issueRevisions,
  listDueRevisions,
  listMasterQuotations,
  loadDocumentMaster,
  writeEldatFile,
  type DocumentMasterLookup,
} from '@stammweg/domain/eldat';
import type { Transaction } from '../common/database';
import { enqueueJobs } from '../common/jobs';
import type { StatementBatch } from '../common/statement-batch';
import { MAX_MAIL_ATTEMPTS } from '../mail/mail-service';
import type { OrderWrite } from '../orders/order-write';
import { addChildStatements, toWritableTable } from '../orders/order-write-repository';
import { addDocumentInserts, createMasterSource } from './document-repository';
import { TRANSMISSIONS_TABLE } from './document-tables';

/** Declared here, because the job itself writes orders and so depends on this module. */
export const SEND_DOCUMENT_JOB = { name: 'sendDocument', maxAttempts: MAX_MAIL_ATTEMPTS };

export interface SendDocumentPayload {
  orderId: string;
  transmissionId: string;
}

interface DocumentInputs {
  /** Holds only the writes that may need a revision. */
  statesByWrite: Map<OrderWrite, OrderAggregate[]>;
  orders: OrderWorkingSet;
  master: DocumentMasterLookup;
}

/** In a large write, PostgreSQL stores one chunk while the next is made, and other requests run in between. */
const ORDERS_PER_CHUNK = 50;

const WRITABLE_TRANSMISSIONS_TABLE = toWritableTable({
  ...TRANSMISSIONS_TABLE,
  listRows: ({ transmissions }) => transmissions,
});

function listNewTransmissions({ before, after }: OrderWrite): SendDocumentPayload[] {
  return after.transmissions
    .slice(before?.transmissions.length)
    .map(({ id, orderId }) => ({ orderId, transmissionId: id }));
}

/** Spares notes, photos and the like the queries for master data. A document is brought up to date before it is sent. */
function mayNeedRevision(write: OrderWrite, orders: OrderWorkingSet): boolean {
  const hasLocationChanged = write.before === write.after;
  if (hasLocationChanged || listNewTransmissions(write).length > 0) return true;
  return orders.listWrittenStates(write.after.order.id).some((state) => listDueRevisions(state).length > 0);
}

/** A changed location leaves the order's `updatedAt` as it is, but its revision is dated now. */
function listStates({ before, after }: OrderWrite, orders: OrderWorkingSet): OrderAggregate[] {
  if (before !== after) return orders.listWrittenStates(after.order.id);
  return [{ ...after, order: { ...after.order, updatedAt: new Date().toISOString() } }];
}

export async function loadDocumentInputs(
  transaction: Transaction,
  writes: readonly OrderWrite[],
  orders: OrderWorkingSet,
): Promise<DocumentInputs> {
  const dueWrites = writes.filter((write) => mayNeedRevision(write, orders));
  const statesByWrite = new Map(dueWrites.map((write) => [write, listStates(write, orders)]));
  const quotations = [...statesByWrite.values()].flat().flatMap(listMasterQuotations);
  const master = await loadDocumentMaster(quotations, createMasterSource(transaction));
  return { statesByWrite, orders, master };
}

/** Adds the revisions that `write` calls for to `statements`, and returns the write with them. */
function issueDocuments(statements: StatementBatch, write: OrderWrite, inputs: DocumentInputs): OrderWrite {
  const states = inputs.statesByWrite.get(write);
  if (!states) return write;
  const { before, after } = write;
  const issued = issueRevisions(states, inputs);
  const documents = issued.map(({ revision, status, content, envelope }, index) => ({
    orderId: after.order.id,
    sortIndex: after.documents.length + index,
    revision,
    status,
    content,
    eldatText: writeEldatFile(content, envelope),
  }));
  addDocumentInserts(statements, documents);
  return { before, after: attachRevisions(after, issued) };
}

/** Adds the documents that follow from `writes`, and the transmissions of those that users send on. */
export async function addDocumentStatements(
  statements: StatementBatch,
  writes: readonly OrderWrite[],
  inputs: DocumentInputs,
): Promise<void> {
  const completedWrites: OrderWrite[] = [];
  for (const write of writes) {
    completedWrites.push(issueDocuments(statements, write, inputs));
    if (completedWrites.length % ORDERS_PER_CHUNK > 0) continue;
    statements.sendStatements();
    await yieldToEventLoop();
  }
  addChildStatements(statements, WRITABLE_TRANSMISSIONS_TABLE, completedWrites);
}

export function queueDocumentMail(transaction: Transaction, writes: readonly OrderWrite[]): Promise<void> {
  const jobRequests = writes.flatMap((write) => {
    const { number } = write.after.order;
    return listNewTransmissions(write).map((payload) => ({ payload, flags: number ? [number] : [] }));
  });
  return enqueueJobs(transaction, SEND_DOCUMENT_JOB, jobRequests);
}
