import { createHash } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Actor, DocumentKind } from '@stammweg/domain';
import { getDocumentNumber } from '@stammweg/domain/eldat';
import type { Database } from '../common/database';
import { HubError } from '../common/errors';
import { listVisibleOrders } from '../orders/order-read-service';
import {
  findDocument,
  listDocumentPage,
  type DocumentWithLatestSequence,
  type RevisionKey,
  type StoredDocument,
} from './document-repository';

/** Also the number of files that are open at once. */
const EXPORT_PAGE_SIZE = 100;
/** An export holds every organisation's documents. */
const PRIVATE_DIRECTORY_MODE = 0o700;

const FILE_NAME_BY_KIND: Record<DocumentKind, string> = {
  harvestReport: 'harvest-report',
  transportRequest: 'transport-request',
  freightOrder: 'freight-order',
  deliveryNote: 'delivery-note',
};

/** Returns a name without extension, such as `T-00012-freight-order-2`. A device chooses a note's number. */
export function buildFileName({ content, sequence }: StoredDocument): string {
  return `${getDocumentNumber(content)}-${FILE_NAME_BY_KIND[content.kind]}-${sequence}`.replace(
    /[^\w-]/g,
    '_',
  );
}

/** Answers a revision that `reader` may not see exactly as a missing one. */
export async function requireVisibleDocument(
  database: Database,
  reader: Actor,
  key: RevisionKey,
): Promise<DocumentWithLatestSequence> {
  const [aggregate] = await listVisibleOrders(database, reader, [key.orderId]);
  const isVisible = aggregate?.documents.some(
    ({ documentId, sequence }) => documentId === key.documentId && sequence === key.sequence,
  );
  const document = isVisible ? await findDocument(database, key) : undefined;
  if (!document) throw new HubError('notFound');
  return document;
}

function writeDocumentFile(outputDirectory: string, document: StoredDocument): Promise<void> {
  // An order can have had a freight order with each of several hauliers.
  const suffix = createHash('sha256')
    .update(document.orderId + document.documentId)
    .digest('hex')
    .slice(0, 8);
  return writeFile(
    path.join(outputDirectory, `${buildFileName(document)}-${suffix}.eldat`),
    document.eldatText,
  );
}

/** Writes every stored revision into `outputDirectory`, and returns how many there are. */
export async function exportDocuments(database: Database, outputDirectory: string): Promise<number> {
  await mkdir(outputDirectory, { recursive: true, mode: PRIVATE_DIRECTORY_MODE });
  let documentCount = 0;
  let page = await listDocumentPage(database, undefined, EXPORT_PAGE_SIZE);
  while (page.length > 0) {
    await Promise.all(page.map((document) => writeDocumentFile(outputDirectory, document)));
    documentCount += page.length;
    page = await listDocumentPage(database, page.at(-1), EXPORT_PAGE_SIZE);
  }
  return documentCount;
}
