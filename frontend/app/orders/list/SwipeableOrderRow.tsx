import { useRecyclingState } from '@shopify/flash-list';
import { findActionRule, type User } from '@stammweg/domain';
import { memo, useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { createThemedStyles, SPACE, usePalette } from '../../../constants';
import { AppText, ContentCard, Icon, TouchTarget, useAsyncPress } from '../../../src/components';
import type { OrderListRow } from '../../../src/db/order-list';
import { useCurrentUser } from '../../../src/hooks/use-session';
import { OrderListItem } from '../../shared/order/OrderListItem';
import { useOrderCommands } from '../../shared/order/use-order-commands';

const ACTION_WIDTH = 88;

const SWIPE_ACTIONS = {
  copyOrder: { labelKey: 'common.button.copy', icon: 'copy-outline', tone: 'teal' },
  cancelOrder: { labelKey: 'orders.list.cancel', icon: 'close-circle-outline', tone: 'red' },
  deleteDraft: { labelKey: 'common.button.delete', icon: 'trash-outline', tone: 'red' },
} as const;
type SwipeActionName = keyof typeof SWIPE_ACTIONS;

function listSwipeActions(order: OrderListRow, user: User): SwipeActionName[] {
  if (!findActionRule(order, 'copy', user)) return [];
  if (order.isDeletable) return ['copyOrder', 'deleteDraft'];
  return findActionRule(order, 'cancel', user) ? ['copyOrder', 'cancelOrder'] : ['copyOrder'];
}

interface SwipeButtonProps extends Pick<SwipeableOrderRowProps, 'order' | 'onDeleted'> {
  name: SwipeActionName;
  onStart: () => void;
}

function SwipeButton({ name, order, onDeleted, onStart }: SwipeButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { labelKey, icon, tone } = SWIPE_ACTIONS[name];
  const backgroundColor = usePalette().tones[tone].background;
  const commands = useOrderCommands(onDeleted);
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

interface SwipeableOrderRowProps {
  order: OrderListRow;
  isSelected: boolean;
  onSelect: (orderId: string) => void;
  onDeleted: (orderId: string) => void;
}

/** A swipe or a long press reveals Copy and Cancel. The order's actions sheet has both too. */
export const SwipeableOrderRow = memo(function SwipeableOrderRow({
  order,
  isSelected,
  onSelect,
  onDeleted,
}: SwipeableOrderRowProps): ReactElement {
  const styles = useStyles();
  const swipeable = useRef<SwipeableMethods>(null);
  const [isRevealed, setIsRevealed] = useRecyclingState(false, [order.id]);
  const actionNames = listSwipeActions(order, useCurrentUser());
  const hasActions = actionNames.length > 0;

  // The list recycles this row for other orders.
  useEffect(() => swipeable.current?.reset(), [order.id]);

  function renderActions(): ReactElement {
    // The width is measured when a drag starts, which is before the buttons are mounted.
    return (
      <View style={[styles.actions, { width: actionNames.length * ACTION_WIDTH }]}>
        {isRevealed &&
          actionNames.map((name) => (
            <SwipeButton
              key={name}
              name={name}
              order={order}
              onDeleted={onDeleted}
              onStart={() => swipeable.current?.close()}
            />
          ))}
      </View>
    );
  }

  return (
    <ContentCard isFlush isSelected={isSelected} style={styles.card}>
      <Swipeable
        ref={swipeable}
        enabled={hasActions}
        overshootRight={false}
        renderRightActions={renderActions}
        onSwipeableOpenStartDrag={() => setIsRevealed(true)}
        onSwipeableWillOpen={() => setIsRevealed(true)}
        onSwipeableClose={() => setIsRevealed(false)}
        childrenContainerStyle={styles.foreground}
      >
        <OrderListItem
          order={order}
          isSelected={isSelected}
          onPress={(orderId) => !isRevealed && onSelect(orderId)}
          onLongPress={hasActions ? () => swipeable.current?.openRight() : undefined}
        />
      </Swipeable>
    </ContentCard>
  );
});

const useStyles = createThemedStyles((palette) => ({
  card: { marginHorizontal: SPACE.lg, marginBottom: SPACE.sm },
  foreground: { backgroundColor: palette.surface },
  actions: { flexDirection: 'row' },
  action: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.xs },
}));
