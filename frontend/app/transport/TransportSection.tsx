import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../src/components';
import { useCurrentUser } from '../../src/hooks/use-session';
import { joinMetaParts, useFormatters } from '../../src/lib';
import type { OrderDetail } from '../../src/services/order-detail';
import { WaypointCard } from '../map/WaypointCard';
import { getJobStep, isOpenJob } from './job/job-step';
import { LoadsSection } from './job/LoadsSection';

function FallbackBanner({
  detail,
  isHaulier,
}: {
  detail: OrderDetail;
  isHaulier: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  const { formatWeekday, formatTime } = useFormatters();
  const { status, fallbackToExchange, replyDeadline } = detail.aggregate.order;
  if (status !== 'assigned' || !fallbackToExchange) return null;
  if (detail.isSourceHeldBack && !isHaulier)
    return <Banner icon="arrow-undo-outline" message={t('transport.target.heldBackHint')} />;
  if (replyDeadline === null)
    return isHaulier ? null : (
      <Banner icon="megaphone-outline" message={t('transport.target.noDeadlineHint')} />
    );
  const deadline = { day: formatWeekday(replyDeadline), time: formatTime(replyDeadline) };
  return (
    <Banner
      tone="amber"
      icon="time-outline"
      message={t(isHaulier ? 'transport.job.replyBy' : 'transport.target.deadlineHint', deadline)}
    />
  );
}

/** Points to the destination while the driver has a load on the truck, and otherwise to the pile. */
function NextWaypoint({ detail }: { detail: OrderDetail }): ReactElement | null {
  const { t } = useTranslation();
  const step = getJobStep(detail, useCurrentUser().id);
  const { location, destination } = detail;
  if ('load' in step && destination)
    return (
      <WaypointCard
        title={t('transport.job.toDestination', { name: destination.name })}
        target={destination}
      />
    );

  const { pileNumber, pileLat, pileLng } = detail.aggregate.order;
  const target = pileLat !== null && pileLng !== null ? { lat: pileLat, lng: pileLng } : location;
  const name = joinMetaParts([location?.name, pileNumber && t('common.pile.name', { number: pileNumber })]);
  return target && <WaypointCard title={t('transport.job.toPickup', { name })} target={target} />;
}

/** A transport's reply deadline, next waypoint and loads. Renders nothing for a felling order. */
export function TransportSection({ detail }: { detail: OrderDetail }): ReactElement | null {
  const { order, loads } = detail.aggregate;
  if (order.type === 'felling') return null;
  const isHaulier = isOpenJob(detail);
  return (
    <>
      <FallbackBanner detail={detail} isHaulier={isHaulier} />
      {isHaulier && <NextWaypoint detail={detail} />}
      {loads.length > 0 && <LoadsSection detail={detail} />}
    </>
  );
}
