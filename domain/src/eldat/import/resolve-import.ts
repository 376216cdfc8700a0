import type { Change, OrderChange } from '../../changes/change';
import type { Actor } from '../../model/master-data';
import type { Order, OrderAggregate } from '../../model/order';
import { keepsLinkedPiles } from '../../rules/handlers/harvest-report';
import { mergeImportedPiles } from '../../rules/handlers/import-report';
import { compareImportRevisions } from '../../rules/import-revisions';
import { listChangedFields, listEditableFields } from '../../rules/order-fields';
import { findActionRule } from '../../rules/permissions';
import type { DocumentItem } from '../content';
import { buildUnitChange } from './import-changes';
import { listChoiceKeys, type ImportChoices } from './import-choices';
import { buildPlaceChanges } from './place-changes';
import type { ImportPlan, PlannedUnit } from './plan-import';

/** `locked` means that the order has moved on too far to take the revision, or that the revision would break the link of a transport to its pile. */
export type ImportOutcome = 'create' | 'amend' | 'cancel' | 'duplicate' | 'outdated' | 'locked' | 'ignored';

/** What an import does to one order. */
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

function findRepetition(
  existing: OrderAggregate | undefined,
  { reference, isSuperseded }: PlannedUnit,
): Decision | null {
  if (!existing) return isSuperseded ? { outcome: 'outdated', change: null } : null;
  const storedReference = existing.order.importReference;
  const sequence = storedReference ? compareImportRevisions(reference, storedReference) : 'newer';
  return sequence === 'newer'
    ? null
    : { outcome: sequence === 'same' ? 'duplicate' : 'outdated', change: null };
}

function decideCancellation(existing: OrderAggregate | undefined, unit: PlannedUnit, actor: Actor): Decision {
  if (!existing || existing.order.status === 'cancelled') return { outcome: 'ignored', change: null };
  if (!findActionRule(existing.order, 'cancel', actor)) return { outcome: 'locked', change: null };
  const note = `ELDAT: ${unit.reference.senderName}`;
  return { outcome: 'cancel', change: { kind: 'cancelOrder', orderId: existing.order.id, note } };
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

function canRevise({ order }: OrderAggregate, change: OrderChange | null, actor: Actor): boolean {
  if (order.type === 'felling') return order.status === 'harvested';
  if (contradictsLinkedPile(order, change)) return false;
  const editableFields = listEditableFields(order, actor);
  const changedFields =
    change?.kind === 'amendOrder' ? listChangedFields(change.baseFields, change.fields) : [];
  return editableFields.length > 0 && changedFields.every((name) => editableFields.includes(name));
}

function decideUnit(plan: ImportPlan, unit: PlannedUnit, choices: ImportChoices, actor: Actor): Decision {
  if (plan.file.isCancelled) return decideCancellation(unit.existing, unit, actor);
  const isSettled = listChoiceKeys(unit).every((key) => choices[key]);
  const change = isSettled ? buildUnitChange(plan, unit, choices) : null;
  if (!unit.existing) return { outcome: 'create', change };
  return canRevise(unit.existing, change, actor) && !dropsLinkedPile(plan, unit.existing, change)
    ? { outcome: 'amend', change }
    : { outcome: 'locked', change: null };
}

/** Works out what confirming `plan` with `choices` would do. */
export function resolveImport(plan: ImportPlan, choices: ImportChoices, actor: Actor): ImportResolution {
  const entries: ImportEntry[] = [];
  const requiredKeys = new Set<string>();
  for (const unit of plan.units) {
    const { orderId, items, existing } = unit;
    const decision = findRepetition(existing, unit) ?? decideUnit(plan, unit, choices, actor);
    entries.push({ orderId, items, existing, ...decision });
    if (decision.outcome !== 'create' && decision.outcome !== 'amend') continue;
    for (const key of listChoiceKeys(unit)) requiredKeys.add(key);
  }

  const [firstUnit] = plan.units;
  for (const existing of plan.droppedOrders) {
    if (!firstUnit || findRepetition(existing, firstUnit) || existing.order.status === 'cancelled') continue;
    entries.push({
      orderId: existing.order.id,
      items: [],
      existing,
      ...decideCancellation(existing, firstUnit, actor),
    });
  }

  const openKeys = [...requiredKeys].filter((key) => !choices[key]);
  const resolution = { entries, requiredKeys: [...requiredKeys], openKeys };
  if (openKeys.length > 0) return { ...resolution, changes: [] };
  const placeChanges = plan.places
    .filter(({ key }) => requiredKeys.has(key))
    .flatMap((match) => buildPlaceChanges(plan, match, choices));
  return { ...resolution, changes: [...placeChanges, ...entries.flatMap(({ change }) => change ?? [])] };
}
