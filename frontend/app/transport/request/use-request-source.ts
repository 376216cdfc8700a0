import {
  calculateOutstandingQuantity,
  isTimberHeldBack,
  sumQuantities,
  type Amount,
  type Order,
  type OrderAggregate,
  type Pile,
} from '@stammweg/domain';
import { useWatch } from 'react-hook-form';
import { useOrderDetail } from '../../../src/hooks/use-orders';
import type { RequestFormValues } from './request-schema';

interface RequestSource {
  sourceOrder: Order | undefined;
  isHeldBack: boolean;
  pile: Pile | undefined;
  /** The pile's remaining quantity plus what `base` has requested from it and not hauled. Null without a pile. */
  available: Amount | null;
}

/** Follows the felling order and pile that the enclosing form names. */
export function useRequestSource(base: OrderAggregate | null): RequestSource {
  const source = useWatch<RequestFormValues, 'source'>({ name: 'source' });
  const { data: detail } = useOrderDetail(source?.orderId);
  const sourceOrder = detail?.aggregate.order;
  const isHeldBack = isTimberHeldBack(detail?.aggregate);
  const entry = detail?.piles.find(({ pile }) => pile.id === source?.pileId);
  if (!entry) return { sourceOrder, isHeldBack, pile: undefined, available: null };

  const ownQuantity = base?.order.sourcePileId ? calculateOutstandingQuantity(base) : 0;
  const quantity = Math.max(0, sumQuantities([entry.balance.remaining, ownQuantity]));
  return { sourceOrder, isHeldBack, pile: entry.pile, available: { quantity, unit: entry.pile.unit } };
}
