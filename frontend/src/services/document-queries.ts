import {
  findActionRule,
  type DocumentTransmission,
  type Language,
  type Order,
  type User,
} from '@stammweg/domain';
import {
  buildDraftContent,
  getImportProcessId,
  listMasterQuotations,
  listOrderDocuments,
  loadDocumentMaster,
  planImport,
  resolveDocumentContent,
  type DocumentContent,
  type DocumentDraft,
  type DocumentMasterSource,
  type EldatFile,
  type ImportPlan,
  type OrderDocumentRevision,
} from '@stammweg/domain/eldat';
import { readState, requireUser } from '../db/device-state';
import { findRecord, listAllRecords, listRecordsById, listSelectableRecords } from '../db/master-records';
import { listLinkedTransports, listVisibleOrders } from '../db/order-aggregates';
import { findOrderRow, listOrderRows } from '../db/order-list';
import { listRoadsidePiles } from '../db/pile-rows';
import type { SqlSession } from '../db/sql-session';

export interface ReadableRevision extends OrderDocumentRevision {
  content: DocumentContent;
}

export interface OrderDocument {
  orderId: string;
  /** Oldest first. */
  revisions: ReadableRevision[];
  /** Compare it by `sequence`: after a refetch, the query cache holds it and its entry in `revisions` as two objects. */
  latest: ReadableRevision;
  transmissions: DocumentTransmission[];
  canSend: boolean;
}

export interface DocumentRecipient {
  orgId: string;
  name: string;
  email: string;
}

function createMasterSource(sql: SqlSession, user: User): DocumentMasterSource {
  return async ({ articleCodes, locationIds, haulierIds, orgIds, userIds }) => {
    const hauliers = await listRecordsById(sql, 'haulier', haulierIds);
    const haulierOrgIds = hauliers.map(({ orgId }) => orgId);
    return {
      articles: await listRecordsById(sql, 'article', articleCodes),
      locations: await listRecordsById(sql, 'location', locationIds),
      hauliers,
      organisations: await listRecordsById(sql, 'organisation', [...orgIds, ...haulierOrgIds]),
      people: [...(await listRecordsById(sql, 'person', userIds)), user],
    };
  };
}

/** Rebuilds each revision from the order's small synced records, so it works offline. */
export async function loadOrderDocuments(sql: SqlSession, orderId: string): Promise<OrderDocument[]> {
  const row = await findOrderRow(sql, orderId);
  const [aggregate] = await listVisibleOrders(sql, [orderId]);
  if (!row || !aggregate) return [];
  const user = await requireUser(sql);
  const master = await loadDocumentMaster(listMasterQuotations(aggregate), createMasterSource(sql, user));
  const canSend = findActionRule(row, 'sendDocument', user) !== undefined;

  return listOrderDocuments(aggregate, row.syncState !== 'synced').flatMap((chain) => {
    const revisions = chain.map((revision) => ({
      ...revision,
      content: resolveDocumentContent(revision, row, master),
    }));
    const latest = revisions.at(-1);
    const transmissions = aggregate.transmissions.filter(
      ({ documentId }) => documentId === latest?.documentId,
    );
    return latest ? { orderId, revisions, latest, transmissions, canSend } : [];
  });
}

/** `orderId` is null for an order that the user is about to create. */
export async function loadDraftDocument(
  sql: SqlSession,
  orderId: string | null,
  draft: DocumentDraft,
): Promise<DocumentContent> {
  const user = await requireUser(sql);
  const newOrder: Pick<Order, 'orgId' | 'number' | 'creatorId' | 'foresterId'> = {
    orgId: user.orgId,
    number: null,
    creatorId: user.id,
    foresterId: null,
  };
  return buildDraftContent(
    draft,
    (await findOrderRow(sql, orderId)) ?? newOrder,
    createMasterSource(sql, user),
  );
}

/** Returns the document's haulier, the order's owner and the user's partners, but never a competing haulier. */
export async function listDocumentRecipients(
  sql: SqlSession,
  orderId: string,
  haulierId: string | null,
): Promise<DocumentRecipient[]> {
  const user = await requireUser(sql);
  const haulierOrgId = (await findRecord(sql, 'haulier', haulierId))?.orgId;
  const partyOrgIds = [haulierOrgId, (await findOrderRow(sql, orderId))?.orgId].filter(
    (id) => id !== undefined,
  );
  const partnerOrgIds = ((await readState(sql, 'partnerOrgIds')) ?? []).filter(
    (id) => !partyOrgIds.includes(id),
  );
  const partners = await listRecordsById(sql, 'organisation', partnerOrgIds);
  return [
    ...(await listRecordsById(sql, 'organisation', partyOrgIds)),
    ...partners.filter(({ type }) => haulierId === null || type !== 'haulier'),
  ]
    .filter(({ id, active }) => active && id !== user.orgId)
    .map(({ id, name, contactEmail }) => ({ orgId: id, name, email: contactEmail }));
}

/** Returns the ids of `orders` and of their parts at any depth. */
async function listIdsWithParts(
  sql: SqlSession,
  orders: readonly Pick<Order, 'id' | 'isContainer'>[],
): Promise<string[]> {
  const orderIds = orders.map(({ id }) => id);
  for (const { id } of orders.filter(({ isContainer }) => isContainer)) {
    const parts = await listOrderRows(sql, { parentOrderId: id });
    orderIds.push(...(await listIdsWithParts(sql, parts)));
  }
  return orderIds;
}

export async function loadImportPlan(
  sql: SqlSession,
  file: EldatFile,
  language: Language,
): Promise<ImportPlan> {
  const rows = await listOrderRows(sql, {
    scope: 'ownOrganisation',
    importProcessId: getImportProcessId(file),
  });
  const processOrderIds = await listIdsWithParts(sql, rows);
  const pileNumbers = file.content.items.flatMap(({ pileNumber }) => pileNumber ?? []);
  return planImport(file, {
    actor: await requireUser(sql),
    language,
    roadsidePiles: await listRoadsidePiles(sql, pileNumbers),
    locations: await listSelectableRecords(sql, 'location'),
    articles: await listSelectableRecords(sql, 'article'),
    organisations: await listAllRecords(sql, 'organisation'),
    processOrders: await listVisibleOrders(sql, processOrderIds),
    linkedTransports: await listLinkedTransports(sql, processOrderIds),
  });
}
