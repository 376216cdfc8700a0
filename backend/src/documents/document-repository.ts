import type { Article, DocumentRevision, DocumentStatus, DocumentTransmission } from '@stammweg/domain';
import type { DocumentContent, DocumentMasterSource } from '@stammweg/domain/eldat';
import type { Knex } from 'knex';
import type { Database, Transaction } from '../common/database';
import { executeForRows } from '../orders/order-write-repository';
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

export type NewDocument = StoredDocument & DocumentRevision & { sortIndex: number };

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
  return {
    listArticles: (codes) => database<Article>('articles').whereIn('code', codes),
    listLocations: async (ids) => (await loadReferencedRecords(database, { locations: ids })).locations,
    listHauliers: async (ids) => (await loadReferencedRecords(database, { hauliers: ids })).hauliers,
    listOrganisations: async (ids) =>
      (await loadReferencedRecords(database, { organisations: ids })).organisations,
    listPeople: async (ids) => (await loadReferencedRecords(database, { users: ids })).users,
  };
}

export async function insertDocuments(
  transaction: Transaction,
  documents: readonly NewDocument[],
): Promise<void> {
  const revisions = documents.map(({ content, eldatText, ...revision }) => revision);
  const files = documents.map(({ changes, ...file }) => file);
  await executeForRows(transaction, INSERT_REVISIONS, revisions);
  await executeForRows(transaction, INSERT_FILES, files);
}

function selectDocuments(database: Database): Knex.QueryBuilder {
  return database('documentFiles')
    .join('documentRevisions', (join) => join.using(KEY_COLUMNS))
    .select(...KEY_COLUMNS, 'createdAt', 'status', 'content', 'eldatText');
}

export function findDocument(
  database: Database,
  { orderId, documentId, sequence }: RevisionKey,
): Promise<StoredDocument | undefined> {
  return selectDocuments(database).where({ orderId, documentId, sequence }).first();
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
