import {
  calculateOutstandingQuantity,
  countLateRecords,
  hasCancelledLoad,
  hasHoldBackNotice,
  isHoldBackStep,
  listParties,
  type OrderAction,
  type OrderAggregate,
  type OrderStatus,
  type StatusEvent,
} from '@stammweg/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { STATUS_APPEARANCE, SYNC_STATE_APPEARANCE } from '../../../constants';
import { Banner, Button } from '../../../src/components';
import { useCurrentUser } from '../../../src/hooks/use-session';
import { useSubmitChanges } from '../../../src/hooks/use-submit-changes';
import { useIsOnline } from '../../../src/hooks/use-sync';
import { joinMetaParts, useFormatters } from '../../../src/lib';
import type { OrderDetail } from '../../../src/services/order-detail';
import { ChangedTerms } from '../../documents/ChangedTerms';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { formatFieldNames } from '../../shared/order/field-names';
import { HoldBackNotice } from './HoldBackNotice';

interface DetailProps {
  detail: OrderDetail;
}

const INTERRUPTING_ACTIONS: readonly OrderAction[] = ['decline', 'withdraw', 'expire', 'cancel'];
const UNANSWERED_STATUSES: readonly OrderStatus[] = ['sent', 'received', 'posted', 'assigned'];

/** Returns the event that cancelled the order or returned it to draft, while the order is in that status. */
function findInterruption({ order, events }: OrderAggregate): StatusEvent | undefined {
  const event = events.findLast(({ action }) => INTERRUPTING_ACTIONS.includes(action));
  return event?.status === order.status ? event : undefined;
}

function wasWithdrawnByHoldBack(aggregate: OrderAggregate): boolean {
  const event = findInterruption(aggregate);
  return event !== undefined && isHoldBackStep(event, aggregate.events);
}

/** Says who cancelled the order or returned it to draft, and why. */
function InterruptionBanner({ detail }: DetailProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatInstant } = useFormatters();
  const event = findInterruption(detail.aggregate);
  if (!event || wasWithdrawnByHoldBack(detail.aggregate)) return null;
  const isCancelled = event.status === 'cancelled';
  const lines = [
    event.action === 'expire' && t('orders.banner.expired'),
    event.note && t('orders.banner.reason', { reason: event.note }),
    joinMetaParts([event.userName, formatInstant(event.at)]),
  ];
  return (
    <Banner
      tone={isCancelled ? 'red' : 'amber'}
      icon={isCancelled ? STATUS_APPEARANCE.cancelled.icon : 'arrow-undo-outline'}
      title={t(`common.event.${event.action}`)}
      message={lines.filter(Boolean).join('\n')}
    />
  );
}

/** Tells the sender that the timber is held back, or what to do with a posting that this has withdrawn. */
function SourceHoldBackBanner({ detail }: DetailProps): ReactElement | null {
  const { t } = useTranslation();
  const { aggregate, isSourceHeldBack } = detail;
  if (wasWithdrawnByHoldBack(aggregate)) {
    return hasHoldBackNotice(aggregate) ? (
      <Banner
        tone="amber"
        icon="lock-closed-outline"
        title={t('orders.banner.postingHeldBackTitle')}
        message={t('orders.banner.postingHeldBack')}
      />
    ) : (
      <Banner icon="lock-open-outline" message={t('orders.banner.postingReleased')} />
    );
  }
  if (!isSourceHeldBack) return null;
  const isUnassigned = aggregate.order.haulierId === null;
  return (
    <Banner
      tone="amber"
      icon="lock-closed-outline"
      message={t(isUnassigned ? 'orders.banner.heldBackUnassigned' : 'orders.banner.heldBack')}
    />
  );
}

function findFallbackEvent({ order, events }: OrderAggregate): StatusEvent | undefined {
  const postingEvent = events.findLast(({ action }) => action === 'post' || action === 'fallBack');
  return order.onExchange && postingEvent?.action === 'fallBack' ? postingEvent : undefined;
}

/** Says why the hub posted an order that had been assigned. */
function PostedByFallbackBanner({ detail, fallback }: DetailProps & { fallback: StatusEvent }): ReactElement {
  const { t } = useTranslation();
  const { formatInstant } = useFormatters();
  const decline = detail.aggregate.events.find(
    ({ action, orderVersion }) => action === 'decline' && orderVersion === fallback.orderVersion,
  );
  const lines = [
    t(decline ? 'orders.banner.postedAfterDecline' : 'orders.banner.postedAfterDeadline'),
    decline?.note && t('orders.banner.reason', { reason: decline.note }),
    joinMetaParts([decline?.userName, formatInstant(fallback.at)]),
  ];
  return (
    <Banner
      tone="amber"
      icon={STATUS_APPEARANCE.posted.icon}
      title={t('common.event.fallBack')}
      message={lines.filter(Boolean).join('\n')}
    />
  );
}

/** Tells the haulier why an order that they had accepted awaits their answer again. */
function ChangedTermsBanner({ detail }: DetailProps): ReactElement | null {
  const { t } = useTranslation();
  const { order, events } = detail.aggregate;
  const acceptedIndex = events.findLastIndex(({ status }) => status === 'accepted');
  const laterEvents = events.slice(acceptedIndex + 1);
  const wasAmended = acceptedIndex !== -1 && laterEvents[0]?.action === 'amend';
  if (order.status !== 'assigned' || !wasAmended) return null;
  const fields = formatFieldNames(
    t,
    laterEvents.flatMap(({ changedFields }) => changedFields),
  );
  return (
    <Banner
      tone="amber"
      icon="create-outline"
      title={t('orders.banner.termsChangedTitle')}
      message={t('orders.banner.termsChanged', { fields })}
    >
      <ChangedTerms order={order} />
    </Banner>
  );
}

/** Says where the user's input is: on the device, in the queue, or with its recipient until they answer. */
function SendStateBanner({ detail }: DetailProps): ReactElement | null {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const isOnline = useIsOnline();
  const { syncState, forester, haulier } = detail;
  const { order } = detail.aggregate;
  if (syncState === 'local')
    return <Banner {...SYNC_STATE_APPEARANCE.local} message={t('orders.banner.local')} />;

  const isSender = order.orgId === user.orgId && order.foresterId !== user.id;
  const isAwaitingAnswer = isSender && UNANSWERED_STATUSES.includes(order.status) && !order.isContainer;
  // Online, other changes leave the queue so quickly that a banner would only make the content jump.
  if (syncState === 'queued' && (isAwaitingAnswer || !isOnline)) {
    return (
      <Banner
        {...SYNC_STATE_APPEARANCE.queued}
        title={t('orders.banner.queuedTitle')}
        message={t(isOnline ? 'orders.banner.queuedOnline' : 'orders.banner.queued')}
      />
    );
  }
  if (syncState !== 'synced' || !isAwaitingAnswer) return null;
  const fallback = findFallbackEvent(detail.aggregate);
  if (fallback) return <PostedByFallbackBanner detail={detail} fallback={fallback} />;
  const recipient = forester ?? haulier;
  return (
    <Banner
      tone="green"
      title={t('common.status.sent')}
      message={recipient ? t('orders.banner.sentTo', { name: recipient.name }) : t('orders.banner.posted')}
    />
  );
}

function ReviewBanner({ detail: { aggregate } }: DetailProps): ReactElement {
  const { t } = useTranslation();
  const submitChanges = useSubmitChanges();
  return (
    <Banner
      tone="amber"
      icon="flag"
      title={t('orders.banner.reviewTitle')}
      message={t('orders.banner.review')}
    >
      <Button
        variant="outline"
        label={t('orders.action.review')}
        onPress={() =>
          submitChanges([
            {
              kind: 'reviewLateWork',
              orderId: aggregate.order.id,
              seenRecordCount: countLateRecords(aggregate),
            },
          ])
        }
      />
    </Banner>
  );
}

/** A cancelled order is read-only, so its reported timber needs a request without a source. */
function CancelledTimberBanner(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Banner tone="amber" icon="layers-outline" message={t('orders.banner.cancelledTimber')}>
      <Button
        variant="outline"
        label={t('orders.banner.requestTransport')}
        onPress={() => navigation.navigate('TransportRequest')}
      />
    </Banner>
  );
}

export function OrderBanners({ detail }: DetailProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const { order, report } = detail.aggregate;
  const user = useCurrentUser();
  const parties = listParties(order, user);
  const isOwner = parties.includes('client') || parties.includes('dispatcher');
  const hasCancelledTimber = order.status === 'cancelled' && report?.isLate;
  const isSharedReader = parties.length === 0;
  const hasTimberToLoad = calculateOutstandingQuantity(detail.aggregate) > 0;
  const isHeldBackJob = parties.includes('haulier') && hasHoldBackNotice(detail.aggregate);
  return (
    <>
      {isHeldBackJob && <HoldBackNotice detail={detail} />}
      {detail.availableActions.includes('reviewLateWork') && <ReviewBanner detail={detail} />}
      <InterruptionBanner detail={detail} />
      {parties.includes('haulier') && <ChangedTermsBanner detail={detail} />}
      {hasCancelledLoad(detail.aggregate, user.id) && (
        <Banner
          tone="amber"
          icon="call-outline"
          title={t('orders.banner.openLoadTitle')}
          message={t('orders.banner.openLoad')}
        />
      )}
      {hasCancelledTimber && isOwner && <CancelledTimberBanner />}
      {order.isContainer && report?.isLate && (
        <Banner tone="amber" icon="layers-outline" message={t('orders.banner.reportAfterSplit')} />
      )}
      {hasTimberToLoad && !isHeldBackJob && <SourceHoldBackBanner detail={detail} />}
      {hasTimberToLoad && isOwner && detail.pileShortfall > 0 && (
        <Banner
          tone="amber"
          icon="layers-outline"
          message={t('orders.banner.pileShortfall', {
            amount: formatAmount({ quantity: detail.pileShortfall, unit: order.unit }),
          })}
        />
      )}
      <SendStateBanner detail={detail} />
      {order.isContainer && <Banner {...STATUS_APPEARANCE.split} message={t('orders.banner.split')} />}
      {isSharedReader && order.sharedWithOrgIds.length > 0 && (
        <Banner icon="eye-outline" message={t('orders.banner.shared', { name: detail.organisation?.name })} />
      )}
    </>
  );
}
