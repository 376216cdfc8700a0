import type { ChangeOfKind } from '../../changes/change';
import type { LineInput, OrderFields, PileInput } from '../../changes/inputs';
import { sumQuantities } from '../../lib/quantity';
import { LIMITS } from '../../model/limits';
import type { OrderAggregate } from '../../model/order';
import type { HarvestReport, WriteOff } from '../../model/order-children';
import { patchOrder, recordEvent } from '../aggregate-updates';
import type { ChangeContext } from '../context';
import { advanceImportReference, findImportedOrder } from '../import-revisions';
import { updateLinkedTransports } from '../linked-transports';
import { setOrderFields } from '../order-fields';
import { canCreateOrders } from '../permissions';
import { isTimberHeldBack } from '../pile-balance';
import { RejectionError } from '../rejection';
import { assertValidOrderFields } from '../validation';
import { buildDraftAggregate } from './create-order';
import { assertValidPiles } from './harvest-report';

type ImportChange = ChangeOfKind<'importHarvestReport'>;

function includesLine(lines: readonly PileInput[], { number, articleCode }: PileInput): boolean {
  return lines.some((line) => line.number === number && line.articleCode === articleCode);
}

/**
 * A revision replaces the piles. Any other file, such as a release, sets only the articles that it lists on a pile.
 * If it lists a new article there, it replaces that pile, so that regraded timber does not count twice.
 */
export function mergeImportedPiles(
  { report, importReference }: ImportChange,
  current: OrderAggregate | undefined,
): PileInput[] {
  if (!current?.report || importReference.isRevision) return report.lines;
  const storedLines = current.report.lines;
  const replacedNumbers = report.lines
    .filter((line) => !includesLine(storedLines, line))
    .map(({ number }) => number);
  const keptLines = storedLines.filter(
    (line) => !includesLine(report.lines, line) && !replacedNumbers.includes(line.number),
  );
  return [...keptLines, ...report.lines];
}

/** An imported report has no plan, so the order's lines are the totals of its piles. */
function sumPilesByArticle(piles: readonly PileInput[]): LineInput[] {
  const lines = new Map<string, LineInput>();
  for (const { id, articleCode, quantity, unit } of piles) {
    const key = `${unit}/${articleCode}`;
    const line = lines.get(key) ?? { id, articleCode, quantity: 0, unit };
    lines.set(key, { ...line, quantity: sumQuantities([line.quantity, quantity]) });
  }
  return [...lines.values()];
}

/** An imported pile's id derives from its article, so a revised article needs a new `pileId` in its write-offs. */
function relinkWriteOffs({ report, writeOffs }: OrderAggregate, piles: readonly PileInput[]): WriteOff[] {
  const storedPiles = report?.lines ?? [];
  const removedPiles = storedPiles.filter((stored) => !piles.some(({ id }) => id === stored.id));
  const addedPiles = piles.filter((pile) => !storedPiles.some(({ id }) => id === pile.id));
  return writeOffs.map((writeOff) => {
    const removedPile = removedPiles.find(({ id }) => id === writeOff.pileId);
    if (!removedPile) return writeOff;
    const replacement = addedPiles.find(
      ({ number, unit }) => number === removedPile.number && unit === removedPile.unit,
    );
    return replacement ? { ...writeOff, pileId: replacement.id } : writeOff;
  });
}

function buildOrderFields(
  change: ImportChange,
  piles: readonly PileInput[],
  current: OrderAggregate | undefined,
  context: ChangeContext,
): OrderFields {
  // Transports share the location of their source, so it stays once there are any.
  const hasTransports = context.orders.listLinkedTransports(change.orderId).length > 0;
  return {
    locationId: current && hasTransports ? current.order.locationId : change.locationId,
    destinationId: null,
    foresterId: null,
    lines: sumPilesByArticle(piles),
    serviceDescription: '',
    plannedStart: change.report.completedOn,
    plannedEnd: change.report.completedOn,
    eudrReference: change.eudrReference,
  };
}

/** An imported report has no forester, so a file must be able to release its timber after the order has closed. */
export function canReviseImportedReport(aggregate: OrderAggregate, readyForPickup: boolean): boolean {
  const { order } = aggregate;
  const isRelease = readyForPickup && isTimberHeldBack(aggregate);
  return order.status === 'harvested' || (order.status === 'closed' && isRelease);
}

/** Creates or revises a harvested felling order, without a forester, from a partner's harvest report. */
export function importHarvestReport(change: ImportChange, context: ChangeContext): OrderAggregate[] {
  const { orderId } = change;
  const { actor, metadata } = context;
  if (!canCreateOrders(actor)) throw new RejectionError('notPermitted');
  const current = findImportedOrder(orderId, change.importReference, context);
  const importReference = advanceImportReference(
    change.importReference,
    current?.order.importReference ?? null,
  );
  if (!importReference) return [];
  if (current && !canReviseImportedReport(current, change.report.readyForPickup)) {
    throw new RejectionError('invalidStatus');
  }

  const piles = mergeImportedPiles(change, current);
  if (piles.length > LIMITS.maxPilesPerReport) throw new RejectionError('invalidInput', 'report.lines');
  const fields = buildOrderFields(change, piles, current, context);
  const hasNewLocation = fields.locationId !== current?.order.locationId;
  assertValidOrderFields('felling', fields, hasNewLocation ? ['locationId'] : [], context);
  assertValidPiles(orderId, piles, context, change.report.lines);

  const report: HarvestReport = {
    ...change.report,
    id: current?.report?.id ?? metadata.id,
    orderId,
    userId: actor.id,
    userName: actor.name,
    isLate: false,
    lines: piles.map((pile) => ({ ...pile, orderId })),
  };
  const base = current
    ? setOrderFields(current, fields)
    : buildDraftAggregate(orderId, 'felling', fields, context);
  const imported = patchOrder(
    { ...base, report, writeOffs: relinkWriteOffs(base, piles) },
    { importReference },
  );
  return [
    recordEvent(
      imported,
      current ? { action: 'correctReport' } : { action: 'importReport', to: 'harvested' },
      context,
    ),
    ...updateLinkedTransports(current ?? imported, imported, context),
  ];
}
