import { buildMoveChanges, getMoveConsequence, type OrderMove } from '@stammweg/domain';
import { useTranslation } from 'react-i18next';
import { confirmAction, showToast } from '../../../src/components';
import { useCurrentUser } from '../../../src/hooks/use-session';
import { useSubmitChanges } from '../../../src/hooks/use-submit-changes';
import { useIsOnline } from '../../../src/hooks/use-sync';
import type { DatedOrder } from './week-plan';

interface OrderMoves {
  /** Returns the effect of `move` on the current assignee or posting, or null if it has none. */
  describeConsequence: (order: DatedOrder, move: OrderMove) => string | null;
  moveOrder: (order: DatedOrder, move: OrderMove) => Promise<void>;
  /** As `moveOrder`, but asks first if the move has a consequence. */
  confirmAndMoveOrder: (order: DatedOrder, move: OrderMove) => Promise<void>;
}

export function useOrderMoves(): OrderMoves {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const isOnline = useIsOnline();
  const submitChanges = useSubmitChanges();

  function describeConsequence(order: DatedOrder, move: OrderMove): string | null {
    const consequence = getMoveConsequence(order, move);
    const name = order.haulierName ?? order.foresterName;
    return consequence && t(`dispatch.move.consequence.${consequence}`, { name });
  }

  async function moveOrder(order: DatedOrder, move: OrderMove): Promise<void> {
    const changes = buildMoveChanges(order, move, user);
    if (changes.length === 0) return;
    await submitChanges(changes);
    showToast(t(isOnline ? 'dispatch.move.done' : 'dispatch.move.queued'));
  }

  async function confirmAndMoveOrder(order: DatedOrder, move: OrderMove): Promise<void> {
    const message = describeConsequence(order, move);
    const isConfirmed =
      message === null ||
      (await confirmAction({
        icon: 'swap-horizontal-outline',
        title: t('dispatch.move.confirmTitle', { site: order.locationName }),
        message,
        confirmLabel: t('dispatch.move.submit'),
      }));
    if (isConfirmed) await moveOrder(order, move);
  }

  return { describeConsequence, moveOrder, confirmAndMoveOrder };
}
