import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AdaptiveSheet, IconButton, ListRow } from '../../../src/components';
import type { OrderMenuAction } from '../../shared/order/order-menu-action';

/** Opens a sheet with `actions`, the destructive ones last. Renders nothing without actions. */
export function OrderMenuButton({ actions }: { actions: readonly OrderMenuAction[] }): ReactElement | null {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  if (actions.length === 0) return null;

  function runAction(action: OrderMenuAction): unknown {
    setIsOpen(false);
    return action.onPress();
  }

  const sortedActions = [
    ...actions.filter((action) => !action.isDestructive),
    ...actions.filter((action) => action.isDestructive),
  ];
  return (
    <>
      <IconButton
        variant="outline"
        icon="ellipsis-horizontal"
        label={t('orders.detail.actions')}
        onPress={() => setIsOpen(true)}
      />
      <AdaptiveSheet
        isOpen={isOpen}
        title={t('orders.detail.actions')}
        contentLayout="flush"
        onClose={() => setIsOpen(false)}
      >
        {sortedActions.map((action) => (
          <ListRow
            key={action.id}
            icon={action.icon}
            tone={action.isDestructive ? 'red' : 'teal'}
            title={action.label}
            trailing={null}
            onPress={() => runAction(action)}
          />
        ))}
      </AdaptiveSheet>
    </>
  );
}
