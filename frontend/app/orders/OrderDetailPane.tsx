import { useIsFocused } from '@react-navigation/native';
import { useContext, useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BackActionContext,
  IconButton,
  NextStepButton,
  ScreenFrame,
  showErrorToast,
  type TitleBarProps,
} from '../../src/components';
import { useCommands } from '../../src/hooks/use-commands';
import { joinMetaParts, useFormatters, useLayoutSize } from '../../src/lib';
import type { OrderDetail } from '../../src/services/order-detail';
import { ScheduleSheet } from '../felling/ScheduleSheet';
import { useFellingActions } from '../felling/use-felling-actions';
import type { StackScreenProps } from '../navigation/types';
import { OrderLoader } from '../shared/order/OrderLoader';
import { hasTransportNextStep, TransportNextStep } from '../transport/TransportNextStep';
import { useTransportMenuActions } from '../transport/use-transport-menu-actions';
import { OrderBanners } from './detail/OrderBanners';
import { OrderFailedItems } from './detail/OrderFailedItems';
import { OrderMenuButton } from './detail/OrderMenuButton';
import { OrderSections } from './detail/OrderSections';
import { StatusUpdateSheet } from './detail/StatusUpdateSheet';
import { useCommonActions } from './detail/use-common-actions';

interface LoadedOrderPaneProps extends Pick<TitleBarProps, 'actions' | 'onBack'> {
  detail: OrderDetail;
  marksAsRead: boolean;
  showsNextStep: boolean;
  onRemoved: () => void;
}

function useMarkAsRead({ aggregate: { order }, isUnread }: OrderDetail, isEnabled: boolean): void {
  const { markOrderRead } = useCommands();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isEnabled && isFocused && isUnread) markOrderRead(order.id).catch(showErrorToast);
  }, [isEnabled, isFocused, isUnread, markOrderRead, order.id, order.version]);
}

function LoadedOrderPane({
  detail,
  marksAsRead,
  showsNextStep,
  actions,
  onBack,
  onRemoved,
}: LoadedOrderPaneProps): ReactElement {
  const { order } = detail.aggregate;
  const { formatOrderType } = useFormatters();
  const [openSheet, setOpenSheet] = useState<'schedule' | 'statusUpdate' | null>(null);
  const openSchedule = (): void => setOpenSheet('schedule');
  const closeSheet = (): void => setOpenSheet(null);
  const felling = useFellingActions(detail, { onSchedule: openSchedule, onDeclined: onRemoved });
  const transportActions = useTransportMenuActions(detail, onRemoved);
  const commonActions = useCommonActions(detail, {
    onStatusUpdate: () => setOpenSheet('statusUpdate'),
    onDeleted: onRemoved,
  });
  useMarkAsRead(detail, marksAsRead);
  const nextStep = hasTransportNextStep(detail) ? (
    <TransportNextStep detail={detail} onDeclined={onRemoved} />
  ) : (
    felling.nextStep && <NextStepButton {...felling.nextStep} />
  );

  return (
    <ScreenFrame
      title={detail.location?.name ?? formatOrderType(order)}
      subtitle={joinMetaParts([formatOrderType(order), order.number])}
      onBack={onBack}
      actions={
        <>
          <OrderMenuButton actions={[...felling.menuActions, ...transportActions, ...commonActions]} />
          {actions}
        </>
      }
      footer={showsNextStep && nextStep}
    >
      <OrderFailedItems detail={detail} onSchedule={openSchedule} onOrderDiscarded={onRemoved} />
      <OrderBanners detail={detail} />
      <OrderSections detail={detail} />
      {openSheet === 'schedule' && <ScheduleSheet order={order} onClose={closeSheet} />}
      {openSheet === 'statusUpdate' && <StatusUpdateSheet orderId={order.id} onClose={closeSheet} />}
    </ScreenFrame>
  );
}

interface OrderDetailPaneProps {
  orderId: string;
  /** The screen selected the order, not the user, so it stays unread. */
  isPreselected?: boolean;
  /** False while the screen has a main action of its own beside the pane. */
  showsNextStep?: boolean;
  /** Adds a close button on a tablet, and a back button on a phone. */
  onClose?: () => void;
  /** Runs after the user deleted, discarded or declined the order. Defaults to `onClose`, or else to going back. */
  onRemoved?: () => void;
}

export function OrderDetailPane({
  orderId,
  isPreselected = false,
  showsNextStep = true,
  onClose,
  onRemoved = onClose,
}: OrderDetailPaneProps): ReactElement {
  const { t } = useTranslation();
  const goBack = useContext(BackActionContext);
  const isPhone = useLayoutSize() === 'phone';
  const closeButton = onClose && (
    <IconButton icon="close" label={t('orders.detail.closePane')} onPress={onClose} />
  );
  const titleBarProps = isPhone ? { onBack: onClose } : { actions: closeButton };
  const leavePane = onRemoved ?? goBack;
  return (
    <OrderLoader orderId={orderId} keepPrevious title={t('orders.detail.title')} {...titleBarProps}>
      {(detail) => (
        <LoadedOrderPane
          key={detail.aggregate.order.id}
          detail={detail}
          // `detail` is the previous order's until that of `orderId` has loaded.
          marksAsRead={!isPreselected && detail.aggregate.order.id === orderId}
          showsNextStep={showsNextStep}
          onRemoved={() => leavePane?.()}
          {...titleBarProps}
        />
      )}
    </OrderLoader>
  );
}

export function OrderDetailScreen({ route }: StackScreenProps<'OrderDetail'>): ReactElement {
  return <OrderDetailPane orderId={route.params.orderId} />;
}
