import type { DocumentRevision, DocumentStatus, DocumentTransmission } from '@stammweg/domain';
import type { DocumentContent, DocumentMasterSource } from '@stammweg/domain/eldat';
import type { Knex } from 'knex';
import type { Database } from '../common/database';
import type { StatementBatch } from '../common/statement-batch';
import { buildInsert } from '../orders/record-sql';
import { loadReferencedRecords } from '../orders/reference-repository';
import { REVISIONS_TABLE } from './document-tables';

export interface RevisionKey {
  orderId: string;
  documentId: string;
  sequence: number;
}

/** A revision as it was when the hub made it, whatever has happened to master data since. */
export interface StoredDocument extends RevisionKey {
  createdAt: string;
  status: DocumentStatus;
  content: DocumentContent;
  eldatText: string;
}

export interface DocumentWithLatestSequence extends StoredDocument {
  /** Greater than `sequence` if this revision has been replaced. */
  latestSequence: number;
}

interface NewDocument extends Omit<StoredDocument, keyof DocumentRevision> {
  revision: DocumentRevision;
  sortIndex: number;
}

export interface TransmissionWithSender extends DocumentTransmission {
  sequence: number;
  senderEmail: string;
  senderOrganisationName: string;
}

const KEY_COLUMNS = ['orderId', 'documentId', 'sequence'];

const INSERT_REVISIONS = buildInsert(REVISIONS_TABLE.name, {
  ...REVISIONS_TABLE.columns,
  orderId: 'uuid',
  sortIndex: 'integer',
});
const INSERT_FILES = buildInsert('document_files', {
  orderId: 'uuid',
  documentId: 'text',
  sequence: 'integer',
  status: 'text',
  content: 'json',
  eldatText: 'text',
});

export function createMasterSource(database: Database): DocumentMasterSource {
  return async (keys) => {
    const { users, ...records } = await loadReferencedRecords(database, {
      articles: keys.articleCodes,
      locations: keys.locationIds,
      hauliers: keys.haulierIds,
      organisations: keys.orgIds,
      users: keys.userIds,
    });
    return { ...records, people: users };
  };
}

export function addDocumentInserts(statements: StatementBatch, documents: readonly NewDocument[]): void {
  const revisions = documents.map(({ orderId, sortIndex, revision }) => ({
    orderId,
    sortIndex,
    ...revision,
  }));
  const files = documents.map(({ revision: { documentId, sequence }, ...file }) => ({
    documentId,
    sequence,
    ...file,
  }));
  statements.addStatement(INSERT_REVISIONS, revisions);
  statements.addStatement(INSERT_FILES, files);
}

function selectDocuments(database: Database): Knex.QueryBuilder {
  return database('documentFiles')
    .join('documentRevisions', (join) => join.using(KEY_COLUMNS))
    .select(...KEY_COLUMNS, 'createdAt', 'status', 'content', 'eldatText');
}

export function findDocument(
  database: Database,
  { orderId, documentId, sequence }: RevisionKey,
): Promise<DocumentWithLatestSequence | undefined> {
  const latestSequence = database('documentRevisions').max('sequence').where({ orderId, documentId });
  return selectDocuments(database)
    .select(latestSequence.as('latestSequence'))
    .where({ orderId, documentId, sequence })
    .first();
}

/** Returns up to `limit` documents in key order, starting after `after`. */
export function listDocumentPage(
  database: Database,
  after: RevisionKey | undefined,
  limit: number,
): Promise<StoredDocument[]> {
  const query = selectDocuments(database).orderBy(KEY_COLUMNS).limit(limit);
  if (!after) return query;
  return query.whereRaw('(order_id, document_id, sequence) > (?, ?, ?)', [
    after.orderId,
    after.documentId,
    after.sequence,
  ]);
}

export function findTransmission(
  database: Database,
  orderId: string,
  transmissionId: string,
): Promise<TransmissionWithSender | undefined> {
  return database('documentTransmissions as transmission')
    .join('users', 'users.id', 'transmission.userId')
    .join('organisations', 'organisations.id', 'transmission.senderOrgId')
    .where({ 'transmission.orderId': orderId, 'transmission.id': transmissionId })
    .first('transmission.*', 'users.email as senderEmail', 'organisations.name as senderOrganisationName');
}
