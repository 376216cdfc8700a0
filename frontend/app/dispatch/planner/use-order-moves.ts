import { buildMoveChanges, getAssigneeId, getMoveConsequence, type OrderMove } from '@stammweg/domain';
import { useTranslation } from 'react-i18next';
import { confirmAction, showToast } from '../../../src/components';
import { useCurrentUser } from '../../../src/hooks/use-session';
import { useSubmitChanges } from '../../../src/hooks/use-submit-changes';
import { useIsOnline } from '../../../src/hooks/use-sync';
import { joinMetaParts, useFormatters } from '../../../src/lib';
import type { MoveTarget } from './move-refusal';
import type { DatedOrder } from './week-plan';

interface OrderMoves {
  /** Returns the effect of the move on an assignee or a posting, or null if it has none. */
  describeConsequence: (order: DatedOrder, move: OrderMove) => string | null;
  moveOrder: (order: DatedOrder, target: MoveTarget) => Promise<void>;
  /** As `moveOrder`, but asks first if the move has a consequence. */
  confirmAndMoveOrder: (order: DatedOrder, target: MoveTarget) => Promise<void>;
}

function hasNewHaulier(order: DatedOrder, { assigneeId }: OrderMove): boolean {
  return order.type === 'transport' && assigneeId !== null && assigneeId !== getAssigneeId(order);
}

export function useOrderMoves(): OrderMoves {
  const { t } = useTranslation();
  const { formatWindow } = useFormatters();
  const user = useCurrentUser();
  const isOnline = useIsOnline();
  const submitChanges = useSubmitChanges();

  function describeTarget({ assignee, move }: MoveTarget): string {
    return joinMetaParts([assignee.name, formatWindow(move.plannedStart, move.plannedEnd)]);
  }

  function describeConsequence(order: DatedOrder, move: OrderMove): string | null {
    if (order.status === 'draft' && hasNewHaulier(order, move))
      return t('dispatch.move.consequence.sendsDraft');
    const consequence = getMoveConsequence(order, move);
    const name = order.haulierName ?? order.foresterName;
    return consequence && t(`dispatch.move.consequence.${consequence}`, { name });
  }

  async function moveOrder(order: DatedOrder, target: MoveTarget): Promise<void> {
    const changes = buildMoveChanges(order, target.move, user);
    if (changes.length === 0) return;
    await submitChanges(changes);
    const doneKey = hasNewHaulier(order, target.move) ? 'dispatch.move.assigned' : 'dispatch.move.done';
    showToast(t(isOnline ? doneKey : 'dispatch.move.queued', { target: describeTarget(target) }));
  }

  async function confirmAndMoveOrder(order: DatedOrder, target: MoveTarget): Promise<void> {
    const consequence = describeConsequence(order, target.move);
    const isConfirmed =
      consequence === null ||
      (await confirmAction({
        icon: 'swap-horizontal-outline',
        title: t('dispatch.move.confirmTitle', { site: order.locationName }),
        message: t('dispatch.move.confirmMessage', { target: describeTarget(target), consequence }),
        confirmLabel: t('dispatch.move.submit'),
      }));
    if (isConfirmed) await moveOrder(order, target);
  }

  return { describeConsequence, moveOrder, confirmAndMoveOrder };
}
