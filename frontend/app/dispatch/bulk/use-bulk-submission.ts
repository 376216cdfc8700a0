import type { Change } from '@stammweg/domain';
import { useCommands } from '../../../src/hooks/use-commands';
import { useCurrentUser } from '../../../src/hooks/use-session';
import { useToday } from '../../../src/lib';
import type { BoardItem } from '../board/board-items';
import { buildItemChanges, isActionApplicable, type BulkResult, type BulkTerms } from './bulk-plan';

type PlannedResult = Omit<BulkResult, 'rejection'> & { changes: Change[] };

/** Applies `terms` to each of `items` separately, in one transaction, so one rejection does not stop the others. */
export function useBulkSubmission(): (
  items: readonly BoardItem[],
  terms: BulkTerms,
) => Promise<BulkResult[]> {
  const user = useCurrentUser();
  const today = useToday();
  const { createId, submitChangeGroups } = useCommands();

  function planItem(item: BoardItem, terms: BulkTerms): PlannedResult {
    const orderId = item.queue === 'readyTimber' ? createId() : item.id;
    if (!isActionApplicable(terms.action, item, user))
      return { item, orderId, outcome: 'notApplicable', changes: [] };
    const changes = buildItemChanges(item, orderId, terms, today);
    return { item, orderId, outcome: changes.length > 0 ? 'applied' : 'unchanged', changes };
  }

  return async (items, terms) => {
    const plans = items.map((item) => planItem(item, terms));
    const submittedPlans = plans.filter(({ changes }) => changes.length > 0);
    const rejections = await submitChangeGroups(submittedPlans.map(({ changes }) => changes));
    const rejectionsByOrderId = new Map(
      submittedPlans.map(({ orderId }, index) => [orderId, rejections[index]]),
    );

    return plans.map(({ item, orderId, outcome }) => {
      const rejection = rejectionsByOrderId.get(orderId) ?? null;
      return { item, orderId, rejection, outcome: rejection ? 'rejected' : outcome };
    });
  };
}
