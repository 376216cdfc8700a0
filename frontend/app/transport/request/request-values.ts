import type { Order, Pile, PileBalance } from '@stammweg/domain';
import type { TransportSuggestion } from '../../../src/db/transport-suggestion';
import type { OrderDetail } from '../../../src/services/order-detail';
import { createTargetChoice, EXCHANGE_RECIPIENT, type TargetChoice } from '../../shared/order/target-choice';
import { getDefaultWindow } from './pickup-windows';
import type { RequestFormValues } from './request-schema';

export type RequestTimber = Pick<RequestFormValues, 'source' | 'locationId' | 'articleCode' | 'unit'> & {
  quantity: number;
};

export const NO_TIMBER: RequestTimber = {
  source: null,
  locationId: '',
  articleCode: '',
  unit: 'fm',
  quantity: 0,
};

export interface SourcePile {
  orderId: string;
  locationId: string;
  pile: Pile;
  balance: PileBalance;
}

export function getPileTimber({ orderId, locationId, pile, balance }: SourcePile): RequestTimber {
  const { articleCode, unit } = pile;
  return { source: { orderId, pileId: pile.id }, locationId, articleCode, unit, quantity: balance.remaining };
}

/** Takes the pile `pileId`, or else the first with timber left, or else the plan of an order not yet reported. */
export function getFellingTimber(
  { aggregate, piles }: OrderDetail,
  pileId: string | undefined,
): RequestTimber {
  const { id: orderId, locationId } = aggregate.order;
  const entry =
    piles.find(({ pile }) => pile.id === pileId) ??
    piles.find(({ balance }) => balance.remaining > 0) ??
    piles[0];
  if (entry) return getPileTimber({ orderId, locationId, ...entry });
  const { articleCode, unit, quantity } = aggregate.lines[0] ?? aggregate.order;
  return { source: { orderId, pileId: null }, locationId, articleCode, unit, quantity };
}

export function getTransportTimber(order: Order): RequestTimber {
  const { sourceOrderId, sourcePileId, locationId, articleCode, unit, quantity } = order;
  const source = sourceOrderId ? { orderId: sourceOrderId, pileId: sourcePileId } : null;
  return { source, locationId, articleCode, unit, quantity };
}

/** A draft starts with `presetTarget`, unless that haulier has already declined or lost the order. */
function getInitialTarget(order: Order | undefined, presetTarget: TargetChoice): TargetChoice {
  if (order && order.status !== 'draft') return createTargetChoice(order.haulierId ?? EXCHANGE_RECIPIENT);
  const isFormerAssignee = order?.formerAssignees.some(
    ({ assigneeId }) => assigneeId === presetTarget.recipient,
  );
  return isFormerAssignee ? createTargetChoice() : presetTarget;
}

/** Returns every value except the timber: from `order` if the request exists, otherwise as last used. */
export function buildInitialTerms(
  order: Order | undefined,
  suggestion: TransportSuggestion,
  draftTarget: TargetChoice | undefined,
  now: Date,
): Omit<RequestFormValues, keyof RequestTimber> {
  const { plannedStart, plannedEnd } =
    order?.plannedStart || order?.plannedEnd ? order : getDefaultWindow(now);
  // An imported freight order can name another haulier than the one last used.
  const suggestedHaulierId = order?.importReference ? null : suggestion.haulierId;
  return {
    parts: [],
    plannedStart,
    plannedEnd,
    destinationId: order?.destinationId ?? suggestion.destinationId,
    serviceDescription: order?.serviceDescription ?? '',
    eudrReference: order?.eudrReference ?? '',
    target: getInitialTarget(
      order,
      draftTarget?.recipient ? draftTarget : createTargetChoice(suggestedHaulierId),
    ),
    deliveryNumber: order?.deliveryNumber ?? null,
    note: '',
    newLocations: [],
  };
}
