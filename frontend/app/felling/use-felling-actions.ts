import { calculateLineProgress, listMissingFields, type OrderAction } from '@stammweg/domain';
import { useTranslation } from 'react-i18next';
import { confirmAction, showToast } from '../../src/components';
import { useSubmitChanges } from '../../src/hooks/use-submit-changes';
import type { OrderDetail } from '../../src/services/order-detail';
import { useAppNavigation } from '../navigation/use-app-navigation';
import type { OrderMenuAction } from '../shared/order/order-menu-action';
import { useDeclineOrder } from '../shared/order/use-decline-order';

interface FellingAction extends OrderMenuAction {
  id: OrderAction;
  /** Whether the action can be the next step in the current status. */
  isDue?: boolean;
}

interface FellingActions {
  nextStep: OrderMenuAction | undefined;
  menuActions: OrderMenuAction[];
}

type FellingCommands = Record<'sendOrder' | 'releaseTimber', () => Promise<void>>;

function useFellingCommands(orderId: string): FellingCommands {
  const { t } = useTranslation();
  const submitChanges = useSubmitChanges();

  async function sendOrder(): Promise<void> {
    await submitChanges([{ kind: 'sendFellingOrder', orderId }]);
  }

  async function releaseTimber(): Promise<void> {
    const isConfirmed = await confirmAction({
      icon: 'lock-open-outline',
      title: t('felling.release.title'),
      message: t('felling.release.message'),
      confirmLabel: t('felling.release.confirm'),
    });
    if (!isConfirmed) return;
    await submitChanges([{ kind: 'releaseTimber', orderId }]);
    showToast(t('common.event.releaseTimber'));
  }

  return { sendOrder, releaseTimber };
}

/** Returns the available actions of a felling order. The first that is due becomes the next step. */
export function useFellingActions(
  { aggregate, availableActions, piles }: OrderDetail,
  { onSchedule, onDeclined }: { onSchedule: () => void; onDeclined: () => void },
): FellingActions {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id: orderId, type, status } = aggregate.order;
  const { sendOrder, releaseTimber } = useFellingCommands(orderId);
  const declineOrder = useDeclineOrder(aggregate.order, onDeclined);
  if (type !== 'felling') return { nextStep: undefined, menuActions: [] };

  const isComplete = listMissingFields(aggregate.order).length === 0;
  const isScheduled = status === 'scheduled' || status === 'inProgress';
  const isPlanReached = calculateLineProgress(aggregate).every(
    ({ line, quantityDone }) => quantityDone >= line.quantity,
  );
  const openForm = (): void => navigation.navigate('FellingOrderForm', { orderId });
  const openFeedback = (): void => navigation.navigate('DailyFeedback', { orderId });
  const openReport = (): void => navigation.navigate('HarvestReport', { orderId });

  const actions: FellingAction[] = [
    isComplete
      ? {
          id: 'send',
          label: t('common.button.send'),
          icon: 'paper-plane-outline',
          onPress: sendOrder,
          isDue: true,
        }
      : {
          id: 'send',
          label: t('felling.action.complete'),
          icon: 'create-outline',
          onPress: openForm,
          isDue: true,
        },
    {
      id: 'schedule',
      label: t(isScheduled ? 'felling.action.reschedule' : 'felling.action.schedule'),
      icon: 'calendar-outline',
      onPress: onSchedule,
      isDue: !isScheduled,
    },
    {
      id: 'addFeedback',
      label: t('felling.action.addFeedback'),
      icon: 'material:axe',
      onPress: openFeedback,
      isDue: isScheduled && !isPlanReached,
    },
    {
      id: 'reportHarvest',
      label: t('felling.action.reportHarvest'),
      icon: 'layers-outline',
      onPress: openReport,
      isDue: true,
    },
    {
      id: 'correctReport',
      label: t('felling.action.correctReport'),
      icon: 'layers-outline',
      onPress: openReport,
    },
    {
      id: 'releaseTimber',
      label: t('felling.action.releaseTimber'),
      icon: 'lock-open-outline',
      onPress: releaseTimber,
      isDue: true,
    },
    {
      id: 'requestTransport',
      label: t('felling.action.requestTransport'),
      icon: 'material:truck-outline',
      onPress: () => navigation.navigate('TransportRequest', { sourceOrderId: orderId }),
      isDue: piles.some(({ balance }) => balance.remaining > 0),
    },
    {
      id: 'decline',
      label: t('felling.action.decline'),
      icon: 'arrow-undo-outline',
      onPress: declineOrder,
      isDestructive: true,
    },
  ];
  const offeredActions = actions.filter(({ id }) => availableActions.includes(id));
  const nextStep = offeredActions.find(({ isDue }) => isDue);
  return { nextStep, menuActions: offeredActions.filter((action) => action !== nextStep) };
}
