import { MAX_EARLIER_MODULE_IDS, type OrderFieldName, type OrderFields } from '../changes/inputs';
import { IMPORTED_TERMS, type ImportedTerm, type ImportReference, type OrderAggregate } from '../model/order';
import type { ChangeContext } from './context';
import { ORDER_FIELD_NAMES, pickOrderFields } from './order-fields';
import { RejectionError } from './rejection';

const FIELD_NAMES_BY_TERM: Record<ImportedTerm, OrderFieldName[]> = {
  timber: ['lines'],
  window: ['plannedStart', 'plannedEnd'],
  description: ['serviceDescription'],
  eudrReference: ['eudrReference'],
};

type RevisionMarks = Pick<
  ImportReference,
  'moduleId' | 'earlierModuleIds' | 'isRevision' | 'isWithdrawn' | 'issuedAt'
>;

export function listKnownModuleIds({ moduleId, earlierModuleIds }: RevisionMarks): string[] {
  return [...earlierModuleIds, moduleId];
}

/**
 * Places `incoming` against `stored`: by their chain of ids, else by time.
 * Without either, an original precedes a revision, and a stored withdrawal stands.
 */
export function compareImportRevisions(
  incoming: RevisionMarks,
  stored: RevisionMarks,
): 'same' | 'older' | 'newer' {
  if (incoming.moduleId === stored.moduleId) return 'same';
  if (stored.earlierModuleIds.includes(incoming.moduleId)) return 'older';
  if (incoming.earlierModuleIds.includes(stored.moduleId)) return 'newer';
  if (incoming.issuedAt && stored.issuedAt && incoming.issuedAt !== stored.issuedAt) {
    return incoming.issuedAt > stored.issuedAt ? 'newer' : 'older';
  }
  return stored.isWithdrawn || (stored.isRevision && !incoming.isRevision) ? 'older' : 'newer';
}

/** Returns the reference to store for `incoming`, or null if the order already has this revision or a later one. */
export function advanceImportReference(
  incoming: ImportReference,
  stored: ImportReference | null,
): ImportReference | null {
  if (!stored) return incoming;
  if (compareImportRevisions(incoming, stored) !== 'newer') return null;
  const earlierModuleIds = new Set([...listKnownModuleIds(stored), ...incoming.earlierModuleIds]);
  return { ...incoming, earlierModuleIds: [...earlierModuleIds].slice(-MAX_EARLIER_MODULE_IDS) };
}

/** A file without a destination does not revise the stored one. */
function listRepeatedLocationFields(incoming: ImportReference, stored: ImportReference): OrderFieldName[] {
  const [storedSiteKey, storedDestinationKey] = stored.placeKeys;
  const [siteKey, destinationKey = storedDestinationKey] = incoming.placeKeys;
  const fieldNames: OrderFieldName[] = [];
  if (siteKey === storedSiteKey) fieldNames.push('locationId');
  if (destinationKey === storedDestinationKey) fieldNames.push('destinationId');
  return fieldNames;
}

/** Leaves out the terms that `incoming` only repeats, so that a revision keeps what users have made of them. */
export function omitRepeatedTerms(
  fields: OrderFields,
  incoming: ImportReference | undefined,
  stored: ImportReference | null,
): Partial<OrderFields> {
  if (!incoming || !stored) return fields;
  const repeatedTerms = IMPORTED_TERMS.filter(
    (term) => stored.termChecksums && incoming.termChecksums?.[term] === stored.termChecksums[term],
  );
  const repeatedNames = [
    ...repeatedTerms.flatMap((term) => FIELD_NAMES_BY_TERM[term]),
    ...listRepeatedLocationFields(incoming, stored),
  ];
  const revisedNames = ORDER_FIELD_NAMES.filter((name) => !repeatedNames.includes(name));
  return pickOrderFields(fields, revisedNames);
}

/** Returns the order that another import, perhaps on another device, has made of the same document. */
export function findImportedOrder(
  orderId: string,
  reference: ImportReference,
  context: ChangeContext,
): OrderAggregate | undefined {
  const aggregate = context.orders.getOrder(orderId);
  if (!aggregate) return undefined;
  const { orgId, importReference } = aggregate.order;
  if (orgId === context.actor.orgId && importReference?.documentKey === reference.documentKey)
    return aggregate;
  throw new RejectionError('idInUse', 'orderId');
}
