import type { Change, OrderChange } from '../../changes/change';
import type { Actor } from '../../model/master-data';
import type { ImportReference, Order, OrderAggregate } from '../../model/order';
import { keepsLinkedPiles } from '../../rules/handlers/harvest-report';
import { canReviseImportedReport, mergeImportedPiles } from '../../rules/handlers/import-report';
import { compareImportRevisions } from '../../rules/import-revisions';
import { listChangedFields, listEditableFields } from '../../rules/order-fields';
import { findActionRule } from '../../rules/permissions';
import type { DocumentItem } from '../content';
import { listLeafOrders } from './identity';
import { buildUnitChange } from './import-changes';
import { listChoiceKeys, type ImportChoices } from './import-choices';
import { buildPlaceChanges } from './place-changes';
import type { ImportPlan, PlannedUnit } from './plan-import';

/** `locked` means that the order has moved on too far to take the revision, or that the revision would break the link of a transport to its pile. */
export type ImportOutcome = 'create' | 'amend' | 'cancel' | 'duplicate' | 'outdated' | 'locked' | 'ignored';

/** What an import does to one order. A cancellation has an entry for each part of a split order. */
export interface ImportEntry {
  orderId: string;
  outcome: ImportOutcome;
  /** Empty for an order whose pile the revision no longer lists. */
  items: DocumentItem[];
  existing: OrderAggregate | undefined;
  /** Null if there is nothing to do, or while a choice is open. */
  change: OrderChange | null;
}

export interface ImportResolution {
  entries: ImportEntry[];
  /** The keys of the matches that the entries depend on. */
  requiredKeys: string[];
  /** Those of `requiredKeys` that the user has yet to settle. */
  openKeys: string[];
  /** What to queue, in this sequence. Empty while `openKeys` is not. */
  changes: Change[];
}

type Decision = Pick<ImportEntry, 'outcome' | 'change'>;

interface Withdrawal {
  orderId: string;
  entries: ImportEntry[];
  referenceChange: OrderChange | null;
}

function findRepetition(
  existing: OrderAggregate | undefined,
  { reference, isSuperseded }: PlannedUnit,
): Decision | null {
  if (!existing) return isSuperseded ? { outcome: 'outdated', change: null } : null;
  const storedReference = existing.order.importReference;
  const sequence = storedReference ? compareImportRevisions(reference, storedReference) : 'newer';
  if (sequence === 'older') return { outcome: 'outdated', change: null };
  // A withdrawal can be repeated, because its first import may not have cancelled every part.
  return sequence === 'same' && !storedReference?.isWithdrawn ? { outcome: 'duplicate', change: null } : null;
}

function decideCancellation(
  { order }: OrderAggregate,
  importReference: ImportReference,
  actor: Actor,
): Decision {
  if (!findActionRule(order, 'cancel', actor)) return { outcome: 'locked', change: null };
  const note = `ELDAT: ${importReference.senderName}`;
  return { outcome: 'cancel', change: { kind: 'cancelOrder', orderId: order.id, note, importReference } };
}

function buildWithdrawalReference(stored: ImportReference, { reference }: PlannedUnit): ImportReference {
  const { documentKey, itemKey } = stored;
  return { ...stored, ...reference, documentKey, itemKey, isWithdrawn: true };
}

/** Stores which revision withdrew the order, so that only a later one can issue it again. */
function buildReferenceChange(orderId: string, importReference: ImportReference): OrderChange {
  return { kind: 'amendOrder', orderId, fields: {}, baseFields: {}, importReference };
}

/** Returns the orders that the file cancels or no longer lists, unless they are cancelled in full. */
function listWithdrawals(plan: ImportPlan, actor: Actor): Withdrawal[] {
  const [firstUnit] = plan.units;
  if (!firstUnit) return [];
  const cancelledOrders = plan.file.isCancelled ? plan.units.flatMap(({ existing }) => existing ?? []) : [];
  return [...cancelledOrders, ...plan.droppedOrders].flatMap((withdrawn) => {
    const parts = listLeafOrders(withdrawn, plan.processOrders).filter(
      ({ order }) => order.status !== 'cancelled',
    );
    const { id: orderId, importReference: stored } = withdrawn.order;
    if (!stored || parts.length === 0 || findRepetition(withdrawn, firstUnit)) return [];
    const reference = buildWithdrawalReference(stored, firstUnit);
    const items = plan.units.find(({ existing }) => existing === withdrawn)?.items ?? [];
    const entries = parts.map((part) => ({
      orderId: part.order.id,
      items,
      existing: part,
      ...decideCancellation(part, reference, actor),
    }));
    const hasEffect = entries.some(({ change }) => change !== null);
    const isRecorded = stored.moduleId === reference.moduleId;
    const referenceChange = hasEffect && !isRecorded ? buildReferenceChange(orderId, reference) : null;
    return { orderId, entries, referenceChange };
  });
}

/** The rules reject another site, article or unit on a transport that is linked to a pile. */
function contradictsLinkedPile(order: Order, change: OrderChange | null): boolean {
  if (order.sourcePileId === null || change?.kind !== 'amendOrder') return false;
  const { locationId = order.locationId, lines = [] } = change.fields;
  return (
    locationId !== order.locationId ||
    lines.some(({ articleCode, unit }) => articleCode !== order.articleCode || unit !== order.unit)
  );
}

function dropsLinkedPile(plan: ImportPlan, existing: OrderAggregate, change: OrderChange | null): boolean {
  if (change?.kind !== 'importHarvestReport') return false;
  const transports = plan.linkedTransports.filter(({ order }) => order.sourceOrderId === change.orderId);
  return !keepsLinkedPiles(mergeImportedPiles(change, existing), transports);
}

function canRevise(
  plan: ImportPlan,
  existing: OrderAggregate,
  change: OrderChange | null,
  actor: Actor,
): boolean {
  const { order } = existing;
  if (order.type === 'felling') {
    const { readyForPickup } = plan.file.content;
    return canReviseImportedReport(existing, readyForPickup) && !dropsLinkedPile(plan, existing, change);
  }
  if (contradictsLinkedPile(order, change)) return false;
  const editableFields = listEditableFields(order, actor);
  const changedFields =
    change?.kind === 'amendOrder' ? listChangedFields(change.baseFields, change.fields) : [];
  return editableFields.length > 0 && changedFields.every((name) => editableFields.includes(name));
}

function decideUnit(plan: ImportPlan, unit: PlannedUnit, choices: ImportChoices, actor: Actor): Decision {
  if (plan.file.isCancelled) return { outcome: 'ignored', change: null };
  const isSettled = listChoiceKeys(unit).every((key) => choices[key]);
  const change = isSettled ? buildUnitChange(plan, unit, choices) : null;
  if (!unit.existing) return { outcome: 'create', change };
  return canRevise(plan, unit.existing, change, actor)
    ? { outcome: 'amend', change }
    : { outcome: 'locked', change: null };
}

/** Works out what confirming `plan` with `choices` would do. */
export function resolveImport(plan: ImportPlan, choices: ImportChoices, actor: Actor): ImportResolution {
  const entries: ImportEntry[] = [];
  const requiredKeys = new Set<string>();
  const withdrawals = listWithdrawals(plan, actor);
  for (const unit of plan.units) {
    const { orderId, items, existing } = unit;
    if (withdrawals.some((withdrawal) => withdrawal.orderId === orderId)) continue;
    const decision = findRepetition(existing, unit) ?? decideUnit(plan, unit, choices, actor);
    entries.push({ orderId, items, existing, ...decision });
    if (decision.outcome !== 'create' && decision.outcome !== 'amend') continue;
    for (const key of listChoiceKeys(unit)) requiredKeys.add(key);
  }
  entries.push(...withdrawals.flatMap((withdrawal) => withdrawal.entries));

  const openKeys = [...requiredKeys].filter((key) => !choices[key]);
  const resolution = { entries, requiredKeys: [...requiredKeys], openKeys };
  if (openKeys.length > 0) return { ...resolution, changes: [] };
  const placeChanges = plan.places
    .filter(({ key }) => requiredKeys.has(key))
    .flatMap((match) => buildPlaceChanges(plan, match, choices));
  const referenceChanges = withdrawals.flatMap(({ referenceChange }) => referenceChange ?? []);
  const entryChanges = entries.flatMap(({ change }) => change ?? []);
  return { ...resolution, changes: [...placeChanges, ...referenceChanges, ...entryChanges] };
}
