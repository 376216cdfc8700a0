import type { OrderAggregate, OrderWorkingSet } from '@stammweg/domain';
import {
  attachRevisions,
  issueRevisions,
  listDueRevisions,
  listMasterQuotations,
  loadDocumentMaster,
  writeEldatFile,
} from '@stammweg/domain/eldat';
import type { Transaction } from '../common/database';
import { enqueueJobs } from '../common/jobs';
import type { StatementBatch } from '../common/statement-batch';
import { MAX_MAIL_ATTEMPTS } from '../mail/mail-service';
import type { OrderWrite } from '../orders/order-write';
import { addChildStatements, toWritableTable } from '../orders/order-write-repository';
import { addDocumentInserts, createMasterSource, type NewDocument } from './document-repository';
import { TRANSMISSIONS_TABLE } from './document-tables';

/** Declared here, because the job itself writes orders and so depends on this module. */
export const SEND_DOCUMENT_JOB = { name: 'sendDocument', maxAttempts: MAX_MAIL_ATTEMPTS };

export interface SendDocumentPayload {
  orderId: string;
  transmissionId: string;
}

interface DocumentScope {
  transaction: Transaction;
  statements: StatementBatch;
}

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

/** Adds the revisions that `writes` call for to `statements`, and returns the writes with them. */
async function issueDocuments(
  { transaction, statements }: DocumentScope,
  writes: readonly OrderWrite[],
  orders: OrderWorkingSet,
): Promise<OrderWrite[]> {
  const dueWrites = new Set(writes.filter((write) => mayNeedRevision(write, orders)));
  if (dueWrites.size === 0) return [...writes];
  const states = [...dueWrites].flatMap((write) => listStates(write, orders));
  const master = await loadDocumentMaster(
    states.flatMap(listMasterQuotations),
    createMasterSource(transaction),
  );

  const documents: NewDocument[] = [];
  const completedWrites = writes.map((write) => {
    if (!dueWrites.has(write)) return write;
    const orderId = write.after.order.id;
    const issued = issueRevisions(listStates(write, orders), { orders, master });
    issued.forEach(({ revision, status, content, envelope }, index) => {
      const sortIndex = write.after.documents.length + index;
      documents.push({
        ...revision,
        orderId,
        sortIndex,
        status,
        content,
        eldatText: writeEldatFile(content, envelope),
      });
    });
    return { ...write, after: attachRevisions(write.after, issued) };
  });
  addDocumentInserts(statements, documents);
  return completedWrites;
}

/** Makes the documents that follow from `writes`, and queues the mail for those that users send on. */
export async function processDocuments(
  { transaction, statements }: DocumentScope,
  writes: readonly OrderWrite[],
  orders: OrderWorkingSet,
): Promise<void> {
  const completedWrites = await issueDocuments({ transaction, statements }, writes, orders);
  await addChildStatements(statements, WRITABLE_TRANSMISSIONS_TABLE, completedWrites);
  const jobRequests = writes.flatMap(listNewTransmissions).map((payload) => ({ payload }));
  await enqueueJobs(transaction, SEND_DOCUMENT_JOB, jobRequests);
}
