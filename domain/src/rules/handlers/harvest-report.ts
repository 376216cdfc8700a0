import type { ChangeOfKind } from '../../changes/change';
import type { PileInput } from '../../changes/inputs';
import type { OrderAggregate } from '../../model/order';
import type { HarvestReport } from '../../model/order-children';
import { advanceStatus, flagIfLate, patchOrder, recordEvent } from '../aggregate-updates';
import { authoriseAction, authoriseFieldWork, requireOrder } from '../authorisation';
import type { ChangeContext } from '../context';
import { updateLinkedTransports } from '../linked-transports';
import { calculatePileBalance } from '../pile-balance';
import { RejectionError } from '../rejection';
import { assertValidLines, assertWholePieces } from '../validation';

/** Returns the index of the first pile that repeats the number and article of an earlier one, or -1. */
export function findDuplicatePileIndex(piles: readonly Pick<PileInput, 'number' | 'articleCode'>[]): number {
  return piles.findIndex((pile, index) =>
    piles
      .slice(0, index)
      .some(({ number, articleCode }) => number === pile.number && articleCode === pile.articleCode),
  );
}

function assertDistinctPiles(piles: readonly PileInput[]): void {
  const duplicateIndex = findDuplicatePileIndex(piles);
  if (duplicateIndex !== -1) throw new RejectionError('duplicatePile', `lines.${duplicateIndex}.number`);
}

/** Whether `piles` has the pile of each of `transports` that uses one, with the same article and unit. */
export function keepsLinkedPiles(
  piles: readonly PileInput[],
  transports: readonly OrderAggregate[],
): boolean {
  return transports
    .filter(
      ({ order, loads }) => order.sourcePileId !== null && (order.status !== 'cancelled' || loads.length > 0),
    )
    .every(({ order: transport }) => {
      const pile = piles.find(({ id }) => id === transport.sourcePileId);
      return pile?.articleCode === transport.articleCode && pile.unit === transport.unit;
    });
}

/** `enteredPiles` are those of `piles` that the change itself names. */
export function assertValidPiles(
  orderId: string,
  piles: readonly PileInput[],
  context: ChangeContext,
  enteredPiles = piles,
): void {
  assertValidLines(enteredPiles, context, { allowInactiveArticles: true });
  assertDistinctPiles(piles);
  if (!keepsLinkedPiles(piles, context.orders.listLinkedTransports(orderId))) {
    throw new RejectionError('pileInUse', 'lines');
  }
}

export function saveHarvestReport(
  change: ChangeOfKind<'saveHarvestReport'>,
  context: ChangeContext,
): OrderAggregate[] {
  const current = requireOrder(change.orderId, context);
  const isCorrection = current.report !== null && !current.report.isLate;
  const action = isCorrection ? 'correctReport' : 'reportHarvest';
  const { orderId, userId, userName, isLate } = authoriseFieldWork(current, action, context);
  // A late report never replaces the report in force. The rejection keeps it on its author's device.
  if (isLate && isCorrection) throw new RejectionError('invalidStatus');
  assertValidPiles(orderId, change.report.lines, context);

  const report: HarvestReport = {
    ...change.report,
    id: current.report?.id ?? context.metadata.id,
    orderId,
    userId,
    userName,
    isLate,
    lines: change.report.lines.map((pile) => ({ ...pile, orderId })),
  };
  if (isLate) return [flagIfLate({ ...current, report }, report)];

  const { eudrReference = current.order.eudrReference } = change;
  const updated = patchOrder({ ...current, report }, { eudrReference });
  if (!isCorrection) return [advanceStatus(updated, 'harvested', context)];
  return [recordEvent(updated, { action }, context), ...updateLinkedTransports(current, updated, context)];
}

export function releaseTimber(
  change: ChangeOfKind<'releaseTimber'>,
  context: ChangeContext,
): OrderAggregate[] {
  const current = requireOrder(change.orderId, context);
  const rule = authoriseAction(current, 'releaseTimber', context);
  if (!current.report || current.report.readyForPickup) return [];
  return [
    recordEvent({ ...current, report: { ...current.report, readyForPickup: true } }, rule, context, change),
  ];
}

export function writeOffPile(change: ChangeOfKind<'writeOffPile'>, context: ChangeContext): OrderAggregate[] {
  const current = requireOrder(change.orderId, context);
  const rule = authoriseAction(current, 'writeOff', context);
  const pile = current.report?.lines.find(({ id }) => id === change.pileId);
  if (!pile) throw new RejectionError('unknownPile', 'pileId');
  assertWholePieces({ quantity: change.quantity, unit: pile.unit }, 'quantity');

  // Two dispatchers may write off the same rest while offline.
  const transports = context.orders.listLinkedTransports(change.orderId);
  const quantity = Math.min(change.quantity, calculatePileBalance(current, pile, transports).remaining);
  if (quantity <= 0) return [];
  const writeOff = { id: context.metadata.id, orderId: change.orderId, pileId: pile.id, quantity };
  return [recordEvent({ ...current, writeOffs: [...current.writeOffs, writeOff] }, rule, context, change)];
}
