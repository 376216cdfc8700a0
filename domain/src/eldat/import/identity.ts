import type { ImportReference, OrderAggregate } from '../../model/order';
import { LIMITS } from '../../model/limits';
import { isEndedStatus } from '../../model/status';
import { compareImportRevisions, listKnownModuleIds } from '../../rules/import-revisions';
import type { DocumentItem } from '../content';
import { deriveUuid } from '../derived-id';
import { groupBy } from '../group-by';
import type { EldatFile } from '../read/read-document';
import { shortenText } from '../remarks';

/** The part of a file that becomes one order: a lot of a harvest report, or an article on a pile of a freight order. */
export interface ImportUnit {
  /** Derived from the file, so that two devices that import it create the same order. */
  orderId: string;
  reference: Omit<ImportReference, 'placeKeys'>;
  items: [DocumentItem, ...DocumentItem[]];
  /** The order that an earlier import made of this part. Undefined if the file issues a withdrawn order again. */
  existing: OrderAggregate | undefined;
  /** Whether an imported revision has replaced the whole file, so that this part must not become a new order. */
  isSuperseded: boolean;
}

function listOwnNumbers({ content }: EldatFile): string[] {
  return [content.orderNumber, content.deliveryNumber].filter((number) => number !== null);
}

/** Returns the id that the imported orders of all of a file's revisions share. 1.0.2 has none, so it is derived. */
export function getImportProcessId(file: EldatFile): string {
  const { kind, client, completedOn, items } = file.content;
  if (file.processId !== null) return file.processId;
  if (kind === 'harvestReport') return deriveUuid('report', client.name, completedOn);
  const numbers = listOwnNumbers(file);
  const piles = items.map(({ lotNumber, pileNumber }) => [lotNumber, pileNumber]);
  return deriveUuid('transport', client.name, numbers.length > 0 ? numbers : piles);
}

function deriveLotKey({ lotNumber }: DocumentItem): string {
  return deriveUuid(lotNumber);
}

function divideItems({ content }: EldatFile): { itemKey: string; items: ImportUnit['items'] }[] {
  if (content.kind === 'harvestReport') {
    // A pile number is unique only within its lot.
    const lots = groupBy(content.items, (item) => item.lotNumber);
    return lots.map((items) => ({ itemKey: deriveLotKey(items[0]), items }));
  }
  return groupBy(content.items, (item) => `${item.lotNumber}/${item.pileNumber}`).flatMap((pileItems) =>
    pileItems.map((item, index) => {
      const { lotNumber, pileNumber, species, grade } = item;
      const occurrence = pileItems
        .slice(0, index)
        .filter((other) => other.species === species && other.grade === grade).length;
      return { itemKey: deriveUuid(lotNumber, pileNumber, species, grade, occurrence), items: [item] };
    }),
  );
}

/** One process can hold several freight orders. Their numbers tell them apart, or else their first revision. */
function deriveDocumentKey(file: EldatFile): string {
  const processId = getImportProcessId(file);
  if (file.content.kind === 'harvestReport') return deriveUuid('report', processId);
  const numbers = listOwnNumbers(file);
  return deriveUuid(
    'transport',
    processId,
    numbers.length > 0 ? numbers : (file.previousModuleId ?? file.moduleId),
  );
}

/** Returns the key of the imported document that `file` is a revision of, as far as the ids show. */
function findChainKey(file: EldatFile, references: readonly ImportReference[]): string | undefined {
  const chained = references.find((reference) =>
    listKnownModuleIds(reference).some((id) => id === file.moduleId || id === file.previousModuleId),
  );
  if (chained || file.content.kind === 'harvestReport' || listOwnNumbers(file).length > 0)
    return chained?.documentKey;

  // A revision in between was never imported, and there is no number: only the piles connect the two.
  const itemKeys = divideItems(file).map(({ itemKey }) => itemKey);
  return references.find(
    (reference) => (file.isRevision || reference.isRevision) && itemKeys.includes(reference.itemKey),
  )?.documentKey;
}

/** A further report of the same process that repeats none of the piles is a document of its own. */
function isFurtherReport(file: EldatFile, sameKeyOrders: readonly OrderAggregate[]): boolean {
  const knownPiles = sameKeyOrders.flatMap(({ order, report }) =>
    (report?.lines ?? []).map(({ number }) => ({ number, lotKey: order.importReference?.itemKey })),
  );
  const repeatsPile = file.content.items.some((item) =>
    knownPiles.some(({ number, lotKey }) => number === item.pileNumber && lotKey === deriveLotKey(item)),
  );
  return knownPiles.length > 0 && !repeatsPile && !file.isRevision;
}

/** Returns the parts of `aggregate` at any depth that are not split themselves, or else `aggregate` alone. */
export function listLeafOrders(
  aggregate: OrderAggregate,
  processOrders: readonly OrderAggregate[],
): OrderAggregate[] {
  if (!aggregate.order.isContainer) return [aggregate];
  return processOrders
    .filter(({ order }) => order.parentOrderId === aggregate.order.id)
    .flatMap((part) => listLeafOrders(part, processOrders));
}

/** A reissue has its own `documentKey`, because an app of 1.0.0 cancels a second order with the same keys. */
function deriveReissueKey(documentKey: string): string {
  return deriveUuid('reissue', documentKey);
}

/** Returns `documentKey` and the keys of its reissues, as far as they are among `storedKeys`. Newest first. */
function listIssueKeys(documentKey: string, storedKeys: readonly string[]): string[] {
  if (!storedKeys.includes(documentKey)) return [];
  return [...listIssueKeys(deriveReissueKey(documentKey), storedKeys), documentKey];
}

function findFirstIssueKey(documentKey: string, storedKeys: readonly string[]): string {
  const previousKey = storedKeys.find((key) => deriveReissueKey(key) === documentKey);
  return previousKey ? findFirstIssueKey(previousKey, storedKeys) : documentKey;
}

/** Whether the sender's withdrawal has ended `aggregate`, and `reference` is of a later revision. */
function followsWithdrawal(
  reference: ImportUnit['reference'],
  aggregate: OrderAggregate,
  processOrders: readonly OrderAggregate[],
): boolean {
  const stored = aggregate.order.importReference;
  if (!stored?.isWithdrawn || compareImportRevisions(reference, stored) !== 'newer') return false;
  const statuses = listLeafOrders(aggregate, processOrders).map(({ order }) => order.status);
  return statuses.includes('cancelled') && statuses.every(isEndedStatus);
}

/** Two offline devices give two reports of one process the same `documentKey`, so only module ids tell them apart. */
function omitOtherReports(orders: readonly OrderAggregate[], units: readonly ImportUnit[]): OrderAggregate[] {
  const moduleIds = new Set(
    units
      .flatMap(({ reference, existing }) => [reference, existing?.order.importReference ?? reference])
      .flatMap(listKnownModuleIds),
  );
  return orders.filter(
    ({ order: { type, importReference } }) =>
      type === 'transport' ||
      (importReference && listKnownModuleIds(importReference).some((id) => moduleIds.has(id))),
  );
}

/**
 * Divides `file` into orders, and pairs each with the one among `processOrders` that it revises.
 * `droppedOrders` are the transports whose pile a revision no longer lists.
 */
export function identifyImportUnits(
  file: EldatFile,
  orgId: string,
  processOrders: readonly OrderAggregate[],
): { units: ImportUnit[]; droppedOrders: OrderAggregate[] } {
  const orderType = file.content.kind === 'harvestReport' ? 'felling' : 'transport';
  const candidates = processOrders.filter(
    ({ order }) => order.type === orderType && order.parentOrderId === null,
  );
  const references = candidates.flatMap(({ order }) => order.importReference ?? []);
  const storedKeys = [...new Set(references.map((reference) => reference.documentKey))];

  /** Returns the newest issue of each of the document's orders. */
  function listOrdersOf(firstIssueKey: string): OrderAggregate[] {
    const issues = listIssueKeys(firstIssueKey, storedKeys).flatMap((key) =>
      candidates.filter(({ order }) => order.importReference?.documentKey === key),
    );
    return groupBy(issues, ({ order }) => order.importReference?.itemKey).map(([newest]) => newest);
  }

  const derivedKey = deriveDocumentKey(file);
  const matchedKey =
    findChainKey(file, references) ??
    (isFurtherReport(file, listOrdersOf(derivedKey)) ? deriveUuid(derivedKey, file.moduleId) : derivedKey);
  const documentKey = findFirstIssueKey(matchedKey, storedKeys);
  const documentOrders = listOrdersOf(documentKey);
  const replacesAllParts = ({ isRevision }: Pick<ImportReference, 'isRevision'>): boolean =>
    isRevision && (orderType === 'transport' || file.processId !== null);
  const storedRevisions = documentOrders
    .flatMap(({ order }) => order.importReference ?? [])
    .filter(replacesAllParts);

  const units = divideItems(file).map(({ itemKey, items }) => {
    const existing = documentOrders.find(({ order }) => order.importReference?.itemKey === itemKey);
    const reference = {
      processId: getImportProcessId(file),
      documentKey: existing?.order.importReference?.documentKey ?? documentKey,
      itemKey,
      moduleId: file.moduleId,
      earlierModuleIds: file.previousModuleId === null ? [] : [file.previousModuleId],
      isRevision: file.isRevision,
      issuedAt: file.issuedAt,
      senderName: shortenText(file.content.client.name, LIMITS.maxNameLength),
    };
    const isSuperseded = storedRevisions.some(
      (stored) => compareImportRevisions(reference, stored) === 'older',
    );
    const isReissue = existing !== undefined && followsWithdrawal(reference, existing, processOrders);
    if (isReissue) reference.documentKey = deriveReissueKey(reference.documentKey);
    const orderId = deriveUuid('import', orgId, reference.documentKey, itemKey);
    return { orderId, reference, items, existing: isReissue ? undefined : existing, isSuperseded };
  });
  const unlistedOrders = documentOrders.filter(
    ({ order }) => !units.some(({ reference }) => reference.itemKey === order.importReference?.itemKey),
  );
  return { units, droppedOrders: replacesAllParts(file) ? omitOtherReports(unlistedOrders, units) : [] };
}
