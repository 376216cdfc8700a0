import { findActionRule, type User } from '@stammweg/domain';
import {
  createContext,
  memo,
  useContext,
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { createThemedStyles, SPACE, usePalette } from '../../../constants';
import { AppText, ContentCard, Icon, TouchTarget, useAsyncPress } from '../../../src/components';
import type { OrderSummary } from '../../../src/db/order-summaries';
import { useCurrentUser } from '../../../src/hooks/use-session';
import { OrderListItem } from '../../shared/order/OrderListItem';
import { useOrderCommands, type CommandTarget } from '../../shared/order/use-order-commands';

const ACTION_WIDTH = 88;

const SWIPE_ACTIONS = {
  copyOrder: { labelKey: 'common.button.copy', icon: 'copy-outline', tone: 'teal' },
  cancelOrder: { labelKey: 'orders.list.cancel', icon: 'close-circle-outline', tone: 'red' },
  deleteDraft: { labelKey: 'common.button.delete', icon: 'trash-outline', tone: 'red' },
} as const;
type SwipeActionName = keyof typeof SWIPE_ACTIONS;

/** Only its own organisation can copy or cancel an order. */
function toOwnOrder(summary: OrderSummary, { orgId }: User): (OrderSummary & CommandTarget) | null {
  return summary.isOwn ? { ...summary, orgId } : null;
}

function listSwipeActions(order: OrderSummary & CommandTarget, user: User): SwipeActionName[] {
  if (!findActionRule(order, 'copy', user)) return [];
  if (order.isDeletable) return ['copyOrder', 'deleteDraft'];
  return findActionRule(order, 'cancel', user) ? ['copyOrder', 'cancelOrder'] : ['copyOrder'];
}

interface SwipeButtonProps extends Pick<SwipeableOrderRowProps, 'onDeleted'> {
  order: CommandTarget;
  name: SwipeActionName;
  onStart: () => void;
}

function SwipeButton({ name, order, onDeleted, onStart }: SwipeButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { labelKey, icon, tone } = SWIPE_ACTIONS[name];
  const backgroundColor = usePalette().tones[tone].background;
  const commands = useOrderCommands({ onDeleted });
  const { handlePress } = useAsyncPress(() => {
    onStart();
    return commands[name](order);
  });
  return (
    <TouchTarget onPress={handlePress} style={[styles.action, { backgroundColor }]}>
      <Icon name={icon} size={24} tone={tone} />
      <AppText variant="label" tone={tone} align="center">
        {t(labelKey)}
      </AppText>
    </TouchTarget>
  );
}

export type SwipeableRef = RefObject<SwipeableMethods | null>;

interface SwipeableOrderRowProps {
  order: OrderSummary;
  isSelected: boolean;
  onSelect: (orderId: string) => void;
  onDeleted: (orderId: string) => void;
  onReveal: (row: SwipeableRef) => void;
}

interface RowParts {
  content: ReactNode;
  buttons: ReactNode;
}

/** Passes a row's parts around its `Swipeable`, which is costly to render again when the list recycles the row. */
const RowPartsContext = createContext<RowParts>({ content: null, buttons: null });

function RowPart({ name }: { name: keyof RowParts }): ReactNode {
  return useContext(RowPartsContext)[name];
}

interface SwipeFrameProps {
  ref: SwipeableRef;
  isEnabled: boolean;
  onRevealChange: (isRevealed: boolean) => void;
}

function SwipeFrame({ ref, isEnabled, onRevealChange }: SwipeFrameProps): ReactElement {
  const styles = useStyles();
  return (
    <Swipeable
      ref={ref}
      enabled={isEnabled}
      overshootRight={false}
      renderRightActions={() => <RowPart name="buttons" />}
      onSwipeableOpenStartDrag={() => onRevealChange(true)}
      onSwipeableWillOpen={() => onRevealChange(true)}
      onSwipeableClose={() => onRevealChange(false)}
      childrenContainerStyle={styles.foreground}
    >
      <RowPart name="content" />
    </Swipeable>
  );
}

/** A swipe or a long press reveals Copy and Cancel. The order's actions sheet has both too. */
export const SwipeableOrderRow = memo(function SwipeableOrderRow({
  order,
  isSelected,
  onSelect,
  onDeleted,
  onReveal,
}: SwipeableOrderRowProps): ReactElement {
  const styles = useStyles();
  const swipeable = useRef<SwipeableMethods>(null);
  const wasSwiped = useRef(false);
  const [renderedOrderId, setRenderedOrderId] = useState(order.id);
  const [isRevealed, setIsRevealed] = useState(false);
  const user = useCurrentUser();
  const ownOrder = toOwnOrder(order, user);
  const actionNames = ownOrder ? listSwipeActions(ownOrder, user) : [];
  const hasActions = actionNames.length > 0;

  // The list recycles this row for other orders.
  if (renderedOrderId !== order.id) {
    setRenderedOrderId(order.id);
    setIsRevealed(false);
  }
  useEffect(() => {
    // A reset sends work to the UI thread, and a search recycles every row.
    if (wasSwiped.current) swipeable.current?.reset();
    wasSwiped.current = false;
  }, [order.id]);

  function handleRevealChange(isNowRevealed: boolean): void {
    wasSwiped.current = true;
    setIsRevealed(isNowRevealed);
    if (isNowRevealed) onReveal(swipeable);
  }

  const content = (
    <OrderListItem
      order={order}
      isSelected={isSelected}
      onPress={(orderId) => !isRevealed && onSelect(orderId)}
      onLongPress={hasActions ? () => swipeable.current?.openRight() : undefined}
    />
  );
  // The width is measured when a drag starts, which is before the buttons are mounted.
  const buttons = (
    <View style={[styles.actions, { width: actionNames.length * ACTION_WIDTH }]}>
      {isRevealed &&
        ownOrder &&
        actionNames.map((name) => (
          <SwipeButton
            key={name}
            name={name}
            order={ownOrder}
            onDeleted={onDeleted}
            onStart={() => swipeable.current?.close()}
          />
        ))}
    </View>
  );

  return (
    <RowPartsContext value={{ content, buttons }}>
      <ContentCard isFlush isSelected={isSelected} style={styles.card}>
        <SwipeFrame ref={swipeable} isEnabled={hasActions} onRevealChange={handleRevealChange} />
      </ContentCard>
    </RowPartsContext>
  );
});

const useStyles = createThemedStyles((palette) => ({
  card: { marginHorizontal: SPACE.lg, marginBottom: SPACE.sm },
  foreground: { backgroundColor: palette.surface },
  actions: { flexDirection: 'row' },
  action: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.xs },
}));
