import { canMoveToAssignee, getAssigneeId, isMovePermitted, type OrderMove } from '@stammweg/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AdaptiveSheet,
  Banner,
  Button,
  ButtonRow,
  ChipBar,
  ChoiceChip,
  DateInput,
  HStack,
  SelectInput,
  VStack,
} from '../../../src/components';
import { useCurrentUser } from '../../../src/hooks/use-session';
import { joinMetaParts, useFormatters, useToday } from '../../../src/lib';
import { OrderStatusChips } from '../../shared/order/OrderListItem';
import { useOrderMoves } from './use-order-moves';
import {
  countDaysBetween,
  listWeekDates,
  shiftDate,
  shiftWindow,
  type Assignee,
  type DatedOrder,
} from './week-plan';

/** The option for no assignee. The leading space keeps it distinct from any id, which is trimmed. */
const UNASSIGNED_VALUE = ' unassigned';

interface MoveSheetProps {
  order: DatedOrder;
  assignees: readonly Assignee[];
  weekStart: string;
  onOpenOrder: () => void;
  onClose: () => void;
}

/** Moves an order without dragging. Its window keeps its length. Open while it is mounted. */
export function MoveSheet({
  order,
  assignees,
  weekStart,
  onOpenOrder,
  onClose,
}: MoveSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, formatWindow, formatWeekday } = useFormatters();
  const user = useCurrentUser();
  const today = useToday();
  const { describeConsequence, moveOrder } = useOrderMoves();
  const [assigneeId, setAssigneeId] = useState(getAssigneeId(order));
  const [startDate, setStartDate] = useState(order.plannedStart);

  const move: OrderMove = {
    assigneeId,
    ...shiftWindow(order, countDaysBetween(order.plannedStart, startDate)),
  };
  const assignee = assignees.find(({ id }) => id === assigneeId);
  const isChanged = assigneeId !== getAssigneeId(order) || startDate !== order.plannedStart;
  const consequence = describeConsequence(order, move);
  const assigneeOptions = assignees
    .filter(
      ({ id, isSelectable }) =>
        id === getAssigneeId(order) || (isSelectable && canMoveToAssignee(order, id, user)),
    )
    .map(({ id, name }) => ({ value: id ?? UNASSIGNED_VALUE, label: name }));

  async function submitMove(): Promise<void> {
    if (!assignee) return;
    await moveOrder(order, { move, assignee });
    onClose();
  }

  return (
    <AdaptiveSheet
      isOpen
      title={order.locationName}
      subtitle={joinMetaParts([order.number, formatAmount(order), order.articleName])}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button variant="outline" label={t('common.button.openOrder')} onPress={onOpenOrder} />
          <Button
            label={t('dispatch.move.submit')}
            isDisabled={!assignee || !isChanged || !isMovePermitted(order, move, user, today)}
            onPress={submitMove}
          />
        </ButtonRow>
      }
    >
      <HStack isWrapping>
        <OrderStatusChips order={order} />
      </HStack>
      {assigneeOptions.length > 1 && (
        <SelectInput
          label={t(order.type === 'transport' ? 'common.role.haulier' : 'common.role.forester')}
          options={assigneeOptions}
          value={assigneeId ?? UNASSIGNED_VALUE}
          onChange={(value) => setAssigneeId(value === UNASSIGNED_VALUE ? null : value)}
        />
      )}
      <VStack gap="xs">
        <DateInput
          label={t('dispatch.move.firstDay')}
          hint={t('dispatch.move.window', { window: formatWindow(move.plannedStart, move.plannedEnd) })}
          value={startDate}
          minimumDate={shiftDate(today, countDaysBetween(order.plannedEnd, order.plannedStart))}
          onChange={setStartDate}
        />
        <ChipBar isWrapping label={t('dispatch.move.firstDay')}>
          {listWeekDates(weekStart > today ? weekStart : today).map((date) => (
            <ChoiceChip
              key={date}
              label={date === today ? t('common.time.today') : formatWeekday(date)}
              isSelected={date === startDate}
              onPress={() => setStartDate(date)}
            />
          ))}
        </ChipBar>
      </VStack>
      {consequence && <Banner tone="amber" message={consequence} />}
    </AdaptiveSheet>
  );
}
